//! An event's status and counts, as its card and its page show them.

use super::wording::Badge;
use crate::events::{Event, EventStatus};
use crate::pages::PageContext;
use crate::pages::terms::format_time_range;

/// The widths of the answer bar's segments, in percent.
pub struct AnswerBar {
    pub authorized_width: f32,
    pub declined_width: f32,
}

impl Event {
    fn get_expected_total(&self) -> Option<u32> {
        let roster_count = Some(self.record.roster_count).filter(|&count| count > 0);
        self.record.details.expected_count.or(roster_count)
    }

    pub(super) fn is_draft(&self) -> bool {
        self.record.status == EventStatus::Draft
    }

    /// Returns `None` when no total is expected.
    pub(super) fn build_answer_bar(&self) -> Option<AnswerBar> {
        let counts = &self.record.counts;
        let total = self.get_expected_total()?.max(counts.response_count) as f32;
        Some(AnswerBar {
            authorized_width: 100.0 * counts.authorized_count as f32 / total,
            declined_width: 100.0 * counts.declined_count as f32 / total,
        })
    }
}

impl PageContext {
    pub(super) fn format_title(&self, event: &Event) -> String {
        match event.record.details.title.as_str() {
            "" => self.translate("account.event.untitled"),
            title => title.to_owned(),
        }
    }

    /// An open event whose deadline has passed reads as closed, which is what families see.
    pub(super) fn build_status_badge(&self, event: &Event) -> Badge {
        let (name, tone) = match event.record.status {
            EventStatus::Draft => ("draft", "tone-warning"),
            EventStatus::Open if event.accepting_responses => ("open", "tone-success"),
            EventStatus::Open | EventStatus::Closed => ("closed", ""),
        };
        Badge {
            label: self.translate(format!("account.status.{name}")),
            tone,
        }
    }

    /// Returns `12 of 30 answered`, or `12 answered` when no total is expected.
    pub(super) fn format_answered(&self, event: &Event) -> String {
        let count = event.record.counts.response_count;
        match event.get_expected_total() {
            Some(total) => {
                let text = self.translate_count("account.answered_of", count);
                rust_i18n::replace_patterns(&text, &["total"], &[total.to_string()])
            }
            None if count == 0 => self.translate("account.answered.none"),
            None => self.translate_count("account.answered", count),
        }
    }

    pub(super) fn format_event_times(&self, event: &Event) -> Option<String> {
        let details = &event.record.details;
        Some(format_time_range(details.start_time?, details.end_time))
    }

    pub(super) fn format_deadline(&self, event: &Event) -> Option<String> {
        let details = &event.record.details;
        Some(self.format_short_instant(&details.deadline?, &details.time_zone))
    }
}
