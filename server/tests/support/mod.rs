//! The real router on a fresh database, with captured mail and a clock that tests set.

// Each test binary compiles this module and uses a part of it.
#![allow(dead_code, unused_imports)]

mod events;
mod images;
mod request;
mod stand_ins;
pub mod trip;

use std::net::SocketAddr;
use std::path::PathBuf;
use std::sync::Arc;
use std::time::Duration;

use axum::Router;
use axum::http::Method;
use clap::Parser;
use podeir_server::auth::{CurrentUser, EmailAddress, UserId, sessions};
use podeir_server::config::Config;
use podeir_server::connections::serve_connections;
use podeir_server::database::Database;
use podeir_server::router::build_router;
use podeir_server::state::AppState;
use podeir_server::websocket::Subscription;
use serde_json::json;
use tempfile::TempDir;
use tokio::net::TcpListener;

pub use events::{
    build_event_input, build_event_path, build_form, get_receipt_token, get_string, merge_json,
};
pub use images::{build_invitation_jpeg, build_signature_png, encode_image};
pub use request::{TestRequest, TestResponse};
pub use stand_ins::{TestClock, TestMailbox};

pub const PUBLIC_URL: &str = "http://podeir.test";
/// Stands in for the bundle of `web/`, so that the tests need no JavaScript build.
pub const ASSETS_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/tests/support/assets");
pub const SESSION_SECRET: &str = "test-secret-with-at-least-32-bytes";

pub struct TestApp {
    pub state: AppState,
    pub router: Router,
    pub clock: Arc<TestClock>,
    pub mailbox: Arc<TestMailbox>,
    pub directory: TempDir,
}

pub struct TestUser {
    pub id: UserId,
    pub token: String,
    pub current_user: CurrentUser,
}

impl TestUser {
    /// The `Cookie` header of this user's browser.
    pub fn build_cookie_header(&self) -> String {
        format!("podeir_session={}", self.token)
    }
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_config(|_| ()).await
    }

    /// Starts with the default settings, as changed by `configure`.
    pub async fn start_with_config(configure: impl FnOnce(&mut Config)) -> Self {
        Self::start_in_directory(TempDir::new().unwrap(), configure).await
    }

    /// Opens `podeir.db` in `directory`, creating it when absent.
    pub async fn start_in_directory(
        directory: TempDir,
        configure: impl FnOnce(&mut Config),
    ) -> Self {
        let mut config = Config::parse_from([
            "podeir-server",
            &format!("--public-url={PUBLIC_URL}"),
            &format!("--session-secret={SESSION_SECRET}"),
            &format!("--assets-directory={ASSETS_DIRECTORY}"),
            "--mail-from=Pode Ir <acesso@podeir.test>",
        ]);
        configure(&mut config);
        let database_url = format!("sqlite://{}/podeir.db", directory.path().display());
        let database = Database::open(&database_url).await.unwrap();
        let (clock, mailbox) = (
            Arc::new(TestClock::default()),
            Arc::new(TestMailbox::default()),
        );
        let state = AppState::new(config, database, clock.clone(), mailbox.clone()).unwrap();
        let router = build_router(state.clone());
        Self {
            state,
            router,
            clock,
            mailbox,
            directory,
        }
    }

    pub fn get_database_path(&self) -> PathBuf {
        self.directory.path().join("podeir.db")
    }

    /// Whether the bytes of the database file or of its WAL contain `text`.
    pub fn is_on_disk(&self, text: &str) -> bool {
        ["podeir.db", "podeir.db-wal"].into_iter().any(|name| {
            let content = std::fs::read(self.directory.path().join(name)).unwrap();
            String::from_utf8_lossy(&content).contains(text)
        })
    }

    /// Starts a new session for `email`, creating the account when it is new.
    pub async fn sign_in(&self, email: &str) -> TestUser {
        let email = EmailAddress::parse(email).unwrap();
        let token = sessions::start_session(&self.state, email)
            .await
            .unwrap()
            .token;
        let current_user = sessions::authenticate_token(&self.state, &token)
            .await
            .unwrap();
        TestUser {
            id: current_user.id,
            token,
            current_user,
        }
    }

    pub async fn put_display_name(&self, user: &TestUser, name: &str) -> TestResponse {
        let request = self.put("/me").bearer(&user.token);
        request.json(&json!({"displayName": name})).send().await
    }

    pub async fn delete_account(&self, user: &TestUser, confirmation_email: &str) -> TestResponse {
        let body = json!({"confirmationEmail": confirmation_email});
        self.delete("/me")
            .bearer(&user.token)
            .json(&body)
            .send()
            .await
    }

    /// Receives what a socket of `user` would. A message is queued before its request returns, so
    /// `messages.try_recv()` needs no waiting.
    pub fn subscribe(&self, user: &TestUser) -> Subscription {
        self.state
            .hub
            .subscribe(user.current_user, usize::MAX)
            .unwrap()
    }

    /// Serves the router on a free loopback port until the test ends.
    pub async fn listen(&self) -> SocketAddr {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let header_timeout = Duration::from_secs(60);
        tokio::spawn(serve_connections(
            listener,
            self.router.clone(),
            header_timeout,
            std::future::pending(),
        ));
        address
    }

    pub fn request(&self, method: Method, path: &str) -> TestRequest {
        TestRequest::new(self.router.clone(), method, path)
    }

    pub fn get(&self, path: &str) -> TestRequest {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> TestRequest {
        self.request(Method::POST, path)
    }

    pub fn put(&self, path: &str) -> TestRequest {
        self.request(Method::PUT, path)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.request(Method::DELETE, path)
    }

    pub async fn execute_on_writer(&self, statement: &'static str) {
        let database = &self.state.database;
        let write = database
            .write(async move |connection| Ok(sqlx::query(statement).execute(connection).await?));
        write.await.unwrap();
    }

    /// Counts the rows of `table`.
    pub async fn count_rows(&self, table: &str) -> i64 {
        let mut connection = self.state.database.acquire_reader().await.unwrap();
        sqlx::query_scalar(sqlx::AssertSqlSafe(format!("SELECT count(*) FROM {table}")))
            .fetch_one(&mut *connection)
            .await
            .unwrap()
    }
}
