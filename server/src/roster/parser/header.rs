//! Recognizes column headers.

use super::rows::Row;
use crate::text::normalize_text;

const NAME_WORDS: [&str; 17] = [
    "nome",
    "aluno",
    "aluna",
    "alunoa",
    "estudante",
    "participante",
    "crianca",
    "atleta",
    "educando",
    "discente",
    "name",
    "student",
    "participant",
    "child",
    "children",
    "pupil",
    "participantname",
];
const NAME_MODIFIERS: [&str; 11] = [
    "a", "o", "s", "da", "de", "do", "of", "completo", "full", "primeiro", "first",
];
const SURNAME_HEADERS: [&str; 5] = [
    "sobrenome",
    "ultimo nome",
    "surname",
    "last name",
    "family name",
];
const CLASS_WORDS: [&str; 7] = [
    "turma",
    "classe",
    "class",
    "classname",
    "grupo",
    "group",
    "homeroom",
];
const GRADE_HEADERS: [&str; 7] = [
    "serie",
    "ano",
    "ano serie",
    "serie ano",
    "ano escolar",
    "grade",
    "year",
];

/// The column indexes that a header row declares.
pub struct Header {
    pub name_column: usize,
    pub surname_column: Option<usize>,
    pub class_column: Option<usize>,
    pub grade_column: Option<usize>,
}

pub fn parse_header(row: &Row) -> Option<Header> {
    let labels: Vec<String> = row.cells.iter().map(|cell| normalize_label(cell)).collect();
    let find_column = |is_match: fn(&str) -> bool| labels.iter().position(|label| is_match(label));
    Some(Header {
        name_column: find_column(is_name_label)?,
        surname_column: find_column(|label| SURNAME_HEADERS.contains(&label)),
        class_column: find_column(|label| {
            label.split(' ').any(|word| CLASS_WORDS.contains(&word)) && !is_identifier_label(label)
        })
        .or_else(|| find_column(|label| label == "sala")),
        grade_column: find_column(|label| GRADE_HEADERS.contains(&label)),
    })
}

pub fn normalize_label(text: &str) -> String {
    normalize_text(&text.replace(['_', '/', '(', ')', '*'], " "))
}

/// Whether the normalized `label` introduces a child's name, as "nome do aluno" does.
pub fn is_name_label(label: &str) -> bool {
    let is_in = |words: &[&str], word: &str| {
        words.contains(&word)
            || word
                .strip_suffix('s')
                .is_some_and(|singular| words.contains(&singular))
    };
    label.split(' ').any(|word| is_in(&NAME_WORDS, word))
        && label
            .split(' ')
            .all(|word| is_in(&NAME_WORDS, word) || is_in(&NAME_MODIFIERS, word))
}

/// "Código da turma" and "Nº na turma" do not hold the class name.
fn is_identifier_label(label: &str) -> bool {
    label
        .split(' ')
        .any(|word| matches!(word, "codigo" | "cod" | "id" | "n" | "numero" | "number"))
}

/// Whether `row` is a spreadsheet's delimiter hint, a code fence, or a header whose name column
/// has an unknown label.
pub fn is_table_markup(row: &Row) -> bool {
    let is_class_label = |cell: &str| CLASS_WORDS.contains(&normalize_text(cell).as_str());
    row.text.starts_with("sep=")
        || row.text.starts_with("```")
        || row.iter_filled_cells().any(is_class_label)
}
