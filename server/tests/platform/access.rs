//! Walks every operation of the OpenAPI document, so a new route is checked without a new test.

use axum::http::Method;
use podeir_server::openapi::render_document;
use serde_json::{Value, json};

use crate::sign_in::EMAIL;
use crate::support::{TestApp, TestRequest, TestUser, build_event_path, get_string};

/// The operations that need no session. Adding one is a decision to review.
const PUBLIC_OPERATIONS: [&str; 14] = [
    "GET /auth/oauth/{provider}/callback",
    "GET /auth/oauth/{provider}/start",
    "GET /auth/providers",
    "GET /health",
    "GET /media/{key}",
    "GET /media/{key}/preview",
    "GET /openapi.json",
    "GET /public/events/{code}",
    "GET /ws",
    "POST /auth/code/request",
    "POST /auth/code/verify",
    "POST /auth/oauth/exchange",
    "POST /media",
    "POST /public/events/{code}/responses",
];

struct Operation {
    name: String,
    method: Method,
    path: String,
    is_public: bool,
    /// A body that deserializes, so that the handler reaches its ownership check.
    body: Value,
}

fn list_operations() -> Vec<Operation> {
    let document: Value = serde_json::from_str(&render_document()).unwrap();
    let mut operations = Vec::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            let method: Method = method.to_uppercase().parse().unwrap();
            let schema = &operation["requestBody"]["content"]["application/json"]["schema"];
            operations.push(Operation {
                name: format!("{method} {path}"),
                method,
                path: path.clone(),
                is_public: operation["security"]
                    .as_array()
                    .is_some_and(|options| options.contains(&json!({}))),
                body: build_sample(&document, schema),
            });
        }
    }
    operations
}

fn list_private_operations() -> impl Iterator<Item = Operation> {
    list_operations()
        .into_iter()
        .filter(|operation| !operation.is_public)
}

fn list_operations_on_owned_resources() -> impl Iterator<Item = Operation> {
    list_private_operations().filter(|operation| operation.path.contains('{'))
}

/// Returns a value of `schema` with its required fields, and with `revision`, which `PUT` needs.
fn build_sample(document: &Value, schema: &Value) -> Value {
    if let Some(reference) = schema["$ref"].as_str() {
        return build_sample(document, document.pointer(&reference[1..]).unwrap());
    }
    if let Some(value) = schema["enum"].get(0) {
        return value.clone();
    }
    match schema["type"].as_str() {
        Some("object") => {
            let mut sample = json!({"revision": 1});
            for name in schema["required"]
                .as_array()
                .into_iter()
                .flatten()
                .filter_map(Value::as_str)
            {
                sample[name] = build_sample(document, &schema["properties"][name]);
            }
            sample
        }
        Some("array") => json!([]),
        Some("boolean") => json!(true),
        Some("integer") => json!(1),
        Some("string") if schema["format"] == "uuid" => json!(uuid::Uuid::new_v4()),
        Some("string") => json!("Ana Souza"),
        _ => Value::Null,
    }
}

/// An organizer's event with one response and one roster entry.
struct Fixture {
    app: TestApp,
    owner: TestUser,
    event: Value,
    response: Value,
    roster_entry: Value,
}

impl Fixture {
    async fn create() -> Self {
        let app = TestApp::start().await;
        let owner = app.sign_in(EMAIL).await;
        let event = app.publish_event(&owner, json!({})).await;
        app.sign_form(&event, json!({})).await;
        let response = app.list_responses(&owner, &event).await.remove(0);
        let roster = app
            .put(&build_event_path(&event, "/roster"))
            .bearer(&owner.token)
            .json(&json!({"entries": [{"participantName": "Ana Souza"}]}))
            .send()
            .await;
        let roster_entry = roster.assert_status(200).json()["entries"][0].take();
        Self {
            app,
            owner,
            event,
            response,
            roster_entry,
        }
    }

    fn build_request(&self, operation: &Operation) -> TestRequest {
        let path = operation
            .path
            .replace(
                "/events/{id}",
                &format!("/events/{}", get_string(&self.event, "id")),
            )
            .replace(
                "/responses/{id}",
                &format!("/responses/{}", get_string(&self.response, "id")),
            )
            .replace(
                "{participantId}",
                get_string(&self.response, "participantId"),
            )
            .replace("{entryId}", get_string(&self.roster_entry, "id"));
        assert!(
            !path.contains('{'),
            "Fixture has no value for a parameter of {path}"
        );
        self.app
            .request(operation.method.clone(), &path)
            .json(&operation.body)
    }
}

#[test]
fn only_the_listed_operations_are_declared_public() {
    let operations = list_operations()
        .into_iter()
        .filter(|operation| operation.is_public);
    let mut names: Vec<String> = operations.map(|operation| operation.name).collect();
    names.sort();

    assert_eq!(names, PUBLIC_OPERATIONS);
}

#[tokio::test]
async fn every_other_operation_refuses_a_client_without_a_session() {
    let fixture = Fixture::create().await;
    let ended_token = fixture.app.sign_in(EMAIL).await.token;
    fixture
        .app
        .post("/auth/sign-out")
        .bearer(&ended_token)
        .send()
        .await;

    for operation in list_private_operations() {
        let anonymous = fixture.build_request(&operation).send().await;
        let signed_out = fixture
            .build_request(&operation)
            .bearer(&ended_token)
            .send()
            .await;

        assert_eq!(
            [anonymous.status, signed_out.status],
            [401, 401],
            "{}",
            operation.name
        );
    }
}

#[tokio::test]
async fn every_operation_on_a_resource_is_404_for_another_organizer_and_changes_nothing() {
    let fixture = Fixture::create().await;
    let Fixture {
        app, owner, event, ..
    } = &fixture;
    let other_token = app.sign_in("ana@example.com").await.token;
    let load_data = async || {
        (
            app.reload_event(owner, event).await,
            app.list_responses(owner, event).await,
        )
    };
    let expected_data = load_data().await;

    for operation in list_operations_on_owned_resources() {
        let response = fixture
            .build_request(&operation)
            .bearer(&other_token)
            .send()
            .await;

        assert_eq!(
            response.status,
            404,
            "{}: {}",
            operation.name,
            response.text()
        );
        assert_eq!(load_data().await, expected_data, "{}", operation.name);
    }
}

/// Shows that the 404s of the previous test come from ownership, and not from a wrong path.
#[tokio::test]
async fn the_same_requests_reach_the_resource_for_its_owner() {
    for operation in list_operations_on_owned_resources() {
        let fixture = Fixture::create().await;

        let response = fixture
            .build_request(&operation)
            .bearer(&fixture.owner.token)
            .send()
            .await;

        assert!(
            response.status.is_success() || response.status == 422,
            "{}: {}",
            operation.name,
            response.text()
        );
    }
}
