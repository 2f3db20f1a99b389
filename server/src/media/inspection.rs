//! Checks an upload by decoding it.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, Limits};
use sha2::{Digest, Sha256};
use tokio::sync::Semaphore;

use super::MediaKind;
use super::blocking::run_with_permit;
use super::signature::check_signature;
use crate::error::{ApiError, ApiResult};

pub(super) const MAX_SIDE_PIXELS: u32 = 2048;
pub(super) const MAX_DECODER_BYTES: u64 = 32 * 1024 * 1024;
const PREVIEW_SIDE_PIXELS: u32 = 800;
const PREVIEW_QUALITY: u8 = 75;
const MAX_PREVIEW_BYTES: usize = 300_000;

// The permits bound the process's memory for decoded pixels. Each kind has its own, so that
// signatures never wait behind a large photo.
static SIGNATURE_PERMITS: Semaphore = Semaphore::const_new(2);
static INVITATION_PERMITS: Semaphore = Semaphore::const_new(1);

/// An upload that decodes as its kind requires.
pub struct InspectedImage {
    pub kind: MediaKind,
    pub content: Vec<u8>,
    /// Hex SHA-256 of `content`.
    pub content_hash: String,
    /// The small version of an invitation, for link previews.
    pub preview: Option<Vec<u8>>,
}

impl InspectedImage {
    pub fn count_bytes(&self) -> i64 {
        (self.content.len() + self.preview.as_ref().map_or(0, Vec::len)) as i64
    }
}

pub async fn inspect_image(kind: MediaKind, content: Vec<u8>) -> ApiResult<InspectedImage> {
    let permits = match kind {
        MediaKind::Invitation => &INVITATION_PERMITS,
        MediaKind::Signature => &SIGNATURE_PERMITS,
    };
    run_with_permit(permits, move || inspect_content(kind, content)).await?
}

fn inspect_content(kind: MediaKind, content: Vec<u8>) -> ApiResult<InspectedImage> {
    let preview = match kind {
        MediaKind::Invitation => Some(create_preview(&content)?),
        MediaKind::Signature => {
            check_signature(&content)?;
            None
        }
    };
    Ok(InspectedImage {
        kind,
        content_hash: hex::encode(Sha256::digest(&content)),
        content,
        preview,
    })
}

pub(super) fn decode_image(kind: MediaKind, content: &[u8]) -> Result<DynamicImage, ImageError> {
    let format = match kind {
        MediaKind::Invitation => ImageFormat::Jpeg,
        MediaKind::Signature => ImageFormat::Png,
    };
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_SIDE_PIXELS);
    limits.max_image_height = Some(MAX_SIDE_PIXELS);
    limits.max_alloc = Some(MAX_DECODER_BYTES);

    let mut reader = ImageReader::with_format(Cursor::new(content), format);
    reader.limits(limits);
    let mut decoder = reader.into_decoder()?;
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    image.apply_orientation(orientation);
    Ok(image)
}

fn create_preview(invitation: &[u8]) -> ApiResult<Vec<u8>> {
    let image = decode_image(MediaKind::Invitation, invitation).map_err(|error| match error {
        ImageError::Limits(_) => ApiError::PayloadTooLarge,
        _ => ApiError::UnsupportedMedia,
    })?;
    Ok(encode_preview(image).map_err(anyhow::Error::from)?)
}

fn encode_preview(mut image: DynamicImage) -> Result<Vec<u8>, ImageError> {
    let mut side = PREVIEW_SIDE_PIXELS.min(image.width().max(image.height()));
    loop {
        image = image.thumbnail(side, side);
        let mut preview = Vec::new();
        image.write_with_encoder(JpegEncoder::new_with_quality(&mut preview, PREVIEW_QUALITY))?;
        if preview.len() < MAX_PREVIEW_BYTES {
            return Ok(preview);
        }
        side = side * 3 / 4;
    }
}
