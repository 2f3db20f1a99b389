//! Events, uploads and responses, made through the API. Each builder takes the fields that differ
//! from a valid default.

use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestResponse, TestUser, build_signature_png};

/// Returns `base` with the top-level fields of `overrides`.
pub fn merge_json(base: &Value, overrides: Value) -> Value {
    let mut merged = base.as_object().unwrap().clone();
    merged.extend(overrides.as_object().unwrap().clone());
    merged.into()
}

#[track_caller]
pub fn get_string<'a>(value: &'a Value, field: &str) -> &'a str {
    value[field].as_str().unwrap()
}

/// Returns `/events/<id><suffix>`.
pub fn build_event_path(event: &Value, suffix: &str) -> String {
    format!("/events/{}{suffix}", get_string(event, "id"))
}

pub fn get_receipt_token(receipt: &Value) -> &str {
    let (_, token) = get_string(receipt, "receiptUrl").rsplit_once('/').unwrap();
    token
}

/// A publishable event, 11 days after the test clock's start.
pub fn build_event_input(overrides: Value) -> Value {
    let defaults = json!({
        "kind": "permission",
        "title": "Passeio ao Jardim Botânico",
        "description": "Autorizo a participação no passeio.",
        "date": "2027-05-14",
        "startTime": "09:00",
        "endTime": "15:00",
        "location": "Jardim Botânico",
        "transportOptions": ["School bus", "Own transport"],
        "classes": ["4A", "5B"],
    });
    merge_json(&defaults, overrides)
}

/// The fields that a submission and a paper answer share, with a new id.
pub fn build_form(overrides: Value) -> Value {
    let defaults = json!({
        "id": Uuid::new_v4(),
        "guardianName": "Marta Lima",
        "guardianPhone": "(11) 98765-4321",
        "participantName": "João Lima",
        "className": "5B",
        "transport": "School bus",
        "authorized": true,
        "answers": {},
    });
    merge_json(&defaults, overrides)
}

impl TestApp {
    pub async fn create_draft(&self, user: &TestUser, overrides: Value) -> Value {
        let request = self.post("/events").bearer(&user.token);
        let response = request.json(&build_event_input(overrides)).send().await;
        response.assert_status(201).json()
    }

    pub async fn publish_event(&self, user: &TestUser, overrides: Value) -> Value {
        let draft = self.create_draft(user, overrides).await;
        let response = self.post_event_action(user, &draft, "publish").await;
        response.assert_status(200).json()
    }

    /// Sends `POST /events/<id>/<action>`.
    pub async fn post_event_action(
        &self,
        user: &TestUser,
        event: &Value,
        action: &str,
    ) -> TestResponse {
        let path = build_event_path(event, &format!("/{action}"));
        self.post(&path).bearer(&user.token).send().await
    }

    /// Sends `event` back with `overrides`, as an editor does.
    pub async fn put_event(
        &self,
        user: &TestUser,
        event: &Value,
        overrides: Value,
    ) -> TestResponse {
        let request = self.put(&build_event_path(event, "")).bearer(&user.token);
        request.json(&merge_json(event, overrides)).send().await
    }

    pub async fn delete_event(&self, user: &TestUser, event: &Value) -> TestResponse {
        let request = self.delete(&build_event_path(event, ""));
        request.bearer(&user.token).send().await
    }

    pub async fn reload_event(&self, user: &TestUser, event: &Value) -> Value {
        let request = self.get(&build_event_path(event, "")).bearer(&user.token);
        request.send().await.assert_status(200).json()
    }

    pub async fn post_invitation(&self, user: &TestUser, content: &[u8]) -> TestResponse {
        let request = self.post("/media").bearer(&user.token);
        request.multipart(&[("file", content)]).send().await
    }

    pub async fn post_signature(&self, event: &Value, content: &[u8]) -> TestResponse {
        let code = get_string(event, "code").as_bytes();
        let parts = [("eventCode", code), ("file", content)];
        self.post("/media").multipart(&parts).send().await
    }

    /// Uploads a signature and returns a submission that uses it.
    pub async fn prepare_submission(&self, event: &Value, overrides: Value) -> Value {
        let upload = self.post_signature(event, &build_signature_png()).await;
        let defaults = build_form(json!({
            "termsVersion": event["termsVersion"],
            "signatureKey": upload.assert_status(201).json()["key"],
            "signaturePointCount": 48,
            "adultConfirmed": true,
            "source": "web",
        }));
        merge_json(&defaults, overrides)
    }

    pub async fn post_submission(&self, event: &Value, submission: &Value) -> TestResponse {
        let path = format!("/public/events/{}/responses", get_string(event, "code"));
        self.post(&path).json(submission).send().await
    }

    /// Submits a response and returns its receipt, with the response's `id` added.
    pub async fn sign_form(&self, event: &Value, overrides: Value) -> Value {
        let submission = self.prepare_submission(event, overrides).await;
        let response = self.post_submission(event, &submission).await;
        let receipt = response.assert_status(201).json();
        merge_json(&receipt, json!({"id": submission["id"]}))
    }

    pub async fn post_paper_answer(
        &self,
        user: &TestUser,
        event: &Value,
        answer: &Value,
    ) -> TestResponse {
        let request = self.post(&build_event_path(event, "/responses"));
        request.bearer(&user.token).json(answer).send().await
    }

    pub async fn list_responses(&self, user: &TestUser, event: &Value) -> Vec<Value> {
        let request = self.get(&build_event_path(event, "/responses"));
        let response = request.bearer(&user.token).send().await;
        let body = response.assert_status(200).json();
        body["responses"].as_array().unwrap().clone()
    }

    pub async fn void_response(
        &self,
        user: &TestUser,
        response: &Value,
        reason: &str,
    ) -> TestResponse {
        let path = format!("/responses/{}/void", get_string(response, "id"));
        let request = self.post(&path).bearer(&user.token);
        request.json(&json!({"reason": reason})).send().await
    }

    pub async fn erase_response(&self, user: &TestUser, response: &Value) -> TestResponse {
        let path = format!("/responses/{}", get_string(response, "id"));
        self.delete(&path).bearer(&user.token).send().await
    }
}
