//! Estimates the largest type at which the guardian's copy prints on one A4 page. The classes are
//! those of `web/document/print.css`.

struct Density {
    class: &'static str,
    column_count: usize,
    /// Lower-case letters in a line of one column.
    line_length: usize,
    page_line_count: usize,
}

const DENSITIES: [Density; 3] = [
    Density {
        class: "print-regular",
        column_count: 1,
        line_length: 96,
        page_line_count: 55,
    },
    Density {
        class: "print-compact",
        column_count: 2,
        line_length: 58,
        page_line_count: 70,
    },
    Density {
        class: "print-dense",
        column_count: 3,
        line_length: 46,
        page_line_count: 86,
    },
];

/// Fits the longest terms and answers, by printing their line breaks as spaces.
const MINIMAL_CLASS: &str = "print-minimal";

/// The header, summary and signature, when none of their values wraps.
const FIXED_LINE_COUNT: usize = 24;
const SUMMARY_LINE_LENGTH: usize = 60;

/// `summary` joins the values that can wrap above the terms; `text` is the terms and answers.
pub fn select_class(summary: &str, text: &str) -> &'static str {
    let summary_line_count = FIXED_LINE_COUNT + count_lines(summary, SUMMARY_LINE_LENGTH);
    DENSITIES
        .iter()
        .find(|density| {
            let text_line_count =
                count_lines(text, density.line_length).div_ceil(density.column_count);
            summary_line_count + text_line_count <= density.page_line_count
        })
        .map_or(MINIMAL_CLASS, |density| density.class)
}

fn count_lines(text: &str, line_length: usize) -> usize {
    text.lines()
        .map(|line| estimate_width(line).div_ceil(line_length).max(1))
        .sum()
}

/// Returns the width of `line` in lower-case letters. A capital is about a third wider.
fn estimate_width(line: &str) -> usize {
    let capital_count = line
        .chars()
        .filter(|character| character.is_uppercase())
        .count();
    line.chars().count() + capital_count / 3
}
