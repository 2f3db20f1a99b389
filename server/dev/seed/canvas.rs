//! Anti-aliased drawing, enough for signatures and one invitation.

use std::io::Cursor;

use image::{ImageFormat, RgbImage};

pub type Point = (f32, f32);
/// `0xRRGGBB`.
pub type Color = u32;

const SPLINE_STEP_COUNT: u8 = 6;

pub struct Canvas {
    width: u32,
    height: u32,
    pixels: Vec<u8>,
}

impl Canvas {
    pub fn new(width: u32, height: u32, background: Color) -> Self {
        let pixels = background.to_be_bytes()[1..].repeat((width * height) as usize);
        Self {
            width,
            height,
            pixels,
        }
    }

    pub fn fill_circle(&mut self, center: Point, radius: f32, color: Color) {
        self.stroke_line(center, center, radius, color);
    }

    /// Fills everything below the curve `y = get_top(x)`.
    pub fn fill_below(&mut self, get_top: impl Fn(f32) -> f32, color: Color) {
        for x in 0..self.width {
            let top = get_top(x as f32);
            for y in top as u32..self.height {
                self.blend_pixel(x, y, color, y as f32 + 1.0 - top);
            }
        }
    }

    /// Draws a line with round ends.
    pub fn stroke_line(&mut self, start: Point, end: Point, radius: f32, color: Color) {
        let get_range = |a: f32, b: f32, size: u32| {
            (a.min(b) - radius - 1.0) as u32..size.min((a.max(b) + radius + 2.0) as u32)
        };
        let (dx, dy) = (end.0 - start.0, end.1 - start.1);
        let squared_length = (dx * dx + dy * dy).max(f32::EPSILON);
        for y in get_range(start.1, end.1, self.height) {
            for x in get_range(start.0, end.0, self.width) {
                let (px, py) = (x as f32 - start.0, y as f32 - start.1);
                let along = ((px * dx + py * dy) / squared_length).clamp(0.0, 1.0);
                let distance = (px - along * dx).hypot(py - along * dy);
                self.blend_pixel(x, y, color, radius + 0.5 - distance);
            }
        }
    }

    pub fn stroke_polyline(&mut self, points: &[Point], radius: f32, color: Color) {
        for pair in points.windows(2) {
            self.stroke_line(pair[0], pair[1], radius, color);
        }
    }

    /// Draws a Catmull-Rom spline through `points`.
    pub fn stroke_spline(&mut self, points: &[Point], radius: f32, color: Color) {
        let padded = [&points[..1], points, &points[points.len() - 1..]].concat();
        let curve: Vec<Point> = padded
            .windows(4)
            .flat_map(|window| {
                (0..=SPLINE_STEP_COUNT).map(|step| {
                    let t = f32::from(step) / f32::from(SPLINE_STEP_COUNT);
                    let x = interpolate_spline([0, 1, 2, 3].map(|index| window[index].0), t);
                    let y = interpolate_spline([0, 1, 2, 3].map(|index| window[index].1), t);
                    (x, y)
                })
            })
            .collect();
        self.stroke_polyline(&curve, radius, color);
    }

    pub fn encode(self, format: ImageFormat) -> anyhow::Result<Vec<u8>> {
        let image = RgbImage::from_raw(self.width, self.height, self.pixels)
            .expect("the buffer has three bytes per pixel");
        let mut output = Cursor::new(Vec::new());
        image.write_to(&mut output, format)?;
        Ok(output.into_inner())
    }

    fn blend_pixel(&mut self, x: u32, y: u32, color: Color, coverage: f32) {
        let offset = (y * self.width + x) as usize * 3;
        let pixel = &mut self.pixels[offset..offset + 3];
        let channels = &color.to_be_bytes()[1..];
        if coverage >= 1.0 {
            pixel.copy_from_slice(channels);
        } else if coverage > 0.0 {
            for (old, new) in pixel.iter_mut().zip(channels) {
                *old = (f32::from(*old) * (1.0 - coverage) + f32::from(*new) * coverage) as u8;
            }
        }
    }
}

fn interpolate_spline([a, b, c, d]: [f32; 4], t: f32) -> f32 {
    b + 0.5 * t * (c - a + t * (2.0 * a - 5.0 * b + 4.0 * c - d + t * (3.0 * (b - c) + d - a)))
}
