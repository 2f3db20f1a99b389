//! Accounts, sign-in and sessions.

mod current_user;
mod email_address;
mod expiry;
mod keys;
pub(crate) mod next_path;
pub mod oauth;
mod routes;
pub mod sessions;
pub mod sign_in_codes;
mod sign_in_limits;
pub mod users;

pub use current_user::{
    BrowserUser, CurrentUser, build_removal_cookie, build_session_cookie, is_origin_allowed,
};
pub use email_address::EmailAddress;
pub(crate) use expiry::delete_expired_credentials;
pub(crate) use keys::SessionKeys;
pub(crate) use routes::routes;
pub use sessions::{Session, SessionId};
pub use users::{User, UserId};
