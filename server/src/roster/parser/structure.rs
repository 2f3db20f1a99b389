//! What the rows of a pasted roster reveal together, and no row reveals alone.

use std::collections::{HashMap, HashSet};

use super::classes::ClassCatalog;
use super::header::parse_header;
use super::rows::{Row, is_number};
use super::titles::is_title;

pub struct Structure {
    /// Columns with a number that is not one of the event's classes, such as roll numbers.
    pub numbering_columns: HashSet<usize>,
    /// Columns in which consecutive rows say "Aluno": a role, not a header.
    pub role_columns: HashSet<usize>,
    /// Columns that mostly hold a school, a shift or a teacher beside each child.
    pub title_columns: HashSet<usize>,
    /// Indexes of the rows whose roll number continues that of an adjacent row.
    pub numbered_rows: HashSet<usize>,
    /// Whether most rows end with a colon, as names that await an answer do.
    pub has_answer_prompts: bool,
}

impl Structure {
    pub fn new(rows: &[Row], classes: &ClassCatalog) -> Self {
        let prompt_count = rows.iter().filter(|row| row.text.ends_with(':')).count();
        Self {
            numbering_columns: find_numbering_columns(rows, classes),
            role_columns: find_role_columns(rows),
            title_columns: find_title_columns(rows),
            numbered_rows: find_numbered_rows(rows),
            has_answer_prompts: 2 * prompt_count > rows.len(),
        }
    }
}

fn find_numbering_columns(rows: &[Row], classes: &ClassCatalog) -> HashSet<usize> {
    rows.iter()
        .flat_map(|row| row.cells.iter().enumerate())
        .filter(|(_, cell)| is_number(cell) && classes.find_event_class(cell).is_none())
        .map(|(column, _)| column)
        .collect()
}

fn find_role_columns(rows: &[Row]) -> HashSet<usize> {
    rows.windows(2)
        .filter(|pair| pair[0].text != pair[1].text)
        .filter_map(|pair| {
            let column = parse_header(&pair[0])?.name_column;
            (pair[0].get_cell(Some(column)) == pair[1].get_cell(Some(column))).then_some(column)
        })
        .collect()
}

fn find_title_columns(rows: &[Row]) -> HashSet<usize> {
    let mut title_majorities: HashMap<usize, isize> = HashMap::new();
    for row in rows {
        let has_several_cells = row.iter_filled_cells().count() > 1;
        for (column, cell) in row.cells.iter().enumerate() {
            if !cell.is_empty() {
                let is_title_cell = has_several_cells && is_title(cell);
                *title_majorities.entry(column).or_default() += if is_title_cell { 1 } else { -1 };
            }
        }
    }
    title_majorities.retain(|_, majority| *majority > 0);
    title_majorities.into_keys().collect()
}

fn find_numbered_rows(rows: &[Row]) -> HashSet<usize> {
    let roll_numbers: Vec<Option<u16>> = rows.iter().map(parse_roll_number).collect();
    roll_numbers
        .windows(2)
        .enumerate()
        .filter(|(_, pair)| pair[0].is_some_and(|number| pair[1] == Some(number.wrapping_add(1))))
        .flat_map(|(index, _)| [index, index + 1])
        .collect()
}

fn parse_roll_number(row: &Row) -> Option<u16> {
    let mut numbers = row
        .text
        .split(|character: char| !character.is_ascii_digit());
    numbers.next()?.parse().ok()
}
