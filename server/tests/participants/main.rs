mod consent;
mod corrections;
mod csv_export;
mod dismissed_suggestions;
mod merging;
mod notifications;
mod ownership;
mod roster;
mod roster_editing;
mod roster_matching;
mod signed_forms;
#[path = "../support/mod.rs"]
mod support;
mod waiting_list;
