#[path = "../support/mod.rs"]
mod support;

mod app_links;
mod assets;
mod error_pages;
mod event_page;
mod privacy;
mod signed_copy;
