use std::collections::{HashMap, HashSet};

use serde::Deserialize;
use utoipa::ToSchema;

use super::{CLASS_LENGTH, MAX_ENTRY_COUNT, NAME_LENGTH, RosterEntry, RosterEntryId};
use crate::error::{ApiError, ApiResult, FieldErrorCode, FieldErrors};
use crate::text::{build_participant_key, clean_line, normalize_class};

#[derive(Deserialize, ToSchema)]
pub struct RosterInput {
    /// At most 2,000.
    pub entries: Vec<RosterEntryInput>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RosterEntryInput {
    /// Tells apart stored entries with the same name and class. Any other value is ignored.
    pub id: Option<RosterEntryId>,
    pub participant_name: String,
    pub class_name: Option<String>,
}

impl RosterInput {
    /// An entry with the normalized name and class of a stored one takes its id, and so its link.
    pub(super) fn into_entries(
        mut self,
        event_classes: &[String],
        stored_entries: &[RosterEntry],
    ) -> ApiResult<Vec<RosterEntry>> {
        self.clean_entries(event_classes)?;

        let requested_ids: HashSet<RosterEntryId> =
            self.entries.iter().filter_map(|entry| entry.id).collect();
        let mut unused_ids: HashMap<String, Vec<RosterEntryId>> = HashMap::new();
        for entry in stored_entries {
            unused_ids
                .entry(entry.build_key())
                .or_default()
                .push(entry.id);
        }
        // Requested ids go last, where `pop` takes them first.
        for ids in unused_ids.values_mut() {
            ids.sort_by_key(|id| requested_ids.contains(id));
        }

        let assign_id = |entry: RosterEntryInput| {
            let key = build_participant_key(&entry.participant_name, entry.class_name.as_deref());
            RosterEntry {
                id: unused_ids
                    .get_mut(&key)
                    .and_then(Vec::pop)
                    .unwrap_or_else(RosterEntryId::generate),
                participant_name: entry.participant_name,
                class_name: entry.class_name,
            }
        };
        Ok(self.entries.into_iter().map(assign_id).collect())
    }

    /// Skips the entries with the normalized name and class of a stored one, so a retry adds nothing.
    pub(super) fn append_to(
        mut self,
        event_classes: &[String],
        mut entries: Vec<RosterEntry>,
    ) -> ApiResult<Vec<RosterEntry>> {
        self.clean_entries(event_classes)?;

        let stored_keys: HashSet<String> = entries.iter().map(RosterEntry::build_key).collect();
        let added_entries = self.entries.into_iter().map(|entry| RosterEntry {
            id: RosterEntryId::generate(),
            participant_name: entry.participant_name,
            class_name: entry.class_name,
        });
        entries.extend(added_entries.filter(|entry| !stored_keys.contains(&entry.build_key())));
        check_entry_count(entries.len())?;
        Ok(entries)
    }

    fn clean_entries(&mut self, event_classes: &[String]) -> ApiResult<()> {
        check_entry_count(self.entries.len())?;
        let event_spellings: HashMap<String, &String> = event_classes
            .iter()
            .map(|name| (normalize_class(name), name))
            .collect();
        let mut errors = FieldErrors::default();
        for (index, entry) in self.entries.iter_mut().enumerate() {
            entry.participant_name = clean_line(&entry.participant_name);
            errors.check_length(
                &format!("entries.{index}.participantName"),
                &entry.participant_name,
                NAME_LENGTH,
            );

            let class_name = clean_line(entry.class_name.as_deref().unwrap_or_default());
            errors.check_length(
                &format!("entries.{index}.className"),
                &class_name,
                CLASS_LENGTH,
            );
            entry.class_name = (!class_name.is_empty()).then(|| {
                match event_spellings.get(&normalize_class(&class_name)) {
                    Some(&spelling) => spelling.clone(),
                    None => class_name,
                }
            });
        }
        errors.into_result()
    }
}

fn check_entry_count(entry_count: usize) -> ApiResult<()> {
    if entry_count > MAX_ENTRY_COUNT {
        return Err(ApiError::field("entries", FieldErrorCode::TooMany));
    }
    Ok(())
}
