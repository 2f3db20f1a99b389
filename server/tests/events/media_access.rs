use chrono::TimeDelta;
use image::{ImageFormat, Rgb, RgbImage};
use podeir_server::jobs::run_maintenance;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use crate::support::{
    TestApp, TestUser, build_event_input, build_invitation_jpeg, build_signature_png, encode_image,
    get_string,
};
use crate::{get_media, start_with_open_event, start_with_organizer, upload_invitation};

#[tokio::test]
async fn an_invitation_is_public_while_its_event_is_open_or_closed() {
    let (app, organizer) = start_with_organizer().await;
    let key = upload_invitation(&app, &organizer).await;
    let draft = app
        .create_draft(&organizer, json!({"inviteImageKey": key}))
        .await;

    for action in ["publish", "close"] {
        app.post_event_action(&organizer, &draft, action)
            .await
            .assert_status(200);
        let reply = get_media(&app, &key).send().await;
        assert_eq!(reply.header("content-type"), "image/jpeg");
        assert_eq!(reply.body, build_invitation_jpeg(64, 48));
    }
}

#[tokio::test]
async fn an_unattached_or_draft_invitation_is_served_only_to_its_owner() {
    let (app, organizer) = start_with_organizer().await;
    let other_organizer = app.sign_in("rui@escola.example").await;
    let keys = [
        upload_invitation(&app, &organizer).await,
        upload_invitation(&app, &organizer).await,
    ];
    app.create_draft(&organizer, json!({"inviteImageKey": keys[0]}))
        .await;

    for key in keys {
        for suffix in ["", "/preview"] {
            let path = format!("/media/{}{suffix}", key.as_str().unwrap());
            app.get(&path)
                .bearer(&organizer.token)
                .send()
                .await
                .assert_status(200);
            app.get(&path)
                .bearer(&other_organizer.token)
                .send()
                .await
                .assert_status(404);
            app.get(&path).send().await.assert_status(404);
        }
    }
}

#[tokio::test]
async fn a_signature_is_served_only_to_the_event_owner() {
    let (app, organizer, event) = start_with_open_event().await;
    let other_organizer = app.sign_in("rui@escola.example").await;
    app.sign_form(&event, json!({})).await;
    let key = &app.list_responses(&organizer, &event).await[0]["signatureKey"];

    let reply = get_media(&app, key).bearer(&organizer.token).send().await;

    assert_eq!(reply.body, build_signature_png());
    get_media(&app, key)
        .bearer(&other_organizer.token)
        .send()
        .await
        .assert_status(404);
    get_media(&app, key)
        .send()
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn a_signature_is_served_uncached_to_the_owner_cookie() {
    let (app, organizer, event) = start_with_open_event().await;
    app.sign_form(&event, json!({})).await;
    let key = &app.list_responses(&organizer, &event).await[0]["signatureKey"];

    let reply = get_media(&app, key)
        .header("cookie", &organizer.build_cookie_header())
        .send()
        .await;

    assert_eq!(reply.header("content-type"), "image/png");
    assert_eq!(reply.header("cache-control"), "no-store");
}

#[tokio::test]
async fn a_cached_invitation_is_revalidated() {
    let (app, organizer) = start_with_organizer().await;
    let key = upload_invitation(&app, &organizer).await;
    let event = app
        .publish_event(&organizer, json!({"inviteImageKey": key}))
        .await;
    let first = get_media(&app, &key).send().await;
    let revalidate = || {
        get_media(&app, &key)
            .header("if-none-match", first.header("etag"))
            .send()
    };

    assert_eq!(first.header("cache-control"), "private, no-cache");
    revalidate().await.assert_status(304);
    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);
    revalidate().await.assert_status(404);
}

#[tokio::test]
async fn the_preview_of_a_large_invitation_is_under_300_kilobytes() {
    let (app, organizer) = start_with_organizer().await;
    let mut random = StdRng::seed_from_u64(7);
    let noise = RgbImage::from_fn(1600, 900, |_, _| Rgb(random.random()));
    let content = encode_image(noise, ImageFormat::Jpeg);
    assert!(
        content.len() > 1_500_000,
        "the fixture has {} bytes",
        content.len()
    );
    let upload = app
        .post_invitation(&organizer, &content)
        .await
        .assert_status(201)
        .json();
    app.publish_event(&organizer, json!({"inviteImageKey": upload["key"]}))
        .await;

    let reply = app
        .get(&format!("/media/{}/preview", get_string(&upload, "key")))
        .send()
        .await;

    assert!(reply.assert_status(200).body.len() < 300_000);
    let preview = image::load_from_memory(&reply.body).unwrap();
    assert!(
        (600..=800).contains(&preview.width()),
        "width {}",
        preview.width()
    );
}

async fn assert_invitation_refused(app: &TestApp, user: &TestUser, key: &Value) {
    let input = build_event_input(json!({"inviteImageKey": key}));
    let request = app.post("/events").bearer(&user.token).json(&input);

    request
        .send()
        .await
        .assert_field_error("inviteImageKey", "invalid_media");
}

#[tokio::test]
async fn an_invitation_upload_expires_after_an_hour() {
    let (app, organizer) = start_with_organizer().await;
    let key = upload_invitation(&app, &organizer).await;

    app.clock.advance(TimeDelta::hours(1));

    assert_invitation_refused(&app, &organizer, &key).await;
}

#[tokio::test]
async fn an_invitation_attaches_only_once() {
    let (app, organizer) = start_with_organizer().await;
    let key = upload_invitation(&app, &organizer).await;

    app.create_draft(&organizer, json!({"inviteImageKey": key}))
        .await;

    assert_invitation_refused(&app, &organizer, &key).await;
}

#[tokio::test]
async fn an_invitation_attaches_only_for_its_uploader() {
    let (app, organizer) = start_with_organizer().await;

    let key = upload_invitation(&app, &app.sign_in("rui@escola.example").await).await;

    assert_invitation_refused(&app, &organizer, &key).await;
}

#[tokio::test]
async fn a_signature_cannot_serve_as_an_invitation() {
    let (app, organizer, event) = start_with_open_event().await;

    let submission = app.prepare_submission(&event, json!({})).await;

    assert_invitation_refused(&app, &organizer, &submission["signatureKey"]).await;
}

#[tokio::test]
async fn an_invitation_cannot_serve_as_a_signature() {
    let (app, organizer, event) = start_with_open_event().await;
    let key = upload_invitation(&app, &organizer).await;
    let submission = app
        .prepare_submission(&event, json!({"signatureKey": key}))
        .await;

    let reply = app.post_submission(&event, &submission).await;

    reply.assert_field_error("signatureKey", "invalid_media");
}

#[tokio::test]
async fn replacing_an_invitation_deletes_the_old_one() {
    let (app, organizer) = start_with_organizer().await;
    let (old_key, new_key) = (
        upload_invitation(&app, &organizer).await,
        upload_invitation(&app, &organizer).await,
    );
    let event = app
        .publish_event(&organizer, json!({"inviteImageKey": old_key}))
        .await;

    app.put_event(&organizer, &event, json!({"inviteImageKey": new_key}))
        .await
        .assert_status(200);

    get_media(&app, &new_key).send().await.assert_status(200);
    get_media(&app, &old_key)
        .bearer(&organizer.token)
        .send()
        .await
        .assert_status(404);
}

#[tokio::test]
async fn a_duplicate_keeps_its_invitation_when_the_original_is_erased() {
    let (app, organizer) = start_with_organizer().await;
    let key = upload_invitation(&app, &organizer).await;
    let event = app
        .publish_event(&organizer, json!({"inviteImageKey": key}))
        .await;
    let copy = app
        .post_event_action(&organizer, &event, "duplicate")
        .await
        .json();

    app.delete_event(&organizer, &event)
        .await
        .assert_status(204);
    run_maintenance(app.state.clone()).await.unwrap();
    assert_eq!(app.count_rows("media").await, 1);

    let reply = get_media(&app, &copy["inviteImageKey"])
        .bearer(&organizer.token)
        .send()
        .await;
    assert_eq!(reply.body, build_invitation_jpeg(64, 48));
}
