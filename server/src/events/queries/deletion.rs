//! Deleting an event only marks it, which takes the same time whatever its size. A job erases it.

use sqlx::SqliteConnection;

use crate::auth::UserId;
use crate::events::EventId;

/// Makes the event unreachable, with its responses and media. Returns whether it existed.
pub async fn mark_event_deleted(
    connection: &mut SqliteConnection,
    owner_id: UserId,
    event_id: EventId,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE events SET owner_id = NULL WHERE id = ? AND owner_id = ?",
        event_id,
        owner_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Erases at most `max_row_count` responses of deleted events, and returns their number.
pub async fn erase_response_chunk(
    connection: &mut SqliteConnection,
    max_row_count: u32,
) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "DELETE FROM responses WHERE sequence IN (
            SELECT sequence FROM responses
            WHERE event_id IN (SELECT id FROM events WHERE owner_id IS NULL)
            LIMIT ?
        )",
        max_row_count,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

/// Erases one deleted event with its remaining rows. Returns 0 when there is none.
pub async fn erase_next_event(connection: &mut SqliteConnection) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "DELETE FROM events WHERE id = (SELECT id FROM events WHERE owner_id IS NULL LIMIT 1)"
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

/// Frees `event_id` for a new event if a deleted one still has it.
pub async fn erase_event_if_deleted(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM events WHERE id = ? AND owner_id IS NULL",
        event_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
