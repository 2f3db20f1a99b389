//! Reading an organizer's own events.

use std::cmp::Ordering;

use super::{Event, EventId, EventStatus, TermsVersion, queries};
use crate::auth::UserId;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(PartialEq, Eq, PartialOrd, Ord)]
enum Section {
    Upcoming,
    Past,
    Drafts,
}

pub async fn get_event(state: &AppState, owner_id: UserId, event_id: EventId) -> ApiResult<Event> {
    let mut connection = state.database.acquire_reader().await?;
    let record = queries::get_owned_event(&mut connection, owner_id, event_id).await?;
    Ok(Event::new(
        record,
        &state.config.public_url,
        state.clock.now(),
    ))
}

/// Returns upcoming events, nearest first; past events, latest first; then drafts, most recently
/// edited first.
pub async fn list_events(state: &AppState, owner_id: UserId) -> ApiResult<Vec<Event>> {
    let mut connection = state.database.acquire_reader().await?;
    let now = state.clock.now();
    let mut events: Vec<Event> = queries::list_owned_events(&mut connection, owner_id)
        .await?
        .into_iter()
        .map(|record| Event::new(record, &state.config.public_url, now))
        .collect();
    events.sort_by(compare_events);
    Ok(events)
}

/// Returns the versions, oldest first. A draft has none.
pub async fn list_terms_versions(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
) -> ApiResult<Vec<TermsVersion>> {
    let mut connection = state.database.begin_snapshot().await?;
    queries::get_owned_event(&mut connection, owner_id, event_id).await?;
    Ok(queries::list_terms_versions(&mut connection, event_id).await?)
}

fn compare_events(left: &Event, right: &Event) -> Ordering {
    let get_start = |event: &Event| (event.record.details.date, event.record.details.start_time);
    let section = get_section(left);
    section
        .cmp(&get_section(right))
        .then_with(|| match section {
            Section::Upcoming => get_start(left).cmp(&get_start(right)),
            Section::Past => get_start(right).cmp(&get_start(left)),
            Section::Drafts => right.record.updated_at.cmp(&left.record.updated_at),
        })
}

fn get_section(event: &Event) -> Section {
    match event.record.status {
        EventStatus::Draft => Section::Drafts,
        _ if event.is_upcoming => Section::Upcoming,
        _ => Section::Past,
    }
}
