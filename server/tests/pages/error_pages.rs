use crate::support::TestApp;

#[tokio::test]
async fn an_unknown_path_shows_a_browser_a_page() {
    let app = TestApp::start().await;

    let response = app
        .get("/missing")
        .header("accept", "text/html")
        .send()
        .await;

    assert_eq!(
        response.assert_status(404).header("content-type"),
        "text/html; charset=utf-8"
    );
    assert!(response.text().contains("<h1>Página não encontrada</h1>"));
}

#[tokio::test]
async fn an_unknown_path_gives_other_clients_the_json_error() {
    let app = TestApp::start().await;

    app.get("/missing")
        .send()
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn the_address_of_a_form_action_opens_an_error_page() {
    let app = TestApp::start().await;

    let response = app.get("/account/sign-out").send().await;

    response
        .assert_status(405)
        .assert_contains(&["Não foi possível continuar"]);
}

#[tokio::test]
async fn a_form_over_the_body_limit_gets_an_error_page() {
    let app = TestApp::start().await;
    let request = app
        .post("/account/sign-in")
        .header("origin", crate::support::PUBLIC_URL);

    let response = request
        .form(&[("email", &"a".repeat(600_000))])
        .send()
        .await;

    response
        .assert_status(413)
        .assert_contains(&["Não foi possível continuar"]);
}
