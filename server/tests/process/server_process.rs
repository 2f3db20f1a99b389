use std::io::{BufRead, BufReader, Read};
use std::path::Path;
use std::process::{Child, ChildStdout, Command, ExitStatus, Stdio};

use reqwest::multipart::{Form, Part};
use reqwest::{Client, RequestBuilder};
use serde_json::{Value, json};

use crate::support::{
    ASSETS_DIRECTORY, PUBLIC_URL, SESSION_SECRET, build_form, build_signature_png,
};

/// A command with valid settings and nothing else in its environment.
pub fn build_command(directory: &Path) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_podeir-server"));
    command.current_dir(directory).env_clear().envs([
        ("DATABASE_URL", "sqlite://podeir.db"),
        ("LISTEN_ADDRESS", "127.0.0.1:0"),
        ("PUBLIC_URL", PUBLIC_URL),
        ("SESSION_SECRET", SESSION_SECRET),
        // Tests that send mail replace it; lettre connects only to send.
        ("SMTP_URL", "smtp://127.0.0.1:0"),
        ("MAIL_FROM", "Pode Ir <acesso@podeir.test>"),
        ("ASSETS_DIRECTORY", ASSETS_DIRECTORY),
    ]);
    command
}

/// A running server. Dropping it sends SIGKILL.
pub struct ServerProcess {
    child: Child,
    output: BufReader<ChildStdout>,
    pub client: ApiClient,
}

impl ServerProcess {
    /// Returns once the server listens.
    pub fn start(command: &mut Command) -> Self {
        let mut child = command.stdout(Stdio::piped()).spawn().unwrap();
        let mut output = BufReader::new(child.stdout.take().unwrap());
        let origin = (&mut output)
            .lines()
            .find_map(|line| Some(line.unwrap().strip_prefix("Listening on ")?.to_owned()))
            .expect("the server exited before listening");
        let http = Client::builder().no_proxy().build().unwrap();
        Self {
            child,
            output,
            client: ApiClient { origin, http },
        }
    }

    pub fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.child.id());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .unwrap()
                .success()
        );
    }

    /// Returns the exit status and the log.
    pub fn wait_for_exit(mut self) -> (ExitStatus, String) {
        let mut log = String::new();
        self.output.read_to_string(&mut log).unwrap();
        (self.child.wait().unwrap(), log)
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

#[derive(Clone)]
pub struct ApiClient {
    pub origin: String,
    http: Client,
}

impl ApiClient {
    pub fn get(&self, path: &str) -> RequestBuilder {
        self.http.get(format!("{}{path}", self.origin))
    }

    pub fn post(&self, path: &str) -> RequestBuilder {
        self.http.post(format!("{}{path}", self.origin))
    }

    /// Uploads a signature, submits a form and returns the receipt.
    pub async fn sign_form(&self, code: &str) -> reqwest::Result<Value> {
        let file = Part::bytes(build_signature_png()).file_name("signature.png");
        let form = Form::new()
            .text("eventCode", code.to_owned())
            .part("file", file);
        let upload = fetch_json(self.post("/media").multipart(form)).await?;
        let submission = build_form(json!({
            "termsVersion": 1,
            "signatureKey": upload["key"],
            "signaturePointCount": 48,
            "adultConfirmed": true,
            "source": "web",
        }));
        fetch_json(
            self.post(&format!("/public/events/{code}/responses"))
                .json(&submission),
        )
        .await
    }
}

pub async fn fetch_json(request: RequestBuilder) -> reqwest::Result<Value> {
    request.send().await?.error_for_status()?.json().await
}
