use chrono::TimeDelta;
use futures_util::StreamExt;
use podeir_server::jobs::run_maintenance;
use podeir_server::text::EventCode;
use serde_json::json;

use crate::sign_in::{CLIENT_ADDRESS, EMAIL};
use crate::support::{TestApp, TestResponse, get_string};

async fn start_with_event_code() -> (TestApp, String) {
    let app = TestApp::start().await;
    let event = app
        .publish_event(&app.sign_in(EMAIL).await, json!({}))
        .await;
    (app, get_string(&event, "code").to_owned())
}

async fn look_up_code(app: &TestApp, code: &str, address: &str) -> TestResponse {
    app.get(&format!("/public/events/{code}"))
        .from_address(address)
        .send()
        .await
}

async fn look_up_twenty_unknown_codes(app: &TestApp) {
    for _ in 0..20 {
        look_up_code(app, EventCode::generate().as_str(), CLIENT_ADDRESS)
            .await
            .assert_status(404);
    }
}

#[tokio::test]
async fn twenty_unknown_codes_stop_new_lookups_for_ten_minutes() {
    let (app, code) = start_with_event_code().await;
    look_up_twenty_unknown_codes(&app).await;

    look_up_code(&app, "ZZ9ZZ9", CLIENT_ADDRESS)
        .await
        .assert_error(429, "rate_limited");
    assert_eq!(
        look_up_code(&app, &code, CLIENT_ADDRESS)
            .await
            .header("retry-after"),
        "600"
    );
    app.clock.advance(TimeDelta::minutes(10));
    look_up_code(&app, &code, CLIENT_ADDRESS)
        .await
        .assert_status(200);
}

#[tokio::test]
async fn unknown_codes_do_not_block_a_code_that_the_address_has_already_found() {
    let (app, code) = start_with_event_code().await;
    look_up_code(&app, &code, CLIENT_ADDRESS).await;
    look_up_twenty_unknown_codes(&app).await;
    run_maintenance(app.state.clone()).await.unwrap();

    look_up_code(&app, &code, CLIENT_ADDRESS)
        .await
        .assert_status(200);
}

#[tokio::test]
async fn unknown_codes_limit_no_other_address() {
    let (app, code) = start_with_event_code().await;
    look_up_twenty_unknown_codes(&app).await;

    look_up_code(&app, &code, "198.51.100.7")
        .await
        .assert_status(200);
}

#[tokio::test]
async fn a_repeated_unknown_code_counts_once() {
    let (app, code) = start_with_event_code().await;
    for _ in 0..50 {
        look_up_code(&app, "ZZ9ZZ9", CLIENT_ADDRESS)
            .await
            .assert_status(404);
    }

    look_up_code(&app, &code, CLIENT_ADDRESS)
        .await
        .assert_status(200);
}

#[tokio::test]
async fn three_hundred_families_sign_from_one_network_within_a_minute() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    let event = app.publish_event(&user, json!({})).await;

    // The clock is fixed, so no quota refills between the families.
    let families = futures_util::stream::iter(0..300);
    families
        .for_each_concurrent(30, async |index| {
            look_up_code(&app, get_string(&event, "code"), CLIENT_ADDRESS)
                .await
                .assert_status(200);
            app.sign_form(&event, json!({"participantName": format!("Aluno {index}")}))
                .await;
        })
        .await;

    let event = app.reload_event(&user, &event).await;
    assert_eq!(event["responseCount"], 300);
    assert_eq!(event["participantCount"], 300);
}

#[tokio::test]
async fn an_exhausted_quota_refills_evenly() {
    let app = TestApp::start_with_config(|config| {
        config.rate_limits.lookups_per_minute = 2.try_into().unwrap()
    })
    .await;
    for _ in 0..2 {
        look_up_code(&app, "ZZ9ZZ9", CLIENT_ADDRESS)
            .await
            .assert_status(404);
    }

    assert_eq!(
        look_up_code(&app, "ZZ9ZZ9", CLIENT_ADDRESS)
            .await
            .header("retry-after"),
        "30"
    );
    app.clock.advance(TimeDelta::seconds(30));
    look_up_code(&app, "ZZ9ZZ9", CLIENT_ADDRESS)
        .await
        .assert_status(404);
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_quotas() {
    let app = TestApp::start_with_config(|config| {
        config.rate_limits.lookups_per_minute = 1.try_into().unwrap();
        config.trusted_proxies = Some(CLIENT_ADDRESS.parse().unwrap());
    })
    .await;

    for (client_address, expected_status) in [
        ("198.51.100.1", 404),
        ("198.51.100.2", 404),
        ("198.51.100.1", 429),
    ] {
        let request = app
            .get("/public/events/ZZ9ZZ9")
            .header("x-forwarded-for", client_address);
        request.send().await.assert_status(expected_status);
    }
}
