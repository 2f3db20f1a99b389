//! Plurals, short dates and labels that the account's pages share.

use std::fmt::Display;

use chrono::{DateTime, Datelike, NaiveDate, Utc};
use chrono_tz::Tz;

use crate::events::EventKind;
use crate::pages::PageContext;
use crate::pages::terms::get_kind_name;
use crate::responses::labels::describe_status;
use crate::responses::{Response, ResponseStatus};

pub struct Badge {
    pub label: String,
    /// A `tone-*` class, or empty for the neutral badge.
    pub tone: &'static str,
}

impl PageContext {
    /// Returns `<key>.one` or `<key>.other`, with `count` in place of `%{count}`.
    pub(super) fn translate_count(&self, key: impl Display, count: impl Display) -> String {
        let count = count.to_string();
        let form = if count == "1" { "one" } else { "other" };
        self.translate_with(format!("{key}.{form}"), "count", count)
    }

    /// Returns `Mar` or `mar`.
    pub(super) fn format_short_month(&self, date: &NaiveDate) -> String {
        self.get_list_item("pages.date.months", date.month0())
            .chars()
            .take(3)
            .collect()
    }

    /// Returns `14 May, 09:41`, in `time_zone`.
    pub(super) fn format_short_instant(&self, instant: &DateTime<Utc>, time_zone: &Tz) -> String {
        let local = instant.with_timezone(time_zone);
        let month = self.format_short_month(&local.date_naive());
        format!("{} {month}, {}", local.day(), local.format("%H:%M"))
    }

    /// Returns the key of the string `name` as a permission slip or as a waiver words it.
    pub(super) fn build_kind_key(&self, kind: &EventKind, name: &str) -> String {
        format!("account.{}.{name}", get_kind_name(kind))
    }

    pub(super) fn build_answer_badge(&self, kind: &EventKind, response: &Response) -> Badge {
        match response.status {
            ResponseStatus::Void => Badge {
                label: describe_status(response, self.language).into_owned(),
                tone: "",
            },
            ResponseStatus::Valid => Badge {
                label: self.describe_decision(kind, response),
                tone: if response.authorized {
                    "tone-success"
                } else {
                    "tone-danger"
                },
            },
        }
    }

    /// Returns the first letters of the first and the last word of `name`.
    pub(super) fn format_initials(&self, name: &str) -> String {
        let mut initials = name
            .split(' ')
            .filter_map(|word| word.chars().find(|letter| letter.is_alphabetic()));
        initials
            .next()
            .into_iter()
            .chain(initials.next_back())
            .flat_map(char::to_uppercase)
            .collect()
    }
}
