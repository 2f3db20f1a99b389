//! Signing in with an e-mailed code, and signing out.

use askama::Template;
use axum::extract::State;
use axum::response::{IntoResponse, Redirect, Response};
use axum::routing::{get, post};
use axum::{Form, Router};
use axum_extra::extract::CookieJar;
use axum_extra::extract::cookie::{Cookie, SameSite};
use serde::Deserialize;

use super::form_error::{FormError, render_form};
use super::organizer::Organizer;
use crate::auth::next_path::{SIGN_IN_PATH, append_next_path, resolve_next_path};
use crate::auth::{
    BrowserUser, build_removal_cookie, build_session_cookie, sessions, sign_in_codes,
};
use crate::error::ApiResult;
use crate::extractors::{ClientAddress, Query};
use crate::pages::PageContext;
use crate::state::AppState;

const CODE_PATH: &str = "/account/sign-in/code";
/// Carries the address to the code page, so that it stays out of URLs and survives a reload.
const EMAIL_COOKIE_NAME: &str = "podeir_sign_in_email";
const SOCIAL_LOGIN_ERRORS: [&str; 3] = ["denied", "unverified_email", "failed"];

pub fn routes() -> Router<AppState> {
    Router::new()
        .route(SIGN_IN_PATH, get(show_sign_in).post(request_code))
        .route(CODE_PATH, get(show_code_form).post(verify_code))
        .route("/account/sign-out", post(sign_out))
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct SignInInput {
    email: String,
    code: String,
    /// The page to open after signing in.
    next: String,
    /// Set by the code page's button that asks for another code.
    resend: bool,
    /// Set by a social login that did not succeed.
    error: String,
}

/// What `account/sign_in_form.html` needs.
pub struct SignInForm {
    /// The id and name of each social login provider.
    pub providers: Vec<(String, String)>,
    pub email: String,
    pub next_path: String,
    pub error: Option<FormError>,
}

impl SignInForm {
    pub fn new(state: &AppState) -> Self {
        let providers = state.config.oauth_providers.iter();
        Self {
            providers: providers
                .map(|provider| (provider.id.clone(), provider.name.clone()))
                .collect(),
            email: String::new(),
            next_path: String::new(),
            error: None,
        }
    }

    pub fn build_provider_url(&self, provider_id: &str) -> String {
        append_next_path(&format!("/auth/oauth/{provider_id}/start"), &self.next_path)
    }
}

#[derive(Template)]
#[template(path = "account/sign_in.html")]
struct SignInPage {
    page: PageContext,
    form: SignInForm,
    social_login_error: Option<&'static str>,
}

#[derive(Template)]
#[template(path = "account/sign_in_code.html")]
struct CodePage {
    page: PageContext,
    input: SignInInput,
    error: Option<FormError>,
}

pub fn redirect_to_sign_in(next_path: Option<&str>) -> Redirect {
    Redirect::to(&append_next_path(
        SIGN_IN_PATH,
        next_path.unwrap_or_default(),
    ))
}

fn build_email_cookie(state: &AppState, email: String) -> Cookie<'static> {
    Cookie::build((EMAIL_COOKIE_NAME, email))
        .path(SIGN_IN_PATH)
        .http_only(true)
        .same_site(SameSite::Lax)
        .secure(state.config.public_url.is_https())
        .build()
}

fn get_pending_email(cookies: &CookieJar) -> Option<String> {
    cookies
        .get(EMAIL_COOKIE_NAME)
        .map(|cookie| cookie.value().to_owned())
}

async fn show_sign_in(
    State(state): State<AppState>,
    page: PageContext,
    user: Option<BrowserUser>,
    cookies: CookieJar,
    Query(input): Query<SignInInput>,
) -> ApiResult<Response> {
    if user.is_some() {
        return Ok(Redirect::to(resolve_next_path(&input.next)).into_response());
    }
    let form = SignInForm {
        email: get_pending_email(&cookies).unwrap_or_default(),
        next_path: input.next,
        ..SignInForm::new(&state)
    };
    let social_login_error = SOCIAL_LOGIN_ERRORS
        .into_iter()
        .find(|&error| error == input.error);
    render_form(
        &SignInPage {
            page,
            form,
            social_login_error,
        },
        None,
    )
}

async fn request_code(
    State(state): State<AppState>,
    page: PageContext,
    address: ClientAddress,
    cookies: CookieJar,
    Form(input): Form<SignInInput>,
) -> ApiResult<Response> {
    let Err(error) =
        sign_in_codes::request_code(&state, &input.email, address, page.language).await
    else {
        let cookie = build_email_cookie(&state, input.email.trim().to_owned());
        let fragment = if input.resend { "#resent" } else { "" };
        let redirect = Redirect::to(&(append_next_path(CODE_PATH, &input.next) + fragment));
        return Ok((cookies.add(cookie), redirect).into_response());
    };
    let error = Some(FormError::new(&page, error)?);
    if input.resend {
        let template = CodePage { page, input, error };
        return render_form(&template, template.error.as_ref());
    }
    let form = SignInForm {
        email: input.email,
        next_path: input.next,
        error,
        ..SignInForm::new(&state)
    };
    let template = SignInPage {
        page,
        form,
        social_login_error: None,
    };
    render_form(&template, template.form.error.as_ref())
}

async fn show_code_form(
    page: PageContext,
    cookies: CookieJar,
    Query(query): Query<SignInInput>,
) -> ApiResult<Response> {
    let Some(email) = get_pending_email(&cookies) else {
        return Ok(redirect_to_sign_in(Some(&query.next)).into_response());
    };
    let input = SignInInput {
        email,
        next: query.next,
        ..SignInInput::default()
    };
    render_form(
        &CodePage {
            page,
            input,
            error: None,
        },
        None,
    )
}

async fn verify_code(
    State(state): State<AppState>,
    page: PageContext,
    address: ClientAddress,
    cookies: CookieJar,
    Form(input): Form<SignInInput>,
) -> ApiResult<Response> {
    match sign_in_codes::verify_code(&state, &input.email, &input.code, address).await {
        Ok(session) => {
            let cookies = cookies
                .remove(build_email_cookie(&state, String::new()))
                .add(build_session_cookie(&state.config, session.token));
            Ok((cookies, Redirect::to(resolve_next_path(&input.next))).into_response())
        }
        Err(error) => {
            let template = CodePage {
                error: Some(FormError::new(&page, error)?),
                page,
                input,
            };
            render_form(&template, template.error.as_ref())
        }
    }
}

async fn sign_out(
    State(state): State<AppState>,
    Organizer(user): Organizer,
    cookies: CookieJar,
) -> ApiResult<impl IntoResponse> {
    sessions::end_session(&state, user).await?;
    Ok((
        cookies.add(build_removal_cookie(&state.config)),
        Redirect::to("/"),
    ))
}
