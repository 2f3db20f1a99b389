use icu_properties::props::{DefaultIgnorableCodePoint, GeneralCategory, GeneralCategoryGroup};
use icu_properties::{CodePointMapData, CodePointSetData};
use unicode_normalization::UnicodeNormalization;

const APOSTROPHES: [char; 6] = ['\'', '’', '‘', 'ʼ', '`', '´'];
const ORDINAL_MARKS: [char; 3] = ['º', '°', 'ª'];
/// Punctuation that stays literal, so that it matches nothing rather than everything.
const LITERAL_PUNCTUATION: [char; 2] = ['%', '_'];

/// Prepares a one-line value for storage: NFC, single spaces, no control characters.
/// A value with no visible character becomes empty.
pub fn clean_line(input: &str) -> String {
    let text: String = input
        .chars()
        .filter(|&character| character.is_whitespace() || !is_control(character))
        .nfc()
        .collect();
    clear_if_invisible(collapse_whitespace(&text))
}

/// Like [`clean_line`], but keeps inner spacing and line breaks, as `\n`.
pub fn clean_multiline(input: &str) -> String {
    let text: String = input
        .replace("\r\n", "\n")
        .replace('\r', "\n")
        .chars()
        .filter(|&character| matches!(character, '\n' | '\t') || !is_control(character))
        .nfc()
        .collect();
    clear_if_invisible(text.trim().to_owned())
}

/// Returns the form in which text is compared: lower case, without accents, apostrophes,
/// ordinal marks or invisible characters, and with other punctuation as single spaces.
pub fn normalize_text(input: &str) -> String {
    let folded: String = input
        .to_lowercase()
        .nfd()
        .filter(|&character| !is_ignored(character))
        .map(|character| {
            if is_separator(character) {
                ' '
            } else {
                character
            }
        })
        .collect();
    collapse_whitespace(&folded)
}

/// Returns the form in which classes are compared: `5º B` and `5b` are equal.
pub fn normalize_class(class_name: &str) -> String {
    normalize_text(class_name).replace(' ', "")
}

/// Returns a key that is equal for two spellings of the same name in the same class.
pub fn build_participant_key(participant_name: &str, class_name: Option<&str>) -> String {
    let class_key = class_name.map(normalize_class).unwrap_or_default();
    format!("{}\n{class_key}", normalize_text(participant_name))
}

/// Returns the text that [`matches_search`] searches. The class appears with and without spaces.
pub fn build_search_text(
    participant_name: &str,
    guardian_name: &str,
    class_name: Option<&str>,
) -> String {
    let class_name = class_name.unwrap_or_default();
    let mut search_text =
        normalize_text(&format!("{participant_name} {guardian_name} {class_name}"));
    if normalize_text(class_name).contains(' ') {
        search_text.push(' ');
        search_text.push_str(&normalize_class(class_name));
    }
    search_text
}

/// Returns whether every word of `query` occurs in `search_text`.
pub fn matches_search(search_text: &str, query: &str) -> bool {
    normalize_text(query)
        .split(' ')
        .all(|word| search_text.contains(word))
}

pub(super) fn is_invisible(character: char) -> bool {
    CodePointSetData::new::<DefaultIgnorableCodePoint>().contains(character)
}

/// Control characters, and the bidirectional controls that would reorder the text around a value.
fn is_control(character: char) -> bool {
    character.is_control() || matches!(character, '\u{202a}'..='\u{202e}' | '\u{2066}'..='\u{2069}')
}

fn is_ignored(character: char) -> bool {
    APOSTROPHES.contains(&character)
        || ORDINAL_MARKS.contains(&character)
        || is_invisible(character)
        || is_in_category(character, GeneralCategoryGroup::Mark)
}

fn is_separator(character: char) -> bool {
    is_in_category(character, GeneralCategoryGroup::Punctuation)
        && !LITERAL_PUNCTUATION.contains(&character)
}

fn is_in_category(character: char, group: GeneralCategoryGroup) -> bool {
    group.contains(CodePointMapData::<GeneralCategory>::new().get(character))
}

fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

fn clear_if_invisible(text: String) -> String {
    let is_blank = text
        .chars()
        .all(|character| character.is_whitespace() || is_invisible(character));
    if is_blank { String::new() } else { text }
}
