//! Accepts HTTP connections. `axum::serve` has no setting for a timeout on request headers.

use std::net::SocketAddr;
use std::pin::pin;
use std::time::Duration;

use axum::Router;
use axum::extract::ConnectInfo;
use axum::serve::Listener;
use hyper::server::conn::http1;
use hyper::service::{Service, service_fn};
use hyper_util::rt::{TokioIo, TokioTimer};
use hyper_util::service::TowerToHyperService;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

/// Serves `router` until `shutdown_signal`, then waits for the requests in progress. A connection
/// is closed when a request's headers take longer than `header_timeout`, idle time included.
pub async fn serve_connections(
    mut listener: TcpListener,
    router: Router,
    header_timeout: Duration,
    shutdown_signal: impl Future<Output = ()>,
) {
    let mut shutdown_signal = pin!(shutdown_signal);
    let shutdown = watch::Sender::new(());
    loop {
        // Unlike `TcpListener::accept`, this retries after an error such as too many open files.
        let (stream, peer) = tokio::select! {
            accepted = Listener::accept(&mut listener) => accepted,
            () = &mut shutdown_signal => break,
        };
        let (router, shutdown) = (router.clone(), shutdown.subscribe());
        tokio::spawn(serve_connection(
            stream,
            peer,
            router,
            header_timeout,
            shutdown,
        ));
    }
    drop(listener);
    shutdown.send_replace(());
    // Each connection holds a receiver until it ends.
    shutdown.closed().await;
}

/// Errors are dropped: each one means that the client left, timed out or did not speak HTTP.
async fn serve_connection(
    stream: TcpStream,
    peer: SocketAddr,
    router: Router,
    header_timeout: Duration,
    mut shutdown: watch::Receiver<()>,
) {
    stream.set_nodelay(true).ok();
    let router = TowerToHyperService::new(router);
    let service = service_fn(move |mut request| {
        request.extensions_mut().insert(ConnectInfo(peer));
        router.call(request)
    });
    let mut connection = pin!(
        http1::Builder::new()
            .timer(TokioTimer::new())
            .header_read_timeout(header_timeout)
            .serve_connection(TokioIo::new(stream), service)
            .with_upgrades()
    );
    tokio::select! {
        _ = connection.as_mut() => return,
        _ = shutdown.changed() => connection.as_mut().graceful_shutdown(),
    }
    connection.await.ok();
}
