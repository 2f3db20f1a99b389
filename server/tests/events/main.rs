//! Events, responses and media, through the real router.

#[path = "../support/mod.rs"]
mod support;

mod counts;
mod deletion;
mod drafts;
mod editing;
mod erasure;
mod evidence;
mod form_rules;
mod listing;
mod media_access;
mod notifications;
mod ownership;
mod paper_answers;
mod public_lookup;
mod publishing;
mod query_plans;
mod races;
mod storage_limits;
mod submission;
mod uploads;
mod voiding;

use serde_json::{Value, json};
use support::{TestApp, TestRequest, TestResponse, TestUser, build_invitation_jpeg, get_string};

const ORGANIZER_EMAIL: &str = "helena@escola.example";
const PARTICIPANT_NAME: &str = "Zuleika Quaresma";

async fn start_with_organizer() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let organizer = app.sign_in(ORGANIZER_EMAIL).await;
    (app, organizer)
}

async fn start_with_open_event() -> (TestApp, TestUser, Value) {
    let (app, organizer) = start_with_organizer().await;
    let event = app.publish_event(&organizer, json!({})).await;
    (app, organizer, event)
}

/// Returns an open event with an invitation and one response for `PARTICIPANT_NAME`.
async fn start_with_signed_event() -> (TestApp, TestUser, Value) {
    let (app, organizer) = start_with_organizer().await;
    let key = upload_invitation(&app, &organizer).await;
    let event = app
        .publish_event(&organizer, json!({"inviteImageKey": key}))
        .await;
    app.sign_form(&event, json!({"participantName": PARTICIPANT_NAME}))
        .await;
    (app, organizer, event)
}

/// Returns the key of a new, unattached invitation.
async fn upload_invitation(app: &TestApp, user: &TestUser) -> Value {
    let response = app
        .post_invitation(user, &build_invitation_jpeg(64, 48))
        .await;
    response.assert_status(201).json()["key"].take()
}

fn get_media(app: &TestApp, key: &Value) -> TestRequest {
    app.get(&format!("/media/{}", key.as_str().unwrap()))
}

async fn get_public_event(app: &TestApp, event: &Value) -> TestResponse {
    let path = format!("/public/events/{}", get_string(event, "code"));
    app.get(&path).send().await
}

/// Returns the array of `field` of each row.
fn collect_field<'a>(rows: impl IntoIterator<Item = &'a Value>, field: &str) -> Value {
    rows.into_iter().map(|row| row[field].clone()).collect()
}

/// Asserts that `actual` has every top-level field of `expected`.
#[track_caller]
fn assert_fields(actual: &Value, expected: Value) {
    for (field, value) in expected.as_object().unwrap() {
        assert_eq!(actual.get(field), Some(value), "field {field} of {actual}");
    }
}
