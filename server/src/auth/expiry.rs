use super::sign_in_limits::{CODE_REQUEST_WINDOW, WRONG_GUESS_WINDOW};
use crate::error::ApiResult;
use crate::state::AppState;

/// Deletes the sessions and codes that have expired and that no limit counts any more.
pub async fn delete_expired_credentials(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    let (request_cutoff, guess_cutoff) = (now - CODE_REQUEST_WINDOW, now - WRONG_GUESS_WINDOW);
    state
        .database
        .write(async move |connection| {
            sqlx::query!("DELETE FROM sessions WHERE expires_at <= ?", now)
                .execute(&mut *connection)
                .await?;
            sqlx::query!(
                "DELETE FROM oauth_exchange_codes WHERE expires_at <= ?",
                now
            )
            .execute(&mut *connection)
            .await?;
            sqlx::query!(
                "DELETE FROM sign_in_codes WHERE created_at <= ?",
                request_cutoff
            )
            .execute(&mut *connection)
            .await?;
            sqlx::query!(
                "DELETE FROM wrong_guesses WHERE created_at <= ?",
                guess_cutoff
            )
            .execute(&mut *connection)
            .await?;
            Ok(())
        })
        .await
}
