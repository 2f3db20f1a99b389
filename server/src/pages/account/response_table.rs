//! Searches, filters and pages an event's responses.

use std::collections::HashSet;

use serde::{Deserialize, Serialize};

use crate::events::EventDetails;
use crate::participants::{ConsentStatus, Participant};
use crate::responses::{ParticipantId, Response, ResponseStatus};
use crate::text::{matches_search, normalize_class};

const PAGE_SIZE: usize = 50;

/// An empty value filters nothing.
#[derive(Clone, Default, Deserialize, Serialize)]
#[serde(default)]
pub struct ResponseFilter {
    pub search: String,
    /// `authorized`, `declined`, `conflict` or `void`.
    pub answer: String,
    pub transport: String,
    pub class: String,
    /// Starts at 1. A number out of range gives the nearest page.
    pub page: usize,
}

pub struct ResponseTable {
    pub filter: ResponseFilter,
    pub transport_options: Vec<String>,
    pub class_options: Vec<String>,
    pub has_responses: bool,
    pub match_count: usize,
    pub rows: Vec<Response>,
    conflicting_ids: HashSet<ParticipantId>,
}

impl ResponseTable {
    pub fn new(
        mut filter: ResponseFilter,
        details: &EventDetails,
        mut responses: Vec<Response>,
        participants: &[Participant],
    ) -> Self {
        let conflicting_ids = participants
            .iter()
            .filter(|row| row.consent_status == ConsentStatus::Conflict)
            .map(|row| row.id)
            .collect();
        let transports = responses
            .iter()
            .filter_map(|response| response.transport.as_ref());
        let transport_options = list_distinct(
            details.transport_options.iter().chain(transports),
            str::to_owned,
        );
        let classes = responses
            .iter()
            .filter_map(|response| response.class_name.as_ref());
        let class_options = list_distinct(details.classes.iter().chain(classes), normalize_class);
        let has_responses = !responses.is_empty();

        responses.retain(|response| filter.matches(response, &conflicting_ids));
        let match_count = responses.len();
        filter.page = filter.page.clamp(1, match_count.div_ceil(PAGE_SIZE).max(1));
        let rows = responses
            .into_iter()
            .skip((filter.page - 1) * PAGE_SIZE)
            .take(PAGE_SIZE)
            .collect();
        Self {
            filter,
            transport_options,
            class_options,
            has_responses,
            match_count,
            rows,
            conflicting_ids,
        }
    }

    pub fn is_conflicting(&self, response: &Response) -> bool {
        response.status == ResponseStatus::Valid
            && self.conflicting_ids.contains(&response.participant_id)
    }

    /// Returns the one-based positions of the page's first and last row, as `51–100`.
    pub fn format_row_range(&self) -> String {
        let offset = (self.filter.page - 1) * PAGE_SIZE;
        format!("{}–{}", offset + 1, offset + self.rows.len())
    }

    pub fn build_previous_query(&self) -> Option<String> {
        (self.filter.page > 1).then(|| self.build_query(self.filter.page - 1))
    }

    pub fn build_next_query(&self) -> Option<String> {
        (self.filter.page * PAGE_SIZE < self.match_count)
            .then(|| self.build_query(self.filter.page + 1))
    }

    fn build_query(&self, page: usize) -> String {
        serde_urlencoded::to_string(ResponseFilter {
            page,
            ..self.filter.clone()
        })
        .expect("a filter has only strings and a number")
    }
}

impl ResponseFilter {
    fn matches(&self, response: &Response, conflicting_ids: &HashSet<ParticipantId>) -> bool {
        let is_valid = response.status == ResponseStatus::Valid;
        let matches_answer = match self.answer.as_str() {
            "authorized" => is_valid && response.authorized,
            "declined" => is_valid && !response.authorized,
            "conflict" => is_valid && conflicting_ids.contains(&response.participant_id),
            "void" => !is_valid,
            _ => true,
        };
        matches_answer
            && (self.transport.is_empty() || response.transport.as_ref() == Some(&self.transport))
            && (self.class.is_empty()
                || response.class_name.as_deref().map(normalize_class)
                    == Some(normalize_class(&self.class)))
            && (self.search.is_empty() || matches_search(&response.search_text, &self.search))
    }
}

/// Keeps the first value of each key. Values from responses follow the event's own, so that an
/// option since renamed or removed can still be filtered by.
fn list_distinct<'a>(
    values: impl Iterator<Item = &'a String>,
    build_key: fn(&str) -> String,
) -> Vec<String> {
    let (mut seen_values, mut seen_keys) = (HashSet::new(), HashSet::new());
    values
        .filter(|value| seen_values.insert(*value) && seen_keys.insert(build_key(value)))
        .cloned()
        .collect()
}
