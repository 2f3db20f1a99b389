//! Limits on code requests and guesses per e-mail address. They are counted in the database, so a
//! restart does not reset them.
//!
//! The limits that span client addresses exempt those that have signed in to the account before,
//! so that a stranger cannot lock its owner out.

use std::num::NonZeroU32;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::SqliteConnection;

use super::{EmailAddress, UserId};
use crate::error::{ApiError, ApiResult};
use crate::extractors::ClientAddress;
use crate::rate_limits::RateLimitConfig;
use crate::state::AppState;

pub const CODE_REQUEST_WINDOW: TimeDelta = TimeDelta::hours(1);
pub const WRONG_GUESS_WINDOW: TimeDelta = TimeDelta::days(1);

/// Who is requesting or guessing a code, and when.
pub struct SignInAttempt {
    pub email: EmailAddress,
    pub email_hash: Vec<u8>,
    pub address_hash: Vec<u8>,
    pub now: DateTime<Utc>,
}

impl SignInAttempt {
    pub fn new(state: &AppState, email: EmailAddress, address: ClientAddress) -> Self {
        let keys = &state.session_keys;
        Self {
            email_hash: keys.hash_parts(&["e-mail address", email.as_str()]),
            address_hash: keys.hash_parts(&["client address", &address.network().to_string()]),
            email,
            now: state.clock.now(),
        }
    }
}

pub async fn check_code_request(
    connection: &mut SqliteConnection,
    limits: &RateLimitConfig,
    attempt: &SignInAttempt,
) -> ApiResult<()> {
    let requests = sqlx::query!(
        r#"SELECT address_hash, created_at AS "created_at: DateTime<Utc>"
           FROM sign_in_codes WHERE email_hash = ? ORDER BY id DESC"#,
        attempt.email_hash,
    )
    .fetch_all(&mut *connection)
    .await?;
    let email_instants: Vec<_> = requests.iter().map(|row| row.created_at).collect();
    let pair_instants: Vec<_> = requests
        .iter()
        .filter(|row| row.address_hash == attempt.address_hash)
        .map(|row| row.created_at)
        .collect();

    let mut retry_instants = vec![
        find_retry_instant(
            &pair_instants,
            limits.code_requests_per_minute,
            TimeDelta::minutes(1),
        ),
        find_retry_instant(
            &pair_instants,
            limits.code_requests_per_hour,
            CODE_REQUEST_WINDOW,
        ),
    ];
    if !is_known_address(connection, attempt).await? {
        let limit = limits.code_requests_per_email_per_hour;
        retry_instants.push(find_retry_instant(
            &email_instants,
            limit,
            CODE_REQUEST_WINDOW,
        ));
    }
    refuse_until(retry_instants.into_iter().flatten().max(), attempt.now)
}

pub async fn check_guess(
    connection: &mut SqliteConnection,
    limits: &RateLimitConfig,
    attempt: &SignInAttempt,
) -> ApiResult<()> {
    if is_known_address(connection, attempt).await? {
        return Ok(());
    }
    let instants = sqlx::query_scalar!(
        r#"SELECT created_at AS "created_at: DateTime<Utc>"
           FROM wrong_guesses WHERE email_hash = ? ORDER BY created_at DESC"#,
        attempt.email_hash,
    )
    .fetch_all(connection)
    .await?;
    let limit = limits.wrong_guesses_per_email_per_day;
    refuse_until(
        find_retry_instant(&instants, limit, WRONG_GUESS_WINDOW),
        attempt.now,
    )
}

pub async fn record_wrong_guess(
    connection: &mut SqliteConnection,
    attempt: &SignInAttempt,
) -> sqlx::Result<()> {
    if !is_known_address(connection, attempt).await? {
        sqlx::query!(
            "INSERT INTO wrong_guesses (email_hash, created_at) VALUES (?, ?)",
            attempt.email_hash,
            attempt.now,
        )
        .execute(connection)
        .await?;
    }
    Ok(())
}

pub async fn record_known_address(
    connection: &mut SqliteConnection,
    user_id: UserId,
    attempt: &SignInAttempt,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO known_addresses (user_id, address_hash) VALUES (?, ?) ON CONFLICT DO NOTHING",
        user_id,
        attempt.address_hash,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn is_known_address(
    connection: &mut SqliteConnection,
    attempt: &SignInAttempt,
) -> sqlx::Result<bool> {
    let email = attempt.email.as_str();
    let row = sqlx::query_scalar!(
        "SELECT 1 FROM known_addresses JOIN users ON users.id = user_id
         WHERE email = ? AND address_hash = ?",
        email,
        attempt.address_hash,
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.is_some())
}

/// Returns when a sliding `window` holds fewer than `limit` of `instants`, which are newest first.
fn find_retry_instant(
    instants: &[DateTime<Utc>],
    limit: NonZeroU32,
    window: TimeDelta,
) -> Option<DateTime<Utc>> {
    instants
        .get(limit.get() as usize - 1)
        .map(|instant| *instant + window)
}

fn refuse_until(retry_instant: Option<DateTime<Utc>>, now: DateTime<Utc>) -> ApiResult<()> {
    match retry_instant {
        Some(instant) if instant > now => Err(ApiError::RateLimited {
            retry_after: (instant - now).to_std().unwrap_or_default(),
        }),
        _ => Ok(()),
    }
}
