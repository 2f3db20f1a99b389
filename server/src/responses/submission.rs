//! A guardian's signed submission, from the app or the web form.

use anyhow::Context;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use super::form::{Form, FormInput};
use super::receipts::generate_receipt_token;
use super::recording::{
    NewResponse, RecordedResponse, Signature, find_replayed_request, hash_json, record_response,
};
use super::{Answers, Client, Receipt, Response, ResponseId, ResponseSource, queries};
use crate::error::{ApiError, ApiResult, FieldErrorCode, FieldErrors};
use crate::events::{EventDetails, EventId, resolve_event_code};
use crate::media::{self, MediaKey};
use crate::state::AppState;

const MIN_SIGNATURE_POINT_COUNT: u32 = 20;
/// Corrections leave the valid count unchanged, so they need their own bound on stored rows.
const MAX_CORRECTION_COUNT: u32 = 10_000;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Submission {
    /// Chosen by the client. Repeating a submission returns the same receipt.
    pub id: ResponseId,
    pub terms_version: u32,
    #[serde(default)]
    #[schema(required)]
    pub guardian_name: String,
    /// As typed: the server removes formatting and dialing prefixes.
    #[serde(default)]
    #[schema(required)]
    pub guardian_phone: String,
    #[serde(default)]
    #[schema(required)]
    pub participant_name: String,
    pub class_name: Option<String>,
    pub transport: Option<String>,
    #[schema(required, value_type = bool)]
    pub authorized: Option<bool>,
    #[schema(value_type = Option<std::collections::BTreeMap<String, String>>)]
    pub answers: Option<Answers>,
    #[schema(required, value_type = MediaKey)]
    pub signature_key: Option<MediaKey>,
    /// At least 20.
    #[serde(default)]
    #[schema(required)]
    pub signature_point_count: u32,
    #[serde(default)]
    #[schema(required)]
    pub adult_confirmed: bool,
    /// `app` or `web`.
    pub source: ResponseSource,
    /// The last path segment of the `receiptUrl` of the response that this one corrects.
    pub replaces_receipt_token: Option<String>,
}

struct Outcome {
    receipt: Receipt,
    /// `None` for a replay.
    recorded: Option<RecordedResponse>,
}

/// Returns the receipt once the response is durable.
pub async fn submit_response(
    state: &AppState,
    code_text: String,
    submission: Submission,
    client: Client,
) -> ApiResult<Receipt> {
    state.rate_limiters.submissions.check(client.address)?;
    let is_correction = submission.replaces_receipt_token.is_some();
    let (write_state, notify_state) = (state.clone(), state.clone());
    let notify_owner = move |outcome: &Outcome| {
        if let Some(recorded) = &outcome.recorded {
            recorded.notify_created(&notify_state.hub);
            if is_correction {
                recorded.notify_responses_changed(&notify_state.hub);
            }
        }
    };
    let outcome = state
        .database
        .write_then(
            async move |connection| {
                store_submission(&write_state, connection, &code_text, submission, client).await
            },
            notify_owner,
        )
        .await?;
    Ok(outcome.receipt)
}

/// The order of the checks is part of the contract: 404, replay, 409, 412, 422.
async fn store_submission(
    state: &AppState,
    connection: &mut SqliteConnection,
    code_text: &str,
    submission: Submission,
    client: Client,
) -> ApiResult<Outcome> {
    let event = resolve_event_code(state, connection, client.address, code_text).await?;
    let request_hash = hash_json(&(event.id, &submission))?;
    if let Some(stored) = find_replayed_request(connection, submission.id, &request_hash).await? {
        let token = stored
            .receipt_token
            .context("a signed response has no receipt_token")?;
        let receipt = build_receipt(state, stored.receipt_no, &token, stored.signed_at);
        return Ok(Outcome {
            receipt,
            recorded: None,
        });
    }
    let now = state.clock.now();
    if !event.is_accepting_responses(now) {
        return Err(ApiError::ResponsesClosed);
    }
    if submission.terms_version != event.terms_version {
        return Err(ApiError::TermsChanged);
    }
    let (form, signature_key) = submission.validate(&event.details)?;

    let signature = attach_signature(connection, signature_key, event.id, now).await?;
    let corrected = match &submission.replaces_receipt_token {
        Some(token) => Some(void_corrected_response(connection, event.id, token).await?),
        None => None,
    };
    let receipt_token = signature.receipt_token.clone();
    let new_response = NewResponse {
        id: submission.id,
        form,
        source: submission.source,
        signature: Some(signature),
        roster_entry_id: None,
        corrected,
        signed_at: now,
        request_hash,
        client,
    };
    let recorded = record_response(connection, event, new_response).await?;
    let receipt_no = recorded.response.receipt_no.clone();
    Ok(Outcome {
        receipt: build_receipt(state, receipt_no, &receipt_token, now),
        recorded: Some(recorded),
    })
}

impl Submission {
    fn validate(&self, event: &EventDetails) -> ApiResult<(Form, MediaKey)> {
        let mut errors = FieldErrors::default();
        let input = FormInput {
            guardian_name: &self.guardian_name,
            guardian_phone: Some(&self.guardian_phone),
            participant_name: &self.participant_name,
            class_name: self.class_name.as_deref(),
            transport: self.transport.as_deref(),
            authorized: self.authorized,
            answers: self.answers.as_ref(),
        };
        let form = input.parse(event, &mut errors);
        if form.guardian_phone.is_none() {
            errors.add("guardianPhone", FieldErrorCode::Required);
        }
        if !self.adult_confirmed {
            errors.add("adultConfirmed", FieldErrorCode::Required);
        }
        if self.source == ResponseSource::Paper {
            errors.add("source", FieldErrorCode::Invalid);
        }
        match &self.signature_key {
            Some(key) if !key.as_str().is_empty() => {
                if self.signature_point_count < MIN_SIGNATURE_POINT_COUNT {
                    errors.add("signatureKey", FieldErrorCode::SignatureTooShort);
                }
                errors.into_result()?;
                Ok((form, key.clone()))
            }
            _ => {
                errors.add("signatureKey", FieldErrorCode::Required);
                Err(ApiError::ValidationFailed(errors))
            }
        }
    }
}

async fn attach_signature(
    connection: &mut SqliteConnection,
    key: MediaKey,
    event_id: EventId,
    now: DateTime<Utc>,
) -> ApiResult<Signature> {
    let content_hash = media::queries::attach_signature(connection, &key, event_id, now)
        .await?
        .ok_or_else(|| ApiError::field("signatureKey", FieldErrorCode::InvalidMedia))?;
    Ok(Signature {
        key,
        content_hash,
        receipt_token: generate_receipt_token(),
    })
}

/// A response that is already void stays as it is, and the correction is still accepted.
async fn void_corrected_response(
    connection: &mut SqliteConnection,
    event_id: EventId,
    receipt_token: &str,
) -> ApiResult<Response> {
    let corrected = queries::find_response_by_receipt_token(connection, receipt_token)
        .await?
        .filter(|response| response.event_id == event_id)
        .ok_or_else(|| ApiError::field("replacesReceiptToken", FieldErrorCode::Invalid))?;
    if queries::count_replaced_responses(connection, event_id).await? >= MAX_CORRECTION_COUNT {
        return Err(ApiError::field(
            "responseCount",
            FieldErrorCode::LimitReached,
        ));
    }
    queries::void_response(connection, corrected.id, None).await?;
    Ok(corrected)
}

fn build_receipt(
    state: &AppState,
    receipt_no: String,
    receipt_token: &str,
    signed_at: DateTime<Utc>,
) -> Receipt {
    Receipt {
        receipt_no,
        receipt_url: state.config.public_url.join(&format!("/r/{receipt_token}")),
        signed_at,
    }
}
