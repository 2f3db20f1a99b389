//! Stores an upload until an event or a response attaches it.

use std::time::Duration;

use chrono::TimeDelta;

use super::inspection::inspect_image;
use super::queries::{self, UnattachedBytes, Upload, UploadOrigin};
use super::{MediaKey, MediaKind};
use crate::auth::UserId;
use crate::error::{ApiError, ApiResult};
use crate::events::EventId;
use crate::extractors::ClientAddress;
use crate::state::AppState;

const UNATTACHED_LIFETIME: TimeDelta = TimeDelta::hours(1);
/// The least that one upload counts toward a quota.
const MIN_COUNTED_BYTES: i64 = 16 * 1024;
const BYTES_PER_MEGABYTE: i64 = 1024 * 1024;
/// Quota is freed whenever an upload is attached, so an early retry may succeed.
const QUOTA_RETRY_AFTER: Duration = Duration::from_secs(60);

// Signatures and invitations are counted separately, so anonymous uploads never block an organizer.
#[derive(clap::Args)]
#[command(next_help_heading = "Quotas of unattached uploads")]
pub struct UploadQuotaConfig {
    /// Megabytes per client address
    #[arg(long, env, default_value_t = 16)]
    pub unattached_megabytes_per_address: u32,

    /// Megabytes of signatures per event, and of invitations per account
    #[arg(long, env, default_value_t = 32)]
    pub unattached_megabytes_per_event: u32,

    /// Megabytes of signatures in all, and of invitations in all
    #[arg(long, env, default_value_t = 256)]
    pub unattached_megabytes_total: u32,
}

impl UploadQuotaConfig {
    fn check(&self, used: &UnattachedBytes) -> ApiResult<()> {
        let is_exceeded = [
            (used.from_address, self.unattached_megabytes_per_address),
            (used.for_target, self.unattached_megabytes_per_event),
            (used.total, self.unattached_megabytes_total),
        ]
        .into_iter()
        .any(|(bytes, megabytes)| bytes > i64::from(megabytes) * BYTES_PER_MEGABYTE);
        if is_exceeded {
            return Err(ApiError::RateLimited {
                retry_after: QUOTA_RETRY_AFTER,
            });
        }
        Ok(())
    }
}

/// What an upload is, and who may attach it.
#[derive(Clone, Copy)]
pub enum UploadTarget {
    Invitation(UserId),
    Signature(EventId),
}

impl UploadTarget {
    pub(super) fn kind(self) -> MediaKind {
        match self {
            Self::Invitation(_) => MediaKind::Invitation,
            Self::Signature(_) => MediaKind::Signature,
        }
    }

    fn build_origin(self, address: ClientAddress) -> UploadOrigin {
        let (uploader_id, event_id) = match self {
            Self::Invitation(user_id) => (Some(user_id), None),
            Self::Signature(event_id) => (None, Some(event_id)),
        };
        UploadOrigin {
            event_id,
            uploader_id,
            client_address: address.network().to_string(),
        }
    }

    /// A foreign key violation means that the account or event was deleted during the upload.
    fn map_insert_error(self, error: sqlx::Error) -> ApiError {
        match (&error, self) {
            (sqlx::Error::Database(cause), Self::Invitation(_))
                if cause.is_foreign_key_violation() =>
            {
                ApiError::Unauthorized
            }
            (sqlx::Error::Database(cause), Self::Signature(_))
                if cause.is_foreign_key_violation() =>
            {
                ApiError::NotFound
            }
            _ => error.into(),
        }
    }
}

/// Checks `content` and stores it unattached. The caller has authorized `target`.
pub async fn store_upload(
    state: &AppState,
    target: UploadTarget,
    address: ClientAddress,
    content: Vec<u8>,
) -> ApiResult<MediaKey> {
    let kind = target.kind();
    if content.len() > kind.max_byte_count() {
        return Err(ApiError::PayloadTooLarge);
    }
    let image = inspect_image(kind, content).await?;
    let (shared_state, now) = (state.clone(), state.clock.now());
    let key = MediaKey::generate();
    let upload = Upload {
        key: key.clone(),
        image,
        origin: target.build_origin(address),
        expires_at: now + UNATTACHED_LIFETIME,
    };
    state
        .database
        .write(async move |connection| {
            let used = queries::insert_upload(connection, upload, MIN_COUNTED_BYTES, now)
                .await
                .map_err(|error| target.map_insert_error(error))?;
            shared_state.config.upload_quotas.check(&used)
        })
        .await?;
    Ok(key)
}
