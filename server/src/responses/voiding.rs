//! A response is never edited. It can be voided, and a void one erased.

use std::ops::RangeInclusive;

use super::{Response, ResponseId, ResponseStatus, queries};
use crate::auth::UserId;
use crate::error::{ApiError, ApiResult, FieldErrorCode, FieldErrors};
use crate::media;
use crate::state::AppState;
use crate::text::clean_multiline;
use crate::websocket::ServerMessage;

const REASON_LENGTH: RangeInclusive<usize> = 1..=500;

/// A response that is already void keeps its first reason.
pub async fn void_response(
    state: &AppState,
    owner_id: UserId,
    response_id: ResponseId,
    reason: &str,
) -> ApiResult<Response> {
    let reason = clean_multiline(reason);
    state
        .database
        .write_then(
            async move |connection| {
                queries::get_owned_response(connection, owner_id, response_id).await?;
                let mut errors = FieldErrors::default();
                errors.check_length("reason", &reason, REASON_LENGTH);
                errors.into_result()?;
                queries::void_response(connection, response_id, Some(&reason)).await?;
                queries::get_owned_response(connection, owner_id, response_id).await
            },
            create_change_notifier(state, owner_id),
        )
        .await
}

/// Deletes a void response. Its signature and its receipt URL stop working at once.
pub async fn erase_response(
    state: &AppState,
    owner_id: UserId,
    response_id: ResponseId,
) -> ApiResult<()> {
    state
        .database
        .write_then(
            async move |connection| {
                let response =
                    queries::get_owned_response(connection, owner_id, response_id).await?;
                if response.status != ResponseStatus::Void {
                    return Err(ApiError::field("status", FieldErrorCode::InvalidState));
                }
                queries::delete_response(connection, response_id).await?;
                if let Some(key) = &response.signature_key {
                    media::queries::mark_deleted(connection, key).await?;
                }
                Ok(response)
            },
            create_change_notifier(state, owner_id),
        )
        .await?;
    Ok(())
}

fn create_change_notifier(state: &AppState, owner_id: UserId) -> impl FnOnce(&Response) + use<> {
    let state = state.clone();
    move |response| {
        let event_id = response.event_id;
        state
            .hub
            .notify(owner_id, &ServerMessage::ResponsesChanged { event_id });
    }
}
