//! The single-use code that carries a finished login from the browser back to the app.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};

use super::generate_secret;
use crate::auth::{Session, UserId, sessions, users};
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::state::AppState;

const EXCHANGE_CODE_LIFETIME: TimeDelta = TimeDelta::minutes(1);

/// Whether `text` is a SHA-256 hash in unpadded base64url.
pub fn is_code_challenge(text: &str) -> bool {
    BASE64_URL_SAFE_NO_PAD
        .decode(text)
        .is_ok_and(|hash| hash.len() == Sha256::output_size())
}

pub async fn issue_code(
    state: &AppState,
    user_id: UserId,
    code_challenge: String,
) -> ApiResult<String> {
    let code = generate_secret();
    let code_hash = hash_code(state, &code);
    let expires_at = state.clock.now() + EXCHANGE_CODE_LIFETIME;
    state
        .database
        .write(async move |connection| {
            sqlx::query!(
                "INSERT INTO oauth_exchange_codes (code_hash, user_id, code_challenge, expires_at)
                 VALUES (?, ?, ?, ?)",
                code_hash,
                user_id,
                code_challenge,
                expires_at,
            )
            .execute(connection)
            .await?;
            Ok(code)
        })
        .await
}

/// Any attempt consumes the code, also one with a wrong verifier.
pub async fn redeem_code(state: &AppState, code: &str, code_verifier: &str) -> ApiResult<Session> {
    let code_hash = hash_code(state, code);
    let code_challenge = BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(code_verifier));
    let (shared_state, now) = (state.clone(), state.clock.now());
    let session = state
        .database
        .write(async move |connection| {
            let row = sqlx::query!(
                r#"DELETE FROM oauth_exchange_codes WHERE code_hash = ?
                   RETURNING user_id AS "user_id: UserId", code_challenge,
                       expires_at AS "expires_at: DateTime<Utc>""#,
                code_hash,
            )
            .fetch_optional(&mut *connection)
            .await?;
            let Some(row) =
                row.filter(|row| row.code_challenge == code_challenge && row.expires_at > now)
            else {
                return Ok(None);
            };
            let user = users::get_user(connection, row.user_id).await?;
            sessions::insert_session(connection, &shared_state.session_keys, user, now)
                .await
                .map(Some)
        })
        .await?;
    session.ok_or_else(|| ApiError::field("code", FieldErrorCode::InvalidCode))
}

fn hash_code(state: &AppState, code: &str) -> Vec<u8> {
    state.session_keys.hash_parts(&["exchange code", code])
}
