use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use axum::extract::ws::Utf8Bytes;
use serde::Serialize;
use tokio::sync::{mpsc, watch};

use crate::auth::{CurrentUser, SessionId, UserId};

/// A socket that falls this many messages behind is closed; its client reconnects and refetches.
const MESSAGE_QUEUE_CAPACITY: usize = 1024;

/// Routes messages to the open sockets of each account.
#[derive(Default)]
pub struct Hub {
    subscribers: Mutex<HashMap<UserId, Vec<Subscriber>>>,
}

struct Subscriber {
    session_id: SessionId,
    messages: mpsc::Sender<Utf8Bytes>,
    is_session_ended: watch::Sender<bool>,
}

/// One socket's end of the hub. `messages` ends when the hub drops the socket.
pub struct Subscription {
    pub messages: mpsc::Receiver<Utf8Bytes>,
    is_session_ended: watch::Receiver<bool>,
}

impl Subscription {
    pub fn is_session_ended(&self) -> bool {
        *self.is_session_ended.borrow()
    }
}

impl Hub {
    /// Sends `message` as JSON to every socket of `user_id`. It never blocks, and serializes
    /// nothing when the account has no socket.
    pub fn notify(&self, user_id: UserId, message: &impl Serialize) {
        let mut subscribers = self.lock_subscribers();
        let Some(user_subscribers) = subscribers.get_mut(&user_id) else {
            return;
        };
        match serde_json::to_string(message).map(Utf8Bytes::from) {
            Ok(text) => user_subscribers
                .retain(|subscriber| subscriber.messages.try_send(text.clone()).is_ok()),
            Err(error) => tracing::error!("cannot serialize a WebSocket message: {error}"),
        }
        if user_subscribers.is_empty() {
            subscribers.remove(&user_id);
        }
    }

    /// Returns `None` when the account already has `max_socket_count` sockets.
    pub fn subscribe(&self, user: CurrentUser, max_socket_count: usize) -> Option<Subscription> {
        let mut subscribers = self.lock_subscribers();
        let user_subscribers = subscribers.entry(user.id).or_default();
        user_subscribers.retain(|subscriber| !subscriber.messages.is_closed());
        if user_subscribers.len() >= max_socket_count {
            return None;
        }
        let (message_sender, messages) = mpsc::channel(MESSAGE_QUEUE_CAPACITY);
        let (end_sender, is_session_ended) = watch::channel(false);
        user_subscribers.push(Subscriber {
            session_id: user.session_id,
            messages: message_sender,
            is_session_ended: end_sender,
        });
        Some(Subscription {
            messages,
            is_session_ended,
        })
    }

    /// Closes the sockets of one session.
    pub fn end_session(&self, user_id: UserId, session_id: SessionId) {
        self.end_sessions(user_id, |id| id == session_id);
    }

    /// Closes the sockets of every session of `user_id`.
    pub fn end_all_sessions(&self, user_id: UserId) {
        self.end_sessions(user_id, |_| true);
    }

    /// Frees the entries of sockets that have closed.
    pub fn remove_closed_sockets(&self) {
        self.lock_subscribers().retain(|_, user_subscribers| {
            user_subscribers.retain(|subscriber| !subscriber.messages.is_closed());
            !user_subscribers.is_empty()
        });
    }

    fn end_sessions(&self, user_id: UserId, is_ended: impl Fn(SessionId) -> bool) {
        if let Some(user_subscribers) = self.lock_subscribers().get_mut(&user_id) {
            for subscriber in user_subscribers.extract_if(.., |entry| is_ended(entry.session_id)) {
                subscriber.is_session_ended.send_replace(true);
            }
        }
    }

    fn lock_subscribers(&self) -> MutexGuard<'_, HashMap<UserId, Vec<Subscriber>>> {
        self.subscribers
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}
