//! Converts a stored signature to the JPEG that goes into a PDF.
//!
//! Chromium copies a JPEG into a PDF unchanged, but decodes a PNG and compresses its colours and
//! its alpha again, which doubles the time to print a form.

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageError, Rgb, RgbImage, Rgba};
use tokio::sync::Semaphore;

use super::MediaKind;
use super::blocking::run_with_permit;
use super::inspection::decode_image;

/// How many signatures the process converts at a time, which bounds the memory for their pixels.
pub const MAX_CONCURRENT_CONVERSIONS: usize = 2;
// Over 300 dpi in the form's signature box of 210 by 45 pt.
const MAX_WIDTH_PIXELS: u32 = 960;
const MAX_HEIGHT_PIXELS: u32 = 240;
const JPEG_QUALITY: u8 = 85;

static CONVERSION_PERMITS: Semaphore = Semaphore::const_new(MAX_CONCURRENT_CONVERSIONS);

/// Returns `signature_png` on white paper, as a JPEG.
pub async fn create_print_copy(signature_png: Vec<u8>) -> anyhow::Result<Vec<u8>> {
    let convert = move || convert_signature(&signature_png);
    Ok(run_with_permit(&CONVERSION_PERMITS, convert).await??)
}

fn convert_signature(signature_png: &[u8]) -> Result<Vec<u8>, ImageError> {
    let pixels = decode_image(MediaKind::Signature, signature_png)?.into_rgba8();
    let mut image = DynamicImage::from(RgbImage::from_fn(
        pixels.width(),
        pixels.height(),
        |x, y| blend_with_white(pixels[(x, y)]),
    ));
    if image.width() > MAX_WIDTH_PIXELS || image.height() > MAX_HEIGHT_PIXELS {
        image = image.thumbnail(MAX_WIDTH_PIXELS, MAX_HEIGHT_PIXELS);
    }
    let mut jpeg = Vec::new();
    image.write_with_encoder(JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY))?;
    Ok(jpeg)
}

fn blend_with_white(Rgba([red, green, blue, alpha]): Rgba<u8>) -> Rgb<u8> {
    Rgb([red, green, blue].map(|channel| {
        let darkness = u16::from(u8::MAX - channel) * u16::from(alpha) / u16::from(u8::MAX);
        u8::MAX - darkness as u8
    }))
}

#[cfg(test)]
mod tests {
    use std::io::Cursor;

    use image::{ImageFormat, RgbaImage};

    use super::*;

    fn convert_pixels(pixels: RgbaImage) -> RgbImage {
        let mut png = Cursor::new(Vec::new());
        pixels.write_to(&mut png, ImageFormat::Png).unwrap();
        let jpeg = convert_signature(png.get_ref()).unwrap();
        image::load_from_memory_with_format(&jpeg, ImageFormat::Jpeg)
            .unwrap()
            .into_rgb8()
    }

    fn convert_color(color: [u8; 4]) -> [u8; 3] {
        convert_pixels(RgbaImage::from_pixel(8, 8, Rgba(color)))[(4, 4)].0
    }

    #[test]
    fn a_transparent_pixel_becomes_pure_white() {
        assert_eq!(convert_color([0, 0, 0, 0]), [255, 255, 255]);
    }

    #[test]
    fn ink_keeps_its_color_as_seen_on_white() {
        for (ink, expected) in [
            ([30, 43, 79, 255], [30, 43, 79]),
            ([30, 43, 79, 128], [142, 149, 167]),
        ] {
            let actual = convert_color(ink);
            let is_close = (0..3).all(|index| actual[index].abs_diff(expected[index]) <= 2);
            assert!(is_close, "expected {expected:?}, got {actual:?}");
        }
    }

    #[test]
    fn only_an_oversized_signature_is_reduced_and_it_keeps_its_proportions() {
        for ((width, height), expected) in [
            ((48, 24), (48, 24)),
            ((480, 240), (480, 240)),
            ((600, 480), (300, 240)),
            ((1920, 100), (960, 50)),
            ((2048, 1), (960, 1)),
        ] {
            let print_copy = convert_pixels(RgbaImage::new(width, height));
            assert_eq!(print_copy.dimensions(), expected);
        }
    }
}
