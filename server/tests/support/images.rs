use std::io::Cursor;

use image::{DynamicImage, ImageFormat, Rgb, RgbImage, Rgba, RgbaImage};

pub fn encode_image(image: impl Into<DynamicImage>, format: ImageFormat) -> Vec<u8> {
    let mut output = Cursor::new(Vec::new());
    image.into().write_to(&mut output, format).unwrap();
    output.into_inner()
}

/// A dark diagonal stroke on a transparent background.
pub fn build_signature_png() -> Vec<u8> {
    let get_pixel = |x, y| Rgba([20, 30, 60, if x / 2 == y { 255 } else { 0 }]);
    encode_image(RgbaImage::from_fn(48, 24, get_pixel), ImageFormat::Png)
}

pub fn build_invitation_jpeg(width: u32, height: u32) -> Vec<u8> {
    let get_pixel = |x, y| Rgb([x as u8, y as u8, 128]);
    encode_image(
        RgbImage::from_fn(width, height, get_pixel),
        ImageFormat::Jpeg,
    )
}
