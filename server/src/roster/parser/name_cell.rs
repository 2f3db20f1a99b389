//! Extracts a name from a cell that may also hold numbering, a label, a class or a remark.

use super::classes::ClassCatalog;
use super::header::{is_name_label, normalize_label};
use super::remarks::{find_remark_index, starts_segment, starts_with_status};
use super::rows::is_number;
use super::titles::is_group_label;

/// "Turma 5º ano - B" has five.
const MAX_CLASS_WORD_COUNT: usize = 5;
/// Bounds the work on one cell. A name of 100 characters has fewer words.
const MAX_WORD_COUNT: usize = 60;
const SEPARATORS: [char; 9] = ['-', '–', '—', ',', ';', ':', '|', '(', '/'];

pub struct NameCell {
    pub name: String,
    pub class_name: Option<String>,
    /// What followed the name, unless it is a status such as "pago". It may be empty.
    pub remark: String,
}

impl NameCell {
    pub fn has_surname(&self) -> bool {
        self.name
            .split(' ')
            .filter(|word| word.starts_with(char::is_alphabetic))
            .count()
            >= 2
    }
}

pub fn parse_name_cell(cell: &str, classes: &ClassCatalog) -> Option<NameCell> {
    let words = split_words(cell);
    let (words, class_name) = match split_class(&words, classes) {
        Some((words, class_name)) => (words, Some(class_name)),
        None => (words.as_slice(), None),
    };
    let text = words.join(" ");
    let words: Vec<&str> = strip_label(strip_list_marker(&text)).split(' ').collect();
    let (name_words, remark_words) = words.split_at(find_remark_index(&words));
    let name = name_words.join(" ");
    if name.contains('@') || name.contains("://") {
        return None;
    }
    let name = trim_name(&name);
    let letter_count = name
        .chars()
        .filter(|character| character.is_alphabetic())
        .count();
    let remark = if starts_with_status(remark_words) {
        String::new()
    } else {
        remark_words.join(" ")
    };
    (letter_count >= 2).then(|| NameCell {
        name: name.to_owned(),
        class_name,
        remark: trim_punctuation(&remark).to_owned(),
    })
}

/// Returns the class in a title, as in "Lista de chamada - 5º B" and "Turma: 5º B Turno: Manhã".
pub fn find_title_class(text: &str, classes: &ClassCatalog) -> Option<String> {
    split_class(&split_words(text), classes).map(|(_, class_name)| class_name)
}

/// Omits a leading roll number that would read as part of a class: "3. M. Eduarda", "3 - 5B".
fn split_words(text: &str) -> Vec<&str> {
    let words: Vec<&str> = text.split(' ').take(MAX_WORD_COUNT).collect();
    let marker_word_count = match words[..] {
        [number, ..] if number.strip_suffix(['.', ')']).is_some_and(is_number) => 1,
        [number, "-", next, ..] if is_number(number) && next.starts_with(char::is_numeric) => 2,
        _ => 0,
    };
    words[marker_word_count..].to_vec()
}

/// Returns the words on the name's side of the class, and the class.
fn split_class<'a>(
    words: &'a [&'a str],
    classes: &ClassCatalog,
) -> Option<(&'a [&'a str], String)> {
    let is_segment_end = |&end: &usize| {
        end == words.len() || starts_segment(words, end) || words[end].ends_with(':')
    };
    (1..=words.len())
        .rev()
        .filter(is_segment_end)
        .find_map(|end| split_trailing_class(&words[..end], classes))
        .or_else(|| split_leading_class(words, classes))
}

/// Removes the punctuation around a class name and a leading "Turma:".
pub fn trim_class(text: &str) -> &str {
    let text = trim_punctuation(text);
    trim_punctuation(
        text.split_once(':')
            .map_or(text, |(_, class_name)| class_name),
    )
}

fn trim_punctuation(text: &str) -> &str {
    text.trim_matches(|character: char| !character.is_alphanumeric() && character != '°')
}

/// A class without a digit needs a separator before it, so that "Ana Rosa" keeps her surname in
/// an event with a class named "Rosa".
fn split_trailing_class<'a>(
    words: &'a [&'a str],
    classes: &ClassCatalog,
) -> Option<(&'a [&'a str], String)> {
    (words.len().saturating_sub(MAX_CLASS_WORD_COUNT).max(1)..words.len()).find_map(|index| {
        let (name_words, class_words) = words.split_at(index);
        let is_separated =
            words[index - 1].ends_with(SEPARATORS) || words[index].starts_with(SEPARATORS);
        let has_name = name_words
            .iter()
            .any(|word| word.contains(char::is_alphabetic));
        let class_name = read_class(class_words, is_separated, classes)?;
        has_name.then_some((name_words, class_name))
    })
}

fn split_leading_class<'a>(
    words: &'a [&'a str],
    classes: &ClassCatalog,
) -> Option<(&'a [&'a str], String)> {
    (1..words.len().min(MAX_CLASS_WORD_COUNT + 1))
        .rev()
        .find_map(|index| {
            let (class_words, name_words) = words.split_at(index);
            let class_name =
                read_class(class_words, words[index - 1].ends_with(SEPARATORS), classes)?;
            // "3 M. Eduarda" is a roll number and an initial.
            let is_initial = words[index - 1].ends_with('.') && is_number(words[0]);
            (!is_list_marker(&class_name) && !is_initial).then_some((name_words, class_name))
        })
}

fn read_class(words: &[&str], is_separated: bool, classes: &ClassCatalog) -> Option<String> {
    let text = words.join(" ");
    let has_digit = text.contains(|character: char| character.is_ascii_digit());
    ((is_separated || has_digit) && classes.is_class(&text)).then(|| trim_class(&text).to_owned())
}

/// "1º" before a name numbers the line; it is not the first grade.
pub fn is_list_marker(text: &str) -> bool {
    strip_list_marker(text).is_empty()
}

/// Removes bullets, check boxes, emoji and numbering such as "1.", "01 -", "a)" and "Nº 3".
fn strip_list_marker(text: &str) -> &str {
    const LETTER_MARKERS: [&str; 8] = ["[x]", "(x)", "[X]", "(X)", "Nº", "nº", "N°", "n°"];
    let text = LETTER_MARKERS
        .iter()
        .find_map(|marker| text.strip_prefix(marker))
        .unwrap_or(text);
    let text = match text.as_bytes() {
        [letter, b')', ..] if letter.is_ascii_alphabetic() => &text[2..],
        _ => text,
    };
    text.trim_start_matches(|character: char| {
        !character.is_alphabetic() || matches!(character, 'º' | 'ª')
    })
}

/// Removes a label such as "Aluno(a):", "Manhã -" or "Mãe: Marta Aluno:" when a name follows it.
fn strip_label(text: &str) -> &str {
    let is_name_label = |label: &str| is_name_label(&normalize_label(label));
    let first_label = text
        .split_once(':')
        .or_else(|| text.split_once(" - "))
        .filter(|(label, _)| is_name_label(label) || is_group_label(label));
    let later_label = text.rsplit_once(':').filter(|(start, _)| {
        start.contains(':') && start.rsplit(' ').next().is_some_and(is_name_label)
    });
    first_label
        .or(later_label)
        .map(|(_, rest)| strip_list_marker(rest))
        .filter(|name| !name.is_empty())
        .unwrap_or(text)
}

/// Removes trailing punctuation and emoji, but not the period of "Jr." or a closing parenthesis.
fn trim_name(name: &str) -> &str {
    let is_part_of_name = |character: char| {
        character.is_alphanumeric() || matches!(character, ')' | '.' | '\u{300}'..='\u{36f}')
    };
    let name = name.trim_end_matches(|character| !is_part_of_name(character));
    let last_word_length = name
        .rsplit(' ')
        .next()
        .map_or(0, |word| word.chars().count());
    if last_word_length > "Jr.".len() {
        name.trim_end_matches('.')
    } else {
        name
    }
}
