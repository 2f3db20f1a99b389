use anyhow::Context;
use futures_util::future::BoxFuture;
use lettre::message::MultiPart;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::{DeliveryError, Mail, MailTransport};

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
