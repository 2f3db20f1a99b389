//! The development server: the real router with stand-ins for mail and social login, seed data and
//! a fault switch. Run it with `cargo run --example dev`.

mod fault_switch;
mod mailbox;
mod oauth_provider;
mod seed;

use std::net::{IpAddr, Ipv4Addr, SocketAddr};
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::Context;
use axum::http::{HeaderValue, header};
use clap::Parser;
use podeir_server::config::Config;
use podeir_server::database::Database;
use podeir_server::router::build_router;
use podeir_server::server;
use podeir_server::state::AppState;
use tokio::net::TcpListener;
use tower_http::cors::CorsLayer;

use crate::mailbox::Mailbox;
use crate::seed::SeedClock;

/// SQLite's `memdb` VFS shares one in-memory database among the connections of a process.
const IN_MEMORY_DATABASE_URL: &str = "sqlite:///podeir?vfs=memdb";

/// Test suites sign in and submit from one address, far more often than people do.
const WIDENED_LIMITS: [&str; 9] = [
    "lookups-per-minute",
    "submissions-per-minute",
    "uploads-per-minute",
    "unknown-codes-per-ten-minutes",
    "sign-in-attempts-per-hour",
    "code-requests-per-minute",
    "code-requests-per-hour",
    "code-requests-per-email-per-hour",
    "sockets-per-account",
];

/// The Pode Ir development server
#[derive(Parser)]
struct Arguments {
    /// Keep the database in memory instead of in the data directory
    #[arg(long)]
    in_memory: bool,

    /// Start without the test account and its events
    #[arg(long)]
    no_seed: bool,

    /// Address to listen on. Anyone who reaches it can read the sign-in codes
    #[arg(long, default_value_t = Ipv4Addr::LOCALHOST.into())]
    host: IpAddr,

    /// Port to listen on; 0 selects a free one
    #[arg(long, default_value_t = 8080)]
    port: u16,

    /// Origin used in links [default: the listening address]
    #[arg(long)]
    public_url: Option<String>,

    /// Origin of the app's browser preview
    #[arg(long, default_value = "http://localhost:8082")]
    preview_origin: String,

    /// Bundle of the pages' scripts and styles
    #[arg(long, default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/../build/assets"))]
    assets_directory: PathBuf,

    /// Directory of the database file
    #[arg(long, default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/dev/data"))]
    data_directory: PathBuf,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    server::init_logging();
    let arguments = Arguments::parse();
    let listener = TcpListener::bind((arguments.host, arguments.port))
        .await
        .with_context(|| format!("cannot listen on {}:{}", arguments.host, arguments.port))?;
    let mut address = listener.local_addr()?;
    if address.ip().is_unspecified() {
        address.set_ip(Ipv4Addr::LOCALHOST.into());
    }

    let config = build_config(&arguments, address)?;
    let database = open_database(&arguments).await?;
    let clock = Arc::new(SeedClock::default());
    let mailbox = Mailbox::default();
    let state = AppState::new(config, database, clock.clone(), Arc::new(mailbox.clone()))?;
    if !arguments.no_seed {
        seed::seed_database(&state, &clock).await?;
        println!("Test login: {}", seed::TEST_EMAIL);
    }

    let cors = CorsLayer::permissive()
        .allow_origin([HeaderValue::from_str(&arguments.preview_origin)?])
        .allow_headers([
            header::AUTHORIZATION,
            header::CONTENT_TYPE,
            header::ACCEPT_LANGUAGE,
        ])
        .expose_headers([header::RETRY_AFTER, header::CONTENT_DISPOSITION]);
    let router = fault_switch::wrap_router(build_router(state.clone()))
        .merge(mailbox.routes())
        .merge(oauth_provider::routes())
        .layer(cors);
    server::serve(listener, router, state).await
}

fn build_config(arguments: &Arguments, address: SocketAddr) -> anyhow::Result<Config> {
    let origin = format!("http://{address}");
    let mut flags = vec![
        "dev".to_owned(),
        format!(
            "--public-url={}",
            arguments.public_url.as_ref().unwrap_or(&origin)
        ),
        "--session-secret=development-secret-that-protects-nothing".to_owned(),
        "--mail-from=Pode Ir <acesso@podeir.example>".to_owned(),
        format!(
            "--assets-directory={}",
            arguments.assets_directory.display()
        ),
        format!(
            "--oauth-app-redirect-url={}/oauth-return.html",
            arguments.preview_origin
        ),
    ];
    // The settings accept a provider without TLS on loopback only.
    if address.ip().is_loopback() {
        flags.push(format!(
            "--oauth-providers={}",
            oauth_provider::build_setting(&origin)
        ));
    }
    flags.extend(WIDENED_LIMITS.map(|name| format!("--{name}=1000000")));
    Ok(Config::try_parse_from(flags)?)
}

async fn open_database(arguments: &Arguments) -> anyhow::Result<Database> {
    if arguments.in_memory {
        return Database::open(IN_MEMORY_DATABASE_URL).await;
    }
    std::fs::create_dir_all(&arguments.data_directory)?;
    let path = arguments.data_directory.join("podeir.db");
    Database::open(&format!("sqlite://{}", path.display())).await
}
