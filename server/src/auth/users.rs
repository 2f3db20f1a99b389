//! Accounts.

use std::ops::RangeInclusive;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use super::EmailAddress;
use crate::error::{ApiError, ApiResult, FieldErrorCode, FieldErrors};
use crate::state::AppState;
use crate::text::clean_line;

const DISPLAY_NAME_LENGTH: RangeInclusive<usize> = 2..=100;

crate::define_id!(UserId);

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: UserId,
    pub email: String,
    /// The name that families see; empty until it is set.
    pub display_name: String,
    pub created_at: DateTime<Utc>,
}

/// Fails with `Unauthorized` when the account has been deleted.
pub async fn get_user(connection: &mut SqliteConnection, user_id: UserId) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id AS "id: _", email, display_name, created_at AS "created_at: _"
           FROM users WHERE id = ?"#,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::Unauthorized)
}

pub(super) async fn find_or_create_user(
    connection: &mut SqliteConnection,
    email: &EmailAddress,
    now: DateTime<Utc>,
) -> sqlx::Result<User> {
    let (new_id, email) = (UserId::generate(), email.as_str());
    sqlx::query_as!(
        User,
        r#"INSERT INTO users (id, email, display_name, created_at) VALUES (?, ?, '', ?)
           ON CONFLICT (email) DO UPDATE SET email = excluded.email
           RETURNING id AS "id: _", email, display_name, created_at AS "created_at: _""#,
        new_id,
        email,
        now,
    )
    .fetch_one(connection)
    .await
}

pub async fn update_display_name(
    state: &AppState,
    user_id: UserId,
    display_name: &str,
) -> ApiResult<User> {
    let display_name = clean_line(display_name);
    let mut errors = FieldErrors::default();
    errors.check_length("displayName", &display_name, DISPLAY_NAME_LENGTH);
    errors.into_result()?;

    state
        .database
        .write(async move |connection| {
            sqlx::query!(
                "UPDATE users SET display_name = ? WHERE id = ?",
                display_name,
                user_id
            )
            .execute(&mut *connection)
            .await?;
            get_user(connection, user_id).await
        })
        .await
}

/// Deletes the account with its sessions, events and responses, once `confirmation_email` is its
/// own address. The maintenance job then erases its media.
pub async fn delete_account(
    state: &AppState,
    user_id: UserId,
    confirmation_email: &str,
) -> ApiResult<()> {
    let confirmation = EmailAddress::parse(confirmation_email);
    let shared_state = state.clone();
    state
        .database
        .write_then(
            async move |connection| {
                let user = get_user(connection, user_id).await?;
                if !confirmation.is_ok_and(|email| email.as_str() == user.email) {
                    return Err(ApiError::field(
                        "confirmationEmail",
                        FieldErrorCode::EmailMismatch,
                    ));
                }
                sqlx::query!("DELETE FROM users WHERE id = ?", user_id)
                    .execute(connection)
                    .await?;
                Ok(())
            },
            move |()| shared_state.hub.end_all_sessions(user_id),
        )
        .await
}
