use std::io::{BufRead, BufReader, Read, Write};
use std::net::TcpStream;

use serde_json::{Value, json};
use tempfile::TempDir;

use crate::server_process::{ServerProcess, build_command, fetch_json};
use crate::smtp_server::start_smtp_server;
use crate::support::{build_event_input, build_event_path, get_receipt_token, get_string};

const EMAIL: &str = "helena@example.com";

/// Starts a server that logs every request, asks it for a code, and returns it with the mail.
async fn start_and_receive_mail(
    directory: &TempDir,
    deferral_count: usize,
) -> (ServerProcess, String) {
    let (smtp_url, message) = start_smtp_server(deferral_count);
    let mut command = build_command(directory.path());
    let server = ServerProcess::start(
        command
            .env("SMTP_URL", smtp_url)
            .env("RUST_LOG", "podeir_server=debug"),
    );
    let request = server
        .client
        .post("/auth/code/request")
        .header("accept-language", "en");
    assert_eq!(
        request
            .json(&json!({"email": EMAIL}))
            .send()
            .await
            .unwrap()
            .status(),
        204
    );
    (server, message.await.unwrap())
}

fn get_header<'a>(message: &'a str, name: &str) -> &'a str {
    message
        .lines()
        .find_map(|line| line.strip_prefix(name)?.strip_prefix(": "))
        .expect(message)
}

struct MainJob {
    code: String,
    token: String,
    event: Value,
    receipt: Value,
    log: String,
}

/// Signs in, publishes an event, signs its form, opens the copy and stops the server.
async fn run_main_job(directory: &TempDir) -> MainJob {
    let (server, message) = start_and_receive_mail(directory, 0).await;
    let client = &server.client;
    let code = get_header(&message, "Subject")[..6].to_owned();
    let verification = client
        .post("/auth/code/verify")
        .json(&json!({"email": EMAIL, "code": code}));
    let token = get_string(&fetch_json(verification).await.unwrap(), "token").to_owned();
    let creation = client
        .post("/events")
        .bearer_auth(&token)
        .json(&build_event_input(json!({})));
    let draft = fetch_json(creation).await.unwrap();
    let event = fetch_json(
        client
            .post(&build_event_path(&draft, "/publish"))
            .bearer_auth(&token),
    )
    .await
    .unwrap();
    let receipt = client.sign_form(get_string(&event, "code")).await.unwrap();
    client
        .get(&format!("/r/{}", get_receipt_token(&receipt)))
        .send()
        .await
        .unwrap()
        .bytes()
        .await
        .unwrap();

    server.send_sigterm();
    let (status, log) = server.wait_for_exit();
    assert!(status.success(), "{status}: {log}");
    MainJob {
        code,
        token,
        event,
        receipt,
        log,
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn a_signed_form_persists_across_a_restart() {
    let directory = TempDir::new().unwrap();
    let MainJob {
        token,
        event,
        receipt,
        ..
    } = run_main_job(&directory).await;

    let server = ServerProcess::start(&mut build_command(directory.path()));

    let request = server
        .client
        .get(&build_event_path(&event, "/responses"))
        .bearer_auth(token);
    assert_eq!(
        fetch_json(request).await.unwrap()["responses"][0]["receiptNo"],
        receipt["receiptNo"]
    );
}

#[tokio::test(flavor = "multi_thread")]
async fn the_log_has_no_personal_data_and_no_secret() {
    let MainJob {
        code,
        token,
        receipt,
        log,
        ..
    } = run_main_job(&TempDir::new().unwrap()).await;

    assert!(log.contains("/public/events/{code}/responses"), "{log}");
    for text in [
        EMAIL,
        "Lima",
        "98765-4321",
        "11987654321",
        &token,
        get_receipt_token(&receipt),
    ] {
        assert!(!log.contains(text), "{text} is in {log}");
    }
    // Six digits also occur inside timestamps and durations.
    assert!(
        !log.split([' ', '"', '=', '\n']).any(|word| word == code),
        "{log}"
    );
}

#[tokio::test]
async fn the_sign_in_mail_has_a_message_id_and_a_text_and_an_html_part() {
    let (_server, message) = start_and_receive_mail(&TempDir::new().unwrap(), 0).await;

    assert!(get_header(&message, "Message-ID").ends_with("@podeir.test>"));
    assert_eq!(get_header(&message, "To"), EMAIL);
    assert!(
        message.contains("Content-Type: text/plain") && message.contains("Content-Type: text/html")
    );
}

#[tokio::test]
async fn a_deferred_mail_is_sent_again() {
    let (_server, message) = start_and_receive_mail(&TempDir::new().unwrap(), 1).await;

    assert_eq!(get_header(&message, "To"), EMAIL);
}

#[test]
fn sigterm_lets_a_request_in_progress_finish() {
    let directory = TempDir::new().unwrap();
    let server = ServerProcess::start(&mut build_command(directory.path()));
    let address = server.client.origin.trim_start_matches("http://");
    let body = json!({"email": EMAIL, "code": "004217"}).to_string();
    let mut stream = BufReader::new(TcpStream::connect(address).unwrap());
    let headers = format!(
        "Host: podeir.test\r\nExpect: 100-continue\r\nContent-Length: {}",
        body.len()
    );
    write!(
        stream.get_mut(),
        "POST /auth/code/verify HTTP/1.1\r\n{headers}\r\n\r\n"
    )
    .unwrap();
    // "100 Continue" shows that the handler is waiting for the body.
    let mut reply = String::new();
    stream.read_line(&mut reply).unwrap();

    server.send_sigterm();
    stream.get_mut().write_all(body.as_bytes()).unwrap();
    stream.read_to_string(&mut reply).unwrap();

    assert!(reply.contains("invalid_code"), "{reply}");
    assert!(server.wait_for_exit().0.success());
}
