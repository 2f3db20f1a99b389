use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestUser, build_event_path, merge_json};
use crate::{assert_fields, collect_field, start_with_open_event, start_with_organizer};

async fn list_terms_versions(app: &TestApp, user: &TestUser, event: &Value) -> Vec<Value> {
    let request = app.get(&build_event_path(event, "/terms-versions"));
    let body = request.bearer(&user.token).send().await.json();
    body["termsVersions"].as_array().unwrap().clone()
}

#[tokio::test]
async fn an_edit_replaces_the_fields_and_raises_the_revision() {
    let (app, organizer, event) = start_with_open_event().await;
    app.clock.set("2027-05-04T12:00:00Z");

    app.put_event(&organizer, &event, json!({"endTime": null}))
        .await
        .assert_status(200);

    let expected = json!({"endTime": null, "revision": 2, "updatedAt": "2027-05-04T12:00:00Z"});
    assert_fields(&app.reload_event(&organizer, &event).await, expected);
}

#[tokio::test]
async fn an_edit_cannot_set_the_fields_that_the_server_owns() {
    let (app, organizer, event) = start_with_open_event().await;
    let input =
        json!({"status": "draft", "code": "AAAAA2", "responseCount": 9, "id": Uuid::new_v4()});

    let reply = app.put_event(&organizer, &event, input).await;

    assert_eq!(reply.assert_status(200).json(), event);
}

#[tokio::test]
async fn an_edit_of_a_stale_revision_is_refused() {
    let (app, organizer, event) = start_with_open_event().await;
    app.put_event(&organizer, &event, json!({"title": "Museu"}))
        .await
        .assert_status(200);

    let reply = app
        .put_event(&organizer, &event, json!({"title": "Teatro"}))
        .await;

    reply.assert_error(412, "event_modified");
    assert_eq!(app.reload_event(&organizer, &event).await["title"], "Museu");
}

#[tokio::test]
async fn a_repeated_edit_succeeds_whatever_its_revision() {
    let (app, organizer, event) = start_with_open_event().await;
    let changes = json!({"title": "Museu", "deadline": "2027-05-10T18:00:00.250-03:00"});
    let edited = app
        .put_event(&organizer, &event, changes.clone())
        .await
        .json();

    let reply = app.put_event(&organizer, &event, changes).await;

    assert_eq!(reply.assert_status(200).json(), edited);
}

#[tokio::test]
async fn an_edit_needs_a_revision() {
    let (app, organizer, event) = start_with_open_event().await;

    let reply = app
        .put_event(&organizer, &event, json!({"revision": null}))
        .await;

    reply.assert_field_error("revision", "required");
}

#[tokio::test]
async fn responses_and_status_changes_do_not_raise_the_revision() {
    let (app, organizer, event) = start_with_open_event().await;
    app.sign_form(&event, json!({})).await;

    let closed = app
        .post_event_action(&organizer, &event, "close")
        .await
        .json();

    assert_eq!(closed["revision"], 1);
}

#[tokio::test]
async fn a_published_event_must_keep_satisfying_the_publish_rules() {
    let (app, organizer, event) = start_with_open_event().await;

    let reply = app
        .put_event(&organizer, &event, json!({"location": ""}))
        .await;

    reply.assert_field_error("location", "required");
    assert_eq!(app.reload_event(&organizer, &event).await, event);
}

#[tokio::test]
async fn changing_what_a_signer_agrees_to_stores_a_terms_version() {
    let (app, organizer, mut event) = start_with_open_event().await;
    let question = json!({"id": Uuid::new_v4(), "label": "Alergias", "type": "text", "options": [], "required": false});
    let changes = [
        json!({"kind": "waiver"}),
        json!({"title": "Museu"}),
        json!({"description": "Novos termos."}),
        json!({"date": "2027-05-21"}),
        json!({"startTime": "08:00"}),
        json!({"endTime": "16:00"}),
        json!({"timeZone": "America/Manaus"}),
        json!({"location": "Centro"}),
        json!({"transportOptions": ["Van"]}),
        json!({"questions": [question]}),
    ];

    for (change, expected_version) in changes.into_iter().zip(2..) {
        event = app
            .put_event(&organizer, &event, change.clone())
            .await
            .json();

        assert_eq!(event["termsVersion"], expected_version, "{change}");
        let versions = list_terms_versions(&app, &organizer, &event).await;
        assert_fields(
            versions.last().unwrap(),
            merge_json(&change, json!({"version": expected_version})),
        );
    }
}

#[tokio::test]
async fn changing_classes_count_or_deadline_keeps_the_terms_version() {
    let (app, organizer, event) = start_with_open_event().await;
    let changes =
        json!({"classes": ["6C"], "expectedCount": 30, "deadline": "2027-05-10T12:00:00Z"});

    let reply = app.put_event(&organizer, &event, changes).await;

    assert_fields(&reply.json(), json!({"revision": 2, "termsVersion": 1}));
}

#[tokio::test]
async fn editing_a_draft_stores_no_terms_version() {
    let (app, organizer) = start_with_organizer().await;
    let draft = app.create_draft(&organizer, json!({})).await;
    app.put_event(&organizer, &draft, json!({"title": "Museu"}))
        .await
        .assert_status(200);

    app.post_event_action(&organizer, &draft, "publish")
        .await
        .assert_status(200);

    let versions = list_terms_versions(&app, &organizer, &draft).await;
    assert_eq!(collect_field(&versions, "title"), json!(["Museu"]));
}

#[tokio::test]
async fn an_earlier_response_keeps_the_terms_that_it_was_signed_under() {
    let (app, organizer, event) = start_with_open_event().await;
    app.sign_form(&event, json!({})).await;

    let moved = app
        .put_event(&organizer, &event, json!({"date": "2027-05-21"}))
        .await
        .json();
    app.sign_form(&moved, json!({"participantName": "Ana Souza"}))
        .await;

    let responses = app.list_responses(&organizer, &event).await;
    assert_eq!(collect_field(&responses, "termsVersion"), json!([2, 1]));
    let versions = list_terms_versions(&app, &organizer, &event).await;
    assert_eq!(
        collect_field(&versions, "date"),
        json!(["2027-05-14", "2027-05-21"])
    );
}

#[tokio::test]
async fn a_form_opened_before_the_date_moved_is_accepted_only_for_the_new_terms() {
    let (app, organizer, event) = start_with_open_event().await;
    let submission = app.prepare_submission(&event, json!({})).await;
    app.put_event(&organizer, &event, json!({"date": "2027-05-21"}))
        .await
        .assert_status(200);

    app.post_submission(&event, &submission)
        .await
        .assert_error(412, "terms_changed");

    let reviewed = merge_json(&submission, json!({"termsVersion": 2}));
    app.post_submission(&event, &reviewed)
        .await
        .assert_status(201);
}

#[tokio::test]
async fn a_duplicate_is_a_draft_without_date_deadline_or_responses() {
    let (app, organizer) = start_with_organizer().await;
    let input = json!({"deadline": "2027-05-10T12:00:00Z", "expectedCount": 30});
    let event = app.publish_event(&organizer, input).await;
    app.sign_form(&event, json!({})).await;

    let reply = app.post_event_action(&organizer, &event, "duplicate").await;

    let copy = reply.assert_status(201).json();
    let differences = json!({
        "id": copy["id"], "status": "draft", "code": null, "publicUrl": null, "date": null,
        "deadline": null, "acceptingResponses": false, "responseCount": 0,
    });
    assert_ne!(copy["id"], event["id"]);
    assert_eq!(copy, merge_json(&event, differences));
}

#[tokio::test]
async fn a_retried_duplication_makes_no_second_copy() {
    let (app, organizer, event) = start_with_open_event().await;
    let (path, input) = (
        build_event_path(&event, "/duplicate"),
        json!({"id": Uuid::new_v4()}),
    );

    for _ in 0..2 {
        let reply = app
            .post(&path)
            .bearer(&organizer.token)
            .json(&input)
            .send()
            .await;
        assert_eq!(reply.assert_status(201).json()["id"], input["id"]);
    }
    assert_eq!(app.count_rows("events").await, 2);
}
