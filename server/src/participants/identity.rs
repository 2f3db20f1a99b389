//! A child's name and class in the form in which they are compared.

use std::collections::HashSet;

use crate::text::{normalize_class, normalize_text};

#[derive(Debug, Clone, PartialEq, Eq, Hash)]
pub struct Identity {
    pub name: String,
    /// Empty when there is no class.
    pub class: String,
}

impl Identity {
    pub fn new(participant_name: &str, class_name: Option<&str>) -> Self {
        Self {
            name: normalize_text(participant_name),
            class: class_name.map(normalize_class).unwrap_or_default(),
        }
    }
}

/// The classes that the event has now.
pub struct CurrentClasses(HashSet<String>);

impl CurrentClasses {
    pub fn new(class_names: &[String]) -> Self {
        Self(
            class_names
                .iter()
                .map(|class_name| normalize_class(class_name))
                .collect(),
        )
    }

    pub fn contains(&self, normalized_class: &str) -> bool {
        self.0.contains(normalized_class)
    }

    /// A missing class, or one since renamed or removed, may be any of the current ones.
    pub fn may_share_class(&self, left: &Identity, right: &Identity) -> bool {
        left.class == right.class || !self.contains(&left.class) || !self.contains(&right.class)
    }
}
