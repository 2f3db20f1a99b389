//! The OAuth `state` parameter. It is signed, so a login in progress stores nothing on the server.

use axum_extra::extract::CookieJar;
use axum_extra::extract::cookie::{Cookie, SameSite};
use chrono::TimeDelta;
use oauth2::PkceCodeVerifier;
use serde::{Deserialize, Serialize};

use super::{Provider, generate_secret};
use crate::config::Config;
use crate::state::AppState;

const LOGIN_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const NONCE_COOKIE_NAME: &str = "podeir_oauth_nonce";

#[derive(Serialize, Deserialize)]
pub struct LoginState {
    provider_id: String,
    nonce: String,
    /// The app's challenge; `None` for a login started by a page.
    pub code_challenge: Option<String>,
    /// Where a login started by a page leads. Empty for the default page.
    #[serde(default)]
    pub next_path: String,
    exp: i64,
}

impl LoginState {
    pub fn new(
        state: &AppState,
        provider: &Provider,
        code_challenge: Option<String>,
        next_path: String,
    ) -> Self {
        Self {
            provider_id: provider.id.clone(),
            nonce: generate_secret(),
            code_challenge,
            next_path,
            exp: (state.clock.now() + LOGIN_LIFETIME).timestamp(),
        }
    }

    /// A page's login is bound to the browser that started it by a cookie. The app's needs none:
    /// its result is useless without the app's verifier.
    pub fn is_valid(&self, state: &AppState, provider: &Provider, cookies: &CookieJar) -> bool {
        let is_bound =
            self.code_challenge.is_some() || get_nonce_cookie(cookies) == Some(&self.nonce);
        is_bound && self.provider_id == provider.id && state.clock.now().timestamp() < self.exp
    }

    /// The PKCE verifier towards the provider. Only the server can derive it from the nonce.
    pub fn derive_verifier(&self, state: &AppState) -> PkceCodeVerifier {
        let hash = state
            .session_keys
            .hash_parts(&["PKCE verifier", &self.nonce]);
        PkceCodeVerifier::new(hex::encode(hash))
    }

    pub fn build_nonce_cookie(&self, config: &Config) -> Cookie<'static> {
        Cookie::build((NONCE_COOKIE_NAME, self.nonce.clone()))
            .path("/auth/oauth")
            .http_only(true)
            .same_site(SameSite::Lax)
            .secure(config.public_url.is_https())
            .build()
    }
}

pub fn get_nonce_cookie(cookies: &CookieJar) -> Option<&str> {
    cookies.get(NONCE_COOKIE_NAME).map(Cookie::value)
}
