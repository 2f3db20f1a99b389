//! Wording that the web form and the guardian's copy share.

use super::PageContext;
use crate::events::{EventKind, Terms};

impl PageContext {
    pub fn get_kind_label(&self, kind: &EventKind) -> String {
        self.translate(format!("pages.kind.{}", get_kind_name(kind)))
    }

    /// Returns the string `name` as a permission slip or as a waiver words it.
    pub fn translate_for_kind(&self, kind: &EventKind, name: &str) -> String {
        self.translate(format!("form.{}.{name}", get_kind_name(kind)))
    }

    /// Returns `09:00–15:00`, or `09:00` without an end time.
    pub fn format_times(&self, terms: &Terms) -> String {
        match terms.end_time {
            Some(end_time) => format!("{}–{end_time}", terms.start_time),
            None => terms.start_time.to_string(),
        }
    }
}

fn get_kind_name(kind: &EventKind) -> &'static str {
    match kind {
        EventKind::Permission => "permission",
        EventKind::Waiver => "waiver",
    }
}
