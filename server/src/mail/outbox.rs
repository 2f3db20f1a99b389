//! Background delivery with retries. Mail holds sign-in codes, so it waits in memory only.

use std::sync::Arc;
use std::time::Duration;

use chrono::{DateTime, Utc};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use super::{DeliveryError, Mail, MailTransport};
use crate::clock::Clock;
use crate::error::{ApiError, ApiResult};

const MAX_PENDING_COUNT: u32 = 1024;
const ATTEMPT_TIMEOUT: Duration = Duration::from_secs(30);
const FIRST_RETRY_DELAY: Duration = Duration::from_secs(1);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(60);

#[derive(Clone)]
pub struct Outbox {
    transport: Arc<dyn MailTransport>,
    clock: Arc<dyn Clock>,
    capacity: Arc<Semaphore>,
    first_retry_delay: Duration,
}

/// Capacity for one mail, reserved before the write that the mail announces.
pub struct Delivery {
    outbox: Outbox,
    _permit: OwnedSemaphorePermit,
}

impl Outbox {
    pub fn new(transport: Arc<dyn MailTransport>, clock: Arc<dyn Clock>) -> Self {
        Self {
            transport,
            clock,
            capacity: Arc::new(Semaphore::new(MAX_PENDING_COUNT as usize)),
            first_retry_delay: FIRST_RETRY_DELAY,
        }
    }

    /// Fails with `Unavailable` when too much mail is pending.
    pub fn reserve_delivery(&self) -> ApiResult<Delivery> {
        let permit = self.capacity.clone().try_acquire_owned();
        Ok(Delivery {
            outbox: self.clone(),
            _permit: permit.map_err(|_| ApiError::Unavailable)?,
        })
    }

    /// Waits until every pending mail is delivered or dropped.
    pub async fn wait_until_empty(&self) {
        drop(self.capacity.acquire_many(MAX_PENDING_COUNT).await);
    }
}

impl Delivery {
    /// Sends `mail` in the background, retrying temporary failures until `expires_at`.
    pub fn start(self, mail: Mail, expires_at: DateTime<Utc>) {
        tokio::spawn(self.send_with_retries(mail, expires_at));
    }

    async fn send_with_retries(self, mail: Mail, expires_at: DateTime<Utc>) {
        let mut retry_delay = self.outbox.first_retry_delay;
        while self.outbox.clock.now() < expires_at {
            match self.send_once(&mail).await {
                Ok(()) => return,
                Err(error) if error.is_permanent => {
                    tracing::error!(mail.message_id, "mail was refused: {error}");
                    return;
                }
                Err(error) => tracing::warn!(mail.message_id, "mail will be retried: {error}"),
            }
            tokio::time::sleep(retry_delay).await;
            retry_delay = MAX_RETRY_DELAY.min(retry_delay * 2);
        }
        tracing::error!(mail.message_id, "mail expired before it could be sent");
    }

    async fn send_once(&self, mail: &Mail) -> Result<(), DeliveryError> {
        tokio::time::timeout(ATTEMPT_TIMEOUT, self.outbox.transport.send(mail))
            .await
            .map_err(|_| DeliveryError {
                description: format!("the SMTP server did not finish within {ATTEMPT_TIMEOUT:?}"),
                is_permanent: false,
            })?
    }
}

#[cfg(test)]
mod tests {
    use std::sync::atomic::{AtomicI64, Ordering};

    use chrono::TimeDelta;
    use futures_util::future::BoxFuture;

    use super::*;

    /// Fails its first `failure_count` attempts. As a clock, it advances a minute per attempt.
    struct FailingRelay {
        failure_count: i64,
        is_permanent: bool,
        attempt_count: AtomicI64,
    }

    impl MailTransport for FailingRelay {
        fn send<'a>(&'a self, _: &'a Mail) -> BoxFuture<'a, Result<(), DeliveryError>> {
            Box::pin(async {
                if self.attempt_count.fetch_add(1, Ordering::SeqCst) >= self.failure_count {
                    return Ok(());
                }
                Err(DeliveryError {
                    description: "refused".to_owned(),
                    is_permanent: self.is_permanent,
                })
            })
        }
    }

    impl Clock for FailingRelay {
        fn now(&self) -> DateTime<Utc> {
            DateTime::UNIX_EPOCH + TimeDelta::minutes(self.attempt_count.load(Ordering::SeqCst))
        }
    }

    /// Delivers one mail that expires after ten minutes.
    async fn count_attempts(failure_count: i64, is_permanent: bool) -> i64 {
        let relay = Arc::new(FailingRelay {
            failure_count,
            is_permanent,
            attempt_count: 0.into(),
        });
        let mut outbox = Outbox::new(relay.clone(), relay.clone());
        outbox.first_retry_delay = Duration::ZERO;
        let mail = Mail {
            from: "acesso@podeir.test".parse().unwrap(),
            to: "marta@example.com".parse().unwrap(),
            message_id: "<1@podeir.test>".to_owned(),
            subject: String::new(),
            text: String::new(),
            html: String::new(),
        };

        outbox
            .reserve_delivery()
            .unwrap()
            .start(mail, relay.now() + TimeDelta::minutes(10));
        outbox.wait_until_empty().await;

        relay.attempt_count.load(Ordering::SeqCst)
    }

    #[tokio::test]
    async fn retries_a_temporary_failure_until_it_succeeds() {
        assert_eq!(count_attempts(2, false).await, 3);
    }

    #[tokio::test]
    async fn does_not_retry_a_permanent_failure() {
        assert_eq!(count_attempts(2, true).await, 1);
    }

    #[tokio::test]
    async fn stops_retrying_when_the_mail_expires() {
        assert_eq!(count_attempts(100, false).await, 10);
    }
}
