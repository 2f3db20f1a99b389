use serde_json::{Value, json};

use crate::support::TestResponse;
use crate::support::trip::{Trip, list_field_values};

async fn dismiss_suggestions(trip: &Trip, response_id: &str, entry_ids: Value) -> TestResponse {
    let path = trip
        .build_participant_path(response_id, "dismissed-suggestions")
        .await;
    trip.post(&path, json!({"rosterEntryIds": entry_ids})).await
}

async fn list_suggested_names(trip: &Trip, response_id: &str) -> Vec<Value> {
    list_field_values(
        &trip.get_participant(response_id).await["rosterSuggestions"],
        "participantName",
    )
}

/// Returns a trip, a response for "Ana Souza", and the id of the entry "Ana Clara de Souza" that
/// was dismissed for it.
async fn dismiss_near_match() -> (Trip, String, Value) {
    let trip = Trip::publish().await;
    let entry_id = trip.paste_roster("Ana Clara de Souza").await[0]["id"].take();
    let response_id = trip.authorize("Ana Souza").await;
    dismiss_suggestions(&trip, &response_id, json!([entry_id]))
        .await
        .assert_status(204);
    (trip, response_id, entry_id)
}

#[tokio::test]
async fn a_dismissed_entry_is_no_longer_suggested() {
    let (trip, response_id, _) = dismiss_near_match().await;
    assert!(list_suggested_names(&trip, &response_id).await.is_empty());
}

#[tokio::test]
async fn a_dismissal_can_be_retried() {
    let (trip, response_id, entry_id) = dismiss_near_match().await;
    dismiss_suggestions(&trip, &response_id, json!([entry_id]))
        .await
        .assert_status(204);
}

#[tokio::test]
async fn after_a_roster_edit_only_the_new_near_name_is_suggested() {
    let (trip, response_id, _) = dismiss_near_match().await;
    trip.paste_roster("ANA CLARA DE SOUZA\nAna Beatriz Souza")
        .await;
    assert_eq!(
        list_suggested_names(&trip, &response_id).await,
        ["Ana Beatriz Souza"]
    );
}

#[tokio::test]
async fn the_childs_own_name_matches_when_it_is_added_later() {
    let (trip, _, _) = dismiss_near_match().await;
    trip.paste_roster("Ana Clara de Souza\nAna Souza").await;
    assert_eq!(trip.list_waiting_names().await, ["Ana Clara de Souza"]);
}

#[tokio::test]
async fn a_dismissed_entry_is_still_suggested_for_another_child() {
    let (trip, _, _) = dismiss_near_match().await;
    let response_id = trip.authorize("Ana Clara").await;
    assert_eq!(
        list_suggested_names(&trip, &response_id).await,
        ["Ana Clara de Souza"]
    );
}

#[tokio::test]
async fn a_dismissed_entry_can_still_be_linked() {
    let (trip, response_id, entry_id) = dismiss_near_match().await;
    trip.link_to_entry(&response_id, &entry_id).await;
    assert!(trip.list_waiting_names().await.is_empty());
}

#[tokio::test]
async fn a_dismissal_holds_after_a_merge_into_another_participant() {
    let (trip, response_id, _) = dismiss_near_match().await;
    let source = trip.get_participant(&response_id).await;
    let path = trip
        .build_participant_path(&trip.authorize("Aninha").await, "merge")
        .await;
    trip.post(&path, json!({"sourceParticipantId": source["id"]}))
        .await
        .assert_status(204);
    assert!(list_suggested_names(&trip, &response_id).await.is_empty());
}

#[tokio::test]
async fn an_entry_that_fits_two_children_goes_to_the_one_that_was_not_dismissed() {
    let trip = Trip::publish().await;
    let entries = trip.paste_roster("João Lima").await;
    let dismissed_id = trip.authorize("João Lima").await;
    let other_id = trip
        .sign_form("João Lima", json!({"className": "4A"}))
        .await;
    dismiss_suggestions(&trip, &dismissed_id, json!([entries[0]["id"]])).await;
    assert_eq!(
        trip.get_participant(&other_id).await["rosterEntryId"],
        entries[0]["id"]
    );
}

#[tokio::test]
async fn removing_the_entry_deletes_its_dismissals() {
    let (trip, _, _) = dismiss_near_match().await;
    trip.paste_roster("").await;
    assert_eq!(trip.app.count_rows("dismissed_suggestions").await, 0);
}

#[tokio::test]
async fn an_entry_of_another_event_is_ignored() {
    let mut trip = Trip::publish().await;
    let response_id = trip.authorize("Ana Souza").await;
    let event_id = trip.id.clone();
    trip.switch_to_duplicate().await;
    let entries = trip.paste_roster("Ana Clara de Souza").await;
    trip.id = event_id;
    dismiss_suggestions(&trip, &response_id, json!([entries[0]["id"]]))
        .await
        .assert_status(204);
    assert_eq!(trip.app.count_rows("dismissed_suggestions").await, 0);
}

#[tokio::test]
async fn more_than_five_entries_are_refused() {
    let (trip, response_id, entry_id) = dismiss_near_match().await;
    dismiss_suggestions(&trip, &response_id, json!(vec![entry_id; 6]))
        .await
        .assert_field_error("rosterEntryIds", "too_many");
}
