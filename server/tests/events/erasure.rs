//! The background jobs that remove deleted events and expired uploads from the database.

use chrono::TimeDelta;
use futures_util::future::join_all;
use podeir_server::database::Housekeeping;
use podeir_server::events::erase_deleted_events;
use podeir_server::jobs::run_maintenance;
use podeir_server::media::erase_expired_media;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use crate::support::{TestApp, build_invitation_jpeg, build_signature_png};
use crate::{
    ORGANIZER_EMAIL, PARTICIPANT_NAME, get_media, start_with_open_event, start_with_organizer,
    start_with_signed_event, upload_invitation,
};

/// Erases and checkpoints as the job does, then searches the database's files for the
/// participant's name, in any case, and for the signature.
async fn has_traces_after_erasure(app: &TestApp) -> bool {
    erase_deleted_events(&app.state).await.unwrap();
    erase_expired_media(&app.state).await.unwrap();
    app.state
        .database
        .run_housekeeping(Housekeeping::Checkpoint)
        .await
        .unwrap();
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

    app.delete_account(&organizer, ORGANIZER_EMAIL)
        .await
        .assert_status(204);
    run_maintenance(app.state.clone()).await.unwrap();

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
async fn erasure_removes_expired_uploads_and_keeps_attached_and_recent_ones() {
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

/// Interleaves responses of varying size, so that the events share pages.
async fn insert_interleaved_responses(app: &TestApp, events: &[Value], kept_event: &Value) {
    let mut random = StdRng::seed_from_u64(7);
    let rows: Vec<Value> = (0..6000)
        .map(|_| {
            let (event, name) = match events.get(random.random_range(0..=events.len())) {
                Some(event) => (event, PARTICIPANT_NAME),
                None => (kept_event, "Ana Souza"),
            };
            let prefix = random.random::<u128>() >> random.random_range(0..100);
            json!([event["code"], format!("{prefix} {name}")])
        })
        .collect();
    let statement = "
        INSERT INTO responses (id, event_id, terms_version, participant_id, participant_key, source,
            guardian_name, participant_name, authorized, adult_confirmed, signed_at, search_text,
            receipt_no, request_hash, content_hash, client_address, answers)
        SELECT randomblob(16), (SELECT id FROM events WHERE code = value ->> 0), 1, randomblob(16),
            value ->> 1, 'paper', '', value ->> 1, 1, 0, '', '', '', hex(zeroblob(100)), '', '', '{}'
        FROM json_each(?)";
    let write = app.state.database.write(async move |connection| {
        sqlx::query(statement)
            .bind(json!(rows))
            .execute(connection)
            .await?;
        Ok(())
    });
    write.await.unwrap();
}

#[tokio::test]
async fn compaction_removes_traces_from_pages_shared_with_other_events() {
    let (app, organizer, kept_event) = start_with_open_event().await;
    let events = join_all((0..5).map(|_| app.publish_event(&organizer, json!({})))).await;
    insert_interleaved_responses(&app, &events, &kept_event).await;
    for event in &events {
        app.delete_event(&organizer, event).await.assert_status(204);
    }

    run_maintenance(app.state.clone()).await.unwrap();

    assert!(!has_traces_after_erasure(&app).await);
}

#[tokio::test]
async fn erasure_removes_every_deleted_event_and_no_response_of_another() {
    let (app, organizer, kept_event) = start_with_open_event().await;
    let events = join_all((0..3).map(|_| app.publish_event(&organizer, json!({})))).await;
    insert_interleaved_responses(&app, &events, &kept_event).await;
    let kept_count = app.reload_event(&organizer, &kept_event).await["responseCount"].take();
    for event in &events {
        app.delete_event(&organizer, event).await.assert_status(204);
    }

    assert_eq!(erase_deleted_events(&app.state).await.unwrap(), 3);
    assert_eq!(app.count_rows("responses").await, kept_count);
}

#[tokio::test]
async fn compaction_keeps_responses_and_their_media() {
    let (app, organizer, event) = start_with_signed_event().await;
    let responses = app.list_responses(&organizer, &event).await;
    let draft = app.create_draft(&organizer, json!({})).await;
    app.delete_event(&organizer, &draft)
        .await
        .assert_status(204);

    run_maintenance(app.state.clone()).await.unwrap();

    assert_eq!(app.list_responses(&organizer, &event).await, responses);
    let signature = get_media(&app, &responses[0]["signatureKey"]).bearer(&organizer.token);
    assert_eq!(signature.send().await.body, build_signature_png());
}
