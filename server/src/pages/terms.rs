//! Wording of an event's terms and of the answers to them, which several pages share.

use std::borrow::Cow;

use super::PageContext;
use crate::events::{EventKind, Terms, TimeOfDay};
use crate::responses::Response;
use crate::responses::labels::describe_answer;

impl PageContext {
    pub fn get_kind_label(&self, kind: &EventKind) -> String {
        self.translate(format!("pages.kind.{}", get_kind_name(kind)))
    }

    /// Returns the string `name` as a permission slip or as a waiver words it.
    pub fn translate_for_kind(&self, kind: &EventKind, name: &str) -> String {
        self.translate(format!("form.{}.{name}", get_kind_name(kind)))
    }

    pub fn describe_decision(&self, kind: &EventKind, response: &Response) -> String {
        self.translate_for_kind(
            kind,
            if response.authorized {
                "status_yes"
            } else {
                "status_no"
            },
        )
    }

    /// Returns each question's label and answer. A decline is asked no questions.
    pub fn list_answers<'a>(
        &self,
        terms: &'a Terms,
        response: &'a Response,
    ) -> Vec<(&'a str, Cow<'a, str>)> {
        let questions = terms.questions.iter().filter(|_| response.authorized);
        questions
            .map(|question| {
                let answer = match response.answers.get(&question.id) {
                    Some(answer) => describe_answer(question, answer, self.language),
                    None => self.translate("copy.unanswered").into(),
                };
                (question.label.as_str(), answer)
            })
            .collect()
    }

    pub fn format_times(&self, terms: &Terms) -> String {
        format_time_range(terms.start_time, terms.end_time)
    }
}

/// Returns `09:00–15:00`, or `09:00` without an end time.
pub fn format_time_range(start_time: TimeOfDay, end_time: Option<TimeOfDay>) -> String {
    match end_time {
        Some(end_time) => format!("{start_time}–{end_time}"),
        None => start_time.to_string(),
    }
}

pub fn get_kind_name(kind: &EventKind) -> &'static str {
    match kind {
        EventKind::Permission => "permission",
        EventKind::Waiver => "waiver",
    }
}
