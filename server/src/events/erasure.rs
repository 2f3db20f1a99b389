use super::queries;
use crate::error::ApiResult;
use crate::state::AppState;

const CHUNK_RESPONSE_COUNT: u32 = 200;

/// Erases deleted events with their terms, responses and rosters, and leaves their media to
/// `erase_expired_media`. Returns the number of events.
pub async fn erase_deleted_events(state: &AppState) -> ApiResult<u64> {
    let database = &state.database;
    database
        .write_in_chunks(async move |connection| {
            Ok(queries::erase_response_chunk(connection, CHUNK_RESPONSE_COUNT).await?)
        })
        .await?;
    database
        .write_in_chunks(async move |connection| Ok(queries::erase_next_event(connection).await?))
        .await
}
