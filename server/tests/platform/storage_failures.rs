use serde_json::json;
use sqlx::{Connection, SqliteConnection};

use crate::sign_in::EMAIL;
use crate::support::TestApp;

#[tokio::test]
async fn a_full_disk_gives_an_error_and_never_a_receipt() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    let event = app.publish_event(&user, json!({})).await;
    let mut submissions = Vec::new();
    for _ in 0..30 {
        submissions.push(app.prepare_submission(&event, json!({})).await);
    }
    // SQLite raises the limit to the current size, and then reports a full disk.
    app.execute_on_writer("PRAGMA max_page_count = 1").await;

    let mut receipt_count = 0;
    for submission in &submissions {
        let response = app.post_submission(&event, submission).await;
        match response.status.as_u16() {
            201 => receipt_count += 1,
            _ => response.assert_error(503, "unavailable"),
        }
    }

    assert!(receipt_count < submissions.len());
    assert_eq!(app.list_responses(&user, &event).await.len(), receipt_count);
    assert_eq!(
        app.reload_event(&user, &event).await["responseCount"],
        receipt_count
    );
}

#[tokio::test]
async fn a_locked_database_gives_an_error_and_the_retry_succeeds() {
    let app = TestApp::start().await;
    let event = app
        .publish_event(&app.sign_in(EMAIL).await, json!({}))
        .await;
    let submission = app.prepare_submission(&event, json!({})).await;
    app.execute_on_writer("PRAGMA busy_timeout = 0").await;
    let mut other_connection = SqliteConnection::connect(app.state.database.url())
        .await
        .unwrap();
    let lock = other_connection
        .begin_with("BEGIN IMMEDIATE")
        .await
        .unwrap();

    app.post_submission(&event, &submission)
        .await
        .assert_error(503, "unavailable");
    lock.rollback().await.unwrap();
    app.post_submission(&event, &submission)
        .await
        .assert_status(201);

    assert_eq!(app.count_rows("responses").await, 1);
}

#[tokio::test]
async fn the_health_check_follows_the_database() {
    let app = TestApp::start().await;

    assert_eq!(
        app.get("/health").send().await.json(),
        json!({"status": "ok"})
    );
    app.state.database.close().await;
    app.get("/health")
        .send()
        .await
        .assert_error(503, "unavailable");
}
