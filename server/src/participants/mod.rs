//! The children behind an event's responses: their consent, and their roster entry.

mod answers;
mod changes;
mod consent;
mod event_participants;
mod identity;
mod model;
mod queries;
mod roster_links;
mod roster_matching;
mod routes;
mod row;
mod similar_declines;
mod similar_names;

use sqlx::SqliteConnection;

pub use self::changes::{
    dismiss_suggestions, merge_participants, select_response, set_roster_entry, split_response,
};
pub use self::consent::{ConflictKind, ConsentStatus};
use self::event_participants::EventParticipants;
pub use self::model::{
    EarlierAnswer, Guardian, Participant, ParticipantList, ParticipantReference,
};
pub use self::roster_links::assign_roster_participant;
pub use self::routes::routes;
use crate::error::ApiResult;
use crate::events::EventRecord;
use crate::events::queries::list_terms_versions;

/// `connection` must hold a snapshot, because several statements read it.
pub async fn list_participants(
    connection: &mut SqliteConnection,
    event: &EventRecord,
) -> ApiResult<ParticipantList> {
    let participants = EventParticipants::load(connection, event.id).await?;
    let selections = queries::list_selected_response_ids(connection, event.id).await?;
    let terms_versions = list_terms_versions(connection, event.id).await?;
    Ok(row::build_participant_list(
        &participants,
        &selections.into_iter().collect(),
        &terms_versions,
        &event.details.classes,
    ))
}
