//! Finds where a name ends and a remark starts: "Ana Souza - pago", "Ana Souza 12/03/2016 Ativa".

use super::titles::{has_full_name_case, is_listed, is_title};
use crate::text::normalize_text;

const DASHES: [char; 4] = ['-', '–', '—', '|'];
/// Normalized, and separated by spaces.
const STATUS_WORDS: &str = "ativa ativo autorizada autorizado confirmada confirmado cursando \
    desistente matriculada matriculado nao ok pago pagou pendente remanejada remanejado sim \
    transferida transferido vai";

/// Returns the index of the remark's first word, or the length of `words` when there is none.
///
/// Text that may name the child is no remark: most of what follows a single word, as in
/// "Ana (Aninha)", and a second full name after a dash or a colon.
pub fn find_remark_index(words: &[&str]) -> usize {
    let is_remark_start = |&index: &usize| {
        let (name, remark) = words.split_at(index);
        if !starts_segment(words, index) {
            false
        } else if starts_with_status(remark) || !remark.iter().any(|word| has_letter(word)) {
            true
        } else if index == 1 {
            false
        } else if words[index - 1].ends_with(':') {
            has_full_name_case(&name.join(" ")) && !starts_with_full_name(remark)
        } else if remark[0].starts_with(DASHES) {
            !starts_with_full_name(remark)
        } else {
            !is_inner_nickname(remark)
        }
    };
    (1..words.len())
        .find(is_remark_start)
        .unwrap_or(words.len())
}

/// Whether punctuation, a number or a status sets `words[index]` off from the words before it.
pub fn starts_segment(words: &[&str], index: usize) -> bool {
    let (word, next_word) = (words[index], words.get(index + 1).copied());
    let is_age = !has_letter(word) && next_word.is_some_and(|next| next.starts_with("anos"));
    let is_report_column = index > 1
        && matches!(word, "F" | "M" | "RA" | "RA:" | "RM" | "RM:")
        && next_word.is_some_and(is_date_or_identifier);
    let is_label = word.ends_with(':')
        && word.starts_with(char::is_lowercase)
        && has_full_name_case(&words[..index].join(" "));
    // A capitalized second word may be a surname, such as "Sim".
    let is_status = (index > 1 || word.starts_with(char::is_lowercase)) && is_status(word);
    word.starts_with(DASHES)
        || word.starts_with(['(', '[', '_', '.'])
        || words[index - 1].ends_with(':')
        || is_date_or_identifier(word)
        || is_age
        || is_report_column
        || is_label
        || is_status
}

fn is_date_or_identifier(word: &str) -> bool {
    let digit_count = word.chars().filter(char::is_ascii_digit).count();
    digit_count >= 5 || (digit_count >= 2 && word.contains('/') && !has_letter(word))
}

fn is_status(word: &str) -> bool {
    is_listed(STATUS_WORDS, &normalize_text(word))
}

pub fn starts_with_status(remark: &[&str]) -> bool {
    let first_word = remark.iter().find(|word| has_letter(word));
    first_word.is_some_and(|word| is_status(word))
}

fn starts_with_full_name(remark: &[&str]) -> bool {
    let text = remark.join(" ");
    let text = text.trim_start_matches(|character: char| !character.is_alphabetic());
    text.starts_with(char::is_uppercase) && has_full_name_case(text) && !is_title(text)
}

/// "(Duda) Souza" in "Maria Eduarda (Duda) Souza".
fn is_inner_nickname(remark: &[&str]) -> bool {
    matches!(remark, [nickname, surname, ..]
        if nickname.starts_with('(') && nickname.ends_with(')') && has_letter(nickname)
            && surname.starts_with(char::is_alphabetic) && !is_status(surname))
}

fn has_letter(word: &str) -> bool {
    word.contains(char::is_alphabetic)
}
