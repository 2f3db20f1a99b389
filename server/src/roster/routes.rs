use axum::extract::State;
use axum::response::NoContent;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::{Roster, RosterEntryId, RosterInput, RosterPreview};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::EventId;
use crate::extractors::{Json, Path};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_roster, replace_roster))
        .routes(routes!(add_roster_entries))
        .routes(routes!(remove_roster_entry))
        .routes(routes!(preview_roster))
}

#[derive(Deserialize, ToSchema)]
struct RosterText {
    /// A pasted class list of at most 2,000 names.
    text: String,
}

/// Get the roster
#[utoipa::path(
    get, path = "/events/{id}/roster", tag = "roster",
    params(("id" = EventId, Path)),
    responses((status = OK, body = Roster)),
)]
async fn get_roster(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<Roster>> {
    super::get_roster(&state, user.id, event_id).await.map(Json)
}

/// Replace the roster
///
/// An entry whose normalized name and class are unchanged keeps its id and its link. An empty list
/// removes the roster.
#[utoipa::path(
    put, path = "/events/{id}/roster", tag = "roster",
    params(("id" = EventId, Path)),
    request_body = RosterInput,
    responses((status = OK, body = Roster)),
)]
async fn replace_roster(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
    Json(input): Json<RosterInput>,
) -> ApiResult<Json<Roster>> {
    super::replace_roster(&state, user.id, event_id, input)
        .await
        .map(Json)
}

/// Add entries to the roster
///
/// An entry with the normalized name and class of a stored one is skipped, so a retry adds nothing.
#[utoipa::path(
    post, path = "/events/{id}/roster/entries", tag = "roster",
    params(("id" = EventId, Path)),
    request_body = RosterInput,
    responses((status = OK, body = Roster)),
)]
async fn add_roster_entries(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
    Json(input): Json<RosterInput>,
) -> ApiResult<Json<Roster>> {
    super::add_entries(&state, user.id, event_id, input)
        .await
        .map(Json)
}

/// Remove one entry from the roster
///
/// Succeeds when the roster no longer has the entry, so a retry is safe.
#[utoipa::path(
    delete, path = "/events/{id}/roster/entries/{entryId}", tag = "roster",
    params(("id" = EventId, Path), ("entryId" = RosterEntryId, Path)),
    responses((status = NO_CONTENT)),
)]
async fn remove_roster_entry(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((event_id, entry_id)): Path<(EventId, RosterEntryId)>,
) -> ApiResult<NoContent> {
    super::remove_entry(&state, user.id, event_id, entry_id).await?;
    Ok(NoContent)
}

/// Parse a pasted class list without storing it
#[utoipa::path(
    post, path = "/events/{id}/roster/preview", tag = "roster",
    params(("id" = EventId, Path)),
    request_body = RosterText,
    responses((status = OK, body = RosterPreview)),
)]
async fn preview_roster(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
    Json(input): Json<RosterText>,
) -> ApiResult<Json<RosterPreview>> {
    super::preview_roster(&state, user.id, event_id, input.text)
        .await
        .map(Json)
}
