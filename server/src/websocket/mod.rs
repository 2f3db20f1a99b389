//! Live updates for signed-in organizers.

mod hub;
mod message;
mod socket;

pub use hub::{Hub, Subscription};
pub use message::ServerMessage;
pub(crate) use socket::routes;
