use std::net::SocketAddr;
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::Context;
use clap::{CommandFactory, FromArgMatches, Parser, Subcommand};
use podeir_server::clock::SystemClock;
use podeir_server::config::Config;
use podeir_server::database::{Database, create_backup};
use podeir_server::mail::SmtpTransport;
use podeir_server::router::build_router;
use podeir_server::state::AppState;
use podeir_server::{openapi, server};
use tokio::net::TcpListener;

// SQLx allocates each column on the connection's thread and frees it on another, which is slow
// with glibc's allocator. The `override` feature makes SQLite use this one too.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// The Pode Ir server
#[derive(Parser)]
#[command(version)]
struct ServeArguments {
    /// sqlite:// path of the database; the file is created when absent
    #[arg(long, env)]
    database_url: String,

    /// Address and port to listen on
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    listen_address: SocketAddr,

    /// Mail relay, such as smtps://user:password@smtp.example
    #[arg(long, env, hide_env_values = true)]
    smtp_url: String,

    #[command(flatten)]
    config: Config,
}

#[derive(Subcommand)]
enum Command {
    /// Write a checked copy of the database; the server may be running
    Backup {
        /// File to create
        path: PathBuf,

        /// sqlite:// path of the database
        #[arg(long, env)]
        database_url: String,
    },
    /// Print the OpenAPI document
    Openapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    server::init_logging();
    // A subcommand needs none of the server's settings, so the two are parsed separately.
    let matches = Command::augment_subcommands(ServeArguments::command())
        .subcommand_negates_reqs(true)
        .get_matches();
    if matches.subcommand().is_none() {
        return run_server(ServeArguments::from_arg_matches(&matches)?).await;
    }
    match Command::from_arg_matches(&matches)? {
        Command::Backup { path, database_url } => create_backup(&database_url, &path).await?,
        Command::Openapi => print!("{}", openapi::render_document()),
    }
    Ok(())
}

async fn run_server(arguments: ServeArguments) -> anyhow::Result<()> {
    arguments.config.validate()?;
    let mail_transport = Arc::new(SmtpTransport::from_url(&arguments.smtp_url)?);
    let listener = TcpListener::bind(arguments.listen_address)
        .await
        .with_context(|| format!("cannot bind LISTEN_ADDRESS {}", arguments.listen_address))?;
    let database = Database::open(&arguments.database_url).await?;
    let state = AppState::new(
        arguments.config,
        database,
        Arc::new(SystemClock),
        mail_transport,
    )?;
    server::serve(listener, build_router(state.clone()), state).await
}
