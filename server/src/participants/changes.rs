//! The organizer's corrections to participants. None of them edits what a guardian signed.

use sqlx::SqliteConnection;

use super::queries;
use super::roster_links::link_participant;
use super::roster_matching::MAX_SUGGESTION_COUNT;
use crate::auth::UserId;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::events::EventId;
use crate::events::queries::get_owned_event;
use crate::responses::queries::get_owned_response;
use crate::responses::{ParticipantId, ResponseId, ResponseStatus};
use crate::roster::RosterEntryId;
use crate::state::AppState;
use crate::websocket::ServerMessage;

/// Makes `response_id` decide the participant's consent. `None` undoes the selection.
pub async fn select_response(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    participant_id: ParticipantId,
    response_id: Option<ResponseId>,
) -> ApiResult<()> {
    let select = async move |connection: &mut SqliteConnection| {
        get_owned_event(connection, owner_id, event_id).await?;
        let response_ids = get_valid_response_ids(connection, event_id, participant_id).await?;
        match response_id {
            Some(response_id) if response_ids.contains(&response_id) => {
                queries::save_selection(connection, event_id, participant_id, response_id).await?;
            }
            Some(_) => return Err(ApiError::field("responseId", FieldErrorCode::NotAnOption)),
            None => queries::delete_selection(connection, participant_id).await?,
        }
        Ok(event_id)
    };
    state
        .database
        .write_then(select, build_notifier(state, owner_id))
        .await?;
    Ok(())
}

/// Moves the responses of `source_id` to `target_id`.
pub async fn merge_participants(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    target_id: ParticipantId,
    source_id: ParticipantId,
) -> ApiResult<()> {
    let merge = async move |connection: &mut SqliteConnection| {
        get_owned_event(connection, owner_id, event_id).await?;
        get_valid_response_ids(connection, event_id, target_id).await?;
        let source_response_ids =
            queries::list_valid_response_ids(connection, event_id, source_id).await?;
        if source_id == target_id || source_response_ids.is_empty() {
            return Err(ApiError::field(
                "sourceParticipantId",
                FieldErrorCode::NotAnOption,
            ));
        }
        queries::move_responses(connection, source_id, target_id).await?;
        queries::move_roster_link(connection, source_id, target_id).await?;
        queries::move_dismissed_suggestions(connection, event_id, source_id, target_id).await?;
        Ok(event_id)
    };
    state
        .database
        .write_then(merge, build_notifier(state, owner_id))
        .await?;
    Ok(())
}

/// Gives the response a participant of its own, unless it already has one.
pub async fn split_response(
    state: &AppState,
    owner_id: UserId,
    response_id: ResponseId,
) -> ApiResult<()> {
    let split = async move |connection: &mut SqliteConnection| {
        let response = get_owned_response(connection, owner_id, response_id).await?;
        if response.status == ResponseStatus::Void {
            return Err(ApiError::field("status", FieldErrorCode::InvalidState));
        }
        if response.possible_duplicate {
            queries::move_response(connection, response_id, ParticipantId::generate()).await?;
        }
        Ok(response.event_id)
    };
    state
        .database
        .write_then(split, build_notifier(state, owner_id))
        .await?;
    Ok(())
}

/// Links the participant to `entry_id`. `None` unlinks it, from an exact match too.
pub async fn set_roster_entry(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    participant_id: ParticipantId,
    entry_id: Option<RosterEntryId>,
) -> ApiResult<()> {
    let link = async move |connection: &mut SqliteConnection| {
        let event = get_owned_event(connection, owner_id, event_id).await?;
        match entry_id {
            Some(entry_id) => {
                link_participant(connection, &event, participant_id, entry_id).await?
            }
            None => {
                get_valid_response_ids(connection, event_id, participant_id).await?;
                queries::save_roster_link(connection, event_id, participant_id, None).await?;
            }
        }
        Ok(event_id)
    };
    state
        .database
        .write_then(link, build_notifier(state, owner_id))
        .await?;
    Ok(())
}

/// Stops suggesting `entry_ids` for the participant. An entry since removed is ignored.
pub async fn dismiss_suggestions(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    participant_id: ParticipantId,
    entry_ids: Vec<RosterEntryId>,
) -> ApiResult<()> {
    let dismiss = async move |connection: &mut SqliteConnection| {
        get_owned_event(connection, owner_id, event_id).await?;
        get_valid_response_ids(connection, event_id, participant_id).await?;
        if entry_ids.len() > MAX_SUGGESTION_COUNT {
            return Err(ApiError::field("rosterEntryIds", FieldErrorCode::TooMany));
        }
        for entry_id in entry_ids {
            queries::save_dismissed_suggestion(connection, event_id, participant_id, entry_id)
                .await?;
        }
        Ok(event_id)
    };
    state
        .database
        .write_then(dismiss, build_notifier(state, owner_id))
        .await?;
    Ok(())
}

/// Fails with `NotFound` when the event has no valid response of `participant_id`.
async fn get_valid_response_ids(
    connection: &mut SqliteConnection,
    event_id: EventId,
    participant_id: ParticipantId,
) -> ApiResult<Vec<ResponseId>> {
    let response_ids =
        queries::list_valid_response_ids(connection, event_id, participant_id).await?;
    if response_ids.is_empty() {
        return Err(ApiError::NotFound);
    }
    Ok(response_ids)
}

fn build_notifier(state: &AppState, owner_id: UserId) -> impl FnOnce(&EventId) + use<> {
    let state = state.clone();
    move |&event_id| {
        state
            .hub
            .notify(owner_id, &ServerMessage::ResponsesChanged { event_id })
    }
}
