//! Clients that stop sending, and a shutdown with connections open.

use std::future::pending;
use std::net::SocketAddr;
use std::time::Duration;

use futures_util::FutureExt;
use podeir_server::connections::serve_connections;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::oneshot;

use crate::support::TestApp;

const SHORT_TIMEOUT: Duration = Duration::from_millis(50);
const LONG_TIMEOUT: Duration = Duration::from_secs(3600);
const CODE_REQUEST_HEADERS: &str = "POST /auth/code/request HTTP/1.1\r\nHost: podeir.test\r\n\
    Expect: 100-continue\r\nContent-Length: 2\r\n\r\n";
const CONTINUE_REPLY: &str = "HTTP/1.1 100 Continue\r\n\r\n";

async fn bind_listener() -> (TcpListener, SocketAddr) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    (listener, address)
}

async fn send_text(address: SocketAddr, text: &str) -> TcpStream {
    let mut stream = TcpStream::connect(address).await.unwrap();
    stream.write_all(text.as_bytes()).await.unwrap();
    stream
}

async fn read_until_closed(mut stream: TcpStream) -> String {
    let mut reply = String::new();
    stream.read_to_string(&mut reply).await.unwrap();
    reply
}

#[tokio::test]
async fn a_connection_whose_headers_never_end_is_closed() {
    let app = TestApp::start().await;
    let (listener, address) = bind_listener().await;
    tokio::spawn(serve_connections(
        listener,
        app.router.clone(),
        SHORT_TIMEOUT,
        pending(),
    ));

    for text in ["", "GET /health HTTP/1.1\r\nHost: pod"] {
        assert_eq!(read_until_closed(send_text(address, text).await).await, "");
    }
}

#[tokio::test]
async fn a_request_whose_body_never_arrives_is_503() {
    let app = TestApp::start_with_config(|config| config.request_timeout = SHORT_TIMEOUT).await;

    let stream = send_text(app.listen().await, CODE_REQUEST_HEADERS).await;

    let reply = read_until_closed(stream).await;
    assert!(reply.contains("503 Service Unavailable"), "{reply}");
}

#[tokio::test]
async fn a_shutdown_finishes_the_request_in_progress() {
    let app = TestApp::start().await;
    let (listener, address) = bind_listener().await;
    let (shutdown_sender, shutdown) = oneshot::channel();
    let signal = shutdown.map(Result::unwrap);
    let server = tokio::spawn(serve_connections(
        listener,
        app.router.clone(),
        LONG_TIMEOUT,
        signal,
    ));
    let idle_stream = send_text(address, "").await;
    let mut stream = send_text(address, CODE_REQUEST_HEADERS).await;
    stream
        .read_exact(&mut [0; CONTINUE_REPLY.len()])
        .await
        .unwrap();

    shutdown_sender.send(()).unwrap();
    read_until_closed(idle_stream).await;
    assert!(!server.is_finished());
    stream.write_all(b"{}").await.unwrap();

    let reply = read_until_closed(stream).await;
    assert!(reply.starts_with("HTTP/1.1 422"), "{reply}");
    server.await.unwrap();
}
