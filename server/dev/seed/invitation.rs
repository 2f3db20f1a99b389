//! The invitation to the zoo.

use image::ImageFormat;

use super::canvas::{Canvas, Color, Point};
use super::handwriting::{project_stroke, trace_words};

const SKY: Color = 0xCFE8F5;
const WHITE: Color = 0xFFFFFF;
const LETTERING: Color = 0x17593A;
const YELLOW: Color = 0xF4B63F;
const BROWN: Color = 0x9A5B25;

/// Returns a JPEG.
pub fn draw_invitation() -> anyhow::Result<Vec<u8>> {
    let mut canvas = Canvas::new(960, 480, SKY);
    canvas.fill_circle((868.0, 104.0), 48.0, 0xFFD766);
    draw_cloud(&mut canvas, (470.0, 100.0));
    canvas.fill_below(|x| 362.0 - 26.0 * (x / 150.0).sin(), 0x8FCB94);
    draw_tree(&mut canvas, (880.0, 400.0));
    draw_giraffe(&mut canvas);
    canvas.fill_below(|x| 424.0 + 18.0 * (x / 170.0 + 0.6).sin(), 0x4E9F6B);
    draw_title(&mut canvas);
    canvas.encode(ImageFormat::Jpeg)
}

fn draw_title(canvas: &mut Canvas) {
    for stroke in trace_words("um dia no", 1.0) {
        canvas.stroke_spline(
            &project_stroke(&stroke, (74.0, 156.0), 40.0),
            3.0,
            LETTERING,
        );
    }
    canvas.fill_circle((241.0, 101.0), 4.5, LETTERING);

    let letter_z = [(74.0, 202.0), (150.0, 202.0), (74.0, 296.0), (150.0, 296.0)];
    canvas.stroke_polyline(&letter_z, 13.0, LETTERING);
    for x in [234.0, 366.0] {
        canvas.fill_circle((x, 249.0), 61.0, LETTERING);
        canvas.fill_circle((x, 249.0), 35.0, SKY);
    }
    canvas.stroke_line((460.0, 202.0), (460.0, 258.0), 13.0, LETTERING);
    canvas.fill_circle((460.0, 296.0), 14.0, LETTERING);
}

fn draw_cloud(canvas: &mut Canvas, (x, y): Point) {
    canvas.stroke_line((x - 40.0, y), (x + 44.0, y), 17.0, WHITE);
    canvas.fill_circle((x - 10.0, y - 18.0), 26.0, WHITE);
    canvas.fill_circle((x + 22.0, y - 12.0), 19.0, WHITE);
}

fn draw_tree(canvas: &mut Canvas, (x, y): Point) {
    canvas.stroke_line((x, y + 20.0), (x, y - 100.0), 8.0, BROWN);
    for (dx, dy, radius) in [
        (-30.0, -100.0, 32.0),
        (30.0, -102.0, 32.0),
        (0.0, -132.0, 38.0),
    ] {
        canvas.fill_circle((x + dx, y + dy), radius, 0x3A8A58);
    }
}

fn draw_giraffe(canvas: &mut Canvas) {
    for x in [656.0, 680.0, 738.0, 762.0] {
        canvas.stroke_line((x, 330.0), (x, 440.0), 8.0, YELLOW);
    }
    canvas.stroke_spline(
        &[(770.0, 296.0), (792.0, 316.0), (796.0, 350.0)],
        3.5,
        BROWN,
    );
    for (start, end) in [
        ((634.0, 108.0), (632.0, 80.0)),
        ((650.0, 110.0), (656.0, 82.0)),
    ] {
        canvas.stroke_line(start, end, 3.5, BROWN);
        canvas.fill_circle(end, 6.5, BROWN);
    }
    for (start, end, radius) in [
        ((682.0, 312.0), (738.0, 316.0), 38.0),
        ((672.0, 304.0), (646.0, 132.0), 19.0),
        ((640.0, 126.0), (598.0, 142.0), 23.0),
        ((660.0, 116.0), (682.0, 106.0), 7.0),
    ] {
        canvas.stroke_line(start, end, radius, YELLOW);
    }
    for (x, y, radius) in [
        (654.0, 176.0, 8.0),
        (657.0, 212.0, 9.0),
        (668.0, 250.0, 9.0),
        (674.0, 306.0, 12.0),
        (708.0, 294.0, 10.0),
        (712.0, 330.0, 11.0),
        (746.0, 310.0, 13.0),
        (586.0, 138.0, 2.5),
    ] {
        canvas.fill_circle((x, y), radius, BROWN);
    }
    canvas.fill_circle((626.0, 122.0), 4.5, 0x1E2B4F);
    canvas.stroke_spline(
        &[(590.0, 153.0), (601.0, 155.0), (612.0, 149.0)],
        1.5,
        BROWN,
    );
}
