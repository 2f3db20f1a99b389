use serde_json::json;

use crate::support::TestResponse;
use crate::support::trip::{Trip, list_field_values};

/// Merges the participant of `source_response_id` into that of `target_response_id`.
async fn merge_participants(
    trip: &Trip,
    target_response_id: &str,
    source_response_id: &str,
) -> TestResponse {
    let path = trip
        .build_participant_path(target_response_id, "merge")
        .await;
    let source = trip.get_participant(source_response_id).await;
    trip.post(&path, json!({"sourceParticipantId": source["id"]}))
        .await
}

async fn split_response(trip: &Trip, response_id: &str) -> TestResponse {
    trip.post_to_response(response_id, "split", json!({})).await
}

#[tokio::test]
async fn merging_two_spellings_exposes_their_conflict() {
    let trip = Trip::publish().await;
    let target_id = trip.authorize("Ana Souza").await;
    let source_id = trip.decline("Ana Clara de Souza").await;
    merge_participants(&trip, &target_id, &source_id)
        .await
        .assert_status(204);

    let participants = trip.list_participants().await;
    assert_eq!(
        list_field_values(&participants, "participantName"),
        ["Ana Clara de Souza"]
    );
    assert_eq!(
        list_field_values(&participants, "consentStatus"),
        ["conflict"]
    );
    assert_eq!(trip.get_json("").await["participantCount"], 1);
}

#[tokio::test]
async fn a_merge_holds_for_later_responses() {
    let trip = Trip::publish().await;
    let target_id = trip.authorize("Ana Clara de Souza").await;
    merge_participants(&trip, &target_id, &trip.authorize("Ana Souza").await)
        .await
        .assert_status(204);
    let later_id = trip.authorize("Ana Souza").await;
    assert_eq!(
        trip.get_participant(&target_id).await["responseIds"][0],
        later_id
    );
}

#[tokio::test]
async fn a_merge_ends_the_targets_selection() {
    let trip = Trip::publish().await;
    let target_id = trip.authorize("Ana Clara de Souza").await;
    trip.select_response(&target_id).await;
    merge_participants(&trip, &target_id, &trip.decline("Ana Souza").await)
        .await
        .assert_status(204);
    assert_eq!(
        trip.get_participant(&target_id).await["consentStatus"],
        "conflict"
    );
}

#[tokio::test]
async fn a_merge_keeps_the_sources_roster_link() {
    let trip = Trip::publish().await;
    let entries = trip.paste_roster("Ana Clara de Souza").await;
    let source_id = trip.authorize("Ana Souza").await;
    trip.link_to_entry(&source_id, &entries[0]["id"]).await;
    let target_id = trip.authorize("Aninha").await;
    merge_participants(&trip, &target_id, &source_id)
        .await
        .assert_status(204);
    assert_eq!(
        trip.get_participant(&target_id).await["rosterEntryId"],
        entries[0]["id"]
    );
}

#[tokio::test]
async fn a_participant_cannot_be_merged_into_itself() {
    let trip = Trip::publish().await;
    let response_id = trip.authorize("Ana Souza").await;
    merge_participants(&trip, &response_id, &response_id)
        .await
        .assert_field_error("sourceParticipantId", "not_an_option");
}

#[tokio::test]
async fn a_split_separates_two_children_with_one_name() {
    let trip = Trip::publish().await;
    trip.authorize("Ana Souza").await;
    split_response(&trip, &trip.decline("Ana Souza").await)
        .await
        .assert_status(204);

    assert_eq!(
        list_field_values(&trip.list_participants().await, "consentStatus"),
        ["declined", "authorized"]
    );
    assert_eq!(
        list_field_values(
            &trip.get_json("/responses").await["responses"],
            "possibleDuplicate"
        ),
        [false, false]
    );
}

#[tokio::test]
async fn after_a_split_a_later_response_follows_its_guardians_phone() {
    let trip = Trip::publish().await;
    let other_family = json!({"guardianPhone": "1134567890"});
    trip.authorize("Ana Souza").await;
    let split_id = trip.sign_form("Ana Souza", other_family.clone()).await;
    split_response(&trip, &split_id).await.assert_status(204);
    let later_id = trip.sign_form("Ana Souza", other_family).await;
    assert_eq!(
        trip.get_participant(&split_id).await["responseIds"],
        json!([later_id, split_id])
    );
}

#[tokio::test]
async fn splitting_a_participants_only_response_changes_nothing() {
    let trip = Trip::publish().await;
    let response_id = trip.authorize("Ana Souza").await;
    let expected = trip.list_participants().await;
    split_response(&trip, &response_id).await.assert_status(204);
    assert_eq!(trip.list_participants().await, expected);
}

#[tokio::test]
async fn a_void_response_cannot_be_split() {
    let trip = Trip::publish().await;
    let response_id = trip.authorize("Ana Souza").await;
    trip.void(&response_id).await;
    split_response(&trip, &response_id)
        .await
        .assert_field_error("status", "invalid_state");
}
