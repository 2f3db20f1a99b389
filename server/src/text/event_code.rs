use std::collections::HashSet;
use std::fmt;
use std::str::FromStr;

use serde::Serialize;
use utoipa::ToSchema;

use super::normalization::is_invisible;

/// Upper-case letters and digits, without 0, O, 1 and I.
const ALPHABET: &[u8] = b"23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const CODE_LENGTH: usize = 6;
const LINK_PATH_PREFIX: &str = "/E/";

/// The six characters that open a published event.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[sqlx(transparent)]
pub struct EventCode(String);

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
#[error("text does not contain exactly one event code")]
pub struct InvalidEventCode;

impl EventCode {
    /// Returns a random code. It mixes letters and digits, so that it never spells a word and
    /// can be told from the words of a pasted message.
    pub fn generate() -> Self {
        loop {
            let code = Self(generate_code_characters(CODE_LENGTH));
            if code.has_letters_and_digits() {
                return code;
            }
        }
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    fn from_word(word: &str) -> Option<Self> {
        let is_code =
            word.len() == CODE_LENGTH && word.bytes().all(|byte| ALPHABET.contains(&byte));
        is_code.then(|| Self(word.to_owned()))
    }

    fn has_letters_and_digits(&self) -> bool {
        self.0.bytes().any(|byte| byte.is_ascii_digit())
            && self.0.bytes().any(|byte| byte.is_ascii_alphabetic())
    }
}

/// Accepts a code in any case and spacing, a link, or a message that contains one of them.
impl FromStr for EventCode {
    type Err = InvalidEventCode;

    fn from_str(input: &str) -> Result<Self, Self::Err> {
        let text = input.replace(is_invisible, "").to_ascii_uppercase();
        if let Some(code) = Self::from_word(&split_words(&text).collect::<String>()) {
            return Ok(code);
        }
        let candidates: HashSet<Self> = if text.contains(LINK_PATH_PREFIX) {
            text.split(LINK_PATH_PREFIX)
                .skip(1)
                .filter_map(|path| Self::from_word(split_words(path).next()?))
                .collect()
        } else {
            split_words(&text)
                .filter_map(Self::from_word)
                .filter(Self::has_letters_and_digits)
                .collect()
        };
        let mut candidates = candidates.into_iter();
        match (candidates.next(), candidates.next()) {
            (Some(code), None) => Ok(code),
            _ => Err(InvalidEventCode),
        }
    }
}

impl fmt::Display for EventCode {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}

/// Returns `length` random characters of the code alphabet.
pub fn generate_code_characters(length: usize) -> String {
    (0..length)
        .map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())]))
        .collect()
}

fn split_words(text: &str) -> impl Iterator<Item = &str> {
    text.split(|character: char| !character.is_alphanumeric())
}
