use chrono::{DateTime, Utc};
use sqlx::SqliteConnection;

use super::provider::UserInfo;
use crate::auth::{UserId, users};

/// Returns the account of the provider's subject. An unknown subject is linked to the account of
/// its verified e-mail address, and gives `None` when it has no such address.
pub async fn find_or_link_user(
    connection: &mut SqliteConnection,
    provider_id: &str,
    user_info: &UserInfo,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<UserId>> {
    let linked_user_id = sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id: UserId" FROM oauth_identities
           WHERE provider_id = ? AND subject = ?"#,
        provider_id,
        user_info.subject,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if linked_user_id.is_some() {
        return Ok(linked_user_id);
    }

    let Some(email) = user_info.get_verified_email() else {
        return Ok(None);
    };
    let user = users::find_or_create_user(connection, &email, now).await?;
    sqlx::query!(
        "INSERT INTO oauth_identities (provider_id, subject, user_id) VALUES (?, ?, ?)",
        provider_id,
        user_info.subject,
        user.id,
    )
    .execute(connection)
    .await?;
    Ok(Some(user.id))
}
