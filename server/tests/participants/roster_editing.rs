//! Adding and removing entries without sending the whole roster.

use serde_json::{Value, json};

use crate::support::trip::{Trip, list_field_values};
use crate::support::{TestResponse, get_string};

async fn add_names(trip: &Trip, names: &[&str]) -> TestResponse {
    let entries: Vec<Value> = names
        .iter()
        .map(|name| json!({"participantName": name, "className": "5B"}))
        .collect();
    trip.post("/roster/entries", json!({"entries": entries}))
        .await
}

async fn remove_entry(trip: &Trip, entry: &Value) {
    let path = format!(
        "/events/{}/roster/entries/{}",
        trip.id,
        get_string(entry, "id")
    );
    let request = trip.app.delete(&path).bearer(&trip.organizer.token);
    request.send().await.assert_status(204);
}

async fn list_names(trip: &Trip) -> Vec<Value> {
    list_field_values(
        &trip.get_json("/roster").await["entries"],
        "participantName",
    )
}

#[tokio::test]
async fn concurrent_edits_all_apply() {
    let trip = Trip::publish().await;
    let entries = trip.paste_roster("Ana Souza\nRui Dias").await;
    tokio::join!(
        add_names(&trip, &["Davi Melo"]),
        remove_entry(&trip, &entries[0]),
        add_names(&trip, &["João Lima"]),
    );
    assert_eq!(
        list_names(&trip).await,
        ["Davi Melo", "João Lima", "Rui Dias"]
    );
}

#[tokio::test]
async fn a_stored_name_is_not_added_again_in_another_spelling() {
    let trip = Trip::publish().await;
    let expected = trip.paste_roster("João Lima;5º B").await;
    let reply = add_names(&trip, &["JOAO LIMA"]).await;
    assert_eq!(reply.assert_status(200).json()["entries"], expected);
}

#[tokio::test]
async fn a_namesake_in_another_class_is_added() {
    let trip = Trip::publish().await;
    trip.paste_roster("João Lima;4A").await;
    let roster = add_names(&trip, &["João Lima"]).await.json();
    assert_eq!(
        list_field_values(&roster["entries"], "className"),
        ["4A", "5º B"]
    );
}

#[tokio::test]
async fn two_namesakes_added_together_stay_two_after_a_retry() {
    let trip = Trip::publish().await;
    for _ in 0..2 {
        add_names(&trip, &["João Lima", "João Lima"])
            .await
            .assert_status(200);
    }
    assert_eq!(list_names(&trip).await, ["João Lima", "João Lima"]);
}

#[tokio::test]
async fn adding_keeps_the_links_of_stored_entries() {
    let trip = Trip::publish().await;
    let entries = trip.paste_roster("Ana Clara de Souza").await;
    trip.link_to_entry(&trip.authorize("Ana Souza").await, &entries[0]["id"])
        .await;
    add_names(&trip, &["João Lima"]).await;
    assert_eq!(trip.list_waiting_names().await, ["João Lima"]);
}

#[tokio::test]
async fn an_invalid_added_entry_is_named_by_its_index_in_the_request() {
    let trip = Trip::publish().await;
    trip.paste_roster("Ana Souza\nRui Dias").await;
    add_names(&trip, &["João Lima", " "])
        .await
        .assert_field_error("entries.1.participantName", "required");
}

#[tokio::test]
async fn the_limit_of_2000_counts_stored_and_new_entries_once() {
    let trip = Trip::publish().await;
    let names: Vec<String> = (0..1999)
        .map(|index| format!("Participante {index}"))
        .collect();
    trip.paste_roster(&names.join("\n")).await;
    add_names(&trip, &["João Lima"]).await.assert_status(200);
    add_names(&trip, &["João Lima"]).await.assert_status(200);
    add_names(&trip, &["Davi Melo"])
        .await
        .assert_field_error("entries", "too_many");
}

#[tokio::test]
async fn a_repeated_removal_leaves_the_entrys_namesake() {
    let trip = Trip::publish().await;
    let roster = add_names(&trip, &["João Lima", "João Lima"]).await.json();
    for _ in 0..2 {
        remove_entry(&trip, &roster["entries"][0]).await;
    }
    assert_eq!(trip.get_json("").await["rosterCount"], 1);
}

#[tokio::test]
async fn an_entry_is_not_removed_through_another_event() {
    let mut trip = Trip::publish().await;
    let entries = trip.paste_roster("João Lima").await;
    trip.switch_to_duplicate().await;
    remove_entry(&trip, &entries[0]).await;
    assert_eq!(trip.app.count_rows("roster_entries").await, 2);
}
