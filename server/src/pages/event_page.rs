//! The web form. Its script submits to the same JSON routes as the app.

use std::collections::BTreeMap;

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Redirect, Response};
use axum::routing::get;
use serde::Deserialize;

use super::{PageContext, render_page};
use crate::error::{ApiError, ApiResult};
use crate::events::{PublicEvent, QuestionType, lookup_public_event};
use crate::extractors::{ClientAddress, Path, Query};
use crate::state::AppState;
use crate::text::EventCode;

const LONG_TITLE_CHARACTERS: usize = 40;
const LONG_TERMS_CHARACTERS: usize = 160;
const MAX_CLASS_CHIP_COUNT: usize = 9;
const MAX_CLASS_CHIP_CHARACTERS: usize = 8;

/// The `form.script.*` strings of `locales/form.yml`.
const SCRIPT_MESSAGE_NAMES: &[&str] = &[
    "fill_form",
    "resume_form",
    "add_child",
    "submit",
    "submitting",
    "resend",
    "retry",
    "invalid",
    "too_short",
    "too_long",
    "invalid_phone",
    "missing_area_code",
    "not_an_option",
    "signature_too_short",
    "invalid_media",
    "timeout",
    "network_error",
    "upload_failed",
    "unavailable",
    "rate_limited",
    "rate_limited_minutes",
    "limit_reached",
    "correction_unavailable",
    "detail_kind",
    "detail_title",
    "detail_date",
    "detail_time",
    "detail_location",
    "detail_terms",
    "detail_transport",
    "detail_questions",
];

pub fn routes() -> Router<AppState> {
    Router::new()
        .route("/e", get(open_typed_code))
        .route("/e/", get(open_typed_code))
        .route("/e/{code}", get(show_event))
        .route("/e/{code}/", get(show_event))
}

#[derive(Deserialize)]
struct CodeQuery {
    #[serde(default)]
    code: String,
}

async fn open_typed_code(page: PageContext, Query(query): Query<CodeQuery>) -> ApiResult<Response> {
    match query.code.parse::<EventCode>() {
        Ok(code) => Ok(Redirect::to(&format!("/e/{code}")).into_response()),
        Err(_) => render_not_found(page),
    }
}

async fn show_event(
    State(state): State<AppState>,
    page: PageContext,
    address: ClientAddress,
    Path(code): Path<String>,
) -> ApiResult<Response> {
    match lookup_public_event(&state, address, &code).await {
        Ok(event) => {
            let html = render_page(&EventPage { page, event })?;
            Ok(([(header::CACHE_CONTROL, "no-cache")], html).into_response())
        }
        Err(ApiError::NotFound) => render_not_found(page),
        Err(error) => Err(error),
    }
}

fn render_not_found(page: PageContext) -> ApiResult<Response> {
    Ok((StatusCode::NOT_FOUND, render_page(&NotFoundPage { page })?).into_response())
}

#[derive(Template)]
#[template(path = "event/not_found.html")]
struct NotFoundPage {
    page: PageContext,
}

#[derive(Template)]
#[template(path = "event/page.html")]
struct EventPage {
    page: PageContext,
    event: PublicEvent,
}

impl EventPage {
    fn translate_for_kind(&self, name: &str) -> String {
        self.page.translate_for_kind(&self.event.terms.kind, name)
    }

    fn build_url(&self) -> String {
        self.page
            .get_absolute_url(&format!("/e/{}", self.event.code))
    }

    fn build_schedule(&self) -> String {
        let terms = &self.event.terms;
        let date = self.page.format_date(&terms.date);
        format!(
            "{date} · {} · {}",
            self.page.format_times(terms),
            terms.location
        )
    }

    fn build_summary(&self) -> String {
        let kind_label = self.page.get_kind_label(&self.event.terms.kind);
        format!("{kind_label} · {}", self.build_schedule())
    }

    fn has_long_title(&self) -> bool {
        self.event.terms.title.chars().count() > LONG_TITLE_CHARACTERS
    }

    fn has_long_terms(&self) -> bool {
        self.event.terms.description.chars().count() > LONG_TERMS_CHARACTERS
    }

    /// Whether the classes fit as chips, which take one tap where a drop-down takes two or three.
    fn has_few_short_classes(&self) -> bool {
        let classes = &self.event.classes;
        let is_short = |name: &String| name.chars().count() <= MAX_CLASS_CHIP_CHARACTERS;
        classes.len() <= MAX_CLASS_CHIP_COUNT && classes.iter().all(is_short)
    }

    fn serialize_event(&self) -> serde_json::Result<String> {
        serde_json::to_string(&self.event)
    }

    fn serialize_messages(&self) -> serde_json::Result<String> {
        let mut messages: BTreeMap<&str, String> = SCRIPT_MESSAGE_NAMES
            .iter()
            .map(|&name| (name, self.page.translate(format!("form.script.{name}"))))
            .collect();
        for name in ["summary_yes", "summary_no"] {
            messages.insert(name, self.translate_for_kind(name));
        }
        serde_json::to_string(&messages)
    }
}
