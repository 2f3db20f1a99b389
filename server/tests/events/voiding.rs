use podeir_server::responses::get_signed_copy;
use serde_json::json;

use crate::support::{get_receipt_token, merge_json};
use crate::{assert_fields, collect_field, get_media, start_with_open_event};

#[tokio::test]
async fn voiding_changes_only_the_status_and_the_reason() {
    let (app, organizer, event) = start_with_open_event().await;
    app.sign_form(&event, json!({})).await;
    let response = &app.list_responses(&organizer, &event).await[0];

    let reply = app
        .void_response(&organizer, response, " Outra turma ")
        .await;

    let expected = merge_json(
        response,
        json!({"status": "void", "voidReason": "Outra turma"}),
    );
    assert_eq!(reply.assert_status(200).json(), expected);
}

#[tokio::test]
async fn voiding_needs_a_reason_of_at_most_500_characters() {
    let (app, organizer, event) = start_with_open_event().await;
    let receipt = app.sign_form(&event, json!({})).await;

    for (reason, expected_code) in [(" ", "required"), (&"a".repeat(501), "too_long")] {
        let reply = app.void_response(&organizer, &receipt, reason).await;
        reply.assert_field_error("reason", expected_code);
    }
    assert_eq!(
        app.reload_event(&organizer, &event).await["responseCount"],
        1
    );
}

#[tokio::test]
async fn voiding_again_keeps_the_first_reason_and_the_count() {
    let (app, organizer, event) = start_with_open_event().await;
    let receipt = app.sign_form(&event, json!({})).await;
    app.void_response(&organizer, &receipt, "Primeira")
        .await
        .assert_status(200);

    let reply = app.void_response(&organizer, &receipt, "Segunda").await;

    assert_eq!(reply.assert_status(200).json()["voidReason"], "Primeira");
    assert_eq!(
        app.reload_event(&organizer, &event).await["responseCount"],
        0
    );
}

#[tokio::test]
async fn a_valid_response_cannot_be_erased() {
    let (app, organizer, event) = start_with_open_event().await;
    let receipt = app.sign_form(&event, json!({})).await;

    let reply = app.erase_response(&organizer, &receipt).await;

    reply.assert_field_error("status", "invalid_state");
}

#[tokio::test]
async fn an_erased_response_is_unreachable_at_once() {
    let (app, organizer, event) = start_with_open_event().await;
    let receipt = app.sign_form(&event, json!({})).await;
    let response = app
        .void_response(&organizer, &receipt, "A pedido")
        .await
        .json();

    app.erase_response(&organizer, &response)
        .await
        .assert_status(204);

    assert!(app.list_responses(&organizer, &event).await.is_empty());
    get_media(&app, &response["signatureKey"])
        .bearer(&organizer.token)
        .send()
        .await
        .assert_status(404);
    let copy = get_signed_copy(&app.state, get_receipt_token(&receipt)).await;
    assert_eq!(copy.err().unwrap().status(), 404);
}

#[tokio::test]
async fn a_replay_does_not_restore_an_erased_response() {
    let (app, organizer, event) = start_with_open_event().await;
    let submission = app.prepare_submission(&event, json!({})).await;
    app.post_submission(&event, &submission)
        .await
        .assert_status(201);
    app.void_response(&organizer, &submission, "A pedido")
        .await
        .assert_status(200);
    app.erase_response(&organizer, &submission)
        .await
        .assert_status(204);

    let reply = app.post_submission(&event, &submission).await;

    reply.assert_field_error("signatureKey", "invalid_media");
}

#[tokio::test]
async fn a_correction_voids_the_response_that_it_replaces() {
    let (app, organizer, event) = start_with_open_event().await;
    let receipt = app.sign_form(&event, json!({})).await;

    let correction =
        json!({"authorized": false, "replacesReceiptToken": get_receipt_token(&receipt)});
    app.sign_form(&event, correction).await;

    let responses = app.list_responses(&organizer, &event).await;
    assert_fields(
        &responses[0],
        json!({"status": "valid", "authorized": false, "possibleDuplicate": false}),
    );
    assert_fields(
        &responses[1],
        json!({"status": "void", "isReplaced": true, "voidReason": null}),
    );
}

#[tokio::test]
async fn a_refused_correction_leaves_the_first_response_valid() {
    let (app, organizer, event) = start_with_open_event().await;
    let receipt = app.sign_form(&event, json!({})).await;
    let correction =
        json!({"signatureKey": "unknown", "replacesReceiptToken": get_receipt_token(&receipt)});
    let submission = app.prepare_submission(&event, correction).await;

    app.post_submission(&event, &submission)
        .await
        .assert_status(422);

    let responses = app.list_responses(&organizer, &event).await;
    assert_eq!(collect_field(&responses, "status"), json!(["valid"]));
}

#[tokio::test]
async fn a_correction_cannot_void_a_response_to_another_event() {
    let (app, organizer, event) = start_with_open_event().await;
    let other_event = app.publish_event(&organizer, json!({})).await;
    let receipt = app.sign_form(&other_event, json!({})).await;
    let correction = json!({"replacesReceiptToken": get_receipt_token(&receipt)});
    let submission = app.prepare_submission(&event, correction).await;

    let reply = app.post_submission(&event, &submission).await;

    reply.assert_field_error("replacesReceiptToken", "invalid");
}

#[tokio::test]
async fn correcting_a_voided_response_keeps_the_organizer_reason() {
    let (app, organizer, event) = start_with_open_event().await;
    let receipt = app.sign_form(&event, json!({})).await;
    app.void_response(&organizer, &receipt, "Turma errada")
        .await
        .assert_status(200);

    app.sign_form(
        &event,
        json!({"replacesReceiptToken": get_receipt_token(&receipt)}),
    )
    .await;

    let responses = app.list_responses(&organizer, &event).await;
    assert_eq!(
        collect_field(&responses, "voidReason"),
        json!([null, "Turma errada"])
    );
}
