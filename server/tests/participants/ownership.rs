use axum::http::Method;
use serde_json::json;

use crate::support::get_string;
use crate::support::trip::Trip;

#[tokio::test]
async fn another_organizer_gets_404_from_every_route() {
    let trip = Trip::publish().await;
    let entries = trip.paste_roster("Ana Souza").await;
    let response_id = trip.authorize("Ana Souza").await;
    let source = trip
        .get_participant(&trip.authorize("João Lima").await)
        .await;
    let event = format!("/events/{}", trip.id);
    let participant = format!(
        "{event}/participants/{}",
        get_string(&trip.get_participant(&response_id).await, "id")
    );
    let other_organizer = trip.app.sign_in("other@example.com").await;

    for (method, path, body) in [
        (Method::GET, format!("{event}/participants"), json!({})),
        (Method::GET, format!("{event}/roster"), json!({})),
        (Method::GET, format!("{event}/signed-forms"), json!({})),
        (Method::GET, format!("{event}/responses.csv"), json!({})),
        (
            Method::PUT,
            format!("{event}/roster"),
            json!({"entries": []}),
        ),
        (
            Method::POST,
            format!("{event}/roster/entries"),
            json!({"entries": []}),
        ),
        (
            Method::DELETE,
            format!("{event}/roster/entries/{}", get_string(&entries[0], "id")),
            json!({}),
        ),
        (
            Method::POST,
            format!("{participant}/dismissed-suggestions"),
            json!({"rosterEntryIds": [entries[0]["id"]]}),
        ),
        (
            Method::POST,
            format!("{event}/roster/preview"),
            json!({"text": "Ana"}),
        ),
        (
            Method::PUT,
            format!("{participant}/selection"),
            json!({"responseId": response_id}),
        ),
        (
            Method::POST,
            format!("{participant}/merge"),
            json!({"sourceParticipantId": source["id"]}),
        ),
        (
            Method::PUT,
            format!("{participant}/roster-entry"),
            json!({"rosterEntryId": entries[0]["id"]}),
        ),
        (
            Method::POST,
            format!("/responses/{response_id}/split"),
            json!({}),
        ),
    ] {
        let request = trip
            .app
            .request(method, &path)
            .bearer(&other_organizer.token);
        assert_eq!(request.json(&body).send().await.status, 404, "{path}");
    }
}

#[tokio::test]
async fn a_participant_is_not_reachable_through_another_event() {
    let mut trip = Trip::publish().await;
    let response_id = trip.authorize("Ana Souza").await;
    let path = trip.build_participant_path(&response_id, "selection").await;
    trip.switch_to_duplicate().await;
    trip.put(&path, json!({"responseId": null}))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn response_ids_of_another_event_return_no_signed_form() {
    let mut trip = Trip::publish().await;
    let response_id = trip.authorize("Ana Souza").await;
    trip.switch_to_duplicate().await;
    let page = trip
        .get_json(&format!("/signed-forms?responseIds={response_id}"))
        .await;
    assert_eq!(page["responses"], json!([]));
}
