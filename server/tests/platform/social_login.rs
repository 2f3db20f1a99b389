//! The whole exchange, against the stand-in provider on loopback.

use chrono::TimeDelta;
use serde_json::{Value, json};
use tokio::net::TcpListener;
use url::{Position, Url};

use crate::oauth_provider;
use crate::support::{TestApp, TestResponse};

/// The example of RFC 7636, appendix B.
const VERIFIER: &str = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
const APP_START_PATH: &str =
    "/auth/oauth/escola/start?codeChallenge=E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM";
const PAGE_START_PATH: &str = "/auth/oauth/escola/start";
const ALLOW: &str = "decision=allow&subject=1&email=Marta@example.com";

async fn start_with_provider() -> TestApp {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let setting =
        oauth_provider::build_setting(&format!("http://{}", listener.local_addr().unwrap()));
    tokio::spawn(async { axum::serve(listener, oauth_provider::routes()).await });
    TestApp::start_with_config(|config| {
        config.oauth_providers = setting.to_string().parse().unwrap()
    })
    .await
}

/// Answers the provider's consent page and returns the path of the callback.
async fn give_consent(start: &TestResponse, consent: &str) -> String {
    let client = reqwest::Client::builder()
        .no_proxy()
        .redirect(reqwest::redirect::Policy::none());
    let url = format!("{}&{consent}", start.header("location"));
    let response = client.build().unwrap().get(url).send().await.unwrap();
    let callback_url = Url::parse(response.headers()["location"].to_str().unwrap()).unwrap();
    callback_url[Position::BeforePath..].to_owned()
}

async fn get_app_callback_path(app: &TestApp, consent: &str) -> String {
    give_consent(&app.get(APP_START_PATH).send().await, consent).await
}

async fn get_location(app: &TestApp, path: &str) -> String {
    app.get(path).send().await.header("location").to_owned()
}

/// Returns the URL with which the browser returns to the app.
async fn log_in(app: &TestApp, consent: &str) -> String {
    get_location(app, &get_app_callback_path(app, consent).await).await
}

async fn exchange_code(app: &TestApp, return_url: &str, verifier: &str) -> TestResponse {
    let code = return_url
        .strip_prefix("podeir://auth?code=")
        .expect(return_url);
    let body = json!({"code": code, "codeVerifier": verifier});
    app.post("/auth/oauth/exchange").json(&body).send().await
}

async fn get_logged_in_user(app: &TestApp, consent: &str) -> Value {
    let session = exchange_code(app, &log_in(app, consent).await, VERIFIER)
        .await
        .json();
    app.get("/me")
        .bearer(session["token"].as_str().unwrap())
        .send()
        .await
        .json()
}

/// Returns the reply to the callback of a login that a page starts at `start_path`.
async fn log_in_from_page(app: &TestApp, start_path: &str, consent: &str) -> TestResponse {
    let start = app.get(start_path).send().await;
    let request = app.get(&give_consent(&start, consent).await);
    request
        .header("cookie", get_cookie_pair(&start))
        .send()
        .await
}

fn get_cookie_pair(response: &TestResponse) -> &str {
    response.header("set-cookie").split(';').next().unwrap()
}

#[tokio::test]
async fn no_provider_is_built_in() {
    let app = TestApp::start().await;

    assert_eq!(
        app.get("/auth/providers").send().await.json(),
        json!({"providers": []})
    );
    app.get(APP_START_PATH)
        .send()
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn the_provider_list_has_only_ids_and_names() {
    let app = start_with_provider().await;

    let body = app.get("/auth/providers").send().await.json();

    assert_eq!(
        body,
        json!({"providers": [{"id": "escola", "name": "Escola Conectada"}]})
    );
}

#[tokio::test]
async fn a_first_login_creates_the_account() {
    let app = start_with_provider().await;

    assert_eq!(
        get_logged_in_user(&app, ALLOW).await["email"],
        "marta@example.com"
    );
}

#[tokio::test]
async fn a_verified_address_links_to_the_existing_account() {
    let app = start_with_provider().await;
    let user = app.sign_in("marta@example.com").await;

    assert_eq!(get_logged_in_user(&app, ALLOW).await["id"], json!(user.id));
}

#[tokio::test]
async fn a_subject_keeps_its_account_when_its_address_changes() {
    let app = start_with_provider().await;
    let user = get_logged_in_user(&app, ALLOW).await;

    assert_eq!(
        get_logged_in_user(&app, "decision=allow&subject=1&email=nova@example.com").await,
        user
    );
}

#[tokio::test]
async fn an_unverified_address_links_to_nothing() {
    let app = start_with_provider().await;
    app.sign_in("marta@example.com").await;

    let return_url = log_in(&app, "decision=allow_unverified&email=marta@example.com").await;

    assert_eq!(return_url, "podeir://auth?error=unverified_email");
    assert_eq!(app.count_rows("oauth_identities").await, 0);
}

#[tokio::test]
async fn a_denial_returns_to_the_app() {
    let app = start_with_provider().await;

    assert_eq!(
        log_in(&app, "decision=deny").await,
        "podeir://auth?error=denied"
    );
}

#[tokio::test]
async fn an_altered_state_fails() {
    let app = start_with_provider().await;
    let callback_path = get_app_callback_path(&app, ALLOW)
        .await
        .replace("state=", "state=x");

    assert_eq!(
        get_location(&app, &callback_path).await,
        "podeir://auth?error=failed"
    );
}

#[tokio::test]
async fn the_authorization_code_of_another_login_fails() {
    let app = start_with_provider().await;
    let first_path = get_app_callback_path(&app, ALLOW).await;
    let second_path = get_app_callback_path(&app, ALLOW).await;
    let (path_with_state, _) = first_path.split_once("&code=").unwrap();
    let (_, other_code) = second_path.split_once("&code=").unwrap();

    let return_url = get_location(&app, &format!("{path_with_state}&code={other_code}")).await;

    assert_eq!(return_url, "podeir://auth?error=failed");
}

#[tokio::test]
async fn a_login_expires_after_ten_minutes() {
    let app = start_with_provider().await;
    let callback_path = get_app_callback_path(&app, ALLOW).await;
    app.clock.advance(TimeDelta::minutes(10));

    assert_eq!(
        get_location(&app, &callback_path).await,
        "podeir://auth?error=failed"
    );
}

#[tokio::test]
async fn a_replayed_callback_fails() {
    let app = start_with_provider().await;
    let callback_path = get_app_callback_path(&app, ALLOW).await;
    get_location(&app, &callback_path).await;

    assert_eq!(
        get_location(&app, &callback_path).await,
        "podeir://auth?error=failed"
    );
}

#[tokio::test]
async fn an_exchange_code_works_once() {
    let app = start_with_provider().await;
    let return_url = log_in(&app, ALLOW).await;
    exchange_code(&app, &return_url, VERIFIER)
        .await
        .assert_status(200);

    exchange_code(&app, &return_url, VERIFIER)
        .await
        .assert_field_error("code", "invalid_code");
}

#[tokio::test]
async fn an_exchange_code_expires_after_a_minute() {
    let app = start_with_provider().await;
    let return_url = log_in(&app, ALLOW).await;
    app.clock.advance(TimeDelta::minutes(1));

    exchange_code(&app, &return_url, VERIFIER)
        .await
        .assert_field_error("code", "invalid_code");
}

#[tokio::test]
async fn an_exchange_code_is_refused_with_another_verifier() {
    let app = start_with_provider().await;
    let return_url = log_in(&app, ALLOW).await;

    exchange_code(&app, &return_url, "another-verifier")
        .await
        .assert_field_error("code", "invalid_code");
}

#[tokio::test]
async fn a_challenge_that_is_no_sha256_hash_is_refused() {
    let app = start_with_provider().await;

    let response = app
        .get("/auth/oauth/escola/start?codeChallenge=plain")
        .send()
        .await;

    response.assert_field_error("codeChallenge", "invalid");
}

#[tokio::test]
async fn a_login_from_a_page_ends_with_the_session_cookie() {
    let app = start_with_provider().await;

    let response = log_in_from_page(&app, PAGE_START_PATH, ALLOW).await;

    assert_eq!(response.header("location"), "/account");
    let token = get_cookie_pair(&response)
        .strip_prefix("podeir_session=")
        .unwrap();
    app.get("/me").bearer(token).send().await.assert_status(200);
}

#[tokio::test]
async fn a_login_from_a_page_cannot_finish_in_another_browser() {
    let app = start_with_provider().await;
    let callback_path = give_consent(&app.get(PAGE_START_PATH).send().await, ALLOW).await;

    assert_eq!(
        get_location(&app, &callback_path).await,
        "/account/sign-in?error=failed"
    );
    assert_eq!(app.count_rows("sessions").await, 0);
}

#[tokio::test]
async fn a_login_from_a_page_returns_to_the_requested_page() {
    let app = start_with_provider().await;
    let start_path = format!("{PAGE_START_PATH}?next=/account/delete");
    app.get("/account/sign-in?next=/account/delete")
        .send()
        .await
        .assert_contains(&[&format!("href=\"{start_path}\"")]);

    let response = log_in_from_page(&app, &start_path, ALLOW).await;

    assert_eq!(response.header("location"), "/account/delete");
}

#[tokio::test]
async fn a_denied_login_from_a_page_keeps_the_requested_page() {
    let app = start_with_provider().await;
    let start_path = format!("{PAGE_START_PATH}?next=/account/delete");

    let response = log_in_from_page(&app, &start_path, "decision=deny").await;

    assert_eq!(
        response.header("location"),
        "/account/sign-in?error=denied&next=/account/delete"
    );
}

#[tokio::test]
async fn a_login_from_a_page_never_leaves_the_accounts_pages() {
    let app = start_with_provider().await;
    for next_path in [
        "https://other.test/account/",
        "//other.test",
        "/account/../e",
    ] {
        let start_path = format!("{PAGE_START_PATH}?next={next_path}");

        let response = log_in_from_page(&app, &start_path, ALLOW).await;

        assert_eq!(response.header("location"), "/account");
    }
}
