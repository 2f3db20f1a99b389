use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::{Event, EventId, EventInput, PublicEvent, TermsVersion};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events;
use crate::extractors::{ClientAddress, Json, Path};
use crate::state::AppState;
use crate::text::EventCode;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_events, create_event))
        .routes(routes!(get_event, update_event, delete_event))
        .routes(routes!(publish_event))
        .routes(routes!(close_event))
        .routes(routes!(reopen_event))
        .routes(routes!(duplicate_event))
        .routes(routes!(list_terms_versions))
        .routes(routes!(get_public_event))
}

#[derive(Serialize, ToSchema)]
struct EventList {
    events: Vec<Event>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TermsVersionList {
    terms_versions: Vec<TermsVersion>,
}

#[derive(Deserialize, ToSchema)]
struct DuplicateInput {
    /// The copy's id. Repeating a request with the same id creates no second copy.
    id: Option<EventId>,
}

/// List the account's events
///
/// Upcoming events come first, nearest first; then past events, latest first; then drafts.
#[utoipa::path(
    get, path = "/events", tag = "events",
    responses((status = OK, body = EventList)),
)]
async fn list_events(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<EventList>> {
    let events = events::list_events(&state, user.id).await?;
    Ok(Json(EventList { events }))
}

/// Create a draft
#[utoipa::path(
    post, path = "/events", tag = "events",
    request_body = EventInput,
    responses((status = CREATED, body = Event)),
)]
async fn create_event(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(input): Json<EventInput>,
) -> ApiResult<(StatusCode, Json<Event>)> {
    let event = events::create_event(&state, user.id, input).await?;
    Ok((StatusCode::CREATED, Json(event)))
}

/// Get an event
#[utoipa::path(
    get, path = "/events/{id}", tag = "events",
    params(("id" = EventId, Path)),
    responses((status = OK, body = Event)),
)]
async fn get_event(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<Event>> {
    Ok(Json(events::get_event(&state, user.id, event_id).await?))
}

/// Replace an event's editable fields
///
/// A stale `revision` is 412, unless the body repeats the stored content.
#[utoipa::path(
    put, path = "/events/{id}", tag = "events",
    params(("id" = EventId, Path)),
    request_body = EventInput,
    responses((status = OK, body = Event)),
)]
async fn update_event(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
    Json(input): Json<EventInput>,
) -> ApiResult<Json<Event>> {
    let event = events::update_event(&state, user.id, event_id, input).await?;
    Ok(Json(event))
}

/// Delete an event with its responses and media
#[utoipa::path(
    delete, path = "/events/{id}", tag = "events",
    params(("id" = EventId, Path)),
    responses((status = NO_CONTENT)),
)]
async fn delete_event(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
) -> ApiResult<StatusCode> {
    events::delete_event(&state, user.id, event_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Publish a draft, which creates its code and link
#[utoipa::path(
    post, path = "/events/{id}/publish", tag = "events",
    params(("id" = EventId, Path)),
    responses((status = OK, body = Event)),
)]
async fn publish_event(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<Event>> {
    let event = events::publish_event(&state, user.id, event_id, EventCode::generate).await?;
    Ok(Json(event))
}

/// Stop accepting responses
#[utoipa::path(
    post, path = "/events/{id}/close", tag = "events",
    params(("id" = EventId, Path)),
    responses((status = OK, body = Event)),
)]
async fn close_event(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<Event>> {
    Ok(Json(events::close_event(&state, user.id, event_id).await?))
}

/// Accept responses again, until the deadline
#[utoipa::path(
    post, path = "/events/{id}/reopen", tag = "events",
    params(("id" = EventId, Path)),
    responses((status = OK, body = Event)),
)]
async fn reopen_event(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<Event>> {
    Ok(Json(events::reopen_event(&state, user.id, event_id).await?))
}

/// Copy an event into a draft without date, deadline or responses
#[utoipa::path(
    post, path = "/events/{id}/duplicate", tag = "events",
    params(("id" = EventId, Path)),
    request_body = Option<DuplicateInput>,
    responses((status = CREATED, body = Event)),
)]
async fn duplicate_event(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
    input: Option<Json<DuplicateInput>>,
) -> ApiResult<(StatusCode, Json<Event>)> {
    let copy_id = input.and_then(|Json(input)| input.id);
    let copy = events::duplicate_event(&state, user.id, event_id, copy_id).await?;
    Ok((StatusCode::CREATED, Json(copy)))
}

/// List an event's terms versions, oldest first
#[utoipa::path(
    get, path = "/events/{id}/terms-versions", tag = "events",
    params(("id" = EventId, Path)),
    responses((status = OK, body = TermsVersionList)),
)]
async fn list_terms_versions(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<TermsVersionList>> {
    let terms_versions = events::list_terms_versions(&state, user.id, event_id).await?;
    Ok(Json(TermsVersionList { terms_versions }))
}

/// Look up an open or closed event by its code
#[utoipa::path(
    get, path = "/public/events/{code}", tag = "public", security(()),
    params(("code" = String, Path)),
    responses((status = OK, body = PublicEvent)),
)]
async fn get_public_event(
    State(state): State<AppState>,
    address: ClientAddress,
    Path(code): Path<String>,
) -> ApiResult<Json<PublicEvent>> {
    let event = events::lookup_public_event(&state, address, &code).await?;
    Ok(Json(event))
}
