use axum::extract::multipart::{Field, MultipartRejection};
use axum::extract::{DefaultBodyLimit, Multipart, State};
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::{MediaKey, MediaKind, UploadTarget, queries, store_upload};
use crate::auth::BrowserUser;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::events::resolve_event_code;
use crate::extractors::{ClientAddress, Json, Path};
use crate::state::AppState;

const MULTIPART_OVERHEAD_BYTES: usize = 16 * 1024;
const MAX_UPLOAD_BODY_BYTES: usize =
    MediaKind::Invitation.max_byte_count() + MULTIPART_OVERHEAD_BYTES;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_media))
        .layer(DefaultBodyLimit::max(MAX_UPLOAD_BODY_BYTES))
        .routes(routes!(get_media))
        .routes(routes!(get_media_preview))
}

#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
#[expect(
    dead_code,
    reason = "describes the body, which the handler reads as a stream"
)]
struct MediaUpload {
    /// Makes the upload a signature for this event. It must precede `file`.
    event_code: Option<String>,
    /// A JPEG invitation of up to 2 MB, or a PNG signature of up to 256 KB.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

#[derive(Serialize, ToSchema)]
struct UploadedMedia {
    key: MediaKey,
}

#[derive(Clone, Copy)]
enum Variant {
    Original,
    Preview,
}

/// Upload an invitation or a signature
///
/// An invitation needs a session; a signature needs `eventCode`. The key expires unless an event
/// or a submission attaches it within an hour.
#[utoipa::path(
    post, path = "/media", tag = "media", security((), ("bearer" = [])),
    request_body(content = MediaUpload, content_type = "multipart/form-data"),
    responses((status = CREATED, body = UploadedMedia)),
)]
async fn upload_media(
    State(state): State<AppState>,
    user: Option<BrowserUser>,
    address: ClientAddress,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<(StatusCode, Json<UploadedMedia>)> {
    let mut multipart = multipart?;
    let result = receive_upload(&state, user, address, &mut multipart).await;
    // A client that is still sending can see an early refusal as a network failure, so the rest
    // of the body is read and discarded, up to the body limit.
    while let Ok(Some(_)) = multipart.next_field().await {}
    Ok((StatusCode::CREATED, Json(UploadedMedia { key: result? })))
}

/// Get an invitation or a signature
///
/// A published event's invitation is public. Anything else is 404 without its owner's session.
#[utoipa::path(
    get, path = "/media/{key}", tag = "media", security((), ("bearer" = [])),
    params(("key" = MediaKey, Path)),
    responses((status = OK, content(("image/jpeg"), ("image/png")))),
)]
async fn get_media(
    State(state): State<AppState>,
    user: Option<BrowserUser>,
    Path(key): Path<MediaKey>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    serve_image(&state, user, &key, Variant::Original, &headers).await
}

/// Get the small version of an invitation: at most 800 pixels a side and under 300 KB
#[utoipa::path(
    get, path = "/media/{key}/preview", tag = "media", security((), ("bearer" = [])),
    params(("key" = MediaKey, Path)),
    responses((status = OK, content_type = "image/jpeg")),
)]
async fn get_media_preview(
    State(state): State<AppState>,
    user: Option<BrowserUser>,
    Path(key): Path<MediaKey>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    serve_image(&state, user, &key, Variant::Preview, &headers).await
}

async fn receive_upload(
    state: &AppState,
    user: Option<BrowserUser>,
    address: ClientAddress,
    multipart: &mut Multipart,
) -> ApiResult<MediaKey> {
    state.rate_limiters.uploads.check(address)?;
    let mut target = user.map(|BrowserUser(user)| UploadTarget::Invitation(user.id));
    while let Some(field) = multipart.next_field().await? {
        match field.name() {
            Some("eventCode") => {
                let code_text = field.text().await?;
                target = Some(authorize_signature(state, address, &code_text).await?);
            }
            Some("file") => {
                let target = target.ok_or(ApiError::Unauthorized)?;
                let content = read_file(field, target.kind().max_byte_count()).await?;
                return store_upload(state, target, address, content).await;
            }
            _ => break,
        }
    }
    target.ok_or(ApiError::Unauthorized)?;
    Err(ApiError::field("file", FieldErrorCode::Required))
}

async fn authorize_signature(
    state: &AppState,
    address: ClientAddress,
    code_text: &str,
) -> ApiResult<UploadTarget> {
    let mut connection = state.database.acquire_reader().await?;
    let event = resolve_event_code(state, &mut connection, address, code_text).await?;
    if !event.is_accepting_responses(state.clock.now()) {
        return Err(ApiError::ResponsesClosed);
    }
    Ok(UploadTarget::Signature(event.id))
}

/// Stops reading as soon as the file exceeds `max_byte_count`.
async fn read_file(mut field: Field<'_>, max_byte_count: usize) -> ApiResult<Vec<u8>> {
    let mut content = Vec::new();
    while let Some(chunk) = field.chunk().await? {
        if content.len() + chunk.len() > max_byte_count {
            return Err(ApiError::PayloadTooLarge);
        }
        content.extend_from_slice(&chunk);
    }
    Ok(content)
}

async fn serve_image(
    state: &AppState,
    user: Option<BrowserUser>,
    key: &MediaKey,
    variant: Variant,
    request_headers: &HeaderMap,
) -> ApiResult<Response> {
    let mut connection = state.database.acquire_reader().await?;
    let viewer_id = user.map(|BrowserUser(user)| user.id);
    let access = queries::find_access(&mut connection, key, state.clock.now())
        .await?
        .filter(|access| access.is_public || viewer_id == Some(access.owner_id))
        .ok_or(ApiError::NotFound)?;

    // A key's content never changes. Revalidation only checks that it is still reachable.
    let entity_tag = format!("\"{key}\"");
    let cache_control = match access.kind {
        MediaKind::Invitation => "private, no-cache",
        MediaKind::Signature => "no-store",
    };
    let is_cached = request_headers
        .get(header::IF_NONE_MATCH)
        .is_some_and(|value| *value == entity_tag);
    let cache_headers = [
        (header::CACHE_CONTROL, cache_control),
        (header::ETAG, &entity_tag),
    ];
    if is_cached {
        return Ok((StatusCode::NOT_MODIFIED, cache_headers).into_response());
    }
    let content = read_variant(&mut connection, key, variant).await?;
    let content_type = [(header::CONTENT_TYPE, access.kind.content_type())];
    Ok((cache_headers, content_type, content).into_response())
}

async fn read_variant(
    connection: &mut SqliteConnection,
    key: &MediaKey,
    variant: Variant,
) -> ApiResult<Vec<u8>> {
    let content = match variant {
        Variant::Original => queries::find_content(connection, key).await?,
        Variant::Preview => queries::find_preview(connection, key).await?,
    };
    content.ok_or(ApiError::NotFound)
}
