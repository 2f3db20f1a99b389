use sqlx::SqliteConnection;
use sqlx::types::Json;

use crate::events::EventId;
use crate::responses::{Answers, ParticipantId, ResponseId, ResponseSource};
use crate::roster::RosterEntryId;
use crate::text::PhoneNumber;

/// The fields of a valid response that participants are built from.
pub struct ValidResponse {
    pub id: ResponseId,
    pub participant_id: ParticipantId,
    pub participant_name: String,
    pub class_name: Option<String>,
    pub guardian_name: String,
    pub guardian_phone: Option<PhoneNumber>,
    pub authorized: bool,
    pub transport: Option<String>,
    pub answers: Json<Answers>,
    pub source: ResponseSource,
    pub terms_version: u32,
}

pub struct RosterLink {
    pub participant_id: ParticipantId,
    pub roster_entry_id: Option<RosterEntryId>,
}

pub struct DismissedSuggestion {
    pub participant_id: ParticipantId,
    pub roster_entry_id: RosterEntryId,
}

/// Returns the responses, newest first.
pub async fn list_valid_responses(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> sqlx::Result<Vec<ValidResponse>> {
    sqlx::query_as!(
        ValidResponse,
        r#"SELECT id AS "id: _", participant_id AS "participant_id: _", participant_name,
            class_name, guardian_name, guardian_phone AS "guardian_phone: _",
            authorized AS "authorized: _", transport, answers AS "answers: _",
            source AS "source: _", terms_version AS "terms_version: _"
        FROM responses WHERE event_id = ? AND status = 'valid' ORDER BY sequence DESC"#,
        event_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_valid_response_ids(
    connection: &mut SqliteConnection,
    event_id: EventId,
    participant_id: ParticipantId,
) -> sqlx::Result<Vec<ResponseId>> {
    sqlx::query_scalar!(
        r#"SELECT id AS "id: ResponseId" FROM responses INDEXED BY responses_by_participant
        WHERE participant_id = ? AND status = 'valid' AND event_id = ?"#,
        participant_id,
        event_id,
    )
    .fetch_all(connection)
    .await
}

/// Moves void responses too, because later responses follow them.
pub async fn move_responses(
    connection: &mut SqliteConnection,
    source_id: ParticipantId,
    target_id: ParticipantId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE responses SET participant_id = ? WHERE participant_id = ?",
        target_id,
        source_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn move_response(
    connection: &mut SqliteConnection,
    response_id: ResponseId,
    target_id: ParticipantId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE responses SET participant_id = ? WHERE id = ?",
        target_id,
        response_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn move_void_responses_by_key(
    connection: &mut SqliteConnection,
    event_id: EventId,
    participant_key: &str,
    target_id: ParticipantId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE responses SET participant_id = ?
        WHERE event_id = ? AND participant_key = ? AND status = 'void'",
        target_id,
        event_id,
        participant_key,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_selected_response_ids(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> sqlx::Result<Vec<ResponseId>> {
    sqlx::query_scalar!(
        r#"SELECT response_id AS "response_id: ResponseId" FROM response_selections WHERE event_id = ?"#,
        event_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn save_selection(
    connection: &mut SqliteConnection,
    event_id: EventId,
    participant_id: ParticipantId,
    response_id: ResponseId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "REPLACE INTO response_selections (participant_id, event_id, response_id) VALUES (?, ?, ?)",
        participant_id,
        event_id,
        response_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_selection(
    connection: &mut SqliteConnection,
    participant_id: ParticipantId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM response_selections WHERE participant_id = ?",
        participant_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_roster_links(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> sqlx::Result<Vec<RosterLink>> {
    sqlx::query_as!(
        RosterLink,
        r#"SELECT participant_id AS "participant_id: _", roster_entry_id AS "roster_entry_id: _"
        FROM roster_links WHERE event_id = ?"#,
        event_id,
    )
    .fetch_all(connection)
    .await
}

/// Replaces the participant's link and the entry's. `entry` holds the entry's id and the key of
/// a response spelled like it; `None` stores that the participant is unlinked.
pub async fn save_roster_link(
    connection: &mut SqliteConnection,
    event_id: EventId,
    participant_id: ParticipantId,
    entry: Option<(RosterEntryId, &str)>,
) -> sqlx::Result<()> {
    let (roster_entry_id, participant_key) = entry.unzip();
    sqlx::query!(
        "REPLACE INTO roster_links (participant_id, event_id, roster_entry_id, participant_key)
        VALUES (?, ?, ?, ?)",
        participant_id,
        event_id,
        roster_entry_id,
        participant_key,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Gives the source's link to the target, unless the target is linked to an entry.
pub async fn move_roster_link(
    connection: &mut SqliteConnection,
    source_id: ParticipantId,
    target_id: ParticipantId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE OR REPLACE roster_links SET participant_id = ?2
        WHERE participant_id = ?1 AND roster_entry_id IS NOT NULL AND NOT EXISTS (
            SELECT 1 FROM roster_links WHERE participant_id = ?2 AND roster_entry_id IS NOT NULL
        )",
        source_id,
        target_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM roster_links WHERE participant_id = ?",
        source_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_dismissed_suggestions(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> sqlx::Result<Vec<DismissedSuggestion>> {
    sqlx::query_as!(
        DismissedSuggestion,
        r#"SELECT participant_id AS "participant_id: _", roster_entry_id AS "roster_entry_id: _"
        FROM dismissed_suggestions WHERE event_id = ?"#,
        event_id,
    )
    .fetch_all(connection)
    .await
}

/// Stores nothing when the event's roster does not have `entry_id`.
pub async fn save_dismissed_suggestion(
    connection: &mut SqliteConnection,
    event_id: EventId,
    participant_id: ParticipantId,
    entry_id: RosterEntryId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT OR IGNORE INTO dismissed_suggestions (roster_entry_id, participant_id, event_id)
        SELECT id, ?, event_id FROM roster_entries WHERE id = ? AND event_id = ?",
        participant_id,
        entry_id,
        event_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn move_dismissed_suggestions(
    connection: &mut SqliteConnection,
    event_id: EventId,
    source_id: ParticipantId,
    target_id: ParticipantId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE OR REPLACE dismissed_suggestions SET participant_id = ?
        WHERE event_id = ? AND participant_id = ?",
        target_id,
        event_id,
        source_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
