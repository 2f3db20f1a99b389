use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use sqlx::SqliteConnection;
use sqlx::types::{Json, Text};

use crate::events::{EventId, EventKind, Question, Terms, TermsVersion, TimeOfDay};

struct TermsVersionRow {
    version: u32,
    kind: EventKind,
    title: String,
    description: String,
    date: NaiveDate,
    start_time: TimeOfDay,
    end_time: Option<TimeOfDay>,
    time_zone: Text<Tz>,
    location: String,
    transport_options: Json<Vec<String>>,
    questions: Json<Vec<Question>>,
    created_at: DateTime<Utc>,
}

impl From<TermsVersionRow> for TermsVersion {
    fn from(row: TermsVersionRow) -> Self {
        Self {
            version: row.version,
            terms: Terms {
                kind: row.kind,
                title: row.title,
                description: row.description,
                date: row.date,
                start_time: row.start_time,
                end_time: row.end_time,
                time_zone: row.time_zone.0,
                location: row.location,
                transport_options: row.transport_options.0,
                questions: row.questions.0,
            },
            created_at: row.created_at,
        }
    }
}

/// Selects a `TermsVersionRow` for each version that satisfies `$condition`.
macro_rules! select_terms_versions {
    ($condition:tt, $($argument:expr),+) => {
        sqlx::query_as!(
            TermsVersionRow,
            r#"SELECT version AS "version: _", kind AS "kind: _", title, description,
                date AS "date: _", start_time AS "start_time: _", end_time AS "end_time: _",
                time_zone AS "time_zone: _", location, transport_options AS "transport_options: _",
                questions AS "questions: _", created_at AS "created_at: _"
            FROM terms_versions WHERE "# + $condition,
            $($argument),+
        )
    };
}

/// Returns the versions, oldest first.
pub async fn list_terms_versions(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> sqlx::Result<Vec<TermsVersion>> {
    let rows = select_terms_versions!("event_id = ? ORDER BY version", event_id)
        .fetch_all(connection)
        .await?;
    Ok(rows.into_iter().map(TermsVersion::from).collect())
}

pub async fn get_terms_version(
    connection: &mut SqliteConnection,
    event_id: EventId,
    version: u32,
) -> sqlx::Result<TermsVersion> {
    let row = select_terms_versions!("event_id = ? AND version = ?", event_id, version)
        .fetch_one(connection)
        .await?;
    Ok(row.into())
}

pub async fn insert_terms_version(
    connection: &mut SqliteConnection,
    event_id: EventId,
    version: u32,
    terms: &Terms,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO terms_versions (event_id, version, kind, title, description, date, start_time,
            end_time, time_zone, location, transport_options, questions, created_at)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)",
        event_id,
        version,
        terms.kind,
        terms.title,
        terms.description,
        terms.date,
        terms.start_time,
        terms.end_time,
        terms.time_zone.name(),
        terms.location,
        Json(&terms.transport_options),
        Json(&terms.questions),
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
