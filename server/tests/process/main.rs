//! Tests of the `podeir-server` binary as a process.

#[path = "../support/mod.rs"]
mod support;

mod commands;
mod crashes;
mod main_job;
mod server_process;
mod settings;
mod smtp_server;
