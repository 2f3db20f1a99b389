use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::events::EventId;
use crate::media::MediaKey;
use crate::text::PhoneNumber;

crate::define_id!(ResponseId);

crate::define_id!(
    /// Shared by the responses for one child.
    ParticipantId);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum ResponseSource {
    App,
    Web,
    /// Recorded by the organizer.
    Paper,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(rename_all = "lowercase")]
pub enum ResponseStatus {
    Valid,
    Void,
}

/// Answers by question id. A yes/no answer is `yes` or `no`.
pub type Answers = BTreeMap<Uuid, String>;

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Response {
    pub id: ResponseId,
    pub event_id: EventId,
    pub participant_id: ParticipantId,
    pub guardian_name: String,
    /// Null only on paper.
    #[schema(required)]
    pub guardian_phone: Option<PhoneNumber>,
    pub participant_name: String,
    #[schema(required)]
    pub class_name: Option<String>,
    #[schema(required)]
    pub transport: Option<String>,
    pub authorized: bool,
    /// By question id. A yes/no answer is `yes` or `no`.
    #[schema(value_type = BTreeMap<String, String>)]
    pub answers: Json<Answers>,
    /// Null on paper.
    #[schema(required)]
    pub signature_key: Option<MediaKey>,
    pub adult_confirmed: bool,
    pub signed_at: DateTime<Utc>,
    pub source: ResponseSource,
    pub status: ResponseStatus,
    #[schema(required)]
    pub void_reason: Option<String>,
    /// Voided by the guardian's own correction. `voidReason` is then null.
    pub is_replaced: bool,
    /// A query matches when each of its normalized words occurs in this text.
    pub search_text: String,
    #[schema(example = "7F3K-92QD-M4XT")]
    pub receipt_no: String,
    pub terms_version: u32,
    /// Hex SHA-256 over the content, the terms version and the signature.
    pub content_hash: String,
    /// Valid, and another valid response has the same `participantId`.
    pub possible_duplicate: bool,
}
