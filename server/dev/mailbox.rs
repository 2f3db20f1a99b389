//! The mail stand-in: it prints each sign-in code and serves the messages at `GET /dev/mail`.

use std::sync::{Arc, Mutex};

use axum::routing::get;
use axum::{Json, Router};
use futures_util::future::BoxFuture;
use podeir_server::mail::{DeliveryError, Mail, MailTransport};
use serde_json::{Value, json};

#[derive(Clone, Default)]
pub struct Mailbox {
    /// Newest first.
    messages: Arc<Mutex<Vec<Value>>>,
}

impl Mailbox {
    pub fn routes(self) -> Router {
        let list_messages =
            async move || Json(json!({ "messages": *self.messages.lock().unwrap() }));
        Router::new().route("/dev/mail", get(list_messages))
    }
}

impl MailTransport for Mailbox {
    fn send<'a>(&'a self, mail: &'a Mail) -> BoxFuture<'a, Result<(), DeliveryError>> {
        let code: String = mail.subject.chars().filter(char::is_ascii_digit).collect();
        println!("Sign-in code for {}: {code}", mail.to);
        let message = json!({
            "to": mail.to.to_string(),
            "subject": mail.subject,
            "text": mail.text,
            "html": mail.html,
            "code": code,
        });
        self.messages.lock().unwrap().insert(0, message);
        Box::pin(async { Ok(()) })
    }
}
