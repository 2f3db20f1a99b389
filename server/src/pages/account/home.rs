//! The home page: what Pode Ir is, the event code form and the organizer's sign-in.

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::response::IntoResponse;
use axum::routing::get;

use super::sign_in::SignInForm;
use crate::auth::BrowserUser;
use crate::error::ApiResult;
use crate::pages::{PageContext, render_page};
use crate::state::AppState;

pub fn routes() -> Router<AppState> {
    Router::new().route("/", get(show_home))
}

#[derive(Template)]
#[template(path = "account/home.html")]
struct HomePage {
    page: PageContext,
    is_signed_in: bool,
    form: SignInForm,
}

async fn show_home(
    State(state): State<AppState>,
    page: PageContext,
    user: Option<BrowserUser>,
) -> ApiResult<impl IntoResponse> {
    let html = render_page(&HomePage {
        page,
        is_signed_in: user.is_some(),
        form: SignInForm::new(&state),
    })?;
    Ok(([("x-robots-tag", "all")], html))
}
