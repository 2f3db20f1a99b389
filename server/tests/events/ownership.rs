use serde_json::json;

use crate::start_with_open_event;
use crate::support::{build_event_input, build_event_path, build_form};

#[tokio::test]
async fn another_organizer_finds_no_event_and_changes_nothing() {
    let (app, organizer, event) = start_with_open_event().await;
    let other = app.sign_in("rui@escola.example").await;

    let mut replies = vec![
        app.put_event(&other, &event, json!({"title": "Museu"}))
            .await,
        app.put_event(&other, &event, json!({"title": "M"})).await,
        app.post_paper_answer(&other, &event, &build_form(json!({})))
            .await,
        app.delete_event(&other, &event).await,
    ];
    for action in ["publish", "close", "reopen", "duplicate"] {
        replies.push(app.post_event_action(&other, &event, action).await);
    }
    for suffix in ["", "/responses", "/terms-versions"] {
        replies.push(
            app.get(&build_event_path(&event, suffix))
                .bearer(&other.token)
                .send()
                .await,
        );
    }

    for reply in replies {
        reply.assert_error(404, "not_found");
    }
    assert_eq!(app.reload_event(&organizer, &event).await, event);
}

#[tokio::test]
async fn another_organizer_can_neither_void_nor_erase_a_response() {
    let (app, organizer, event) = start_with_open_event().await;
    let other = app.sign_in("rui@escola.example").await;
    let receipt = app.sign_form(&event, json!({})).await;

    app.void_response(&other, &receipt, "Repetida")
        .await
        .assert_status(404);
    app.void_response(&organizer, &receipt, "Repetida")
        .await
        .assert_status(200);
    app.erase_response(&other, &receipt)
        .await
        .assert_status(404);
}

#[tokio::test]
async fn another_organizer_cannot_take_over_an_event_by_reusing_its_id() {
    let (app, organizer, event) = start_with_open_event().await;
    let other = app.sign_in("rui@escola.example").await;
    let own_draft = app.create_draft(&other, json!({})).await;
    let input = build_event_input(json!({"id": event["id"], "title": "Museu"}));

    for path in [
        "/events".to_owned(),
        build_event_path(&own_draft, "/duplicate"),
    ] {
        let reply = app
            .post(&path)
            .bearer(&other.token)
            .json(&input)
            .send()
            .await;
        reply.assert_field_error("id", "duplicate");
    }
    assert_eq!(app.reload_event(&organizer, &event).await, event);
}
