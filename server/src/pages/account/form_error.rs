//! Shows a refused form again, with its input and a message beside the field.

use askama::Template;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};

use crate::error::{ApiError, ApiResult};
use crate::pages::{PageContext, render_page};

pub struct FormError {
    pub message: String,
    status: StatusCode,
    retry_after_seconds: Option<u64>,
}

impl FormError {
    /// Passes on an error that submitting the form again cannot fix.
    pub fn new(page: &PageContext, error: ApiError) -> ApiResult<Self> {
        let retry_after_seconds = error.get_retry_after_seconds();
        let message = match &error {
            ApiError::ValidationFailed(errors) => errors
                .iter()
                .map(|(path, _)| page.translate(format!("account.error.{path}")))
                .collect::<Vec<_>>()
                .join(" "),
            ApiError::RateLimited { .. } => page.translate_count(
                "account.error.rate_limited",
                retry_after_seconds.unwrap_or(1).div_ceil(60),
            ),
            ApiError::Unavailable => page.translate("pages.error.unavailable.message"),
            _ => return Err(error),
        };
        Ok(Self {
            message,
            status: error.status(),
            retry_after_seconds,
        })
    }
}

/// Renders `template` with the status of `error`, or with 200.
pub fn render_form(template: &impl Template, error: Option<&FormError>) -> ApiResult<Response> {
    let status = error.map_or(StatusCode::OK, |error| error.status);
    let retry_after = error
        .and_then(|error| error.retry_after_seconds)
        .map(|seconds| [(header::RETRY_AFTER, seconds)]);
    Ok((status, retry_after, render_page(template)?).into_response())
}
