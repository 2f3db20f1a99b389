use podeir_server::events::erase_deleted_events;

use crate::support::TestApp;
use crate::support::trip::Trip;

#[tokio::test]
async fn a_saved_name_is_the_one_that_families_see() {
    let trip = Trip::publish().await;
    trip.submit_form("/account/settings", &[("display_name", "Prof.ª Helena")])
        .await
        .assert_status(303);
    let public_event = trip
        .app
        .get(&format!("/public/events/{}", trip.code))
        .send()
        .await;
    assert_eq!(public_event.json()["organizerName"], "Prof.ª Helena");
}

#[tokio::test]
async fn a_name_that_is_too_short_is_refused() {
    let trip = Trip::publish().await;
    let response = trip
        .submit_form("/account/settings", &[("display_name", "H")])
        .await;
    response
        .assert_status(422)
        .assert_contains(&["Use 2 to 100 characters"]);
}

#[tokio::test]
async fn the_deletion_page_explains_itself_without_a_session() {
    let response = TestApp::start().await.get("/account/delete").send().await;
    response.assert_status(200).assert_contains(&[
        "O que será excluído",
        "/account/sign-in?next=/account/delete",
    ]);
}

#[tokio::test]
async fn deleting_the_account_removes_its_events_and_its_cookie() {
    let trip = Trip::publish().await;
    let response = trip
        .submit_form(
            "/account/delete",
            &[("confirmation_email", "Helena@example.com ")],
        )
        .await;
    response.assert_redirect("/account/deleted");
    assert!(response.get_cookie("podeir_session").contains("Max-Age=0"));
    erase_deleted_events(&trip.app.state).await.unwrap();
    assert_eq!(trip.app.count_rows("events").await, 0);
}

#[tokio::test]
async fn another_address_deletes_nothing() {
    let trip = Trip::publish().await;
    let response = trip
        .submit_form(
            "/account/delete",
            &[("confirmation_email", "other@example.com")],
        )
        .await;
    response
        .assert_status(422)
        .assert_contains(&["This is not the account’s e-mail"]);
    assert_eq!(trip.app.count_rows("events").await, 1);
}
