//! The write function.

use std::pin::pin;

use futures_util::future::{join, join_all, join3};
use futures_util::poll;
use podeir_server::database::WRITE_QUEUE_CAPACITY;
use podeir_server::error::{ApiError, ApiResult};
use sqlx::SqliteConnection;
use tokio::sync::oneshot;

use crate::support::TestApp;

async fn insert_row(connection: &mut SqliteConnection) -> ApiResult<()> {
    sqlx::query("INSERT INTO wrong_guesses VALUES (x'00', '')")
        .execute(connection)
        .await?;
    Ok(())
}

async fn write_row(app: &TestApp) -> ApiResult<()> {
    app.state.database.write(insert_row).await
}

async fn count_rows(app: &TestApp) -> i64 {
    app.count_rows("wrong_guesses").await
}

/// Occupies the writer until the returned sender is dropped.
async fn block_writer(app: &TestApp) -> oneshot::Sender<()> {
    let (started_sender, started) = oneshot::channel();
    let (release_sender, release) = oneshot::channel();
    let blocking_write = app.state.database.write(async move |_| {
        started_sender.send(()).unwrap();
        release.await.ok();
        Ok(())
    });
    assert!(poll!(pin!(blocking_write)).is_pending());
    started.await.unwrap();
    release_sender
}

/// Queues all of `writes` before the writer takes the first, so that they share a batch.
async fn queue_together<T>(app: &TestApp, writes: impl Future<Output = T>) -> T {
    let release_sender = block_writer(app).await;
    let mut writes = pin!(tokio::task::unconstrained(writes));
    assert!(poll!(&mut writes).is_pending());
    drop(release_sender);
    writes.await
}

#[tokio::test]
async fn an_error_rolls_back_its_own_closure_only() {
    let app = TestApp::start().await;
    let failing_write = app.state.database.write(async |connection| {
        insert_row(connection).await?;
        Err::<(), _>(ApiError::NotFound)
    });

    let writes = join3(write_row(&app), failing_write, write_row(&app));
    let results = queue_together(&app, writes).await;

    assert!(matches!(results, (Ok(()), Err(ApiError::NotFound), Ok(()))));
    assert_eq!(count_rows(&app).await, 2);
}

#[tokio::test]
async fn a_panic_rolls_back_its_own_closure_only() {
    let app = TestApp::start().await;
    let panicking_write = app.state.database.write::<(), _>(async |connection| {
        insert_row(connection).await?;
        panic!("expected by the test");
    });

    let writes = join3(write_row(&app), panicking_write, write_row(&app));
    let results = queue_together(&app, writes).await;

    assert!(matches!(
        results,
        (Ok(()), Err(ApiError::Internal(_)), Ok(()))
    ));
    assert_eq!(count_rows(&app).await, 2);
}

#[tokio::test]
async fn a_lost_transaction_fails_its_whole_batch_and_no_later_one() {
    let app = TestApp::start().await;
    // SQLite ends the transaction like this after some I/O errors.
    let aborting_write = app.state.database.write(async |connection| {
        sqlx::query("ROLLBACK").execute(connection).await?;
        Err::<(), _>(ApiError::Unavailable)
    });

    let writes = join3(write_row(&app), aborting_write, write_row(&app));
    let (before, _, after) = queue_together(&app, writes).await;
    write_row(&app).await.unwrap();

    assert!(matches!(
        (before, after),
        (Err(ApiError::Unavailable), Err(ApiError::Unavailable))
    ));
    assert_eq!(count_rows(&app).await, 1);
}

#[tokio::test]
async fn a_failed_commit_fails_its_whole_batch_and_runs_no_after_commit_action() {
    let app = TestApp::start().await;
    let (sender, receiver) = oneshot::channel();
    let announced_write = app
        .state
        .database
        .write_then(insert_row, |()| sender.send(()).unwrap());
    let violating_write = app.state.database.write(async |connection| {
        let statements =
            "PRAGMA defer_foreign_keys = ON; INSERT INTO sessions VALUES (x'00', x'00', '')";
        sqlx::query(statements).execute(connection).await?;
        Ok(())
    });

    let results = queue_together(&app, join(announced_write, violating_write)).await;
    write_row(&app).await.unwrap();

    assert!(matches!(
        results,
        (Err(ApiError::Unavailable), Err(ApiError::Unavailable))
    ));
    assert!(receiver.await.is_err());
    assert_eq!(count_rows(&app).await, 1);
}

#[tokio::test]
async fn the_after_commit_action_runs_when_the_caller_is_cancelled() {
    let app = TestApp::start().await;
    let (sender, receiver) = oneshot::channel();

    let release_sender = block_writer(&app).await;
    let write = app
        .state
        .database
        .write_then(insert_row, |()| sender.send(()).unwrap());
    assert!(poll!(pin!(write)).is_pending());
    drop(release_sender);

    receiver.await.unwrap();
    assert_eq!(count_rows(&app).await, 1);
}

#[tokio::test]
async fn a_write_beyond_the_queue_capacity_is_refused() {
    let app = TestApp::start().await;

    let writes = join_all((0..=WRITE_QUEUE_CAPACITY).map(|_| write_row(&app)));
    let results = queue_together(&app, writes).await;

    assert!(matches!(
        results[WRITE_QUEUE_CAPACITY],
        Err(ApiError::Unavailable)
    ));
    assert_eq!(count_rows(&app).await, WRITE_QUEUE_CAPACITY as i64);
}

#[tokio::test]
async fn closing_finishes_the_queued_writes() {
    let app = TestApp::start().await;

    let (result, ()) = tokio::join!(write_row(&app), app.state.database.close());

    result.unwrap();
}

#[tokio::test]
async fn the_wal_stays_bounded_under_continuous_writes() {
    const MEGABYTE: u64 = 1024 * 1024;
    let app = TestApp::start().await;
    let statement = "INSERT INTO wrong_guesses VALUES (zeroblob(1024 * 1024), '')";
    let write_megabytes = async || {
        for _ in 0..30 {
            app.execute_on_writer(statement).await;
        }
    };

    join(write_megabytes(), write_megabytes()).await;

    let wal = std::fs::metadata(app.directory.path().join("podeir.db-wal")).unwrap();
    assert!(wal.len() < 24 * MEGABYTE, "the WAL has {} bytes", wal.len());
    assert_eq!(count_rows(&app).await, 60);
}

#[tokio::test]
async fn closing_leaves_no_wal() {
    let app = TestApp::start().await;
    write_row(&app).await.unwrap();

    app.state.database.close().await;

    assert!(!app.directory.path().join("podeir.db-wal").exists());
}

#[tokio::test]
async fn a_reader_cannot_write() {
    let app = TestApp::start().await;
    let mut connection = app.state.database.acquire_reader().await.unwrap();

    assert!(insert_row(&mut connection).await.is_err());
}

#[tokio::test]
async fn the_writer_syncs_every_commit_and_overwrites_deleted_content() {
    let app = TestApp::start().await;
    let query = "SELECT * FROM pragma_journal_mode, pragma_synchronous, pragma_foreign_keys, pragma_secure_delete";

    let pragmas = app.state.database.write(async move |connection| {
        Ok(sqlx::query_as::<_, (String, i64, i64, i64)>(query)
            .fetch_one(connection)
            .await?)
    });

    assert_eq!(pragmas.await.unwrap(), ("wal".to_owned(), 2, 1, 1));
}

/// Before 3.51.3, a write that races a checkpoint can corrupt a WAL database.
#[tokio::test]
async fn sqlite_is_at_least_3_51_3() {
    let app = TestApp::start().await;
    let mut connection = app.state.database.acquire_reader().await.unwrap();

    let version: String = sqlx::query_scalar("SELECT sqlite_version()")
        .fetch_one(&mut *connection)
        .await
        .unwrap();

    let numbers: Vec<u32> = version
        .split('.')
        .map(|number| number.parse().unwrap())
        .collect();
    assert!(numbers >= vec![3, 51, 3], "{version}");
}
