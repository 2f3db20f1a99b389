//! Cursive words and signatures.

use image::ImageFormat;
use podeir_server::text::normalize_text;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};

use super::canvas::{Canvas, Point};

/// One line per letter: its spline points, in x-heights, with y pointing up from the baseline.
const GLYPHS: &str = include_str!("cursive.txt");
const WORD_GAP: f32 = 0.7;
const INITIAL_SCALE: f32 = 2.3;
const SIGNATURE_WIDTH: u32 = 400;
const SIGNATURE_MARGIN: f32 = 10.0;
const INK: u32 = 0x1E2B4F;

/// Returns one stroke per word of `text`, in the units of [`GLYPHS`]. `initial_scale` enlarges
/// each word's first letter.
pub fn trace_words(text: &str, initial_scale: f32) -> Vec<Vec<Point>> {
    let mut pen_x = 0.0;
    let trace_word = |word: &str| {
        let mut stroke = vec![(pen_x - 0.25, 0.15)];
        for (index, letter) in word.chars().enumerate() {
            let glyph = get_glyph(letter);
            let scale = if index == 0 { initial_scale } else { 1.0 };
            // A letter that is already tall grows less in height than in width.
            let height = glyph.iter().map(|(_, y)| y.abs()).fold(1.0, f32::max);
            let vertical_scale = (scale / height).max(1.0);
            stroke.extend(
                glyph
                    .iter()
                    .map(|(x, y)| (pen_x + x * scale, y * vertical_scale)),
            );
            pen_x = stroke[stroke.len() - 1].0 + 0.12;
        }
        pen_x += WORD_GAP;
        stroke
    };
    normalize_text(text).split(' ').map(trace_word).collect()
}

/// Returns a PNG of `name` with a slant, a tremor and a flourish that are the same on every run.
pub fn draw_signature(name: &str) -> anyhow::Result<Vec<u8>> {
    let mut random = StdRng::seed_from_u64(name.bytes().map(u64::from).sum());
    let (slant, rise) = (
        random.random_range(0.15..0.5),
        random.random_range(0.0..0.09),
    );
    let mut strokes = trace_words(name, INITIAL_SCALE);
    let length = strokes
        .iter()
        .flatten()
        .map(|(x, _)| *x)
        .fold(0.0, f32::max);
    let flourish = [
        (length + 0.6, 0.3),
        (length * 0.85, -0.6),
        (length * 0.4, -0.75),
        (0.5, -1.1),
    ];
    if random.random_bool(0.6)
        && let Some(last_stroke) = strokes.last_mut()
    {
        last_stroke.extend(flourish);
    }
    for (x, y) in strokes.iter_mut().flatten() {
        *y += *x * rise + random.random_range(-0.07..0.07);
        *x += *y * slant + random.random_range(-0.04..0.04);
    }

    let (left, right, bottom, top) = strokes.iter().flatten().fold(
        (f32::MAX, f32::MIN, f32::MAX, f32::MIN),
        |(left, right, bottom, top), &(x, y)| {
            (left.min(x), right.max(x), bottom.min(y), top.max(y))
        },
    );
    let scale = (SIGNATURE_WIDTH as f32 - 2.0 * SIGNATURE_MARGIN) / (right - left);
    let height = (top - bottom) * scale + 2.0 * SIGNATURE_MARGIN;
    let mut canvas = Canvas::new(SIGNATURE_WIDTH, height as u32, 0xFFFFFF);
    for stroke in &strokes {
        let origin = (
            SIGNATURE_MARGIN - left * scale,
            SIGNATURE_MARGIN + top * scale,
        );
        canvas.stroke_spline(&project_stroke(stroke, origin, scale), 1.2, INK);
    }
    canvas.encode(ImageFormat::Png)
}

/// Converts a stroke to pixels, with the start of its baseline at `origin`.
pub fn project_stroke(stroke: &[Point], origin: Point, scale: f32) -> Vec<Point> {
    stroke
        .iter()
        .map(|(x, y)| (origin.0 + x * scale, origin.1 - y * scale))
        .collect()
}

fn get_glyph(letter: char) -> Vec<Point> {
    let points = GLYPHS
        .lines()
        .find_map(|line| line.strip_prefix(letter))
        .unwrap_or_default();
    points
        .split_whitespace()
        .filter_map(|point| {
            let (x, y) = point.split_once(',')?;
            Some((x.parse().ok()?, y.parse().ok()?))
        })
        .collect()
}
