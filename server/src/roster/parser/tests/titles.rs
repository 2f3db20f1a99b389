use super::{TWO_NAMES, TWO_NAMES_WITH_CLASSES, assert_entries};

/// Asserts that each line is no entry above a list, below one, and below a table with a header.
#[track_caller]
fn assert_skipped(lines: &[&str]) {
    for line in lines {
        assert_entries(&format!("{line}\n1. Ana Souza\n2. João Lima"), &TWO_NAMES);
        assert_entries(&format!("Ana Souza\nJoão Lima\n{line}"), &TWO_NAMES);
        assert_entries(
            &format!("Nº\tNome\tTurma\n1\tAna Souza\t4A\n2\tJoão Lima\t5B\n{line}"),
            &TWO_NAMES_WITH_CLASSES,
        );
    }
}

#[test]
fn skips_a_label_with_its_value() {
    assert_skipped(&[
        "Professora: Maria",
        "Total: 30",
        "Turno: manhã",
        "Período - Manhã",
        "Coordenação pedagógica: Rita Alves",
        "Nome do professor: Maria Silva",
        "Cardápio do dia: sanduíche",
        "Tia Márcia",
        "Qtd. 30",
        "30 crianças",
    ]);
}

#[test]
fn skips_a_label_whose_value_is_in_the_next_cell() {
    assert_skipped(&[
        "Professora\tMaria Silva",
        "Escola:\tMonteiro Lobato",
        "Disciplina;Língua Portuguesa",
    ]);
}

#[test]
fn skips_the_letterhead_and_footer_of_a_report() {
    assert_skipped(&[
        "Governo do Estado de São Paulo",
        "E.M.E.F. Monteiro Lobato",
        "Ensino Fundamental I",
        "Nº Nome do aluno RA Data de nascimento Situação",
        "Impresso em 03/05/2027 às 10:32",
        "Pág. 1 de 2",
        "Assinatura ____________",
        "Sexta-feira, 14 de maio",
    ]);
}

#[test]
fn skips_the_chat_around_a_list() {
    assert_skipped(&[
        "Bom dia, pessoal!",
        "Quem vai ao zoológico?",
        "*CONFIRMADOS* ✅",
        "<Mídia oculta>",
        "Att, Helena",
    ]);
}

#[test]
fn takes_no_room_or_time_for_a_class() {
    assert_skipped(&["Sala: 12", "Saída: 8h"]);
}

#[test]
fn finds_the_class_inside_a_title() {
    for title in [
        "Escola: Monteiro Lobato Turma: 5º B Turno: Manhã",
        "Turma: 5º B Turno: Manhã",
        "5º B - Profª Helena",
        "5º B manhã",
        "Turma: 5° ANO B MANHA ANUAL",
        "Turma 5B Azul",
    ] {
        assert_entries(&format!("{title}\nJoão Lima"), &["João Lima/5º B"]);
    }
}

#[test]
fn keeps_names_that_resemble_titles() {
    let names = [
        "Marco",
        "Marco Abril",
        "Ruã Dias",
        "Ana Boa Morte",
        "Tião Sala",
        "Ema Prado",
    ];
    assert_entries(&names.join("\n"), &names);
}

#[test]
fn keeps_any_name_in_a_run_of_roll_numbers() {
    assert_entries(
        "1. Pedro Lista\n2. Tia Johnson\n3. M. Eduarda Luz\n4 M. Clara Reis",
        &[
            "Pedro Lista",
            "Tia Johnson",
            "M. Eduarda Luz",
            "M. Clara Reis",
        ],
    );
}

#[test]
fn keeps_the_names_above_the_header_of_a_later_page() {
    assert_entries(
        "31\tAna\n32\tJoão\nNº\tNome\n33\tRui",
        &["Ana", "João", "Rui"],
    );
    assert_entries(
        "Ana Souza\nJoão Lima\nNome\nRui Dias",
        &["Ana Souza", "João Lima", "Rui Dias"],
    );
}

#[test]
fn keeps_the_names_beside_a_column_of_schools_or_shifts() {
    assert_entries(
        "Escola Aurora\tAna Souza\nEscola do Sol\tJoão Lima",
        &TWO_NAMES,
    );
    assert_entries("Manhã\tAna Souza\n\tJoão Lima", &TWO_NAMES);
}

#[test]
fn keeps_the_names_after_a_label_for_children() {
    for text in [
        "Alunos: Ana Souza, João Lima",
        "Meninas: Ana Souza\nMeninos: João Lima",
        "Mãe: Marta Aluna: Ana Souza\nMãe: Rita - Aluno: João Lima",
        "Manhã - Ana Souza\nTarde - João Lima",
        "1. ALUNA: Ana Souza\n2. Nome do(a) aluno(a): João Lima",
    ] {
        assert_entries(text, &TWO_NAMES);
    }
}

#[test]
fn ignores_the_time_and_sender_of_copied_chat_messages() {
    for prefix in [
        "[03/05/2027 09:41] Helena Duarte: ",
        "[09:41, 03/05/2027] +55 11 98765-4321: ",
        "\u{200e}[5/3/27, 9:41:07\u{202f}AM] Helena: ",
        "03/05/2027 09:41 - Helena: ",
    ] {
        assert_entries(
            &format!("{prefix}1. Ana Souza\n{prefix}João Lima"),
            &TWO_NAMES,
        );
    }
}

#[test]
fn keeps_the_name_after_a_labelled_class() {
    for separator in [" - ", "\t"] {
        assert_entries(
            &format!("Turma A{separator}Ana Souza\nTurma Azul{separator}João Lima"),
            &["Ana Souza/Turma A", "João Lima/Turma Azul"],
        );
    }
}

#[test]
fn a_colon_in_another_column_makes_no_heading() {
    assert_entries("Ana Souza\tFalar com:\nJoão Lima", &TWO_NAMES);
}
