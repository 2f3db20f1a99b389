//! Submissions that race a change of their event. Each is either stored with a receipt, or refused
//! and not stored.

use std::sync::Arc;

use futures_util::future::join_all;
use podeir_server::events::erase_deleted_events;
use podeir_server::extractors::ClientAddress;
use podeir_server::jobs::run_maintenance;
use podeir_server::media::{UploadTarget, store_upload};
use serde_json::{Value, json};

use crate::start_with_open_event;
use crate::support::{TestApp, TestResponse, TestUser, build_signature_png, get_string};

const SUBMISSION_COUNT: usize = 40;
const SUBMISSIONS_PER_CLIENT: usize = 5;

struct Race {
    app: Arc<TestApp>,
    user: TestUser,
    event: Value,
}

impl Race {
    async fn prepare_submissions() -> Self {
        let (app, user, event) = start_with_open_event().await;
        Self {
            app: Arc::new(app),
            user,
            event,
        }
    }

    /// Runs `change` in the middle of parallel submissions, and returns their sorted receipt
    /// numbers. Every submission without a receipt must have `refusal_status` as its status.
    async fn submit_during(
        &self,
        change: impl Future<Output = TestResponse>,
        refusal_status: u16,
    ) -> Vec<String> {
        let mut submissions = Vec::new();
        for index in 0..SUBMISSION_COUNT {
            let overrides = json!({"participantName": format!("Aluno {index}")});
            submissions.push(self.app.prepare_submission(&self.event, overrides).await);
        }
        // Each client submits in sequence, and the change starts once one receipt exists.
        let mut updates = self.app.subscribe(&self.user).messages;
        let clients = submissions.chunks(SUBMISSIONS_PER_CLIENT).map(|chunk| {
            let (app, event, chunk) = (self.app.clone(), self.event.clone(), chunk.to_vec());
            tokio::spawn(async move {
                let mut responses = Vec::new();
                for submission in &chunk {
                    responses.push(app.post_submission(&event, submission).await);
                }
                responses
            })
        });
        let clients = join_all(clients);
        updates.recv().await;
        let change_response = change.await;
        assert!(
            change_response.status.is_success(),
            "{}",
            change_response.text()
        );

        let mut receipt_numbers = Vec::new();
        for response in clients.await.into_iter().flat_map(Result::unwrap) {
            if response.status == 201 {
                receipt_numbers.push(get_string(&response.json(), "receiptNo").to_owned());
            } else {
                response.assert_status(refusal_status);
            }
        }
        receipt_numbers.sort();
        receipt_numbers
    }

    async fn assert_stored_responses(&self, expected_receipt_numbers: &[String]) {
        let responses = self.app.list_responses(&self.user, &self.event).await;
        let mut receipt_numbers: Vec<_> = responses
            .iter()
            .map(|row| get_string(row, "receiptNo"))
            .collect();
        receipt_numbers.sort();
        assert_eq!(receipt_numbers, expected_receipt_numbers);
        assert!(responses.iter().all(|row| row["termsVersion"] == 1));
        assert_eq!(
            self.app.reload_event(&self.user, &self.event).await["responseCount"],
            responses.len()
        );
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn no_response_is_stored_after_the_event_closes() {
    let race = Race::prepare_submissions().await;
    let mut count_at_closing = Value::Null;
    let close_event = async {
        let response = race
            .app
            .post_event_action(&race.user, &race.event, "close")
            .await;
        count_at_closing = response.json()["responseCount"].take();
        response
    };

    let receipt_numbers = race.submit_during(close_event, 409).await;

    race.assert_stored_responses(&receipt_numbers).await;
    assert_eq!(count_at_closing, receipt_numbers.len());
}

#[tokio::test(flavor = "multi_thread")]
async fn no_response_is_stored_under_terms_that_its_signer_did_not_see() {
    let race = Race::prepare_submissions().await;
    let move_date = race
        .app
        .put_event(&race.user, &race.event, json!({"date": "2027-05-21"}));

    let receipt_numbers = race.submit_during(move_date, 412).await;

    race.assert_stored_responses(&receipt_numbers).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn no_response_or_upload_remains_after_the_event_is_deleted() {
    let race = Race::prepare_submissions().await;

    race.submit_during(race.app.delete_event(&race.user, &race.event), 404)
        .await;

    erase_deleted_events(&race.app.state).await.unwrap();
    assert_eq!(race.app.count_rows("responses").await, 0);
    run_maintenance(race.app.state.clone()).await.unwrap();
    for table in ["events", "media", "media_contents"] {
        assert_eq!(race.app.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn an_upload_that_finishes_after_its_event_is_erased_is_not_found() {
    let (app, organizer, event) = start_with_open_event().await;
    let target = UploadTarget::Signature(serde_json::from_value(event["id"].clone()).unwrap());
    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);
    erase_deleted_events(&app.state).await.unwrap();

    let address = ClientAddress("192.0.2.1".parse().unwrap());
    let result = store_upload(&app.state, target, address, build_signature_png()).await;

    assert_eq!(result.unwrap_err().status(), 404);
}
