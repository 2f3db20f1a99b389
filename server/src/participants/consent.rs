//! Derives one child's consent from the valid responses about that child.

use serde::Serialize;
use utoipa::ToSchema;

use crate::text::normalize_text;

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ConsentStatus {
    Authorized,
    Declined,
    Conflict,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ConflictKind {
    /// One response authorizes and another declines.
    Answer,
    /// Every response authorizes, and they differ in transport.
    Transport,
}

#[derive(Debug, PartialEq)]
pub enum Consent<'a> {
    Authorized { transport: Option<&'a str> },
    Declined,
    Conflict(ConflictKind),
}

impl<'a> Consent<'a> {
    pub fn from_answer(authorized: bool, transport: Option<&'a str>) -> Self {
        if authorized {
            Self::Authorized { transport }
        } else {
            Self::Declined
        }
    }

    /// Neither side overrides the other. A response without transport, signed before the event
    /// had options, agrees with any transport.
    pub fn combine(self, other: Self) -> Self {
        match (self, other) {
            (Self::Declined, Self::Declined) => Self::Declined,
            (Self::Declined | Self::Conflict(ConflictKind::Answer), _)
            | (_, Self::Declined | Self::Conflict(ConflictKind::Answer)) => {
                Self::Conflict(ConflictKind::Answer)
            }
            (Self::Authorized { transport: left }, Self::Authorized { transport: right })
                if left
                    .zip(right)
                    .is_none_or(|(left, right)| normalize_text(left) == normalize_text(right)) =>
            {
                Self::Authorized {
                    transport: left.or(right),
                }
            }
            _ => Self::Conflict(ConflictKind::Transport),
        }
    }

    pub fn get_status(&self) -> ConsentStatus {
        match self {
            Self::Authorized { .. } => ConsentStatus::Authorized,
            Self::Declined => ConsentStatus::Declined,
            Self::Conflict(_) => ConsentStatus::Conflict,
        }
    }

    pub fn get_conflict_kind(&self) -> Option<ConflictKind> {
        match self {
            Self::Conflict(kind) => Some(*kind),
            _ => None,
        }
    }

    pub fn get_transport(&self) -> Option<&'a str> {
        match self {
            Self::Authorized { transport } => *transport,
            _ => None,
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const BUS: Consent = Consent::Authorized {
        transport: Some("School bus"),
    };
    const CAR: Consent = Consent::Authorized {
        transport: Some("Own transport"),
    };

    #[test]
    fn a_decline_outranks_a_transport_conflict_in_any_order() {
        let expected = Consent::Conflict(ConflictKind::Answer);
        assert_eq!(BUS.combine(CAR).combine(Consent::Declined), expected);
        assert_eq!(Consent::Declined.combine(BUS).combine(CAR), expected);
    }

    #[test]
    fn a_majority_does_not_resolve_a_transport_conflict() {
        assert_eq!(
            BUS.combine(CAR).combine(BUS),
            Consent::Conflict(ConflictKind::Transport)
        );
    }

    #[test]
    fn a_response_without_transport_agrees_with_any() {
        assert_eq!(Consent::Authorized { transport: None }.combine(BUS), BUS);
    }
}
