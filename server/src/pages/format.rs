//! Dates as each language writes them.

use chrono::{DateTime, Datelike, NaiveDate, Utc};
use chrono_tz::Tz;
use rust_i18n::t;

use super::PageContext;

impl PageContext {
    /// Returns `Friday, 14 May 2027`.
    pub fn format_date(&self, date: &NaiveDate) -> String {
        t!(
            "pages.date.long",
            locale = self.language.tag(),
            weekday =
                self.get_list_item("pages.date.weekdays", date.weekday().num_days_from_monday()),
            day = date.day(),
            month = self.get_list_item("pages.date.months", date.month0()),
            year = date.year(),
        )
        .into_owned()
    }

    /// Returns `14 May 2027, 09:41`, in `time_zone`.
    pub fn format_instant(&self, instant: &DateTime<Utc>, time_zone: &Tz) -> String {
        let local = instant.with_timezone(time_zone);
        t!(
            "pages.date.instant",
            locale = self.language.tag(),
            day = local.day(),
            month = self.get_list_item("pages.date.months", local.month0()),
            year = local.year(),
            time = local.format("%H:%M"),
        )
        .into_owned()
    }

    /// Returns one word of the space-separated list of `key`.
    pub(super) fn get_list_item(&self, key: &str, index: u32) -> String {
        let list = self.translate(key);
        list.split(' ')
            .nth(index as usize)
            .unwrap_or_default()
            .to_owned()
    }
}
