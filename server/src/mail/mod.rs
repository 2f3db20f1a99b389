//! Outgoing mail.

use anyhow::Context;
use futures_util::future::BoxFuture;
use lettre::message::{Mailbox, MultiPart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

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

pub struct SmtpTransport(AsyncSmtpTransport<Tokio1Executor>);

impl SmtpTransport {
    pub fn from_url(smtp_url: &str) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("invalid SMTP_URL; expected a URL such as smtps://user:password@host")?;
        Ok(Self(builder.build()))
    }
}

impl MailTransport for SmtpTransport {
    fn send<'a>(&'a self, mail: &'a Mail) -> BoxFuture<'a, Result<(), DeliveryError>> {
        Box::pin(async move {
            let message = build_message(mail).map_err(|error| DeliveryError {
                description: error.to_string(),
                is_permanent: true,
            })?;
            self.0.send(message).await.map_err(describe_smtp_error)?;
            Ok(())
        })
    }
}

fn build_message(mail: &Mail) -> Result<Message, lettre::error::Error> {
    Message::builder()
        .message_id(Some(mail.message_id.clone()))
        .from(mail.from.clone())
        .to(mail.to.clone().into())
        .subject(&mail.subject)
        .multipart(MultiPart::alternative_plain_html(
            mail.text.clone(),
            mail.html.clone(),
        ))
}

fn describe_smtp_error(error: lettre::transport::smtp::Error) -> DeliveryError {
    DeliveryError {
        // The text of an SMTP reply often repeats the recipient.
        description: match error.status() {
            Some(status) => format!("the SMTP server replied with status {status}"),
            None => error.to_string(),
        },
        is_permanent: error.is_permanent(),
    }
}
