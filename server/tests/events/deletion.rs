use chrono::TimeDelta;
use futures_util::future::join_all;
use podeir_server::media::erase_expired_media;
use serde_json::{Value, json};

use crate::support::{TestApp, TestUser, build_invitation_jpeg, build_signature_png};
use crate::{
    get_media, get_public_event, start_with_open_event, start_with_organizer, upload_invitation,
};

const PARTICIPANT_NAME: &str = "Zuleika Quaresma";

async fn start_with_signed_event() -> (TestApp, TestUser, Value) {
    let (app, organizer) = start_with_organizer().await;
    let key = upload_invitation(&app, &organizer).await;
    let event = app
        .publish_event(&organizer, json!({"inviteImageKey": key}))
        .await;
    app.sign(&event, json!({"participantName": PARTICIPANT_NAME}))
        .await;
    (app, organizer, event)
}

/// Erases and checkpoints as the job does, then searches the database's files for the
/// participant's name, in any case, and for the signature.
async fn has_traces_after_erasure(app: &TestApp) -> bool {
    erase_expired_media(&app.state).await.unwrap();
    app.state.database.checkpoint().await.unwrap();
    let traces = [PARTICIPANT_NAME.into(), build_signature_png()];
    std::fs::read_dir(app.directory.path())
        .unwrap()
        .any(|entry| {
            let bytes = std::fs::read(entry.unwrap().path()).unwrap();
            traces.iter().any(|trace| {
                bytes
                    .windows(trace.len())
                    .any(|window| window.eq_ignore_ascii_case(trace))
            })
        })
}

#[tokio::test]
async fn acceptance_check_10_a_deleted_event_leaves_the_list_and_its_code_is_not_found() {
    let (app, organizer, event) = start_with_signed_event().await;

    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);

    let list = app.get("/events").bearer(&organizer.token).send().await;
    assert_eq!(list.json()["events"], json!([]));
    get_public_event(&app, &event)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn the_media_of_a_deleted_event_are_unreachable_at_once() {
    let (app, organizer, event) = start_with_signed_event().await;
    let response = &app.list_responses(&organizer, &event).await[0];

    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);

    for key in [&event["inviteImageKey"], &response["signatureKey"]] {
        get_media(&app, key)
            .bearer(&organizer.token)
            .send()
            .await
            .assert_status(404);
    }
}

#[tokio::test]
async fn a_deleted_event_leaves_no_trace_in_the_database_files() {
    let (app, organizer, event) = start_with_signed_event().await;
    assert!(has_traces_after_erasure(&app).await);

    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);

    assert!(!has_traces_after_erasure(&app).await);
}

#[tokio::test]
async fn an_erased_response_leaves_no_trace_in_the_database_files() {
    let (app, organizer, event) = start_with_signed_event().await;
    let response = &app.list_responses(&organizer, &event).await[0];
    app.void_response(&organizer, response, "A pedido")
        .await
        .assert_status(200);

    app.erase_response(&organizer, response)
        .await
        .assert_status(204);

    assert!(!has_traces_after_erasure(&app).await);
}

#[tokio::test]
async fn deleting_an_account_deletes_its_events_responses_and_uploads() {
    let (app, organizer, _) = start_with_signed_event().await;
    upload_invitation(&app, &organizer).await;

    let confirmation = json!({"confirmationEmail": "helena@escola.example"});
    app.delete("/me")
        .bearer(&organizer.token)
        .json(&confirmation)
        .send()
        .await
        .assert_status(204);
    erase_expired_media(&app.state).await.unwrap();

    for table in [
        "events",
        "terms_versions",
        "responses",
        "media",
        "media_contents",
    ] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn erasure_takes_expired_uploads_and_keeps_attached_and_recent_ones() {
    let (app, organizer, event) = start_with_signed_event().await;
    upload_invitation(&app, &organizer).await;
    app.prepare_submission(&event, json!({})).await;
    app.clock.advance(TimeDelta::hours(1));
    upload_invitation(&app, &organizer).await;

    assert_eq!(erase_expired_media(&app.state).await.unwrap(), 2);
    assert_eq!(app.count_rows("media_contents").await, 3);
}

#[tokio::test]
async fn erasure_continues_past_the_row_limit_of_one_chunk() {
    let (app, organizer, event) = start_with_open_event().await;
    join_all((0..250).map(|_| app.prepare_submission(&event, json!({})))).await;
    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);
    app.clock.advance(TimeDelta::hours(1));

    assert_eq!(erase_expired_media(&app.state).await.unwrap(), 250);
}

#[tokio::test]
async fn erasure_continues_past_the_byte_limit_of_one_chunk() {
    let (app, organizer) = start_with_organizer().await;
    let mut content = build_invitation_jpeg(8, 8);
    content.resize(2 * 1024 * 1024, 0);
    for _ in 0..5 {
        app.post_invitation(&organizer, &content)
            .await
            .assert_status(201);
    }
    app.clock.advance(TimeDelta::hours(1));

    assert_eq!(erase_expired_media(&app.state).await.unwrap(), 5);
}
