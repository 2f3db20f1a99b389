use std::collections::HashMap;
use std::net::IpAddr;
use std::num::NonZeroU32;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use chrono::{DateTime, TimeDelta, Utc};

use crate::clock::Clock;
use crate::error::{ApiError, ApiResult};
use crate::extractors::ClientAddress;

const UNKNOWN_CODE_WINDOW: TimeDelta = TimeDelta::minutes(10);
const FOUND_CODE_RETENTION: TimeDelta = TimeDelta::hours(24);

/// Stops enumeration of event codes. Once an address has tried too many distinct unknown codes,
/// every code that is new to it is refused, existing or not, so the refusal reveals nothing.
/// Codes that already worked from that address keep working.
pub struct EventCodeLimiter {
    max_unknown_count: usize,
    clock: Arc<dyn Clock>,
    histories: Mutex<HashMap<IpAddr, History>>,
}

/// When each of one address's codes leaves its history.
#[derive(Default)]
struct History {
    found_codes: HashMap<String, DateTime<Utc>>,
    unknown_codes: HashMap<String, DateTime<Utc>>,
}

impl EventCodeLimiter {
    pub(super) fn new(max_unknown_count: NonZeroU32, clock: Arc<dyn Clock>) -> Self {
        Self {
            max_unknown_count: max_unknown_count.get() as usize,
            clock,
            histories: Mutex::default(),
        }
    }

    /// Records that `address` looked up `code`. Call it before revealing `is_found`.
    pub fn check(&self, address: ClientAddress, code: &str, is_found: bool) -> ApiResult<()> {
        let now = self.clock.now();
        let mut histories = self.lock_histories();
        let history = histories.entry(address.network()).or_default();
        if let Some(expires_at) = history.found_codes.get_mut(code) {
            *expires_at = now + FOUND_CODE_RETENTION;
            return Ok(());
        }

        let unknown_codes = &mut history.unknown_codes;
        unknown_codes.retain(|_, expires_at| *expires_at > now);
        if unknown_codes.len() >= self.max_unknown_count && !unknown_codes.contains_key(code) {
            let first_expiry = unknown_codes.values().min().unwrap_or(&now);
            let retry_after = (*first_expiry - now).to_std().unwrap_or_default();
            return Err(ApiError::RateLimited { retry_after });
        }

        if is_found {
            let expires_at = now + FOUND_CODE_RETENTION;
            history.found_codes.insert(code.to_owned(), expires_at);
        } else {
            let expires_at = now + UNKNOWN_CODE_WINDOW;
            unknown_codes.entry(code.to_owned()).or_insert(expires_at);
        }
        Ok(())
    }

    pub(super) fn remove_idle_entries(&self) {
        let now = self.clock.now();
        self.lock_histories().retain(|_, history| {
            history.found_codes.retain(|_, expiry| *expiry > now);
            history.unknown_codes.retain(|_, expiry| *expiry > now);
            !history.found_codes.is_empty() || !history.unknown_codes.is_empty()
        });
    }

    fn lock_histories(&self) -> MutexGuard<'_, HashMap<IpAddr, History>> {
        self.histories
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}
