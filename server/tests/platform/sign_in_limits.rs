use chrono::TimeDelta;

use crate::sign_in::{
    CLIENT_ADDRESS, EMAIL, obtain_code, post_code_request, post_guess, post_wrong_guesses,
};
use crate::support::TestApp;

const OTHER_ADDRESS: &str = "198.51.100.99";

async fn register_client_address(app: &TestApp) {
    let code = obtain_code(app, EMAIL, CLIENT_ADDRESS).await;
    post_guess(app, EMAIL, &code, CLIENT_ADDRESS)
        .await
        .assert_status(200);
    app.clock.advance(TimeDelta::hours(1));
}

async fn request_codes_from_twenty_addresses(app: &TestApp) {
    for index in 0..20 {
        obtain_code(app, EMAIL, &format!("198.51.100.{index}")).await;
    }
}

async fn post_twenty_wrong_guesses(app: &TestApp) {
    for index in 0..4 {
        let address = format!("198.51.100.{index}");
        let code = obtain_code(app, EMAIL, &address).await;
        post_wrong_guesses(app, &code, 5, &address).await;
    }
}

#[tokio::test]
async fn a_second_request_within_a_minute_is_told_when_to_retry() {
    let app = TestApp::start().await;
    obtain_code(&app, EMAIL, CLIENT_ADDRESS).await;
    app.clock.advance(TimeDelta::seconds(15));

    let response = post_code_request(&app, EMAIL, CLIENT_ADDRESS).await;

    response.assert_error(429, "rate_limited");
    assert_eq!(response.header("retry-after"), "45");
}

#[tokio::test]
async fn a_sixth_request_is_refused_until_the_first_is_an_hour_old() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        obtain_code(&app, EMAIL, CLIENT_ADDRESS).await;
        app.clock.advance(TimeDelta::minutes(10));
    }

    assert_eq!(
        post_code_request(&app, EMAIL, CLIENT_ADDRESS)
            .await
            .header("retry-after"),
        "600"
    );
    app.clock.advance(TimeDelta::minutes(10));
    post_code_request(&app, EMAIL, CLIENT_ADDRESS)
        .await
        .assert_status(204);
}

#[tokio::test]
async fn teachers_on_one_network_do_not_limit_each_other() {
    let app = TestApp::start().await;

    for index in 0..60 {
        post_code_request(
            &app,
            &format!("professora{index}@example.com"),
            CLIENT_ADDRESS,
        )
        .await
        .assert_status(204);
    }
}

#[tokio::test]
async fn one_client_address_cannot_mail_unlimited_recipients() {
    let app = TestApp::start_with_config(|config| {
        config.rate_limits.sign_in_attempts_per_hour = 1.try_into().unwrap();
    })
    .await;
    obtain_code(&app, "ana@example.com", CLIENT_ADDRESS).await;

    post_code_request(&app, EMAIL, CLIENT_ADDRESS)
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn an_email_takes_twenty_requests_an_hour_from_unknown_addresses() {
    let app = TestApp::start().await;
    request_codes_from_twenty_addresses(&app).await;

    post_code_request(&app, EMAIL, OTHER_ADDRESS)
        .await
        .assert_error(429, "rate_limited");
}

#[tokio::test]
async fn requests_from_unknown_addresses_do_not_lock_out_a_known_address() {
    let app = TestApp::start().await;
    register_client_address(&app).await;
    request_codes_from_twenty_addresses(&app).await;

    post_code_request(&app, EMAIL, CLIENT_ADDRESS)
        .await
        .assert_status(204);
}

#[tokio::test]
async fn twenty_wrong_guesses_stop_unknown_addresses_for_a_day() {
    let app = TestApp::start().await;
    post_twenty_wrong_guesses(&app).await;
    let code = obtain_code(&app, EMAIL, OTHER_ADDRESS).await;

    assert_eq!(
        post_guess(&app, EMAIL, &code, OTHER_ADDRESS)
            .await
            .header("retry-after"),
        "86400"
    );

    app.clock.advance(TimeDelta::days(1));
    let code = obtain_code(&app, EMAIL, OTHER_ADDRESS).await;
    post_guess(&app, EMAIL, &code, OTHER_ADDRESS)
        .await
        .assert_status(200);
}

#[tokio::test]
async fn guesses_from_unknown_addresses_do_not_lock_out_a_known_address() {
    let app = TestApp::start().await;
    register_client_address(&app).await;
    post_twenty_wrong_guesses(&app).await;
    let code = obtain_code(&app, EMAIL, CLIENT_ADDRESS).await;
    for _ in 0..5 {
        post_guess(&app, EMAIL, "123456", OTHER_ADDRESS)
            .await
            .assert_status(429);
    }

    post_guess(&app, EMAIL, &code, CLIENT_ADDRESS)
        .await
        .assert_status(200);
}
