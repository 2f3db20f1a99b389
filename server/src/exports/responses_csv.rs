//! The responses as a file that Excel opens correctly with a double click.

use std::borrow::Cow;

use axum::http::header;
use axum::response::IntoResponse;
use chrono_tz::Tz;
use rust_i18n::t;

use crate::auth::UserId;
use crate::error::ApiResult;
use crate::events::queries::{get_owned_event, list_terms_versions};
use crate::events::{EventId, EventRecord, Question, TermsVersion};
use crate::language::Language;
use crate::responses::Response;
use crate::responses::labels::{
    describe_answer, describe_decision, describe_source, describe_status,
};
use crate::responses::queries::list_responses;
use crate::state::AppState;
use crate::text::normalize_text;

/// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";
const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];
/// Excel shows a number of this many digits in scientific notation.
const SCIENTIFIC_DIGIT_COUNT: usize = 12;
const LEADING_COLUMNS: [&str; 7] = [
    "participant",
    "class",
    "answer",
    "status",
    "transport",
    "guardian",
    "phone",
];
const TRAILING_COLUMNS: [&str; 5] = [
    "signed_at",
    "source",
    "receipt",
    "terms_version",
    "void_reason",
];

pub struct CsvFile {
    file_name: String,
    content: Vec<u8>,
}

impl IntoResponse for CsvFile {
    fn into_response(self) -> axum::response::Response {
        let disposition = format!("attachment; filename=\"{}\"", self.file_name);
        let headers = [
            (header::CONTENT_TYPE, "text/csv; charset=utf-8"),
            (header::CONTENT_DISPOSITION, &disposition),
        ];
        (headers, self.content).into_response()
    }
}

struct QuestionColumn<'a> {
    question: &'a Question,
    /// The terms versions that ask `question` with this label.
    versions: Vec<u32>,
}

impl QuestionColumn<'_> {
    fn find_answer<'a>(&self, response: &'a Response) -> Option<&'a String> {
        response
            .answers
            .get(&self.question.id)
            .filter(|_| self.versions.contains(&response.terms_version))
    }
}

/// Exports valid and void responses, oldest first.
pub async fn export_responses_csv(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    language: Language,
) -> ApiResult<CsvFile> {
    let mut snapshot = state.database.begin_snapshot().await?;
    let event = get_owned_event(&mut snapshot, owner_id, event_id).await?;
    let terms_versions = list_terms_versions(&mut snapshot, event_id).await?;
    let responses = list_responses(&mut snapshot, event_id).await?;
    drop(snapshot);

    let columns = list_question_columns(&event, &terms_versions, &responses);
    Ok(CsvFile {
        file_name: build_file_name(&event.details.title, language),
        content: write_csv(&responses, &columns, event.details.time_zone, language)?,
    })
}

/// The current questions come first. A question since removed or reworded has its own column
/// when it has answers, so that no answer appears under words that its guardian did not see.
fn list_question_columns<'a>(
    event: &'a EventRecord,
    terms_versions: &'a [TermsVersion],
    responses: &[Response],
) -> Vec<QuestionColumn<'a>> {
    let current_questions = &event.details.questions;
    let mut columns: Vec<QuestionColumn> = current_questions
        .iter()
        .map(|question| QuestionColumn {
            question,
            versions: Vec::new(),
        })
        .collect();
    for version in terms_versions.iter().rev() {
        for question in &version.terms.questions {
            let is_same_question =
                |column: &&mut QuestionColumn| column.question.has_same_wording(question);
            match columns.iter_mut().find(is_same_question) {
                Some(column) => column.versions.push(version.version),
                None => columns.push(QuestionColumn {
                    question,
                    versions: vec![version.version],
                }),
            }
        }
    }
    let earlier_columns = columns.split_off(current_questions.len());
    columns.extend(earlier_columns.into_iter().filter(|column| {
        responses
            .iter()
            .any(|response| column.find_answer(response).is_some())
    }));
    columns
}

fn write_csv(
    responses: &[Response],
    columns: &[QuestionColumn],
    time_zone: Tz,
    language: Language,
) -> anyhow::Result<Vec<u8>> {
    // Excel splits on the list separator of its locale.
    let delimiter = match language {
        Language::English => b',',
        Language::Portuguese => b';',
    };
    let mut writer = csv::WriterBuilder::new()
        .delimiter(delimiter)
        .terminator(csv::Terminator::CRLF)
        // The other locale's Excel would split an unquoted cell, and could expose a formula in it.
        .quote_style(csv::QuoteStyle::Always)
        .from_writer(Vec::from(BYTE_ORDER_MARK));

    let translate =
        |column: &str| t!(format!("csv.{column}"), locale = language.tag()).into_owned();
    let question_labels = columns.iter().map(|column| column.question.label.clone());
    let labels = LEADING_COLUMNS
        .map(translate)
        .into_iter()
        .chain(question_labels)
        .chain(TRAILING_COLUMNS.map(translate));
    writer.write_record(labels.map(|label| escape_cell(&label).into_owned()))?;

    for response in responses.iter().rev() {
        for cell in build_cells(response, columns, time_zone, language) {
            writer.write_field(&*escape_cell(&cell))?;
        }
        writer.write_record(None::<&[u8]>)?;
    }
    Ok(writer.into_inner()?)
}

fn build_cells<'a>(
    response: &'a Response,
    columns: &[QuestionColumn],
    time_zone: Tz,
    language: Language,
) -> Vec<Cow<'a, str>> {
    let get_text = |text: &'a Option<String>| Cow::from(text.as_deref().unwrap_or_default());
    let mut cells = vec![
        Cow::from(&response.participant_name),
        get_text(&response.class_name),
        describe_decision(response.authorized, language),
        describe_status(response, language),
        get_text(&response.transport),
        Cow::from(&response.guardian_name),
        response
            .guardian_phone
            .as_ref()
            .map(ToString::to_string)
            .unwrap_or_default()
            .into(),
    ];
    cells.extend(columns.iter().map(|column| {
        column
            .find_answer(response)
            .map(|answer| describe_answer(column.question, answer, language))
            .unwrap_or_default()
    }));
    cells.extend([
        // Excel reads this order as a date in every locale.
        response
            .signed_at
            .with_timezone(&time_zone)
            .format("%Y-%m-%d %H:%M:%S")
            .to_string()
            .into(),
        describe_source(response.source, language),
        Cow::from(&response.receipt_no),
        response.terms_version.to_string().into(),
        get_text(&response.void_reason),
    ]);
    cells
}

/// Prefixes an apostrophe to text that a spreadsheet would run as a formula, or would turn into a
/// number that loses digits, as with a document number that starts with zero.
fn escape_cell(text: &str) -> Cow<'_, str> {
    let is_formula = text.trim_start().starts_with(FORMULA_PREFIXES);
    let is_number = text.len() > 1 && text.bytes().all(|byte| byte.is_ascii_digit());
    let loses_digits = is_number && (text.starts_with('0') || text.len() >= SCIENTIFIC_DIGIT_COUNT);
    if is_formula || loses_digits {
        format!("'{text}").into()
    } else {
        text.into()
    }
}

fn build_file_name(title: &str, language: Language) -> String {
    let name = normalize_text(&format!(
        "{} {title}",
        t!("csv.file_name", locale = language.tag())
    ));
    let words: Vec<&str> = name
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect();
    format!("{}.csv", words.join("-"))
}
