use std::collections::BTreeMap;

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ConflictKind, ConsentStatus};
use crate::events::Question;
use crate::responses::{ParticipantId, ResponseId};
use crate::roster::{RosterEntry, RosterEntryId};
use crate::text::PhoneNumber;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ParticipantList {
    /// In name order.
    pub participants: Vec<Participant>,
    /// In name order.
    pub unanswered_roster_entries: Vec<RosterEntry>,
}

/// One child, from valid responses only.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Participant {
    pub id: ParticipantId,
    pub participant_name: String,
    #[schema(required)]
    pub class_name: Option<String>,
    pub consent_status: ConsentStatus,
    #[schema(required)]
    pub conflict_kind: Option<ConflictKind>,
    /// Null unless `consentStatus` is `authorized`.
    #[schema(required)]
    pub transport: Option<String>,
    pub guardians: Vec<Guardian>,
    /// Newest first.
    pub response_ids: Vec<ResponseId>,
    /// The response that the organizer selected to resolve a conflict.
    #[schema(required)]
    pub selected_response_id: Option<ResponseId>,
    /// The distinct answers to the current questions, by question id.
    #[schema(value_type = BTreeMap<String, Vec<String>>)]
    pub answers: BTreeMap<Uuid, Vec<String>>,
    /// The distinct answers to questions that have since been reworded or removed.
    pub earlier_answers: Vec<EarlierAnswer>,
    /// The date, times or location changed after the selected response, or else the newest.
    pub has_outdated_event_details: bool,
    pub has_paper_response: bool,
    /// Participants with a declining response who may be this authorized child.
    pub similar_declined_participants: Vec<ParticipantReference>,
    #[schema(required)]
    pub roster_entry_id: Option<RosterEntryId>,
    /// Near or ambiguous roster matches that await the organizer's confirmation.
    pub roster_suggestions: Vec<RosterEntry>,
}

#[derive(Serialize, ToSchema)]
pub struct Guardian {
    pub name: String,
    #[schema(required)]
    pub phone: Option<PhoneNumber>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ParticipantReference {
    pub id: ParticipantId,
    pub participant_name: String,
    #[schema(required)]
    pub class_name: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct EarlierAnswer {
    /// As the guardian saw it.
    pub question: Question,
    pub answer: String,
}
