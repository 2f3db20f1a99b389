//! Builds the rows that the attendance, bus and waiting lists are made from.

use std::collections::HashSet;

use super::answers::RewordedQuestions;
use super::consent::Consent;
use super::event_participants::{EventParticipants, ResponseGroup, list_candidates};
use super::identity::{CurrentClasses, Identity};
use super::queries::ValidResponse;
use super::similar_declines::find_similar_declines;
use super::{Guardian, Participant, ParticipantList, ParticipantReference};
use crate::events::TermsVersion;
use crate::responses::{ResponseId, ResponseSource};
use crate::roster::{RosterEntry, sort_entries};
use crate::text::{build_sort_key, normalize_text};

struct RowContext<'a> {
    selected_response_ids: &'a HashSet<ResponseId>,
    outdated_versions: HashSet<u32>,
    reworded_questions: RewordedQuestions<'a>,
    classes: CurrentClasses,
}

pub fn build_participant_list(
    participants: &EventParticipants,
    selected_response_ids: &HashSet<ResponseId>,
    terms_versions: &[TermsVersion],
    event_classes: &[String],
) -> ParticipantList {
    let EventParticipants {
        groups,
        entries,
        entry_identities,
        matches,
    } = participants;
    let context = RowContext {
        selected_response_ids,
        outdated_versions: find_outdated_versions(terms_versions),
        reworded_questions: RewordedQuestions::new(terms_versions),
        classes: CurrentClasses::new(event_classes),
    };
    let suggestions =
        matches.suggest_entries(&list_candidates(groups), entry_identities, &context.classes);

    let mut rows = Vec::with_capacity(groups.len());
    for (index, group) in groups.iter().enumerate() {
        let mut row = build_row(group, &context);
        if let Some(entry_index) = matches.entry_indexes[index] {
            apply_roster_entry(
                &mut row,
                group,
                &entries[entry_index],
                &entry_identities[entry_index],
                &context.classes,
            );
        }
        row.roster_suggestions = suggestions[index]
            .iter()
            .map(|&index| entries[index].clone())
            .collect();
        rows.push(row);
    }
    for (authorized_index, declined_index) in
        find_similar_declines(participants, &rows, &context.classes)
    {
        let declined = &rows[declined_index];
        let reference = ParticipantReference {
            id: declined.id,
            participant_name: declined.participant_name.clone(),
            class_name: declined.class_name.clone(),
        };
        rows[authorized_index]
            .similar_declined_participants
            .push(reference);
    }
    rows.sort_by_cached_key(|row| {
        (
            build_sort_key(&row.participant_name),
            row.class_name.as_deref().map(build_sort_key),
        )
    });

    let mut unanswered_roster_entries: Vec<RosterEntry> = entries
        .iter()
        .zip(&matches.is_answered)
        .filter(|(_, is_answered)| !**is_answered)
        .map(|(entry, _)| entry.clone())
        .collect();
    sort_entries(&mut unanswered_roster_entries);
    ParticipantList {
        participants: rows,
        unanswered_roster_entries,
    }
}

/// Returns the versions whose date, times or location differ from the newest version's.
fn find_outdated_versions(terms_versions: &[TermsVersion]) -> HashSet<u32> {
    let get_details = |version: &TermsVersion| {
        let terms = &version.terms;
        (
            terms.date,
            terms.start_time,
            terms.end_time,
            normalize_text(&terms.location),
        )
    };
    let current_details = terms_versions.last().map(get_details);
    terms_versions
        .iter()
        .filter(|version| Some(get_details(version)) != current_details)
        .map(|version| version.version)
        .collect()
}

fn build_row(group: &ResponseGroup, context: &RowContext) -> Participant {
    let responses = &group.responses;
    let selected = responses
        .iter()
        .find(|response| context.selected_response_ids.contains(&response.id));
    let deciding_responses = selected.map_or(responses.as_slice(), std::slice::from_ref);
    let consent = deciding_responses
        .iter()
        .map(|response| Consent::from_answer(response.authorized, response.transport.as_deref()))
        .reduce(Consent::combine)
        .expect("a group has at least one response");
    // The most complete spelling. Among equals, `max_by_key` returns the last, which is the oldest.
    let name_index = (0..responses.len())
        .max_by_key(|&index| group.identities[index].name.len())
        .unwrap_or(0);

    let answers = context.reworded_questions.collect_answers(responses);
    Participant {
        id: group.id,
        participant_name: responses[name_index].participant_name.clone(),
        class_name: deciding_responses
            .iter()
            .chain(responses)
            .find_map(|response| response.class_name.clone()),
        consent_status: consent.get_status(),
        conflict_kind: consent.get_conflict_kind(),
        transport: consent.get_transport().map(str::to_owned),
        guardians: list_guardians(responses),
        response_ids: responses.iter().map(|response| response.id).collect(),
        selected_response_id: selected.map(|response| response.id),
        answers: answers.current,
        earlier_answers: answers.earlier,
        has_outdated_event_details: context
            .outdated_versions
            .contains(&deciding_responses[0].terms_version),
        has_paper_response: responses
            .iter()
            .any(|response| response.source == ResponseSource::Paper),
        similar_declined_participants: Vec::new(),
        roster_entry_id: None,
        roster_suggestions: Vec::new(),
    }
}

/// The roster corrects a misspelt name and a wrong class. A name that a guardian spelled the same
/// way is kept as typed, because school systems often export names in capitals without accents.
fn apply_roster_entry(
    row: &mut Participant,
    group: &ResponseGroup,
    entry: &RosterEntry,
    entry_identity: &Identity,
    classes: &CurrentClasses,
) {
    row.roster_entry_id = Some(entry.id);
    row.participant_name = match group
        .identities
        .iter()
        .rposition(|identity| identity.name == entry_identity.name)
    {
        Some(index) => group.responses[index].participant_name.clone(),
        None => entry.participant_name.clone(),
    };
    let has_entry_class = group
        .identities
        .iter()
        .all(|identity| identity.class == entry_identity.class);
    if row.class_name.is_none() || (classes.contains(&entry_identity.class) && !has_entry_class) {
        row.class_name = entry.class_name.clone();
    }
}

fn list_guardians(responses: &[ValidResponse]) -> Vec<Guardian> {
    let mut seen = HashSet::new();
    responses
        .iter()
        .filter(|response| {
            responses.len() == 1
                || seen.insert((
                    normalize_text(&response.guardian_name),
                    &response.guardian_phone,
                ))
        })
        .map(|response| Guardian {
            name: response.guardian_name.clone(),
            phone: response.guardian_phone.clone(),
        })
        .collect()
}
