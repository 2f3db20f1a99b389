use std::collections::HashMap;

use serde_json::json;

use crate::support::TestResponse;
use crate::support::trip::{ALLERGY_QUESTION_ID, PHOTO_QUESTION_ID, Trip};

async fn download_csv(trip: &Trip, language: &str) -> TestResponse {
    trip.get("/responses.csv")
        .header("accept-language", language)
        .send()
        .await
}

/// Returns the cells of `column` in the English file.
async fn read_column(trip: &Trip, column: &str) -> Vec<String> {
    let file = download_csv(trip, "en").await;
    let rows =
        csv::Reader::from_reader(&file.body[..]).into_deserialize::<HashMap<String, String>>();
    rows.map(|row| row.unwrap()[column].clone()).collect()
}

async fn answer_allergy_question(trip: &Trip, answer: &str) {
    trip.sign_form(
        "João Lima",
        json!({"answers": {ALLERGY_QUESTION_ID: answer}}),
    )
    .await;
}

#[tokio::test]
async fn the_portuguese_file_has_a_byte_order_mark_semicolons_and_a_column_per_question() {
    let trip = Trip::publish().await;
    trip.sign_form(
        "Conceição D'Ávila",
        json!({"answers": {ALLERGY_QUESTION_ID: "Pólen; \"ovo\"", PHOTO_QUESTION_ID: "no"}}),
    )
    .await;
    let receipt_number = &trip.get_json("/responses").await["responses"][0]["receiptNo"];

    let expected = format!(
        concat!(
            "\u{feff}",
            r#""Participante";"Turma";"Resposta";"Situação";"Transporte";"Responsável";"Telefone";"#,
            r#""Allergies";"Photos allowed?";"Assinada em";"Origem";"Comprovante";"#,
            r#""Versão dos termos";"Motivo da anulação""#,
            "\r\n",
            r#""Conceição D'Ávila";"5º B";"Autorizado";"Válida";"School bus";"Marta Lima";"#,
            r#""(11) 98765-4321";"Pólen; ""ovo""";"Não";"2027-05-03 09:00:00";"#,
            r#""Formulário on-line";{};"1";"""#,
            "\r\n",
        ),
        receipt_number,
    );
    assert_eq!(download_csv(&trip, "pt-BR").await.text(), expected);
}

#[tokio::test]
async fn text_that_a_spreadsheet_would_run_is_prefixed() {
    let trip = Trip::publish().await;
    for answer in ["=1+1", "+55 11", "-2", "@SUM(A1)"] {
        answer_allergy_question(&trip, answer).await;
    }
    assert_eq!(
        read_column(&trip, "Allergies").await,
        ["'=1+1", "'+55 11", "'-2", "'@SUM(A1)"]
    );
}

#[tokio::test]
async fn a_name_and_a_question_label_that_start_with_an_equals_sign_stay_text() {
    let trip = Trip::publish().await;
    trip.edit(json!({"questions": [{"id": ALLERGY_QUESTION_ID, "label": "=A1", "type": "text"}]}))
        .await;
    trip.authorize("=A2").await;
    assert_eq!(read_column(&trip, "Participant").await, ["'=A2"]);
    assert_eq!(read_column(&trip, "'=A1").await, [""]);
}

#[tokio::test]
async fn a_cell_with_the_other_languages_delimiter_is_quoted() {
    let trip = Trip::publish().await;
    answer_allergy_question(&trip, "egg;=1+1").await;
    assert!(
        download_csv(&trip, "en")
            .await
            .text()
            .contains(",\"egg;=1+1\",")
    );
}

#[tokio::test]
async fn a_number_that_would_lose_digits_stays_text() {
    let trip = Trip::publish().await;
    for answer in ["01234567890", "5511987654321", "42"] {
        answer_allergy_question(&trip, answer).await;
    }
    assert_eq!(
        read_column(&trip, "Allergies").await,
        ["'01234567890", "'5511987654321", "42"]
    );
}

#[tokio::test]
async fn an_answer_stays_under_the_wording_that_its_guardian_saw() {
    let trip = Trip::publish().await;
    answer_allergy_question(&trip, "Peanuts").await;
    trip.edit(json!({"questions": [{"id": ALLERGY_QUESTION_ID, "label": "Favourite food", "type": "text"}]})).await;
    answer_allergy_question(&trip, "Pasta").await;
    assert_eq!(read_column(&trip, "Allergies").await, ["Peanuts", ""]);
    assert_eq!(read_column(&trip, "Favourite food").await, ["", "Pasta"]);
}

#[tokio::test]
async fn a_void_response_is_marked_with_its_reason() {
    let trip = Trip::publish().await;
    trip.void(&trip.authorize("João Lima").await).await;
    assert_eq!(read_column(&trip, "Status").await, ["Void"]);
    assert_eq!(read_column(&trip, "Void reason").await, ["Sent by mistake"]);
}

#[tokio::test]
async fn a_paper_answer_is_marked_as_recorded_by_the_organizer() {
    let trip = Trip::publish().await;
    trip.record_paper_answer("João Lima", json!({}))
        .await
        .assert_status(201);
    assert_eq!(
        read_column(&trip, "Source").await,
        ["Paper, recorded by the organizer"]
    );
}

#[tokio::test]
async fn any_title_gives_a_valid_file_name() {
    let trip = Trip::publish().await;
    trip.edit(json!({"title": "Passeio 5º/6º: 100% \"São João\""}))
        .await;
    assert_eq!(
        download_csv(&trip, "pt-BR")
            .await
            .header("content-disposition"),
        "attachment; filename=\"respostas-passeio-5-6-100-sao-joao.csv\"",
    );
}

#[tokio::test]
async fn a_waiver_has_the_same_answer_values_as_a_permission() {
    let trip = Trip::publish().await;
    trip.edit(json!({"kind": "waiver"})).await;
    trip.authorize("João Lima").await;
    trip.decline("Ana Souza").await;

    assert_eq!(
        read_column(&trip, "Answer").await,
        ["Authorized", "Not authorized"]
    );
}
