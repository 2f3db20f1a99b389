//! Creating, editing, duplicating and deleting an event.

use chrono::{DateTime, Utc};
use sqlx::SqliteConnection;

use super::write::write_event;
use super::{
    Event, EventDetails, EventId, EventInput, EventRecord, EventStatus, ResponseCounts, Terms,
    queries,
};
use crate::auth::{UserId, users};
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::media::{self, MediaKey};
use crate::roster::copy_roster;
use crate::state::AppState;
use crate::websocket::ServerMessage;

const FIRST_REVISION: u32 = 1;
const FIRST_TERMS_VERSION: u32 = 1;
/// Also bounds an account's invitations and rosters, since an event has one of each.
const MAX_EVENT_COUNT_PER_ACCOUNT: u32 = 1000;
const MAX_TERMS_VERSION: u32 = 200;

/// Creates a draft. A retry with the same `id` edits that draft, so input changed since the
/// first attempt is not lost.
pub async fn create_event(
    state: &AppState,
    owner_id: UserId,
    input: EventInput,
) -> ApiResult<Event> {
    let event_id = input.id.unwrap_or_else(EventId::generate);
    let mut details = input.into_details()?;
    let now = state.clock.now();
    write_event(state, async move |connection| {
        if let Some(event) = find_retried_event(connection, owner_id, event_id).await? {
            return apply_edit(connection, event, details, FIRST_REVISION, now).await;
        }
        let invitation_key = details.invite_image_key.take();
        let mut event = insert_draft(connection, owner_id, event_id, details, now).await?;
        if invitation_key.is_some() {
            replace_invitation(connection, &event, invitation_key.as_ref(), now).await?;
            event.details.invite_image_key = invitation_key;
            queries::save_event(connection, &event).await?;
        }
        Ok(event)
    })
    .await
}

pub async fn update_event(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    input: EventInput,
) -> ApiResult<Event> {
    let revision = input
        .revision
        .ok_or_else(|| ApiError::field("revision", FieldErrorCode::Required));
    let details = input.into_details();
    let now = state.clock.now();
    write_event(state, async move |connection| {
        let event = queries::get_owned_event(connection, owner_id, event_id).await?;
        apply_edit(connection, event, details?, revision?, now).await
    })
    .await
}

/// Copies an event into a draft without date, deadline or responses.
pub async fn duplicate_event(
    state: &AppState,
    owner_id: UserId,
    source_id: EventId,
    copy_id: Option<EventId>,
) -> ApiResult<Event> {
    let copy_id = copy_id.unwrap_or_else(EventId::generate);
    let now = state.clock.now();
    write_event(state, async move |connection| {
        let source = queries::get_owned_event(connection, owner_id, source_id).await?;
        if copy_id == source_id {
            return Err(ApiError::field("id", FieldErrorCode::Duplicate));
        }
        if let Some(copy) = find_retried_event(connection, owner_id, copy_id).await? {
            return Ok(copy);
        }
        let details = EventDetails {
            date: None,
            deadline: None,
            invite_image_key: None,
            ..source.details.clone()
        };
        let mut copy = insert_draft(connection, owner_id, copy_id, details, now).await?;
        copy.roster_count = copy_roster(connection, source_id, copy_id).await?;
        if let Some(source_key) = &source.details.invite_image_key {
            let key = media::queries::copy_invitation(connection, source_key, copy_id).await?;
            copy.details.invite_image_key = Some(key);
            queries::save_event(connection, &copy).await?;
        }
        Ok(copy)
    })
    .await
}

pub async fn delete_event(state: &AppState, owner_id: UserId, event_id: EventId) -> ApiResult<()> {
    let shared_state = state.clone();
    let message = ServerMessage::EventDeleted { event_id };
    state
        .database
        .write_then(
            async move |connection| {
                let is_deleted =
                    queries::mark_event_deleted(connection, owner_id, event_id).await?;
                is_deleted.then_some(()).ok_or(ApiError::NotFound)
            },
            move |()| shared_state.hub.notify(owner_id, &message),
        )
        .await
}

/// Returns the event that an earlier request with this client-chosen id created.
async fn find_retried_event(
    connection: &mut SqliteConnection,
    owner_id: UserId,
    event_id: EventId,
) -> ApiResult<Option<EventRecord>> {
    match queries::find_event(connection, event_id).await? {
        Some(event) if event.owner_id != owner_id => {
            Err(ApiError::field("id", FieldErrorCode::Duplicate))
        }
        event => Ok(event),
    }
}

async fn insert_draft(
    connection: &mut SqliteConnection,
    owner_id: UserId,
    event_id: EventId,
    details: EventDetails,
    now: DateTime<Utc>,
) -> ApiResult<EventRecord> {
    let owner = users::get_user(connection, owner_id).await?;
    if queries::count_owned_events(connection, owner_id).await? >= MAX_EVENT_COUNT_PER_ACCOUNT {
        return Err(ApiError::field("eventCount", FieldErrorCode::LimitReached));
    }
    let event = EventRecord {
        id: event_id,
        owner_id,
        status: EventStatus::Draft,
        code: None,
        revision: FIRST_REVISION,
        terms_version: FIRST_TERMS_VERSION,
        created_at: now,
        updated_at: now,
        details,
        counts: ResponseCounts::new(0, 0, 0),
        roster_count: 0,
        organizer_name: owner.display_name,
    };
    queries::erase_event_if_deleted(connection, event_id).await?;
    queries::save_event(connection, &event).await?;
    Ok(event)
}

/// Repeating the stored details succeeds whatever `base_revision` is, so a retry is safe.
async fn apply_edit(
    connection: &mut SqliteConnection,
    mut event: EventRecord,
    details: EventDetails,
    base_revision: u32,
    now: DateTime<Utc>,
) -> ApiResult<EventRecord> {
    if details == event.details {
        return Ok(event);
    }
    if base_revision != event.revision {
        return Err(ApiError::EventModified);
    }
    if event.status != EventStatus::Draft {
        let terms = Terms::from_details(&details)?;
        if terms != Terms::from_details(&event.details)? {
            if event.terms_version >= MAX_TERMS_VERSION {
                return Err(ApiError::field(
                    "termsVersion",
                    FieldErrorCode::LimitReached,
                ));
            }
            event.terms_version += 1;
            queries::insert_terms_version(connection, event.id, event.terms_version, &terms, now)
                .await?;
        }
    }
    if details.invite_image_key != event.details.invite_image_key {
        replace_invitation(connection, &event, details.invite_image_key.as_ref(), now).await?;
    }
    event.details = details;
    event.revision += 1;
    event.updated_at = now;
    queries::save_event(connection, &event).await?;
    Ok(event)
}

/// Attaches the upload `new_key` and deletes the event's current invitation.
async fn replace_invitation(
    connection: &mut SqliteConnection,
    event: &EventRecord,
    new_key: Option<&MediaKey>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if let Some(key) = new_key
        && !media::queries::attach_invitation(connection, key, event.owner_id, event.id, now)
            .await?
    {
        return Err(ApiError::field(
            "inviteImageKey",
            FieldErrorCode::InvalidMedia,
        ));
    }
    if let Some(old_key) = &event.details.invite_image_key {
        media::queries::mark_deleted(connection, old_key).await?;
    }
    Ok(())
}
