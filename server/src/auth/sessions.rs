//! Sessions. Each token is a JWT that names a row, so deleting the row ends the session.

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use super::{CurrentUser, EmailAddress, SessionKeys, User, UserId, users};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);

crate::define_id!(SessionId);

#[derive(Serialize, ToSchema)]
pub struct Session {
    /// Sent back as `Authorization: Bearer`.
    pub token: String,
    pub user: User,
}

#[derive(Serialize, Deserialize)]
struct SessionClaims {
    sub: UserId,
    sid: SessionId,
    exp: i64,
}

/// Starts a session for an address whose ownership the caller has established, creating the
/// account when it is new.
pub async fn start_session(state: &AppState, email: EmailAddress) -> ApiResult<Session> {
    let (shared_state, now) = (state.clone(), state.clock.now());
    state
        .database
        .write(async move |connection| {
            let user = users::find_or_create_user(connection, &email, now).await?;
            insert_session(connection, &shared_state.session_keys, user, now).await
        })
        .await
}

pub(super) async fn insert_session(
    connection: &mut SqliteConnection,
    keys: &SessionKeys,
    user: User,
    now: DateTime<Utc>,
) -> ApiResult<Session> {
    let (session_id, expires_at) = (SessionId::generate(), now + SESSION_LIFETIME);
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, expires_at) VALUES (?, ?, ?)",
        session_id,
        user.id,
        expires_at,
    )
    .execute(connection)
    .await?;
    let token = keys.sign_token(&SessionClaims {
        sub: user.id,
        sid: session_id,
        exp: expires_at.timestamp(),
    })?;
    Ok(Session { token, user })
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<CurrentUser> {
    let claims: SessionClaims = state
        .session_keys
        .verify_token(token)
        .ok_or(ApiError::Unauthorized)?;
    let user = CurrentUser {
        id: claims.sub,
        session_id: claims.sid,
    };
    check_session(state, user).await?;
    Ok(user)
}

/// Fails with `Unauthorized` when the session has ended or expired.
pub async fn check_session(state: &AppState, user: CurrentUser) -> ApiResult<()> {
    let now = state.clock.now();
    let mut connection = state.database.acquire_reader().await?;
    sqlx::query_scalar!(
        "SELECT 1 FROM sessions WHERE id = ? AND user_id = ? AND expires_at > ?",
        user.session_id,
        user.id,
        now,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    Ok(())
}

/// Ends the session and closes its sockets.
pub async fn end_session(state: &AppState, user: CurrentUser) -> ApiResult<()> {
    let shared_state = state.clone();
    state
        .database
        .write_then(
            async move |connection| {
                sqlx::query!("DELETE FROM sessions WHERE id = ?", user.session_id)
                    .execute(connection)
                    .await?;
                Ok(())
            },
            move |()| shared_state.hub.end_session(user.id, user.session_id),
        )
        .await
}
