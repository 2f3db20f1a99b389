//! Reading the responses to an organizer's own events.

use super::{Response, ResponseId, queries};
use crate::auth::UserId;
use crate::error::ApiResult;
use crate::events::{self, EventId};
use crate::state::AppState;

/// Returns valid and void responses, newest first.
pub async fn list_responses(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
) -> ApiResult<Vec<Response>> {
    let mut connection = state.database.acquire_reader().await?;
    let responses = queries::list_owned_responses(&mut connection, owner_id, event_id).await?;
    if responses.is_empty() {
        // Tells an event without responses from one that the organizer does not own.
        events::queries::get_owned_event(&mut connection, owner_id, event_id).await?;
    }
    Ok(responses)
}

pub async fn get_response(
    state: &AppState,
    owner_id: UserId,
    response_id: ResponseId,
) -> ApiResult<Response> {
    let mut connection = state.database.acquire_reader().await?;
    queries::get_owned_response(&mut connection, owner_id, response_id).await
}
