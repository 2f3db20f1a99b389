use std::fmt::Display;

use axum::body::Bytes;
use axum::extract::{FromRequest, FromRequestParts, OptionalFromRequest, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use serde::de::{DeserializeOwned, IgnoredAny};
use serde_path_to_error::Segment;

use crate::error::{ApiError, ApiResult, FieldErrorCode};

/// A JSON body. Invalid JSON is 400; a missing field, a wrong type or an unknown enum value is 422
/// with the field's path. `Option<Json<T>>` also accepts an empty body.
pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &S) -> ApiResult<Self> {
        parse_json(&read_body(request).await?).map(Self)
    }
}

impl<T: DeserializeOwned, S: Send + Sync> OptionalFromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _: &S) -> ApiResult<Option<Self>> {
        let body = read_body(request).await?;
        if body.is_empty() {
            return Ok(None);
        }
        Ok(parse_json::<Option<T>>(&body)?.map(Self))
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

/// Path parameters. One that cannot be parsed names no resource, so it is 404.
pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Send + Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        match <axum::extract::Path<T> as FromRequestParts<S>>::from_request_parts(parts, state)
            .await
        {
            Ok(axum::extract::Path(value)) => Ok(Self(value)),
            Err(rejection) if rejection.status().is_client_error() => Err(ApiError::NotFound),
            Err(rejection) => Err(ApiError::Internal(rejection.into())),
        }
    }
}

/// Query parameters. A missing or invalid one is 422 with its name.
pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let pairs = url::form_urlencoded::parse(parts.uri.query().unwrap_or_default().as_bytes());
        serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
            .map(Self)
            .map_err(|error| to_field_error(&error))
    }
}

async fn read_body(request: Request) -> ApiResult<Bytes> {
    Bytes::from_request(request, &())
        .await
        .map_err(|rejection| match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => ApiError::PayloadTooLarge,
            _ => ApiError::MalformedRequest(rejection.body_text()),
        })
}

fn parse_json<T: DeserializeOwned>(body: &[u8]) -> ApiResult<T> {
    // Tracking the path costs allocations, so only a body that has failed is parsed with it.
    serde_json::from_slice(body).or_else(|_| {
        let text =
            str::from_utf8(body).map_err(|error| ApiError::MalformedRequest(error.to_string()))?;
        serde_json::from_str::<IgnoredAny>(text)
            .map_err(|error| ApiError::MalformedRequest(error.to_string()))?;
        serde_path_to_error::deserialize(&mut serde_json::Deserializer::from_str(text))
            .map_err(|error| to_field_error(&error))
    })
}

fn to_field_error<E: Display>(error: &serde_path_to_error::Error<E>) -> ApiError {
    let mut segments: Vec<String> = error
        .path()
        .iter()
        .filter_map(|segment| match segment {
            Segment::Seq { index } => Some(index.to_string()),
            Segment::Map { key } => Some(key.clone()),
            Segment::Enum { .. } | Segment::Unknown => None,
        })
        .collect();

    // serde reports a missing field at its parent's path and names it only in the message.
    let message = error.inner().to_string();
    let missing_field = message
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());
    let code = if missing_field.is_some() || message.starts_with("invalid type: null") {
        FieldErrorCode::Required
    } else {
        FieldErrorCode::Invalid
    };
    segments.extend(missing_field.map(String::from));

    if segments.is_empty() {
        return ApiError::field("body", code);
    }
    ApiError::field(segments.join("."), code)
}
