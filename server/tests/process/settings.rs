use std::process::Command;

use tempfile::TempDir;

use crate::server_process::build_command;

/// Starts the server with valid settings as changed by `change`, and returns its error message.
fn get_start_error(change: impl FnOnce(&mut Command) -> &mut Command) -> String {
    let directory = TempDir::new().unwrap();
    let output = change(&mut build_command(directory.path()))
        .output()
        .unwrap();
    assert!(!output.status.success());
    let message = String::from_utf8(output.stderr).unwrap();
    // clap's usage line names every required setting.
    message.split("Usage:").next().unwrap().to_owned()
}

#[test]
fn a_missing_setting_is_named() {
    for name in [
        "DATABASE_URL",
        "PUBLIC_URL",
        "SESSION_SECRET",
        "SMTP_URL",
        "MAIL_FROM",
    ] {
        let message = get_start_error(|command| command.env_remove(name));

        assert!(message.contains(name), "{name}: {message}");
    }
}

#[test]
fn an_invalid_setting_is_named() {
    for (name, value) in [
        ("DATABASE_URL", "postgres://localhost/podeir"),
        ("DATABASE_URL", "sqlite://missing-directory/podeir.db"),
        ("DATABASE_URL", "sqlite://"),
        ("DATABASE_URL", "sqlite::memory:"),
        ("LISTEN_ADDRESS", "8080"),
        ("PUBLIC_URL", "podeir.example"),
        ("PUBLIC_URL", "http://podeir.example/app"),
        ("SMTP_URL", "mail.example"),
        ("MAIL_FROM", "Pode Ir"),
        ("ASSETS_DIRECTORY", "missing-directory"),
        ("TRUSTED_PROXIES", "proxy.example"),
        ("BACKUP_DIRECTORY", "podeir.db/backups"),
        ("BACKUP_RETENTION_DAYS", "0"),
        ("UPLOADS_PER_MINUTE", "0"),
    ] {
        let message = get_start_error(|command| command.env(name, value));

        assert!(message.contains(name), "{name}={value}: {message}");
    }
}

#[test]
fn an_invalid_secret_is_named_and_not_printed() {
    for (name, value) in [
        ("SESSION_SECRET", "hunter2"),
        ("SMTP_URL", "imap://user:hunter2@mail.example"),
        ("OAUTH_PROVIDERS", r#"[{"clientSecret": "hunter2"}]"#),
    ] {
        let message = get_start_error(|command| command.env(name, value));

        assert!(
            message.contains(name) && !message.contains("hunter2"),
            "{name}: {message}"
        );
    }
}

#[test]
fn https_needs_a_decision_on_trusted_proxies() {
    let message = get_start_error(|command| command.env("PUBLIC_URL", "https://podeir.example"));

    assert!(message.contains("TRUSTED_PROXIES"), "{message}");
}
