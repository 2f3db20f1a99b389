//! The HTML pages. A handler takes a [`PageContext`], returns [`render_page`] of a template that
//! extends `layout.html`, and fails with an `ApiError`, which becomes an error page.

mod account;
mod app_links;
mod assets;
mod context;
mod error_page;
mod event_page;
mod format;
mod print_density;
mod privacy;
mod signed_copy;
mod terms;

use askama::Template;
use axum::Router;
use axum::http::{HeaderValue, header};
use axum::middleware::from_fn_with_state;
use axum::response::Html;
use tower_http::set_header::SetResponseHeaderLayer;

pub use app_links::AppLinkConfig;
pub use assets::AssetManifest;
pub use context::PageContext;
pub use error_page::handle_unknown_path;

use crate::error::ApiResult;
use crate::state::AppState;

/// Allows no inline script or style, and nothing from another origin. A handler may override it.
const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; script-src 'self'; style-src 'self'; \
    img-src 'self' data:; connect-src 'self'; form-action 'self'; base-uri 'none'; \
    frame-ancestors 'none'";

pub fn routes(state: &AppState) -> Router<AppState> {
    let pages = Router::new()
        .merge(account::routes(state))
        .merge(event_page::routes())
        .merge(privacy::routes())
        .merge(signed_copy::routes());
    pages
        .layer((
            SetResponseHeaderLayer::if_not_present(
                header::CONTENT_SECURITY_POLICY,
                HeaderValue::from_static(CONTENT_SECURITY_POLICY),
            ),
            SetResponseHeaderLayer::appending(
                header::VARY,
                HeaderValue::from_static("accept-language"),
            ),
            from_fn_with_state(state.clone(), error_page::render_errors_as_pages),
        ))
        .merge(app_links::routes())
        .merge(assets::routes(&state.config.assets_directory))
}

pub fn render_page(template: &impl Template) -> ApiResult<Html<String>> {
    Ok(Html(template.render().map_err(anyhow::Error::from)?))
}
