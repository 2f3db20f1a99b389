use std::convert::Infallible;
use std::net::SocketAddr;
use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};

use axum::Router;
use axum::body::{Body, Bytes, to_bytes};
use axum::extract::ConnectInfo;
use axum::http::request::Builder;
use axum::http::{HeaderMap, Method, Request, StatusCode};
use futures_util::{FutureExt, StreamExt, stream};
use serde_json::Value;
use tower::ServiceExt;

const MULTIPART_BOUNDARY: &str = "test-boundary-7MA4YWxkTrZu0gW";

#[must_use = "a request does nothing until it is sent"]
pub struct TestRequest {
    router: Router,
    builder: Builder,
    body: Vec<u8>,
}

impl TestRequest {
    pub fn new(router: Router, method: Method, path: &str) -> Self {
        let builder = Request::builder().method(method).uri(path);
        Self {
            router,
            builder,
            body: Vec::new(),
        }
        .from_address("192.0.2.1")
    }

    /// Sets the peer's IP address.
    #[allow(clippy::wrong_self_convention)]
    pub fn from_address(mut self, address: &str) -> Self {
        let peer = SocketAddr::new(address.parse().unwrap(), 50000);
        self.builder = self.builder.extension(ConnectInfo(peer));
        self
    }

    pub fn header(mut self, name: &str, value: &str) -> Self {
        self.builder = self.builder.header(name, value);
        self
    }

    pub fn bearer(self, token: &str) -> Self {
        self.header("authorization", &format!("Bearer {token}"))
    }

    pub fn body(mut self, content_type: &str, body: impl Into<Vec<u8>>) -> Self {
        self.body = body.into();
        self.header("content-type", content_type)
    }

    pub fn json(self, value: &Value) -> Self {
        self.body("application/json", value.to_string())
    }

    pub fn form(self, fields: &[(&str, &str)]) -> Self {
        let body = serde_urlencoded::to_string(fields).unwrap();
        self.body("application/x-www-form-urlencoded", body)
    }

    /// Sends `parts` in order. The part named `file` has a file name.
    pub fn multipart(self, parts: &[(&str, &[u8])]) -> Self {
        let mut body = Vec::new();
        for (name, content) in parts {
            let file_name = if *name == "file" {
                "; filename=\"upload\""
            } else {
                ""
            };
            let disposition = format!("Content-Disposition: form-data; name=\"{name}\"{file_name}");
            body.extend(format!("--{MULTIPART_BOUNDARY}\r\n{disposition}\r\n\r\n").bytes());
            body.extend(*content);
            body.extend(b"\r\n");
        }
        body.extend(format!("--{MULTIPART_BOUNDARY}--\r\n").bytes());
        self.body(
            &format!("multipart/form-data; boundary={MULTIPART_BOUNDARY}"),
            body,
        )
    }

    /// Sends the body in chunks, as a network does. Returns the status and the unread byte count.
    pub async fn send_in_chunks(self) -> (StatusCode, usize) {
        let unread_count = Arc::new(AtomicUsize::new(self.body.len()));
        let shared_count = unread_count.clone();
        let chunks: Vec<Vec<u8>> = self.body.chunks(4096).map(Vec::from).collect();
        let body = stream::iter(chunks).then(move |chunk| {
            shared_count.fetch_sub(chunk.len(), Ordering::Relaxed);
            tokio::task::yield_now().map(|()| Ok::<_, Infallible>(chunk))
        });
        let request = self.builder.body(Body::from_stream(body)).unwrap();
        let response = self.router.oneshot(request).await.unwrap();
        (response.status(), unread_count.load(Ordering::Relaxed))
    }

    pub async fn send(self) -> TestResponse {
        let request = self.builder.body(Body::from(self.body)).unwrap();
        let (parts, body) = self.router.oneshot(request).await.unwrap().into_parts();
        TestResponse {
            status: parts.status,
            headers: parts.headers,
            body: to_bytes(body, usize::MAX).await.unwrap(),
        }
    }
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    pub fn text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    #[track_caller]
    pub fn json(&self) -> Value {
        match serde_json::from_slice(&self.body) {
            Ok(value) => value,
            Err(error) => panic!("status {}, body {:?}: {error}", self.status, self.text()),
        }
    }

    #[track_caller]
    pub fn header(&self, name: &str) -> &str {
        match self.headers.get(name) {
            Some(value) => value.to_str().unwrap(),
            None => panic!(
                "the response with status {} has no {name} header",
                self.status
            ),
        }
    }

    #[track_caller]
    pub fn assert_status(&self, expected_status: u16) -> &Self {
        assert_eq!(self.status.as_u16(), expected_status, "{}", self.text());
        self
    }

    #[track_caller]
    pub fn assert_contains(&self, expected_texts: &[&str]) {
        let text = self.text();
        for expected in expected_texts {
            assert!(text.contains(expected), "{expected:?} is not in {text}");
        }
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(
            self.assert_status(expected_status).json()["code"],
            expected_code
        );
    }

    #[track_caller]
    pub fn assert_field_error(&self, path: &str, expected_code: &str) {
        self.assert_error(422, "validation_failed");
        assert_eq!(
            self.json()["fieldErrors"][path],
            expected_code,
            "{}",
            self.text()
        );
    }
}
