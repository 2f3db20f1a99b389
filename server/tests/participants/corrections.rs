//! A guardian's correction, after the organizer has split, linked or renamed something.

use serde_json::{Value, json};

use crate::support::trip::{CAR, Trip, list_field_values};
use crate::support::{get_receipt_token, get_string, merge_json};

const OTHER_PHONE: &str = "1134567890";

/// Signs for Ana Souza of 5º B and returns the receipt.
async fn sign_for_ana(trip: &Trip, overrides: Value) -> Value {
    let child = json!({"participantName": "Ana Souza", "className": "5º B"});
    let event = trip.get_json("").await;
    trip.app
        .sign_form(&event, merge_json(&child, overrides))
        .await
}

async fn correct_response(trip: &Trip, receipt: &Value, overrides: Value) -> Value {
    let token = json!({"replacesReceiptToken": get_receipt_token(receipt)});
    sign_for_ana(trip, merge_json(&token, overrides)).await
}

async fn split_response(trip: &Trip, receipt: &Value) {
    trip.post_to_response(get_string(receipt, "id"), "split", json!({}))
        .await
        .assert_status(204);
}

async fn list_response_ids(trip: &Trip, receipt: &Value) -> Value {
    trip.get_participant(get_string(receipt, "id")).await["responseIds"].take()
}

#[tokio::test]
async fn a_correction_keeps_two_children_with_one_name_and_phone_apart() {
    let trip = Trip::publish().await;
    let first = sign_for_ana(&trip, json!({})).await;
    let second = sign_for_ana(&trip, json!({})).await;
    split_response(&trip, &second).await;

    for receipt in [first, second] {
        correct_response(&trip, &receipt, json!({})).await;
        assert_eq!(trip.get_json("").await["participantCount"], 2);
    }
}

#[tokio::test]
async fn a_split_holds_although_it_leaves_a_corrected_response_behind() {
    let trip = Trip::publish().await;
    let family = json!({"guardianPhone": OTHER_PHONE});
    trip.authorize("Ana Souza").await;
    let first = sign_for_ana(&trip, family.clone()).await;
    let correction = correct_response(&trip, &first, family.clone()).await;
    split_response(&trip, &correction).await;

    let later = sign_for_ana(&trip, family).await;

    assert_eq!(
        list_response_ids(&trip, &later).await,
        json!([later["id"], correction["id"]])
    );
}

#[tokio::test]
async fn after_a_mistaken_merge_is_split_another_guardians_decline_reaches_the_right_child() {
    let trip = Trip::publish().await;
    let other_child_id = trip.authorize("Ana Lima").await;
    let correction =
        correct_response(&trip, &sign_for_ana(&trip, json!({})).await, json!({})).await;
    let source = trip.get_participant(get_string(&correction, "id")).await;
    let path = trip.build_participant_path(&other_child_id, "merge").await;
    trip.post(&path, json!({"sourceParticipantId": source["id"]}))
        .await
        .assert_status(204);
    split_response(&trip, &correction).await;

    sign_for_ana(
        &trip,
        json!({"guardianPhone": OTHER_PHONE, "authorized": false}),
    )
    .await;

    let participants = trip.list_participants().await;
    assert_eq!(
        list_field_values(&participants, "participantName"),
        ["Ana Lima", "Ana Souza"]
    );
    assert_eq!(
        list_field_values(&participants, "consentStatus"),
        ["authorized", "conflict"]
    );
}

#[tokio::test]
async fn a_correction_after_a_class_is_renamed_conflicts_with_the_other_guardians_transport() {
    let trip = Trip::publish().await;
    sign_for_ana(&trip, json!({"guardianPhone": OTHER_PHONE})).await;
    let receipt = sign_for_ana(&trip, json!({})).await;
    trip.edit(json!({"classes": ["4A", "Quinto B"]})).await;

    correct_response(
        &trip,
        &receipt,
        json!({"className": "Quinto B", "transport": CAR}),
    )
    .await;

    assert_eq!(
        list_field_values(&trip.list_participants().await, "conflictKind"),
        ["transport"]
    );
}

#[tokio::test]
async fn a_correction_that_names_another_child_leaves_its_participant() {
    for change in [
        json!({"participantName": "Pedro Souza"}),
        json!({"className": "4A"}),
    ] {
        let trip = Trip::publish().await;
        sign_for_ana(&trip, json!({"guardianPhone": OTHER_PHONE})).await;
        let receipt = sign_for_ana(&trip, json!({})).await;

        let correction = correct_response(&trip, &receipt, change).await;

        assert_eq!(
            list_response_ids(&trip, &correction).await,
            json!([correction["id"]])
        );
    }
}
