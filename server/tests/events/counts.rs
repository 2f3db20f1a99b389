use serde_json::json;

use crate::support::{TestApp, build_form, get_receipt_token};
use crate::{assert_fields, collect_field, start_with_open_event};

/// Copies the only stored response until there are `total_count`, each for its own participant.
async fn multiply_response(app: &TestApp, total_count: u32, is_replaced: bool) {
    let statement = "
        WITH RECURSIVE numbers (n) AS (SELECT 2 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)
        INSERT INTO responses (id, event_id, terms_version, participant_id, participant_key, source,
            guardian_name, participant_name, authorized, adult_confirmed, signed_at, search_text,
            receipt_no, request_hash, content_hash, client_address, answers)
        SELECT randomblob(16), event_id, terms_version, randomblob(16), n, 'paper', guardian_name,
            participant_name, authorized, 0, signed_at, search_text, receipt_no, request_hash,
            content_hash, client_address, answers
        FROM responses, numbers";
    let write = app.state.database.write(async move |connection| {
        sqlx::query(statement)
            .bind(total_count)
            .execute(&mut *connection)
            .await?;
        sqlx::query(
            "UPDATE responses SET status = 'void', is_replaced = 1 WHERE source = 'paper' AND ?",
        )
        .bind(is_replaced)
        .execute(connection)
        .await?;
        Ok(())
    });
    write.await.unwrap();
}

#[tokio::test]
async fn counts_separate_authorized_declined_and_void() {
    let (app, organizer, event) = start_with_open_event().await;
    app.sign_form(&event, json!({"participantName": "Ana"}))
        .await;
    app.sign_form(&event, json!({"participantName": "Bruno"}))
        .await;
    app.sign_form(
        &event,
        json!({"participantName": "Caio", "authorized": false}),
    )
    .await;
    let mistake = app
        .sign_form(&event, json!({"participantName": "Davi"}))
        .await;

    app.void_response(&organizer, &mistake, "Outra turma")
        .await
        .assert_status(200);

    let expected = json!({"responseCount": 3, "authorizedCount": 2, "declinedCount": 1, "participantCount": 3});
    assert_fields(&app.reload_event(&organizer, &event).await, expected);
}

#[tokio::test]
async fn a_child_who_answered_twice_is_two_responses_and_one_participant() {
    let (app, organizer, event) = start_with_open_event().await;

    for index in (1..=11).chain([1]) {
        app.sign_form(&event, json!({"participantName": format!("Aluno {index}")}))
            .await;
    }

    let expected = json!({"responseCount": 12, "participantCount": 11});
    assert_fields(&app.reload_event(&organizer, &event).await, expected);
}

#[tokio::test]
async fn two_spellings_of_a_name_in_one_class_are_possible_duplicates() {
    let (app, organizer, event) = start_with_open_event().await;
    app.sign_form(&event, json!({"participantName": "João Lima"}))
        .await;
    let father = json!({"participantName": " joao  LIMA ", "guardianPhone": "11 3456-7890"});
    app.sign_form(&event, father).await;

    let responses = app.list_responses(&organizer, &event).await;

    assert_eq!(
        collect_field(&responses, "possibleDuplicate"),
        json!([true, true])
    );
    assert_eq!(responses[0]["participantId"], responses[1]["participantId"]);
}

#[tokio::test]
async fn siblings_twins_and_namesakes_in_other_classes_are_not_duplicates() {
    let (app, organizer, event) = start_with_open_event().await;
    for (name, class_name) in [
        ("Ana Lima", "5B"),
        ("Alice Lima", "5B"),
        ("Luísa Lima", "4A"),
        ("Ana Lima", "4A"),
    ] {
        app.sign_form(
            &event,
            json!({"participantName": name, "className": class_name}),
        )
        .await;
    }

    let responses = app.list_responses(&organizer, &event).await;

    assert_eq!(
        collect_field(&responses, "possibleDuplicate"),
        json!(vec![false; 4])
    );
}

#[tokio::test]
async fn the_same_child_in_two_events_is_not_a_duplicate() {
    let (app, organizer, event) = start_with_open_event().await;
    let other_event = app.publish_event(&organizer, json!({})).await;
    app.sign_form(&other_event, json!({})).await;
    app.sign_form(&event, json!({})).await;

    let responses = app.list_responses(&organizer, &event).await;

    assert_eq!(
        collect_field(&responses, "possibleDuplicate"),
        json!([false])
    );
}

#[tokio::test]
async fn voiding_one_of_two_duplicates_clears_both_flags_and_keeps_the_participant() {
    let (app, organizer, event) = start_with_open_event().await;
    let first = app.sign_form(&event, json!({})).await;
    app.sign_form(&event, json!({})).await;

    app.void_response(&organizer, &first, "Repetida")
        .await
        .assert_status(200);

    let responses = app.list_responses(&organizer, &event).await;
    assert_eq!(
        collect_field(&responses, "possibleDuplicate"),
        json!([false, false])
    );
    assert_eq!(
        app.reload_event(&organizer, &event).await["participantCount"],
        1
    );
}

#[tokio::test]
async fn an_event_holds_at_most_ten_thousand_valid_responses() {
    let (app, organizer, event) = start_with_open_event().await;
    app.sign_form(&event, json!({})).await;
    multiply_response(&app, 9_999, false).await;
    app.sign_form(&event, json!({})).await;
    let submission = app.prepare_submission(&event, json!({})).await;

    let reply = app.post_submission(&event, &submission).await;

    reply.assert_field_error("responseCount", "limit_reached");
    assert_eq!(
        app.reload_event(&organizer, &event).await["responseCount"],
        10_000
    );
}

#[tokio::test]
async fn a_full_event_still_accepts_a_correction() {
    let (app, organizer, event) = start_with_open_event().await;
    let receipt = app.sign_form(&event, json!({})).await;
    multiply_response(&app, 10_000, false).await;

    let correction =
        json!({"authorized": false, "replacesReceiptToken": get_receipt_token(&receipt)});
    app.sign_form(&event, correction).await;

    assert_eq!(
        app.reload_event(&organizer, &event).await["declinedCount"],
        1
    );
}

#[tokio::test]
async fn an_event_holds_at_most_ten_thousand_corrected_responses() {
    let (app, _, event) = start_with_open_event().await;
    let receipt = app.sign_form(&event, json!({})).await;
    multiply_response(&app, 10_001, true).await;
    let correction = json!({"replacesReceiptToken": get_receipt_token(&receipt)});
    let submission = app.prepare_submission(&event, correction).await;

    let reply = app.post_submission(&event, &submission).await;

    reply.assert_field_error("responseCount", "limit_reached");
}

#[tokio::test]
async fn an_event_that_stores_thirty_thousand_responses_refuses_a_paper_answer() {
    let (app, organizer, event) = start_with_open_event().await;
    app.sign_form(&event, json!({})).await;
    multiply_response(&app, 29_999, true).await;
    app.post_paper_answer(&organizer, &event, &build_form(json!({})))
        .await
        .assert_status(201);

    app.post_paper_answer(&organizer, &event, &build_form(json!({})))
        .await
        .assert_field_error("responseCount", "limit_reached");
}
