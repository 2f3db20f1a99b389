//! Invitation photos and signatures: upload, access and erasure.

mod blocking;
mod erasure;
mod inspection;
mod model;
mod print_copy;
pub mod queries;
mod routes;
mod signature;
mod upload;

pub use erasure::erase_expired_media;
pub use model::{MediaKey, MediaKind};
pub use print_copy::{MAX_CONCURRENT_CONVERSIONS, create_print_copy};
pub use routes::routes;
pub use upload::{UploadQuotaConfig, UploadTarget, store_upload};
