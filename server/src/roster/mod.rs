//! The organizer's private list of expected participants.

mod input;
mod parser;
pub mod queries;
mod routes;

use std::ops::RangeInclusive;

use serde::Serialize;
use sqlx::SqliteConnection;
use utoipa::ToSchema;

pub use self::input::{RosterEntryInput, RosterInput};
use self::parser::{RosterPreview, parse_roster};
pub use self::routes::routes;
use crate::auth::UserId;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::events::EventId;
use crate::events::queries::get_owned_event;
use crate::state::AppState;
use crate::text::{build_participant_key, build_sort_key};
use crate::websocket::ServerMessage;

const MAX_ENTRY_COUNT: usize = 2000;
const NAME_LENGTH: RangeInclusive<usize> = 2..=100;
const CLASS_LENGTH: RangeInclusive<usize> = 0..=40;

crate::define_id!(RosterEntryId);

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RosterEntry {
    pub id: RosterEntryId,
    pub participant_name: String,
    #[schema(required)]
    pub class_name: Option<String>,
}

impl RosterEntry {
    fn build_key(&self) -> String {
        build_participant_key(&self.participant_name, self.class_name.as_deref())
    }
}

#[derive(Serialize, ToSchema)]
pub struct Roster {
    /// In name order.
    pub entries: Vec<RosterEntry>,
}

pub fn sort_entries(entries: &mut [RosterEntry]) {
    entries.sort_by_cached_key(|entry| {
        (
            build_sort_key(&entry.participant_name),
            entry.class_name.as_deref().map(build_sort_key),
        )
    });
}

pub async fn get_roster(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
) -> ApiResult<Roster> {
    let mut snapshot = state.database.begin_snapshot().await?;
    get_owned_event(&mut snapshot, owner_id, event_id).await?;
    let mut entries = queries::list_entries(&mut snapshot, event_id).await?;
    sort_entries(&mut entries);
    Ok(Roster { entries })
}

pub async fn replace_roster(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    input: RosterInput,
) -> ApiResult<Roster> {
    edit_roster(state, owner_id, event_id, |classes, stored_entries| {
        input.into_entries(classes, &stored_entries)
    })
    .await
}

async fn add_entries(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    input: RosterInput,
) -> ApiResult<Roster> {
    edit_roster(state, owner_id, event_id, |classes, stored_entries| {
        input.append_to(classes, stored_entries)
    })
    .await
}

async fn remove_entry(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    entry_id: RosterEntryId,
) -> ApiResult<Roster> {
    edit_roster(state, owner_id, event_id, move |_, mut entries| {
        entries.retain(|entry| entry.id != entry_id);
        Ok(entries)
    })
    .await
}

/// Stores what `edit` makes of the event's classes and stored entries. It runs inside the write
/// transaction, so concurrent edits apply one after the other.
async fn edit_roster(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    edit: impl FnOnce(&[String], Vec<RosterEntry>) -> ApiResult<Vec<RosterEntry>> + Send + 'static,
) -> ApiResult<Roster> {
    let notifier = state.clone();
    let mut entries = state
        .database
        .write_then(
            async move |connection| {
                let event = get_owned_event(connection, owner_id, event_id).await?;
                let stored_entries = queries::list_entries(connection, event_id).await?;
                let entries = edit(&event.details.classes, stored_entries)?;
                queries::replace_entries(connection, event_id, &entries).await?;
                Ok(entries)
            },
            move |_| {
                notifier
                    .hub
                    .notify(owner_id, &ServerMessage::ResponsesChanged { event_id })
            },
        )
        .await?;
    sort_entries(&mut entries);
    Ok(Roster { entries })
}

async fn preview_roster(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    text: String,
) -> ApiResult<RosterPreview> {
    let event = {
        let mut connection = state.database.acquire_reader().await?;
        get_owned_event(&mut connection, owner_id, event_id).await?
    };
    tokio::task::spawn_blocking(move || parse_roster(&text, &event.details.classes))
        .await
        .map_err(anyhow::Error::from)?
        .map_err(|_| ApiError::field("text", FieldErrorCode::TooMany))
}

/// Gives `target_id` its own copy of the entries of `source_id`, without links. Returns their count.
pub async fn copy_roster(
    connection: &mut SqliteConnection,
    source_id: EventId,
    target_id: EventId,
) -> sqlx::Result<u32> {
    let mut entries = queries::list_entries(connection, source_id).await?;
    for entry in &mut entries {
        entry.id = RosterEntryId::generate();
    }
    queries::replace_entries(connection, target_id, &entries).await?;
    Ok(entries.len() as u32)
}
