//! Estimates whether the guardian's copy fits one A4 page in regular type. The classes are those
//! of `web/document/print.css`.

/// In lower-case letters.
const TEXT_LINE_LENGTH: usize = 96;
const SUMMARY_LINE_LENGTH: usize = 60;
const PAGE_LINE_COUNT: usize = 55;
/// The header, summary and signature, when none of their values wraps.
const FIXED_LINE_COUNT: usize = 24;

/// `summary` joins the values that can wrap above the terms; `text` is the terms and answers.
pub fn select_class(summary: &str, text: &str) -> &'static str {
    let line_count = FIXED_LINE_COUNT
        + count_lines(summary, SUMMARY_LINE_LENGTH)
        + count_lines(text, TEXT_LINE_LENGTH);
    if line_count <= PAGE_LINE_COUNT {
        "print-regular"
    } else {
        "print-compact"
    }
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
