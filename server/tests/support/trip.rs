//! A published event with its organizer, driven through the JSON routes.

use serde_json::{Value, json};

use super::{TestApp, TestRequest, TestResponse, TestUser, build_form, get_string, merge_json};

pub const BUS: &str = "School bus";
pub const CAR: &str = "Own transport";
pub const ALLERGY_QUESTION_ID: &str = "11111111-1111-4111-8111-111111111111";
pub const PHOTO_QUESTION_ID: &str = "22222222-2222-4222-8222-222222222222";

pub struct Trip {
    pub app: TestApp,
    pub organizer: TestUser,
    pub id: String,
    pub code: String,
}

/// Returns `field` of each item of `list`.
pub fn list_field_values(list: &Value, field: &str) -> Vec<Value> {
    list.as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

impl Trip {
    pub async fn publish() -> Self {
        let app = TestApp::start().await;
        let organizer = app.sign_in("helena@example.com").await;
        let overrides = json!({
            "title": "Zoo trip",
            "description": "I authorize the visit.",
            "transportOptions": [BUS, CAR],
            "classes": ["4A", "5º B"],
            "questions": [
                {"id": ALLERGY_QUESTION_ID, "label": "Allergies", "type": "text"},
                {"id": PHOTO_QUESTION_ID, "label": "Photos allowed?", "type": "yesno"},
            ],
        });
        let event = app.publish_event(&organizer, overrides).await;
        Self {
            app,
            organizer,
            id: get_string(&event, "id").to_owned(),
            code: get_string(&event, "code").to_owned(),
        }
    }

    /// Duplicates the event and makes the copy the one that later calls act on.
    pub async fn switch_to_duplicate(&mut self) {
        let copy = self
            .post("/duplicate", json!({}))
            .await
            .assert_status(201)
            .json();
        self.id = get_string(&copy, "id").to_owned();
    }

    /// `path` is relative to the event, here and in `put` and `post`.
    pub fn get(&self, path: &str) -> TestRequest {
        self.app
            .get(&format!("/events/{}{path}", self.id))
            .bearer(&self.organizer.token)
    }

    pub async fn get_json(&self, path: &str) -> Value {
        self.get(path).send().await.assert_status(200).json()
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        let request = self.app.put(&format!("/events/{}{path}", self.id));
        request
            .bearer(&self.organizer.token)
            .json(&body)
            .send()
            .await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        let request = self.app.post(&format!("/events/{}{path}", self.id));
        request
            .bearer(&self.organizer.token)
            .json(&body)
            .send()
            .await
    }

    pub async fn edit(&self, changes: Value) {
        let input = merge_json(&self.get_json("").await, changes);
        self.put("", input).await.assert_status(200);
    }

    /// Signs for a child of 5º B who goes by bus. Returns the response's id.
    pub async fn authorize(&self, participant_name: &str) -> String {
        self.sign_form(participant_name, json!({})).await
    }

    pub async fn decline(&self, participant_name: &str) -> String {
        self.sign_form(
            participant_name,
            json!({"authorized": false, "transport": null}),
        )
        .await
    }

    /// Like `authorize`, with `overrides` in place of the submission's defaults.
    pub async fn sign_form(&self, participant_name: &str, overrides: Value) -> String {
        let child = json!({"participantName": participant_name, "className": "5º B"});
        let receipt = self
            .app
            .sign_form(&self.get_json("").await, merge_json(&child, overrides))
            .await;
        get_string(&receipt, "id").to_owned()
    }

    pub async fn record_paper_answer(
        &self,
        participant_name: &str,
        overrides: Value,
    ) -> TestResponse {
        let child = json!({"participantName": participant_name, "className": "5º B"});
        self.post("/responses", build_form(merge_json(&child, overrides)))
            .await
    }

    pub async fn post_to_response(
        &self,
        response_id: &str,
        action: &str,
        body: Value,
    ) -> TestResponse {
        let request = self.app.post(&format!("/responses/{response_id}/{action}"));
        request
            .bearer(&self.organizer.token)
            .json(&body)
            .send()
            .await
    }

    pub async fn void(&self, response_id: &str) {
        let body = json!({"reason": "Sent by mistake"});
        self.post_to_response(response_id, "void", body)
            .await
            .assert_status(200);
    }

    /// Previews `text` and saves the result, as the app does. Returns the stored entries.
    pub async fn paste_roster(&self, text: &str) -> Value {
        let preview = self.post("/roster/preview", json!({"text": text})).await;
        let roster = self
            .put(
                "/roster",
                json!({"entries": preview.assert_status(200).json()["entries"]}),
            )
            .await;
        roster.assert_status(200).json()["entries"].take()
    }

    pub async fn list_participants(&self) -> Value {
        self.get_json("/participants").await["participants"].take()
    }

    pub async fn list_waiting_names(&self) -> Vec<Value> {
        list_field_values(
            &self.get_json("/participants").await["unansweredRosterEntries"],
            "participantName",
        )
    }

    /// Returns the participant that has `response_id`.
    pub async fn get_participant(&self, response_id: &str) -> Value {
        let participants = self.list_participants().await;
        let has_response = |row: &&Value| {
            row["responseIds"]
                .as_array()
                .unwrap()
                .contains(&json!(response_id))
        };
        participants
            .as_array()
            .unwrap()
            .iter()
            .find(has_response)
            .unwrap()
            .clone()
    }

    /// Returns the path, relative to the event, of `action` on the participant of `response_id`.
    pub async fn build_participant_path(&self, response_id: &str, action: &str) -> String {
        format!(
            "/participants/{}/{action}",
            get_string(&self.get_participant(response_id).await, "id")
        )
    }

    pub async fn select_response(&self, response_id: &str) {
        let path = self.build_participant_path(response_id, "selection").await;
        self.put(&path, json!({"responseId": response_id}))
            .await
            .assert_status(204);
    }

    /// Links the participant of `response_id`; a null `entry_id` unlinks it.
    pub async fn link_to_entry(&self, response_id: &str, entry_id: &Value) {
        let path = self
            .build_participant_path(response_id, "roster-entry")
            .await;
        self.put(&path, json!({"rosterEntryId": entry_id}))
            .await
            .assert_status(204);
    }
}
