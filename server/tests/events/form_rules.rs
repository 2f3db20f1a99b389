use serde_json::{Value, json};

use crate::support::{TestApp, TestUser, merge_json};
use crate::{assert_fields, start_with_open_event, start_with_organizer};

const ALLERGIES: &str = "00000000-0000-4000-8000-000000000001";
const CAN_SWIM: &str = "00000000-0000-4000-8000-000000000002";
const SHIRT_SIZE: &str = "00000000-0000-4000-8000-000000000003";
const UNKNOWN_QUESTION: &str = "00000000-0000-4000-8000-000000000009";

async fn start_with_questions() -> (TestApp, TestUser, Value) {
    let (app, organizer) = start_with_organizer().await;
    let questions = json!([
        {"id": ALLERGIES, "label": "Alergias", "type": "text"},
        {"id": CAN_SWIM, "label": "Sabe nadar?", "type": "yesno", "required": true},
        {"id": SHIRT_SIZE, "label": "Camiseta", "type": "choice", "options": ["P", "M"]},
    ]);
    let event = app
        .publish_event(&organizer, json!({"questions": questions}))
        .await;
    (app, organizer, event)
}

#[tokio::test]
async fn acceptance_check_5_a_missing_signature_saves_nothing() {
    let (app, _, event) = start_with_open_event().await;
    let submission = app
        .prepare_submission(&event, json!({"signatureKey": null}))
        .await;

    let reply = app.post_submission(&event, &submission).await;

    reply.assert_field_error("signatureKey", "required");
    assert_eq!(app.count_rows("responses").await, 0);
}

#[tokio::test]
async fn a_signature_needs_twenty_points() {
    let (app, _, event) = start_with_open_event().await;
    let short = app
        .prepare_submission(&event, json!({"signaturePointCount": 19}))
        .await;
    let sufficient = merge_json(&short, json!({"signaturePointCount": 20}));

    app.post_submission(&event, &short)
        .await
        .assert_field_error("signatureKey", "signature_too_short");
    app.post_submission(&event, &sufficient)
        .await
        .assert_status(201);
}

#[tokio::test]
async fn an_invalid_field_is_named_and_stores_nothing() {
    let (app, _, event) = start_with_open_event().await;
    let submission = app.prepare_submission(&event, json!({})).await;
    let cases = [
        ("id", json!("7"), "invalid"),
        ("guardianName", json!(" "), "required"),
        ("guardianName", json!("M"), "too_short"),
        ("participantName", json!("\u{200b}\u{200b}"), "required"),
        ("participantName", json!("ã".repeat(101)), "too_long"),
        ("participantName", json!("..."), "invalid"),
        ("guardianPhone", json!(""), "required"),
        ("guardianPhone", json!("98765-4321"), "missing_area_code"),
        ("guardianPhone", json!("+1 415 955 2671"), "invalid_phone"),
        ("className", json!(null), "required"),
        ("className", json!("9Z"), "not_an_option"),
        ("transport", json!(null), "required"),
        ("transport", json!("Helicóptero"), "not_an_option"),
        ("authorized", json!(null), "required"),
        ("authorized", json!("yes"), "invalid"),
        ("adultConfirmed", json!(false), "required"),
        ("signatureKey", json!("unknown"), "invalid_media"),
        ("source", json!("paper"), "invalid"),
        ("source", json!("fax"), "invalid"),
    ];

    for (field, value, expected_code) in cases {
        let reply = app
            .post_submission(&event, &merge_json(&submission, json!({field: value})))
            .await;
        reply.assert_field_error(field, expected_code);
    }
    assert_eq!(app.count_rows("responses").await, 0);
}

#[tokio::test]
async fn an_event_without_classes_or_transport_needs_neither() {
    let (app, organizer) = start_with_organizer().await;
    let event = app
        .publish_event(&organizer, json!({"classes": [], "transportOptions": []}))
        .await;

    app.sign_form(&event, json!({"className": "", "transport": null}))
        .await;

    let response = &app.list_responses(&organizer, &event).await[0];
    assert_fields(response, json!({"className": null, "transport": null}));
}

#[tokio::test]
async fn answers_are_stored_without_the_blank_ones() {
    let (app, organizer, event) = start_with_questions().await;
    let answers = json!({ALLERGIES: " Amendoim\r\n<b>& ", CAN_SWIM: "no", SHIRT_SIZE: ""});

    app.sign_form(&event, json!({"answers": answers})).await;

    let response = &app.list_responses(&organizer, &event).await[0];
    assert_eq!(
        response["answers"],
        json!({ALLERGIES: "Amendoim\n<b>&", CAN_SWIM: "no"})
    );
}

#[tokio::test]
async fn an_invalid_answer_is_named_by_its_question() {
    let (app, _, event) = start_with_questions().await;
    let cases = [
        (ALLERGIES, "a".repeat(501), "too_long"),
        (CAN_SWIM, " ".into(), "required"),
        (CAN_SWIM, "sim".into(), "not_an_option"),
        (SHIRT_SIZE, "GG".into(), "not_an_option"),
        (UNKNOWN_QUESTION, "yes".into(), "invalid"),
    ];

    for (question_id, answer, expected_code) in cases {
        let answers = merge_json(&json!({CAN_SWIM: "yes"}), json!({question_id: answer}));
        let submission = app
            .prepare_submission(&event, json!({"answers": answers}))
            .await;
        let reply = app.post_submission(&event, &submission).await;
        reply.assert_field_error(&format!("answers.{question_id}"), expected_code);
    }
}

#[tokio::test]
async fn a_decline_needs_no_transport_and_no_answers() {
    let (app, organizer, event) = start_with_questions().await;

    app.sign_form(
        &event,
        json!({"authorized": false, "transport": null, "answers": null}),
    )
    .await;

    assert_eq!(
        app.reload_event(&organizer, &event).await["declinedCount"],
        1
    );
}

#[tokio::test]
async fn a_decline_keeps_no_transport_and_no_answers() {
    let (app, organizer, event) = start_with_questions().await;

    app.sign_form(
        &event,
        json!({"authorized": false, "answers": {ALLERGIES: "Amendoim"}}),
    )
    .await;

    let response = &app.list_responses(&organizer, &event).await[0];
    assert_fields(response, json!({"transport": null, "answers": {}}));
}
