//! The test account, made through the same functions as a real one. Its dates are relative to the
//! day of seeding. `K7P2QX` has no deadline, so it stays open.

mod canvas;
mod events;
mod handwriting;
mod invitation;
mod responses;

use std::net::{IpAddr, Ipv4Addr};
use std::sync::Mutex;

use chrono::{DateTime, Utc};
use podeir_server::auth::{EmailAddress, sessions, users};
use podeir_server::clock::{Clock, SystemClock};
use podeir_server::extractors::ClientAddress;
use podeir_server::state::AppState;

pub const TEST_EMAIL: &str = "professora@escola.example";
const CLIENT_ADDRESS: ClientAddress = ClientAddress(IpAddr::V4(Ipv4Addr::LOCALHOST));

/// The system's clock, except while the seeds backdate what they create.
#[derive(Default)]
pub struct SeedClock(Mutex<Option<DateTime<Utc>>>);

impl SeedClock {
    fn set_override(&self, instant: Option<DateTime<Utc>>) {
        *self.0.lock().unwrap() = instant;
    }
}

impl Clock for SeedClock {
    fn now(&self) -> DateTime<Utc> {
        self.0.lock().unwrap().unwrap_or_else(|| SystemClock.now())
    }
}

/// Creates the test account and its events, unless an earlier run has. `clock` is the state's.
pub async fn seed_database(state: &AppState, clock: &SeedClock) -> anyhow::Result<()> {
    let email = EmailAddress::parse(TEST_EMAIL).expect("TEST_EMAIL is a valid address");
    let user = sessions::start_session(state, email).await?.user;
    if !user.display_name.is_empty() {
        return Ok(());
    }
    users::update_display_name(state, user.id, "Helena Duarte").await?;
    let seeds: Vec<events::SeedEvent> = serde_json::from_str(include_str!("events.json"))?;
    for event in seeds {
        events::seed_event(state, clock, user.id, event).await?;
    }
    Ok(())
}
