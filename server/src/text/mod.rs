//! Rules for text that people type: names, classes, phone numbers and event codes.
//!
//! The app implements the same rules; both test suites read `fixtures/`.

mod collation;
mod event_code;
mod normalization;
mod phone_number;

pub use collation::build_sort_key;
pub use event_code::{EventCode, InvalidEventCode, generate_code_characters};
pub use normalization::{
    build_participant_key, build_search_text, clean_line, clean_multiline, matches_search,
    normalize_class, normalize_text,
};
pub use phone_number::{PhoneNumber, PhoneNumberError};
