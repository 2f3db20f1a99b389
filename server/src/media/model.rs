use std::fmt;

use chrono::Utc;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The random name of an uploaded image.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(transparent)]
pub struct MediaKey(String);

impl MediaKey {
    /// 128 random bits follow a timestamp, so new keys share the last page of an index.
    pub(super) fn generate() -> Self {
        let timestamp = Utc::now().timestamp_millis();
        Self(format!("{timestamp:012x}{:032x}", rand::random::<u128>()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl From<String> for MediaKey {
    fn from(key: String) -> Self {
        Self(key)
    }
}

impl fmt::Display for MediaKey {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(rename_all = "lowercase")]
pub enum MediaKind {
    Invitation,
    Signature,
}

impl MediaKind {
    pub const fn max_byte_count(self) -> usize {
        match self {
            Self::Invitation => 2 * 1024 * 1024,
            Self::Signature => 256 * 1024,
        }
    }

    pub const fn content_type(self) -> &'static str {
        match self {
            Self::Invitation => "image/jpeg",
            Self::Signature => "image/png",
        }
    }
}
