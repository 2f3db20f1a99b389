//! Pairs participants with roster entries. Both are identified by their index.

use std::collections::HashMap;

use super::identity::{CurrentClasses, Identity};
use super::similar_names::SimilarNameIndex;

pub const MAX_SUGGESTION_COUNT: usize = 5;

#[derive(Clone, Copy, PartialEq)]
pub enum LinkDecision {
    Undecided,
    Linked { entry_index: usize },
    Unlinked,
}

pub struct MatchCandidate<'a> {
    /// Every spelling among the participant's valid responses.
    pub identities: &'a [Identity],
    pub decision: LinkDecision,
    /// The entries that, according to the organizer, are other children.
    pub dismissed_entry_indexes: &'a [usize],
}

impl MatchCandidate<'_> {
    fn is_dismissed(&self, entry_index: usize) -> bool {
        self.dismissed_entry_indexes.contains(&entry_index)
    }
}

pub struct RosterMatches {
    /// For each participant, its entry.
    pub entry_indexes: Vec<Option<usize>>,
    /// For each entry, whether a participant has it.
    pub is_answered: Vec<bool>,
}

/// Applies the organizer's links, then links equal names: first in the same class, then where
/// either side has no class. A pair is linked only when neither side has an alternative.
pub fn match_roster(participants: &[MatchCandidate], entries: &[Identity]) -> RosterMatches {
    let mut matches = RosterMatches {
        entry_indexes: vec![None; participants.len()],
        is_answered: vec![false; entries.len()],
    };
    for (participant_index, participant) in participants.iter().enumerate() {
        if let LinkDecision::Linked { entry_index } = participant.decision {
            matches.link(participant_index, entry_index);
        }
    }
    matches.link_unique_pairs(participants, entries, |left, right| left == right);
    matches.link_unique_pairs(participants, entries, |left, right| {
        left == right || left.is_empty() || right.is_empty()
    });
    matches
}

impl RosterMatches {
    fn link(&mut self, participant_index: usize, entry_index: usize) {
        self.entry_indexes[participant_index] = Some(entry_index);
        self.is_answered[entry_index] = true;
    }

    fn link_unique_pairs(
        &mut self,
        participants: &[MatchCandidate],
        entries: &[Identity],
        is_class_match: fn(&str, &str) -> bool,
    ) {
        let mut unanswered_by_name: HashMap<&str, Vec<usize>> = HashMap::new();
        for (index, entry) in entries
            .iter()
            .enumerate()
            .filter(|(index, _)| !self.is_answered[*index])
        {
            unanswered_by_name
                .entry(&entry.name)
                .or_default()
                .push(index);
        }

        let mut candidate_counts = vec![0; entries.len()];
        let mut pairs = Vec::new();
        for (participant_index, participant) in participants.iter().enumerate() {
            if participant.decision != LinkDecision::Undecided
                || self.entry_indexes[participant_index].is_some()
            {
                continue;
            }
            let mut fitting_entries = Vec::new();
            for identity in participant.identities {
                let namesakes = unanswered_by_name
                    .get(identity.name.as_str())
                    .into_iter()
                    .flatten()
                    .copied();
                fitting_entries.extend(
                    namesakes
                        .filter(|&index| is_class_match(&identity.class, &entries[index].class)),
                );
            }
            fitting_entries.retain(|&index| !participant.is_dismissed(index));
            fitting_entries.sort_unstable();
            fitting_entries.dedup();
            for &entry_index in &fitting_entries {
                candidate_counts[entry_index] += 1;
            }
            if let [entry_index] = fitting_entries[..] {
                pairs.push((participant_index, entry_index));
            }
        }
        for (participant_index, entry_index) in pairs {
            if candidate_counts[entry_index] == 1 {
                self.link(participant_index, entry_index);
            }
        }
    }

    /// Returns, for each participant without an entry, the entries that it may be: a near name in
    /// a class that may be the same, or the same name in any class. Unanswered entries come first.
    pub fn suggest_entries(
        &self,
        participants: &[MatchCandidate],
        entries: &[Identity],
        classes: &CurrentClasses,
    ) -> Vec<Vec<usize>> {
        let name_index = SimilarNameIndex::new(entries.iter().map(|entry| entry.name.as_str()));
        let suggest = |participant: &MatchCandidate| {
            let mut suggestions = Vec::new();
            for identity in participant.identities {
                suggestions.extend(name_index.find_similar(&identity.name, |index| {
                    let is_plausible = classes.may_share_class(identity, &entries[index])
                        || identity.name == entries[index].name;
                    is_plausible && !participant.is_dismissed(index)
                }));
            }
            suggestions.sort_unstable_by_key(|&index| (self.is_answered[index], index));
            suggestions.dedup();
            suggestions.truncate(MAX_SUGGESTION_COUNT);
            suggestions
        };
        participants
            .iter()
            .zip(&self.entry_indexes)
            .map(|(participant, entry_index)| {
                if entry_index.is_some() {
                    Vec::new()
                } else {
                    suggest(participant)
                }
            })
            .collect()
    }
}
