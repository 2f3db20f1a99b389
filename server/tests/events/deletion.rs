//! What clients see right after a deletion, before the erasure job has run.

use serde_json::json;

use crate::support::build_event_path;
use crate::{ORGANIZER_EMAIL, get_media, get_public_event, start_with_signed_event};

#[tokio::test]
async fn acceptance_check_10_a_deleted_event_leaves_the_list_and_its_code_is_not_found() {
    let (app, organizer, event) = start_with_signed_event().await;

    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);

    let list = app.get("/events").bearer(&organizer.token).send().await;
    assert_eq!(list.json()["events"], json!([]));
    get_public_event(&app, &event)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn the_media_of_a_deleted_event_are_unreachable_at_once() {
    let (app, organizer, event) = start_with_signed_event().await;
    let response = &app.list_responses(&organizer, &event).await[0];

    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);

    for key in [&event["inviteImageKey"], &response["signatureKey"]] {
        get_media(&app, key)
            .bearer(&organizer.token)
            .send()
            .await
            .assert_status(404);
    }
}

#[tokio::test]
async fn every_read_of_a_deleted_event_is_not_found_before_its_erasure() {
    let (app, organizer, event) = start_with_signed_event().await;

    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);

    for suffix in [
        "",
        "/responses",
        "/responses.csv",
        "/participants",
        "/roster",
        "/signed-forms",
        "/terms-versions",
    ] {
        let request = app.get(&build_event_path(&event, suffix));
        let reply = request.bearer(&organizer.token).send().await;
        reply.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn a_response_to_a_deleted_event_cannot_be_voided() {
    let (app, organizer, event) = start_with_signed_event().await;
    let response = &app.list_responses(&organizer, &event).await[0];

    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);

    app.void_response(&organizer, response, "A pedido")
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn a_new_event_with_the_id_of_a_deleted_one_has_none_of_its_responses() {
    let (app, organizer, event) = start_with_signed_event().await;
    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);

    let draft = app
        .create_draft(&organizer, json!({"id": event["id"]}))
        .await;

    assert_eq!(
        app.reload_event(&organizer, &draft).await["responseCount"],
        0
    );
    assert_eq!(app.list_responses(&organizer, &draft).await, [""; 0]);
}

#[tokio::test]
async fn the_link_and_invitation_of_a_deleted_account_are_unreachable_at_once() {
    let (app, organizer, event) = start_with_signed_event().await;

    app.delete_account(&organizer, ORGANIZER_EMAIL)
        .await
        .assert_status(204);

    get_public_event(&app, &event).await.assert_status(404);
    let invitation = get_media(&app, &event["inviteImageKey"]);
    invitation.send().await.assert_status(404);
}
