//! One response with the terms that it was signed under. It can be voided or selected here.

use std::borrow::Cow;

use askama::Template;
use axum::extract::State;
use axum::response::{IntoResponse, Redirect};
use axum::routing::{get, post};
use axum::{Form, Router};
use serde::Deserialize;

use super::event_page::build_event_path;
use super::form_error::{FormError, render_form};
use super::organizer::Organizer;
use crate::auth::UserId;
use crate::error::ApiResult;
use crate::events::queries::{get_owned_event, get_terms_version};
use crate::events::{EventRecord, Terms};
use crate::extractors::Path;
use crate::pages::PageContext;
use crate::participants::{self, ConsentStatus, Participant};
use crate::responses::labels::describe_source;
use crate::responses::queries::{get_owned_response, list_valid_responses_by_id};
use crate::responses::{self, Response, ResponseId, ResponseStatus};
use crate::state::AppState;

pub fn routes() -> Router<AppState> {
    Router::new()
        .route("/account/responses/{id}", get(show_response))
        .route("/account/responses/{id}/void", post(void_response))
        .route("/account/responses/{id}/selection", post(change_selection))
}

#[derive(Deserialize)]
struct VoidInput {
    reason: String,
}

#[derive(Deserialize)]
struct SelectionInput {
    /// Absent to undo the selection.
    response_id: Option<ResponseId>,
}

#[derive(Template)]
#[template(path = "account/response.html")]
struct ResponsePage {
    page: PageContext,
    response: Response,
    /// The version that was signed. `event` has the current one.
    terms: Terms,
    event: EventRecord,
    /// Absent unless the child has several valid responses.
    comparison: Option<Comparison>,
    reason: String,
    error: Option<FormError>,
}

struct Comparison {
    participant: Participant,
    responses: Vec<Response>,
}

impl ResponsePage {
    async fn load(
        state: &AppState,
        page: PageContext,
        owner_id: UserId,
        response_id: ResponseId,
    ) -> ApiResult<Self> {
        let mut snapshot = state.database.begin_snapshot().await?;
        let response = get_owned_response(&mut snapshot, owner_id, response_id).await?;
        let event = get_owned_event(&mut snapshot, owner_id, response.event_id).await?;
        let terms = get_terms_version(&mut snapshot, event.id, response.terms_version)
            .await?
            .terms;
        let mut comparison = None;
        if response.possible_duplicate {
            let rows = participants::list_participants(&mut snapshot, &event)
                .await?
                .participants;
            if let Some(participant) = rows
                .into_iter()
                .find(|row| row.id == response.participant_id)
            {
                let responses =
                    list_valid_responses_by_id(&mut snapshot, event.id, &participant.response_ids)
                        .await?;
                comparison = Some(Comparison {
                    participant,
                    responses,
                });
            }
        }
        Ok(Self {
            page,
            response,
            terms,
            event,
            comparison,
            reason: String::new(),
            error: None,
        })
    }

    fn build_back_path(&self) -> String {
        format!("{}#tabs", build_event_path(self.event.id))
    }

    fn describe_source(&self) -> Cow<'static, str> {
        describe_source(self.response.source, self.page.language)
    }
}

fn redirect_to_response(response_id: ResponseId) -> Redirect {
    Redirect::to(&format!("/account/responses/{response_id}"))
}

async fn show_response(
    State(state): State<AppState>,
    page: PageContext,
    Organizer(user): Organizer,
    Path(response_id): Path<ResponseId>,
) -> ApiResult<impl IntoResponse> {
    render_form(
        &ResponsePage::load(&state, page, user.id, response_id).await?,
        None,
    )
}

async fn void_response(
    State(state): State<AppState>,
    page: PageContext,
    Organizer(user): Organizer,
    Path(response_id): Path<ResponseId>,
    Form(input): Form<VoidInput>,
) -> ApiResult<impl IntoResponse> {
    let Err(error) = responses::void_response(&state, user.id, response_id, &input.reason).await
    else {
        return Ok(redirect_to_response(response_id).into_response());
    };
    let template = ResponsePage {
        reason: input.reason,
        error: Some(FormError::new(&page, error)?),
        ..ResponsePage::load(&state, page, user.id, response_id).await?
    };
    render_form(&template, template.error.as_ref())
}

async fn change_selection(
    State(state): State<AppState>,
    Organizer(user): Organizer,
    Path(response_id): Path<ResponseId>,
    Form(input): Form<SelectionInput>,
) -> ApiResult<Redirect> {
    let response = responses::get_response(&state, user.id, response_id).await?;
    participants::select_response(
        &state,
        user.id,
        response.event_id,
        response.participant_id,
        input.response_id,
    )
    .await?;
    Ok(redirect_to_response(response_id))
}
