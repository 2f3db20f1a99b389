//! Reads a class list pasted from a document, a chat message or a spreadsheet.

mod chat;
mod classes;
mod header;
mod line;
mod lists;
mod name_cell;
mod remarks;
mod rows;
mod structure;
#[cfg(test)]
mod tests;
mod titles;

use std::collections::HashMap;

use serde::Serialize;
use utoipa::ToSchema;

use self::classes::ClassCatalog;
use self::line::{Line, LineReader};
use self::lists::split_lists;
use self::name_cell::NameCell;
use self::rows::{Row, split_rows};
use super::{CLASS_LENGTH, MAX_ENTRY_COUNT, NAME_LENGTH};
use crate::text::{normalize_class, normalize_text};

/// Leaves room for headings and repeated names around a full roster.
const MAX_ROW_COUNT: usize = 2 * MAX_ENTRY_COUNT;

#[derive(Debug, thiserror::Error)]
#[error("the text has more than {MAX_ENTRY_COUNT} names or {MAX_ROW_COUNT} rows")]
pub struct RosterTooLong;

#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RosterPreview {
    pub entries: Vec<PreviewEntry>,
    pub skipped_lines: Vec<SkippedLine>,
    /// Classes in the text that the event does not have. Empty when the event has no classes.
    pub unknown_classes: Vec<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PreviewEntry {
    pub participant_name: String,
    #[schema(required)]
    pub class_name: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SkippedLine {
    pub line_number: usize,
    pub text: String,
    pub reason: SkipReason,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SkipReason {
    Header,
    Duplicate,
    Invalid,
}

/// Every non-blank line of `text` becomes an entry or a skipped line.
pub fn parse_roster(text: &str, event_classes: &[String]) -> Result<RosterPreview, RosterTooLong> {
    let classes = ClassCatalog::new(event_classes);
    let rows = split_lists(limit_row_count(split_rows(text))?, &classes);
    let rows = limit_row_count(rows)?;
    let reader = LineReader::new(&rows, &classes);

    let mut builder = PreviewBuilder::default();
    let mut header = None;
    let mut heading_class = None;
    for (index, row) in rows.iter().enumerate() {
        match reader.read_line(index, header.as_ref()) {
            Line::Header(columns) => {
                header = Some(columns);
                builder.skip_row(row, SkipReason::Header);
            }
            Line::Title { class_name } => {
                heading_class = class_name.or(heading_class);
                builder.skip_row(row, SkipReason::Header);
            }
            Line::Entry(mut entry) => {
                entry.class_name = entry.class_name.or_else(|| heading_class.clone());
                builder.add_entry(row, entry, &classes);
            }
            Line::Invalid => builder.skip_row(row, SkipReason::Invalid),
        }
    }
    if builder.preview.entries.len() > MAX_ENTRY_COUNT {
        return Err(RosterTooLong);
    }
    if event_classes.is_empty() {
        builder.preview.unknown_classes.clear();
    }
    Ok(builder.preview)
}

fn limit_row_count(rows: Vec<Row>) -> Result<Vec<Row>, RosterTooLong> {
    if rows.len() > MAX_ROW_COUNT {
        return Err(RosterTooLong);
    }
    Ok(rows)
}

#[derive(Default)]
struct PreviewBuilder {
    preview: RosterPreview,
    /// The remark of each entry, by its normalized name and its class.
    entry_remarks: HashMap<(String, Option<String>), String>,
    /// The first spelling of each unknown class, by its normalized form.
    unknown_class_spellings: HashMap<String, String>,
}

impl PreviewBuilder {
    fn skip_row(&mut self, row: &Row, reason: SkipReason) {
        self.preview.skipped_lines.push(SkippedLine {
            line_number: row.line_number,
            text: row.text.clone(),
            reason,
        });
    }

    fn add_entry(&mut self, row: &Row, entry: NameCell, classes: &ClassCatalog) {
        let class_length = entry
            .class_name
            .as_ref()
            .map_or(0, |name| name.chars().count());
        if !NAME_LENGTH.contains(&entry.name.chars().count())
            || !CLASS_LENGTH.contains(&class_length)
        {
            return self.skip_row(row, SkipReason::Invalid);
        }
        let class_name = entry.class_name.map(|name| self.spell_class(name, classes));
        let key = (normalize_text(&entry.name), class_name.clone());
        match self.entry_remarks.get(&key) {
            None => {
                self.entry_remarks.insert(key, entry.remark);
                self.preview.entries.push(PreviewEntry {
                    participant_name: entry.name,
                    class_name,
                });
            }
            // Another remark may be all that tells two children apart.
            Some(remark) if !entry.remark.is_empty() && *remark != entry.remark => {
                let namesake = NameCell {
                    name: format!("{} ({})", entry.name, entry.remark),
                    class_name,
                    remark: String::new(),
                };
                self.add_entry(row, namesake, classes);
            }
            Some(_) => self.skip_row(row, SkipReason::Duplicate),
        }
    }

    fn spell_class(&mut self, class_name: String, classes: &ClassCatalog) -> String {
        if let Some(event_class) = classes.find_event_class(&class_name) {
            return event_class.to_owned();
        }
        let spelling = self
            .unknown_class_spellings
            .entry(normalize_class(&class_name))
            .or_insert_with(|| {
                self.preview.unknown_classes.push(class_name.clone());
                class_name
            });
        spelling.clone()
    }
}
