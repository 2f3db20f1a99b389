//! The organizer's events.

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::response::Html;
use axum::routing::get;
use chrono::Datelike;
use serde::Deserialize;

use super::organizer::Organizer;
use crate::error::ApiResult;
use crate::events::{Event, list_events};
use crate::extractors::Query;
use crate::pages::{PageContext, render_page};
use crate::state::AppState;

const SECTIONS: [&str; 3] = ["upcoming", "past", "drafts"];

pub fn routes() -> Router<AppState> {
    Router::new().route("/account", get(show_events))
}

#[derive(Deserialize)]
struct EventListQuery {
    section: Option<String>,
}

#[derive(Template)]
#[template(path = "account/events.html")]
struct EventListPage {
    page: PageContext,
    section: &'static str,
    /// Each of `SECTIONS` with its number of events.
    section_counts: [(&'static str, usize); 3],
    /// The events of `section`.
    events: Vec<Event>,
}

impl EventListPage {
    fn translate_empty_state(&self, part: &str) -> String {
        let has_events = self.section_counts.iter().any(|&(_, count)| count > 0);
        let name = if has_events { self.section } else { "none" };
        self.page
            .translate(format!("account.events.empty.{name}.{part}"))
    }
}

fn get_section(event: &Event) -> &'static str {
    match (event.is_draft(), event.is_upcoming) {
        (true, _) => "drafts",
        (false, true) => "upcoming",
        (false, false) => "past",
    }
}

async fn show_events(
    State(state): State<AppState>,
    page: PageContext,
    Organizer(user): Organizer,
    Query(query): Query<EventListQuery>,
) -> ApiResult<Html<String>> {
    let section = SECTIONS
        .into_iter()
        .find(|&name| query.section.as_deref() == Some(name))
        .unwrap_or(SECTIONS[0]);
    let mut events = list_events(&state, user.id).await?;
    let section_counts = SECTIONS.map(|name| {
        (
            name,
            events
                .iter()
                .filter(|event| get_section(event) == name)
                .count(),
        )
    });
    events.retain(|event| get_section(event) == section);
    render_page(&EventListPage {
        page,
        section,
        section_counts,
        events,
    })
}
