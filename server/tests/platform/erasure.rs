//! After a deletion and the maintenance job, the data is in neither the database file nor its WAL.

use podeir_server::jobs::run_maintenance;
use serde_json::{Value, json};

use crate::sign_in::EMAIL;
use crate::support::{TestApp, build_event_path};

/// Names as they are displayed and as they are indexed, the phone, the title and the roster.
const PERSONAL_TEXTS: [&str; 7] = [
    "Wenceslau",
    "wenceslau",
    "Quitéria",
    "quiteria",
    "21912345678",
    "Retiro Xingu",
    "Zuleica",
];
/// The chunk that ends every PNG.
const PNG_MARKER: &str = "IEND";

fn build_personal_fields() -> Value {
    json!({
        "participantName": "Wenceslau Prado",
        "guardianName": "Quitéria Prado",
        "guardianPhone": "21912345678",
    })
}

async fn create_personal_event(app: &TestApp) -> Value {
    let user = app.sign_in(EMAIL).await;
    let event = app
        .publish_event(&user, json!({"title": "Retiro Xingu"}))
        .await;
    let roster = json!({"entries": [{"participantName": "Zuleica Prado", "className": "5B"}]});
    app.put(&build_event_path(&event, "/roster"))
        .bearer(&user.token)
        .json(&roster)
        .send()
        .await
        .assert_status(200);
    app.sign_form(&event, build_personal_fields()).await;
    assert_eq!(list_texts_on_disk(app), PERSONAL_TEXTS);
    event
}

fn list_texts_on_disk(app: &TestApp) -> Vec<&'static str> {
    PERSONAL_TEXTS
        .into_iter()
        .filter(|text| app.is_on_disk(text))
        .collect()
}

async fn list_texts_after_maintenance(app: &TestApp) -> Vec<&'static str> {
    run_maintenance(app.state.clone()).await.unwrap();
    list_texts_on_disk(app)
}

#[tokio::test]
async fn a_deleted_event_leaves_no_name_and_no_signature() {
    let app = TestApp::start().await;
    let event = create_personal_event(&app).await;
    assert!(app.is_on_disk(PNG_MARKER));

    app.delete_event(&app.sign_in(EMAIL).await, &event)
        .await
        .assert_status(204);

    assert_eq!(list_texts_after_maintenance(&app).await, [""; 0]);
    assert!(!app.is_on_disk(PNG_MARKER));
}

#[tokio::test]
async fn a_deleted_account_leaves_no_name_and_no_address() {
    let app = TestApp::start().await;
    create_personal_event(&app).await;

    app.delete_account(&app.sign_in(EMAIL).await, EMAIL)
        .await
        .assert_status(204);

    assert_eq!(list_texts_after_maintenance(&app).await, [""; 0]);
    assert!(!app.is_on_disk(EMAIL));
}

#[tokio::test]
async fn an_erased_response_leaves_only_its_event() {
    let app = TestApp::start().await;
    let event = create_personal_event(&app).await;
    let user = app.sign_in(EMAIL).await;
    let response = app.list_responses(&user, &event).await.remove(0);
    app.void_response(&user, &response, "A pedido de Quitéria")
        .await;

    app.erase_response(&user, &response)
        .await
        .assert_status(204);

    assert_eq!(
        list_texts_after_maintenance(&app).await,
        ["Retiro Xingu", "Zuleica"]
    );
    assert!(!app.is_on_disk(PNG_MARKER));
}

/// Page splits leave stray copies of a few rows at random. Turning `secure_delete` off makes
/// every row leave one.
async fn delete_event_leaving_copies(app: &TestApp) {
    let event = create_personal_event(app).await;
    app.execute_on_writer("PRAGMA secure_delete = OFF").await;
    app.delete_event(&app.sign_in(EMAIL).await, &event)
        .await
        .assert_status(204);
}

#[tokio::test]
async fn stray_copies_of_deleted_rows_are_removed_once() {
    let app = TestApp::start().await;
    delete_event_leaving_copies(&app).await;

    assert_eq!(list_texts_after_maintenance(&app).await, [""; 0]);
    assert_eq!(app.count_rows("pending_compaction").await, 0);
}

#[tokio::test]
async fn a_name_removed_from_the_roster_leaves_no_stray_copy() {
    let app = TestApp::start().await;
    let event = create_personal_event(&app).await;
    app.execute_on_writer("PRAGMA secure_delete = OFF").await;

    app.put(&build_event_path(&event, "/roster"))
        .bearer(&app.sign_in(EMAIL).await.token)
        .json(&json!({"entries": []}))
        .send()
        .await
        .assert_status(200);

    assert!(
        !list_texts_after_maintenance(&app)
            .await
            .contains(&"Zuleica")
    );
}

#[tokio::test]
async fn an_expired_signature_upload_leaves_no_stray_copy() {
    let app = TestApp::start().await;
    let event = app
        .publish_event(&app.sign_in(EMAIL).await, json!({}))
        .await;
    app.prepare_submission(&event, json!({})).await;
    assert!(app.is_on_disk(PNG_MARKER));
    app.execute_on_writer("PRAGMA secure_delete = OFF").await;

    app.clock.advance(chrono::TimeDelta::hours(1));
    run_maintenance(app.state.clone()).await.unwrap();

    assert!(!app.is_on_disk(PNG_MARKER));
}

#[tokio::test]
async fn a_large_database_is_rebuilt_only_at_night() {
    let app = TestApp::start().await;
    app.execute_on_writer("CREATE TABLE padding AS SELECT zeroblob(33 * 1024 * 1024)")
        .await;
    delete_event_leaving_copies(&app).await;

    run_maintenance(app.state.clone()).await.unwrap();
    assert!(app.is_on_disk("Wenceslau"));
    app.clock.set("2027-05-04T03:00:00-03:00");
    run_maintenance(app.state.clone()).await.unwrap();
    assert!(!app.is_on_disk("Wenceslau"));
}

#[tokio::test]
async fn a_checkpoint_that_a_reader_blocks_fails_and_succeeds_on_the_next_run() {
    let app = TestApp::start().await;
    let event = create_personal_event(&app).await;
    let mut snapshot = app.state.database.begin_snapshot().await.unwrap();
    sqlx::query("SELECT 1 FROM events")
        .execute(&mut *snapshot)
        .await
        .unwrap();
    app.delete_event(&app.sign_in(EMAIL).await, &event).await;

    assert!(run_maintenance(app.state.clone()).await.is_err());
    snapshot.rollback().await.unwrap();
    assert_eq!(list_texts_after_maintenance(&app).await, [""; 0]);
}
