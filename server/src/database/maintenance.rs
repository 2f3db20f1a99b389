//! Statements that cannot run inside a transaction. The writer runs them between batches.

use std::time::Duration;

use sqlx::{AssertSqlSafe, SqliteConnection};

use super::WAIT_TIMEOUT;
use crate::error::{ApiError, ApiResult};

/// Writes wait while a checkpoint waits for readers, and a backup reads for a long time.
const CHECKPOINT_TIMEOUT: Duration = Duration::from_millis(500);

pub enum Maintenance {
    Checkpoint,
    Vacuum,
}

impl Maintenance {
    pub async fn run(self, connection: &mut SqliteConnection) -> ApiResult<()> {
        match self {
            Self::Checkpoint => truncate_wal(connection).await,
            Self::Vacuum => Ok(vacuum_database(connection).await?),
        }
    }
}

async fn truncate_wal(connection: &mut SqliteConnection) -> ApiResult<()> {
    set_busy_timeout(connection, CHECKPOINT_TIMEOUT).await?;
    let is_blocked = sqlx::query_scalar("PRAGMA wal_checkpoint(TRUNCATE)")
        .fetch_one(&mut *connection)
        .await;
    set_busy_timeout(connection, WAIT_TIMEOUT).await?;
    if is_blocked? {
        return Err(ApiError::Unavailable);
    }
    Ok(())
}

async fn set_busy_timeout(
    connection: &mut SqliteConnection,
    timeout: Duration,
) -> sqlx::Result<()> {
    let pragma = format!("PRAGMA busy_timeout = {}", timeout.as_millis());
    sqlx::query(AssertSqlSafe(pragma))
        .execute(connection)
        .await?;
    Ok(())
}

/// `VACUUM` copies every live row into the temporary store, which may not fit in memory.
async fn vacuum_database(connection: &mut SqliteConnection) -> sqlx::Result<()> {
    let result = sqlx::query("PRAGMA temp_store = FILE; VACUUM")
        .execute(&mut *connection)
        .await;
    sqlx::query("PRAGMA temp_store = MEMORY")
        .execute(connection)
        .await?;
    result.map(drop)
}
