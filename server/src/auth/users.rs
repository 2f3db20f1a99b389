//! Accounts.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use super::EmailAddress;
use crate::error::{ApiError, ApiResult};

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
