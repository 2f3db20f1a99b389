//! One socket's protocol: authentication, forwarding and heartbeat.

use std::convert::Infallible;
use std::time::Duration;

use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, close_code};
use axum::extract::{State, WebSocketUpgrade};
use axum::response::Response;
use serde::Deserialize;
use tokio::time::{Instant, interval_at, timeout};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::Subscription;
use crate::auth::{BrowserUser, CurrentUser, sessions};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// A socket that has not answered one ping by the time of the next is closed.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);
/// The largest client message is the token. It is also the read buffer of each socket.
const MAX_MESSAGE_BYTES: usize = 2048;

#[derive(Clone, Copy)]
#[repr(u16)]
enum CloseReason {
    ClientGone = close_code::NORMAL,
    TryAgain = close_code::AGAIN,
    Unauthorized = 4401,
    TooManySockets = 4429,
}

impl From<ApiError> for CloseReason {
    fn from(error: ApiError) -> Self {
        error.log_cause();
        match error {
            // Clients sign out on 4401, so a busy database must not produce it.
            ApiError::Unauthorized => Self::Unauthorized,
            _ => Self::TryAgain,
        }
    }
}

#[derive(Deserialize)]
struct TokenMessage {
    token: String,
}

#[derive(Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
enum ClientMessage {
    Ping,
}

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_socket))
}

/// Open the WebSocket of live updates
///
/// The client's first message is `{token}`, unless the session cookie came with the request. The
/// server answers `{type: "ready"}` and then sends the account's updates. `{type: "ping"}` is
/// answered with `{type: "pong"}`. Close code 4401 means that the session is invalid or has ended,
/// and 4429 that the account has too many sockets.
#[utoipa::path(
    get, path = "/ws", tag = "live updates", security(()),
    responses((status = SWITCHING_PROTOCOLS)),
)]
async fn open_socket(
    State(state): State<AppState>,
    browser_user: Option<BrowserUser>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(|rejection| ApiError::MalformedRequest(rejection.body_text()))?;
    Ok(upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(async move |mut socket| {
            let Err(reason) = run_socket(&mut socket, &state, browser_user).await;
            let frame = CloseFrame {
                code: reason as u16,
                reason: Default::default(),
            };
            send_message(&mut socket, Message::Close(Some(frame)))
                .await
                .ok();
        }))
}

async fn run_socket(
    socket: &mut WebSocket,
    state: &AppState,
    browser_user: Option<BrowserUser>,
) -> Result<Infallible, CloseReason> {
    let user = match browser_user {
        Some(BrowserUser(user)) => user,
        None => sessions::authenticate_token(state, &receive_token(socket).await?).await?,
    };
    let max_socket_count = state.config.rate_limits.sockets_per_account.get() as usize;
    let subscription = state
        .hub
        .subscribe(user, max_socket_count)
        .ok_or(CloseReason::TooManySockets)?;
    // A sign-out between the authentication and the subscription found no socket to close.
    sessions::check_session(state, user).await?;
    send_message(socket, Message::text(r#"{"type":"ready"}"#)).await?;
    forward_messages(socket, state, user, subscription).await
}

async fn receive_token(socket: &mut WebSocket) -> Result<String, CloseReason> {
    let Ok(Some(Ok(message))) = timeout(AUTHENTICATION_TIMEOUT, socket.recv()).await else {
        return Err(CloseReason::TryAgain);
    };
    serde_json::from_slice(&message.into_data())
        .map(|message: TokenMessage| message.token)
        .map_err(|_| CloseReason::Unauthorized)
}

async fn forward_messages(
    socket: &mut WebSocket,
    state: &AppState,
    user: CurrentUser,
    mut subscription: Subscription,
) -> Result<Infallible, CloseReason> {
    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    let mut is_awaiting_pong = false;
    loop {
        tokio::select! {
            update = subscription.messages.recv() => {
                if subscription.is_session_ended() {
                    return Err(CloseReason::Unauthorized);
                }
                let text = update.ok_or(CloseReason::TryAgain)?;
                send_message(socket, Message::Text(text)).await?;
            }
            received = socket.recv() => {
                let Some(Ok(message)) = received else {
                    return Err(CloseReason::ClientGone);
                };
                is_awaiting_pong = false;
                if let Ok(ClientMessage::Ping) = serde_json::from_slice(&message.into_data()) {
                    send_message(socket, Message::text(r#"{"type":"pong"}"#)).await?;
                }
            }
            _ = heartbeat.tick() => {
                if is_awaiting_pong {
                    return Err(CloseReason::TryAgain);
                }
                // Expiry, unlike sign-out, is not announced through the hub.
                sessions::check_session(state, user).await?;
                send_message(socket, Message::Ping(Default::default())).await?;
                is_awaiting_pong = true;
            }
        }
    }
}

async fn send_message(socket: &mut WebSocket, message: Message) -> Result<(), CloseReason> {
    match timeout(SEND_TIMEOUT, socket.send(message)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(CloseReason::ClientGone),
    }
}
