//! Social login: the authorization code flow with PKCE, against providers from the settings.
//!
//! A login started by the app ends in a single-use code that only the app's verifier redeems. One
//! started by a page ends in the session cookie. No token ever appears in a URL.

mod exchange_codes;
mod identities;
mod login_state;
mod provider;
mod routes;
mod settings;

pub use routes::routes;
pub use settings::{OAuthProviders, OAuthProvidersParser, Provider};

use crate::error::ApiError;

/// Why a login did not finish: the `error` parameter of the final redirect.
#[derive(Clone, Copy, Debug)]
enum LoginError {
    Denied,
    UnverifiedEmail,
    Failed,
}

impl LoginError {
    fn as_str(self) -> &'static str {
        match self {
            Self::Denied => "denied",
            Self::UnverifiedEmail => "unverified_email",
            Self::Failed => "failed",
        }
    }
}

impl From<ApiError> for LoginError {
    fn from(error: ApiError) -> Self {
        error.log_cause();
        Self::Failed
    }
}

/// Returns 256 random bits in hexadecimal.
fn generate_secret() -> String {
    hex::encode(rand::random::<[u8; 32]>())
}
