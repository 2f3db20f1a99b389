//! The extractors that identify the caller, and the pages' session cookie.

use axum::extract::{FromRequestParts, OptionalFromRequestParts};
use axum::http::request::Parts;
use axum::http::{HeaderMap, header};
use axum_extra::extract::CookieJar;
use axum_extra::extract::cookie::{Cookie, SameSite};

use super::sessions::{SESSION_LIFETIME, authenticate_token};
use super::{SessionId, UserId};
use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const SESSION_COOKIE_NAME: &str = "podeir_session";

/// The caller, identified by `Authorization: Bearer`. As an `Option` it is `None` without the
/// header, and still 401 for an invalid token.
#[derive(Clone, Copy, Debug)]
pub struct CurrentUser {
    pub id: UserId,
    pub session_id: SessionId,
}

/// The caller, identified by a bearer token or by the session cookie of a same-origin request.
/// As an `Option` it is `None` for every caller without a valid session.
#[derive(Clone, Copy, Debug)]
pub struct BrowserUser(pub CurrentUser);

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = get_bearer_token(&parts.headers).ok_or(ApiError::Unauthorized)?;
        authenticate_token(state, token).await
    }
}

impl OptionalFromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Option<Self>> {
        match get_bearer_token(&parts.headers) {
            Some(token) => authenticate_token(state, token).await.map(Some),
            None => Ok(None),
        }
    }
}

impl FromRequestParts<AppState> for BrowserUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        if let Some(token) = get_bearer_token(&parts.headers) {
            return authenticate_token(state, token).await.map(Self);
        }
        let cookies = CookieJar::from_headers(&parts.headers);
        match cookies.get(SESSION_COOKIE_NAME) {
            Some(cookie) if is_origin_allowed(parts, &state.config) => {
                authenticate_token(state, cookie.value()).await.map(Self)
            }
            _ => Err(ApiError::Unauthorized),
        }
    }
}

impl OptionalFromRequestParts<AppState> for BrowserUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Option<Self>> {
        match <Self as FromRequestParts<AppState>>::from_request_parts(parts, state).await {
            Ok(user) => Ok(Some(user)),
            Err(ApiError::Unauthorized) => Ok(None),
            Err(error) => Err(error),
        }
    }
}

fn get_bearer_token(headers: &HeaderMap) -> Option<&str> {
    let value = headers.get(header::AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = value.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then(|| token.trim())
}

/// Whether a request may act with the browser's cookies: it comes from the server's own pages, or
/// is a top-level navigation that changes nothing.
pub fn is_origin_allowed(parts: &Parts, config: &Config) -> bool {
    let get_header = |name| parts.headers.get(name).map(|value| value.as_bytes());
    match (get_header("sec-fetch-site"), get_header("origin")) {
        (Some(b"same-origin" | b"none"), _) => true,
        (_, Some(origin)) => origin == config.public_url.as_str().as_bytes(),
        (Some(_), None) => {
            parts.method.is_safe() && get_header("sec-fetch-dest") == Some(b"document")
        }
        (None, None) => parts.method.is_safe(),
    }
}

pub fn build_session_cookie(config: &Config, token: String) -> Cookie<'static> {
    let max_age = SESSION_LIFETIME.to_std().unwrap_or_default();
    Cookie::build((SESSION_COOKIE_NAME, token))
        .path("/")
        .http_only(true)
        .same_site(SameSite::Lax)
        .secure(config.public_url.is_https())
        .max_age(max_age.try_into().unwrap_or_default())
        .build()
}

/// The cookie that makes a browser forget its session.
pub fn build_removal_cookie(config: &Config) -> Cookie<'static> {
    let mut cookie = build_session_cookie(config, String::new());
    cookie.make_removal();
    cookie
}
