use serde_json::json;

use crate::support::trip::Trip;

#[tokio::test]
async fn selecting_a_response_notifies_the_organizers_sockets() {
    let trip = Trip::publish().await;
    let response_id = trip.authorize("Ana Souza").await;
    let mut subscription = trip.app.subscribe(&trip.organizer);
    trip.select_response(&response_id).await;
    let message: serde_json::Value =
        serde_json::from_str(&subscription.messages.try_recv().unwrap()).unwrap();
    assert_eq!(
        message,
        json!({"type": "responses_changed", "eventId": trip.id})
    );
}
