//! Extractors whose rejections are [`ApiError`](crate::error::ApiError)s. Handlers use these in
//! place of axum's, whose rejections are plain text.

mod client_address;
mod input;

pub use client_address::ClientAddress;
pub use input::{Json, Path, Query};
