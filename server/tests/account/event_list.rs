use serde_json::json;

use crate::support::trip::Trip;

#[tokio::test]
async fn a_new_account_sees_the_empty_state_and_no_other_organizers_event() {
    let mut trip = Trip::publish().await;
    trip.organizer = trip.app.sign_in("new@example.com").await;
    trip.open_page("/account")
        .await
        .assert_contains(&["No events yet"]);
}

#[tokio::test]
async fn events_are_split_into_upcoming_past_and_drafts() {
    let trip = Trip::publish().await;
    trip.app
        .publish_event(
            &trip.organizer,
            json!({"title": "Museum", "date": "2027-04-09"}),
        )
        .await;
    trip.app
        .create_draft(&trip.organizer, json!({"title": "", "date": null}))
        .await;

    assert_eq!(
        trip.open_page("/account").await.list_row_links(),
        ["Zoo trip"]
    );
    assert_eq!(
        trip.open_page("/account?section=past")
            .await
            .list_row_links(),
        ["Museum"]
    );
    assert_eq!(
        trip.open_page("/account?section=drafts")
            .await
            .list_row_links(),
        ["Untitled event"]
    );
}

#[tokio::test]
async fn a_card_counts_against_the_roster_when_no_total_is_expected() {
    let trip = Trip::publish().await;
    trip.paste_roster("Ana Souza\nJoão Lima").await;
    trip.authorize("João Lima").await;
    trip.open_page("/account")
        .await
        .assert_contains(&["1 of 2 answered"]);
}
