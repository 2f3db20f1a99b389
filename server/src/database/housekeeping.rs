//! Statements that cannot run inside a transaction. The writer runs them between batches.

use std::time::Duration;

use sqlx::{AssertSqlSafe, SqliteConnection};

use super::WAIT_TIMEOUT;
use crate::error::{ApiError, ApiResult};

/// Writes wait while a checkpoint waits for readers, and a backup reads for a long time.
const CHECKPOINT_TIMEOUT: Duration = Duration::from_millis(500);

#[derive(Clone, Copy)]
pub enum Housekeeping {
    /// Moves the WAL into the database file and truncates it, which removes old versions of pages.
    /// Fails with `Unavailable` when a reader keeps the WAL in use.
    Checkpoint,
    /// Rebuilds the file if personal data was deleted since the last time, and the file has at most
    /// `max_byte_count` bytes. `secure_delete` overwrites a deleted row, but not the copies that
    /// earlier page splits left in the unused space of other pages.
    Compaction { max_byte_count: i64 },
}

impl Housekeeping {
    pub(super) async fn run(self, connection: &mut SqliteConnection) -> ApiResult<()> {
        match self {
            Self::Checkpoint => truncate_wal(connection).await,
            Self::Compaction { max_byte_count } => compact_file(connection, max_byte_count).await,
        }
    }
}

async fn truncate_wal(connection: &mut SqliteConnection) -> ApiResult<()> {
    set_pragma(connection, "busy_timeout", CHECKPOINT_TIMEOUT.as_millis()).await?;
    let is_blocked = sqlx::query_scalar("PRAGMA wal_checkpoint(TRUNCATE)")
        .fetch_one(&mut *connection)
        .await;
    set_pragma(connection, "busy_timeout", WAIT_TIMEOUT.as_millis()).await?;
    if is_blocked? {
        return Err(ApiError::Unavailable);
    }
    Ok(())
}

async fn compact_file(connection: &mut SqliteConnection, max_byte_count: i64) -> ApiResult<()> {
    let is_due: bool = sqlx::query_scalar(
        "SELECT EXISTS (SELECT 1 FROM pending_compaction) AND page_count * page_size <= ?
         FROM pragma_page_count, pragma_page_size",
    )
    .bind(max_byte_count)
    .fetch_one(&mut *connection)
    .await?;
    if !is_due {
        return Ok(());
    }

    // VACUUM builds a temporary copy of the whole database, which may not fit in memory.
    set_pragma(connection, "temp_store", "FILE").await?;
    let result = sqlx::query("VACUUM").execute(&mut *connection).await;
    set_pragma(connection, "temp_store", "MEMORY").await?;
    result?;
    sqlx::query!("DELETE FROM pending_compaction")
        .execute(connection)
        .await?;
    Ok(())
}

async fn set_pragma(
    connection: &mut SqliteConnection,
    name: &str,
    value: impl ToString,
) -> sqlx::Result<()> {
    let statement = format!("PRAGMA {name} = {}", value.to_string());
    sqlx::query(AssertSqlSafe(statement))
        .execute(connection)
        .await?;
    Ok(())
}
