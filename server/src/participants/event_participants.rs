//! An event's valid responses, grouped by participant and paired with the roster.

use std::collections::HashMap;

use sqlx::SqliteConnection;

use super::identity::Identity;
use super::queries::{self, DismissedSuggestion, RosterLink, ValidResponse};
use super::roster_matching::{LinkDecision, MatchCandidate, RosterMatches, match_roster};
use crate::events::EventId;
use crate::responses::ParticipantId;
use crate::roster::{self, RosterEntry, RosterEntryId};

pub struct ResponseGroup {
    pub id: ParticipantId,
    /// Newest first, and never empty.
    pub responses: Vec<ValidResponse>,
    /// The identity of each of `responses`.
    pub identities: Vec<Identity>,
    decision: LinkDecision,
    dismissed_entry_indexes: Vec<usize>,
}

pub struct EventParticipants {
    pub groups: Vec<ResponseGroup>,
    pub entries: Vec<RosterEntry>,
    /// The identity of each of `entries`.
    pub entry_identities: Vec<Identity>,
    pub matches: RosterMatches,
}

impl EventParticipants {
    pub async fn load(connection: &mut SqliteConnection, event_id: EventId) -> sqlx::Result<Self> {
        let responses = queries::list_valid_responses(connection, event_id).await?;
        let entries = roster::queries::list_entries(connection, event_id).await?;
        let links = queries::list_roster_links(connection, event_id).await?;
        let dismissals = queries::list_dismissed_suggestions(connection, event_id).await?;

        let entry_indexes: HashMap<RosterEntryId, usize> = entries
            .iter()
            .enumerate()
            .map(|(index, entry)| (entry.id, index))
            .collect();
        let groups = group_responses(
            responses,
            &build_decisions(&links, &entry_indexes),
            group_dismissals(&dismissals, &entry_indexes),
        );
        let entry_identities: Vec<Identity> = entries
            .iter()
            .map(|entry| Identity::new(&entry.participant_name, entry.class_name.as_deref()))
            .collect();
        let matches = match_roster(&list_candidates(&groups), &entry_identities);
        Ok(Self {
            groups,
            entries,
            entry_identities,
            matches,
        })
    }

    pub fn find_group_index(&self, participant_id: ParticipantId) -> Option<usize> {
        self.groups
            .iter()
            .position(|group| group.id == participant_id)
    }

    /// Returns every name and class that the child is known by, that of its roster entry included.
    pub fn iter_identities(&self, group_index: usize) -> impl Iterator<Item = &Identity> {
        let typed_identities = &self.groups[group_index].identities;
        let entry_identity = self.matches.entry_indexes[group_index]
            .map(|entry_index| &self.entry_identities[entry_index])
            .filter(|identity| !typed_identities.contains(identity));
        typed_identities.iter().chain(entry_identity)
    }

    pub fn find_entry_index(&self, entry_id: RosterEntryId) -> Option<usize> {
        self.entries.iter().position(|entry| entry.id == entry_id)
    }

    /// Returns the participant that is matched or linked to the entry.
    pub fn find_entry_participant(&self, entry_index: usize) -> Option<ParticipantId> {
        let group_index = self
            .matches
            .entry_indexes
            .iter()
            .position(|&index| index == Some(entry_index))?;
        Some(self.groups[group_index].id)
    }
}

pub fn list_candidates(groups: &[ResponseGroup]) -> Vec<MatchCandidate<'_>> {
    groups
        .iter()
        .map(|group| MatchCandidate {
            identities: &group.identities,
            decision: group.decision,
            dismissed_entry_indexes: &group.dismissed_entry_indexes,
        })
        .collect()
}

fn build_decisions(
    links: &[RosterLink],
    entry_indexes: &HashMap<RosterEntryId, usize>,
) -> HashMap<ParticipantId, LinkDecision> {
    let build_decision = |link: &RosterLink| match link.roster_entry_id {
        Some(entry_id) => LinkDecision::Linked {
            entry_index: entry_indexes[&entry_id],
        },
        None => LinkDecision::Unlinked,
    };
    links
        .iter()
        .map(|link| (link.participant_id, build_decision(link)))
        .collect()
}

/// Returns the indexes of each participant's dismissed entries.
fn group_dismissals(
    dismissals: &[DismissedSuggestion],
    entry_indexes: &HashMap<RosterEntryId, usize>,
) -> HashMap<ParticipantId, Vec<usize>> {
    let mut groups: HashMap<ParticipantId, Vec<usize>> = HashMap::new();
    for dismissal in dismissals {
        groups
            .entry(dismissal.participant_id)
            .or_default()
            .push(entry_indexes[&dismissal.roster_entry_id]);
    }
    groups
}

fn group_responses(
    responses: Vec<ValidResponse>,
    decisions: &HashMap<ParticipantId, LinkDecision>,
    mut dismissals: HashMap<ParticipantId, Vec<usize>>,
) -> Vec<ResponseGroup> {
    let mut groups = Vec::new();
    let mut group_indexes = HashMap::new();
    for response in responses {
        let id = response.participant_id;
        let index = *group_indexes.entry(id).or_insert_with(|| {
            groups.push(ResponseGroup {
                id,
                responses: Vec::with_capacity(1),
                identities: Vec::with_capacity(1),
                decision: decisions
                    .get(&id)
                    .copied()
                    .unwrap_or(LinkDecision::Undecided),
                dismissed_entry_indexes: dismissals.remove(&id).unwrap_or_default(),
            });
            groups.len() - 1
        });
        groups[index].identities.push(Identity::new(
            &response.participant_name,
            response.class_name.as_deref(),
        ));
        groups[index].responses.push(response);
    }
    groups
}
