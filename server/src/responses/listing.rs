//! Reading the responses to an organizer's own events.

use futures_util::TryStreamExt;

use super::{Response, ResponseId, queries};
use crate::auth::UserId;
use crate::error::ApiResult;
use crate::events::{self, EventId};
use crate::state::AppState;

/// Returns a `ResponseList` as JSON: valid and void responses, newest first. Each row is
/// serialized while SQLite reads the next, so the rows are never all in memory.
pub(super) async fn serialize_response_list(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
) -> ApiResult<Vec<u8>> {
    let mut connection = state.database.acquire_reader().await?;
    let mut json = Vec::from(r#"{"responses":["#);
    let mut is_empty = true;
    let mut responses = queries::stream_owned_responses(&mut connection, owner_id, event_id);
    while let Some(response) = responses.try_next().await? {
        if !is_empty {
            json.push(b',');
        }
        serde_json::to_writer(&mut json, &response).map_err(anyhow::Error::from)?;
        is_empty = false;
    }
    drop(responses);
    if is_empty {
        // Tells an event without responses from one that the organizer does not own.
        events::queries::get_owned_event(&mut connection, owner_id, event_id).await?;
    }
    json.extend(b"]}");
    Ok(json)
}

pub async fn get_response(
    state: &AppState,
    owner_id: UserId,
    response_id: ResponseId,
) -> ApiResult<Response> {
    let mut connection = state.database.acquire_reader().await?;
    queries::get_owned_response(&mut connection, owner_id, response_id).await
}
