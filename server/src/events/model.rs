use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::TimeOfDay;
use crate::auth::UserId;
use crate::config::PublicUrl;
use crate::media::MediaKey;
use crate::text::{EventCode, normalize_text};

crate::define_id!(EventId);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum EventKind {
    Permission,
    Waiver,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum EventStatus {
    Draft,
    Open,
    Closed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum QuestionType {
    Text,
    YesNo,
    Choice,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Question {
    /// Chosen by the client. It keys the answers of a response.
    pub id: Uuid,
    pub label: String,
    #[serde(rename = "type")]
    pub question_type: QuestionType,
    /// Empty unless `type` is `choice`.
    #[serde(default)]
    #[schema(required)]
    pub options: Vec<String>,
    #[serde(default)]
    #[schema(required)]
    pub required: bool,
}

impl Question {
    /// Whether an answer to `other` also answers this question. Case and punctuation may differ.
    pub fn has_same_wording(&self, other: &Self) -> bool {
        self.id == other.id
            && self.question_type == other.question_type
            && normalize_text(&self.label) == normalize_text(&other.label)
    }
}

/// The fields that the organizer edits.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventDetails {
    pub kind: EventKind,
    pub title: String,
    pub description: String,
    #[schema(required)]
    pub date: Option<NaiveDate>,
    #[schema(required)]
    pub start_time: Option<TimeOfDay>,
    #[schema(required)]
    pub end_time: Option<TimeOfDay>,
    #[schema(value_type = String, example = "America/Sao_Paulo")]
    pub time_zone: Tz,
    pub location: String,
    pub transport_options: Vec<String>,
    pub classes: Vec<String>,
    #[schema(required)]
    pub expected_count: Option<u32>,
    #[schema(required)]
    pub deadline: Option<DateTime<Utc>>,
    #[schema(required)]
    pub invite_image_key: Option<MediaKey>,
    pub questions: Vec<Question>,
}

/// Counts of valid responses.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResponseCounts {
    pub response_count: u32,
    pub authorized_count: u32,
    pub declined_count: u32,
    /// Distinct children.
    pub participant_count: u32,
}

impl ResponseCounts {
    pub fn new(response_count: u32, authorized_count: u32, participant_count: u32) -> Self {
        Self {
            response_count,
            authorized_count,
            declined_count: response_count - authorized_count,
            participant_count,
        }
    }
}

/// An event as stored.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventRecord {
    pub id: EventId,
    pub owner_id: UserId,
    pub status: EventStatus,
    /// Null on a draft.
    #[schema(required)]
    pub code: Option<EventCode>,
    /// Raised by each edit. `PUT` carries the revision that it read.
    pub revision: u32,
    pub terms_version: u32,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    #[serde(flatten)]
    pub details: EventDetails,
    #[serde(flatten)]
    pub counts: ResponseCounts,
    pub roster_count: u32,
    /// The owner's display name, for the public view. Empty until set.
    #[serde(skip)]
    pub organizer_name: String,
}

impl EventRecord {
    pub fn is_accepting_responses(&self, now: DateTime<Utc>) -> bool {
        self.status == EventStatus::Open
            && self.details.deadline.is_none_or(|deadline| now < deadline)
    }

    /// An event is upcoming until its day ends in its own zone, and while it has no date.
    pub fn is_upcoming(&self, now: DateTime<Utc>) -> bool {
        let today = now.with_timezone(&self.details.time_zone).date_naive();
        self.details.date.is_none_or(|date| date >= today)
    }
}

/// An event as its owner sees it.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Event {
    #[serde(flatten)]
    pub record: EventRecord,
    /// Null on a draft.
    #[schema(required)]
    pub public_url: Option<String>,
    pub is_upcoming: bool,
    pub accepting_responses: bool,
}

impl Event {
    pub fn new(record: EventRecord, public_url: &PublicUrl, now: DateTime<Utc>) -> Self {
        let path = record.code.as_ref().map(|code| format!("/e/{code}"));
        Self {
            public_url: path.map(|path| public_url.join(&path)),
            is_upcoming: record.is_upcoming(now),
            accepting_responses: record.is_accepting_responses(now),
            record,
        }
    }
}
