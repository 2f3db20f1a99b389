#[path = "../../dev/oauth_provider.rs"]
mod oauth_provider;
#[path = "../support/mod.rs"]
mod support;

mod access;
mod account;
mod backups;
mod erasure;
mod migrations;
mod openapi;
mod rate_limits;
mod requests;
mod sessions;
mod sign_in;
mod sign_in_limits;
mod social_login;
mod storage_failures;
mod timeouts;
mod websocket;
mod writes;
