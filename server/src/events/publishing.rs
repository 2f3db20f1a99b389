//! Changes of status. Repeating one changes nothing.

use anyhow::anyhow;
use sqlx::SqliteConnection;

use super::write::write_event;
use super::{Event, EventId, EventStatus, Terms, queries};
use crate::auth::UserId;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::state::AppState;
use crate::text::EventCode;

const MAX_CODE_ATTEMPTS: usize = 20;

/// Opens a draft under the first code from `generate_code` that no other event has.
pub async fn publish_event(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    generate_code: impl FnMut() -> EventCode + Send + 'static,
) -> ApiResult<Event> {
    let now = state.clock.now();
    write_event(state, async move |connection| {
        let mut event = queries::get_owned_event(connection, owner_id, event_id).await?;
        if event.status != EventStatus::Draft {
            return Ok(event);
        }
        let terms = Terms::from_details(&event.details)?;
        event.code = Some(select_unused_code(connection, generate_code).await?);
        event.status = EventStatus::Open;
        event.updated_at = now;
        queries::save_event(connection, &event).await?;
        queries::insert_terms_version(connection, event_id, event.terms_version, &terms, now)
            .await?;
        Ok(event)
    })
    .await
}

pub async fn close_event(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
) -> ApiResult<Event> {
    set_published_status(state, owner_id, event_id, EventStatus::Closed).await
}

/// A deadline that has passed still applies.
pub async fn reopen_event(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
) -> ApiResult<Event> {
    set_published_status(state, owner_id, event_id, EventStatus::Open).await
}

async fn set_published_status(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    status: EventStatus,
) -> ApiResult<Event> {
    let now = state.clock.now();
    write_event(state, async move |connection| {
        let mut event = queries::get_owned_event(connection, owner_id, event_id).await?;
        if event.status == EventStatus::Draft {
            return Err(ApiError::field("status", FieldErrorCode::InvalidState));
        }
        if event.status != status {
            event.status = status;
            event.updated_at = now;
            queries::save_event(connection, &event).await?;
        }
        Ok(event)
    })
    .await
}

async fn select_unused_code(
    connection: &mut SqliteConnection,
    mut generate_code: impl FnMut() -> EventCode,
) -> ApiResult<EventCode> {
    for _ in 0..MAX_CODE_ATTEMPTS {
        let code = generate_code();
        if queries::find_event_by_code(connection, &code)
            .await?
            .is_none()
        {
            return Ok(code);
        }
    }
    Err(anyhow!("{MAX_CODE_ATTEMPTS} generated event codes were all in use").into())
}
