//! Copies the WAL into the database file on a second connection while the writer runs its next
//! batch. SQLite's automatic checkpoint would make every queued write wait for that copy.

use sqlx::{Connection, SqliteConnection};

/// About 16 MB. From this size on, the WAL is restarted.
const WAL_RESTART_PAGE_COUNT: i64 = 4000;

pub(super) struct Checkpointer {
    connection: SqliteConnection,
    /// As of the last checkpoint.
    wal_page_count: i64,
}

impl Checkpointer {
    /// `connection` must not be opened on the writer's thread, whose core it would inherit.
    pub fn new(connection: SqliteConnection) -> Self {
        Self {
            connection,
            wal_page_count: 0,
        }
    }

    /// Runs `batch` and one checkpoint of the earlier batches.
    pub async fn run_with_checkpoint(&mut self, batch: impl Future<Output = ()>) {
        if self.wal_page_count < WAL_RESTART_PAGE_COUNT {
            tokio::join!(self.run_checkpoint(), batch);
        } else {
            // SQLite restarts the WAL only in a transaction that begins after all of it is copied.
            self.run_checkpoint().await;
            self.wal_page_count = 0;
            batch.await;
        }
    }

    pub async fn close(self) -> sqlx::Result<()> {
        self.connection.close().await
    }

    /// A failure loses nothing: the pages stay in the WAL for the next checkpoint.
    async fn run_checkpoint(&mut self) {
        let result: sqlx::Result<(bool, i64, i64)> =
            sqlx::query_as("PRAGMA wal_checkpoint(PASSIVE)")
                .fetch_one(&mut self.connection)
                .await;
        match result {
            Ok((_is_blocked, page_count, _copied_page_count)) => self.wal_page_count = page_count,
            Err(error) => tracing::error!("a checkpoint failed: {error}"),
        }
    }
}
