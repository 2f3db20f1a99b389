//! A published event with its organizer, driven through the JSON routes.

use std::io::Cursor;

use image::{GrayImage, ImageFormat, Luma};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestRequest, TestResponse, TestUser};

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

/// Returns `base` with the fields of `overrides` in place of its own.
fn override_fields(mut base: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        base[name] = value.clone();
    }
    base
}

pub fn get_string(value: &Value, field: &str) -> String {
    value[field].as_str().unwrap().to_owned()
}

/// Returns `field` of each item of `list`.
pub fn pluck(list: &Value, field: &str) -> Vec<Value> {
    list.as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

pub fn create_signature_png() -> Vec<u8> {
    let image = GrayImage::from_fn(60, 30, |x, y| Luma([if x / 2 == y { 0 } else { 255 }]));
    let mut png = Cursor::new(Vec::new());
    image.write_to(&mut png, ImageFormat::Png).unwrap();
    png.into_inner()
}

impl Trip {
    pub async fn publish() -> Self {
        let app = TestApp::start().await;
        let organizer = app.sign_in("helena@example.com").await;
        let input = json!({
            "kind": "permission", "title": "Zoo trip", "description": "I authorize the visit.",
            "date": "2027-05-14", "startTime": "09:00", "endTime": "15:00", "location": "Zoológico",
            "transportOptions": [BUS, CAR], "classes": ["4A", "5º B"],
            "questions": [
                {"id": ALLERGY_QUESTION_ID, "label": "Allergies", "type": "text"},
                {"id": PHOTO_QUESTION_ID, "label": "Photos allowed?", "type": "yesno"},
            ],
        });
        let draft = app
            .post("/events")
            .bearer(&organizer.token)
            .json(&input)
            .send()
            .await;
        let id = get_string(&draft.assert_status(201).json(), "id");
        let event = app
            .post(&format!("/events/{id}/publish"))
            .bearer(&organizer.token)
            .send()
            .await;
        let code = get_string(&event.assert_status(200).json(), "code");
        Self {
            app,
            organizer,
            id,
            code,
        }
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
        let input = override_fields(self.get_json("").await, changes);
        self.put("", input).await.assert_status(200);
    }

    /// Signs for a child of 5º B who goes by bus. Returns the response's id.
    pub async fn authorize(&self, participant_name: &str) -> String {
        self.sign(participant_name, json!({})).await
    }

    pub async fn decline(&self, participant_name: &str) -> String {
        self.sign(
            participant_name,
            json!({"authorized": false, "transport": null}),
        )
        .await
    }

    /// Like `authorize`, with `overrides` in place of the submission's defaults.
    pub async fn sign(&self, participant_name: &str, overrides: Value) -> String {
        let parts = [
            ("eventCode", self.code.as_bytes()),
            ("file", &create_signature_png()),
        ];
        let upload = self.app.post("/media").multipart(&parts).send().await;
        let id = Uuid::new_v4().to_string();
        let submission = json!({
            "id": id, "termsVersion": self.get_json("").await["termsVersion"],
            "guardianName": "Marta Lima", "guardianPhone": "11987654321",
            "participantName": participant_name, "className": "5º B", "transport": BUS,
            "authorized": true, "signatureKey": upload.assert_status(201).json()["key"],
            "signaturePointCount": 40, "adultConfirmed": true, "source": "web",
        });
        let request = self
            .app
            .post(&format!("/public/events/{}/responses", self.code));
        request
            .json(&override_fields(submission, overrides))
            .send()
            .await
            .assert_status(201);
        id
    }

    pub async fn record_paper_answer(
        &self,
        participant_name: &str,
        overrides: Value,
    ) -> TestResponse {
        let answer = json!({
            "id": Uuid::new_v4(), "guardianName": "Rui Dias", "participantName": participant_name,
            "className": "5º B", "transport": BUS, "authorized": true,
        });
        self.post("/responses", override_fields(answer, overrides))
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
        pluck(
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
