use anyhow::Context;
use chrono::Timelike;
use chrono_tz::America::Sao_Paulo;

use crate::database::Housekeeping;
use crate::state::AppState;
use crate::{auth, events, media};

/// Writes wait while the file is rebuilt, so a larger one is rebuilt only in the quiet hour.
const MAX_DAYTIME_COMPACTION_BYTES: i64 = 32 * 1024 * 1024;
/// In São Paulo.
const QUIET_HOUR: u32 = 3;

/// Removes what has expired or been deleted, down to its last copy in the file and its WAL.
pub async fn run_maintenance(state: AppState) -> anyhow::Result<()> {
    state.rate_limiters.remove_idle_entries();
    state.hub.remove_closed_sockets();
    auth::delete_expired_credentials(&state).await?;
    events::erase_deleted_events(&state).await?;
    media::erase_expired_media(&state).await?;

    let max_byte_count = match state.clock.now().with_timezone(&Sao_Paulo).hour() {
        QUIET_HOUR => i64::MAX,
        _ => MAX_DAYTIME_COMPACTION_BYTES,
    };
    // The checkpoint follows a failed compaction too: it frees the disk space that the attempt used.
    let compaction = state
        .database
        .run_housekeeping(Housekeeping::Compaction { max_byte_count })
        .await;
    let checkpoint = state
        .database
        .run_housekeeping(Housekeeping::Checkpoint)
        .await;
    compaction.context("cannot compact the database")?;
    checkpoint.context("cannot truncate the WAL")
}
