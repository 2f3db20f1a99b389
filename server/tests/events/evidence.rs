use serde_json::json;
use sha2::{Digest, Sha256};

use crate::start_with_open_event;
use crate::support::{build_signature_png, get_string};

#[tokio::test]
async fn the_content_hash_can_be_recomputed_from_the_response_its_terms_and_its_signature() {
    let (app, organizer, event) = start_with_open_event().await;
    let receipt = app.sign_form(&event, json!({})).await;

    let evidence = format!(
        concat!(
            r#"{{"id":{id},"eventId":{event_id},"signedAt":"2027-05-03T12:00:00Z","source":"web","#,
            r#""form":{{"guardianName":"Marta Lima","guardianPhone":"11987654321","#,
            r#""participantName":"João Lima","className":"5B","transport":"School bus","#,
            r#""authorized":true,"answers":{{}}}},"termsVersion":1,"#,
            r#""terms":{{"kind":"permission","title":"Passeio ao Jardim Botânico","#,
            r#""description":"Autorizo a participação no passeio.","date":"2027-05-14","#,
            r#""startTime":"09:00","endTime":"15:00","timeZone":"America/Sao_Paulo","#,
            r#""location":"Jardim Botânico","transportOptions":["School bus","Own transport"],"#,
            r#""questions":[]}},"signatureHash":"{signature_hash}"}}"#,
        ),
        id = receipt["id"],
        event_id = event["id"],
        signature_hash = hex::encode(Sha256::digest(build_signature_png())),
    );

    let response = &app.list_responses(&organizer, &event).await[0];
    assert_eq!(
        response["contentHash"],
        hex::encode(Sha256::digest(evidence))
    );
}

#[tokio::test]
async fn the_client_address_and_a_bounded_user_agent_are_kept() {
    let (app, _, event) = start_with_open_event().await;
    let submission = app.prepare_submission(&event, json!({})).await;
    let path = format!("/public/events/{}/responses", get_string(&event, "code"));

    let request = app
        .post(&path)
        .from_address("192.0.2.44")
        .header("user-agent", &"a".repeat(900));
    request.json(&submission).send().await.assert_status(201);

    let mut connection = app.state.database.acquire_reader().await.unwrap();
    let client: (String, String) =
        sqlx::query_as("SELECT client_address, user_agent FROM responses")
            .fetch_one(&mut *connection)
            .await
            .unwrap();
    assert_eq!(client, ("192.0.2.44".into(), "a".repeat(300)));
}
