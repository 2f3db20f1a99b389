use sqlx::SqliteConnection;

use super::{Event, EventRecord};
use crate::database::WriteClosure;
use crate::error::ApiResult;
use crate::state::AppState;
use crate::websocket::ServerMessage;

/// Runs `closure` as one write, then notifies the owner's sockets about the event that it returns.
pub(super) async fn write_event<F>(state: &AppState, closure: F) -> ApiResult<Event>
where
    F: AsyncFnOnce(&mut SqliteConnection) -> ApiResult<EventRecord>
        + for<'c> WriteClosure<'c, EventRecord>,
{
    let shared_state = state.clone();
    let notify_owner = move |event: &EventRecord| {
        let message = ServerMessage::EventChanged { event_id: event.id };
        shared_state.hub.notify(event.owner_id, &message);
    };
    let record = state.database.write_then(closure, notify_owner).await?;
    Ok(Event::new(
        record,
        &state.config.public_url,
        state.clock.now(),
    ))
}
