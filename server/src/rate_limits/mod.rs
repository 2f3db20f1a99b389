//! Limits per client address, kept in memory. The limits per e-mail address are in `auth`.

mod event_codes;

use std::net::IpAddr;
use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use chrono::DateTime;
use governor::clock::Clock as _;
use governor::middleware::NoOpMiddleware;
use governor::state::keyed::DefaultKeyedStateStore;
use governor::{Quota, RateLimiter};

use crate::clock::Clock;
use crate::error::{ApiError, ApiResult};
use crate::extractors::ClientAddress;
pub use event_codes::EventCodeLimiter;

#[derive(clap::Args)]
#[command(next_help_heading = "Rate limits")]
pub struct RateLimitConfig {
    /// Public event lookups per client address
    #[arg(long, env, default_value = "6000")]
    pub lookups_per_minute: NonZeroU32,

    /// Submissions per client address
    #[arg(long, env, default_value = "1200")]
    pub submissions_per_minute: NonZeroU32,

    /// Uploads per client address
    #[arg(long, env, default_value = "1200")]
    pub uploads_per_minute: NonZeroU32,

    /// Distinct unknown event codes per client address
    #[arg(long, env, default_value = "20")]
    pub unknown_codes_per_ten_minutes: NonZeroU32,

    /// Code requests, code guesses and social logins per client address
    #[arg(long, env, default_value = "300")]
    pub sign_in_attempts_per_hour: NonZeroU32,

    /// Code requests per pair of e-mail address and client address
    #[arg(long, env, default_value = "1")]
    pub code_requests_per_minute: NonZeroU32,

    /// Code requests per pair of e-mail address and client address
    #[arg(long, env, default_value = "5")]
    pub code_requests_per_hour: NonZeroU32,

    /// Code requests per e-mail address, from client addresses that never signed in to it
    #[arg(long, env, default_value = "20")]
    pub code_requests_per_email_per_hour: NonZeroU32,

    /// Wrong guesses per e-mail address, from client addresses that never signed in to it
    #[arg(long, env, default_value = "20")]
    pub wrong_guesses_per_email_per_day: NonZeroU32,

    /// Open WebSockets per account
    #[arg(long, env, default_value = "10")]
    pub sockets_per_account: NonZeroU32,
}

pub struct RateLimiters {
    pub lookups: AddressLimiter,
    pub submissions: AddressLimiter,
    pub uploads: AddressLimiter,
    pub sign_in_attempts: AddressLimiter,
    pub event_codes: EventCodeLimiter,
}

impl RateLimiters {
    pub fn new(config: &RateLimitConfig, clock: &Arc<dyn Clock>) -> Self {
        let create_limiter = |quota| {
            let clock = GovernorClock(clock.clone());
            AddressLimiter(RateLimiter::new(quota, Default::default(), clock))
        };
        Self {
            lookups: create_limiter(Quota::per_minute(config.lookups_per_minute)),
            submissions: create_limiter(Quota::per_minute(config.submissions_per_minute)),
            uploads: create_limiter(Quota::per_minute(config.uploads_per_minute)),
            sign_in_attempts: create_limiter(Quota::per_hour(config.sign_in_attempts_per_hour)),
            event_codes: EventCodeLimiter::new(config.unknown_codes_per_ten_minutes, clock.clone()),
        }
    }

    /// Frees the entries of idle addresses.
    pub fn remove_idle_entries(&self) {
        for limiter in [
            &self.lookups,
            &self.submissions,
            &self.uploads,
            &self.sign_in_attempts,
        ] {
            limiter.0.retain_recent();
            limiter.0.shrink_to_fit();
        }
        self.event_codes.remove_idle_entries();
    }
}

/// Allows each client address a burst of the whole quota, which then refills evenly.
pub struct AddressLimiter(
    RateLimiter<IpAddr, DefaultKeyedStateStore<IpAddr>, GovernorClock, NoOpMiddleware<Duration>>,
);

impl AddressLimiter {
    /// Counts one request from `address`.
    pub fn check(&self, address: ClientAddress) -> ApiResult<()> {
        self.0
            .check_key(&address.network())
            .map_err(|refusal| ApiError::RateLimited {
                retry_after: refusal.wait_time_from(self.0.clock().now()),
            })
    }
}

struct GovernorClock(Arc<dyn Clock>);

impl governor::clock::Clock for GovernorClock {
    type Instant = Duration;

    fn now(&self) -> Duration {
        (self.0.now() - DateTime::UNIX_EPOCH)
            .to_std()
            .unwrap_or_default()
    }
}
