use serde::Serialize;
use utoipa::ToSchema;

use crate::events::{EventId, ResponseCounts};
use crate::responses::Response;

/// A change to one of the account's events, sent over `/ws` after its commit.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerMessage<'a> {
    #[serde(rename_all = "camelCase")]
    ResponseCreated {
        event_id: EventId,
        event_title: &'a str,
        response: &'a Response,
        counts: ResponseCounts,
    },
    /// Stored responses, participants or the roster changed.
    #[serde(rename_all = "camelCase")]
    ResponsesChanged { event_id: EventId },
    /// The event was created, edited, published, closed or reopened.
    #[serde(rename_all = "camelCase")]
    EventChanged { event_id: EventId },
    #[serde(rename_all = "camelCase")]
    EventDeleted { event_id: EventId },
}
