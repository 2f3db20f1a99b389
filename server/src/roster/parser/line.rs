//! Decides what one row of a pasted roster means.

use std::collections::HashSet;

use super::classes::ClassCatalog;
use super::header::{Header, is_table_markup, is_title, parse_header};
use super::name_cell::{
    NameCell, find_trailing_class, is_list_marker, parse_name_cell, trim_class,
};
use super::rows::{Row, is_number};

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
    classes: &'a ClassCatalog<'a>,
    /// Columns with a number that is not one of the event's classes, such as roll numbers.
    numbering_columns: HashSet<usize>,
    /// Columns in which consecutive rows say "Aluno": a role, not a header.
    role_columns: HashSet<usize>,
}

impl<'a> LineReader<'a> {
    pub fn new(rows: &[Row], classes: &'a ClassCatalog<'a>) -> Self {
        let numbering_columns = rows
            .iter()
            .flat_map(|row| row.cells.iter().enumerate())
            .filter(|(_, cell)| is_number(cell) && classes.find_event_class(cell).is_none())
            .map(|(column, _)| column)
            .collect();
        let role_columns = rows
            .windows(2)
            .filter(|pair| pair[0].text != pair[1].text)
            .filter_map(|pair| {
                let column = parse_header(&pair[0])?.name_column;
                (pair[0].get_cell(Some(column)) == pair[1].get_cell(Some(column))).then_some(column)
            })
            .collect();
        Self {
            classes,
            numbering_columns,
            role_columns,
        }
    }

    pub fn read_header(&self, row: &Row) -> Option<Header> {
        parse_header(row).filter(|header| !self.role_columns.contains(&header.name_column))
    }

    pub fn read_line(&self, row: &Row, header: Option<&Header>) -> Line {
        if let Some(header) = self.read_header(row) {
            return Line::Header(header);
        }
        let text = row.iter_filled_cells().collect::<Vec<_>>().join(" ");
        if self.classes.is_class(&text) || self.classes.find_event_class(&text).is_some() {
            return Line::Title {
                class_name: Some(trim_class(&text).to_owned()),
            };
        }
        if is_table_markup(row) {
            return self.read_title(row);
        }
        let entry = match header {
            Some(header) => self.read_declared_columns(row, header),
            None => self.infer_columns(row),
        };
        match entry {
            Some(entry) if !is_title(&entry.name) && !text.ends_with(':') => Line::Entry(entry),
            None if !is_title(&text) => Line::Invalid,
            _ => self.read_title(row),
        }
    }

    pub fn read_title(&self, row: &Row) -> Line {
        let class_name = row.iter_filled_cells().find_map(|cell| {
            if self.classes.is_class(cell) {
                Some(trim_class(cell).to_owned())
            } else {
                find_trailing_class(cell, self.classes)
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
    fn infer_columns(&self, row: &Row) -> Option<NameCell> {
        let class_column = self.find_class_cell(row);
        let mut names: Vec<NameCell> = row
            .cells
            .iter()
            .enumerate()
            .filter(|(column, _)| {
                Some(*column) != class_column && !self.role_columns.contains(column)
            })
            .filter(|(_, cell)| !self.classes.is_class(cell))
            .filter_map(|(_, cell)| {
                parse_name_cell(&reorder_inverted_name(cell, self.classes), self.classes)
            })
            .collect();
        let mut entry = match names.as_mut_slice() {
            [] => return None,
            [first, second]
                if !first.has_surname()
                    && row
                        .text
                        .contains(&format!("{}, {}", first.name, second.name)) =>
            {
                NameCell {
                    name: format!("{} {}", second.name, first.name),
                    class_name: second.class_name.take(),
                }
            }
            [first, second] if !first.has_surname() && !second.has_surname() => NameCell {
                name: format!("{} {}", first.name, second.name),
                class_name: second.class_name.take(),
            },
            _ => names.swap_remove(names.iter().position(NameCell::has_surname).unwrap_or(0)),
        };
        if let Some(column) = class_column {
            entry.class_name = Some(trim_class(&row.cells[column]).to_owned());
        }
        Some(entry)
    }

    fn find_class_cell(&self, row: &Row) -> Option<usize> {
        let is_numeric_class = |(column, cell): (usize, &String)| {
            is_number(cell) && !self.numbering_columns.contains(&column)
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
