//! What anyone with an event's code may see.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;

use super::{EventRecord, Terms, queries};
use crate::error::{ApiError, ApiResult};
use crate::extractors::ClientAddress;
use crate::media::MediaKey;
use crate::state::AppState;
use crate::text::EventCode;

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PublicEvent {
    pub code: EventCode,
    #[serde(flatten)]
    pub terms: Terms,
    pub classes: Vec<String>,
    #[schema(required)]
    pub deadline: Option<DateTime<Utc>>,
    #[schema(required)]
    pub invite_image_key: Option<MediaKey>,
    #[schema(required)]
    pub organizer_name: Option<String>,
    pub accepting_responses: bool,
    /// A submission must carry the version that the guardian read.
    pub terms_version: u32,
}

impl PublicEvent {
    /// Fails with `NotFound` for a draft.
    pub fn new(event: EventRecord, now: DateTime<Utc>) -> ApiResult<Self> {
        Ok(Self {
            accepting_responses: event.is_accepting_responses(now),
            code: event.code.ok_or(ApiError::NotFound)?,
            terms: Terms::from_details(&event.details)?,
            classes: event.details.classes,
            deadline: event.details.deadline,
            invite_image_key: event.details.invite_image_key,
            organizer_name: Some(event.organizer_name).filter(|name| !name.is_empty()),
            terms_version: event.terms_version,
        })
    }
}

/// Returns an open or closed event, within the rate limits of `address`.
pub async fn lookup_public_event(
    state: &AppState,
    address: ClientAddress,
    code_text: &str,
) -> ApiResult<PublicEvent> {
    state.rate_limiters.lookups.check(address)?;
    let mut connection = state.database.acquire_reader().await?;
    let event = resolve_event_code(state, &mut connection, address, code_text).await?;
    PublicEvent::new(event, state.clock.now())
}

/// Every public route finds its event here, so that each counts toward the limit on unknown codes.
pub(crate) async fn resolve_event_code(
    state: &AppState,
    connection: &mut SqliteConnection,
    address: ClientAddress,
    code_text: &str,
) -> ApiResult<EventRecord> {
    let code: EventCode = code_text.parse().map_err(|_| ApiError::NotFound)?;
    let event = queries::find_event_by_code(connection, &code).await?;
    let limiter = &state.rate_limiters.event_codes;
    limiter.check(address, code.as_str(), event.is_some())?;
    event.ok_or(ApiError::NotFound)
}
