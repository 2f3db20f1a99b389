//! The Pode Ir server: the JSON API, the WebSocket and the web pages.

pub mod auth;
pub mod clock;
pub mod config;
pub mod connections;
pub mod database;
pub mod error;
pub mod events;
pub mod exports;
pub mod extractors;
mod health;
mod id;
pub mod jobs;
pub mod language;
pub mod mail;
pub mod media;
mod middleware;
pub mod openapi;
pub mod pages;
pub mod participants;
pub mod rate_limits;
pub mod responses;
pub mod roster;
pub mod router;
pub mod server;
pub mod state;
pub mod text;
pub mod websocket;

rust_i18n::i18n!("locales", fallback = "en");
