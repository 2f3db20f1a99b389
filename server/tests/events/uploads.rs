use chrono::TimeDelta;
use image::{ImageFormat, Rgb, RgbImage, Rgba, RgbaImage};
use podeir_server::media::UploadQuotaConfig;
use serde_json::{Value, json};

use crate::support::{
    TestApp, TestResponse, TestUser, build_invitation_jpeg, build_signature_png, encode_image,
    get_string,
};
use crate::{ORGANIZER_EMAIL, start_with_open_event, start_with_organizer};

const MAX_SIGNATURE_BYTES: usize = 256 * 1024;
const MAX_INVITATION_BYTES: usize = 2 * 1024 * 1024;

/// Decoders ignore bytes after the end of the image.
fn pad_image(mut content: Vec<u8>, byte_count: usize) -> Vec<u8> {
    content.resize(byte_count, 0);
    content
}

async fn post_large_signature(app: &TestApp, event: &Value, address: &str) -> TestResponse {
    let content = pad_image(build_signature_png(), MAX_SIGNATURE_BYTES);
    let parts = [
        ("eventCode", get_string(event, "code").as_bytes()),
        ("file", &content),
    ];
    app.post("/media")
        .from_address(address)
        .multipart(&parts)
        .send()
        .await
}

/// Returns an open event with 1 MB of unattached signatures from 192.0.2.1.
async fn start_with_one_megabyte_used(
    configure: fn(&mut UploadQuotaConfig),
) -> (TestApp, TestUser, Value) {
    let app = TestApp::start_with_config(|config| configure(&mut config.upload_quotas)).await;
    let organizer = app.sign_in(ORGANIZER_EMAIL).await;
    let event = app.publish_event(&organizer, json!({})).await;
    for _ in 0..4 {
        post_large_signature(&app, &event, "192.0.2.1")
            .await
            .assert_status(201);
    }
    (app, organizer, event)
}

#[tokio::test]
async fn an_invitation_needs_a_session() {
    let (app, _) = start_with_organizer().await;

    let request = app
        .post("/media")
        .multipart(&[("file", &build_invitation_jpeg(8, 8))]);

    request.send().await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn a_signature_is_accepted_with_an_ended_session() {
    let (app, _, event) = start_with_open_event().await;
    let parts = [
        ("eventCode", get_string(&event, "code").as_bytes()),
        ("file", &build_signature_png()),
    ];

    let reply = app
        .post("/media")
        .bearer("ended")
        .multipart(&parts)
        .send()
        .await;

    reply.assert_status(201);
}

#[tokio::test]
async fn a_closed_event_takes_no_signature() {
    let (app, organizer, event) = start_with_open_event().await;
    app.post_event_action(&organizer, &event, "close")
        .await
        .assert_status(200);

    let reply = app.post_signature(&event, &build_signature_png()).await;

    reply.assert_error(409, "responses_closed");
}

#[tokio::test]
async fn an_upload_needs_a_file() {
    let (app, organizer) = start_with_organizer().await;

    let request = app
        .post("/media")
        .bearer(&organizer.token)
        .multipart(&[("photo", b"x")]);

    request.send().await.assert_field_error("file", "required");
}

#[tokio::test]
async fn an_upload_that_is_not_multipart_is_malformed() {
    let (app, organizer) = start_with_organizer().await;

    let request = app.post("/media").bearer(&organizer.token).json(&json!({}));

    request.send().await.assert_error(400, "malformed_request");
}

#[tokio::test]
async fn content_that_does_not_decode_as_its_kind_stores_nothing() {
    let (app, organizer, event) = start_with_open_event().await;
    let (png, jpeg) = (build_signature_png(), build_invitation_jpeg(256, 256));

    for content in [&jpeg, &png[..png.len() / 2], b"<svg/>", b""] {
        app.post_signature(&event, content)
            .await
            .assert_error(415, "unsupported_media");
    }
    for content in [&png, &jpeg[..100], b"<svg/>", b""] {
        app.post_invitation(&organizer, content)
            .await
            .assert_error(415, "unsupported_media");
    }
    assert_eq!(app.count_rows("media").await, 0);
}

#[tokio::test]
async fn a_signature_without_visible_strokes_is_refused() {
    let (app, _, event) = start_with_open_event().await;
    let white_stroke =
        RgbaImage::from_fn(40, 40, |x, y| Rgba([255, 255, 255, u8::from(x == y) * 255]));
    let uniform_images = [[0, 0, 0, 0], [255, 255, 255, 255], [0, 0, 0, 255]]
        .map(|color| RgbaImage::from_pixel(40, 40, Rgba(color)));

    for image in uniform_images.into_iter().chain([white_stroke]) {
        let reply = app
            .post_signature(&event, &encode_image(image, ImageFormat::Png))
            .await;
        reply.assert_field_error("file", "invalid_media");
    }
}

#[tokio::test]
async fn a_signature_on_an_opaque_white_background_is_accepted() {
    let (app, _, event) = start_with_open_event().await;
    let image = RgbImage::from_fn(40, 40, |x, y| Rgb([u8::from(x != y) * 255; 3]));

    let reply = app
        .post_signature(&event, &encode_image(image, ImageFormat::Png))
        .await;

    reply.assert_status(201);
}

#[tokio::test]
async fn a_signature_may_have_256_kilobytes() {
    let (app, _, event) = start_with_open_event().await;

    for (byte_count, expected_status) in
        [(MAX_SIGNATURE_BYTES, 201), (MAX_SIGNATURE_BYTES + 1, 413)]
    {
        let content = pad_image(build_signature_png(), byte_count);
        app.post_signature(&event, &content)
            .await
            .assert_status(expected_status);
    }
}

#[tokio::test]
async fn an_invitation_may_have_2_megabytes() {
    let (app, organizer) = start_with_organizer().await;

    for (byte_count, expected_status) in [
        (MAX_INVITATION_BYTES, 201),
        (MAX_INVITATION_BYTES + 1, 413),
        (MAX_INVITATION_BYTES * 3, 413),
    ] {
        let content = pad_image(build_invitation_jpeg(8, 8), byte_count);
        app.post_invitation(&organizer, &content)
            .await
            .assert_status(expected_status);
    }
}

#[tokio::test]
async fn an_image_over_the_pixel_limit_is_refused() {
    let (app, organizer, event) = start_with_open_event().await;
    let tall_png = encode_image(RgbImage::new(1, 2049), ImageFormat::Png);

    for reply in [
        app.post_signature(&event, &tall_png).await,
        app.post_invitation(&organizer, &build_invitation_jpeg(2049, 1))
            .await,
    ] {
        reply.assert_error(413, "payload_too_large");
    }
}

#[tokio::test]
async fn the_address_quota_stops_only_that_address() {
    let (app, _, event) =
        start_with_one_megabyte_used(|quotas| quotas.unattached_megabytes_per_address = 1).await;

    post_large_signature(&app, &event, "192.0.2.1")
        .await
        .assert_error(429, "rate_limited");
    post_large_signature(&app, &event, "192.0.2.2")
        .await
        .assert_status(201);
}

#[tokio::test]
async fn the_event_quota_stops_only_that_event() {
    let (app, organizer, event) =
        start_with_one_megabyte_used(|quotas| quotas.unattached_megabytes_per_event = 1).await;
    let other_event = app.publish_event(&organizer, json!({})).await;

    post_large_signature(&app, &event, "192.0.2.2")
        .await
        .assert_status(429);
    post_large_signature(&app, &other_event, "192.0.2.2")
        .await
        .assert_status(201);
}

#[tokio::test]
async fn the_total_quota_stops_all_signatures_but_no_invitation() {
    let (app, organizer, _) =
        start_with_one_megabyte_used(|quotas| quotas.unattached_megabytes_total = 1).await;
    let other_event = app.publish_event(&organizer, json!({})).await;

    post_large_signature(&app, &other_event, "192.0.2.2")
        .await
        .assert_status(429);
    app.post_invitation(&organizer, &build_invitation_jpeg(8, 8))
        .await
        .assert_status(201);
}

#[tokio::test]
async fn expired_uploads_free_their_quota() {
    let (app, _, event) =
        start_with_one_megabyte_used(|quotas| quotas.unattached_megabytes_total = 1).await;

    app.clock.advance(TimeDelta::hours(1));

    post_large_signature(&app, &event, "192.0.2.1")
        .await
        .assert_status(201);
}

#[tokio::test]
async fn attached_uploads_use_no_quota() {
    let app =
        TestApp::start_with_config(|config| config.upload_quotas.unattached_megabytes_total = 1)
            .await;
    let organizer = app.sign_in(ORGANIZER_EMAIL).await;
    let event = app.publish_event(&organizer, json!({})).await;

    for _ in 0..5 {
        let upload = post_large_signature(&app, &event, "192.0.2.1")
            .await
            .assert_status(201)
            .json();
        app.sign_form(&event, json!({"signatureKey": upload["key"]}))
            .await;
    }
}

#[tokio::test]
async fn a_refused_upload_is_read_to_its_end() {
    let app = TestApp::start().await;
    let content = pad_image(build_signature_png(), MAX_SIGNATURE_BYTES);
    let parts = [("eventCode", b"K7P2QX".as_slice()), ("file", &content)];

    let (status, unread_count) = app.post("/media").multipart(&parts).send_in_chunks().await;

    assert_eq!((status.as_u16(), unread_count), (404, 0));
}
