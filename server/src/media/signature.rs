//! Checks a signature row by row. A buffer for the whole image would add to peak memory.

use std::io::Cursor;

use png::{Decoder, DecodingError, Limits, Transformations};

use super::inspection::{MAX_DECODER_BYTES, MAX_SIDE_PIXELS};
use crate::error::{ApiError, ApiResult, FieldErrorCode};

/// How much darker than white paper a pixel must be to count as ink, out of 255.
const MIN_INK_DARKNESS: u32 = 48;

/// Fails unless `content` decodes as a PNG that shows both ink and paper when printed on white.
pub(super) fn check_signature(content: &[u8]) -> ApiResult<()> {
    match has_strokes(content) {
        Ok(true) => Ok(()),
        Ok(false) => Err(ApiError::field("file", FieldErrorCode::InvalidMedia)),
        Err(DecodingError::LimitsExceeded) => Err(ApiError::PayloadTooLarge),
        Err(_) => Err(ApiError::UnsupportedMedia),
    }
}

fn has_strokes(content: &[u8]) -> Result<bool, DecodingError> {
    let bytes = MAX_DECODER_BYTES as usize;
    let mut decoder = Decoder::new_with_limits(Cursor::new(content), Limits { bytes });
    let (width, height) = decoder.read_header_info()?.size();
    if width.max(height) > MAX_SIDE_PIXELS {
        return Err(DecodingError::LimitsExceeded);
    }
    decoder.set_transformations(Transformations::ALPHA | Transformations::STRIP_16);
    let mut reader = decoder.read_info()?;
    let channel_count = reader.output_color_type().0.samples();

    let (mut has_ink, mut has_paper) = (false, false);
    // Every row is decoded even when the result is known, so that a damaged file is refused.
    while let Some(row) = reader.next_row()? {
        let pixels = row.data().chunks_exact(channel_count);
        has_ink = has_ink || pixels.clone().any(is_ink);
        has_paper = has_paper || !pixels.clone().all(is_ink);
    }
    Ok(has_ink && has_paper)
}

/// `pixel` is gray or RGB, followed by alpha.
fn is_ink(pixel: &[u8]) -> bool {
    let (color, alpha) = pixel.split_at(pixel.len() - 1);
    let darkness = u8::MAX - color.iter().copied().fold(u8::MAX, u8::min);
    u32::from(darkness) * u32::from(alpha[0]) >= MIN_INK_DARKNESS * u32::from(u8::MAX)
}

#[cfg(test)]
mod tests {
    use png::BitDepth::{Eight, One, Sixteen};
    use png::ColorType::{Grayscale, GrayscaleAlpha, Indexed, Rgb, Rgba};
    use png::{BitDepth, ColorType, Encoder};

    use super::*;
    use crate::media::MediaKind;
    use crate::media::inspection::decode_image;

    /// An image one pixel wide, with a pixel of `color_type` for each of `rows`.
    fn encode_png(color_type: ColorType, depth: BitDepth, rows: &[&[u8]]) -> Vec<u8> {
        let mut content = Vec::new();
        let mut encoder = Encoder::new(&mut content, 1, rows.len() as u32);
        encoder.set_color(color_type);
        encoder.set_depth(depth);
        if color_type == Indexed {
            encoder.set_palette(&[0, 0, 0, 255, 255, 255]);
        }
        let mut writer = encoder.write_header().unwrap();
        writer.write_image_data(&rows.concat()).unwrap();
        writer.finish().unwrap();
        content
    }

    #[test]
    fn strokes_need_ink_and_paper_in_every_color_type() {
        let cases: [(ColorType, BitDepth, &[u8], &[u8]); 9] = [
            (Grayscale, One, &[0], &[128]),
            (Grayscale, Eight, &[0], &[255]),
            (Grayscale, Sixteen, &[0, 0], &[255, 255]),
            (GrayscaleAlpha, Eight, &[0, 255], &[0, 0]),
            (Indexed, Eight, &[0], &[1]),
            (Rgb, Eight, &[255, 255, 0], &[255; 3]),
            (Rgb, Sixteen, &[0; 6], &[255; 6]),
            (Rgba, Eight, &[0, 0, 0, 255], &[0; 4]),
            (Rgba, Sixteen, &[0, 0, 0, 0, 0, 0, 255, 255], &[0; 8]),
        ];
        for (color_type, depth, ink, paper) in cases {
            let results = [[ink, paper], [ink, ink], [paper, paper]]
                .map(|rows| has_strokes(&encode_png(color_type, depth, &rows)).unwrap());
            assert_eq!(results, [true, false, false], "{color_type:?} {depth:?}");
        }
    }

    #[test]
    fn a_damaged_file_is_accepted_only_if_it_can_be_decoded_for_printing() {
        let content = encode_png(Grayscale, Eight, &[&[0], &[255], &[0], &[255]]);
        for index in 0..content.len() {
            let mut altered = content.clone();
            altered[index] ^= 1;
            for damaged in [&content[..index], &altered] {
                assert_eq!(
                    check_signature(damaged).is_ok(),
                    decode_image(MediaKind::Signature, damaged).is_ok(),
                    "damage at byte {index} of {}",
                    damaged.len(),
                );
            }
        }
    }
}
