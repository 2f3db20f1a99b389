use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use chrono_tz::America::Sao_Paulo;
use podeir_server::auth::UserId;
use podeir_server::clock::Clock;
use podeir_server::events::{self, EventInput};
use podeir_server::media::{UploadTarget, store_upload};
use podeir_server::roster::{self, RosterEntryInput, RosterInput};
use podeir_server::state::AppState;
use podeir_server::text::EventCode;
use serde::Deserialize;

use super::invitation::draw_invitation;
use super::responses::{SeedResponse, list_students, seed_response};
use super::{CLIENT_ADDRESS, SeedClock};

/// An entry of `events.json`.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct SeedEvent {
    input: EventInput,
    /// `None` for a draft.
    code: Option<String>,
    days_until_event: i64,
    days_until_deadline: Option<i64>,
    days_since_creation: i64,
    #[serde(default)]
    is_closed: bool,
    #[serde(default)]
    has_invitation: bool,
    #[serde(default)]
    has_roster: bool,
    /// How many of the students authorize, from the top of `students.csv`.
    #[serde(default)]
    respondent_count: usize,
    #[serde(default)]
    extra_responses: Vec<SeedResponse>,
}

pub async fn seed_event(
    state: &AppState,
    clock: &SeedClock,
    owner_id: UserId,
    mut seed: SeedEvent,
) -> anyhow::Result<()> {
    let now = clock.now();
    let get_date = |days| now.with_timezone(&Sao_Paulo).date_naive() + TimeDelta::days(days);
    let created_at = now - TimeDelta::days(seed.days_since_creation);
    clock.set_override(Some(created_at));

    seed.input.date = Some(get_date(seed.days_until_event));
    seed.input.deadline = seed
        .days_until_deadline
        .map(get_date)
        .and_then(get_end_of_day);
    if seed.has_invitation {
        let target = UploadTarget::Invitation(owner_id);
        let key = store_upload(state, target, CLIENT_ADDRESS, draw_invitation()?).await?;
        seed.input.invite_image_key = Some(key);
    }
    let mut event = events::create_event(state, owner_id, seed.input)
        .await?
        .record;
    if let Some(code) = seed.code {
        let code: EventCode = code.parse()?;
        event = events::publish_event(state, owner_id, event.id, move || code.clone())
            .await?
            .record;
    }

    let mut responses = list_students()?;
    if seed.has_roster {
        let entries = responses.iter().map(|student| RosterEntryInput {
            id: None,
            participant_name: student.participant_name.clone(),
            class_name: Some(student.class_name.clone()),
        });
        let roster = RosterInput {
            entries: entries.collect(),
        };
        roster::replace_roster(state, owner_id, event.id, roster).await?;
    }
    responses.truncate(seed.respondent_count);
    for response in seed.extra_responses {
        responses.insert(response.arrival_index, response);
    }

    // Responses arrive evenly, the last one minutes ago or before the day of a past event.
    let last_signed_at =
        now + TimeDelta::days((seed.days_until_event - 1).min(0)) - TimeDelta::minutes(8);
    let interval = (last_signed_at - created_at) / responses.len().max(1) as i32;
    for (index, response) in responses.into_iter().enumerate() {
        clock.set_override(Some(clock.now() + interval));
        seed_response(state, &event, index, response).await?;
    }
    if seed.is_closed {
        events::close_event(state, owner_id, event.id).await?;
    }
    clock.set_override(None);
    Ok(())
}

fn get_end_of_day(date: NaiveDate) -> Option<DateTime<Utc>> {
    let local_time = date.and_hms_opt(23, 59, 0)?.and_local_timezone(Sao_Paulo);
    Some(local_time.single()?.to_utc())
}
