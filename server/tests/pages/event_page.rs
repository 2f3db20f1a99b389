use std::num::NonZeroU32;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{PUBLIC_URL, TestApp, TestResponse, build_invitation_jpeg, get_string};

async fn publish_event(app: &TestApp, overrides: Value) -> Value {
    let user = app.sign_in("helena@example.com").await;
    app.publish_event(&user, overrides).await
}

async fn get_page(app: &TestApp, event: &Value, language: &str) -> TestResponse {
    let request = app.get(&format!("/e/{}", get_string(event, "code")));
    request.header("accept-language", language).send().await
}

/// Publishes an event and returns its page in English.
async fn render_event(overrides: Value) -> TestResponse {
    let app = TestApp::start().await;
    let event = publish_event(&app, overrides).await;
    get_page(&app, &event, "en").await
}

#[tokio::test]
async fn the_event_is_in_the_markup() {
    render_event(json!({}))
        .await
        .assert_status(200)
        .assert_contains(&[
            ">Passeio ao Jardim Botânico</h1>",
            ">Permission<",
            ">Friday, 14 May 2027<",
            ">09:00–15:00<",
            ">Jardim Botânico<",
            ">Autorizo a participação no passeio.<",
        ]);
}

#[tokio::test]
async fn the_page_follows_the_browser_language() {
    let app = TestApp::start().await;
    let event = publish_event(&app, json!({})).await;

    let response = get_page(&app, &event, "pt-BR,pt;q=0.9").await;

    response.assert_contains(&[r#"<html lang="pt-BR">"#, "Sexta-feira, 14 de maio de 2027"]);
    let mut varying_headers = response.headers.get_all("vary").iter();
    assert!(varying_headers.any(|name| name == "accept-language"));
}

#[tokio::test]
async fn no_translation_key_shows_in_either_language_or_kind() {
    let app = TestApp::start().await;
    let questions = json!([
        {"id": Uuid::new_v4(), "label": "Alergias", "type": "text"},
        {"id": Uuid::new_v4(), "label": "Fotos", "type": "yesno"},
    ]);
    for kind in ["permission", "waiver"] {
        let event = publish_event(&app, json!({"kind": kind, "questions": questions})).await;
        for language in ["en", "pt-BR"] {
            let html = get_page(&app, &event, language)
                .await
                .assert_status(200)
                .text();
            for key_prefix in [">form.", "\"form.", ";form.", ">pages.", "\"pages."] {
                assert!(
                    !html.contains(key_prefix),
                    "{key_prefix} in {kind}, {language}"
                );
            }
        }
    }
}

#[tokio::test]
async fn the_deadline_is_shown_in_the_event_time_zone() {
    let response = render_event(json!({"deadline": "2027-05-15T02:00:00Z"})).await;

    response.assert_contains(&[">14 May 2027, 23:00<"]);
}

#[tokio::test]
async fn a_waiver_is_accepted_rather_than_authorized() {
    let response = render_event(json!({"kind": "waiver"})).await;

    response.assert_contains(&["Liability waiver", "I accept", "I do not accept"]);
    assert!(!response.text().contains("I authorize"));
}

#[tokio::test]
async fn the_organizer_text_is_never_markup() {
    let markup = "\"'><b>&";
    let question = json!({
        "id": Uuid::new_v4(), "label": markup, "type": "choice", "options": [markup, "Outro"],
    });

    let response = render_event(json!({
        "title": markup, "description": markup, "location": markup,
        "classes": [format!("5{markup}")], "transportOptions": [markup], "questions": [question],
    }))
    .await;

    response.assert_contains(&["&#34;&#39;&#62;&#60;b&#62;&#38;</h1>"]);
    assert!(!response.text().contains("<b>"));
}

#[tokio::test]
async fn acceptance_check_6_a_closed_event_has_no_form() {
    let app = TestApp::start().await;
    let user = app.sign_in("helena@example.com").await;
    let event = app.publish_event(&user, json!({})).await;
    app.post_event_action(&user, &event, "close").await;

    let response = get_page(&app, &event, "en").await;

    response
        .assert_status(200)
        .assert_contains(&[">Responses closed<"]);
    assert!(!response.text().contains("<form"));
}

#[tokio::test]
async fn an_event_past_its_deadline_is_closed() {
    let app = TestApp::start().await;
    let event = publish_event(&app, json!({"deadline": "2027-05-10T12:00:00Z"})).await;
    app.clock.set("2027-05-10T12:00:00Z");

    let response = get_page(&app, &event, "en").await;

    response.assert_contains(&[">Responses closed<"]);
}

#[tokio::test]
async fn an_unknown_or_malformed_code_is_not_found() {
    let app = TestApp::start().await;

    for path in ["/e/K7P2QX", "/e/K7P", "/e/", "/e?code=hello"] {
        let response = app.get(path).header("accept-language", "en").send().await;
        response
            .assert_status(404)
            .assert_contains(&["<h1>Event not found</h1>"]);
    }
}

#[tokio::test]
async fn a_link_opens_as_chat_apps_alter_it() {
    let app = TestApp::start().await;
    let event = publish_event(&app, json!({})).await;
    let code = get_string(&event, "code");

    for suffix in [
        code.to_lowercase(),
        format!("{code}/"),
        format!("{code}."),
        format!("{code}?fbclid=1"),
    ] {
        app.get(&format!("/e/{suffix}"))
            .send()
            .await
            .assert_status(200);
    }
}

#[tokio::test]
async fn a_typed_code_redirects_to_its_link() {
    let app = TestApp::start().await;

    let response = app.get("/e?code=+k7p+2qx+").send().await;

    assert_eq!(response.assert_status(303).header("location"), "/e/K7P2QX");
}

#[tokio::test]
async fn too_many_unknown_codes_show_when_to_try_again() {
    let app = TestApp::start_with_config(|config| {
        config.rate_limits.unknown_codes_per_ten_minutes = NonZeroU32::MIN;
    })
    .await;
    app.get("/e/AAAAA2").send().await.assert_status(404);

    let response = app
        .get("/e/AAAAA3")
        .header("accept-language", "en")
        .send()
        .await;

    response
        .assert_status(429)
        .assert_contains(&["Wait 10 minutes and try again."]);
    assert_eq!(response.header("retry-after"), "600");
}

#[tokio::test]
async fn the_link_preview_describes_the_event() {
    let app = TestApp::start().await;
    let event = publish_event(&app, json!({})).await;

    get_page(&app, &event, "en").await.assert_contains(&[
        r#"property="og:title" content="Passeio ao Jardim Botânico""#,
        r#"content="Permission · Friday, 14 May 2027 · 09:00–15:00 · Jardim Botânico""#,
        &format!(
            r#"property="og:url" content="{}""#,
            get_string(&event, "publicUrl")
        ),
    ]);
}

#[tokio::test]
async fn the_link_preview_image_is_absolute_unredirected_and_small() {
    let app = TestApp::start().await;
    let user = app.sign_in("helena@example.com").await;
    let upload = app
        .post_invitation(&user, &build_invitation_jpeg(1600, 1200))
        .await;
    let event = app
        .publish_event(&user, json!({"inviteImageKey": upload.json()["key"]}))
        .await;

    let html = get_page(&app, &event, "en").await.text();
    let (_, rest) = html.split_once(r#"property="og:image" content=""#).unwrap();
    let (image_url, _) = rest.split_once('"').unwrap();
    let image = app
        .get(image_url.strip_prefix(PUBLIC_URL).unwrap())
        .send()
        .await;

    assert_eq!(
        image.assert_status(200).header("content-type"),
        "image/jpeg"
    );
    assert!(image.body.len() < 300_000);
}

#[tokio::test]
async fn the_page_allows_only_its_own_scripts_and_styles() {
    let response = render_event(json!({})).await;

    let policy = response.header("content-security-policy");
    assert!(policy.starts_with("default-src 'none'; script-src 'self'; style-src 'self';"));
}

#[tokio::test]
async fn the_page_is_revalidated() {
    let response = render_event(json!({})).await;

    assert_eq!(response.header("cache-control"), "no-cache");
}

#[tokio::test]
async fn the_page_is_not_indexed() {
    let response = render_event(json!({})).await;

    assert_eq!(response.header("x-robots-tag"), "noindex");
}

#[tokio::test]
async fn the_page_sets_no_cookie() {
    let response = render_event(json!({})).await;

    assert!(!response.headers.contains_key("set-cookie"));
}
