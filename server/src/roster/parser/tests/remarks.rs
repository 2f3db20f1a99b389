use super::{TWO_NAMES, TWO_NAMES_WITH_CLASSES, assert_entries};

#[test]
fn drops_a_remark_after_a_full_name() {
    for remark in [
        " - ok",
        " (pago)",
        ": sim",
        ":",
        " - vai no ônibus da escola",
        " não vai ao passeio",
        " (mãe: Marta)",
        " mãe: Marta",
        " - marta@example.com",
        " TRANSFERIDO",
        " 10 anos",
        " RA: 12345678",
        " ( ) sim ( ) não",
        " ........",
    ] {
        assert_entries(&format!("Ana Souza{remark}\nJoão Lima{remark}"), &TWO_NAMES);
    }
}

#[test]
fn drops_a_status_after_a_given_name() {
    assert_entries("Ana: ok\nJoão - não vai ao passeio", &["Ana", "João"]);
}

#[test]
fn reads_report_columns_that_only_spaces_separate() {
    assert_entries(
        "1 Ana Souza 000123456789-X SP 12/03/2016 4A Ativo\n2 João Lima M 01/07/2015 5B Ativo",
        &TWO_NAMES_WITH_CLASSES,
    );
}

#[test]
fn reads_a_class_before_a_remark() {
    assert_entries(
        "Ana Souza - 4A - pago\nJoão Lima - 5º B - Manhã",
        &TWO_NAMES_WITH_CLASSES,
    );
}

#[test]
fn keeps_text_that_may_name_the_child() {
    let names = [
        "Pedro (irmão da Ana)",
        "Maria Eduarda (Duda) Souza",
        "Marta Lima - João Lima",
        "Ana (mãe: Marta)",
        "Daniel Sim",
    ];
    assert_entries(&names.join("\n"), &names);
}

#[test]
fn keeps_a_remark_that_tells_namesakes_apart() {
    assert_entries(
        "Ana Clara (da Rita)\nAna Clara (da Marta)\nAna Clara (da Marta)",
        &["Ana Clara", "Ana Clara (da Marta)"],
    );
}

#[test]
fn a_status_does_not_make_a_repeated_name_another_child() {
    assert_entries("Ana Souza\nAna Souza - ok", &["Ana Souza"]);
}
