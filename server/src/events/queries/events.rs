use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use sqlx::SqliteConnection;
use sqlx::types::{Json, Text};

use crate::auth::UserId;
use crate::error::{ApiError, ApiResult};
use crate::events::{
    EventDetails, EventId, EventKind, EventRecord, EventStatus, Question, ResponseCounts, TimeOfDay,
};
use crate::media::MediaKey;
use crate::text::EventCode;

struct EventRow {
    id: EventId,
    owner_id: UserId,
    status: EventStatus,
    code: Option<EventCode>,
    revision: u32,
    terms_version: u32,
    response_count: u32,
    authorized_count: u32,
    participant_count: u32,
    roster_count: u32,
    kind: EventKind,
    title: String,
    description: String,
    date: Option<NaiveDate>,
    start_time: Option<TimeOfDay>,
    end_time: Option<TimeOfDay>,
    time_zone: Text<Tz>,
    location: String,
    transport_options: Json<Vec<String>>,
    classes: Json<Vec<String>>,
    expected_count: Option<u32>,
    deadline: Option<DateTime<Utc>>,
    invite_image_key: Option<MediaKey>,
    questions: Json<Vec<Question>>,
    created_at: DateTime<Utc>,
    updated_at: DateTime<Utc>,
    organizer_name: String,
}

impl From<EventRow> for EventRecord {
    fn from(row: EventRow) -> Self {
        Self {
            id: row.id,
            owner_id: row.owner_id,
            status: row.status,
            code: row.code,
            revision: row.revision,
            terms_version: row.terms_version,
            created_at: row.created_at,
            updated_at: row.updated_at,
            details: EventDetails {
                kind: row.kind,
                title: row.title,
                description: row.description,
                date: row.date,
                start_time: row.start_time,
                end_time: row.end_time,
                time_zone: row.time_zone.0,
                location: row.location,
                transport_options: row.transport_options.0,
                classes: row.classes.0,
                expected_count: row.expected_count,
                deadline: row.deadline,
                invite_image_key: row.invite_image_key,
                questions: row.questions.0,
            },
            counts: ResponseCounts::new(
                row.response_count,
                row.authorized_count,
                row.participant_count,
            ),
            roster_count: row.roster_count,
            organizer_name: row.organizer_name,
        }
    }
}

/// Selects an `EventRow` for each event that satisfies `$condition` and is not deleted.
macro_rules! select_events {
    ($condition:tt, $($argument:expr),+) => {
        sqlx::query_as!(
            EventRow,
            r#"SELECT id AS "id: _", owner_id AS "owner_id!: _", status AS "status: _",
                code AS "code: _", revision AS "revision: _", terms_version AS "terms_version: _",
                response_count AS "response_count: _", authorized_count AS "authorized_count: _",
                participant_count AS "participant_count: _",
                roster_count AS "roster_count: _",
                kind AS "kind: _", title, description, date AS "date: _",
                start_time AS "start_time: _", end_time AS "end_time: _",
                time_zone AS "time_zone: _", location, transport_options AS "transport_options: _",
                classes AS "classes: _", expected_count AS "expected_count: _",
                deadline AS "deadline: _", invite_image_key AS "invite_image_key: _",
                questions AS "questions: _", created_at AS "created_at: _",
                updated_at AS "updated_at: _",
                (SELECT display_name FROM users WHERE id = events.owner_id) AS "organizer_name!: _"
            FROM events WHERE owner_id IS NOT NULL AND "# + $condition,
            $($argument),+
        )
    };
}

pub async fn find_event(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> sqlx::Result<Option<EventRecord>> {
    let row = select_events!("id = ?", event_id)
        .fetch_optional(connection)
        .await?;
    Ok(row.map(EventRecord::from))
}

/// Fails with `NotFound` for another organizer's event too.
pub async fn get_owned_event(
    connection: &mut SqliteConnection,
    owner_id: UserId,
    event_id: EventId,
) -> ApiResult<EventRecord> {
    let row = select_events!("id = ? AND owner_id = ?", event_id, owner_id)
        .fetch_optional(connection)
        .await?;
    row.map(EventRecord::from).ok_or(ApiError::NotFound)
}

pub async fn find_event_by_code(
    connection: &mut SqliteConnection,
    code: &EventCode,
) -> sqlx::Result<Option<EventRecord>> {
    let row = select_events!("code = ?", code)
        .fetch_optional(connection)
        .await?;
    Ok(row.map(EventRecord::from))
}

pub async fn list_owned_events(
    connection: &mut SqliteConnection,
    owner_id: UserId,
) -> sqlx::Result<Vec<EventRecord>> {
    let rows = select_events!("owner_id = ?", owner_id)
        .fetch_all(connection)
        .await?;
    Ok(rows.into_iter().map(EventRecord::from).collect())
}

pub async fn count_owned_events(
    connection: &mut SqliteConnection,
    owner_id: UserId,
) -> sqlx::Result<u32> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count: u32" FROM events WHERE owner_id = ?"#,
        owner_id,
    )
    .fetch_one(connection)
    .await
}

/// Inserts the event, or updates its status, versions and details. Triggers write the counts.
pub async fn save_event(
    connection: &mut SqliteConnection,
    event: &EventRecord,
) -> sqlx::Result<()> {
    let details = &event.details;
    sqlx::query!(
        "INSERT INTO events (id, owner_id, created_at, status, code, revision, terms_version, kind,
            title, description, date, start_time, end_time, time_zone, location, transport_options,
            classes, expected_count, deadline, invite_image_key, questions, updated_at)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
        ON CONFLICT (id) DO UPDATE SET status = excluded.status, code = excluded.code,
            revision = excluded.revision, terms_version = excluded.terms_version,
            kind = excluded.kind, title = excluded.title, description = excluded.description,
            date = excluded.date, start_time = excluded.start_time, end_time = excluded.end_time,
            time_zone = excluded.time_zone, location = excluded.location,
            transport_options = excluded.transport_options, classes = excluded.classes,
            expected_count = excluded.expected_count, deadline = excluded.deadline,
            invite_image_key = excluded.invite_image_key, questions = excluded.questions,
            updated_at = excluded.updated_at",
        event.id,
        event.owner_id,
        event.created_at,
        event.status,
        event.code,
        event.revision,
        event.terms_version,
        details.kind,
        details.title,
        details.description,
        details.date,
        details.start_time,
        details.end_time,
        details.time_zone.name(),
        details.location,
        Json(&details.transport_options),
        Json(&details.classes),
        details.expected_count,
        details.deadline,
        details.invite_image_key,
        Json(&details.questions),
        event.updated_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
