use std::collections::HashSet;
use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{EventDetails, EventId, EventKind, Question, QuestionType, TimeOfDay};
use crate::error::{ApiResult, FieldErrorCode, FieldErrors};
use crate::media::MediaKey;
use crate::responses::MAX_VALID_RESPONSE_COUNT;
use crate::text::{clean_line, clean_multiline, normalize_class};

const DEFAULT_TIME_ZONE: Tz = Tz::America__Sao_Paulo;
const TITLE_LENGTH: RangeInclusive<usize> = 3..=120;
const DESCRIPTION_LENGTH: RangeInclusive<usize> = 0..=5000;
const LOCATION_LENGTH: RangeInclusive<usize> = 0..=200;
const QUESTION_LABEL_LENGTH: RangeInclusive<usize> = 1..=120;
const YEARS: RangeInclusive<i32> = 2000..=2100;
const MAX_QUESTION_COUNT: usize = 20;
const MIN_CHOICE_OPTION_COUNT: usize = 2;

const TRANSPORT_OPTIONS: ListRule = ListRule {
    max_count: 10,
    max_length: 40,
    build_key: str::to_lowercase,
};
const CLASSES: ListRule = ListRule {
    max_count: 50,
    max_length: 40,
    build_key: normalize_class,
};
const CHOICE_OPTIONS: ListRule = ListRule {
    max_count: 20,
    max_length: 120,
    build_key: str::to_lowercase,
};

/// The body of `POST /events` and `PUT /events/{id}`. An omitted string or list is empty.
#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventInput {
    /// `POST` only. Repeating a request with the same id creates no second event.
    pub id: Option<EventId>,
    /// Required by `PUT`: the revision on which the edit is based.
    pub revision: Option<u32>,
    pub kind: EventKind,
    pub title: Option<String>,
    pub description: Option<String>,
    pub date: Option<NaiveDate>,
    pub start_time: Option<TimeOfDay>,
    pub end_time: Option<TimeOfDay>,
    /// IANA name. Defaults to `America/Sao_Paulo`.
    #[schema(value_type = Option<String>)]
    pub time_zone: Option<Tz>,
    pub location: Option<String>,
    pub transport_options: Option<Vec<String>>,
    pub classes: Option<Vec<String>>,
    pub expected_count: Option<i64>,
    pub deadline: Option<DateTime<Utc>>,
    pub invite_image_key: Option<MediaKey>,
    pub questions: Option<Vec<Question>>,
}

impl EventInput {
    /// Cleans the text and applies the limits that hold for drafts too.
    pub(super) fn into_details(self) -> ApiResult<EventDetails> {
        let mut errors = FieldErrors::default();
        let details = EventDetails {
            kind: self.kind,
            title: clean_line(&self.title.unwrap_or_default()),
            description: clean_multiline(&self.description.unwrap_or_default()),
            date: self.date,
            start_time: self.start_time,
            end_time: self.end_time,
            time_zone: self.time_zone.unwrap_or(DEFAULT_TIME_ZONE),
            location: clean_line(&self.location.unwrap_or_default()),
            transport_options: TRANSPORT_OPTIONS.parse(
                "transportOptions",
                &self.transport_options.unwrap_or_default(),
                &mut errors,
            ),
            classes: CLASSES.parse("classes", &self.classes.unwrap_or_default(), &mut errors),
            expected_count: self
                .expected_count
                .and_then(|count| parse_expected_count(count, &mut errors)),
            deadline: self.deadline,
            invite_image_key: self.invite_image_key,
            questions: parse_questions(&self.questions.unwrap_or_default(), &mut errors),
        };
        check_limits(&details, &mut errors);
        errors.into_result()?;
        Ok(details)
    }
}

fn check_limits(details: &EventDetails, errors: &mut FieldErrors) {
    if !details.title.is_empty() {
        errors.check_length("title", &details.title, TITLE_LENGTH);
    }
    errors.check_length("description", &details.description, DESCRIPTION_LENGTH);
    errors.check_length("location", &details.location, LOCATION_LENGTH);

    for (path, year) in [
        ("date", details.date.map(|date| date.year())),
        ("deadline", details.deadline.map(|deadline| deadline.year())),
    ] {
        if year.is_some_and(|year| !YEARS.contains(&year)) {
            errors.add(path, FieldErrorCode::OutOfRange);
        }
    }
}

fn parse_expected_count(input: i64, errors: &mut FieldErrors) -> Option<u32> {
    let count = u32::try_from(input)
        .ok()
        .filter(|count| (1..=MAX_VALID_RESPONSE_COUNT).contains(count));
    if count.is_none() {
        errors.add("expectedCount", FieldErrorCode::OutOfRange);
    }
    count
}

fn parse_questions(questions: &[Question], errors: &mut FieldErrors) -> Vec<Question> {
    if questions.len() > MAX_QUESTION_COUNT {
        errors.add("questions", FieldErrorCode::TooMany);
        return Vec::new();
    }
    let mut ids = HashSet::new();
    let mut parsed_questions = Vec::new();
    for (index, question) in questions.iter().enumerate() {
        let path = format!("questions.{index}");
        if !ids.insert(question.id) {
            errors.add(format!("{path}.id"), FieldErrorCode::Duplicate);
        }
        parsed_questions.push(parse_question(&path, question, errors));
    }
    parsed_questions
}

fn parse_question(path: &str, question: &Question, errors: &mut FieldErrors) -> Question {
    let label = clean_line(&question.label);
    errors.check_length(&format!("{path}.label"), &label, QUESTION_LABEL_LENGTH);

    let mut options = Vec::new();
    if question.question_type == QuestionType::Choice {
        let options_path = format!("{path}.options");
        options = CHOICE_OPTIONS.parse(&options_path, &question.options, errors);
        if question.options.len() < MIN_CHOICE_OPTION_COUNT {
            errors.add(options_path, FieldErrorCode::TooFewOptions);
        }
    }
    Question {
        label,
        options,
        ..*question
    }
}

/// The limits of a list of labels.
struct ListRule {
    max_count: usize,
    max_length: usize,
    /// Labels with equal keys are duplicates.
    build_key: fn(&str) -> String,
}

impl ListRule {
    fn parse(&self, path: &str, labels: &[String], errors: &mut FieldErrors) -> Vec<String> {
        if labels.len() > self.max_count {
            errors.add(path, FieldErrorCode::TooMany);
            return Vec::new();
        }
        let labels: Vec<String> = labels.iter().map(|label| clean_line(label)).collect();
        let mut keys = HashSet::new();
        for (index, label) in labels.iter().enumerate() {
            let label_path = format!("{path}.{index}");
            if label.is_empty() || keys.insert((self.build_key)(label)) {
                errors.check_length(&label_path, label, 1..=self.max_length);
            } else {
                errors.add(label_path, FieldErrorCode::Duplicate);
            }
        }
        labels
    }
}
