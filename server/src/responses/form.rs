//! The fields that a signed submission and a paper answer share, and their rules.

use std::ops::RangeInclusive;

use serde::Serialize;

use super::Answers;
use crate::error::{FieldErrorCode, FieldErrors};
use crate::events::{EventDetails, Question, QuestionType};
use crate::text::{PhoneNumber, PhoneNumberError, clean_line, clean_multiline, normalize_class};

const NAME_LENGTH: RangeInclusive<usize> = 2..=100;
const TEXT_ANSWER_LENGTH: RangeInclusive<usize> = 1..=500;
const YES_NO_OPTIONS: [&str; 2] = ["yes", "no"];

/// The fields as the client sent them.
pub(super) struct FormInput<'a> {
    pub guardian_name: &'a str,
    pub guardian_phone: Option<&'a str>,
    pub participant_name: &'a str,
    pub class_name: Option<&'a str>,
    pub transport: Option<&'a str>,
    pub authorized: Option<bool>,
    pub answers: Option<&'a Answers>,
}

/// The fields as they are stored.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub(super) struct Form {
    pub guardian_name: String,
    pub guardian_phone: Option<PhoneNumber>,
    pub participant_name: String,
    pub class_name: Option<String>,
    pub transport: Option<String>,
    pub authorized: bool,
    pub answers: Answers,
}

impl FormInput<'_> {
    /// The result is valid only if `errors` stays empty. A decline keeps no transport or answers.
    pub fn parse(&self, event: &EventDetails, errors: &mut FieldErrors) -> Form {
        let mut form = Form {
            guardian_name: parse_name("guardianName", self.guardian_name, errors),
            guardian_phone: parse_phone(self.guardian_phone.unwrap_or_default(), errors),
            participant_name: parse_name("participantName", self.participant_name, errors),
            class_name: select_option(self.class_name, &event.classes, normalize_class)
                .unwrap_or_else(|code| report("className", code, errors)),
            transport: None,
            authorized: self.authorized == Some(true),
            answers: Answers::new(),
        };
        if self.authorized.is_none() {
            errors.add("authorized", FieldErrorCode::Required);
        }
        if form.authorized {
            form.transport = select_option(self.transport, &event.transport_options, clean_line)
                .unwrap_or_else(|code| report("transport", code, errors));
            let no_answers = Answers::new();
            let answers = self.answers.unwrap_or(&no_answers);
            form.answers = parse_answers(answers, &event.questions, errors);
        }
        form
    }
}

fn report<T>(path: &str, code: FieldErrorCode, errors: &mut FieldErrors) -> Option<T> {
    errors.add(path, code);
    None
}

fn parse_name(path: &str, input: &str, errors: &mut FieldErrors) -> String {
    let name = clean_line(input);
    errors.check_length(path, &name, NAME_LENGTH);
    // Such a name would normalize to nothing, and so match every other one like it.
    if !name.chars().any(char::is_alphanumeric) {
        errors.add(path, FieldErrorCode::Invalid);
    }
    name
}

fn parse_phone(input: &str, errors: &mut FieldErrors) -> Option<PhoneNumber> {
    let code = match input.parse() {
        Ok(phone) => return Some(phone),
        Err(PhoneNumberError::Empty) => return None,
        Err(PhoneNumberError::MissingAreaCode) => FieldErrorCode::MissingAreaCode,
        Err(PhoneNumberError::Invalid) => FieldErrorCode::InvalidPhone,
    };
    report("guardianPhone", code, errors)
}

/// Returns the option whose key equals that of `input`, in the event's spelling. A choice is
/// required unless `options` is empty.
fn select_option(
    input: Option<&str>,
    options: &[impl AsRef<str>],
    build_key: fn(&str) -> String,
) -> Result<Option<String>, FieldErrorCode> {
    let input = input.unwrap_or_default().trim();
    if input.is_empty() {
        return match options {
            [] => Ok(None),
            _ => Err(FieldErrorCode::Required),
        };
    }
    let mut labels = options.iter().map(AsRef::as_ref);
    let exact_match = labels.clone().find(|&option| option == input);
    exact_match
        .or_else(|| {
            let key = build_key(input);
            labels.find(|option| build_key(option) == key)
        })
        .map(|option| Some(option.to_owned()))
        .ok_or(FieldErrorCode::NotAnOption)
}

fn parse_answers(input: &Answers, questions: &[Question], errors: &mut FieldErrors) -> Answers {
    let unknown_id = input
        .keys()
        .find(|&&id| questions.iter().all(|question| question.id != id));
    if let Some(id) = unknown_id {
        errors.add(format!("answers.{id}"), FieldErrorCode::Invalid);
    }
    questions
        .iter()
        .filter_map(|question| {
            let answer = input.get(&question.id).map_or("", String::as_str);
            Some((question.id, parse_answer(answer, question, errors)?))
        })
        .collect()
}

fn parse_answer(input: &str, question: &Question, errors: &mut FieldErrors) -> Option<String> {
    let path = format!("answers.{}", question.id);
    let answer = clean_multiline(input);
    if answer.is_empty() && !question.required {
        return None;
    }
    let selection = match question.question_type {
        QuestionType::Text => {
            errors.check_length(&path, &answer, TEXT_ANSWER_LENGTH);
            return Some(answer);
        }
        QuestionType::YesNo => select_option(Some(&answer), &YES_NO_OPTIONS, clean_line),
        QuestionType::Choice => select_option(Some(&answer), &question.options, clean_line),
    };
    selection.unwrap_or_else(|code| report(&path, code, errors))
}
