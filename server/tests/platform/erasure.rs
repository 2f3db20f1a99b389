//! After a deletion and the maintenance job, the data is in neither the database file nor its WAL.

use podeir_server::jobs::run_maintenance;
use serde_json::{Value, json};

use crate::account::delete_account;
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

fn build_personal_fields(index: usize) -> Value {
    json!({
        "participantName": format!("Wenceslau {index}"),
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
    app.sign(&event, build_personal_fields(0)).await;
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

    delete_account(&app, &app.sign_in(EMAIL).await, EMAIL)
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

/// When SQLite moves rows between pages, it can leave copies in space that it considers unused.
#[tokio::test(flavor = "multi_thread")]
async fn a_deleted_event_leaves_no_name_in_pages_shared_with_other_events() {
    let app = TestApp::start().await;
    let event = create_personal_event(&app).await;
    let user = app.sign_in(EMAIL).await;
    let kept_event = app.publish_event(&user, json!({})).await;
    for index in 0..400 {
        let kept_name = format!("Aluno {}", "a".repeat(index % 60));
        tokio::join!(
            app.sign(&event, build_personal_fields(index * 7919 % 1000)),
            app.sign(&kept_event, json!({"participantName": kept_name})),
        );
    }

    app.delete_event(&user, &event).await.assert_status(204);

    assert_eq!(list_texts_after_maintenance(&app).await, [""; 0]);
}
