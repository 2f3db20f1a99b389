use podeir_server::websocket::Subscription;
use serde_json::{Value, json};

use crate::support::{build_form, get_receipt_token};
use crate::{collect_field, start_with_open_event, start_with_organizer};

fn take_messages(subscription: &mut Subscription) -> Vec<Value> {
    std::iter::from_fn(|| subscription.messages.try_recv().ok())
        .map(|text| serde_json::from_str(&text).unwrap())
        .collect()
}

#[tokio::test]
async fn a_new_response_is_pushed_as_it_is_listed_with_the_counts() {
    let (app, organizer, event) = start_with_open_event().await;
    app.sign_form(&event, json!({})).await;
    let mut subscription = app.subscribe(&organizer);

    app.sign_form(&event, json!({"authorized": false})).await;

    let expected = json!({
        "type": "response_created", "eventId": event["id"], "eventTitle": event["title"],
        "response": app.list_responses(&organizer, &event).await[0],
        "counts": {"responseCount": 2, "authorizedCount": 1, "declinedCount": 1, "participantCount": 1},
    });
    assert_eq!(take_messages(&mut subscription), [expected]);
}

#[tokio::test]
async fn another_account_receives_nothing() {
    let (app, organizer, event) = start_with_open_event().await;
    let mut subscription = app.subscribe(&app.sign_in("rui@escola.example").await);

    app.sign_form(&event, json!({})).await;
    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);

    assert!(take_messages(&mut subscription).is_empty());
}

#[tokio::test]
async fn replays_and_refusals_push_nothing() {
    let (app, organizer, event) = start_with_open_event().await;
    let submission = app.prepare_submission(&event, json!({})).await;
    let invalid_submission = app
        .prepare_submission(&event, json!({"guardianName": ""}))
        .await;
    app.post_submission(&event, &submission)
        .await
        .assert_status(201);
    let mut subscription = app.subscribe(&organizer);

    app.post_submission(&event, &submission)
        .await
        .assert_status(201);
    app.post_submission(&event, &invalid_submission)
        .await
        .assert_status(422);

    assert!(take_messages(&mut subscription).is_empty());
}

#[tokio::test]
async fn a_correction_pushes_the_new_response_and_then_the_change() {
    let (app, organizer, event) = start_with_open_event().await;
    let receipt = app.sign_form(&event, json!({})).await;
    let mut subscription = app.subscribe(&organizer);

    app.sign_form(
        &event,
        json!({"replacesReceiptToken": get_receipt_token(&receipt)}),
    )
    .await;

    let types = collect_field(&take_messages(&mut subscription), "type");
    assert_eq!(types, json!(["response_created", "responses_changed"]));
}

#[tokio::test]
async fn recording_voiding_and_erasing_are_pushed() {
    let (app, organizer, event) = start_with_open_event().await;
    let mut subscription = app.subscribe(&organizer);
    let answer = build_form(json!({}));

    app.post_paper_answer(&organizer, &event, &answer).await;
    app.void_response(&organizer, &answer, "Repetida").await;
    app.erase_response(&organizer, &answer).await;

    let types = collect_field(&take_messages(&mut subscription), "type");
    assert_eq!(
        types,
        json!(["response_created", "responses_changed", "responses_changed"])
    );
}

#[tokio::test]
async fn each_step_of_an_event_is_pushed() {
    let (app, organizer) = start_with_organizer().await;
    let mut subscription = app.subscribe(&organizer);

    let event = app.publish_event(&organizer, json!({})).await;
    app.put_event(&organizer, &event, json!({"title": "Museu"}))
        .await;
    app.post_event_action(&organizer, &event, "close").await;
    app.post_event_action(&organizer, &event, "reopen").await;
    app.delete_event(&organizer, &event).await;

    let mut expected = vec![json!({"type": "event_changed", "eventId": event["id"]}); 5];
    expected.push(json!({"type": "event_deleted", "eventId": event["id"]}));
    assert_eq!(take_messages(&mut subscription), expected);
}
