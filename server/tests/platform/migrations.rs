//! `first_release.sql` is a dump of a database that version 1.0.0 made, with its migrations'
//! checksums. It is never regenerated: a failure here means that a released migration was edited,
//! or that a new one loses data.

use serde_json::json;
use sqlx::sqlite::SqliteConnectOptions;
use sqlx::{ConnectOptions, Connection};
use tempfile::TempDir;

use crate::sign_in::EMAIL;
use crate::support::{TestApp, build_event_path, get_string};

async fn open_first_release_database() -> TestApp {
    let directory = TempDir::new().unwrap();
    let options = SqliteConnectOptions::new().filename(directory.path().join("podeir.db"));
    let mut connection = options
        .create_if_missing(true)
        .foreign_keys(false)
        .connect()
        .await
        .unwrap();
    sqlx::raw_sql(include_str!("first_release.sql"))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
    TestApp::start_in_directory(directory, |_| ()).await
}

#[tokio::test]
async fn a_database_of_the_first_release_migrates_without_data_loss() {
    let app = open_first_release_database().await;
    let user = app.sign_in(EMAIL).await;
    let get = async |path: &str| app.get(path).bearer(&user.token).send().await;

    let event = get("/events").await.json()["events"][0].take();
    let responses = app.list_responses(&user, &event).await;

    assert_eq!(get("/me").await.json()["displayName"], "Helena Duarte");
    assert_eq!(event["title"], "Passeio ao Jardim Botânico");
    assert_eq!(
        [
            &event["responseCount"],
            &event["rosterCount"],
            &event["termsVersion"]
        ],
        [2, 1, 2]
    );
    let rows: Vec<_> = responses
        .iter()
        .map(|row| {
            json!([
                row["participantName"],
                row["source"],
                row["status"],
                row["termsVersion"]
            ])
        })
        .collect();
    assert_eq!(
        rows,
        [
            json!(["Davi Gonçalves", "paper", "valid", 2]),
            json!(["Ana Souza", "web", "void", 1]),
            json!(["João Lima", "web", "valid", 1]),
        ],
    );
    for key in [
        get_string(&event, "inviteImageKey"),
        get_string(&responses[2], "signatureKey"),
    ] {
        image::load_from_memory(&get(&format!("/media/{key}")).await.body).unwrap();
    }
    let terms_versions = get(&build_event_path(&event, "/terms-versions"))
        .await
        .json();
    assert_eq!(terms_versions["termsVersions"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn an_event_of_the_first_release_accepts_new_responses() {
    let app = open_first_release_database().await;
    let user = app.sign_in(EMAIL).await;
    let event = app.get("/events").bearer(&user.token).send().await.json()["events"][0].take();

    app.sign_form(&event, json!({"participantName": "Alice Lima"}))
        .await;

    assert_eq!(app.reload_event(&user, &event).await["responseCount"], 3);
}
