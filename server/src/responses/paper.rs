//! An answer handed in on paper and recorded by the organizer.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use super::form::{Form, FormInput};
use super::recording::{
    NewResponse, RecordedResponse, find_replayed_request, hash_json, record_response,
};
use super::{Answers, Client, Response, ResponseId, ResponseSource, queries};
use crate::auth::UserId;
use crate::error::{ApiError, ApiResult, FieldErrorCode, FieldErrors};
use crate::events::{self, EventDetails, EventId, EventStatus};
use crate::roster::RosterEntryId;
use crate::state::AppState;

/// Counts void responses too, so that recording and voiding cannot grow an event without bound.
const MAX_STORED_RESPONSE_COUNT: u32 = 30_000;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaperAnswer {
    /// Chosen by the client. Repeating a request returns the same response.
    pub id: ResponseId,
    pub guardian_name: String,
    pub guardian_phone: Option<String>,
    pub participant_name: String,
    pub class_name: Option<String>,
    pub transport: Option<String>,
    pub authorized: bool,
    #[schema(value_type = Option<std::collections::BTreeMap<String, String>>)]
    pub answers: Option<Answers>,
    /// Links the answer to this roster entry, however the name is spelled.
    pub roster_entry_id: Option<RosterEntryId>,
}

enum Outcome {
    Recorded(RecordedResponse),
    Replayed(Response),
}

/// Accepted for any published event, also after closing and past the deadline.
pub async fn record_paper_answer(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    answer: PaperAnswer,
    client: Client,
) -> ApiResult<Response> {
    let (shared_state, now) = (state.clone(), state.clock.now());
    let outcome = state
        .database
        .write_then(
            async move |connection| {
                store_paper_answer(connection, owner_id, event_id, answer, client, now).await
            },
            move |outcome| {
                if let Outcome::Recorded(recorded) = outcome {
                    recorded.notify_created(&shared_state.hub);
                }
            },
        )
        .await?;
    Ok(match outcome {
        Outcome::Recorded(recorded) => recorded.response,
        Outcome::Replayed(response) => response,
    })
}

async fn store_paper_answer(
    connection: &mut SqliteConnection,
    owner_id: UserId,
    event_id: EventId,
    answer: PaperAnswer,
    client: Client,
    now: DateTime<Utc>,
) -> ApiResult<Outcome> {
    let event = events::queries::get_owned_event(connection, owner_id, event_id).await?;
    let request_hash = hash_json(&(event_id, &answer))?;
    if find_replayed_request(connection, answer.id, &request_hash)
        .await?
        .is_some()
    {
        let response = queries::get_owned_response(connection, owner_id, answer.id).await?;
        return Ok(Outcome::Replayed(response));
    }
    if event.status == EventStatus::Draft {
        return Err(ApiError::field("status", FieldErrorCode::InvalidState));
    }
    if queries::count_stored_responses(connection, event_id).await? >= MAX_STORED_RESPONSE_COUNT {
        return Err(ApiError::field(
            "responseCount",
            FieldErrorCode::LimitReached,
        ));
    }
    let new_response = NewResponse {
        id: answer.id,
        form: answer.validate(&event.details)?,
        source: ResponseSource::Paper,
        signature: None,
        roster_entry_id: answer.roster_entry_id,
        corrected: None,
        signed_at: now,
        request_hash,
        client,
    };
    let recorded = record_response(connection, event, new_response).await?;
    Ok(Outcome::Recorded(recorded))
}

impl PaperAnswer {
    fn validate(&self, event: &EventDetails) -> ApiResult<Form> {
        let mut errors = FieldErrors::default();
        let input = FormInput {
            guardian_name: &self.guardian_name,
            guardian_phone: self.guardian_phone.as_deref(),
            participant_name: &self.participant_name,
            class_name: self.class_name.as_deref(),
            transport: self.transport.as_deref(),
            authorized: Some(self.authorized),
            answers: self.answers.as_ref(),
        };
        let form = input.parse(event, &mut errors);
        errors.into_result()?;
        Ok(form)
    }
}
