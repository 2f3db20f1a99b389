use crate::support::TestApp;

#[tokio::test]
async fn the_committed_document_is_current() {
    let app = TestApp::start().await;

    let served_document = app.get("/openapi.json").send().await.text();

    assert!(
        served_document == std::fs::read_to_string("openapi.json").unwrap(),
        "openapi.json is stale; run npm run generate:api",
    );
}
