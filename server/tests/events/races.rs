//! Submissions sent at the same time as a change to their event.

use futures_util::future::join_all;
use podeir_server::events::erase_deleted_events;
use podeir_server::extractors::ClientAddress;
use podeir_server::media::{UploadTarget, store_upload};
use serde_json::{Value, json};

use crate::support::{TestApp, TestResponse, build_signature_png};
use crate::{collect_field, start_with_open_event};

const SUBMISSION_COUNT: usize = 20;

/// Starts `change` amid the submissions, asserts that each is either accepted or refused with
/// `refusal_status`, and returns the number accepted.
async fn submit_during(
    app: &TestApp,
    event: &Value,
    change: impl Future<Output = TestResponse>,
    refusal_status: u16,
) -> usize {
    let submissions =
        join_all((0..SUBMISSION_COUNT).map(|_| app.prepare_submission(event, json!({})))).await;
    let (early, late) = submissions.split_at(SUBMISSION_COUNT / 2);
    let submit_at_once = join_all(
        early
            .iter()
            .map(|submission| app.post_submission(event, submission)),
    );
    let submit_in_turn = async {
        let mut replies = Vec::new();
        for submission in late {
            replies.push(app.post_submission(event, submission).await);
        }
        replies
    };

    let (early_replies, change_reply, late_replies) =
        tokio::join!(submit_at_once, change, submit_in_turn);

    assert!(change_reply.status.is_success(), "{}", change_reply.text());
    let replies = early_replies.into_iter().chain(late_replies);
    let (accepted, refused): (Vec<_>, Vec<_>) = replies.partition(|reply| reply.status == 201);
    for reply in refused {
        reply.assert_status(refusal_status);
    }
    accepted.len()
}

#[tokio::test(flavor = "multi_thread")]
async fn closing_keeps_exactly_the_responses_that_got_a_receipt() {
    let (app, organizer, event) = start_with_open_event().await;

    let closing = app.post_event_action(&organizer, &event, "close");
    let receipt_count = submit_during(&app, &event, closing, 409).await;

    assert_eq!(
        app.list_responses(&organizer, &event).await.len(),
        receipt_count
    );
    assert_eq!(
        app.reload_event(&organizer, &event).await["responseCount"],
        receipt_count
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn an_edit_never_gives_a_response_terms_that_it_did_not_see() {
    let (app, organizer, event) = start_with_open_event().await;

    let edit = app.put_event(&organizer, &event, json!({"date": "2027-05-21"}));
    let receipt_count = submit_during(&app, &event, edit, 412).await;

    let responses = app.list_responses(&organizer, &event).await;
    assert_eq!(
        collect_field(&responses, "termsVersion"),
        json!(vec![1; receipt_count])
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn a_deletion_leaves_no_response_behind() {
    let (app, organizer, event) = start_with_open_event().await;

    submit_during(&app, &event, app.delete_event(&organizer, &event), 404).await;
    erase_deleted_events(&app.state).await.unwrap();

    assert_eq!(app.count_rows("responses").await, 0);
}

#[tokio::test]
async fn an_upload_that_outlasts_its_event_is_not_found() {
    let (app, organizer, event) = start_with_open_event().await;
    let target = UploadTarget::Signature(serde_json::from_value(event["id"].clone()).unwrap());
    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);
    erase_deleted_events(&app.state).await.unwrap();

    let address = ClientAddress("192.0.2.1".parse().unwrap());
    let result = store_upload(&app.state, target, address, build_signature_png()).await;

    assert_eq!(result.unwrap_err().status(), 404);
}
