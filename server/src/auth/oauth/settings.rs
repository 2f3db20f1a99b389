//! The `OAUTH_PROVIDERS` setting.

use std::collections::HashSet;
use std::ffi::OsStr;
use std::ops::Deref;
use std::str::FromStr;

use anyhow::ensure;
use clap::builder::TypedValueParser;
use clap::error::ErrorKind;
use serde::Deserialize;
use url::{Host, Url};

/// An OAuth 2 provider with an OpenID Connect UserInfo endpoint.
#[derive(Clone, Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Provider {
    /// Part of the callback URL, and of every stored identity.
    pub id: String,
    /// Shown on the sign-in button.
    pub name: String,
    pub(super) client_id: String,
    pub(super) client_secret: String,
    pub(super) authorization_url: Url,
    pub(super) token_url: Url,
    pub(super) userinfo_url: Url,
    #[serde(default = "get_default_scopes")]
    pub(super) scopes: Vec<String>,
}

fn get_default_scopes() -> Vec<String> {
    vec!["openid".to_owned(), "email".to_owned()]
}

#[derive(Clone)]
pub struct OAuthProviders(Vec<Provider>);

impl Deref for OAuthProviders {
    type Target = [Provider];

    fn deref(&self) -> &[Provider] {
        &self.0
    }
}

impl FromStr for OAuthProviders {
    type Err = anyhow::Error;

    fn from_str(json: &str) -> anyhow::Result<Self> {
        let providers: Vec<Provider> = serde_json::from_str(json)?;
        let mut ids = HashSet::new();
        for provider in &providers {
            let id = &provider.id;
            ensure!(
                !id.is_empty()
                    && id
                        .bytes()
                        .all(|byte| byte.is_ascii_alphanumeric() || byte == b'-'),
                "id {id:?} must consist of ASCII letters, digits and hyphens",
            );
            ensure!(ids.insert(id), "id {id:?} occurs twice");
            for url in [
                &provider.authorization_url,
                &provider.token_url,
                &provider.userinfo_url,
            ] {
                ensure!(
                    is_secure_url(url),
                    "{url} must be HTTPS or on a loopback address"
                );
            }
        }
        Ok(Self(providers))
    }
}

fn is_secure_url(url: &Url) -> bool {
    match (url.scheme(), url.host()) {
        ("https", _) | ("http", Some(Host::Domain("localhost"))) => true,
        ("http", Some(Host::Ipv4(address))) => address.is_loopback(),
        ("http", Some(Host::Ipv6(address))) => address.is_loopback(),
        _ => false,
    }
}

/// Unlike clap's default parser, it leaves the value, which holds secrets, out of its error.
#[derive(Clone)]
pub struct OAuthProvidersParser;

impl TypedValueParser for OAuthProvidersParser {
    type Value = OAuthProviders;

    fn parse_ref(
        &self,
        _: &clap::Command,
        _: Option<&clap::Arg>,
        value: &OsStr,
    ) -> Result<OAuthProviders, clap::Error> {
        value.to_string_lossy().parse().map_err(|error| {
            clap::Error::raw(
                ErrorKind::InvalidValue,
                format!("invalid OAUTH_PROVIDERS: {error}\n"),
            )
        })
    }
}
