use serde_json::json;

use crate::support::trip::Trip;

/// Returns a waiver that was accepted for one child and declined under a similar name, and the id
/// of the acceptance.
async fn publish_waiver() -> (Trip, String) {
    let trip = Trip::publish().await;
    trip.edit(json!({"kind": "waiver"})).await;
    let response_id = trip.authorize("Ana Souza").await;
    trip.decline("Ana Clara Souza").await;
    (trip, response_id)
}

#[tokio::test]
async fn the_card_counts_who_accepted() {
    let (trip, _) = publish_waiver().await;
    trip.open_page("/account")
        .await
        .assert_contains(&["1 accepted"]);
}

#[tokio::test]
async fn the_event_page_words_counts_filters_rows_and_notices_as_a_waiver() {
    let (trip, _) = publish_waiver().await;
    trip.open_event_page("").await.assert_contains(&[
        "<dt>Accepted</dt>",
        "<dt>Not accepted</dt>",
        ">Accepted</option>",
        ">Not accepted</option>",
        ">Accepted</span>",
        ">Not accepted</span>",
        "whose waiver was not accepted",
    ]);
}

#[tokio::test]
async fn a_response_keeps_the_wording_of_the_kind_that_was_signed() {
    let (trip, response_id) = publish_waiver().await;
    trip.edit(json!({"kind": "permission"})).await;
    trip.open_page(&format!("/account/responses/{response_id}"))
        .await
        .assert_contains(&[">Accepted</span>", "Waiver as signed"]);
}
