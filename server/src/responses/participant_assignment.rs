//! Decides which child a new response is about.

use sqlx::SqliteConnection;

use super::form::Form;
use super::{ParticipantId, Response};
use crate::events::{EventId, EventRecord};
use crate::text::{PhoneNumber, build_participant_key, normalize_class, normalize_text};

/// `participant_key` is that of `form`, and `corrected` is the response that `form` replaces. A
/// correction for the same child keeps its participant, and with it any conflict or split.
pub(super) async fn assign_participant(
    connection: &mut SqliteConnection,
    event: &EventRecord,
    form: &Form,
    participant_key: &str,
    corrected: Option<&Response>,
) -> sqlx::Result<ParticipantId> {
    if let Some(corrected) = corrected.filter(|response| has_key(response, participant_key)) {
        return Ok(corrected.participant_id);
    }
    let phone = form.guardian_phone.as_ref();
    let stored_id = find_participant(connection, event.id, participant_key, phone).await?;
    let reclassified_id = corrected
        .filter(|response| {
            normalize_text(&response.participant_name) == normalize_text(&form.participant_name)
                && !has_current_class(response, &event.details.classes)
        })
        .map(|response| response.participant_id);
    Ok(stored_id
        .or(reclassified_id)
        .unwrap_or_else(ParticipantId::generate))
}

fn has_key(response: &Response, participant_key: &str) -> bool {
    build_participant_key(&response.participant_name, response.class_name.as_deref())
        == participant_key
}

/// False once the response's class is renamed or removed, which forces a correction to change it.
fn has_current_class(response: &Response, event_classes: &[String]) -> bool {
    let class_key = response.class_name.as_deref().map(normalize_class);
    event_classes
        .iter()
        .any(|class_name| Some(normalize_class(class_name)) == class_key)
}

/// Returns the participant of a stored response with the same normalized name and class, or the
/// one linked to a roster entry of that name. Following stored responses makes a merge hold for
/// later ones; preferring the same phone does so for a split of two children with one name. A
/// split leaves void responses behind, so newer and valid ones take precedence.
async fn find_participant(
    connection: &mut SqliteConnection,
    event_id: EventId,
    participant_key: &str,
    guardian_phone: Option<&PhoneNumber>,
) -> sqlx::Result<Option<ParticipantId>> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(
            (
                SELECT participant_id FROM responses
                WHERE event_id = ?1 AND participant_key = ?2 AND guardian_phone = ?3
                ORDER BY sequence DESC LIMIT 1
            ),
            (
                SELECT participant_id FROM responses INDEXED BY responses_by_participant_key
                WHERE event_id = ?1 AND participant_key = ?2
                ORDER BY status = 'void', sequence LIMIT 1
            ),
            (SELECT participant_id FROM roster_links WHERE event_id = ?1 AND participant_key = ?2)
        ) AS "participant_id?: ParticipantId""#,
        event_id,
        participant_key,
        guardian_phone,
    )
    .fetch_one(connection)
    .await
}
