use podeir_server::config::Config;

use crate::support::{TestApp, TestResponse};

async fn render_privacy(configure: impl FnOnce(&mut Config)) -> TestResponse {
    let app = TestApp::start_with_config(configure).await;
    app.get("/privacy")
        .header("accept-language", "en")
        .send()
        .await
}

#[tokio::test]
async fn the_page_states_the_configured_backup_retention() {
    let response = render_privacy(|config| {
        config.backup_directory = Some("backups".into());
        config.backup_retention_days = 30;
    })
    .await;

    response.assert_contains(&["makes a daily backup and keeps it for 30 days"]);
}

#[tokio::test]
async fn the_page_says_when_there_are_no_backups() {
    render_privacy(|_| ())
        .await
        .assert_contains(&["makes no automatic backups"]);
}

#[tokio::test]
async fn the_page_names_the_configured_contact() {
    let contact = "dados@escola.example";

    let response = render_privacy(|config| config.privacy_contact = Some(contact.into())).await;

    response.assert_contains(&[contact]);
}
