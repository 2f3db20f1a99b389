use anyhow::Context;
use podeir_server::events::{EventRecord, Question, QuestionType};
use podeir_server::media::{UploadTarget, store_upload};
use podeir_server::responses::{self, Client, ResponseId, ResponseSource, Submission};
use podeir_server::state::AppState;
use serde::Deserialize;

use super::CLIENT_ADDRESS;
use super::handwriting::draw_signature;

const TEXT_ANSWERS: [&str; 5] = ["", "Alergia a amendoim", "", "", "Usa bombinha para asma"];

/// A row of `students.csv`, or an entry of an event's `extraResponses`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct SeedResponse {
    pub participant_name: String,
    pub class_name: String,
    guardian_name: String,
    #[serde(default)]
    pub arrival_index: usize,
    #[serde(default)]
    is_declined: bool,
    void_reason: Option<String>,
}

pub fn list_students() -> csv::Result<Vec<SeedResponse>> {
    csv::Reader::from_reader(&include_bytes!("students.csv")[..])
        .deserialize()
        .collect()
}

/// Submits `seed`, with a phone, a transport and answers that vary with `index`.
pub async fn seed_response(
    state: &AppState,
    event: &EventRecord,
    index: usize,
    seed: SeedResponse,
) -> anyhow::Result<()> {
    let signature = draw_signature(&seed.guardian_name)?;
    let signature_key = store_upload(
        state,
        UploadTarget::Signature(event.id),
        CLIENT_ADDRESS,
        signature,
    )
    .await?;
    let transport_options = &event.details.transport_options;
    let transport = if index % 4 == 3 {
        transport_options.last()
    } else {
        transport_options.first()
    };
    let answers = event
        .details
        .questions
        .iter()
        .map(|question| (question.id, choose_answer(question, index)));

    let response_id = ResponseId::generate();
    let submission = Submission {
        id: response_id,
        terms_version: event.terms_version,
        guardian_name: seed.guardian_name,
        guardian_phone: format!("119{}", 87_654_321 - index * 1_030_507),
        participant_name: seed.participant_name,
        class_name: Some(seed.class_name),
        transport: transport.filter(|_| !seed.is_declined).cloned(),
        authorized: Some(!seed.is_declined),
        answers: (!seed.is_declined).then(|| answers.collect()),
        signature_key: Some(signature_key),
        signature_point_count: 120,
        adult_confirmed: true,
        source: if index.is_multiple_of(5) {
            ResponseSource::App
        } else {
            ResponseSource::Web
        },
        replaces_receipt_token: None,
    };
    let code = event
        .code
        .as_ref()
        .context("a draft cannot have responses")?;
    let client = Client {
        address: CLIENT_ADDRESS,
        user_agent: None,
    };
    responses::submit_response(state, code.to_string(), submission, client).await?;
    if let Some(reason) = seed.void_reason {
        responses::void_response(state, event.owner_id, response_id, &reason).await?;
    }
    Ok(())
}

fn choose_answer(question: &Question, index: usize) -> String {
    match question.question_type {
        QuestionType::Text => TEXT_ANSWERS[index % TEXT_ANSWERS.len()],
        QuestionType::YesNo if index % 6 == 5 => "no",
        QuestionType::YesNo => "yes",
        QuestionType::Choice => &question.options[index % question.options.len()],
    }
    .to_owned()
}
