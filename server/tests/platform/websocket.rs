use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::tungstenite::client::IntoClientRequest;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use crate::sign_in::EMAIL;
use crate::support::{PUBLIC_URL, TestApp, TestUser};

struct Socket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl Socket {
    async fn connect(app: &TestApp, headers: &[(&'static str, &str)]) -> Self {
        let mut request = format!("ws://{}/ws", app.listen().await)
            .into_client_request()
            .unwrap();
        for (name, value) in headers {
            request.headers_mut().insert(*name, value.parse().unwrap());
        }
        Self(connect_async(request).await.unwrap().0)
    }

    async fn connect_with_token(app: &TestApp, token: &str) -> Self {
        let mut socket = Self::connect(app, &[]).await;
        socket.send_json(json!({"token": token})).await;
        socket
    }

    async fn connect_until_ready(app: &TestApp, user: &TestUser) -> Self {
        let mut socket = Self::connect_with_token(app, &user.token).await;
        assert_eq!(socket.receive_json().await, json!({"type": "ready"}));
        socket
    }

    async fn send_json(&mut self, value: Value) {
        self.0.send(Message::text(value.to_string())).await.unwrap();
    }

    async fn receive_json(&mut self) -> Value {
        let message = self.0.next().await.unwrap().unwrap();
        serde_json::from_str(message.to_text().unwrap()).unwrap()
    }

    async fn receive_close_code(&mut self) -> u16 {
        match self.0.next().await {
            Some(Ok(Message::Close(Some(frame)))) => frame.code.into(),
            other => panic!("expected a close frame, received {other:?}"),
        }
    }
}

async fn start_with_user() -> (TestApp, TestUser) {
    let app = TestApp::start_with_config(|config| {
        config.rate_limits.sockets_per_account = 2.try_into().unwrap()
    })
    .await;
    let user = app.sign_in(EMAIL).await;
    (app, user)
}

#[tokio::test]
async fn a_new_response_reaches_every_socket_of_its_organizer() {
    let (app, user) = start_with_user().await;
    let event = app.publish_event(&user, json!({})).await;
    let phone = Socket::connect_until_ready(&app, &user).await;
    let laptop = Socket::connect_until_ready(&app, &user).await;

    let receipt = app.sign_form(&event, json!({})).await;

    for mut socket in [phone, laptop] {
        let message = socket.receive_json().await;
        assert_eq!(message["type"], "response_created");
        assert_eq!(message["response"]["receiptNo"], receipt["receiptNo"]);
    }
}

#[tokio::test]
async fn a_socket_receives_nothing_of_another_account() {
    let (app, user) = start_with_user().await;
    let mut socket = Socket::connect_until_ready(&app, &user).await;
    let other_event = app
        .publish_event(&app.sign_in("ana@example.com").await, json!({}))
        .await;
    app.sign_form(&other_event, json!({})).await;

    let own_event = app.create_draft(&user, json!({})).await;

    assert_eq!(
        socket.receive_json().await,
        json!({"type": "event_changed", "eventId": own_event["id"]})
    );
}

#[tokio::test]
async fn a_ping_is_answered() {
    let (app, user) = start_with_user().await;
    let mut socket = Socket::connect_until_ready(&app, &user).await;

    socket.send_json(json!({"type": "ping"})).await;

    assert_eq!(socket.receive_json().await, json!({"type": "pong"}));
}

#[tokio::test]
async fn an_invalid_token_closes_with_4401() {
    let app = TestApp::start().await;

    assert_eq!(
        Socket::connect_with_token(&app, "invalid")
            .await
            .receive_close_code()
            .await,
        4401
    );
}

#[tokio::test]
async fn an_unavailable_database_closes_with_1013() {
    let (app, user) = start_with_user().await;
    app.state.database.close().await;

    assert_eq!(
        Socket::connect_with_token(&app, &user.token)
            .await
            .receive_close_code()
            .await,
        1013
    );
}

#[tokio::test]
async fn signing_out_closes_the_sockets_of_that_session_only() {
    let (app, phone_user) = start_with_user().await;
    let mut phone = Socket::connect_until_ready(&app, &phone_user).await;
    let laptop_user = app.sign_in(EMAIL).await;
    let mut laptop = Socket::connect_until_ready(&app, &laptop_user).await;

    app.post("/auth/sign-out")
        .bearer(&phone_user.token)
        .send()
        .await;
    app.create_draft(&laptop_user, json!({})).await;

    assert_eq!(phone.receive_close_code().await, 4401);
    assert_eq!(laptop.receive_json().await["type"], "event_changed");
}

#[tokio::test]
async fn deleting_the_account_closes_its_sockets() {
    let (app, user) = start_with_user().await;
    let mut socket = Socket::connect_until_ready(&app, &user).await;

    app.delete_account(&app.sign_in(EMAIL).await, EMAIL).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn a_socket_beyond_the_cap_closes_with_4429() {
    let (app, user) = start_with_user().await;
    let _subscriptions = [app.subscribe(&user), app.subscribe(&user)];

    assert_eq!(
        Socket::connect_with_token(&app, &user.token)
            .await
            .receive_close_code()
            .await,
        4429
    );
}

#[tokio::test]
async fn a_closed_socket_no_longer_counts_toward_the_cap() {
    let (app, user) = start_with_user().await;
    drop([app.subscribe(&user), app.subscribe(&user)]);

    assert_eq!(
        Socket::connect_with_token(&app, &user.token)
            .await
            .receive_json()
            .await["type"],
        "ready"
    );
}

#[tokio::test]
async fn a_socket_that_falls_behind_is_dropped_without_ending_its_session() {
    let (app, user) = start_with_user().await;
    let subscription = app.subscribe(&user);

    for index in 0..=subscription.messages.max_capacity() {
        app.state.hub.notify(user.id, &index);
    }

    assert!(subscription.messages.is_closed());
    assert!(!subscription.is_session_ended());
}

#[tokio::test]
async fn the_cookie_authenticates_a_same_origin_socket() {
    let (app, user) = start_with_user().await;

    let mut socket = Socket::connect(
        &app,
        &[
            ("cookie", &user.build_cookie_header()),
            ("origin", PUBLIC_URL),
        ],
    )
    .await;

    assert_eq!(socket.receive_json().await, json!({"type": "ready"}));
}

#[tokio::test]
async fn the_cookie_does_not_authenticate_a_socket_of_another_origin() {
    let (app, user) = start_with_user().await;
    let mut socket = Socket::connect(
        &app,
        &[
            ("cookie", &user.build_cookie_header()),
            ("origin", "http://other.test"),
        ],
    )
    .await;

    socket.send_json(json!({"type": "ping"})).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}
