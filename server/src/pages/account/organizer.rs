//! Who may see and change the account's pages.

use axum::extract::{FromRequestParts, Request, State};
use axum::http::request::Parts;
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};

use super::sign_in::redirect_to_sign_in;
use crate::auth::{BrowserUser, CurrentUser, is_origin_allowed};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The signed-in organizer. Anyone else is redirected to sign in, and then back to the page.
pub struct Organizer(pub CurrentUser);

impl FromRequestParts<AppState> for Organizer {
    type Rejection = Response;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, Response> {
        match BrowserUser::from_request_parts(parts, state).await {
            Ok(BrowserUser(user)) => Ok(Self(user)),
            Err(ApiError::Unauthorized) => {
                let next_path = parts.method.is_safe().then(|| parts.uri.path());
                Err(redirect_to_sign_in(next_path).into_response())
            }
            Err(error) => Err(error.into_response()),
        }
    }
}

/// Also covers the sign-in forms, which have no session whose extractor would check the origin.
pub async fn refuse_cross_origin_changes(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let (parts, body) = request.into_parts();
    if !parts.method.is_safe() && !is_origin_allowed(&parts, &state.config) {
        return Err(ApiError::Unauthorized);
    }
    Ok(next.run(Request::from_parts(parts, body)).await)
}
