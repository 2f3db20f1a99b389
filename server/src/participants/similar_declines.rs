//! Finds authorized children who may also have been declined under another spelling.

use super::event_participants::EventParticipants;
use super::identity::{CurrentClasses, Identity};
use super::similar_names::SimilarNameIndex;
use super::{ConflictKind, ConsentStatus, Participant};

const MAX_DECLINES_PER_PARTICIPANT: usize = 5;

/// Returns pairs of indexes into `rows`: an authorized child and a similar declined one.
pub fn find_similar_declines(
    participants: &EventParticipants,
    rows: &[Participant],
    classes: &CurrentClasses,
) -> Vec<(usize, usize)> {
    let (declined_indexes, authorized_indexes): (Vec<usize>, Vec<usize>) = (0..rows.len())
        .partition(|&index| {
            rows[index].consent_status == ConsentStatus::Declined
                || rows[index].conflict_kind == Some(ConflictKind::Answer)
        });
    let declines: Vec<(usize, &Identity)> = declined_indexes
        .into_iter()
        .flat_map(|index| {
            participants
                .iter_identities(index)
                .map(move |identity| (index, identity))
        })
        .collect();
    let name_index =
        SimilarNameIndex::new(declines.iter().map(|(_, identity)| identity.name.as_str()));

    let mut pairs = Vec::new();
    for authorized_index in authorized_indexes {
        let mut similar_indexes = Vec::new();
        for identity in participants.iter_identities(authorized_index) {
            let may_share_class =
                |index: usize| classes.may_share_class(identity, declines[index].1);
            let similar_declines = name_index.find_similar(&identity.name, may_share_class);
            similar_indexes.extend(similar_declines.into_iter().map(|index| declines[index].0));
        }
        similar_indexes.sort_unstable();
        similar_indexes.dedup();
        similar_indexes.truncate(MAX_DECLINES_PER_PARTICIPANT);
        pairs.extend(
            similar_indexes
                .into_iter()
                .map(|declined_index| (authorized_index, declined_index)),
        );
    }
    pairs
}
