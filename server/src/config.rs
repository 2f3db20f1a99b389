//! Settings, read from environment variables or the flags of the same name.

use std::net::IpAddr;
use std::num::{NonZeroU16, ParseIntError};
use std::path::PathBuf;
use std::str::FromStr;
use std::time::Duration;

use anyhow::{Context, ensure};
use url::Url;

use crate::auth::oauth::{OAuthProviders, OAuthProvidersParser};
use crate::pages::AppLinkConfig;
use crate::rate_limits::RateLimitConfig;

const MIN_SESSION_SECRET_BYTES: usize = 32;

/// The settings that the router and the jobs read. It has no `Debug`, because it holds secrets.
#[derive(clap::Parser)]
pub struct Config {
    /// Origin used in links, such as https://podeir.example
    #[arg(long, env)]
    pub public_url: PublicUrl,

    /// Key that signs sessions and hashes sign-in codes; at least 32 bytes
    #[arg(long, env, hide_env_values = true)]
    pub session_secret: String,

    /// Sender of the sign-in mail, such as "Pode Ir <acesso@podeir.example>"
    #[arg(long, env)]
    pub mail_from: lettre::message::Mailbox,

    /// Social login providers, as a JSON array
    #[arg(long, env, hide_env_values = true, default_value = "[]", value_parser = OAuthProvidersParser)]
    pub oauth_providers: OAuthProviders,

    /// Where a social login that the app started ends
    #[arg(long, env, default_value = "podeir://auth")]
    pub oauth_app_redirect_url: Url,

    /// Directory of the daily backups; none are made without it
    #[arg(long, env)]
    pub backup_directory: Option<PathBuf>,

    /// Days after which a daily backup is deleted
    #[arg(long, env, default_value_t = 14, value_parser = clap::value_parser!(u16).range(1..))]
    pub backup_retention_days: u16,

    /// Operator's contact for privacy requests, shown on /privacy
    #[arg(long, env)]
    pub privacy_contact: Option<String>,

    /// Bundle of the pages' scripts and styles
    #[arg(long, env, default_value_os_t = get_default_assets_directory())]
    pub assets_directory: PathBuf,

    /// Comma-separated addresses whose X-Forwarded-For counts, or "none"
    #[arg(long, env)]
    pub trusted_proxies: Option<TrustedProxies>,

    /// Seconds for a request's headers, and as many again for its body and its reply
    // The default allows a 2 MB upload over a slow mobile link.
    #[arg(long = "request-timeout-seconds", env = "REQUEST_TIMEOUT_SECONDS")]
    #[arg(value_name = "REQUEST_TIMEOUT_SECONDS", default_value = "60", value_parser = parse_seconds)]
    pub request_timeout: Duration,

    #[command(flatten)]
    pub app_links: AppLinkConfig,

    #[command(flatten)]
    pub upload_quotas: crate::media::UploadQuotaConfig,

    #[command(flatten)]
    pub rate_limits: RateLimitConfig,
}

impl Config {
    /// Checks the rules that span settings, and those of secrets, which clap would print.
    pub fn validate(&self) -> anyhow::Result<()> {
        ensure!(
            self.session_secret.len() >= MIN_SESSION_SECRET_BYTES,
            "SESSION_SECRET has {} bytes; expected at least {MIN_SESSION_SECRET_BYTES}",
            self.session_secret.len(),
        );
        ensure!(
            self.trusted_proxies.is_some() || !self.public_url.is_https(),
            "TRUSTED_PROXIES is required when PUBLIC_URL is HTTPS; \
             set it to the TLS proxy's address, or to \"none\"",
        );
        Ok(())
    }
}

fn parse_seconds(text: &str) -> Result<Duration, ParseIntError> {
    let seconds: NonZeroU16 = text.parse()?;
    Ok(Duration::from_secs(seconds.get().into()))
}

fn get_default_assets_directory() -> PathBuf {
    std::env::current_exe()
        .unwrap_or_default()
        .with_file_name("assets")
}

/// An HTTP or HTTPS origin, without a trailing slash.
#[derive(Clone, Debug)]
pub struct PublicUrl(String);

impl PublicUrl {
    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn is_https(&self) -> bool {
        self.0.starts_with("https:")
    }

    /// Returns the absolute URL of `path`, which starts with a slash.
    pub fn join(&self, path: &str) -> String {
        format!("{}{path}", self.0)
    }
}

impl FromStr for PublicUrl {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let url = Url::parse(text)?;
        let origin = url.origin().ascii_serialization();
        ensure!(
            matches!(url.scheme(), "http" | "https") && url.as_str() == format!("{origin}/"),
            "expected an http or https origin without a path, such as https://podeir.example",
        );
        Ok(Self(origin))
    }
}

#[derive(Clone, Debug)]
pub struct TrustedProxies(Vec<IpAddr>);

impl TrustedProxies {
    pub fn contains(&self, address: IpAddr) -> bool {
        self.0.contains(&address)
    }
}

impl FromStr for TrustedProxies {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        if text.trim() == "none" {
            return Ok(Self(Vec::new()));
        }
        text.split(',')
            .map(|entry| {
                let address: IpAddr = entry
                    .trim()
                    .parse()
                    .with_context(|| format!("{entry:?} is neither an IP address nor \"none\""))?;
                Ok(address.to_canonical())
            })
            .collect::<anyhow::Result<_>>()
            .map(Self)
    }
}
