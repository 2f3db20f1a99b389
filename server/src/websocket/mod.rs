//! Live updates for signed-in organizers.

mod hub;

pub use hub::{Hub, Subscription};
