//! The account's name, and its deletion.

use askama::Template;
use axum::extract::State;
use axum::response::{Html, IntoResponse, Redirect, Response};
use axum::routing::get;
use axum::{Form, Router};
use axum_extra::extract::CookieJar;
use serde::Deserialize;

use super::form_error::{FormError, render_form};
use super::organizer::Organizer;
use crate::auth::{BrowserUser, User, UserId, build_removal_cookie, users};
use crate::error::ApiResult;
use crate::pages::{PageContext, render_page};
use crate::state::AppState;

pub fn routes() -> Router<AppState> {
    Router::new()
        .route(
            "/account/settings",
            get(show_settings).post(update_display_name),
        )
        .route("/account/delete", get(show_deletion).post(delete_account))
        .route("/account/deleted", get(show_deleted))
}

#[derive(Deserialize)]
struct DisplayNameInput {
    display_name: String,
}

#[derive(Deserialize)]
struct DeletionInput {
    confirmation_email: String,
}

#[derive(Template)]
#[template(path = "account/settings.html")]
struct SettingsPage {
    page: PageContext,
    user: User,
    error: Option<FormError>,
}

#[derive(Template)]
#[template(path = "account/delete.html")]
struct DeletionPage {
    page: PageContext,
    /// Absent for a visitor: app stores link to this page, so it explains itself without a session.
    user: Option<User>,
    confirmation_email: String,
    error: Option<FormError>,
}

#[derive(Template)]
#[template(path = "account/deleted.html")]
struct DeletedPage {
    page: PageContext,
}

async fn load_user(state: &AppState, user_id: UserId) -> ApiResult<User> {
    let mut connection = state.database.acquire_reader().await?;
    users::get_user(&mut connection, user_id).await
}

async fn show_settings(
    State(state): State<AppState>,
    page: PageContext,
    Organizer(user): Organizer,
) -> ApiResult<Html<String>> {
    let user = load_user(&state, user.id).await?;
    render_page(&SettingsPage {
        page,
        user,
        error: None,
    })
}

async fn update_display_name(
    State(state): State<AppState>,
    page: PageContext,
    Organizer(user): Organizer,
    Form(input): Form<DisplayNameInput>,
) -> ApiResult<Response> {
    let Err(error) = users::update_display_name(&state, user.id, &input.display_name).await else {
        return Ok(Redirect::to("/account/settings#saved").into_response());
    };
    let template = SettingsPage {
        error: Some(FormError::new(&page, error)?),
        user: User {
            display_name: input.display_name,
            ..load_user(&state, user.id).await?
        },
        page,
    };
    render_form(&template, template.error.as_ref())
}

async fn show_deletion(
    State(state): State<AppState>,
    page: PageContext,
    user: Option<BrowserUser>,
) -> ApiResult<Html<String>> {
    let user = match user {
        Some(BrowserUser(user)) => Some(load_user(&state, user.id).await?),
        None => None,
    };
    render_page(&DeletionPage {
        page,
        user,
        confirmation_email: String::new(),
        error: None,
    })
}

async fn delete_account(
    State(state): State<AppState>,
    page: PageContext,
    Organizer(user): Organizer,
    cookies: CookieJar,
    Form(input): Form<DeletionInput>,
) -> ApiResult<Response> {
    let Err(error) = users::delete_account(&state, user.id, &input.confirmation_email).await else {
        let cookies = cookies.add(build_removal_cookie(&state.config));
        return Ok((cookies, Redirect::to("/account/deleted")).into_response());
    };
    let template = DeletionPage {
        error: Some(FormError::new(&page, error)?),
        user: Some(load_user(&state, user.id).await?),
        confirmation_email: input.confirmation_email,
        page,
    };
    render_form(&template, template.error.as_ref())
}

async fn show_deleted(page: PageContext) -> ApiResult<Html<String>> {
    render_page(&DeletedPage { page })
}
