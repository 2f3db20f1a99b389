use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::CsvFile;
use super::signed_forms::{self, SignedFormPage, SignedFormsQuery};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::events::EventId;
use crate::extractors::{Json, Path, Query};
use crate::language::Language;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_signed_forms))
        .routes(routes!(export_responses_csv))
}

/// List valid responses with their terms and signatures
#[utoipa::path(
    get, path = "/events/{id}/signed-forms", tag = "exports",
    params(("id" = EventId, Path), SignedFormsQuery),
    responses((status = OK, body = SignedFormPage)),
)]
async fn list_signed_forms(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
    Query(query): Query<SignedFormsQuery>,
) -> ApiResult<Json<SignedFormPage>> {
    signed_forms::list_signed_forms(&state, user.id, event_id, query)
        .await
        .map(Json)
}

/// Download the responses as CSV
///
/// UTF-8 with a byte-order mark. `Accept-Language` selects the labels and the delimiter: `;` in
/// Portuguese, `,` in English.
#[utoipa::path(
    get, path = "/events/{id}/responses.csv", tag = "exports",
    params(("id" = EventId, Path)),
    responses((status = OK, content_type = "text/csv", body = String)),
)]
async fn export_responses_csv(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(event_id): Path<EventId>,
    language: Language,
) -> ApiResult<CsvFile> {
    super::export_responses_csv(&state, user.id, event_id, language).await
}
