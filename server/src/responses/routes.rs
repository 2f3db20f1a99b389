use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::IntoResponse;
use serde::Deserialize;
use utoipa::{OpenApi, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::listing::serialize_response_list;
use super::{Client, PaperAnswer, Receipt, Response, ResponseId, Submission};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::EventId;
use crate::extractors::{Json, Path};
use crate::responses;
use crate::state::AppState;
use crate::websocket::ServerMessage;

/// No operation refers to the WebSocket's messages, so their schema is listed here.
#[derive(OpenApi)]
#[openapi(components(schemas(ServerMessage)))]
struct MessageSchemas;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(MessageSchemas::openapi())
        .routes(routes!(list_responses, record_paper_answer))
        .routes(routes!(void_response))
        .routes(routes!(erase_response))
        .routes(routes!(submit_response))
}

#[derive(ToSchema)]
#[expect(
    dead_code,
    reason = "describes the body, which is serialized row by row"
)]
struct ResponseList {
    responses: Vec<Response>,
}

#[derive(Deserialize, ToSchema)]
struct VoidInput {
    /// 1 to 500 characters.
    #[serde(default)]
    #[schema(required)]
    reason: String,
}

/// List an event's valid and void responses, newest first
#[utoipa::path(
    get, path = "/events/{id}/responses", tag = "responses",
    params(("id" = EventId, Path)),
    responses((status = OK, body = ResponseList)),
)]
async fn list_responses(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
) -> ApiResult<impl IntoResponse> {
    let json = serialize_response_list(&state, user.id, event_id).await?;
    Ok(([(header::CONTENT_TYPE, "application/json")], json))
}

/// Record an answer handed in on paper
#[utoipa::path(
    post, path = "/events/{id}/responses", tag = "responses",
    params(("id" = EventId, Path)),
    request_body = PaperAnswer,
    responses((status = CREATED, body = Response)),
)]
async fn record_paper_answer(
    State(state): State<AppState>,
    user: CurrentUser,
    client: Client,
    Path(event_id): Path<EventId>,
    Json(answer): Json<PaperAnswer>,
) -> ApiResult<(StatusCode, Json<Response>)> {
    let response =
        responses::record_paper_answer(&state, user.id, event_id, answer, client).await?;
    Ok((StatusCode::CREATED, Json(response)))
}

/// Void a response, which removes it from the counts and lists
#[utoipa::path(
    post, path = "/responses/{id}/void", tag = "responses",
    params(("id" = ResponseId, Path)),
    request_body = VoidInput,
    responses((status = OK, body = Response)),
)]
async fn void_response(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(response_id): Path<ResponseId>,
    Json(input): Json<VoidInput>,
) -> ApiResult<Json<Response>> {
    let response = responses::void_response(&state, user.id, response_id, &input.reason).await?;
    Ok(Json(response))
}

/// Erase a void response and its signature
#[utoipa::path(
    delete, path = "/responses/{id}", tag = "responses",
    params(("id" = ResponseId, Path)),
    responses((status = NO_CONTENT)),
)]
async fn erase_response(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(response_id): Path<ResponseId>,
) -> ApiResult<StatusCode> {
    responses::erase_response(&state, user.id, response_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Submit a signed response
///
/// Checked in this order: 404, replay, 409, 412, 422. A replay returns the first receipt.
#[utoipa::path(
    post, path = "/public/events/{code}/responses", tag = "public", security(()),
    params(("code" = String, Path)),
    request_body = Submission,
    responses((status = CREATED, body = Receipt)),
)]
async fn submit_response(
    State(state): State<AppState>,
    client: Client,
    Path(code): Path<String>,
    Json(submission): Json<Submission>,
) -> ApiResult<(StatusCode, Json<Receipt>)> {
    let receipt = responses::submit_response(&state, code, submission, client).await?;
    Ok((StatusCode::CREATED, Json(receipt)))
}
