use podeir_server::events::erase_deleted_events;
use serde_json::{Value, json};

use crate::support::get_string;
use crate::support::trip::{Trip, list_field_values};

fn build_numbered_names(count: usize) -> Vec<String> {
    (0..count)
        .map(|index| format!("Participante {index}"))
        .collect()
}

#[tokio::test]
async fn a_preview_reports_what_it_understood() {
    let trip = Trip::publish().await;
    let preview = trip
        .post(
            "/roster/preview",
            json!({"text": "Nome;Turma\nJoão Lima;5b\nRui Dias;6C"}),
        )
        .await;
    let expected = json!({
        "entries": [
            {"participantName": "João Lima", "className": "5º B"},
            {"participantName": "Rui Dias", "className": "6C"},
        ],
        "skippedLines": [{"lineNumber": 1, "text": "Nome;Turma", "reason": "header"}],
        "unknownClasses": ["6C"],
    });
    assert_eq!(preview.json(), expected);
}

#[tokio::test]
async fn a_preview_stores_nothing() {
    let trip = Trip::publish().await;
    trip.post("/roster/preview", json!({"text": "João Lima"}))
        .await
        .assert_status(200);
    assert_eq!(trip.get_json("/roster").await, json!({"entries": []}));
}

#[tokio::test]
async fn a_roster_of_2000_names_is_stored_and_counted() {
    let trip = Trip::publish().await;
    trip.paste_roster(&build_numbered_names(2000).join("\n"))
        .await;
    assert_eq!(trip.get_json("").await["rosterCount"], 2000);
}

#[tokio::test]
async fn more_than_2000_names_are_refused() {
    let trip = Trip::publish().await;
    let names = build_numbered_names(2001);
    let entries: Vec<Value> = names
        .iter()
        .map(|name| json!({"participantName": name}))
        .collect();
    trip.post("/roster/preview", json!({"text": names.join("\n")}))
        .await
        .assert_field_error("text", "too_many");
    trip.put("/roster", json!({"entries": entries}))
        .await
        .assert_field_error("entries", "too_many");
}

#[tokio::test]
async fn an_invalid_entry_is_named_by_its_index() {
    let trip = Trip::publish().await;
    let entries = json!([{"participantName": "João Lima"}, {"participantName": " "}]);
    trip.put("/roster", json!({"entries": entries}))
        .await
        .assert_field_error("entries.1.participantName", "required");
}

#[tokio::test]
async fn saving_cleans_names_and_spells_classes_as_the_event_does() {
    let trip = Trip::publish().await;
    let entries = json!([{"participantName": " Zeca  Dias ", "className": "5b"}, {"participantName": "Érica Luz", "className": ""}]);
    trip.put("/roster", json!({"entries": entries}))
        .await
        .assert_status(200);

    let stored = &trip.get_json("/roster").await["entries"];
    assert_eq!(
        list_field_values(stored, "participantName"),
        ["Érica Luz", "Zeca Dias"]
    );
    assert_eq!(
        list_field_values(stored, "className"),
        [Value::Null, json!("5º B")]
    );
}

#[tokio::test]
async fn an_unchanged_entry_keeps_its_link_when_the_list_is_pasted_again() {
    let trip = Trip::publish().await;
    let entries = trip.paste_roster("Ana Clara de Souza\nRui Dias").await;
    trip.link_to_entry(&trip.authorize("Ana Souza").await, &entries[0]["id"])
        .await;
    trip.paste_roster("João Lima\nANA CLARA DE SOUZA").await;
    assert_eq!(trip.list_waiting_names().await, ["João Lima"]);
}

#[tokio::test]
async fn an_empty_list_removes_the_roster_and_keeps_the_participants() {
    let trip = Trip::publish().await;
    let entries = trip.paste_roster("Ana Clara de Souza").await;
    trip.link_to_entry(&trip.authorize("Ana Souza").await, &entries[0]["id"])
        .await;
    trip.paste_roster("").await;
    assert_eq!(trip.get_json("").await["rosterCount"], 0);
    assert_eq!(
        list_field_values(&trip.list_participants().await, "participantName"),
        ["Ana Souza"]
    );
}

#[tokio::test]
async fn a_duplicate_has_its_own_copy_of_the_roster() {
    let mut trip = Trip::publish().await;
    trip.paste_roster("João Lima;5B").await;
    let copy = trip.post("/duplicate", json!({})).await.json();
    trip.paste_roster("").await;

    assert_eq!(copy["rosterCount"], 1);
    trip.id = get_string(&copy, "id").to_owned();
    assert_eq!(trip.list_waiting_names().await, ["João Lima"]);
}

#[tokio::test]
async fn entries_taken_from_another_event_stay_on_that_event_too() {
    let mut trip = Trip::publish().await;
    let copy = trip.post("/duplicate", json!({})).await.json();
    let entries = trip.paste_roster("João Lima").await;

    trip.id = get_string(&copy, "id").to_owned();
    trip.put("/roster", json!({"entries": entries}))
        .await
        .assert_status(200);
    assert_eq!(trip.app.count_rows("roster_entries").await, 2);
}

#[tokio::test]
async fn the_public_event_does_not_reveal_the_roster() {
    let trip = Trip::publish().await;
    let path = format!("/public/events/{}", trip.code);
    let expected = trip.app.get(&path).send().await.assert_status(200).json();
    trip.paste_roster("João Lima").await;
    assert_eq!(trip.app.get(&path).send().await.json(), expected);
}

#[tokio::test]
async fn deleting_the_event_deletes_its_roster_links_and_selections() {
    let trip = Trip::publish().await;
    let entries = trip.paste_roster("Ana Clara de Souza").await;
    let response_id = trip.authorize("Ana Souza").await;
    trip.link_to_entry(&response_id, &entries[0]["id"]).await;
    trip.select_response(&response_id).await;

    let request = trip.app.delete(&format!("/events/{}", trip.id));
    request
        .bearer(&trip.organizer.token)
        .send()
        .await
        .assert_status(204);
    erase_deleted_events(&trip.app.state).await.unwrap();

    for table in ["roster_entries", "roster_links", "response_selections"] {
        assert_eq!(trip.app.count_rows(table).await, 0, "{table}");
    }
}
