//! Shows a browser a page in place of a JSON error.

use askama::Template;
use axum::extract::Request;
use axum::http::{HeaderMap, HeaderName, Method, StatusCode, header};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};

use super::{PageContext, render_page};
use crate::error::ApiError;

#[derive(Template)]
#[template(path = "error.html")]
struct ErrorPage {
    page: PageContext,
    icon_name: &'static str,
    title: String,
    message: String,
    can_retry: bool,
}

impl ErrorPage {
    fn new(page: PageContext, error_response: &Response, method: &Method) -> Self {
        let status = error_response.status();
        let (name, icon_name) = match status {
            StatusCode::NOT_FOUND => ("not_found", "search"),
            StatusCode::TOO_MANY_REQUESTS => ("rate_limited", "clock"),
            status if status.is_client_error() => ("refused", "warning"),
            _ => ("unavailable", "warning"),
        };
        let message = match get_retry_minutes(error_response.headers()) {
            Some(minutes) if minutes > 1 => {
                page.translate_with("pages.error.rate_limited.minutes", "minutes", minutes)
            }
            _ => page.translate(format!("pages.error.{name}.message")),
        };
        let is_transient = status == StatusCode::TOO_MANY_REQUESTS || status.is_server_error();
        Self {
            title: page.translate(format!("pages.error.{name}.title")),
            message,
            icon_name,
            can_retry: is_transient && method == Method::GET,
            page,
        }
    }
}

/// Middleware that replaces the body of an error that is not a page yet, whether an `ApiError` or
/// a rejection by axum, and keeps its status and headers.
pub async fn render_errors_as_pages(page: PageContext, request: Request, next: Next) -> Response {
    let method = request.method().clone();
    let response = next.run(request).await;
    let needs_page = response.status().as_u16() >= 400
        && !has_media_type(response.headers(), header::CONTENT_TYPE, "text/html");
    if needs_page {
        replace_body(page, response, &method)
    } else {
        response
    }
}

/// The router's fallback: a page for a browser, the API's error for any other client.
pub async fn handle_unknown_path(
    page: PageContext,
    method: Method,
    headers: HeaderMap,
) -> Response {
    let response = ApiError::NotFound.into_response();
    if has_media_type(&headers, header::ACCEPT, "text/html") {
        replace_body(page, response, &method)
    } else {
        response
    }
}

fn replace_body(page: PageContext, error_response: Response, method: &Method) -> Response {
    match render_page(&ErrorPage::new(page, &error_response, method)) {
        Ok(html) => {
            let (mut parts, _) = error_response.into_parts();
            parts.headers.remove(header::CONTENT_TYPE);
            parts.headers.remove(header::CONTENT_LENGTH);
            (parts, html).into_response()
        }
        Err(error) => error.into_response(),
    }
}

fn has_media_type(headers: &HeaderMap, name: HeaderName, media_type: &str) -> bool {
    headers
        .get(name)
        .and_then(|value| value.to_str().ok())
        .is_some_and(|value| value.contains(media_type))
}

fn get_retry_minutes(headers: &HeaderMap) -> Option<u64> {
    let seconds: u64 = headers
        .get(header::RETRY_AFTER)?
        .to_str()
        .ok()?
        .parse()
        .ok()?;
    Some(seconds.div_ceil(60))
}
