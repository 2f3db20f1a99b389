use axum::extract::State;
use axum::response::NoContent;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::ParticipantList;
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::EventId;
use crate::events::queries::get_owned_event;
use crate::extractors::{Json, Path};
use crate::responses::{ParticipantId, ResponseId};
use crate::roster::RosterEntryId;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_participants))
        .routes(routes!(select_response))
        .routes(routes!(merge_participants))
        .routes(routes!(split_response))
        .routes(routes!(set_roster_entry))
        .routes(routes!(dismiss_suggestions))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SelectionInput {
    /// One of the participant's valid responses. Null undoes the selection.
    response_id: Option<ResponseId>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MergeInput {
    source_participant_id: ParticipantId,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RosterLinkInput {
    /// Null unlinks the participant.
    roster_entry_id: Option<RosterEntryId>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DismissalInput {
    /// At most five. An id that the roster does not have is ignored.
    roster_entry_ids: Vec<RosterEntryId>,
}

/// List the participants and the roster entries without an answer
#[utoipa::path(
    get, path = "/events/{id}/participants", tag = "participants",
    params(("id" = EventId, Path)),
    responses((status = OK, body = ParticipantList)),
)]
async fn list_participants(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<ParticipantList>> {
    let mut snapshot = state.database.begin_snapshot().await?;
    let event = get_owned_event(&mut snapshot, user.id, event_id).await?;
    super::list_participants(&mut snapshot, &event)
        .await
        .map(Json)
}

/// Resolve a conflict by selecting one response
///
/// The selection lapses when the participant gains another response.
#[utoipa::path(
    put, path = "/events/{id}/participants/{participantId}/selection", tag = "participants",
    params(("id" = EventId, Path), ("participantId" = ParticipantId, Path)),
    request_body = SelectionInput,
    responses((status = NO_CONTENT)),
)]
async fn select_response(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((event_id, participant_id)): Path<(EventId, ParticipantId)>,
    Json(input): Json<SelectionInput>,
) -> ApiResult<NoContent> {
    super::select_response(&state, user.id, event_id, participant_id, input.response_id).await?;
    Ok(NoContent)
}

/// Merge another participant into this one
#[utoipa::path(
    post, path = "/events/{id}/participants/{participantId}/merge", tag = "participants",
    params(("id" = EventId, Path), ("participantId" = ParticipantId, Path)),
    request_body = MergeInput,
    responses((status = NO_CONTENT)),
)]
async fn merge_participants(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((event_id, participant_id)): Path<(EventId, ParticipantId)>,
    Json(input): Json<MergeInput>,
) -> ApiResult<NoContent> {
    let source_id = input.source_participant_id;
    super::merge_participants(&state, user.id, event_id, participant_id, source_id).await?;
    Ok(NoContent)
}

/// Give a valid response a participant of its own
#[utoipa::path(
    post, path = "/responses/{id}/split", tag = "participants",
    params(("id" = ResponseId, Path)),
    responses((status = NO_CONTENT)),
)]
async fn split_response(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(response_id): Path<ResponseId>,
) -> ApiResult<NoContent> {
    super::split_response(&state, user.id, response_id).await?;
    Ok(NoContent)
}

/// Link a participant to a roster entry
///
/// A participant that already has the entry is merged into this one.
#[utoipa::path(
    put, path = "/events/{id}/participants/{participantId}/roster-entry", tag = "participants",
    params(("id" = EventId, Path), ("participantId" = ParticipantId, Path)),
    request_body = RosterLinkInput,
    responses((status = NO_CONTENT)),
)]
async fn set_roster_entry(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((event_id, participant_id)): Path<(EventId, ParticipantId)>,
    Json(input): Json<RosterLinkInput>,
) -> ApiResult<NoContent> {
    let entry_id = input.roster_entry_id;
    super::set_roster_entry(&state, user.id, event_id, participant_id, entry_id).await?;
    Ok(NoContent)
}

/// Dismiss a participant's roster suggestions
///
/// The entries are no longer suggested for the participant or matched to it. They can still be
/// linked.
#[utoipa::path(
    post, path = "/events/{id}/participants/{participantId}/dismissed-suggestions",
    tag = "participants",
    params(("id" = EventId, Path), ("participantId" = ParticipantId, Path)),
    request_body = DismissalInput,
    responses((status = NO_CONTENT)),
)]
async fn dismiss_suggestions(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((event_id, participant_id)): Path<(EventId, ParticipantId)>,
    Json(input): Json<DismissalInput>,
) -> ApiResult<NoContent> {
    let entry_ids = input.roster_entry_ids;
    super::dismiss_suggestions(&state, user.id, event_id, participant_id, entry_ids).await?;
    Ok(NoContent)
}
