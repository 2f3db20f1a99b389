//! What this server keeps and for how long, as its settings have it.

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::response::Html;
use axum::routing::get;

use super::{PageContext, render_page};
use crate::auth::sessions::SESSION_LIFETIME;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn routes() -> Router<AppState> {
    Router::new().route("/privacy", get(show_privacy))
}

#[derive(Template)]
#[template(path = "privacy.html")]
struct PrivacyPage<'a> {
    page: PageContext,
    /// `None` when the server makes no backups.
    backup_retention_days: Option<u16>,
    session_lifetime_days: i64,
    contact: Option<&'a str>,
}

async fn show_privacy(State(state): State<AppState>, page: PageContext) -> ApiResult<Html<String>> {
    let config = &state.config;
    render_page(&PrivacyPage {
        page,
        backup_retention_days: config
            .backup_directory
            .is_some()
            .then_some(config.backup_retention_days),
        session_lifetime_days: SESSION_LIFETIME.num_days(),
        contact: config.privacy_contact.as_deref(),
    })
}
