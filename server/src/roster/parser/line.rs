//! Decides what one row of a pasted roster means.

use super::classes::ClassCatalog;
use super::header::{Header, is_table_markup, parse_header};
use super::name_cell::{NameCell, find_title_class, is_list_marker, parse_name_cell, trim_class};
use super::rows::{Row, is_number};
use super::structure::Structure;
use super::titles::{is_field_label, is_title};

/// The rows above a header are titles when there are at most this many.
const MAX_TITLE_ROW_COUNT: usize = 8;

pub enum Line {
    Header(Header),
    /// Describes the list. A class that it names applies to the names below it.
    Title {
        class_name: Option<String>,
    },
    Entry(NameCell),
    Invalid,
}

pub struct LineReader<'a> {
    rows: &'a [Row],
    classes: &'a ClassCatalog<'a>,
    structure: Structure,
    title_row_count: usize,
}

impl<'a> LineReader<'a> {
    pub fn new(rows: &'a [Row], classes: &'a ClassCatalog<'a>) -> Self {
        let mut reader = Self {
            rows,
            classes,
            structure: Structure::new(rows, classes),
            title_row_count: 0,
        };
        reader.title_row_count = reader.count_title_rows();
        reader
    }

    /// The rows above the first header are titles, unless several of them are full names.
    fn count_title_rows(&self) -> usize {
        let mut first_rows = self.rows.iter().take(MAX_TITLE_ROW_COUNT + 1);
        let header_index = first_rows
            .position(|row| self.read_header(row).is_some())
            .unwrap_or(0);
        let name_count = (0..header_index)
            .map(|index| self.read_line(index, None))
            .filter(|line| matches!(line, Line::Entry(entry) if entry.has_surname()))
            .count();
        if name_count > 1 { 0 } else { header_index }
    }

    /// A row in a run of roll numbers is a child whatever its words, so that no word list drops it.
    pub fn read_line(&self, row_index: usize, header: Option<&Header>) -> Line {
        let row = &self.rows[row_index];
        let is_numbered = self.structure.numbered_rows.contains(&row_index);
        if row_index < self.title_row_count && !is_numbered {
            return self.read_title(row);
        }
        if let Some(header) = self.read_header(row) {
            return Line::Header(header);
        }
        let cells: Vec<&str> = row.iter_filled_cells().collect();
        let text = cells.join(" ");
        if self.classes.is_class(&cells.join(" - "))
            || self.classes.find_event_class(&text).is_some()
        {
            return Line::Title {
                class_name: Some(trim_class(&text).to_owned()),
            };
        }
        if is_table_markup(row) || cells.first().is_some_and(|cell| is_field_label(cell)) {
            return self.read_title(row);
        }
        let entry = match header {
            Some(header) => self.read_declared_columns(row, header),
            None => self.infer_columns(row, is_numbered),
        };
        let ends_with_colon = text.ends_with(':') && !self.structure.has_answer_prompts;
        // "Turma 5B Azul" names a class, and "Turma 5B Ana Souza" a child.
        let is_class_name = text.to_lowercase().starts_with("turma")
            && entry.as_ref().is_some_and(|entry| !entry.has_surname());
        let is_heading = cells.len() == 1 && (ends_with_colon || is_class_name);
        match entry {
            Some(entry) if is_numbered || !(is_heading || is_title(&entry.name)) => {
                Line::Entry(entry)
            }
            None if !is_title(&text) => Line::Invalid,
            _ => self.read_title(row),
        }
    }

    fn read_header(&self, row: &Row) -> Option<Header> {
        parse_header(row)
            .filter(|header| !self.structure.role_columns.contains(&header.name_column))
    }

    fn read_title(&self, row: &Row) -> Line {
        let class_name = row.iter_filled_cells().find_map(|cell| {
            if self.classes.is_class(cell) {
                Some(trim_class(cell).to_owned())
            } else {
                find_title_class(cell, self.classes)
            }
        });
        Line::Title { class_name }
    }

    fn read_declared_columns(&self, row: &Row, header: &Header) -> Option<NameCell> {
        let name = format!(
            "{} {}",
            row.get_cell(Some(header.name_column)),
            row.get_cell(header.surname_column)
        );
        let mut entry = parse_name_cell(
            &reorder_inverted_name(name.trim(), self.classes),
            self.classes,
        )?;
        let (grade, section) = (
            row.get_cell(header.grade_column),
            row.get_cell(header.class_column),
        );
        let needs_grade =
            section.chars().count() <= 1 && self.classes.find_event_class(section).is_none();
        let class_name = if needs_grade {
            format!("{grade} {section}")
        } else {
            section.to_owned()
        };
        if class_name.contains(char::is_alphanumeric) {
            entry.class_name = Some(class_name.trim().to_owned());
        }
        entry.class_name = entry.class_name.or_else(|| {
            self.find_class_cell(row)
                .map(|column| row.cells[column].clone())
        });
        Some(entry)
    }

    /// Without a header, the name is the first cell with a surname, or else the first with letters.
    /// The cells after a title belong to that title.
    fn infer_columns(&self, row: &Row, is_numbered: bool) -> Option<NameCell> {
        let class_column = self.find_class_cell(row);
        let Structure {
            role_columns,
            title_columns,
            ..
        } = &self.structure;
        let mut names: Vec<NameCell> = row
            .cells
            .iter()
            .enumerate()
            .filter(|(column, _)| Some(*column) != class_column && !role_columns.contains(column))
            .filter(|(column, cell)| !(title_columns.contains(column) && is_title(cell)))
            .filter(|(_, cell)| !self.classes.is_class(cell))
            .filter_map(|(_, cell)| {
                parse_name_cell(&reorder_inverted_name(cell, self.classes), self.classes)
            })
            .collect();
        let mut entry = match names.as_mut_slice() {
            [] => return None,
            [first, ..] if !is_numbered && is_title(&first.name) => names.swap_remove(0),
            [first, second]
                if !first.has_surname()
                    && row
                        .text
                        .contains(&format!("{}, {}", first.name, second.name)) =>
            {
                let name = format!("{} {}", second.name, first.name);
                NameCell {
                    name,
                    ..names.swap_remove(1)
                }
            }
            [first, second] if !first.has_surname() && !second.has_surname() => {
                let name = format!("{} {}", first.name, second.name);
                NameCell {
                    name,
                    ..names.swap_remove(1)
                }
            }
            _ => names.swap_remove(names.iter().position(NameCell::has_surname).unwrap_or(0)),
        };
        if let Some(column) = class_column {
            entry.class_name = Some(trim_class(&row.cells[column]).to_owned());
        }
        Some(entry)
    }

    fn find_class_cell(&self, row: &Row) -> Option<usize> {
        let is_numeric_class = |(column, cell): (usize, &String)| {
            is_number(cell) && !self.structure.numbering_columns.contains(&column)
        };
        let is_ordinal_marker = |column: usize, cell: &str| {
            column == 0 && is_list_marker(cell) && self.classes.find_event_class(cell).is_none()
        };
        row.cells
            .iter()
            .enumerate()
            .rposition(|(column, cell)| {
                self.classes.is_class(cell) && !is_ordinal_marker(column, cell)
            })
            .or_else(|| row.cells.iter().enumerate().rposition(is_numeric_class))
    }
}

/// Turns "Souza, Ana Clara" into "Ana Clara Souza".
fn reorder_inverted_name(cell: &str, classes: &ClassCatalog) -> String {
    let is_name_part = |part: &str| {
        part.starts_with(char::is_alphabetic)
            && !part.contains(|character: char| character.is_ascii_digit() || character == ',')
            && !classes.is_class(part)
    };
    match cell.split_once(", ") {
        Some((surname, given_name))
            if is_name_part(surname) && is_name_part(given_name) && !given_name.ends_with('.') =>
        {
            format!("{given_name} {surname}")
        }
        _ => cell.to_owned(),
    }
}
