use std::collections::HashSet;

use serde_json::{Value, json};
use tokio::sync::mpsc;

use crate::server_process::{ApiClient, ServerProcess, build_command};
use crate::support::{TestApp, build_signature_png, get_string};

const KILL_COUNT: usize = 20;
const CLIENT_COUNT: usize = 8;

async fn sign_until_disconnected(
    client: ApiClient,
    code: String,
    receipts: mpsc::UnboundedSender<Value>,
) {
    loop {
        match client.sign_form(&code).await {
            Ok(receipt) => receipts.send(receipt).unwrap(),
            Err(error) => return assert!(!error.is_status(), "{error}"),
        }
    }
}

/// Kills the server after a random number of receipts, and returns every receipt that it issued.
async fn sign_and_kill(server: ServerProcess, code: &str) -> Vec<Value> {
    let (sender, mut receiver) = mpsc::unbounded_channel();
    let clients: Vec<_> = (0..CLIENT_COUNT)
        .map(|_| {
            tokio::spawn(sign_until_disconnected(
                server.client.clone(),
                code.to_owned(),
                sender.clone(),
            ))
        })
        .collect();
    drop(sender);

    let mut receipts = Vec::new();
    for _ in 0..rand::random_range(1..30) {
        receipts.push(receiver.recv().await.expect("every client failed"));
    }
    // Without this offset, the kill would always come right after a commit.
    std::thread::sleep(std::time::Duration::from_micros(rand::random_range(
        0..10_000,
    )));
    drop(server);

    for client in clients {
        client.await.unwrap();
    }
    receiver.recv_many(&mut receipts, usize::MAX).await;
    receipts
}

#[tokio::test(flavor = "multi_thread")]
async fn every_receipt_survives_sigkill_with_its_response_and_signature() {
    let app = TestApp::start().await;
    let user = app.sign_in("helena@example.com").await;
    let event = app.publish_event(&user, json!({})).await;
    app.state.database.close().await;

    let mut receipts = Vec::new();
    for _ in 0..KILL_COUNT {
        let server = ServerProcess::start(&mut build_command(app.directory.path()));
        receipts.extend(sign_and_kill(server, get_string(&event, "code")).await);
    }

    let app = TestApp::start_in_directory(app.directory, |_| ()).await;
    let responses = app.list_responses(&user, &event).await;
    let stored_numbers: HashSet<_> = responses
        .iter()
        .map(|response| &response["receiptNo"])
        .collect();
    for receipt in &receipts {
        assert!(
            stored_numbers.contains(&receipt["receiptNo"]),
            "{receipt} has no response"
        );
    }
    for response in &responses {
        let signature = app.get(&format!("/media/{}", get_string(response, "signatureKey")));
        assert_eq!(
            signature.bearer(&user.token).send().await.body,
            build_signature_png()
        );
    }
    let event = app.reload_event(&user, &event).await;
    assert_eq!(
        [&event["responseCount"], &event["authorizedCount"]],
        [responses.len(); 2]
    );
}
