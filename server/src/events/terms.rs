use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::Serialize;
use utoipa::ToSchema;

use super::{EventDetails, EventKind, Question, TimeOfDay};
use crate::error::{ApiError, ApiResult, FieldErrorCode, FieldErrors};

/// What a signer agrees to.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Terms {
    pub kind: EventKind,
    pub title: String,
    pub description: String,
    pub date: NaiveDate,
    pub start_time: TimeOfDay,
    #[schema(required)]
    pub end_time: Option<TimeOfDay>,
    #[schema(value_type = String, example = "America/Sao_Paulo")]
    pub time_zone: Tz,
    pub location: String,
    pub transport_options: Vec<String>,
    pub questions: Vec<Question>,
}

/// An immutable copy of the terms. A response is always shown with its own version.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TermsVersion {
    pub version: u32,
    #[serde(flatten)]
    pub terms: Terms,
    pub created_at: DateTime<Utc>,
}

impl Terms {
    /// Applies the publish rules, which an open or closed event always satisfies.
    pub fn from_details(details: &EventDetails) -> ApiResult<Self> {
        let mut errors = FieldErrors::default();
        check_publish_rules(details, &mut errors);
        match (details.date, details.start_time) {
            (Some(date), Some(start_time)) if errors.is_empty() => Ok(Self {
                kind: details.kind,
                title: details.title.clone(),
                description: details.description.clone(),
                date,
                start_time,
                end_time: details.end_time,
                time_zone: details.time_zone,
                location: details.location.clone(),
                transport_options: details.transport_options.clone(),
                questions: details.questions.clone(),
            }),
            _ => Err(ApiError::ValidationFailed(errors)),
        }
    }
}

fn check_publish_rules(details: &EventDetails, errors: &mut FieldErrors) {
    let needs_description = details.kind == EventKind::Permission;
    for (path, is_missing) in [
        ("title", details.title.is_empty()),
        ("date", details.date.is_none()),
        ("startTime", details.start_time.is_none()),
        ("location", details.location.is_empty()),
        (
            "description",
            needs_description && details.description.is_empty(),
        ),
    ] {
        if is_missing {
            errors.add(path, FieldErrorCode::Required);
        }
    }
    if let (Some(start_time), Some(end_time)) = (details.start_time, details.end_time)
        && end_time <= start_time
    {
        errors.add("endTime", FieldErrorCode::EndNotAfterStart);
    }
    if let (Some(date), Some(deadline)) = (details.date, details.deadline)
        && deadline.with_timezone(&details.time_zone).date_naive() > date
    {
        errors.add("deadline", FieldErrorCode::DeadlineAfterEvent);
    }
}
