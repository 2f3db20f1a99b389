//! What every route shares: the errors of unusable input, and the headers.

use serde_json::json;

use crate::sign_in::EMAIL;
use crate::support::{TestApp, TestResponse};

async fn post_event_body(body: impl Into<Vec<u8>>) -> TestResponse {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    let response = app
        .post("/events")
        .bearer(&user.token)
        .body("application/json", body)
        .send()
        .await;
    assert_eq!(app.count_rows("events").await, 0);
    response
}

#[tokio::test]
async fn a_body_that_is_not_json_is_400() {
    for body in [
        &b""[..],
        b"{",
        br#"{"kind": "waiver"} trailing"#,
        br#"{"kind": 5, "#,
        b"\"\xff\"",
    ] {
        post_event_body(body)
            .await
            .assert_error(400, "malformed_request");
    }
}

#[tokio::test]
async fn a_wrong_type_or_enum_value_is_422_with_its_path() {
    for (body, expected_path) in [
        (json!({"kind": "party"}), "kind"),
        (json!({"kind": "waiver", "title": 5}), "title"),
        (
            json!({"kind": "waiver", "classes": ["4A", false]}),
            "classes.1",
        ),
        (
            json!({"kind": "waiver", "questions": [{"type": "essay"}]}),
            "questions.0.type",
        ),
        (json!("text"), "body"),
    ] {
        post_event_body(body.to_string())
            .await
            .assert_field_error(expected_path, "invalid");
    }
}

#[tokio::test]
async fn a_missing_or_null_field_is_required() {
    for (body, expected_path) in [
        (json!({}), "kind"),
        (
            json!({"kind": "waiver", "questions": [{}]}),
            "questions.0.id",
        ),
        (json!({"kind": "waiver", "classes": [null]}), "classes.0"),
    ] {
        post_event_body(body.to_string())
            .await
            .assert_field_error(expected_path, "required");
    }
}

#[tokio::test]
async fn a_body_over_512_kb_is_413() {
    post_event_body(" ".repeat(512 * 1024 + 1))
        .await
        .assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn a_malformed_id_is_404() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;

    for path in ["/events/42", "/events/%FF"] {
        app.get(path)
            .bearer(&user.token)
            .send()
            .await
            .assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn an_error_has_a_code_a_message_and_field_errors() {
    let app = TestApp::start().await;

    assert_eq!(
        app.get("/me").send().await.json(),
        json!({
            "code": "unauthorized",
            "message": "the session token is missing, invalid or expired",
            "fieldErrors": {},
        }),
    );
}

#[tokio::test]
async fn replies_are_private_by_default() {
    let app = TestApp::start().await;

    let response = app.get("/me").send().await;

    assert_eq!(response.header("cache-control"), "no-store");
    assert_eq!(response.header("referrer-policy"), "same-origin");
    assert_eq!(response.header("x-content-type-options"), "nosniff");
    assert_eq!(response.header("x-robots-tag"), "noindex");
    assert!(
        response
            .header("content-security-policy")
            .contains("frame-ancestors 'none'")
    );
}

#[tokio::test]
async fn an_https_server_sends_strict_transport_security() {
    let app = TestApp::start_with_config(|config| {
        config.public_url = "https://podeir.test".parse().unwrap()
    })
    .await;

    assert_eq!(
        app.get("/health")
            .send()
            .await
            .header("strict-transport-security"),
        "max-age=31536000"
    );
}

#[tokio::test]
async fn a_large_reply_is_compressed() {
    let app = TestApp::start().await;

    let response = app
        .get("/openapi.json")
        .header("accept-encoding", "gzip")
        .send()
        .await;

    assert_eq!(response.header("content-encoding"), "gzip");
}
