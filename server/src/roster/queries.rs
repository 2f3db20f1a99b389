use sqlx::SqliteConnection;
use sqlx::types::Json;

use super::RosterEntry;
use crate::events::EventId;

pub async fn list_entries(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> sqlx::Result<Vec<RosterEntry>> {
    sqlx::query_as!(
        RosterEntry,
        r#"SELECT id AS "id: _", participant_name, class_name
        FROM roster_entries WHERE event_id = ? ORDER BY rowid"#,
        event_id,
    )
    .fetch_all(connection)
    .await
}

/// Entries whose id is already stored are updated in place, so their links remain.
pub(super) async fn replace_entries(
    connection: &mut SqliteConnection,
    event_id: EventId,
    entries: &[RosterEntry],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM roster_entries
        WHERE event_id = ? AND id NOT IN (SELECT unhex(value ->> 'id', '-') FROM json_each(?))",
        event_id,
        Json(entries),
    )
    .execute(&mut *connection)
    .await?;
    // SQLite needs the WHERE clause to tell ON CONFLICT from a join's ON.
    sqlx::query!(
        "INSERT INTO roster_entries (id, event_id, participant_name, class_name)
        SELECT unhex(value ->> 'id', '-'), ?, value ->> 'participantName', value ->> 'className'
        FROM json_each(?) WHERE true
        ON CONFLICT (id) DO UPDATE
        SET participant_name = excluded.participant_name, class_name = excluded.class_name",
        event_id,
        Json(entries),
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE events SET roster_count = ? WHERE id = ?",
        entries.len() as u32,
        event_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
