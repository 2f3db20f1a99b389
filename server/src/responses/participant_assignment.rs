use sqlx::SqliteConnection;

use super::ParticipantId;
use crate::events::EventId;
use crate::text::PhoneNumber;

/// Returns the participant of a stored response with the same normalized name and class, or the
/// one linked to a roster entry of that name, or a new one. Following stored responses makes a
/// merge hold for later ones; preferring the same phone does so for a split of two children with
/// one name.
pub(super) async fn assign_participant(
    connection: &mut SqliteConnection,
    event_id: EventId,
    participant_key: &str,
    guardian_phone: Option<&PhoneNumber>,
) -> sqlx::Result<ParticipantId> {
    let participant_id = sqlx::query_scalar!(
        r#"SELECT coalesce(
            (
                SELECT participant_id FROM responses
                WHERE event_id = ?1 AND participant_key = ?2 AND guardian_phone = ?3
                ORDER BY sequence LIMIT 1
            ),
            (
                SELECT participant_id FROM responses WHERE sequence = (
                    SELECT min(sequence) FROM responses INDEXED BY responses_by_participant_key
                    WHERE event_id = ?1 AND participant_key = ?2
                )
            ),
            (SELECT participant_id FROM roster_links WHERE event_id = ?1 AND participant_key = ?2)
        ) AS "participant_id?: ParticipantId""#,
        event_id,
        participant_key,
        guardian_phone,
    )
    .fetch_one(connection)
    .await?;
    Ok(participant_id.unwrap_or_else(ParticipantId::generate))
}
