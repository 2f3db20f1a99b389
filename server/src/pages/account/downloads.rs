//! An event's files: the responses as CSV, and the QR code of its link.

use axum::Router;
use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use axum::routing::get;
use qrcode::QrCode;
use qrcode::render::svg;

use super::organizer::Organizer;
use crate::error::{ApiError, ApiResult};
use crate::events::{EventId, get_event};
use crate::exports::{CsvFile, export_responses_csv};
use crate::extractors::Path;
use crate::language::Language;
use crate::state::AppState;

/// Large enough for a slide or a printed notice.
const QR_CODE_SIZE: u32 = 600;

pub fn routes() -> Router<AppState> {
    Router::new()
        .route("/account/events/{id}/responses.csv", get(download_csv))
        .route("/account/events/{id}/qr-code.svg", get(render_qr_code))
}

async fn download_csv(
    State(state): State<AppState>,
    language: Language,
    Organizer(user): Organizer,
    Path(event_id): Path<EventId>,
) -> ApiResult<CsvFile> {
    export_responses_csv(&state, user.id, event_id, language).await
}

async fn render_qr_code(
    State(state): State<AppState>,
    Organizer(user): Organizer,
    Path(event_id): Path<EventId>,
) -> ApiResult<impl IntoResponse> {
    let event = get_event(&state, user.id, event_id).await?;
    let qr_code =
        QrCode::new(event.public_url.ok_or(ApiError::NotFound)?).map_err(anyhow::Error::msg)?;
    let image = qr_code
        .render::<svg::Color>()
        .min_dimensions(QR_CODE_SIZE, QR_CODE_SIZE)
        .build();
    Ok(([(header::CONTENT_TYPE, "image/svg+xml")], image))
}
