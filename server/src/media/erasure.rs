use super::queries;
use crate::error::ApiResult;
use crate::state::AppState;

const CHUNK_ROW_COUNT: u32 = 200;
const CHUNK_BYTE_COUNT: u32 = 4 * 1024 * 1024;

/// Erases deleted media and expired uploads, and returns their number.
pub async fn erase_expired_media(state: &AppState) -> ApiResult<u64> {
    let now = state.clock.now();
    state
        .database
        .write_in_chunks(async move |connection| {
            Ok(
                queries::delete_unused_chunk(connection, CHUNK_ROW_COUNT, CHUNK_BYTE_COUNT, now)
                    .await?,
            )
        })
        .await
}
