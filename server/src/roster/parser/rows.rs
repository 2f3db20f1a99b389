//! Splits pasted text into rows of cells.

use super::chat::strip_message_prefix;
use crate::text::clean_line;

/// In ascending priority: the last one wins a tie.
const DELIMITERS: [u8; 4] = [b',', b'|', b';', b'\t'];

pub struct Row {
    pub line_number: usize,
    pub text: String,
    pub cells: Vec<String>,
}

impl Row {
    pub fn iter_filled_cells(&self) -> impl Iterator<Item = &str> {
        self.cells
            .iter()
            .map(String::as_str)
            .filter(|cell| !cell.is_empty())
    }

    pub fn get_cell(&self, column: Option<usize>) -> &str {
        column
            .and_then(|index| self.cells.get(index))
            .map_or("", String::as_str)
    }
}

pub fn is_number(cell: &str) -> bool {
    !cell.is_empty() && cell.bytes().all(|byte| byte.is_ascii_digit())
}

/// Returns the rows that have at least one non-empty cell.
pub fn split_rows(text: &str) -> Vec<Row> {
    let text = text
        .trim_start_matches('\u{feff}')
        .replace("\r\n", "\n")
        .replace(['\r', '\u{2028}', '\u{2029}'], "\n");
    let lines: Vec<&str> = text.split('\n').map(strip_message_prefix).collect();
    let text = lines.join("\n");
    let text = unquote_single_cell(&text);
    let mut reader = csv::ReaderBuilder::new()
        .has_headers(false)
        .flexible(true)
        .delimiter(detect_delimiter(text))
        // An unclosed quote would make the rest of the text one cell.
        .quoting(text.matches('"').count().is_multiple_of(2))
        .from_reader(text.as_bytes());

    let mut rows = Vec::new();
    let mut record = csv::StringRecord::new();
    let mut start_offset = 0;
    let mut line_number = 1;
    while reader
        .read_record(&mut record)
        .expect("a flexible reader accepts any UTF-8 text")
    {
        let end_offset = reader.position().byte() as usize;
        let source = &text[start_offset..end_offset];
        let blank_line_count = source.len() - source.trim_start_matches('\n').len();
        let row = Row {
            line_number: line_number + blank_line_count,
            text: clean_line(source),
            cells: record.iter().map(clean_line).collect(),
        };
        if row.iter_filled_cells().next().is_some() {
            rows.push(row);
        }
        line_number += source.matches('\n').count();
        start_offset = end_offset;
    }
    rows
}

/// A spreadsheet quotes a copied cell that holds a whole list, a name on each line.
fn unquote_single_cell(text: &str) -> &str {
    text.trim_end()
        .strip_prefix('"')
        .and_then(|rest| rest.strip_suffix('"'))
        .filter(|content| content.contains('\n') && !content.contains('"'))
        .unwrap_or(text)
}

/// Returns the delimiter that occurs outside quotes on the most lines.
fn detect_delimiter(text: &str) -> u8 {
    let count_lines = |delimiter: &u8| {
        text.lines()
            .filter(|line| {
                line.split('"')
                    .step_by(2)
                    .any(|part| part.as_bytes().contains(delimiter))
            })
            .count()
    };
    DELIMITERS
        .into_iter()
        .max_by_key(count_lines)
        .expect("DELIMITERS is not empty")
}
