use podeir_server::pages::AssetManifest;

use crate::support::TestApp;

#[tokio::test]
async fn a_hashed_asset_is_cached_as_immutable() {
    let app = TestApp::start().await;

    let response = app.get("/assets/base-TEST.css").send().await;

    assert_eq!(
        response.assert_status(200).header("cache-control"),
        "public, max-age=31536000, immutable"
    );
}

#[tokio::test]
async fn a_missing_asset_is_not_cached() {
    let app = TestApp::start().await;

    let response = app.get("/assets/base-OLD.css").send().await;

    assert_eq!(
        response.assert_status(404).header("cache-control"),
        "no-store"
    );
}

#[test]
fn a_directory_without_a_manifest_is_refused_by_the_setting_name() {
    let directory = tempfile::tempdir().unwrap();

    let error = AssetManifest::load(directory.path()).err().unwrap();

    assert!(error.to_string().contains("ASSETS_DIRECTORY"), "{error}");
}
