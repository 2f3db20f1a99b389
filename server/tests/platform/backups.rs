use std::fs;
use std::os::unix::fs::PermissionsExt;
use std::path::Path;

use chrono::TimeDelta;
use podeir_server::database::create_backup;
use podeir_server::jobs::run_daily_backup;
use serde_json::json;
use sqlx::{Connection, SqliteConnection};
use tempfile::TempDir;

use crate::sign_in::EMAIL;
use crate::support::{TestApp, build_signature_png, get_string};

async fn start_with_backups() -> (TestApp, TempDir) {
    let directory = TempDir::new().unwrap();
    let app = TestApp::start_with_config(|config| {
        config.backup_directory = Some(directory.path().to_owned());
        config.backup_retention_days = 2;
    })
    .await;
    (app, directory)
}

fn list_file_names(directory: &Path) -> Vec<String> {
    let entries = fs::read_dir(directory).unwrap();
    let mut names: Vec<_> = entries
        .map(|entry| entry.unwrap().file_name().into_string().unwrap())
        .collect();
    names.sort();
    names
}

#[tokio::test]
async fn a_restored_backup_has_the_sessions_responses_and_signatures() {
    let (app, directory) = start_with_backups().await;
    let user = app.sign_in(EMAIL).await;
    let event = app.publish_event(&user, json!({})).await;
    app.sign_form(&event, json!({})).await;
    run_daily_backup(app.state.clone()).await.unwrap();

    fs::rename(
        directory.path().join("podeir-2027-05-03.db"),
        directory.path().join("podeir.db"),
    )
    .unwrap();
    let restored_app = TestApp::start_in_directory(directory, |_| ()).await;

    let responses = restored_app.list_responses(&user, &event).await;
    assert_eq!(responses, app.list_responses(&user, &event).await);
    let signature = restored_app.get(&format!(
        "/media/{}",
        get_string(&responses[0], "signatureKey")
    ));
    assert_eq!(
        signature.bearer(&user.token).send().await.body,
        build_signature_png()
    );
}

#[tokio::test]
async fn retention_deletes_old_backups_and_no_other_file() {
    let (app, directory) = start_with_backups().await;
    for name in ["before-upgrade.db", "podeir-2027-05-01.db.partial"] {
        fs::write(directory.path().join(name), "").unwrap();
    }

    for _ in 0..6 {
        run_daily_backup(app.state.clone()).await.unwrap();
        app.clock.advance(TimeDelta::hours(10));
    }

    assert_eq!(
        list_file_names(directory.path()),
        [
            "before-upgrade.db",
            "podeir-2027-05-04.db",
            "podeir-2027-05-05.db"
        ]
    );
}

#[tokio::test]
async fn a_backup_is_readable_by_its_owner_only() {
    let (app, directory) = start_with_backups().await;
    let path = directory.path().join("copy.db");

    create_backup(app.state.database.url(), &path)
        .await
        .unwrap();

    assert_eq!(
        fs::metadata(path).unwrap().permissions().mode() & 0o777,
        0o600
    );
}

#[tokio::test]
async fn a_backup_never_overwrites_a_file() {
    let app = TestApp::start().await;

    let error = create_backup(app.state.database.url(), &app.get_database_path())
        .await
        .unwrap_err();

    assert!(
        error.to_string().ends_with("podeir.db already exists"),
        "{error}"
    );
}

#[tokio::test]
async fn a_copy_that_fails_its_check_is_not_kept() {
    let (app, directory) = start_with_backups().await;
    let mut connection = SqliteConnection::connect(app.state.database.url())
        .await
        .unwrap();
    let orphan_insertion =
        "PRAGMA foreign_keys = OFF; INSERT INTO sessions VALUES (x'00', x'00', '')";
    sqlx::query(orphan_insertion)
        .execute(&mut connection)
        .await
        .unwrap();

    let error = run_daily_backup(app.state.clone()).await.unwrap_err();

    assert_eq!(error.to_string(), "the copy has 1 foreign key violations");
    assert_eq!(list_file_names(directory.path()), [""; 0]);
}
