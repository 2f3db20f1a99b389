//! Outgoing mail.

mod outbox;
mod sign_in_mail;
mod smtp;

use futures_util::future::BoxFuture;
use lettre::message::Mailbox;

pub use outbox::Outbox;
pub(crate) use sign_in_mail::build_sign_in_mail;
pub use smtp::SmtpTransport;

#[derive(Clone)]
pub struct Mail {
    pub from: Mailbox,
    pub to: lettre::Address,
    pub message_id: String,
    pub subject: String,
    pub text: String,
    pub html: String,
}

#[derive(Debug, thiserror::Error)]
#[error("{description}")]
pub struct DeliveryError {
    /// Goes to the log, so it never contains the recipient.
    pub description: String,
    pub is_permanent: bool,
}

pub trait MailTransport: Send + Sync {
    fn send<'a>(&'a self, mail: &'a Mail) -> BoxFuture<'a, Result<(), DeliveryError>>;
}
