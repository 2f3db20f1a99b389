//! Extracts a name from a cell that may also hold numbering, a class or a date.

use super::classes::ClassCatalog;

/// "Turma 5º ano - B" has five.
const MAX_CLASS_WORD_COUNT: usize = 5;
const SEPARATORS: [char; 9] = ['-', '–', '—', ',', ';', ':', '|', '(', '/'];

pub struct NameCell {
    pub name: String,
    pub class_name: Option<String>,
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
    if cell.contains('@') || cell.contains("://") {
        return None;
    }
    let mut words: Vec<&str> = cell.split(' ').collect();
    if let Some(index) = words
        .iter()
        .skip(1)
        .rposition(|word| is_date_or_identifier(word))
    {
        let is_trailing = words[index + 2..]
            .iter()
            .all(|word| !word.contains(char::is_alphabetic));
        if is_trailing {
            let name_end = words
                .iter()
                .rposition(|word| word.contains(char::is_alphabetic))?;
            words.truncate(name_end + 1);
        }
    }
    let (words, class_name) = split_trailing_class(&words, classes)
        .or_else(|| split_leading_class(&words, classes))
        .map_or((words.as_slice(), None), |(words, class_name)| {
            (words, Some(class_name))
        });
    let text = words.join(" ");
    let name = trim_name(strip_list_marker(&text));
    let letter_count = name
        .chars()
        .filter(|character| character.is_alphabetic())
        .count();
    (letter_count >= 2).then(|| NameCell {
        name: name.to_owned(),
        class_name,
    })
}

/// Returns the class that ends `text`, as in "Lista de chamada - 5º B".
pub fn find_trailing_class(text: &str, classes: &ClassCatalog) -> Option<String> {
    let words: Vec<&str> = text.split(' ').collect();
    split_trailing_class(&words, classes).map(|(_, class_name)| class_name)
}

/// Removes the punctuation around a class name and a leading "Turma:".
pub fn trim_class(text: &str) -> &str {
    fn trim(text: &str) -> &str {
        text.trim_matches(|character: char| !character.is_alphanumeric() && character != '°')
    }
    let text = trim(text);
    trim(
        text.split_once(':')
            .map_or(text, |(_, class_name)| class_name),
    )
}

fn is_date_or_identifier(word: &str) -> bool {
    let digit_count = word.chars().filter(char::is_ascii_digit).count();
    !word.contains(char::is_alphabetic)
        && (digit_count >= 6 || (digit_count >= 2 && word.contains('/')))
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
            (!is_list_marker(&class_name)).then_some((name_words, class_name))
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
    const LETTER_MARKERS: [&str; 11] = [
        "[x]", "(x)", "[X]", "(X)", "Nº", "nº", "N°", "n°", "Nome:", "Aluno:", "Aluna:",
    ];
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
