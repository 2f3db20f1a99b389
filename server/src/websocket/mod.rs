//! Live updates for signed-in organizers.

mod hub;
mod message;

pub use hub::{Hub, Subscription};
pub use message::ServerMessage;
