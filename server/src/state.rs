//! What every handler and job shares. Each entry point builds it and hands it to the router.

use std::ops::Deref;
use std::sync::Arc;

use crate::auth::SessionKeys;
use crate::clock::Clock;
use crate::config::Config;
use crate::database::Database;
use crate::mail::{MailTransport, Outbox};
use crate::pages::AssetManifest;
use crate::rate_limits::RateLimiters;
use crate::websocket::Hub;

#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub config: Config,
    pub database: Database,
    pub clock: Arc<dyn Clock>,
    pub outbox: Outbox,
    pub hub: Hub,
    pub rate_limiters: RateLimiters,
    pub(crate) asset_manifest: AssetManifest,
    pub(crate) session_keys: SessionKeys,
}

impl AppState {
    pub fn new(
        config: Config,
        database: Database,
        clock: Arc<dyn Clock>,
        mail_transport: Arc<dyn MailTransport>,
    ) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(Services {
            outbox: Outbox::new(mail_transport, clock.clone()),
            hub: Hub::default(),
            rate_limiters: RateLimiters::new(&config.rate_limits, &clock),
            session_keys: SessionKeys::new(config.session_secret.as_bytes())?,
            asset_manifest: AssetManifest::load(&config.assets_directory)?,
            config,
            database,
            clock,
        })))
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.0
    }
}
