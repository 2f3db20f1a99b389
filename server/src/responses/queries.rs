use chrono::{DateTime, Utc};
use futures_util::stream::BoxStream;
use sqlx::SqliteConnection;

use super::{Response, ResponseId};
use crate::auth::UserId;
use crate::error::{ApiError, ApiResult};
use crate::events::{EventId, ResponseCounts};

/// What is stored with a response but never listed.
pub(super) struct ResponseMetadata {
    pub participant_key: String,
    pub receipt_token: Option<String>,
    pub request_hash: String,
    pub client_address: String,
    pub user_agent: Option<String>,
}

/// What a repeated request needs from the response that it stored.
pub(super) struct StoredRequest {
    pub request_hash: String,
    pub receipt_no: String,
    pub receipt_token: Option<String>,
    pub signed_at: DateTime<Utc>,
}

/// Selects a `Response` for each row that satisfies `$condition`.
macro_rules! select_responses {
    ($condition:tt, $($argument:expr),+) => {
        sqlx::query_as!(
            $crate::responses::Response,
            r#"SELECT id AS "id: _", event_id AS "event_id: _",
                participant_id AS "participant_id: _", guardian_name,
                guardian_phone AS "guardian_phone: _", participant_name, class_name, transport,
                authorized AS "authorized: _", answers AS "answers: _",
                signature_key AS "signature_key: _", adult_confirmed AS "adult_confirmed: _",
                signed_at AS "signed_at: _", source AS "source: _", status AS "status: _",
                void_reason, is_replaced AS "is_replaced: _", search_text, receipt_no,
                terms_version AS "terms_version: _", content_hash,
                status = 'valid' AND EXISTS (
                    SELECT 1 FROM responses AS other
                    WHERE other.participant_id = responses.participant_id
                        AND other.status = 'valid' AND other.sequence <> responses.sequence
                ) AS "possible_duplicate: _"
            FROM responses WHERE "# + $condition,
            $($argument),+
        )
    };
}

/// Returns valid and void responses, newest first.
pub async fn list_responses(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> sqlx::Result<Vec<Response>> {
    select_responses!("event_id = ? ORDER BY sequence DESC", event_id)
        .fetch_all(connection)
        .await
}

/// Like [`list_responses`], one row at a time. It yields none for another organizer's event.
pub(super) fn stream_owned_responses(
    connection: &mut SqliteConnection,
    owner_id: UserId,
    event_id: EventId,
) -> BoxStream<'_, sqlx::Result<Response>> {
    select_responses!(
        "event_id = (SELECT id FROM events WHERE id = ? AND owner_id = ?) ORDER BY sequence DESC",
        event_id,
        owner_id
    )
    .fetch(connection)
}

/// Returns at most `limit` valid responses, oldest first.
pub async fn list_valid_responses_page(
    connection: &mut SqliteConnection,
    event_id: EventId,
    offset: u32,
    limit: u32,
) -> sqlx::Result<Vec<Response>> {
    select_responses!(
        "event_id = ? AND status = 'valid' ORDER BY sequence LIMIT ? OFFSET ?",
        event_id,
        limit,
        offset
    )
    .fetch_all(connection)
    .await
}

/// Returns those of `response_ids` that are valid responses to the event, oldest first.
pub async fn list_valid_responses_by_id(
    connection: &mut SqliteConnection,
    event_id: EventId,
    response_ids: &[ResponseId],
) -> sqlx::Result<Vec<Response>> {
    // The unary plus keeps SQLite from scanning the event's index instead of looking up the ids.
    select_responses!(
        "id IN (SELECT unhex(value, '-') FROM json_each(?)) AND +event_id = ? AND status = 'valid'
        ORDER BY sequence",
        sqlx::types::Json(response_ids),
        event_id
    )
    .fetch_all(connection)
    .await
}

/// Fails with `NotFound` for a response to another organizer's event too.
pub async fn get_owned_response(
    connection: &mut SqliteConnection,
    owner_id: UserId,
    response_id: ResponseId,
) -> ApiResult<Response> {
    select_responses!(
        "id = ? AND (SELECT owner_id FROM events WHERE id = responses.event_id) = ?",
        response_id,
        owner_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}

pub(super) async fn find_response_by_receipt_token(
    connection: &mut SqliteConnection,
    receipt_token: &str,
) -> sqlx::Result<Option<Response>> {
    select_responses!("receipt_token = ?", receipt_token)
        .fetch_optional(connection)
        .await
}

pub(super) async fn find_stored_request(
    connection: &mut SqliteConnection,
    response_id: ResponseId,
) -> sqlx::Result<Option<StoredRequest>> {
    sqlx::query_as!(
        StoredRequest,
        r#"SELECT request_hash, receipt_no, receipt_token, signed_at AS "signed_at: _"
        FROM responses WHERE id = ?"#,
        response_id,
    )
    .fetch_optional(connection)
    .await
}

/// Returns the event's new counts, and whether the participant now has several valid responses.
pub(super) async fn insert_response(
    connection: &mut SqliteConnection,
    response: &Response,
    metadata: &ResponseMetadata,
) -> sqlx::Result<(ResponseCounts, bool)> {
    // The statements of one query are one round trip to the connection's thread.
    let row = sqlx::query!(
        r#"INSERT INTO responses (id, event_id, terms_version, participant_id, participant_key,
            source, guardian_name, guardian_phone, participant_name, class_name, transport,
            authorized, adult_confirmed, signature_key, signed_at, search_text, receipt_no,
            receipt_token, request_hash, content_hash, client_address, user_agent, answers)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?);
        SELECT response_count AS "response_count: u32",
            authorized_count AS "authorized_count: u32",
            participant_count AS "participant_count: u32",
            EXISTS (
                SELECT 1 FROM responses WHERE participant_id = ? AND status = 'valid'
                LIMIT 1 OFFSET 1
            ) AS "has_duplicate!: bool"
        FROM events WHERE id = ?"#,
        response.id,
        response.event_id,
        response.terms_version,
        response.participant_id,
        metadata.participant_key,
        response.source,
        response.guardian_name,
        response.guardian_phone,
        response.participant_name,
        response.class_name,
        response.transport,
        response.authorized,
        response.adult_confirmed,
        response.signature_key,
        response.signed_at,
        response.search_text,
        response.receipt_no,
        metadata.receipt_token,
        metadata.request_hash,
        response.content_hash,
        metadata.client_address,
        metadata.user_agent,
        response.answers,
        response.participant_id,
        response.event_id,
    )
    .fetch_one(connection)
    .await?;
    let counts = ResponseCounts::new(
        row.response_count,
        row.authorized_count,
        row.participant_count,
    );
    Ok((counts, row.has_duplicate))
}

pub(super) async fn count_replaced_responses(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> sqlx::Result<u32> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count: u32" FROM responses WHERE event_id = ? AND is_replaced"#,
        event_id,
    )
    .fetch_one(connection)
    .await
}

/// Counts valid and void responses.
pub(super) async fn count_stored_responses(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> sqlx::Result<u32> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count: u32" FROM responses WHERE event_id = ?"#,
        event_id,
    )
    .fetch_one(connection)
    .await
}

/// Voids a valid response. Without a `reason`, it is marked as replaced by the guardian.
pub(super) async fn void_response(
    connection: &mut SqliteConnection,
    response_id: ResponseId,
    reason: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE responses SET status = 'void', void_reason = ?1, is_replaced = ?1 IS NULL
        WHERE id = ?2 AND status = 'valid'",
        reason,
        response_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn delete_response(
    connection: &mut SqliteConnection,
    response_id: ResponseId,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM responses WHERE id = ?", response_id)
        .execute(connection)
        .await?;
    Ok(())
}
