mod access;
mod browser;
mod event_list;
mod event_page;
mod response_page;
mod settings;
mod sign_in;
#[path = "../support/mod.rs"]
mod support;
mod waivers;
