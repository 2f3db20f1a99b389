use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::trip::{Trip, list_field_values};

async fn list_suggestions(trip: &Trip, response_id: &str, field: &str) -> Vec<Value> {
    list_field_values(
        &trip.get_participant(response_id).await["rosterSuggestions"],
        field,
    )
}

/// Returns a trip whose only entry is "Ana Clara de Souza", and a response linked to it.
async fn link_near_match() -> (Trip, String) {
    let trip = Trip::publish().await;
    let entries = trip.paste_roster("Ana Clara de Souza").await;
    let response_id = trip.authorize("Ana Souza").await;
    trip.link_to_entry(&response_id, &entries[0]["id"]).await;
    (trip, response_id)
}

#[tokio::test]
async fn a_response_matches_by_normalized_name_and_class() {
    let trip = Trip::publish().await;
    trip.paste_roster("JOAO LIMA;5B\nJOAO LIMA;4A").await;
    trip.authorize("João Lima").await;

    let list = trip.get_json("/participants").await;
    assert_eq!(
        list_field_values(&list["unansweredRosterEntries"], "className"),
        ["4A"]
    );
    assert_eq!(
        list_field_values(&list["participants"], "participantName"),
        ["João Lima"]
    );
}

#[tokio::test]
async fn a_roster_without_classes_matches_responses_given_before_it() {
    let trip = Trip::publish().await;
    trip.authorize("João Lima").await;
    trip.paste_roster("João Lima\nRui Dias").await;
    assert_eq!(trip.list_waiting_names().await, ["Rui Dias"]);
}

#[tokio::test]
async fn a_near_match_is_suggested_and_not_assumed() {
    let trip = Trip::publish().await;
    trip.paste_roster("Alice Souza\nAna Clara de Souza").await;
    let response_id = trip.authorize("Ana Souza").await;
    assert_eq!(
        list_suggestions(&trip, &response_id, "participantName").await,
        ["Ana Clara de Souza"]
    );
    assert_eq!(
        trip.list_waiting_names().await,
        ["Alice Souza", "Ana Clara de Souza"]
    );
}

#[tokio::test]
async fn a_name_that_fits_two_entries_shows_both() {
    let trip = Trip::publish().await;
    trip.paste_roster("Ana Beatriz Souza\nAna Clara de Souza")
        .await;
    let response_id = trip.authorize("Ana Souza").await;
    assert_eq!(
        list_suggestions(&trip, &response_id, "participantName").await,
        ["Ana Beatriz Souza", "Ana Clara de Souza"]
    );
}

#[tokio::test]
async fn a_response_without_a_class_shows_the_namesakes_of_every_class() {
    let trip = Trip::publish().await;
    trip.edit(json!({"classes": []})).await;
    trip.paste_roster("João Lima;4A\nJoão Lima;5B").await;
    let response_id = trip
        .sign_form("João Lima", json!({"className": null}))
        .await;
    assert_eq!(
        list_suggestions(&trip, &response_id, "className").await,
        ["4A", "5B"]
    );
}

#[tokio::test]
async fn an_entry_that_fits_two_children_is_given_to_neither() {
    let trip = Trip::publish().await;
    trip.paste_roster("João Lima").await;
    trip.authorize("João Lima").await;
    trip.sign_form("João Lima", json!({"className": "4A"}))
        .await;
    assert_eq!(
        list_field_values(&trip.list_participants().await, "rosterEntryId"),
        [Value::Null, Value::Null]
    );
}

#[tokio::test]
async fn the_same_name_in_another_class_is_suggested_and_confirming_corrects_the_class() {
    let trip = Trip::publish().await;
    trip.paste_roster("João Lima;4A").await;
    let response_id = trip.authorize("João Lima").await;
    trip.link_to_entry(
        &response_id,
        &list_suggestions(&trip, &response_id, "id").await[0],
    )
    .await;
    assert_eq!(trip.get_participant(&response_id).await["className"], "4A");
}

#[tokio::test]
async fn a_confirmed_match_is_listed_under_the_rosters_name() {
    let (trip, response_id) = link_near_match().await;
    assert_eq!(
        trip.get_participant(&response_id).await["participantName"],
        "Ana Clara de Souza"
    );
    assert!(trip.list_waiting_names().await.is_empty());
}

#[tokio::test]
async fn a_link_holds_for_a_later_response_spelled_like_the_entry() {
    let (trip, response_id) = link_near_match().await;
    trip.decline("Ana Clara de Souza").await;
    assert_eq!(
        trip.get_participant(&response_id).await["consentStatus"],
        "conflict"
    );
}

#[tokio::test]
async fn a_link_holds_although_a_void_response_was_spelled_like_the_entry() {
    let trip = Trip::publish().await;
    let entries = trip.paste_roster("Ana Clara de Souza").await;
    trip.void(&trip.authorize("Ana Clara de Souza").await).await;
    trip.link_to_entry(&trip.authorize("Ana Souza").await, &entries[0]["id"])
        .await;
    trip.decline("Ana Clara de Souza").await;
    assert_eq!(
        list_field_values(&trip.list_participants().await, "consentStatus"),
        ["conflict"]
    );
}

#[tokio::test]
async fn confirming_an_answered_entry_makes_its_responses_one_participant() {
    let trip = Trip::publish().await;
    trip.paste_roster("Ana Clara de Souza").await;
    trip.authorize("Ana Clara de Souza").await;
    let response_id = trip.decline("Ana Souza").await;
    trip.link_to_entry(
        &response_id,
        &list_suggestions(&trip, &response_id, "id").await[0],
    )
    .await;
    assert_eq!(
        list_field_values(&trip.list_participants().await, "consentStatus"),
        ["conflict"]
    );
}

#[tokio::test]
async fn voiding_a_linked_response_puts_the_entry_back_on_the_waiting_list() {
    let (trip, response_id) = link_near_match().await;
    trip.void(&response_id).await;
    assert_eq!(trip.list_waiting_names().await, ["Ana Clara de Souza"]);
}

#[tokio::test]
async fn an_exact_match_can_be_unlinked() {
    let trip = Trip::publish().await;
    trip.paste_roster("João Lima").await;
    trip.link_to_entry(&trip.authorize("João Lima").await, &Value::Null)
        .await;
    assert_eq!(trip.list_waiting_names().await, ["João Lima"]);
}

#[tokio::test]
async fn an_unknown_entry_cannot_be_linked() {
    let (trip, response_id) = link_near_match().await;
    let path = trip
        .build_participant_path(&response_id, "roster-entry")
        .await;
    trip.put(&path, json!({"rosterEntryId": Uuid::new_v4()}))
        .await
        .assert_field_error("rosterEntryId", "not_an_option");
}

#[tokio::test]
async fn a_paper_answer_for_an_answered_entry_joins_its_participant() {
    let (trip, response_id) = link_near_match().await;
    let entry_id = trip.get_participant(&response_id).await["rosterEntryId"].take();
    let paper = json!({"rosterEntryId": entry_id, "authorized": false});
    trip.record_paper_answer("Aninha", paper)
        .await
        .assert_status(201);

    let row = trip.get_participant(&response_id).await;
    assert_eq!(row["consentStatus"], "conflict");
    assert_eq!(row["hasPaperResponse"], true);
}

#[tokio::test]
async fn paper_answers_for_two_namesakes_are_two_participants() {
    let trip = Trip::publish().await;
    let entry = json!({"participantName": "João Lima", "className": "5B"});
    let roster = trip
        .put("/roster", json!({"entries": [entry, entry]}))
        .await
        .json();
    for entry_id in list_field_values(&roster["entries"], "id") {
        trip.record_paper_answer("João Lima", json!({"rosterEntryId": entry_id}))
            .await
            .assert_status(201);
    }
    assert_eq!(trip.get_json("").await["participantCount"], 2);
    assert!(trip.list_waiting_names().await.is_empty());
}
