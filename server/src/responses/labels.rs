//! The words in which an organizer reads a response, on pages and in CSV.

use std::borrow::Cow;

use rust_i18n::t;

use super::{Response, ResponseSource, ResponseStatus};
use crate::events::{Question, QuestionType};
use crate::language::Language;

pub fn describe_decision(authorized: bool, language: Language) -> Cow<'static, str> {
    let key = if authorized {
        "response.authorized"
    } else {
        "response.declined"
    };
    t!(key, locale = language.tag())
}

pub fn describe_status(response: &Response, language: Language) -> Cow<'static, str> {
    let key = match response.status {
        ResponseStatus::Valid => "response.valid",
        ResponseStatus::Void if response.is_replaced => "response.replaced",
        ResponseStatus::Void => "response.void",
    };
    t!(key, locale = language.tag())
}

pub fn describe_source(source: ResponseSource, language: Language) -> Cow<'static, str> {
    let key = match source {
        ResponseSource::App => "response.source.app",
        ResponseSource::Web => "response.source.web",
        ResponseSource::Paper => "response.source.paper",
    };
    t!(key, locale = language.tag())
}

pub fn describe_answer<'a>(
    question: &Question,
    answer: &'a str,
    language: Language,
) -> Cow<'a, str> {
    match (question.question_type, answer) {
        (QuestionType::YesNo, "yes") => t!("pages.yes", locale = language.tag()),
        (QuestionType::YesNo, "no") => t!("pages.no", locale = language.tag()),
        _ => answer.into(),
    }
}
