use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::{TestApp, TestUser};
use crate::{collect_field, start_with_open_event, start_with_organizer};

async fn list_titles(app: &TestApp, user: &TestUser) -> Value {
    let reply = app.get("/events").bearer(&user.token).send().await;
    let body = reply.assert_status(200).json();
    collect_field(body["events"].as_array().unwrap(), "title")
}

#[tokio::test]
async fn acceptance_check_1_a_new_account_sees_no_events() {
    let (app, _, _) = start_with_open_event().await;

    let new_organizer = app.sign_in("rui@escola.example").await;

    assert_eq!(list_titles(&app, &new_organizer).await, json!([]));
}

#[tokio::test]
async fn events_are_listed_upcoming_then_past_then_drafts() {
    let (app, organizer) = start_with_organizer().await;
    for title in ["Older draft", "Newer draft"] {
        app.create_draft(&organizer, json!({"title": title})).await;
        app.clock.advance(TimeDelta::minutes(1));
    }
    for (title, date, start_time) in [
        ("March", "2027-03-01", "09:00"),
        ("June", "2027-06-01", "09:00"),
        ("April", "2027-04-01", "09:00"),
        ("May noon", "2027-05-14", "12:00"),
        ("May morning", "2027-05-14", "08:00"),
    ] {
        let input = json!({"title": title, "date": date, "startTime": start_time});
        app.publish_event(&organizer, input).await;
    }

    let expected = [
        "May morning",
        "May noon",
        "June",
        "April",
        "March",
        "Newer draft",
        "Older draft",
    ];
    assert_eq!(list_titles(&app, &organizer).await, json!(expected));
}

#[tokio::test]
async fn an_event_is_upcoming_until_its_day_ends_in_its_own_zone() {
    let (app, organizer, event) = start_with_open_event().await;

    for (now, expected) in [
        ("2027-05-14T23:59:59-03:00", true),
        ("2027-05-15T00:00:00-03:00", false),
    ] {
        app.clock.set(now);
        assert_eq!(
            app.reload_event(&organizer, &event).await["isUpcoming"],
            expected,
            "{now}"
        );
    }
}

#[tokio::test]
async fn the_date_is_the_same_in_every_zone() {
    let (app, organizer) = start_with_organizer().await;

    for time_zone in ["America/Sao_Paulo", "America/Rio_Branco", "Asia/Tokyo"] {
        let input = json!({"date": "2027-05-09", "timeZone": time_zone});
        let event = app.publish_event(&organizer, input).await;
        assert_eq!(
            app.reload_event(&organizer, &event).await["date"],
            "2027-05-09"
        );
    }
}

#[tokio::test]
async fn responses_are_listed_newest_first_also_within_one_millisecond() {
    let (app, organizer, event) = start_with_open_event().await;
    for name in ["Bruno", "Zeca", "Ana"] {
        app.sign_form(&event, json!({"participantName": name}))
            .await;
    }

    let responses = app.list_responses(&organizer, &event).await;

    assert_eq!(
        collect_field(&responses, "participantName"),
        json!(["Ana", "Zeca", "Bruno"])
    );
}

#[tokio::test]
async fn acceptance_check_7_search_text_finds_a_response_by_name_or_class() {
    let (app, organizer) = start_with_organizer().await;
    let event = app
        .publish_event(&organizer, json!({"classes": ["4A", "5º B"]}))
        .await;
    app.sign_form(
        &event,
        json!({"participantName": "João Lima", "className": "5º B"}),
    )
    .await;
    app.sign_form(
        &event,
        json!({"participantName": "Ana Souza", "className": "4A"}),
    )
    .await;
    let responses = app.list_responses(&organizer, &event).await;

    for query in ["joao", "5b"] {
        let matches = responses
            .iter()
            .filter(|response| response["searchText"].as_str().unwrap().contains(query));
        assert_eq!(
            collect_field(matches, "participantName"),
            json!(["João Lima"])
        );
    }
}
