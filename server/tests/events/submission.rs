use futures_util::future::join_all;
use serde_json::json;
use uuid::Uuid;

use crate::support::{get_receipt_token, get_string, merge_json};
use crate::{assert_fields, start_with_open_event, start_with_organizer};

#[tokio::test]
async fn acceptance_check_4_signed_out_signing_gives_a_receipt_and_raises_the_count() {
    let (app, organizer, event) = start_with_open_event().await;

    let receipt = app.sign_form(&event, json!({})).await;

    let groups = get_string(&receipt, "receiptNo").split('-');
    assert_eq!(groups.map(str::len).collect::<Vec<_>>(), [4, 4, 4]);
    assert_eq!(
        app.reload_event(&organizer, &event).await["responseCount"],
        1
    );
}

#[tokio::test]
async fn the_organizer_sees_the_cleaned_submission() {
    let (app, organizer, event) = start_with_open_event().await;
    let typed = json!({
        "guardianName": " Marta  Lima ", "guardianPhone": "+55 11 98765-4321",
        "participantName": "Joa\u{303}o Lima", "className": "5º b", "source": "app",
    });

    let receipt = app.sign_form(&event, typed).await;

    let expected = json!({
        "id": receipt["id"], "eventId": event["id"], "receiptNo": receipt["receiptNo"],
        "guardianName": "Marta Lima", "guardianPhone": "11987654321",
        "participantName": "João Lima", "className": "5B", "transport": "School bus",
        "authorized": true, "adultConfirmed": true, "answers": {}, "source": "app",
        "status": "valid", "voidReason": null, "isReplaced": false, "termsVersion": 1,
        "searchText": "joao lima marta lima 5b", "possibleDuplicate": false,
    });
    assert_fields(&app.list_responses(&organizer, &event).await[0], expected);
}

#[tokio::test]
async fn the_receipt_url_holds_128_random_bits() {
    let (app, _, event) = start_with_open_event().await;

    let receipt = app.sign_form(&event, json!({})).await;

    let token = get_receipt_token(&receipt);
    assert_eq!(
        receipt["receiptUrl"],
        format!("http://podeir.test/r/{token}")
    );
    assert_eq!(hex::decode(token).unwrap().len(), 16);
}

#[tokio::test]
async fn the_server_clock_sets_the_signing_time() {
    let (app, _, event) = start_with_open_event().await;
    app.clock.set("2027-05-04T07:15:00-03:00");

    let receipt = app
        .sign_form(&event, json!({"signedAt": "2027-05-03T23:00:00Z"}))
        .await;

    assert_eq!(receipt["signedAt"], "2027-05-04T10:15:00Z");
}

#[tokio::test]
async fn a_replay_returns_the_same_receipt_and_stores_nothing() {
    let (app, _, event) = start_with_open_event().await;
    let submission = app.prepare_submission(&event, json!({})).await;
    let receipt = app.post_submission(&event, &submission).await.json();
    app.clock.set("2027-05-03T12:05:00Z");

    let replay = app.post_submission(&event, &submission).await;

    assert_eq!(replay.assert_status(201).json(), receipt);
    assert_eq!(app.count_rows("responses").await, 1);
}

#[tokio::test]
async fn concurrent_replays_store_one_response() {
    let (app, _, event) = start_with_open_event().await;
    let submission = app.prepare_submission(&event, json!({})).await;

    let replies = join_all((0..8).map(|_| app.post_submission(&event, &submission))).await;

    for reply in &replies {
        assert_eq!(reply.assert_status(201).json(), replies[0].json());
    }
    assert_eq!(app.count_rows("responses").await, 1);
}

#[tokio::test]
async fn a_replay_succeeds_after_the_event_has_changed_and_closed() {
    let (app, organizer, event) = start_with_open_event().await;
    let submission = app.prepare_submission(&event, json!({})).await;
    let receipt = app.post_submission(&event, &submission).await.json();
    let changes = json!({"date": "2027-05-21", "classes": ["6C"]});
    app.put_event(&organizer, &event, changes)
        .await
        .assert_status(200);
    app.post_event_action(&organizer, &event, "close")
        .await
        .assert_status(200);

    let replay = app.post_submission(&event, &submission).await;

    assert_eq!(replay.assert_status(201).json(), receipt);
}

#[tokio::test]
async fn the_same_id_with_other_content_is_refused() {
    let (app, _, event) = start_with_open_event().await;
    let submission = app.prepare_submission(&event, json!({})).await;
    app.post_submission(&event, &submission)
        .await
        .assert_status(201);

    let changed = merge_json(&submission, json!({"authorized": false}));
    let reply = app.post_submission(&event, &changed).await;

    reply.assert_field_error("id", "duplicate");
}

#[tokio::test]
async fn a_replay_to_another_event_reveals_no_receipt() {
    let (app, organizer, event) = start_with_open_event().await;
    let other_event = app.publish_event(&organizer, json!({})).await;
    let submission = app.prepare_submission(&event, json!({})).await;
    app.post_submission(&event, &submission)
        .await
        .assert_status(201);

    let reply = app.post_submission(&other_event, &submission).await;

    reply.assert_field_error("id", "duplicate");
}

#[tokio::test]
async fn closed_is_reported_before_changed_terms_and_invalid_fields() {
    let (app, organizer, event) = start_with_open_event().await;
    let invalid = json!({"termsVersion": 9, "guardianName": ""});
    let submission = app.prepare_submission(&event, invalid).await;
    app.post_event_action(&organizer, &event, "close")
        .await
        .assert_status(200);

    let reply = app.post_submission(&event, &submission).await;

    reply.assert_error(409, "responses_closed");
}

#[tokio::test]
async fn changed_terms_are_reported_before_invalid_fields() {
    let (app, _, event) = start_with_open_event().await;
    let invalid = json!({"termsVersion": 9, "guardianName": ""});
    let submission = app.prepare_submission(&event, invalid).await;

    let reply = app.post_submission(&event, &submission).await;

    reply.assert_error(412, "terms_changed");
}

#[tokio::test]
async fn responses_are_accepted_until_the_instant_of_the_deadline() {
    let (app, organizer) = start_with_organizer().await;
    let deadline = json!({"deadline": "2027-05-10T18:00:00-03:00"});
    let event = app.publish_event(&organizer, deadline).await;
    app.clock.set("2027-05-10T17:59:59.999-03:00");
    app.sign_form(&event, json!({})).await;
    let late_submission = app.prepare_submission(&event, json!({})).await;

    app.clock.set("2027-05-10T18:00:00-03:00");
    let reply = app.post_submission(&event, &late_submission).await;

    reply.assert_error(409, "responses_closed");
}

#[tokio::test]
async fn a_signature_attaches_only_once() {
    let (app, _, event) = start_with_open_event().await;
    let submission = app.prepare_submission(&event, json!({})).await;
    app.post_submission(&event, &submission)
        .await
        .assert_status(201);

    let second = merge_json(&submission, json!({"id": Uuid::new_v4()}));
    let reply = app.post_submission(&event, &second).await;

    reply.assert_field_error("signatureKey", "invalid_media");
}

#[tokio::test]
async fn a_signature_uploaded_for_another_event_is_refused() {
    let (app, organizer, event) = start_with_open_event().await;
    let other_event = app.publish_event(&organizer, json!({})).await;
    let submission = app.prepare_submission(&other_event, json!({})).await;

    let reply = app.post_submission(&event, &submission).await;

    reply.assert_field_error("signatureKey", "invalid_media");
}

#[tokio::test]
async fn an_expired_signature_is_refused() {
    let (app, _, event) = start_with_open_event().await;
    let submission = app.prepare_submission(&event, json!({})).await;
    app.clock.advance(chrono::TimeDelta::hours(1));

    let reply = app.post_submission(&event, &submission).await;

    reply.assert_field_error("signatureKey", "invalid_media");
}

#[tokio::test]
async fn a_refused_submission_leaves_its_signature_usable() {
    let (app, _, event) = start_with_open_event().await;
    let submission = app.prepare_submission(&event, json!({})).await;
    let refused = merge_json(&submission, json!({"replacesReceiptToken": "unknown"}));
    app.post_submission(&event, &refused)
        .await
        .assert_status(422);

    let reply = app.post_submission(&event, &submission).await;

    reply.assert_status(201);
}
