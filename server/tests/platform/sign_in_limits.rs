use chrono::TimeDelta;

use crate::sign_in::{
    EMAIL, HOME_ADDRESS, guess_wrongly, obtain_code, post_code_request, post_guess,
};
use crate::support::TestApp;

const OTHER_ADDRESS: &str = "198.51.100.99";

async fn sign_in_from_home(app: &TestApp) {
    let code = obtain_code(app, EMAIL, HOME_ADDRESS).await;
    post_guess(app, EMAIL, &code, HOME_ADDRESS)
        .await
        .assert_status(200);
    app.clock.advance(TimeDelta::hours(1));
}

async fn request_codes_from_twenty_addresses(app: &TestApp) {
    for index in 0..20 {
        obtain_code(app, EMAIL, &format!("198.51.100.{index}")).await;
    }
}

async fn guess_wrongly_twenty_times(app: &TestApp) {
    for index in 0..4 {
        let address = format!("198.51.100.{index}");
        let code = obtain_code(app, EMAIL, &address).await;
        guess_wrongly(app, &code, 5, &address).await;
    }
}

#[tokio::test]
async fn a_second_request_within_a_minute_is_told_when_to_retry() {
    let app = TestApp::start().await;
    obtain_code(&app, EMAIL, HOME_ADDRESS).await;
    app.clock.advance(TimeDelta::seconds(15));

    let response = post_code_request(&app, EMAIL, HOME_ADDRESS).await;

    response.assert_error(429, "rate_limited");
    assert_eq!(response.header("retry-after"), "45");
}

#[tokio::test]
async fn the_sixth_request_of_an_hour_waits_for_the_first_to_leave_it() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        obtain_code(&app, EMAIL, HOME_ADDRESS).await;
        app.clock.advance(TimeDelta::minutes(10));
    }

    assert_eq!(
        post_code_request(&app, EMAIL, HOME_ADDRESS)
            .await
            .header("retry-after"),
        "600"
    );
    app.clock.advance(TimeDelta::minutes(10));
    post_code_request(&app, EMAIL, HOME_ADDRESS)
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
            HOME_ADDRESS,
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
    obtain_code(&app, "ana@example.com", HOME_ADDRESS).await;

    post_code_request(&app, EMAIL, HOME_ADDRESS)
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
async fn requests_of_strangers_do_not_lock_out_a_known_address() {
    let app = TestApp::start().await;
    sign_in_from_home(&app).await;
    request_codes_from_twenty_addresses(&app).await;

    post_code_request(&app, EMAIL, HOME_ADDRESS)
        .await
        .assert_status(204);
}

#[tokio::test]
async fn twenty_wrong_guesses_stop_unknown_addresses_for_a_day() {
    let app = TestApp::start().await;
    guess_wrongly_twenty_times(&app).await;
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
async fn guesses_of_strangers_do_not_lock_out_a_known_address() {
    let app = TestApp::start().await;
    sign_in_from_home(&app).await;
    guess_wrongly_twenty_times(&app).await;
    let code = obtain_code(&app, EMAIL, HOME_ADDRESS).await;
    for _ in 0..5 {
        post_guess(&app, EMAIL, "123456", OTHER_ADDRESS)
            .await
            .assert_status(429);
    }

    post_guess(&app, EMAIL, &code, HOME_ADDRESS)
        .await
        .assert_status(200);
}
