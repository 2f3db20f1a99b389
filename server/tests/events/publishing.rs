use podeir_server::error::ApiResult;
use podeir_server::events::{self, Event};
use podeir_server::text::EventCode;
use serde_json::json;

use crate::support::{TestApp, TestUser, get_string};
use crate::{assert_fields, start_with_open_event, start_with_organizer};

/// Publishes a new draft with a generator that repeats `codes`.
async fn publish_with_codes(
    app: &TestApp,
    user: &TestUser,
    codes: &'static [&'static str],
) -> ApiResult<Event> {
    let draft = app.create_draft(user, json!({})).await;
    let event_id = serde_json::from_value(draft["id"].clone()).unwrap();
    let mut codes = codes.iter().cycle();
    let generate_code = move || codes.next().unwrap().parse().unwrap();
    events::publish_event(&app.state, user.id, event_id, generate_code).await
}

#[tokio::test]
async fn acceptance_check_2_publishing_opens_the_event_with_a_code_and_a_link() {
    let (_, _, event) = start_with_open_event().await;

    let code = get_string(&event, "code");
    assert_eq!(code.parse::<EventCode>().unwrap().as_str(), code);
    let link = format!("http://podeir.test/e/{code}");
    assert_fields(
        &event,
        json!({"status": "open", "publicUrl": link, "acceptingResponses": true}),
    );
}

#[tokio::test]
async fn acceptance_check_3_an_end_before_the_start_is_not_published() {
    let (app, organizer) = start_with_organizer().await;
    let draft = app
        .create_draft(&organizer, json!({"endTime": "08:00"}))
        .await;

    let reply = app.post_event_action(&organizer, &draft, "publish").await;

    reply.assert_field_error("endTime", "end_not_after_start");
    assert_eq!(app.reload_event(&organizer, &draft).await, draft);
}

#[tokio::test]
async fn an_end_equal_to_the_start_is_not_published() {
    let (app, organizer) = start_with_organizer().await;
    let draft = app
        .create_draft(&organizer, json!({"endTime": "09:00"}))
        .await;

    let reply = app.post_event_action(&organizer, &draft, "publish").await;

    reply.assert_field_error("endTime", "end_not_after_start");
}

#[tokio::test]
async fn publishing_names_every_missing_field() {
    let (app, organizer) = start_with_organizer().await;
    let blank =
        json!({"title": " ", "description": "\n", "date": null, "startTime": null, "location": ""});
    let draft = app.create_draft(&organizer, blank).await;

    let reply = app.post_event_action(&organizer, &draft, "publish").await;

    let expected = json!({
        "title": "required", "description": "required", "date": "required",
        "startTime": "required", "location": "required",
    });
    assert_eq!(reply.assert_status(422).json()["fieldErrors"], expected);
}

#[tokio::test]
async fn a_waiver_needs_neither_terms_nor_an_end_time() {
    let (app, organizer) = start_with_organizer().await;
    let waiver = json!({"kind": "waiver", "description": "", "endTime": null});

    let event = app.publish_event(&organizer, waiver).await;

    assert_eq!(event["status"], "open");
}

#[tokio::test]
async fn a_deadline_late_on_the_event_day_publishes_although_utc_is_a_day_ahead() {
    let (app, organizer) = start_with_organizer().await;
    let deadline = json!({"deadline": "2027-05-14T23:00:00-03:00"});

    let event = app.publish_event(&organizer, deadline).await;

    assert_eq!(event["deadline"], "2027-05-15T02:00:00Z");
}

#[tokio::test]
async fn a_deadline_on_the_next_day_in_the_event_zone_is_not_published() {
    let (app, organizer) = start_with_organizer().await;
    let input = json!({"timeZone": "Asia/Tokyo", "deadline": "2027-05-14T15:00:00Z"});
    let draft = app.create_draft(&organizer, input).await;

    let reply = app.post_event_action(&organizer, &draft, "publish").await;

    reply.assert_field_error("deadline", "deadline_after_event");
}

#[tokio::test]
async fn a_code_collision_is_retried() {
    let (app, organizer) = start_with_organizer().await;
    publish_with_codes(&app, &organizer, &["K7P2QX"])
        .await
        .unwrap();

    let event = publish_with_codes(&app, &organizer, &["K7P2QX", "K7P2QX", "W4MT9B"]).await;

    assert_eq!(event.unwrap().record.code.unwrap().as_str(), "W4MT9B");
}

#[tokio::test]
async fn endless_code_collisions_fail_instead_of_blocking_the_writer() {
    let (app, organizer) = start_with_organizer().await;
    publish_with_codes(&app, &organizer, &["K7P2QX"])
        .await
        .unwrap();

    let result = publish_with_codes(&app, &organizer, &["K7P2QX"]).await;

    assert_eq!(result.unwrap_err().status(), 500);
}

#[tokio::test]
async fn repeating_a_status_change_changes_nothing() {
    let (app, organizer) = start_with_organizer().await;
    let draft = app.create_draft(&organizer, json!({})).await;

    for (action, expected_status) in [("publish", "open"), ("close", "closed"), ("reopen", "open")]
    {
        let first = app
            .post_event_action(&organizer, &draft, action)
            .await
            .json();
        app.clock.advance(chrono::TimeDelta::minutes(1));
        let second = app.post_event_action(&organizer, &draft, action).await;

        assert_eq!(first["status"], expected_status);
        assert_eq!(second.assert_status(200).json(), first);
    }
}

#[tokio::test]
async fn publishing_again_does_not_reopen_a_closed_event() {
    let (app, organizer, event) = start_with_open_event().await;
    app.post_event_action(&organizer, &event, "close")
        .await
        .assert_status(200);

    let reply = app.post_event_action(&organizer, &event, "publish").await;

    assert_eq!(reply.json()["status"], "closed");
}

#[tokio::test]
async fn a_draft_can_be_neither_closed_nor_reopened() {
    let (app, organizer) = start_with_organizer().await;
    let draft = app.create_draft(&organizer, json!({})).await;

    for action in ["close", "reopen"] {
        let reply = app.post_event_action(&organizer, &draft, action).await;
        reply.assert_field_error("status", "invalid_state");
    }
}

#[tokio::test]
async fn reopening_past_the_deadline_accepts_no_responses() {
    let (app, organizer) = start_with_organizer().await;
    let event = app
        .publish_event(&organizer, json!({"deadline": "2027-05-04T12:00:00Z"}))
        .await;
    app.post_event_action(&organizer, &event, "close")
        .await
        .assert_status(200);
    app.clock.set("2027-05-05T12:00:00Z");

    let reply = app.post_event_action(&organizer, &event, "reopen").await;

    assert_fields(
        &reply.json(),
        json!({"status": "open", "acceptingResponses": false}),
    );
}
