use serde_json::json;

use crate::support::{build_form, merge_json};
use crate::{assert_fields, start_with_open_event, start_with_organizer};

#[tokio::test]
async fn a_paper_answer_has_no_signature_and_needs_no_phone() {
    let (app, organizer, event) = start_with_open_event().await;

    let reply = app
        .post_paper_answer(
            &organizer,
            &event,
            &build_form(json!({"guardianPhone": ""})),
        )
        .await;

    let response = reply.assert_status(201).json();
    assert_fields(
        &response,
        json!({"source": "paper", "signatureKey": null, "guardianPhone": null}),
    );
    assert_eq!(app.list_responses(&organizer, &event).await, [response]);
}

#[tokio::test]
async fn a_paper_answer_counts_after_closing() {
    let (app, organizer, event) = start_with_open_event().await;
    app.post_event_action(&organizer, &event, "close")
        .await
        .assert_status(200);

    app.post_paper_answer(&organizer, &event, &build_form(json!({})))
        .await
        .assert_status(201);

    assert_eq!(
        app.reload_event(&organizer, &event).await["authorizedCount"],
        1
    );
}

#[tokio::test]
async fn a_paper_answer_for_a_child_who_has_signed_is_a_possible_duplicate() {
    let (app, organizer, event) = start_with_open_event().await;
    app.sign_form(&event, json!({})).await;

    let answer = build_form(json!({"guardianPhone": null}));
    let reply = app.post_paper_answer(&organizer, &event, &answer).await;

    assert_eq!(reply.json()["possibleDuplicate"], true);
}

#[tokio::test]
async fn a_draft_takes_no_paper_answer() {
    let (app, organizer) = start_with_organizer().await;
    let draft = app.create_draft(&organizer, json!({})).await;

    let reply = app
        .post_paper_answer(&organizer, &draft, &build_form(json!({})))
        .await;

    reply.assert_field_error("status", "invalid_state");
}

#[tokio::test]
async fn a_paper_answer_follows_the_form_rules() {
    let (app, organizer, event) = start_with_open_event().await;
    let answer = build_form(json!({"guardianPhone": "98765-4321", "className": "9Z"}));

    let reply = app.post_paper_answer(&organizer, &event, &answer).await;

    let expected = json!({"guardianPhone": "missing_area_code", "className": "not_an_option"});
    assert_eq!(reply.assert_status(422).json()["fieldErrors"], expected);
}

#[tokio::test]
async fn a_replayed_paper_answer_returns_the_same_response() {
    let (app, organizer, event) = start_with_open_event().await;
    let answer = build_form(json!({}));
    let response = app
        .post_paper_answer(&organizer, &event, &answer)
        .await
        .json();

    let replay = app.post_paper_answer(&organizer, &event, &answer).await;

    assert_eq!(replay.assert_status(201).json(), response);
    assert_eq!(app.count_rows("responses").await, 1);
}

#[tokio::test]
async fn the_same_id_with_another_answer_is_refused() {
    let (app, organizer, event) = start_with_open_event().await;
    let answer = build_form(json!({}));
    app.post_paper_answer(&organizer, &event, &answer)
        .await
        .assert_status(201);

    let changed = merge_json(&answer, json!({"authorized": false}));
    let reply = app.post_paper_answer(&organizer, &event, &changed).await;

    reply.assert_field_error("id", "duplicate");
}
