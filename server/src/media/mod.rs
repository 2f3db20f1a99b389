//! Invitation photos and signatures: upload, access and erasure.

mod erasure;
mod inspection;
mod model;
pub mod queries;
mod routes;
mod upload;

pub use erasure::erase_expired_media;
pub use model::{MediaKey, MediaKind};
pub use routes::routes;
pub use upload::{UploadQuotaConfig, UploadTarget, store_upload};
