//! Assembles the routes of every area.

use anyhow::anyhow;
use axum::Router;
use axum::extract::DefaultBodyLimit;
use axum::middleware::from_fn_with_state;
use axum::response::IntoResponse;
use tower_http::CompressionLevel;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{DefaultPredicate, Predicate, SizeAbove};
use utoipa_axum::router::OpenApiRouter;

use crate::error::ApiError;
use crate::middleware::guard_request;
use crate::state::AppState;

/// A route that takes more sets its own `DefaultBodyLimit`.
const MAX_BODY_BYTES: usize = 512 * 1024;
/// A smaller body fits in one packet as it is.
const MIN_COMPRESSED_BYTES: u64 = 1200;

/// The routes that `openapi.json` describes.
pub(crate) fn build_api_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(crate::events::routes())
        .merge(crate::responses::routes())
        .merge(crate::participants::routes())
        .merge(crate::roster::routes())
        .merge(crate::exports::routes())
        .merge(crate::media::routes())
        .merge(crate::auth::routes())
        .merge(crate::websocket::routes())
        .merge(crate::health::routes())
        .merge(crate::openapi::routes())
}

/// The HTML pages and their assets.
fn build_page_routes(state: &AppState) -> Router<AppState> {
    crate::pages::routes(state)
}

pub fn build_router(state: AppState) -> Router {
    let compression = CompressionLayer::new()
        .no_br()
        .quality(CompressionLevel::Precise(3))
        .compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES).and(DefaultPredicate::new()));
    Router::from(build_api_routes())
        .merge(build_page_routes(&state))
        .fallback(crate::pages::handle_unknown_path)
        .layer((
            compression,
            from_fn_with_state(state.clone(), guard_request),
            CatchPanicLayer::custom(|_| {
                ApiError::Internal(anyhow!("a handler panicked")).into_response()
            }),
            DefaultBodyLimit::max(MAX_BODY_BYTES),
        ))
        .with_state(state)
}
