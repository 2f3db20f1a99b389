//! The life cycle of the process, shared by every entry point.

use std::io::IsTerminal;
use std::time::Duration;

use axum::Router;
use futures_util::FutureExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

use crate::connections::serve_connections;
use crate::jobs;
use crate::state::AppState;

/// How long a shutdown waits for requests and mail in progress.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(8);

/// Logs to standard output at the level in `RUST_LOG`.
pub fn init_logging() {
    let filter = EnvFilter::try_from_default_env()
        .unwrap_or_else(|_| EnvFilter::new("warn,podeir_server=info"));
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(std::io::stdout().is_terminal())
        .init();
}

/// Serves `router` and runs the jobs until SIGINT or SIGTERM, then finishes the work in progress.
pub async fn serve(listener: TcpListener, router: Router, state: AppState) -> anyhow::Result<()> {
    let shutdown_signal = listen_for_shutdown_signal()?.shared();
    let mut scheduler = jobs::start_scheduler(&state).await?;
    println!("Listening on http://{}", listener.local_addr()?);

    let serve_and_drain = async {
        let header_timeout = state.config.request_timeout;
        serve_connections(listener, router, header_timeout, shutdown_signal.clone()).await;
        state.outbox.wait_until_empty().await;
    };
    let deadline = shutdown_signal
        .clone()
        .then(|()| tokio::time::sleep(SHUTDOWN_TIMEOUT));
    tokio::select! {
        () = serve_and_drain => {}
        () = deadline => tracing::warn!("requests or mail were unfinished after {SHUTDOWN_TIMEOUT:?}"),
    }

    scheduler.shutdown().await?;
    state.database.close().await;
    Ok(())
}

fn listen_for_shutdown_signal() -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
    })
}
