use chrono::TimeDelta;
use serde_json::json;

use crate::support::{TestApp, TestResponse, get_string};

pub const EMAIL: &str = "marta@example.com";
pub const CLIENT_ADDRESS: &str = "192.0.2.1";

pub async fn post_code_request(app: &TestApp, email: &str, address: &str) -> TestResponse {
    let request = app.post("/auth/code/request").from_address(address);
    request.json(&json!({"email": email})).send().await
}

pub async fn post_guess(app: &TestApp, email: &str, code: &str, address: &str) -> TestResponse {
    let request = app.post("/auth/code/verify").from_address(address);
    request
        .json(&json!({"email": email, "code": code}))
        .send()
        .await
}

pub async fn obtain_code(app: &TestApp, email: &str, address: &str) -> String {
    post_code_request(app, email, address)
        .await
        .assert_status(204);
    app.mailbox.receive_code().await
}

/// Guesses `guess_count` codes that differ from `code`.
pub async fn post_wrong_guesses(app: &TestApp, code: &str, guess_count: usize, address: &str) {
    let wrong_code = if code == "000000" { "000001" } else { "000000" };
    for _ in 0..guess_count {
        post_guess(app, EMAIL, wrong_code, address)
            .await
            .assert_field_error("code", "invalid_code");
    }
}

async fn start_with_code() -> (TestApp, String) {
    let app = TestApp::start().await;
    let code = obtain_code(&app, EMAIL, CLIENT_ADDRESS).await;
    (app, code)
}

async fn verify_code(app: &TestApp, code: &str) -> TestResponse {
    post_guess(app, EMAIL, code, CLIENT_ADDRESS).await
}

#[tokio::test]
async fn the_mailed_code_gives_a_session_of_a_new_account() {
    let (app, code) = start_with_code().await;

    let session = verify_code(&app, &code).await.assert_status(200).json();

    let user = app
        .get("/me")
        .bearer(get_string(&session, "token"))
        .send()
        .await
        .json();
    assert_eq!(user, session["user"]);
    assert_eq!(
        (&user["email"], &user["displayName"]),
        (&json!(EMAIL), &json!(""))
    );
}

#[tokio::test]
async fn spellings_of_one_address_are_one_account() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    let code = obtain_code(&app, "\u{200B}Marta@Example.com ", CLIENT_ADDRESS).await;

    let session = verify_code(&app, &code).await.assert_status(200).json();

    assert_eq!(session["user"]["id"], json!(user.id));
}

#[tokio::test]
async fn a_code_keeps_its_leading_zeros() {
    let (app, mut code) = start_with_code().await;
    while !code.starts_with('0') {
        app.clock.advance(TimeDelta::hours(1));
        code = obtain_code(&app, EMAIL, CLIENT_ADDRESS).await;
    }

    verify_code(&app, &code[1..])
        .await
        .assert_field_error("code", "invalid_code");
    verify_code(&app, &code).await.assert_status(200);
}

#[tokio::test]
async fn a_pasted_code_may_contain_spaces() {
    let (app, code) = start_with_code().await;

    verify_code(&app, &format!(" {} {}\n", &code[..3], &code[3..]))
        .await
        .assert_status(200);
}

#[tokio::test]
async fn an_invalid_address_is_refused_and_stores_nothing() {
    let app = TestApp::start().await;
    let long_email = format!("{}@example.com", "a".repeat(250));

    for (email, expected_code) in [
        (" ", "required"),
        ("marta", "invalid_email"),
        ("marta@example", "invalid_email"),
        ("marta@example,com", "invalid_email"),
        ("marta lima@example.com", "invalid_email"),
        ("joão@example.com", "invalid_email"),
        ("marta@192.0.2.1", "invalid_email"),
        ("marta@example.com\r\nBcc: ana@example.com", "invalid_email"),
        (&long_email, "too_long"),
    ] {
        post_code_request(&app, email, CLIENT_ADDRESS)
            .await
            .assert_field_error("email", expected_code);
    }
    assert_eq!(app.count_rows("sign_in_codes").await, 0);
}

#[tokio::test]
async fn the_reply_is_the_same_for_known_and_unknown_addresses() {
    let app = TestApp::start().await;
    app.sign_in(EMAIL).await;

    let known = post_code_request(&app, EMAIL, CLIENT_ADDRESS).await;
    let unknown = post_code_request(&app, "nova@example.com", CLIENT_ADDRESS).await;

    assert_eq!(
        (known.status, known.headers, known.body),
        (unknown.status, unknown.headers, unknown.body)
    );
}

#[tokio::test]
async fn a_code_works_once() {
    let (app, code) = start_with_code().await;

    let (first, second) = tokio::join!(verify_code(&app, &code), verify_code(&app, &code));

    first.assert_status(200);
    second.assert_field_error("code", "invalid_code");
}

#[tokio::test]
async fn a_code_works_until_its_tenth_minute() {
    let (app, code) = start_with_code().await;
    app.clock.advance(TimeDelta::seconds(599));

    verify_code(&app, &code).await.assert_status(200);
}

#[tokio::test]
async fn a_code_expires_after_ten_minutes() {
    let (app, code) = start_with_code().await;
    app.clock.advance(TimeDelta::minutes(10));

    verify_code(&app, &code)
        .await
        .assert_field_error("code", "invalid_code");
}

#[tokio::test]
async fn the_fifth_guess_may_be_the_right_one() {
    let (app, code) = start_with_code().await;
    post_wrong_guesses(&app, &code, 4, CLIENT_ADDRESS).await;

    verify_code(&app, &code).await.assert_status(200);
}

#[tokio::test]
async fn five_wrong_guesses_disable_the_right_code() {
    let (app, code) = start_with_code().await;
    post_wrong_guesses(&app, &code, 5, CLIENT_ADDRESS).await;

    verify_code(&app, &code)
        .await
        .assert_field_error("code", "invalid_code");
}

#[tokio::test]
async fn a_new_code_replaces_the_earlier_one() {
    let (app, earlier_code) = start_with_code().await;
    app.clock.advance(TimeDelta::minutes(1));
    let new_code = obtain_code(&app, EMAIL, CLIENT_ADDRESS).await;
    verify_code(&app, &earlier_code)
        .await
        .assert_field_error("code", "invalid_code");
    verify_code(&app, &new_code).await.assert_status(200);
}

#[tokio::test]
async fn a_code_is_invalid_for_another_email() {
    let (app, code) = start_with_code().await;

    let response = post_guess(&app, "ana@example.com", &code, CLIENT_ADDRESS).await;

    response.assert_field_error("code", "invalid_code");
}

#[tokio::test]
async fn a_request_stores_neither_the_code_nor_the_address_in_clear() {
    let (app, code) = start_with_code().await;

    assert!(!app.is_on_disk(&code));
    assert!(!app.is_on_disk(EMAIL));
}

#[tokio::test]
async fn the_mail_is_in_the_language_of_the_request() {
    for (language, expected_subject, expected_sentence) in [
        (
            "pt-BR",
            "é o seu código de acesso ao Pode Ir",
            "Ele vale por 10 minutos",
        ),
        (
            "en-US",
            "is your Pode Ir sign-in code",
            "expires in 10 minutes",
        ),
    ] {
        let app = TestApp::start().await;
        let request = app
            .post("/auth/code/request")
            .header("accept-language", language);
        request.json(&json!({"email": EMAIL})).send().await;

        let mail = app.mailbox.receive_mail().await;

        let (code, subject) = mail.subject.split_once(' ').unwrap();
        assert_eq!(subject, expected_subject);
        for body in [&mail.text, &mail.html] {
            assert!(
                body.contains(code) && body.contains(expected_sentence),
                "{body}"
            );
        }
    }
}
