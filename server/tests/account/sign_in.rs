use crate::support::trip::Trip;
use crate::support::{TestApp, TestResponse};

const EMAIL: &str = "helena@example.com";

async fn request_code(app: &TestApp, email: &str) -> TestResponse {
    app.post_form("/account/sign-in", &[("email", email)])
        .send()
        .await
}

async fn sign_in_with_code(app: &TestApp, next_path: &str) -> TestResponse {
    request_code(app, EMAIL)
        .await
        .assert_redirect("/account/sign-in/code");
    let code = app.mailbox.receive_code().await;
    let fields = [("email", EMAIL), ("code", &code), ("next", next_path)];
    app.post_form("/account/sign-in/code", &fields).send().await
}

#[tokio::test]
async fn the_mailed_code_opens_the_events_of_the_same_account() {
    let trip = Trip::publish().await;
    let response = sign_in_with_code(&trip.app, "").await;
    response.assert_redirect("/account");
    let request = trip
        .app
        .get("/account")
        .header("cookie", response.get_cookie("podeir_session"));
    assert_eq!(request.send().await.list_row_links(), ["Zoo trip"]);
}

#[tokio::test]
async fn the_session_cookie_is_http_only_same_site_and_secure_under_https() {
    let app = TestApp::start_with_config(|config| {
        config.public_url = "https://podeir.test".parse().unwrap()
    })
    .await;
    let post_form = |path, fields| {
        app.post(path)
            .header("origin", "https://podeir.test")
            .form(fields)
            .send()
    };
    post_form("/account/sign-in", &[("email", EMAIL)])
        .await
        .assert_status(303);
    let code = app.mailbox.receive_code().await;
    let fields = [("email", EMAIL), ("code", &code)];
    let response = post_form("/account/sign-in/code", &fields).await;
    assert!(
        response
            .get_cookie("podeir_session")
            .contains("; HttpOnly; SameSite=Lax; Secure;")
    );
}

#[tokio::test]
async fn signing_in_returns_to_the_requested_page() {
    let app = TestApp::start().await;
    app.get("/account/settings")
        .send()
        .await
        .assert_redirect("/account/sign-in?next=/account/settings");
    sign_in_with_code(&app, "/account/settings")
        .await
        .assert_redirect("/account/settings");
}

#[tokio::test]
async fn signing_in_never_leaves_the_accounts_pages() {
    for next_path in [
        "https://other.test/account/",
        "//other.test",
        "/account/../e",
        "/account/\n",
    ] {
        sign_in_with_code(&TestApp::start().await, next_path)
            .await
            .assert_redirect("/account");
    }
}

#[tokio::test]
async fn the_code_page_names_the_address_after_a_reload() {
    let app = TestApp::start().await;
    let response = request_code(&app, " helena+5b@example.com ").await;
    let request = app
        .get("/account/sign-in/code")
        .header("cookie", response.get_cookie("podeir_sign_in_email"));
    request
        .send()
        .await
        .assert_contains(&["helena+5b@example.com"]);
}

#[tokio::test]
async fn the_code_page_without_a_requested_code_leads_to_sign_in() {
    let app = TestApp::start().await;
    app.get("/account/sign-in/code")
        .send()
        .await
        .assert_redirect("/account/sign-in");
}

#[tokio::test]
async fn an_invalid_address_is_kept_beside_its_error() {
    let response = request_code(&TestApp::start().await, "helena@escola").await;
    response
        .assert_status(422)
        .assert_contains(&["value=\"helena@escola\"", "Enter an address like"]);
}

#[tokio::test]
async fn a_wrong_code_shows_an_error_and_starts_no_session() {
    let app = TestApp::start().await;
    let response = app
        .post_form(
            "/account/sign-in/code",
            &[("email", EMAIL), ("code", "123456")],
        )
        .send()
        .await;
    response
        .assert_status(422)
        .assert_contains(&["Wrong or expired code"]);
    assert_eq!(app.count_rows("sessions").await, 0);
}

#[tokio::test]
async fn asking_again_too_soon_says_when_to_retry_and_keeps_the_code_form() {
    let app = TestApp::start().await;
    request_code(&app, EMAIL).await;
    let response = app
        .post_form("/account/sign-in", &[("email", EMAIL), ("resend", "true")])
        .send()
        .await;
    response
        .assert_status(429)
        .assert_contains(&["Try again in a minute", "6-digit code"]);
}

#[tokio::test]
async fn a_failed_social_login_is_explained() {
    let app = TestApp::start().await;
    let response = app
        .get("/account/sign-in?error=unverified_email")
        .send()
        .await;
    response.assert_contains(&["Essa conta não tem um e-mail verificado"]);
}

#[tokio::test]
async fn signing_out_ends_the_session_on_the_server() {
    let trip = Trip::publish().await;
    trip.submit_form("/account/sign-out", &[])
        .await
        .assert_redirect("/");
    trip.open_page("/account")
        .await
        .assert_redirect("/account/sign-in");
}
