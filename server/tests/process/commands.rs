use tempfile::TempDir;

use crate::server_process::build_command;
use crate::support::TestApp;

#[tokio::test]
async fn backup_copies_a_database_in_use_and_needs_no_other_setting() {
    let app = TestApp::start().await;
    let user = app.sign_in("helena@example.com").await;
    let directory = TempDir::new().unwrap();

    let mut command = build_command(directory.path());
    command
        .env_clear()
        .env("DATABASE_URL", app.state.database.url());
    assert!(
        command
            .args(["backup", "podeir.db"])
            .status()
            .unwrap()
            .success()
    );

    let restored_app = TestApp::start_in_directory(directory, |_| ()).await;
    restored_app
        .get("/me")
        .bearer(&user.token)
        .send()
        .await
        .assert_status(200);
}

#[test]
fn backup_of_a_missing_database_fails_and_leaves_no_file() {
    let directory = TempDir::new().unwrap();

    let output = build_command(directory.path())
        .args(["backup", "copy.db"])
        .output()
        .unwrap();

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("DATABASE_URL"));
    assert_eq!(directory.path().read_dir().unwrap().count(), 0);
}
