//! What one account can store.

use futures_util::{StreamExt, stream};
use serde_json::json;

use crate::support::build_event_input;
use crate::{start_with_open_event, start_with_organizer};

#[tokio::test]
async fn an_account_with_1000_events_adds_another_only_after_a_deletion() {
    let (app, organizer) = start_with_organizer().await;
    let creations = stream::iter(0..1000).map(|_| app.create_draft(&organizer, json!({})));
    let drafts: Vec<_> = creations.buffered(30).collect().await;

    let creation = app.post("/events").bearer(&organizer.token);
    let creation = creation.json(&build_event_input(json!({}))).send().await;
    creation.assert_field_error("eventCount", "limit_reached");
    app.post_event_action(&organizer, &drafts[0], "duplicate")
        .await
        .assert_field_error("eventCount", "limit_reached");

    app.delete_event(&organizer, &drafts[1]).await;
    app.post_event_action(&organizer, &drafts[0], "duplicate")
        .await
        .assert_status(201);
}

#[tokio::test]
async fn an_event_with_200_terms_versions_takes_only_edits_that_keep_its_terms() {
    let (app, organizer, mut event) = start_with_open_event().await;
    for version in 2..=200 {
        let changes = json!({"location": format!("Portão {version}")});
        let response = app.put_event(&organizer, &event, changes).await;
        event = response.assert_status(200).json();
    }

    app.put_event(&organizer, &event, json!({"location": "Portaria"}))
        .await
        .assert_field_error("termsVersion", "limit_reached");
    app.put_event(&organizer, &event, json!({"expectedCount": 30}))
        .await
        .assert_status(200);
}
