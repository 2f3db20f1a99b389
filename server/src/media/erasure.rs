use super::queries;
use crate::error::ApiResult;
use crate::state::AppState;

const CHUNK_ROW_COUNT: u32 = 200;
const CHUNK_BYTE_COUNT: u32 = 4 * 1024 * 1024;

/// Erases deleted media and expired uploads, and returns their number. Each chunk is its own
/// write, so submissions proceed in between.
pub async fn erase_expired_media(state: &AppState) -> ApiResult<u64> {
    let now = state.clock.now();
    let mut erased_count = 0;
    loop {
        let row_count =
            state
                .database
                .write(async move |connection| {
                    Ok(queries::delete_unused_chunk(
                        connection,
                        CHUNK_ROW_COUNT,
                        CHUNK_BYTE_COUNT,
                        now,
                    )
                    .await?)
                })
                .await?;
        if row_count == 0 {
            return Ok(erased_count);
        }
        erased_count += row_count;
    }
}
