use serde_json::{Value, json};

use crate::support::trip::{
    ALLERGY_QUESTION_ID, BUS, CAR, PHOTO_QUESTION_ID, Trip, list_field_values,
};

#[tokio::test]
async fn participants_are_in_portuguese_name_order() {
    let trip = Trip::publish().await;
    for name in ["Zeca", "Érica", "ana", "Álvaro", "Bruno"] {
        trip.authorize(name).await;
    }
    assert_eq!(
        list_field_values(&trip.list_participants().await, "participantName"),
        ["Álvaro", "ana", "Bruno", "Érica", "Zeca"]
    );
}

#[tokio::test]
async fn agreeing_responses_give_one_row_with_every_guardian_and_answer() {
    let trip = Trip::publish().await;
    let first_id = trip
        .sign_form(
            "João Lima",
            json!({"answers": {ALLERGY_QUESTION_ID: "Peanuts"}}),
        )
        .await;
    let father = json!({"guardianName": "Paulo Lima", "guardianPhone": "1134567890", "answers": {ALLERGY_QUESTION_ID: "Asthma"}});
    let second_id = trip.sign_form(" joao  LIMA ", father).await;

    let row = trip.get_participant(&first_id).await;
    assert_eq!(row["participantName"], "João Lima");
    assert_eq!(row["consentStatus"], "authorized");
    assert_eq!(row["transport"], BUS);
    assert_eq!(row["responseIds"], json!([second_id, first_id]));
    assert_eq!(
        list_field_values(&row["guardians"], "phone"),
        ["1134567890", "11987654321"]
    );
    assert_eq!(
        row["answers"][ALLERGY_QUESTION_ID],
        json!(["Asthma", "Peanuts"])
    );
}

#[tokio::test]
async fn a_guardian_who_answers_twice_is_listed_once() {
    let trip = Trip::publish().await;
    trip.authorize("João Lima").await;
    let response_id = trip.authorize("João Lima").await;
    assert_eq!(
        trip.get_participant(&response_id).await["guardians"],
        json!([{"name": "Marta Lima", "phone": "11987654321"}])
    );
}

#[tokio::test]
async fn a_later_decline_is_a_conflict_and_not_an_override() {
    let trip = Trip::publish().await;
    trip.authorize("Cecília Araújo").await;
    let row = trip
        .get_participant(&trip.decline("Cecília Araújo").await)
        .await;
    assert_eq!(
        [&row["consentStatus"], &row["conflictKind"]],
        ["conflict", "answer"]
    );
    assert_eq!(row["transport"], Value::Null);
}

#[tokio::test]
async fn different_transport_is_a_transport_conflict() {
    let trip = Trip::publish().await;
    trip.authorize("Cecília Araújo").await;
    let row = trip
        .get_participant(
            &trip
                .sign_form("Cecília Araújo", json!({"transport": CAR}))
                .await,
        )
        .await;
    assert_eq!(
        [&row["consentStatus"], &row["conflictKind"]],
        ["conflict", "transport"]
    );
}

#[tokio::test]
async fn a_void_response_is_left_out() {
    let trip = Trip::publish().await;
    trip.authorize("Cecília Araújo").await;
    trip.void(&trip.decline("Cecília Araújo").await).await;
    trip.void(&trip.authorize("Heitor Rocha").await).await;
    assert_eq!(
        list_field_values(&trip.list_participants().await, "consentStatus"),
        ["authorized"]
    );
}

/// Returns a trip with a conflict, and the authorizing response that resolves it.
async fn resolve_conflict() -> (Trip, String) {
    let trip = Trip::publish().await;
    let response_id = trip.authorize("Cecília Araújo").await;
    trip.decline("Cecília Araújo").await;
    trip.select_response(&response_id).await;
    (trip, response_id)
}

#[tokio::test]
async fn the_selected_response_decides_and_both_forms_remain() {
    let (trip, response_id) = resolve_conflict().await;
    let row = trip.get_participant(&response_id).await;
    assert_eq!(
        [
            &row["consentStatus"],
            &row["transport"],
            &row["selectedResponseId"]
        ],
        ["authorized", BUS, &response_id]
    );
    assert_eq!(trip.get_json("/signed-forms").await["totalCount"], 2);
}

#[tokio::test]
async fn a_selection_can_be_undone() {
    let (trip, response_id) = resolve_conflict().await;
    let path = trip.build_participant_path(&response_id, "selection").await;
    trip.put(&path, json!({"responseId": null}))
        .await
        .assert_status(204);
    assert_eq!(
        trip.get_participant(&response_id).await["consentStatus"],
        "conflict"
    );
}

#[tokio::test]
async fn a_selection_lapses_when_a_new_response_arrives() {
    let (trip, response_id) = resolve_conflict().await;
    trip.decline("Cecília Araújo").await;
    assert_eq!(
        trip.get_participant(&response_id).await["consentStatus"],
        "conflict"
    );
}

#[tokio::test]
async fn voiding_the_selected_response_leaves_the_other_to_decide() {
    let (trip, response_id) = resolve_conflict().await;
    trip.void(&response_id).await;
    assert_eq!(
        list_field_values(&trip.list_participants().await, "consentStatus"),
        ["declined"]
    );
}

#[tokio::test]
async fn another_participants_response_cannot_be_selected() {
    let (trip, response_id) = resolve_conflict().await;
    let path = trip.build_participant_path(&response_id, "selection").await;
    let body = json!({"responseId": trip.authorize("João Lima").await});
    trip.put(&path, body)
        .await
        .assert_field_error("responseId", "not_an_option");
}

#[tokio::test]
async fn moving_the_date_marks_only_those_who_have_not_signed_again() {
    let trip = Trip::publish().await;
    trip.authorize("Ana Souza").await;
    trip.authorize("João Lima").await;
    trip.edit(json!({"date": "2027-05-21"})).await;
    trip.authorize("João Lima").await;
    assert_eq!(
        list_field_values(&trip.list_participants().await, "hasOutdatedEventDetails"),
        [true, false]
    );
}

#[tokio::test]
async fn changing_only_the_title_marks_nobody() {
    let trip = Trip::publish().await;
    trip.authorize("Ana Souza").await;
    trip.edit(json!({"title": "A day at the zoo"})).await;
    assert_eq!(
        list_field_values(&trip.list_participants().await, "hasOutdatedEventDetails"),
        [false]
    );
}

async fn list_similar_declines(trip: &Trip, response_id: &str) -> Vec<Value> {
    list_field_values(
        &trip.get_participant(response_id).await["similarDeclinedParticipants"],
        "participantName",
    )
}

#[tokio::test]
async fn an_authorized_child_is_noted_beside_a_similar_decline_in_the_same_class() {
    let trip = Trip::publish().await;
    let response_id = trip.authorize("Ana Souza").await;
    trip.decline("Ana Clara de Souza").await;
    trip.sign_form(
        "Ana Beatriz Souza",
        json!({"authorized": false, "className": "4A"}),
    )
    .await;
    assert_eq!(
        list_similar_declines(&trip, &response_id).await,
        ["Ana Clara de Souza"]
    );
}

#[tokio::test]
async fn a_similar_decline_is_noted_across_a_renamed_class() {
    let trip = Trip::publish().await;
    trip.decline("Ana Souza").await;
    trip.edit(json!({"classes": ["4A", "Quinto B"]})).await;
    let response_id = trip
        .sign_form("Ana Souza", json!({"className": "Quinto B"}))
        .await;
    assert_eq!(
        list_similar_declines(&trip, &response_id).await,
        ["Ana Souza"]
    );
}

#[tokio::test]
async fn a_decline_is_compared_under_the_name_and_class_of_its_roster_entry() {
    let trip = Trip::publish().await;
    let entries = trip.paste_roster("Ana Clara de Souza;5B").await;
    let decline = json!({"authorized": false, "className": "4A"});
    let decline_id = trip.sign_form("Aninha", decline).await;
    trip.link_to_entry(&decline_id, &entries[0]["id"]).await;
    let response_id = trip.authorize("Ana Souza").await;
    assert_eq!(
        list_similar_declines(&trip, &response_id).await,
        ["Ana Clara de Souza"]
    );
}

#[tokio::test]
async fn an_authorized_child_is_compared_under_the_name_of_its_roster_entry() {
    let trip = Trip::publish().await;
    let entries = trip.paste_roster("Ana Clara de Souza").await;
    let response_id = trip.authorize("Ana Souza").await;
    trip.link_to_entry(&response_id, &entries[0]["id"]).await;
    trip.decline("Ana Clara").await;
    assert_eq!(
        list_similar_declines(&trip, &response_id).await,
        ["Ana Clara"]
    );
}

#[tokio::test]
async fn an_answer_to_a_reworded_question_keeps_the_words_that_the_guardian_saw() {
    let trip = Trip::publish().await;
    let answers = json!({ALLERGY_QUESTION_ID: "Peanuts", PHOTO_QUESTION_ID: "yes"});
    let response_id = trip
        .sign_form("Ana Souza", json!({"answers": answers}))
        .await;
    let signed_questions = trip.get_json("").await["questions"].take();
    let mut questions = signed_questions.clone();
    questions[0]["label"] = json!("allergies?");
    questions[1]["label"] = json!("May go home alone?");
    trip.edit(json!({"questions": questions})).await;

    let participant = trip.get_participant(&response_id).await;
    assert_eq!(
        participant["answers"],
        json!({ALLERGY_QUESTION_ID: ["Peanuts"]})
    );
    assert_eq!(
        participant["earlierAnswers"],
        json!([{"question": signed_questions[1], "answer": "yes"}])
    );
}

#[tokio::test]
async fn twins_are_two_rows_without_a_note() {
    let trip = Trip::publish().await;
    trip.authorize("Ana Lima").await;
    trip.decline("Alice Lima").await;
    assert_eq!(
        list_field_values(
            &trip.list_participants().await,
            "similarDeclinedParticipants"
        ),
        [json!([]), json!([])]
    );
}
