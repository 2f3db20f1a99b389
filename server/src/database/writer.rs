//! Group commit: one thread runs the queued closures in one transaction, each in a savepoint, so
//! that concurrent writes share one `fsync`.

use std::panic::{AssertUnwindSafe, catch_unwind};

use anyhow::anyhow;
use futures_util::FutureExt;
use futures_util::future::BoxFuture;
use sqlx::sqlite::SqliteConnectOptions;
use sqlx::{ConnectOptions, Connection, SqliteConnection};
use tokio::sync::{mpsc, oneshot};

use super::Housekeeping;
use super::checkpointer::Checkpointer;
use super::scheduling::configure_writer_thread;
use crate::error::{ApiError, ApiResult};

pub const WRITE_QUEUE_CAPACITY: usize = 1024;
/// Bounds how long the first closure of a batch waits for its commit.
const MAX_BATCH_SIZE: usize = 128;

/// An `async move |connection| { … }` closure whose future is `Send`, a bound that
/// `AsyncFnOnce` cannot state on stable Rust.
pub trait WriteClosure<'c, T>:
    FnOnce(&'c mut SqliteConnection) -> <Self as WriteClosure<'c, T>>::Future + Send + 'static
{
    type Future: Future<Output = ApiResult<T>> + Send + 'c;
}

impl<'c, T, F, Fut> WriteClosure<'c, T> for F
where
    F: FnOnce(&'c mut SqliteConnection) -> Fut + Send + 'static,
    Fut: Future<Output = ApiResult<T>> + Send + 'c,
{
    type Future = Fut;
}

/// A queued closure with its value's type erased. Dropping it, or its [`Outcome`], drops the
/// reply channel, which the caller sees as `Unavailable`.
type Job = Box<dyn for<'c> FnOnce(&'c mut SqliteConnection) -> BoxFuture<'c, Outcome> + Send>;

struct Outcome {
    is_success: bool,
    /// Called after the commit, for an `Err` too: a refusal may rest on an earlier closure's rows.
    send_reply: Box<dyn FnOnce() + Send>,
}

enum Command {
    Write(Job),
    Housekeeping(Housekeeping, oneshot::Sender<ApiResult<()>>),
    Close(oneshot::Sender<()>),
}

pub struct Writer {
    queue: mpsc::Sender<Command>,
}

impl Writer {
    /// Starts the writer's thread and opens its connection from there.
    pub async fn spawn(
        options: SqliteConnectOptions,
        checkpointer: Checkpointer,
    ) -> anyhow::Result<Self> {
        let (queue, commands) = mpsc::channel(WRITE_QUEUE_CAPACITY);
        let (ready_sender, ready) = oneshot::channel();
        let runtime = tokio::runtime::Handle::current();
        let thread = std::thread::Builder::new().name("database-writer".into());
        thread.spawn(move || {
            configure_writer_thread();
            match runtime.block_on(options.connect()) {
                Ok(connection) => {
                    ready_sender.send(Ok(())).ok();
                    runtime.block_on(run_commands(connection, checkpointer, commands));
                }
                Err(error) => {
                    ready_sender.send(Err(error)).ok();
                }
            }
        })?;
        ready.await??;
        Ok(Self { queue })
    }

    pub async fn write<T, F, A>(&self, closure: F, after_commit: A) -> ApiResult<T>
    where
        T: Send + 'static,
        F: for<'c> WriteClosure<'c, T>,
        A: FnOnce(&T) + Send + 'static,
    {
        let (reply_sender, reply) = oneshot::channel();
        let job: Job = Box::new(move |connection| {
            Box::pin(async move {
                let result = AssertUnwindSafe(async move { closure(connection).await })
                    .catch_unwind()
                    .await
                    .unwrap_or_else(|_| Err(anyhow!("a write closure panicked").into()));
                Outcome {
                    is_success: result.is_ok(),
                    send_reply: Box::new(move || {
                        // The panic hook reports a panic here; the write itself is committed.
                        if let Ok(value) = &result {
                            catch_unwind(AssertUnwindSafe(|| after_commit(value))).ok();
                        }
                        reply_sender.send(result).ok();
                    }),
                }
            })
        });
        self.enqueue(Command::Write(job))?;
        reply.await.map_err(|_| ApiError::Unavailable)?
    }

    pub async fn run_housekeeping(&self, task: Housekeeping) -> ApiResult<()> {
        let (reply_sender, reply) = oneshot::channel();
        self.enqueue(Command::Housekeeping(task, reply_sender))?;
        reply.await.map_err(|_| ApiError::Unavailable)?
    }

    pub async fn close(&self) {
        let (reply_sender, reply) = oneshot::channel();
        if self.queue.send(Command::Close(reply_sender)).await.is_ok() {
            reply.await.ok();
        }
    }

    fn enqueue(&self, command: Command) -> ApiResult<()> {
        self.queue
            .try_send(command)
            .map_err(|_| ApiError::Unavailable)
    }
}

async fn run_commands(
    mut connection: SqliteConnection,
    mut checkpointer: Checkpointer,
    mut queue: mpsc::Receiver<Command>,
) {
    let mut commands = Vec::with_capacity(MAX_BATCH_SIZE);
    while queue.recv_many(&mut commands, MAX_BATCH_SIZE).await > 0 {
        let mut jobs = Vec::with_capacity(commands.len());
        let mut tasks = Vec::new();
        let mut close_reply = None;
        for command in commands.drain(..) {
            match command {
                Command::Write(job) => jobs.push(job),
                Command::Housekeeping(task, reply) => tasks.push((task, reply)),
                Command::Close(reply) => close_reply = Some(reply),
            }
        }

        checkpointer
            .run_with_checkpoint(run_batch(&mut connection, jobs))
            .await;
        for (task, reply) in tasks {
            reply.send(task.run(&mut connection).await).ok();
        }
        if let Some(reply) = close_reply {
            // The last connection to close empties the WAL.
            if let Err(error) = checkpointer.close().await.and(connection.close().await) {
                tracing::error!("cannot close the writer's connections: {error}");
            }
            reply.send(()).ok();
            return;
        }
    }
}

async fn run_batch(connection: &mut SqliteConnection, jobs: Vec<Job>) {
    match commit_batch(connection, jobs).await {
        Ok(outcomes) => outcomes
            .into_iter()
            .for_each(|outcome| (outcome.send_reply)()),
        Err(error) => tracing::error!("a write batch was rolled back: {error}"),
    }
}

async fn commit_batch(
    connection: &mut SqliteConnection,
    jobs: Vec<Job>,
) -> sqlx::Result<Vec<Outcome>> {
    let mut outcomes = Vec::with_capacity(jobs.len());
    let mut transaction = connection.begin_with("BEGIN IMMEDIATE").await?;
    // The savepoints are plain statements because SQLx reports success for a nested rollback after
    // SQLite has ended the whole transaction. These fail instead, which stops the batch. Closing
    // one savepoint and opening the next is one round trip to the connection's thread.
    sqlx::query("SAVEPOINT job")
        .execute(&mut *transaction)
        .await?;
    for job in jobs {
        let outcome = job(&mut transaction).await;
        let statements = if outcome.is_success {
            "RELEASE job; SAVEPOINT job"
        } else {
            "ROLLBACK TO job"
        };
        sqlx::query(statements).execute(&mut *transaction).await?;
        outcomes.push(outcome);
    }
    transaction.commit().await?;
    Ok(outcomes)
}
