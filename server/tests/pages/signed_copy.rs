use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestResponse, TestUser, get_receipt_token, get_string};

async fn start_with_event(overrides: Value) -> (TestApp, TestUser, Value) {
    let app = TestApp::start().await;
    let user = app.sign_in("helena@example.com").await;
    let event = app.publish_event(&user, overrides).await;
    (app, user, event)
}

async fn get_copy(app: &TestApp, receipt: &Value) -> TestResponse {
    let request = app.get(&format!("/r/{}", get_receipt_token(receipt)));
    request.header("accept-language", "en").send().await
}

#[tokio::test]
async fn the_copy_shows_the_response_its_signature_and_its_hash() {
    let (app, user, event) = start_with_event(json!({})).await;
    let receipt = app.sign_form(&event, json!({})).await;
    let responses = app.list_responses(&user, &event).await;

    get_copy(&app, &receipt)
        .await
        .assert_status(200)
        .assert_contains(&[
            get_string(&receipt, "receiptNo"),
            ">Authorized<",
            ">João Lima<",
            ">(11) 98765-4321<",
            ">School bus<",
            ">3 May 2027, 09:00 (UTC−03:00)<",
            "src=\"data:image/png;base64,iVBOR",
            get_string(&responses[0], "contentHash"),
        ]);
}

#[tokio::test]
async fn the_copy_lists_every_question_with_its_answer() {
    let (photos_id, allergies_id) = (Uuid::new_v4().to_string(), Uuid::new_v4());
    let (app, _, event) = start_with_event(json!({"questions": [
        {"id": photos_id, "label": "Photos?", "type": "yesno"},
        {"id": allergies_id, "label": "Allergies", "type": "text"},
    ]}))
    .await;
    let receipt = app
        .sign_form(&event, json!({"answers": {photos_id: "yes"}}))
        .await;

    get_copy(&app, &receipt).await.assert_contains(&[
        ">Photos?<",
        ">Yes<",
        ">Allergies<",
        ">Not answered<",
    ]);
}

#[tokio::test]
async fn the_copy_keeps_the_terms_that_were_signed() {
    let (app, user, event) = start_with_event(json!({"description": "First terms"})).await;
    let receipt = app.sign_form(&event, json!({})).await;
    let changes = json!({"description": "Second terms", "date": "2027-05-21"});
    app.put_event(&user, &event, changes)
        .await
        .assert_status(200);

    let response = get_copy(&app, &receipt).await;

    response.assert_contains(&[
        "First terms",
        "14 May 2027",
        "The event changed after you signed",
    ]);
    assert!(!response.text().contains("Second terms"));
}

#[tokio::test]
async fn a_void_copy_says_so_without_the_organizer_reason() {
    let (app, user, event) = start_with_event(json!({})).await;
    let receipt = app.sign_form(&event, json!({})).await;
    app.void_response(&user, &receipt, "Custody dispute").await;

    let response = get_copy(&app, &receipt).await;

    response.assert_contains(&["The organizer voided this answer."]);
    assert!(!response.text().contains("Custody dispute"));
}

#[tokio::test]
async fn a_corrected_copy_says_that_it_was_replaced() {
    let (app, _, event) = start_with_event(json!({})).await;
    let receipt = app.sign_form(&event, json!({})).await;
    app.sign_form(
        &event,
        json!({"replacesReceiptToken": get_receipt_token(&receipt)}),
    )
    .await;

    get_copy(&app, &receipt)
        .await
        .assert_contains(&["Void: replaced by a correction"]);
}

#[tokio::test]
async fn the_guardian_text_is_never_markup() {
    let (app, _, event) = start_with_event(json!({})).await;
    let name = "\"><b>%{name}";
    let receipt = app
        .sign_form(
            &event,
            json!({"guardianName": name, "participantName": name}),
        )
        .await;

    let response = get_copy(&app, &receipt).await;

    response.assert_contains(&["Signature of &#34;&#62;&#60;b&#62;%{name}"]);
    assert!(!response.text().contains("<b>"));
}

#[tokio::test]
async fn the_copy_is_never_cached() {
    let (app, _, event) = start_with_event(json!({})).await;
    let receipt = app.sign_form(&event, json!({})).await;

    assert_eq!(
        get_copy(&app, &receipt)
            .await
            .assert_status(200)
            .header("cache-control"),
        "no-store"
    );
}

#[tokio::test]
async fn the_receipt_number_is_not_a_receipt_token() {
    let (app, _, event) = start_with_event(json!({})).await;
    let receipt = app.sign_form(&event, json!({})).await;

    let path = format!("/r/{}", get_string(&receipt, "receiptNo"));
    app.get(&path).send().await.assert_status(404);
}

#[tokio::test]
async fn the_copy_of_a_deleted_event_is_not_found() {
    let (app, user, event) = start_with_event(json!({})).await;
    let receipt = app.sign_form(&event, json!({})).await;
    app.delete_event(&user, &event).await;

    get_copy(&app, &receipt)
        .await
        .assert_status(404)
        .assert_contains(&["<h1>Page not found</h1>"]);
}
