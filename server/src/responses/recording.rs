//! Stores a validated response, whether signed or on paper.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::SqliteConnection;
use sqlx::types::Json;

use super::form::Form;
use super::participant_assignment::assign_participant;
use super::queries::{self, ResponseMetadata, StoredRequest};
use super::receipts::generate_receipt_number;
use super::{Client, Response, ResponseId, ResponseSource, ResponseStatus};
use crate::auth::UserId;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::events::{EventId, EventRecord, ResponseCounts, Terms};
use crate::media::MediaKey;
use crate::participants::assign_roster_participant;
use crate::roster::RosterEntryId;
use crate::text::{build_participant_key, build_search_text};
use crate::websocket::{Hub, ServerMessage};

pub const MAX_VALID_RESPONSE_COUNT: u32 = 10_000;

pub(super) struct Signature {
    pub key: MediaKey,
    /// Hex SHA-256 of the PNG.
    pub content_hash: String,
    pub receipt_token: String,
}

pub(super) struct NewResponse {
    pub id: ResponseId,
    pub form: Form,
    pub source: ResponseSource,
    /// `None` on paper.
    pub signature: Option<Signature>,
    /// Set only on paper.
    pub roster_entry_id: Option<RosterEntryId>,
    /// The response that this one replaces.
    pub corrected: Option<Response>,
    pub signed_at: DateTime<Utc>,
    pub request_hash: String,
    pub client: Client,
}

pub(super) struct RecordedResponse {
    pub response: Response,
    owner_id: UserId,
    event_title: String,
    counts: ResponseCounts,
}

/// `contentHash` is the SHA-256 of this value as compact JSON. Stored hashes depend on its shape.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct Evidence<'a> {
    id: ResponseId,
    event_id: EventId,
    signed_at: DateTime<Utc>,
    source: ResponseSource,
    form: &'a Form,
    terms_version: u32,
    terms: Terms,
    signature_hash: Option<&'a str>,
}

impl RecordedResponse {
    pub fn notify_created(&self, hub: &Hub) {
        let message = ServerMessage::ResponseCreated {
            event_id: self.response.event_id,
            event_title: &self.event_title,
            response: &self.response,
            counts: self.counts,
        };
        hub.notify(self.owner_id, &message);
    }

    pub fn notify_responses_changed(&self, hub: &Hub) {
        let event_id = self.response.event_id;
        hub.notify(self.owner_id, &ServerMessage::ResponsesChanged { event_id });
    }
}

/// Returns the hex SHA-256 of `value` as compact JSON.
pub(super) fn hash_json(value: &impl Serialize) -> ApiResult<String> {
    let json = serde_json::to_vec(value).map_err(anyhow::Error::from)?;
    Ok(hex::encode(Sha256::digest(json)))
}

/// Returns the stored request when this one repeats it. The same id with other content is an error.
pub(super) async fn find_replayed_request(
    connection: &mut SqliteConnection,
    response_id: ResponseId,
    request_hash: &str,
) -> ApiResult<Option<StoredRequest>> {
    match queries::find_stored_request(connection, response_id).await? {
        Some(stored) if stored.request_hash != request_hash => {
            Err(ApiError::field("id", FieldErrorCode::Duplicate))
        }
        stored => Ok(stored),
    }
}

pub(super) async fn record_response(
    connection: &mut SqliteConnection,
    event: EventRecord,
    new_response: NewResponse,
) -> ApiResult<RecordedResponse> {
    let content_hash = hash_evidence(&event, &new_response)?;
    let NewResponse {
        form,
        signature,
        client,
        ..
    } = new_response;
    let class_name = form.class_name.as_deref();
    let participant_key = build_participant_key(&form.participant_name, class_name);
    let corrected = new_response.corrected.as_ref();
    let named_id =
        assign_participant(connection, &event, &form, &participant_key, corrected).await?;
    let participant_id = match new_response.roster_entry_id {
        Some(entry_id) => {
            assign_roster_participant(connection, &event, entry_id, named_id, class_name).await?
        }
        None => named_id,
    };
    let (signature_key, receipt_token) = signature
        .map(|signature| (signature.key, signature.receipt_token))
        .unzip();

    let mut response = Response {
        id: new_response.id,
        event_id: event.id,
        participant_id,
        search_text: build_search_text(&form.participant_name, &form.guardian_name, class_name),
        guardian_name: form.guardian_name,
        guardian_phone: form.guardian_phone,
        participant_name: form.participant_name,
        class_name: form.class_name,
        transport: form.transport,
        authorized: form.authorized,
        answers: Json(form.answers),
        adult_confirmed: signature_key.is_some(),
        signature_key,
        signed_at: new_response.signed_at,
        source: new_response.source,
        status: ResponseStatus::Valid,
        void_reason: None,
        is_replaced: false,
        receipt_no: generate_receipt_number(),
        terms_version: event.terms_version,
        content_hash,
        possible_duplicate: false,
    };
    let metadata = ResponseMetadata {
        participant_key,
        receipt_token,
        request_hash: new_response.request_hash,
        client_address: client.address.0.to_string(),
        user_agent: client.user_agent,
    };
    let (counts, has_duplicate) =
        queries::insert_response(connection, &response, &metadata).await?;
    // Checked on the result, so that a correction still fits into a full event.
    if counts.response_count > MAX_VALID_RESPONSE_COUNT {
        return Err(ApiError::field(
            "responseCount",
            FieldErrorCode::LimitReached,
        ));
    }
    response.possible_duplicate = has_duplicate;
    Ok(RecordedResponse {
        response,
        owner_id: event.owner_id,
        event_title: event.details.title,
        counts,
    })
}

fn hash_evidence(event: &EventRecord, response: &NewResponse) -> ApiResult<String> {
    let signature = response.signature.as_ref();
    hash_json(&Evidence {
        id: response.id,
        event_id: event.id,
        signed_at: response.signed_at,
        source: response.source,
        form: &response.form,
        terms_version: event.terms_version,
        terms: Terms::from_details(&event.details)?,
        signature_hash: signature.map(|signature| signature.content_hash.as_str()),
    })
}
