//! SQLite: a pool for reads, and one group-committing writer for every write.

mod backup;
mod checkpointer;
mod housekeeping;
mod scheduling;
mod writer;

use std::str::FromStr;
use std::time::Duration;

use anyhow::{Context, ensure};
use sqlx::migrate::Migrator;
use sqlx::pool::PoolConnection;
use sqlx::sqlite::{SqliteConnectOptions, SqliteJournalMode, SqlitePoolOptions, SqliteSynchronous};
use sqlx::{ConnectOptions, Sqlite, SqliteConnection, SqlitePool, Transaction};

use crate::error::ApiResult;
pub use backup::create_backup;
use checkpointer::Checkpointer;
pub use housekeeping::Housekeeping;
use writer::Writer;
pub use writer::{WRITE_QUEUE_CAPACITY, WriteClosure};

pub static MIGRATOR: Migrator = sqlx::migrate!();

const READER_COUNT: u32 = 4;
/// Bounds the wait for a lock or a reader, well under the clients' 15 s timeout.
const WAIT_TIMEOUT: Duration = Duration::from_secs(5);
/// A quarter of the default: every commit empties the cache, and the system caches the file too.
const READER_CACHE_PAGE_COUNT: u32 = 128;
/// Rows cross from the connection's thread through a channel of this size.
const ROW_BUFFER_SIZE: usize = 256;

pub struct Database {
    url: String,
    readers: SqlitePool,
    writer: Writer,
}

impl Database {
    /// Opens the database at `database_url`, creating it when absent, and runs the migrations.
    pub async fn open(database_url: &str) -> anyhow::Result<Self> {
        let options = parse_database_url(database_url)?;
        let writer_options = options
            .clone()
            .create_if_missing(true)
            .journal_mode(SqliteJournalMode::Wal)
            .synchronous(SqliteSynchronous::Full)
            .foreign_keys(true)
            .pragma("secure_delete", "ON")
            // Savepoint journals hold old page images, which must not reach a temporary file.
            .pragma("temp_store", "MEMORY")
            // `Checkpointer` does this instead.
            .pragma("wal_autocheckpoint", "0");
        let mut connection = writer_options
            .connect()
            .await
            .with_context(|| format!("cannot open DATABASE_URL {database_url}"))?;
        MIGRATOR
            .run(&mut connection)
            .await
            .with_context(|| format!("cannot migrate DATABASE_URL {database_url}"))?;

        let reader_options = options
            .read_only(true)
            .pragma("cache_size", READER_CACHE_PAGE_COUNT.to_string())
            .row_buffer_size(ROW_BUFFER_SIZE);
        let readers = SqlitePoolOptions::new()
            .max_connections(READER_COUNT)
            .acquire_timeout(WAIT_TIMEOUT)
            .test_before_acquire(false)
            .connect_lazy_with(reader_options);
        let writer = Writer::spawn(writer_options, Checkpointer::new(connection)).await?;
        Ok(Self {
            url: database_url.to_owned(),
            readers,
            writer,
        })
    }

    pub fn url(&self) -> &str {
        &self.url
    }

    /// Returns a read-only connection. Drop it before awaiting a write or another reader.
    pub async fn acquire_reader(&self) -> ApiResult<PoolConnection<Sqlite>> {
        Ok(self.readers.acquire().await?)
    }

    /// Returns a read-only connection on which every statement sees the same snapshot.
    pub async fn begin_snapshot(&self) -> ApiResult<Transaction<'static, Sqlite>> {
        Ok(self.readers.begin().await?)
    }

    /// Runs `closure` as one transaction and returns its value once that is durable.
    ///
    /// `Err` or a panic rolls the closure back, so a refusal that must persist is an `Ok` value.
    /// The closure blocks every other write: it uses no other connection and does no slow work.
    pub async fn write<T, F>(&self, closure: F) -> ApiResult<T>
    where
        T: Send + 'static,
        F: AsyncFnOnce(&mut SqliteConnection) -> ApiResult<T> + for<'c> WriteClosure<'c, T>,
    {
        self.write_then(closure, |_| ()).await
    }

    /// Like [`Self::write`], and calls `after_commit` with the committed value, in commit order,
    /// even when the caller has been cancelled. `after_commit` must not block.
    pub async fn write_then<T, F, A>(&self, closure: F, after_commit: A) -> ApiResult<T>
    where
        T: Send + 'static,
        F: AsyncFnOnce(&mut SqliteConnection) -> ApiResult<T> + for<'c> WriteClosure<'c, T>,
        A: FnOnce(&T) + Send + 'static,
    {
        self.writer.write(closure, after_commit).await
    }

    /// Repeats `closure`, which returns the number of rows that it changed, until that is 0, and
    /// returns the sum. Each call is its own write, so other writes proceed in between.
    pub async fn write_in_chunks<F>(&self, closure: F) -> ApiResult<u64>
    where
        F: AsyncFnOnce(&mut SqliteConnection) -> ApiResult<u64>
            + for<'c> WriteClosure<'c, u64>
            + Clone,
    {
        let mut total_row_count = 0;
        loop {
            match self.write(closure.clone()).await? {
                0 => return Ok(total_row_count),
                row_count => total_row_count += row_count,
            }
        }
    }

    /// Runs `task` between two batches of writes.
    pub async fn run_housekeeping(&self, task: Housekeeping) -> ApiResult<()> {
        self.writer.run_housekeeping(task).await
    }

    /// Finishes the queued writes and closes every connection.
    pub async fn close(&self) {
        self.readers.close().await;
        self.writer.close().await;
    }
}

fn parse_database_url(database_url: &str) -> anyhow::Result<SqliteConnectOptions> {
    // Without a path, or with `:memory:`, each connection gets a database that is never saved.
    let path = database_url
        .strip_prefix("sqlite:")
        .and_then(|rest| rest.split('?').next());
    ensure!(
        path.is_some_and(|path| !matches!(path.trim_start_matches('/'), "" | ":memory:")),
        "DATABASE_URL must be a sqlite:// path, such as sqlite:///var/lib/podeir/podeir.db",
    );
    let options = SqliteConnectOptions::from_str(database_url).context("invalid DATABASE_URL")?;
    Ok(options
        .busy_timeout(WAIT_TIMEOUT)
        .disable_statement_logging())
}

/// Whether `error` comes from load or from storage, so that a retry may succeed.
pub(crate) fn is_unavailable(error: &sqlx::Error) -> bool {
    const SQLITE_BUSY: u32 = 5;
    const SQLITE_IOERR: u32 = 10;
    const SQLITE_FULL: u32 = 13;

    match error {
        sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error
            .code()
            .and_then(|extended_code| extended_code.parse::<u32>().ok())
            .is_some_and(|code| matches!(code & 0xff, SQLITE_BUSY | SQLITE_IOERR | SQLITE_FULL)),
        _ => false,
    }
}
