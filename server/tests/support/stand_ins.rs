use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::BoxFuture;
use podeir_server::clock::Clock;
use podeir_server::mail::{DeliveryError, Mail, MailTransport};
use tokio::sync::mpsc;

/// Fixed at Monday 2027-05-03, 09:00 in São Paulo, until a test sets or advances it.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl Default for TestClock {
    fn default() -> Self {
        Self(Mutex::new("2027-05-03T12:00:00Z".parse().unwrap()))
    }
}

impl TestClock {
    /// Moves to `instant`, given in RFC 3339.
    pub fn set(&self, instant: &str) {
        *self.0.lock().unwrap() = instant.parse().unwrap();
    }

    pub fn advance(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}

/// Captures the mail that the server sends.
pub struct TestMailbox {
    sender: mpsc::UnboundedSender<Mail>,
    receiver: tokio::sync::Mutex<mpsc::UnboundedReceiver<Mail>>,
}

impl Default for TestMailbox {
    fn default() -> Self {
        let (sender, receiver) = mpsc::unbounded_channel();
        Self {
            sender,
            receiver: receiver.into(),
        }
    }
}

impl TestMailbox {
    /// Waits for the next mail.
    pub async fn receive_mail(&self) -> Mail {
        self.receiver.lock().await.recv().await.unwrap()
    }

    /// Waits for the next mail and returns its sign-in code.
    pub async fn receive_code(&self) -> String {
        self.receive_mail().await.subject[..6].to_owned()
    }
}

impl MailTransport for TestMailbox {
    fn send<'a>(&'a self, mail: &'a Mail) -> BoxFuture<'a, Result<(), DeliveryError>> {
        self.sender.send(mail.clone()).unwrap();
        Box::pin(async { Ok(()) })
    }
}
