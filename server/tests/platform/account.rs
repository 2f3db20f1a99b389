use podeir_server::events::erase_deleted_events;
use serde_json::json;

use crate::sign_in::EMAIL;
use crate::support::{TestApp, get_string};

#[tokio::test]
async fn the_display_name_is_stored_without_extra_spaces() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;

    app.put_display_name(&user, "  Conceição   D'Ávila ")
        .await
        .assert_status(200);

    let account = app.get("/me").bearer(&user.token).send().await.json();
    assert_eq!(account["displayName"], "Conceição D'Ávila");
}

#[tokio::test]
async fn the_display_name_has_2_to_100_characters() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;

    app.put_display_name(&user, &"é".repeat(100))
        .await
        .assert_status(200);
    for (name, expected_code) in [
        (" ", "required"),
        ("é", "too_short"),
        (&"é".repeat(101), "too_long"),
    ] {
        app.put_display_name(&user, name)
            .await
            .assert_field_error("displayName", expected_code);
    }
}

#[tokio::test]
async fn deletion_needs_the_accounts_own_address() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;

    let response = app.delete_account(&user, "ana@example.com").await;

    response.assert_field_error("confirmationEmail", "email_mismatch");
    assert_eq!(app.count_rows("users").await, 1);
}

#[tokio::test]
async fn deletion_ends_every_session() {
    let app = TestApp::start().await;
    let (phone, laptop) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);

    app.delete_account(&phone, " Marta@Example.com")
        .await
        .assert_status(204);

    app.get("/events")
        .bearer(&laptop.token)
        .send()
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn deletion_removes_the_accounts_events_and_no_others() {
    let app = TestApp::start().await;
    let (marta, ana) = (
        app.sign_in(EMAIL).await,
        app.sign_in("ana@example.com").await,
    );
    let deleted_event = app.publish_event(&marta, json!({})).await;
    let kept_event = app.publish_event(&ana, json!({})).await;
    app.sign_form(&deleted_event, json!({})).await;
    app.sign_form(&kept_event, json!({})).await;

    app.delete_account(&marta, EMAIL).await.assert_status(204);

    let path = format!("/public/events/{}", get_string(&deleted_event, "code"));
    app.get(&path).send().await.assert_error(404, "not_found");
    erase_deleted_events(&app.state).await.unwrap();
    assert_eq!(app.count_rows("responses").await, 1);
    assert_eq!(app.list_responses(&ana, &kept_event).await.len(), 1);
}
