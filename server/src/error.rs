//! The one error type of the API, and its JSON shape.

use std::collections::BTreeMap;
use std::ops::RangeInclusive;
use std::time::Duration;

use axum::extract::multipart::{MultipartError, MultipartRejection};
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("the request cannot be parsed: {0}")]
    MalformedRequest(String),
    #[error("the session token is missing, invalid or expired")]
    Unauthorized,
    #[error("the resource does not exist")]
    NotFound,
    #[error("the event does not accept responses")]
    ResponsesClosed,
    #[error("termsVersion is not the event's current version")]
    TermsChanged,
    #[error("revision is not the event's current revision")]
    EventModified,
    #[error("the request body exceeds the size limit")]
    PayloadTooLarge,
    #[error("the file is not an accepted image: JPEG for an invitation, PNG for a signature")]
    UnsupportedMedia,
    #[error("the fields listed in fieldErrors are invalid")]
    ValidationFailed(FieldErrors),
    #[error("a rate limit is exceeded; retry after the seconds in the Retry-After header")]
    RateLimited { retry_after: Duration },
    /// The cause goes to the log, never to the client.
    #[error("an internal error occurred")]
    Internal(#[from] anyhow::Error),
    #[error("the server is overloaded or its storage is unavailable")]
    Unavailable,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    Unauthorized,
    NotFound,
    ResponsesClosed,
    TermsChanged,
    EventModified,
    PayloadTooLarge,
    UnsupportedMedia,
    ValidationFailed,
    RateLimited,
    InternalError,
    Unavailable,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FieldErrorCode {
    Required,
    TooShort,
    TooLong,
    TooMany,
    OutOfRange,
    Invalid,
    Duplicate,
    InvalidEmail,
    InvalidCode,
    InvalidPhone,
    MissingAreaCode,
    EndNotAfterStart,
    DeadlineAfterEvent,
    NotAnOption,
    TooFewOptions,
    SignatureTooShort,
    InvalidMedia,
    EmailMismatch,
    LimitReached,
    InvalidState,
}

/// The first error of each field, by path (`endTime`, `questions.0.label`).
#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, ToSchema)]
pub struct FieldErrors(BTreeMap<String, FieldErrorCode>);

impl FieldErrors {
    /// Records `code` unless `path` already has an error.
    pub fn add(&mut self, path: impl Into<String>, code: FieldErrorCode) {
        self.0.entry(path.into()).or_insert(code);
    }

    /// Records `required`, `too_short` or `too_long` when the number of characters in `text` is
    /// outside `range`.
    pub fn check_length(&mut self, path: &str, text: &str, range: RangeInclusive<usize>) {
        match text.chars().count() {
            length if range.contains(&length) => {}
            0 => self.add(path, FieldErrorCode::Required),
            length if length < *range.start() => self.add(path, FieldErrorCode::TooShort),
            _ => self.add(path, FieldErrorCode::TooLong),
        }
    }

    pub fn get(&self, path: &str) -> Option<FieldErrorCode> {
        self.0.get(path).copied()
    }

    pub fn iter(&self) -> impl Iterator<Item = (&str, FieldErrorCode)> {
        self.0.iter().map(|(path, code)| (path.as_str(), *code))
    }

    pub fn is_empty(&self) -> bool {
        self.0.is_empty()
    }

    pub fn into_result(self) -> ApiResult<()> {
        if self.is_empty() {
            Ok(())
        } else {
            Err(ApiError::ValidationFailed(self))
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    code: ErrorCode,
    /// Technical English, for developers. Clients translate `code`.
    message: String,
    field_errors: FieldErrors,
}

impl ApiError {
    /// A validation error of a single field.
    pub fn field(path: impl Into<String>, code: FieldErrorCode) -> Self {
        Self::ValidationFailed(FieldErrors(BTreeMap::from([(path.into(), code)])))
    }

    pub fn status(&self) -> StatusCode {
        match self {
            Self::MalformedRequest(_) => StatusCode::BAD_REQUEST,
            Self::Unauthorized => StatusCode::UNAUTHORIZED,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::ResponsesClosed => StatusCode::CONFLICT,
            Self::TermsChanged | Self::EventModified => StatusCode::PRECONDITION_FAILED,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedMedia => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::ValidationFailed(_) => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited { .. } => StatusCode::TOO_MANY_REQUESTS,
            Self::Internal(_) => StatusCode::INTERNAL_SERVER_ERROR,
            Self::Unavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }

    pub fn code(&self) -> ErrorCode {
        match self {
            Self::MalformedRequest(_) => ErrorCode::MalformedRequest,
            Self::Unauthorized => ErrorCode::Unauthorized,
            Self::NotFound => ErrorCode::NotFound,
            Self::ResponsesClosed => ErrorCode::ResponsesClosed,
            Self::TermsChanged => ErrorCode::TermsChanged,
            Self::EventModified => ErrorCode::EventModified,
            Self::PayloadTooLarge => ErrorCode::PayloadTooLarge,
            Self::UnsupportedMedia => ErrorCode::UnsupportedMedia,
            Self::ValidationFailed(_) => ErrorCode::ValidationFailed,
            Self::RateLimited { .. } => ErrorCode::RateLimited,
            Self::Internal(_) => ErrorCode::InternalError,
            Self::Unavailable => ErrorCode::Unavailable,
        }
    }

    /// The value of the `Retry-After` header: whole seconds, rounded up.
    pub fn get_retry_after_seconds(&self) -> Option<u64> {
        match self {
            Self::RateLimited { retry_after } => Some(retry_after.as_secs_f64().ceil() as u64),
            _ => None,
        }
    }

    /// Logs the cause of an internal error. Whoever renders an error calls this once.
    pub fn log_cause(&self) {
        if let Self::Internal(cause) = self {
            tracing::error!("{cause:#}");
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        self.log_cause();
        let status = self.status();
        let retry_after = self
            .get_retry_after_seconds()
            .map(|seconds| [(header::RETRY_AFTER, seconds)]);
        let body = ErrorBody {
            code: self.code(),
            message: self.to_string(),
            field_errors: match self {
                Self::ValidationFailed(field_errors) => field_errors,
                _ => FieldErrors::default(),
            },
        };
        (status, retry_after, axum::Json(body)).into_response()
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if crate::database::is_unavailable(&error) {
            tracing::error!("the database is unavailable: {error}");
            Self::Unavailable
        } else {
            Self::Internal(error.into())
        }
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::PayloadTooLarge,
            _ => Self::MalformedRequest(error.body_text()),
        }
    }
}

impl From<MultipartRejection> for ApiError {
    fn from(rejection: MultipartRejection) -> Self {
        Self::MalformedRequest(rejection.body_text())
    }
}
