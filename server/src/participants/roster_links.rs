//! Links a participant to a roster entry, so that the entry's responses are one participant.

use sqlx::SqliteConnection;

use super::event_participants::EventParticipants;
use super::identity::CurrentClasses;
use super::queries;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::events::EventRecord;
use crate::responses::ParticipantId;
use crate::roster::{RosterEntry, RosterEntryId};
use crate::text::{build_participant_key, normalize_class};

/// The responses of the participant that had the entry join `participant_id`.
pub(super) async fn link_participant(
    connection: &mut SqliteConnection,
    event: &EventRecord,
    participant_id: ParticipantId,
    entry_id: RosterEntryId,
) -> ApiResult<()> {
    let participants = EventParticipants::load(connection, event.id).await?;
    let group_index = participants
        .find_group_index(participant_id)
        .ok_or(ApiError::NotFound)?;
    let entry_index = get_entry_index(&participants, entry_id)?;

    if let Some(previous_id) = participants.find_entry_participant(entry_index) {
        queries::move_responses(connection, previous_id, participant_id).await?;
    }
    let class_name = participants.groups[group_index].responses[0]
        .class_name
        .as_deref();
    save_link(
        connection,
        event,
        participant_id,
        &participants.entries[entry_index],
        class_name,
    )
    .await
}

/// Returns the participant for a paper answer that the organizer records for `entry_id`, and links
/// it. `named_id` is the participant that the answer's name and `class_name` alone would give.
pub async fn assign_roster_participant(
    connection: &mut SqliteConnection,
    event: &EventRecord,
    entry_id: RosterEntryId,
    named_id: ParticipantId,
    class_name: Option<&str>,
) -> ApiResult<ParticipantId> {
    let participants = EventParticipants::load(connection, event.id).await?;
    let entry_index = get_entry_index(&participants, entry_id)?;
    let has_other_entry = participants
        .find_group_index(named_id)
        .is_some_and(|index| participants.matches.entry_indexes[index].is_some());
    let participant_id = match participants.find_entry_participant(entry_index) {
        Some(participant_id) => participant_id,
        None if has_other_entry => ParticipantId::generate(),
        None => named_id,
    };
    save_link(
        connection,
        event,
        participant_id,
        &participants.entries[entry_index],
        class_name,
    )
    .await?;
    Ok(participant_id)
}

fn get_entry_index(participants: &EventParticipants, entry_id: RosterEntryId) -> ApiResult<usize> {
    participants
        .find_entry_index(entry_id)
        .ok_or_else(|| ApiError::field("rosterEntryId", FieldErrorCode::NotAnOption))
}

/// Stores the link with the key that a later response spelled like `entry` would have. A guardian
/// can choose only a current class, so `response_class` replaces any other class of the entry.
async fn save_link(
    connection: &mut SqliteConnection,
    event: &EventRecord,
    participant_id: ParticipantId,
    entry: &RosterEntry,
    response_class: Option<&str>,
) -> ApiResult<()> {
    let classes = CurrentClasses::new(&event.details.classes);
    let entry_class = entry
        .class_name
        .as_deref()
        .filter(|name| classes.contains(&normalize_class(name)));
    let participant_key =
        build_participant_key(&entry.participant_name, entry_class.or(response_class));

    // A later response follows a stored one with its key, even a void one, before it follows a link.
    queries::move_void_responses_by_key(connection, event.id, &participant_key, participant_id)
        .await?;
    queries::save_roster_link(
        connection,
        event.id,
        participant_id,
        Some((entry.id, &participant_key)),
    )
    .await?;
    Ok(())
}
