#[path = "../support/mod.rs"]
mod support;

mod app_links;
mod assets;
mod error_pages;
