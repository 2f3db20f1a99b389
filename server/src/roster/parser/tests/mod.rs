mod remarks;
mod titles;

use super::SkipReason::{Duplicate, Header, Invalid};
use super::*;

fn parse_with_classes(text: &str, classes: &[&str]) -> RosterPreview {
    let classes: Vec<String> = classes.iter().map(ToString::to_string).collect();
    parse_roster(text, &classes).unwrap()
}

fn parse_text(text: &str) -> RosterPreview {
    parse_with_classes(text, &["4A", "5º B", "Rosa"])
}

/// Formats each entry as "name" or "name/class".
fn format_entries(preview: &RosterPreview) -> Vec<String> {
    let format_entry = |entry: &PreviewEntry| match &entry.class_name {
        Some(class_name) => format!("{}/{class_name}", entry.participant_name),
        None => entry.participant_name.clone(),
    };
    preview.entries.iter().map(format_entry).collect()
}

fn list_skipped_lines(text: &str) -> Vec<(usize, SkipReason)> {
    parse_text(text)
        .skipped_lines
        .iter()
        .map(|line| (line.line_number, line.reason))
        .collect()
}

#[track_caller]
pub(super) fn assert_entries(text: &str, expected: &[&str]) {
    assert_eq!(
        format_entries(&parse_text(text)),
        expected,
        "text: {text:?}"
    );
}

const TWO_NAMES: [&str; 2] = ["Ana Souza", "João Lima"];
const TWO_NAMES_WITH_CLASSES: [&str; 2] = ["Ana Souza/4A", "João Lima/5º B"];

#[test]
fn strips_numbering_and_bullets() {
    for marker in [
        "1. ", "1) ", "01 - ", "1-", "1 ", "1.\t", "1º ", "1°\t", "Nº 1 ", "N° 1 - ", "a) ", "- ",
        "• ", "* ", "[x] ", "✅ ", "1️⃣ ",
    ] {
        assert_entries(&format!("{marker}Ana Souza\n{marker}João Lima"), &TWO_NAMES);
    }
}

#[test]
fn strips_list_punctuation_after_a_name() {
    assert_entries("Ana Souza;\nJoão Lima.", &TWO_NAMES);
    assert_entries("Ana Souza ✅\n*João Lima*,", &TWO_NAMES);
}

#[test]
fn keeps_punctuation_that_belongs_to_a_name() {
    let names = [
        "Conceição D'Ávila",
        "Ana-Clara M. Souza",
        "Pedro Alves Jr.",
        "Łucja",
        "Ana (Aninha)",
    ];
    assert_entries(&names.join("\n"), &names);
}

#[test]
fn accepts_every_line_ending_and_a_byte_order_mark() {
    for text in [
        "\u{feff}Ana Souza\r\nJoão Lima\r\n",
        "Ana Souza\rJoão Lima",
        "\n \nAna\u{a0} Souza \n\n\t\nJoão Lima",
    ] {
        assert_entries(text, &TWO_NAMES);
    }
}

#[test]
fn reads_a_class_column_in_either_order_with_any_delimiter() {
    for delimiter in ["\t", ",", ", ", ";", " | ", " - ", " "] {
        assert_entries(
            &format!("Ana Souza{delimiter}4A\nJoão Lima{delimiter}5B"),
            &TWO_NAMES_WITH_CLASSES,
        );
        assert_entries(
            &format!("4A{delimiter}Ana Souza\n5º B{delimiter}João Lima"),
            &TWO_NAMES_WITH_CLASSES,
        );
    }
}

#[test]
fn a_roll_number_is_no_part_of_the_class_after_it() {
    assert_entries(
        "1 - 4A - Ana Souza\n2. 5B João Lima",
        &TWO_NAMES_WITH_CLASSES,
    );
}

#[test]
fn reads_a_class_in_parentheses() {
    assert_entries(
        "1. Ana Souza (4A)\n2. João Lima (5º ano B)",
        &TWO_NAMES_WITH_CLASSES,
    );
}

#[test]
fn ignores_extra_columns_without_a_header() {
    assert_entries(
        "1;20231;Ana Souza;12/03/2016;F;4A;Paulo Souza\n2;20232;João Lima;2015-07-01;M;5B;marta@example.com",
        &TWO_NAMES_WITH_CLASSES,
    );
}

#[test]
fn ignores_a_date_or_phone_typed_after_the_name() {
    assert_entries(
        "Ana Souza 12/03/2016\nJoão Lima - (11) 98765-4321",
        &TWO_NAMES,
    );
}

#[test]
fn takes_the_columns_that_the_header_names() {
    assert_entries(
        "Nº,Nome da mãe,Código da turma,Turma,Nome do(a) aluno(a)\n1,Rita Souza,7,4A,Ana Souza\n2,Marta Lima,8,5B,João Lima",
        &TWO_NAMES_WITH_CLASSES,
    );
}

#[test]
fn joins_given_name_and_surname_columns() {
    assert_entries("Last name,First name\nSouza,Ana\nLima,João", &TWO_NAMES);
    assert_entries("Ana\tSouza\nJoão\tLima", &TWO_NAMES);
}

#[test]
fn joins_grade_and_section_columns() {
    assert_entries(
        "Aluno;Série;Turma\nAna Souza;4º ano;A\nJoão Lima;5;B",
        &TWO_NAMES_WITH_CLASSES,
    );
}

#[test]
fn reorders_a_surname_written_first() {
    assert_entries("Souza, Ana\nLima, João", &TWO_NAMES);
    assert_entries(
        "\"Souza, Ana\",4A\n\"Lima, João\",5B",
        &TWO_NAMES_WITH_CLASSES,
    );
}

#[test]
fn reads_quoted_cells_with_line_breaks() {
    assert_entries(
        "\"Nome\";\"Obs\"\n\"Ana Souza\";\"Asma;\nusa bombinha\"\n\"João Lima\";\"\"",
        &TWO_NAMES,
    );
}

#[test]
fn an_unclosed_quote_does_not_consume_later_lines() {
    assert_entries("\"Ana Souza\nJoão Lima", &TWO_NAMES);
}

#[test]
fn reads_names_listed_on_one_line() {
    assert_entries("Ana Souza, João Lima", &TWO_NAMES);
}

#[test]
fn skips_the_rows_above_a_header() {
    let text = "Monteiro Lobato;;\n\nNº;Nome;Turma\n1;Ana Souza;4A";
    assert_eq!(list_skipped_lines(text), [(1, Header), (3, Header)]);
}

#[test]
fn skips_titles_and_totals_without_a_header() {
    assert_entries(
        "Lista de alunos\nProfessora: Helena Duarte\nAna Souza\nJoão Lima\nTotal: 2",
        &TWO_NAMES,
    );
}

#[test]
fn skips_what_an_export_puts_above_a_table_without_a_header() {
    for first_line in [
        "sep=;",
        "```csv",
        "Attendance report",
        "Exported;2027-05-03",
        "Fonte: SED",
        "Nº;Matriculados;Turma",
    ] {
        assert_entries(
            &format!("{first_line}\nAna Souza;4A\nJoão Lima;5B"),
            &TWO_NAMES_WITH_CLASSES,
        );
    }
}

#[test]
fn a_role_column_does_not_make_every_row_a_header() {
    assert_entries(
        "Ana Souza;Aluno;4A\nJoão Lima;Aluno;5B",
        &TWO_NAMES_WITH_CLASSES,
    );
    assert_entries("Perfil;Nome\nAluno;Ana Souza\nAluno;João Lima", &TWO_NAMES);
}

#[test]
fn strips_a_label_before_each_name() {
    assert_entries("Aluna: Ana Souza\nAluno: João Lima", &TWO_NAMES);
}

#[test]
fn applies_a_class_heading_to_the_names_below_it() {
    for (first, second) in [
        ("4A", "5B"),
        ("Turma 4A:", "Turma: 5º B"),
        ("*4º ano A*", "--- 5o B ---"),
        ("Lista de chamada - 4A", "Alunos do 5º B"),
    ] {
        assert_entries(
            &format!("{first}\n1. Ana Souza\n\n{second}\n1. João Lima"),
            &TWO_NAMES_WITH_CLASSES,
        );
    }
}

#[test]
fn applies_class_headings_between_repeated_headers() {
    assert_entries(
        "Turma 4A\nNº\tNome\n1\tAna Souza\nTurma 5B\nNº\tNome\n1\tJoão Lima",
        &TWO_NAMES_WITH_CLASSES,
    );
}

#[test]
fn a_surname_that_is_also_a_class_stays_in_the_name() {
    assert_entries(
        "Ana Rosa\nJoão Lima - Rosa",
        &["Ana Rosa", "João Lima/Rosa"],
    );
}

#[test]
fn tells_numeric_classes_from_roll_numbers() {
    let preview = parse_with_classes(
        "1\tAna Souza\t2\n2\tJoão Lima\t1\n3\tRui Dias\t1",
        &["1", "2"],
    );
    assert_eq!(
        format_entries(&preview),
        ["Ana Souza/2", "João Lima/1", "Rui Dias/1"]
    );
}

#[test]
fn reports_an_unknown_class_once_under_its_first_spelling() {
    let preview = parse_text("Ana Souza;6º C\nJoão Lima;6c");
    assert_eq!(
        format_entries(&preview),
        ["Ana Souza/6º C", "João Lima/6º C"]
    );
    assert_eq!(preview.unknown_classes, ["6º C"]);
}

#[test]
fn reports_no_unknown_class_when_the_event_has_none() {
    assert!(
        parse_with_classes("Ana Souza;6C", &[])
            .unknown_classes
            .is_empty()
    );
}

#[test]
fn does_not_guess_between_classes_with_one_abbreviation() {
    let preview = parse_with_classes("Ana Souza;1A", &["1º ano A", "1ª série A"]);
    assert_eq!(preview.unknown_classes, ["1A"]);
}

#[test]
fn skips_a_repeated_name_only_in_the_same_class() {
    assert_eq!(
        list_skipped_lines("João Lima;5B\n\n joao  LIMA ;5º b\nJoão Lima;4A"),
        [(3, Duplicate)]
    );
}

#[test]
fn reports_lines_without_a_usable_name() {
    let text = format!("12/03/2016\nana@example.com\nX\n{}", "a".repeat(101));
    assert_eq!(
        list_skipped_lines(&text),
        [(1, Invalid), (2, Invalid), (3, Invalid), (4, Invalid)]
    );
}

proptest::proptest! {
    #[test]
    fn every_entry_of_arbitrary_text_has_a_storable_name(text in "[a-cÁ1-5º°Nn\u{feff}\"(),;:/. \t\r\n-]{0,80}") {
        for entry in parse_text(&text).entries {
            proptest::prop_assert!(NAME_LENGTH.contains(&entry.participant_name.chars().count()));
        }
    }
}
