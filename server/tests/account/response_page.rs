use serde_json::json;

use crate::support::trip::{PHOTO_QUESTION_ID, Trip};

fn build_response_path(response_id: &str, suffix: &str) -> String {
    format!("/account/responses/{response_id}{suffix}")
}

#[tokio::test]
async fn a_response_is_shown_with_the_terms_and_questions_that_it_was_signed_under() {
    let trip = Trip::publish().await;
    let response_id = trip
        .sign_form("João Lima", json!({"answers": {PHOTO_QUESTION_ID: "yes"}}))
        .await;
    trip.edit(json!({"description": "New terms.", "questions": []}))
        .await;
    trip.open_page(&build_response_path(&response_id, ""))
        .await
        .assert_contains(&[
            "Signed under earlier terms",
            "I authorize the visit.",
            "<dt>Photos allowed?</dt><dd class=\"multiline\">Yes</dd>",
        ]);
}

#[tokio::test]
async fn a_paper_answer_is_marked_as_recorded_by_the_organizer() {
    let trip = Trip::publish().await;
    let answer = trip
        .record_paper_answer("João Lima", json!({}))
        .await
        .json();
    let response = trip
        .open_page(&build_response_path(answer["id"].as_str().unwrap(), ""))
        .await;
    response.assert_contains(&["Paper, recorded by the organizer"]);
}

#[tokio::test]
async fn voiding_lowers_the_count_and_shows_the_reason() {
    let trip = Trip::publish().await;
    let path = build_response_path(&trip.authorize("João Lima").await, "");
    trip.submit_form(&format!("{path}/void"), &[("reason", "Wrong event")])
        .await
        .assert_redirect(&path);
    assert_eq!(trip.get_json("").await["responseCount"], 0);
    trip.open_page(&path)
        .await
        .assert_contains(&["Wrong event"]);
}

#[tokio::test]
async fn a_reason_that_is_too_long_is_kept_beside_its_error() {
    let trip = Trip::publish().await;
    let path = build_response_path(&trip.authorize("João Lima").await, "/void");
    let reason = "a".repeat(501);
    let response = trip.submit_form(&path, &[("reason", &reason)]).await;
    response
        .assert_status(422)
        .assert_contains(&["in up to 500 characters", &reason]);
}

#[tokio::test]
async fn a_conflict_is_resolved_and_reopened_from_the_response() {
    let trip = Trip::publish().await;
    let authorized_id = trip.authorize("João Lima").await;
    let path = build_response_path(&trip.decline("João Lima").await, "/selection");

    trip.submit_form(&path, &[("response_id", &authorized_id)])
        .await
        .assert_status(303);
    assert_eq!(
        trip.get_participant(&authorized_id).await["consentStatus"],
        "authorized"
    );
    trip.submit_form(&path, &[]).await.assert_status(303);
    assert_eq!(
        trip.get_participant(&authorized_id).await["consentStatus"],
        "conflict"
    );
}
