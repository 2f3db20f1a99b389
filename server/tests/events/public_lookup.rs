use std::num::NonZeroU32;

use podeir_server::responses::get_signed_copy;
use serde_json::{Value, json};

use crate::support::{TestApp, build_signature_png, get_receipt_token, get_string};
use crate::{ORGANIZER_EMAIL, get_public_event, start_with_open_event, start_with_organizer};

/// Returns an open event on a server that allows each address one unknown code.
async fn start_with_one_unknown_code_allowed() -> (TestApp, Value) {
    let app = TestApp::start_with_config(|config| {
        config.rate_limits.unknown_codes_per_ten_minutes = NonZeroU32::MIN;
    })
    .await;
    let organizer = app.sign_in(ORGANIZER_EMAIL).await;
    let event = app.publish_event(&organizer, json!({})).await;
    (app, event)
}

#[tokio::test]
async fn the_public_view_has_only_what_families_need() {
    let (app, _, event) = start_with_open_event().await;
    app.sign_form(&event, json!({})).await;

    let reply = get_public_event(&app, &event).await;

    let expected = json!({
        "code": event["code"], "kind": "permission", "title": "Passeio ao Jardim Botânico",
        "description": "Autorizo a participação no passeio.", "date": "2027-05-14",
        "startTime": "09:00", "endTime": "15:00", "timeZone": "America/Sao_Paulo",
        "location": "Jardim Botânico", "transportOptions": ["School bus", "Own transport"],
        "classes": ["4A", "5B"], "questions": [], "deadline": null, "inviteImageKey": null,
        "organizerName": null, "acceptingResponses": true, "termsVersion": 1,
    });
    assert_eq!(reply.assert_status(200).json(), expected);
}

#[tokio::test]
async fn families_see_the_organizer_display_name() {
    let (app, organizer, event) = start_with_open_event().await;
    app.put_display_name(&organizer, "Helena Duarte")
        .await
        .assert_status(200);

    let reply = get_public_event(&app, &event).await;

    assert_eq!(reply.json()["organizerName"], "Helena Duarte");
}

#[tokio::test]
async fn a_code_is_found_in_lower_case() {
    let (app, _, event) = start_with_open_event().await;
    let typed = json!({"code": get_string(&event, "code").to_lowercase()});

    let reply = get_public_event(&app, &typed).await;

    assert_eq!(reply.json()["code"], event["code"]);
}

#[tokio::test]
async fn unknown_and_malformed_codes_are_not_found() {
    let (app, _) = start_with_organizer().await;

    for code in ["K7P2QX", "K7P", "%25", "%FF"] {
        get_public_event(&app, &json!({"code": code}))
            .await
            .assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn acceptance_check_6_a_closed_event_is_shown_as_not_accepting_responses() {
    let (app, organizer, event) = start_with_open_event().await;
    app.post_event_action(&organizer, &event, "close")
        .await
        .assert_status(200);

    let reply = get_public_event(&app, &event).await;

    assert_eq!(reply.assert_status(200).json()["acceptingResponses"], false);
}

#[tokio::test]
async fn every_public_route_limits_unknown_codes() {
    let (app, event) = start_with_one_unknown_code_allowed().await;
    let submission = app.prepare_submission(&event, json!({})).await;
    get_public_event(&app, &json!({"code": "AAAAAA"}))
        .await
        .assert_status(404);
    let guess = json!({"code": "BBBBBB"});

    for reply in [
        get_public_event(&app, &guess).await,
        app.post_signature(&guess, &build_signature_png()).await,
        app.post_submission(&guess, &submission).await,
    ] {
        reply.assert_error(429, "rate_limited");
    }
}

#[tokio::test]
async fn unknown_codes_do_not_block_a_submission_to_a_code_already_found() {
    let (app, event) = start_with_one_unknown_code_allowed().await;
    get_public_event(&app, &event).await.assert_status(200);
    get_public_event(&app, &json!({"code": "AAAAAA"}))
        .await
        .assert_status(404);
    let submission = app.prepare_submission(&event, json!({})).await;

    app.post_submission(&event, &submission)
        .await
        .assert_status(201);
}

#[tokio::test]
async fn a_receipt_token_opens_the_response_with_its_own_terms_and_signature() {
    let (app, organizer, event) = start_with_open_event().await;
    let receipt = app.sign_form(&event, json!({})).await;
    app.put_event(&organizer, &event, json!({"location": "Centro"}))
        .await
        .assert_status(200);

    let copy = get_signed_copy(&app.state, get_receipt_token(&receipt))
        .await
        .unwrap();

    assert_eq!(receipt["receiptNo"], copy.response.receipt_no);
    assert_eq!(copy.terms.terms.location, "Jardim Botânico");
    assert_eq!(copy.signature_png, build_signature_png());
}
