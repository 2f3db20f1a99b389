//! Sign-in with a one-time code sent by e-mail.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::SqliteConnection;

use super::sign_in_limits::{self, SignInAttempt};
use super::{EmailAddress, Session, sessions, users};
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::extractors::ClientAddress;
use crate::language::Language;
use crate::mail::build_sign_in_mail;
use crate::state::AppState;

const CODE_LENGTH: usize = 6;
const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_GUESS_COUNT: i64 = 5;

/// Mails a new code to `email`, which replaces any earlier one. The result does not depend on
/// whether the account exists.
pub async fn request_code(
    state: &AppState,
    email: &str,
    address: ClientAddress,
    language: Language,
) -> ApiResult<()> {
    let email = parse_email(email)?;
    state.rate_limiters.sign_in_attempts.check(address)?;

    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let code_hash = hash_code(state, &email, &code);
    let mail = build_sign_in_mail(
        &state.config,
        email.clone().into(),
        &code,
        CODE_LIFETIME,
        language,
    )?;
    let attempt = SignInAttempt::new(state, email, address);
    let expires_at = attempt.now + CODE_LIFETIME;
    let delivery = state.outbox.reserve_delivery()?;

    let shared_state = state.clone();
    state
        .database
        .write_then(
            async move |connection| {
                let limits = &shared_state.config.rate_limits;
                sign_in_limits::check_code_request(connection, limits, &attempt).await?;
                Ok(insert_code(connection, &attempt, &code_hash).await?)
            },
            move |()| delivery.start(mail, expires_at),
        )
        .await
}

/// Exchanges the newest code of `email` for a session, creating the account when it is new.
pub async fn verify_code(
    state: &AppState,
    email: &str,
    code: &str,
    address: ClientAddress,
) -> ApiResult<Session> {
    let email = parse_email(email)?;
    let code_hash = hash_code(state, &email, &parse_code(code)?);
    state.rate_limiters.sign_in_attempts.check(address)?;

    let attempt = SignInAttempt::new(state, email, address);
    let shared_state = state.clone();
    // A wrong guess is `Ok(None)`, because its count must be committed.
    let session = state
        .database
        .write(async move |connection| {
            let limits = &shared_state.config.rate_limits;
            sign_in_limits::check_guess(connection, limits, &attempt).await?;
            match consume_guess(connection, &attempt, &code_hash).await? {
                None => return Ok(None),
                Some(false) => {
                    sign_in_limits::record_wrong_guess(connection, &attempt).await?;
                    return Ok(None);
                }
                Some(true) => {}
            }
            let user = users::find_or_create_user(connection, &attempt.email, attempt.now).await?;
            sign_in_limits::record_known_address(connection, user.id, &attempt).await?;
            sessions::insert_session(connection, &shared_state.session_keys, user, attempt.now)
                .await
                .map(Some)
        })
        .await?;
    session.ok_or_else(|| ApiError::field("code", FieldErrorCode::InvalidCode))
}

fn parse_email(email: &str) -> ApiResult<EmailAddress> {
    EmailAddress::parse(email).map_err(|code| ApiError::field("email", code))
}

/// Drops the spaces and hyphens that come with a pasted code.
fn parse_code(text: &str) -> ApiResult<String> {
    let code: String = text
        .chars()
        .filter(|character| character.is_alphanumeric())
        .collect();
    match code.len() {
        0 => Err(ApiError::field("code", FieldErrorCode::Required)),
        CODE_LENGTH if code.bytes().all(|byte| byte.is_ascii_digit()) => Ok(code),
        _ => Err(ApiError::field("code", FieldErrorCode::InvalidCode)),
    }
}

fn hash_code(state: &AppState, email: &EmailAddress, code: &str) -> Vec<u8> {
    state
        .session_keys
        .hash_parts(&["sign-in code", email.as_str(), code])
}

async fn insert_code(
    connection: &mut SqliteConnection,
    attempt: &SignInAttempt,
    code_hash: &[u8],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sign_in_codes
             (email_hash, address_hash, code_hash, remaining_guess_count, created_at)
         VALUES (?, ?, ?, ?, ?)",
        attempt.email_hash,
        attempt.address_hash,
        code_hash,
        MAX_GUESS_COUNT,
        attempt.now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns whether the guess is right, or `None` when the address has no usable code. A right
/// guess consumes all the remaining ones, so a code works once.
async fn consume_guess(
    connection: &mut SqliteConnection,
    attempt: &SignInAttempt,
    code_hash: &[u8],
) -> sqlx::Result<Option<bool>> {
    let oldest_usable_creation: DateTime<Utc> = attempt.now - CODE_LIFETIME;
    sqlx::query_scalar!(
        r#"UPDATE sign_in_codes
           SET remaining_guess_count = iif(code_hash = ?1, 0, remaining_guess_count - 1)
           WHERE id = (SELECT max(id) FROM sign_in_codes WHERE email_hash = ?2)
               AND remaining_guess_count > 0 AND created_at > ?3
           RETURNING code_hash = ?1 AS "is_right!: bool""#,
        code_hash,
        attempt.email_hash,
        oldest_usable_creation,
    )
    .fetch_optional(connection)
    .await
}
