//! An event's page: its summary, link and counts above one of its tabs.

use askama::Template;
use axum::extract::State;
use axum::response::{Html, Redirect};
use axum::routing::{get, post};
use axum::{Form, Router};
use serde::Deserialize;

use super::organizer::Organizer;
use super::response_table::{ResponseFilter, ResponseTable};
use super::waiting_list::{group_outdated, group_unanswered, needs_new_signature};
use crate::error::ApiResult;
use crate::events::queries::get_owned_event;
use crate::events::{self, Event, EventId, EventStatus};
use crate::extractors::{Path, Query};
use crate::pages::{PageContext, render_page};
use crate::participants::{self, ConsentStatus, Participant, ParticipantList};
use crate::responses::queries::list_responses;
use crate::responses::{ParticipantId, ResponseSource, ResponseStatus};
use crate::roster::RosterEntryId;
use crate::state::AppState;

/// A notice names this many children. The table's filter and the app have the rest.
const MAX_NOTICE_NAME_COUNT: usize = 5;

pub fn routes() -> Router<AppState> {
    Router::new()
        .route("/account/events/{id}", get(show_event))
        .route("/account/events/{id}/close", post(close_event))
        .route("/account/events/{id}/reopen", post(reopen_event))
        .route(
            "/account/events/{id}/roster-link",
            post(confirm_roster_match),
        )
        .route(
            "/account/events/{id}/dismissed-suggestions",
            post(dismiss_roster_match),
        )
}

#[derive(Clone, Copy, Default, PartialEq, Deserialize)]
#[serde(rename_all = "lowercase")]
enum Tab {
    #[default]
    Responses,
    Waiting,
    Outdated,
    Form,
}

#[derive(Deserialize)]
struct TabQuery {
    #[serde(default)]
    tab: Tab,
}

#[derive(Deserialize)]
struct RosterMatchInput {
    participant_id: ParticipantId,
    entry_id: RosterEntryId,
}

#[derive(Template)]
#[template(path = "account/event/page.html")]
struct EventPage {
    page: PageContext,
    event: Event,
    path: String,
    tab: Tab,
    list: ParticipantList,
    table: ResponseTable,
}

impl EventPage {
    /// Returns `None` when the event has neither a roster nor an expected count.
    fn count_waiting(&self) -> Option<usize> {
        let record = &self.event.record;
        if record.roster_count > 0 {
            return Some(self.list.unanswered_roster_entries.len());
        }
        Some(
            record
                .details
                .expected_count?
                .saturating_sub(record.counts.participant_count) as usize,
        )
    }

    fn count_outdated(&self) -> usize {
        self.list
            .participants
            .iter()
            .filter(|participant| needs_new_signature(participant))
            .count()
    }

    /// Returns the first children with a conflict or a similar decline, and the number of others.
    fn list_flagged_participants(&self) -> (Vec<&Participant>, usize) {
        let mut participants = self.list.participants.iter().filter(|participant| {
            participant.consent_status == ConsentStatus::Conflict
                || !participant.similar_declined_participants.is_empty()
        });
        (
            participants.by_ref().take(MAX_NOTICE_NAME_COUNT).collect(),
            participants.count(),
        )
    }

    /// Returns the message for the families' group, which names no child.
    fn build_reminder(&self) -> Option<String> {
        let url = self
            .event
            .public_url
            .as_ref()
            .filter(|_| self.event.accepting_responses)?;
        let opening = self.page.translate_with(
            "account.reminder.opening",
            "title",
            &self.event.record.details.title,
        );
        let request = match self.page.format_deadline(&self.event) {
            Some(deadline) => {
                self.page
                    .translate_with("account.reminder.deadline", "deadline", deadline)
            }
            None => self.page.translate("account.reminder.request"),
        };
        Some(format!("{opening}\n{request}\n{url}"))
    }
}

pub fn build_event_path(event_id: EventId) -> String {
    format!("/account/events/{event_id}")
}

async fn show_event(
    State(state): State<AppState>,
    page: PageContext,
    Organizer(user): Organizer,
    Path(event_id): Path<EventId>,
    Query(TabQuery { tab }): Query<TabQuery>,
    Query(filter): Query<ResponseFilter>,
) -> ApiResult<Html<String>> {
    let mut snapshot = state.database.begin_snapshot().await?;
    let record = get_owned_event(&mut snapshot, user.id, event_id).await?;
    let list = participants::list_participants(&mut snapshot, &record).await?;
    let responses = match tab {
        Tab::Responses => list_responses(&mut snapshot, event_id).await?,
        Tab::Waiting | Tab::Outdated | Tab::Form => Vec::new(),
    };
    drop(snapshot);

    render_page(&EventPage {
        table: ResponseTable::new(filter, &record.details, responses, &list.participants),
        event: Event::new(record, &state.config.public_url, state.clock.now()),
        path: build_event_path(event_id),
        page,
        tab,
        list,
    })
}

async fn close_event(
    State(state): State<AppState>,
    Organizer(user): Organizer,
    Path(event_id): Path<EventId>,
) -> ApiResult<Redirect> {
    events::close_event(&state, user.id, event_id).await?;
    Ok(Redirect::to(&build_event_path(event_id)))
}

async fn reopen_event(
    State(state): State<AppState>,
    Organizer(user): Organizer,
    Path(event_id): Path<EventId>,
) -> ApiResult<Redirect> {
    events::reopen_event(&state, user.id, event_id).await?;
    Ok(Redirect::to(&build_event_path(event_id)))
}

async fn confirm_roster_match(
    State(state): State<AppState>,
    Organizer(user): Organizer,
    Path(event_id): Path<EventId>,
    Form(input): Form<RosterMatchInput>,
) -> ApiResult<Redirect> {
    participants::set_roster_entry(
        &state,
        user.id,
        event_id,
        input.participant_id,
        Some(input.entry_id),
    )
    .await?;
    Ok(redirect_to_waiting_tab(event_id))
}

async fn dismiss_roster_match(
    State(state): State<AppState>,
    Organizer(user): Organizer,
    Path(event_id): Path<EventId>,
    Form(input): Form<RosterMatchInput>,
) -> ApiResult<Redirect> {
    let entry_ids = vec![input.entry_id];
    participants::dismiss_suggestions(&state, user.id, event_id, input.participant_id, entry_ids)
        .await?;
    Ok(redirect_to_waiting_tab(event_id))
}

fn redirect_to_waiting_tab(event_id: EventId) -> Redirect {
    Redirect::to(&format!("{}?tab=waiting#tabs", build_event_path(event_id)))
}
