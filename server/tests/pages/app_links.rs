use serde_json::json;

use crate::support::TestApp;

const ANDROID_PATH: &str = "/.well-known/assetlinks.json";
const APPLE_PATH: &str = "/.well-known/apple-app-site-association";

#[tokio::test]
async fn the_android_file_lists_the_signing_certificates() {
    let fingerprint = ["AB"; 32].join(":");
    let app = TestApp::start_with_config(|config| {
        config.app_links.android_cert_fingerprints = vec![fingerprint.clone()];
    })
    .await;

    let response = app.get(ANDROID_PATH).send().await;

    assert_eq!(response.header("content-type"), "application/json");
    assert_eq!(
        response.assert_status(200).json(),
        json!([{
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "br.com.podeir.app",
                "sha256_cert_fingerprints": [fingerprint],
            },
        }])
    );
}

#[tokio::test]
async fn the_apple_file_claims_only_event_links() {
    let app = TestApp::start_with_config(|config| {
        config.app_links.apple_team_id = Some("A1B2C3D4E5".to_owned());
    })
    .await;

    let response = app.get(APPLE_PATH).send().await;

    assert_eq!(response.header("content-type"), "application/json");
    assert_eq!(
        response.assert_status(200).json()["applinks"]["details"],
        json!([{"appIDs": ["A1B2C3D4E5.br.com.podeir.app"], "components": [{"/": "/e/*"}]}])
    );
}

#[tokio::test]
async fn neither_file_exists_without_its_setting() {
    let app = TestApp::start().await;

    for path in [ANDROID_PATH, APPLE_PATH] {
        app.get(path).send().await.assert_error(404, "not_found");
    }
}
