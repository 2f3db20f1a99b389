//! The calls to a provider.

use std::time::Duration;

use anyhow::{Context, anyhow};
use oauth2::basic::BasicClient;
use oauth2::{
    AuthUrl, AuthorizationCode, ClientId, ClientSecret, CsrfToken, EndpointNotSet, EndpointSet,
    PkceCodeChallenge, PkceCodeVerifier, RedirectUrl, Scope, TokenResponse, TokenUrl, reqwest,
};
use serde::Deserialize;
use serde_json::Value;
use url::Url;

use super::Provider;
use crate::auth::EmailAddress;
use crate::config::PublicUrl;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

type Client = BasicClient<EndpointSet, EndpointNotSet, EndpointNotSet, EndpointNotSet, EndpointSet>;

/// The claims of a UserInfo response that sign-in uses.
#[derive(Deserialize)]
pub struct UserInfo {
    #[serde(rename = "sub")]
    pub subject: String,
    email: Option<String>,
    /// A boolean in the standard, and a string at some providers.
    #[serde(default)]
    email_verified: Value,
}

impl UserInfo {
    pub fn get_verified_email(&self) -> Option<EmailAddress> {
        let is_verified = self.email_verified == true || self.email_verified == "true";
        // Lower-casing maps a few non-ASCII letters to ASCII ones, which is another mailbox.
        let email = self
            .email
            .as_deref()
            .filter(|email| is_verified && email.is_ascii())?;
        EmailAddress::parse(email).ok()
    }
}

impl Provider {
    pub(super) fn build_authorization_url(
        &self,
        public_url: &PublicUrl,
        state_parameter: String,
        verifier: &PkceCodeVerifier,
    ) -> anyhow::Result<Url> {
        let (url, _) = self
            .build_client(public_url)?
            .authorize_url(|| CsrfToken::new(state_parameter))
            .add_scopes(self.scopes.iter().cloned().map(Scope::new))
            .set_pkce_challenge(PkceCodeChallenge::from_code_verifier_sha256(verifier))
            .url();
        Ok(url)
    }

    pub(super) async fn fetch_user_info(
        &self,
        public_url: &PublicUrl,
        authorization_code: String,
        verifier: PkceCodeVerifier,
    ) -> anyhow::Result<UserInfo> {
        // Following a redirect would send the client's credentials to another host.
        let http_client = reqwest::Client::builder()
            .redirect(reqwest::redirect::Policy::none())
            .timeout(REQUEST_TIMEOUT)
            .build()?;
        let token = self
            .build_client(public_url)?
            .exchange_code(AuthorizationCode::new(authorization_code))
            .set_pkce_verifier(verifier)
            .request_async(&http_client)
            .await
            .context("the token request failed")?;
        let body = http_client
            .get(self.userinfo_url.clone())
            .bearer_auth(token.access_token().secret())
            .send()
            .await
            .and_then(reqwest::Response::error_for_status)
            .context("the UserInfo request failed")?
            .bytes()
            .await?;
        // serde's own message can quote the user's data.
        serde_json::from_slice::<UserInfo>(&body)
            .ok()
            .filter(|user_info| !user_info.subject.is_empty())
            .ok_or_else(|| {
                anyhow!("the UserInfo response is not a JSON object with a string `sub`")
            })
    }

    fn build_client(&self, public_url: &PublicUrl) -> anyhow::Result<Client> {
        let callback_url = public_url.join(&format!("/auth/oauth/{}/callback", self.id));
        Ok(BasicClient::new(ClientId::new(self.client_id.clone()))
            .set_client_secret(ClientSecret::new(self.client_secret.clone()))
            .set_auth_uri(AuthUrl::from_url(self.authorization_url.clone()))
            .set_token_uri(TokenUrl::from_url(self.token_url.clone()))
            .set_redirect_uri(RedirectUrl::new(callback_url)?))
    }
}
