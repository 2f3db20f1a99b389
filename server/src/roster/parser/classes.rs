//! Recognizes class names and maps them to the event's spelling.

use std::collections::HashMap;

use super::titles::{is_field_label, split_normalized_words};
use crate::text::{normalize_class, normalize_text};

/// Words that teachers add or omit freely: "Turma 5º ano B" is "5B".
const LABEL_WORDS: [&str; 8] = [
    "turma", "classe", "sala", "ano", "serie", "class", "grade", "year",
];
/// Words that may follow the grade number, as shifts do: "1º EM".
const LEVEL_WORDS: [&str; 6] = ["em", "ef", "ensino", "medio", "fundamental", "periodo"];
const SHIFT_WORDS: [&str; 7] = [
    "manha",
    "tarde",
    "noite",
    "matutino",
    "vespertino",
    "integral",
    "anual",
];
/// First words of class names that need no grade number: "Jardim II".
const PRESCHOOL_WORDS: [&str; 6] = ["bercario", "maternal", "jardim", "pre", "infantil", "grupo"];

pub struct ClassCatalog<'a> {
    by_key: HashMap<String, &'a str>,
    /// `None` marks an abbreviation that two of the event's classes share.
    by_abbreviation: HashMap<String, Option<&'a str>>,
}

impl<'a> ClassCatalog<'a> {
    pub fn new(event_classes: &'a [String]) -> Self {
        let mut by_abbreviation = HashMap::new();
        for class_name in event_classes {
            by_abbreviation
                .entry(abbreviate_class(class_name).concat())
                .and_modify(|shared| *shared = None)
                .or_insert(Some(class_name.as_str()));
        }
        by_abbreviation.remove("");
        let by_key = event_classes
            .iter()
            .map(|name| (normalize_class(name), name.as_str()))
            .collect();
        Self {
            by_key,
            by_abbreviation,
        }
    }

    /// Returns the event's spelling of the class in `text`, which may add a shift to it.
    pub fn find_event_class(&self, text: &str) -> Option<&'a str> {
        if let Some(class_name) = self.by_key.get(&normalize_class(text)) {
            return Some(class_name);
        }
        let mut words = abbreviate_class(text);
        if !self.by_abbreviation.contains_key(&words.concat()) {
            words.retain(|word| !SHIFT_WORDS.contains(&word.as_str()));
        }
        *self.by_abbreviation.get(&words.concat())?
    }

    /// A bare number is never a class here, because it may be a roll number.
    pub fn is_class(&self, text: &str) -> bool {
        text.contains(|character: char| character.is_alphabetic() || character == '°')
            && (self.find_event_class(text).is_some() || has_class_form(text))
    }
}

/// Returns the normalized words of `text` without label words and typed ordinal suffixes.
fn abbreviate_class(text: &str) -> Vec<String> {
    let words = split_normalized_words(text);
    let mut abbreviation = Vec::new();
    for (index, word) in words.iter().enumerate() {
        let (number, suffix) = split_leading_number(word);
        let is_ordinal = !number.is_empty()
            && (matches!(suffix, "o" | "st" | "nd" | "rd" | "th")
                || (suffix == "a" && words.get(index + 1).is_some_and(|next| next == "serie")));
        if !number.is_empty() {
            abbreviation.push(number.to_owned());
        }
        if !suffix.is_empty() && !is_ordinal && !LABEL_WORDS.contains(&suffix) {
            abbreviation.push(suffix.to_owned());
        }
    }
    abbreviation
}

fn split_leading_number(word: &str) -> (&str, &str) {
    word.split_at(
        word.find(|character: char| !character.is_ascii_digit())
            .unwrap_or(word.len()),
    )
}

fn has_class_form(text: &str) -> bool {
    let abbreviation = abbreviate_class(text);
    let Some((first_word, other_words)) = abbreviation.split_first() else {
        return false;
    };
    let is_section = |word: &String| {
        word.chars().count() == 1
            || matches!(word.as_str(), "ii" | "iii" | "iv")
            || LEVEL_WORDS.contains(&word.as_str())
            || SHIFT_WORDS.contains(&word.as_str())
    };
    let is_room = other_words.is_empty() && normalize_text(text).starts_with("sala ");
    // "8h" is a time, and "8H" a class.
    let is_time = text
        .split(' ')
        .any(|word| split_leading_number(word).1 == "h");
    let is_grade =
        first_word.len() <= 2 && first_word.parse::<u8>().is_ok() && !is_room && !is_time;
    // "Jardim" alone is also a surname.
    let is_preschool = PRESCHOOL_WORDS.contains(&first_word.as_str())
        && (first_word != "jardim" || !other_words.is_empty());
    let is_labelled = normalize_text(text).starts_with("turma ");
    // "Turma da Mônica", but not "Turma 5B Ana" or "Turma Azul - Ana Souza".
    let is_proper_name = abbreviation.len() <= 3
        && first_word.chars().count() > 1
        && first_word.starts_with(char::is_alphabetic)
        && !text.contains(" - ")
        && !abbreviation.iter().any(|word| is_field_label(word));
    (is_labelled && is_proper_name)
        || ((is_labelled || is_grade || is_preschool) && other_words.iter().all(is_section))
}
