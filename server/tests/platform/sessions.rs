use axum::extract::FromRequestParts;
use axum::http::{Method, Request};
use chrono::TimeDelta;
use podeir_server::auth::{BrowserUser, build_session_cookie};
use podeir_server::jobs::run_maintenance;

use crate::sign_in::{CLIENT_ADDRESS, EMAIL, obtain_code, post_wrong_guesses};
use crate::support::{PUBLIC_URL, TestApp};

async fn is_cookie_accepted(method: Method, headers: &[(&str, &str)]) -> bool {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    let mut request = Request::builder()
        .method(method)
        .header("cookie", user.build_cookie_header());
    for (name, value) in headers {
        request = request.header(*name, *value);
    }
    let (mut parts, ()) = request.body(()).unwrap().into_parts();
    BrowserUser::from_request_parts(&mut parts, &app.state)
        .await
        .is_ok()
}

#[tokio::test]
async fn signing_out_ends_that_session_only() {
    let app = TestApp::start().await;
    let (phone, laptop) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);

    app.post("/auth/sign-out")
        .bearer(&phone.token)
        .send()
        .await
        .assert_status(204);

    app.get("/me")
        .bearer(&phone.token)
        .send()
        .await
        .assert_error(401, "unauthorized");
    app.get("/me")
        .bearer(&laptop.token)
        .send()
        .await
        .assert_status(200);
}

#[tokio::test]
async fn a_session_expires_after_ninety_days() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;

    app.clock
        .advance(TimeDelta::days(90) - TimeDelta::milliseconds(1));
    app.get("/me")
        .bearer(&user.token)
        .send()
        .await
        .assert_status(200);
    app.clock.advance(TimeDelta::milliseconds(1));
    app.get("/me")
        .bearer(&user.token)
        .send()
        .await
        .assert_error(401, "unauthorized");
}

#[tokio::test]
async fn a_token_with_the_signature_of_another_is_refused() {
    let app = TestApp::start().await;
    let (marta, ana) = (
        app.sign_in(EMAIL).await,
        app.sign_in("ana@example.com").await,
    );
    let (claims, _) = marta.token.rsplit_once('.').unwrap();
    let (_, signature) = ana.token.rsplit_once('.').unwrap();

    let response = app
        .get("/me")
        .bearer(&format!("{claims}.{signature}"))
        .send()
        .await;

    response.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn the_json_api_does_not_accept_the_cookie() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;

    app.get("/me")
        .header("cookie", &user.build_cookie_header())
        .send()
        .await
        .assert_status(401);
}

#[tokio::test]
async fn the_cookie_is_accepted_on_same_origin_requests() {
    assert!(is_cookie_accepted(Method::POST, &[("origin", PUBLIC_URL)]).await);
    assert!(is_cookie_accepted(Method::POST, &[("sec-fetch-site", "same-origin")]).await);
}

#[tokio::test]
async fn the_cookie_is_accepted_on_a_cross_site_navigation() {
    let headers = [
        ("sec-fetch-site", "cross-site"),
        ("sec-fetch-dest", "document"),
    ];

    assert!(is_cookie_accepted(Method::GET, &headers).await);
}

#[tokio::test]
async fn the_cookie_is_refused_on_other_requests() {
    let image_headers = [("sec-fetch-site", "same-site"), ("sec-fetch-dest", "image")];

    assert!(!is_cookie_accepted(Method::GET, &image_headers).await);
    assert!(!is_cookie_accepted(Method::GET, &[("origin", "http://other.test")]).await);
    assert!(!is_cookie_accepted(Method::POST, &[("origin", "null")]).await);
    assert!(!is_cookie_accepted(Method::POST, &[]).await);
}

#[tokio::test]
async fn the_cookie_of_an_https_server_is_secure_and_hidden_from_scripts() {
    let app = TestApp::start_with_config(|config| {
        config.public_url = "https://podeir.test".parse().unwrap()
    })
    .await;

    let cookie = build_session_cookie(&app.state.config, "token".to_owned());

    assert_eq!(
        cookie.to_string(),
        "podeir_session=token; HttpOnly; SameSite=Lax; Secure; Path=/; Max-Age=7776000"
    );
}

#[tokio::test]
async fn maintenance_deletes_expired_credentials_and_keeps_current_ones() {
    let app = TestApp::start().await;
    for elapsed in [TimeDelta::zero(), TimeDelta::days(90)] {
        app.clock.advance(elapsed);
        app.sign_in(EMAIL).await;
        let code = obtain_code(&app, EMAIL, CLIENT_ADDRESS).await;
        post_wrong_guesses(&app, &code, 1, CLIENT_ADDRESS).await;
    }

    run_maintenance(app.state.clone()).await.unwrap();

    for table in ["sessions", "sign_in_codes", "wrong_guesses"] {
        assert_eq!(app.count_rows(table).await, 1, "{table}");
    }
}
