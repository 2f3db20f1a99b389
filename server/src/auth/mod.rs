//! Accounts, sign-in and sessions.

mod current_user;
mod email_address;
mod keys;
pub mod sessions;
pub mod users;

pub use current_user::{
    BrowserUser, CurrentUser, build_removal_cookie, build_session_cookie, is_origin_allowed,
};
pub use email_address::EmailAddress;
pub(crate) use keys::SessionKeys;
pub use sessions::{Session, SessionId};
pub use users::{User, UserId};
