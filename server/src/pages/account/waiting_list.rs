//! Who has not answered, and who should sign again, by class.

use std::collections::{BTreeMap, HashMap};

use crate::participants::{ConsentStatus, Participant, ParticipantList};
use crate::roster::{RosterEntry, RosterEntryId};
use crate::text::{build_sort_key, normalize_class};

pub struct ClassGroup<T> {
    pub class_name: Option<String>,
    pub members: Vec<T>,
}

pub struct WaitingEntry<'a> {
    pub entry: &'a RosterEntry,
    /// A participant whose name nearly matches the entry.
    pub suggestion: Option<&'a Participant>,
}

pub fn group_unanswered(list: &ParticipantList) -> Vec<ClassGroup<WaitingEntry<'_>>> {
    let suggestions: HashMap<RosterEntryId, &Participant> = list
        .participants
        .iter()
        .flat_map(|participant| {
            participant
                .roster_suggestions
                .iter()
                .map(move |entry| (entry.id, participant))
        })
        .collect();
    group_by_class(list.unanswered_roster_entries.iter().map(|entry| {
        (
            &entry.class_name,
            WaitingEntry {
                entry,
                suggestion: suggestions.get(&entry.id).copied(),
            },
        )
    }))
}

/// A child who was declined needs no new signature.
pub fn needs_new_signature(participant: &Participant) -> bool {
    participant.has_outdated_event_details && participant.consent_status != ConsentStatus::Declined
}

pub fn group_outdated(list: &ParticipantList) -> Vec<ClassGroup<&Participant>> {
    let outdated = list
        .participants
        .iter()
        .filter(|participant| needs_new_signature(participant));
    group_by_class(outdated.map(|participant| (&participant.class_name, participant)))
}

/// Returns the groups in class order, and last those without a class.
fn group_by_class<'a, T>(
    members: impl Iterator<Item = (&'a Option<String>, T)>,
) -> Vec<ClassGroup<T>> {
    let mut groups = BTreeMap::new();
    for (class_name, member) in members {
        let sort_key = class_name
            .as_deref()
            .map(|name| build_sort_key(&normalize_class(name)));
        let group = groups.entry((class_name.is_none(), sort_key));
        group
            .or_insert_with(|| ClassGroup {
                class_name: class_name.clone(),
                members: Vec::new(),
            })
            .members
            .push(member);
    }
    groups.into_values().collect()
}
