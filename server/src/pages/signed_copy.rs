//! The guardian's copy: one response as it was signed.

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::response::Html;
use axum::routing::get;
use base64::Engine;
use base64::engine::general_purpose::STANDARD;

use super::{PageContext, print_density, render_page};
use crate::error::ApiResult;
use crate::events::{PublicEvent, Terms};
use crate::extractors::Path;
use crate::responses::{Response, ResponseStatus, get_signed_copy};
use crate::state::AppState;

pub fn routes() -> Router<AppState> {
    Router::new().route("/r/{token}", get(show_signed_copy))
}

async fn show_signed_copy(
    State(state): State<AppState>,
    page: PageContext,
    Path(token): Path<String>,
) -> ApiResult<Html<String>> {
    let copy = get_signed_copy(&state, &token).await?;
    render_page(&SignedCopyPage {
        page,
        response: copy.response,
        terms: copy.terms.terms,
        event: copy.event,
        signature_base64: STANDARD.encode(copy.signature_png),
    })
}

#[derive(Template)]
#[template(path = "signed_copy.html")]
struct SignedCopyPage {
    page: PageContext,
    response: Response,
    /// The version that was signed. `event` has the current one.
    terms: Terms,
    event: PublicEvent,
    signature_base64: String,
}

impl SignedCopyPage {
    fn select_decision_tone(&self) -> &'static str {
        match (self.response.status, self.response.authorized) {
            (ResponseStatus::Void, _) => "is-void",
            (ResponseStatus::Valid, true) => "tone-success",
            (ResponseStatus::Valid, false) => "tone-danger",
        }
    }

    fn format_signed_at(&self) -> String {
        let (signed_at, time_zone) = (&self.response.signed_at, &self.terms.time_zone);
        // Unlike a hyphen, a minus sign allows no line break.
        let offset = signed_at
            .with_timezone(time_zone)
            .format("%:z")
            .to_string()
            .replace('-', "−");
        format!(
            "{} (UTC{offset})",
            self.page.format_instant(signed_at, time_zone)
        )
    }

    fn select_print_class(&self) -> &'static str {
        let summary = [
            self.terms.title.as_str(),
            &self.terms.location,
            &self.response.participant_name,
            &self.response.guardian_name,
        ];
        let mut text = self.terms.description.clone();
        for (label, answer) in self.page.list_answers(&self.terms, &self.response) {
            text.push_str(&format!("\n{label}\n{answer}"));
        }
        print_density::select_class(&summary.concat(), &text)
    }
}
