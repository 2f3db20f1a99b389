//! Recognizes text that describes a list instead of naming a child.
//!
//! The word lists are normalized and separated by spaces. None may hold a given name.

use crate::text::normalize_text;

/// Labels whose value is not a child: "Professora: Helena", "Total 30".
const FIELD_WORDS: &str = "ano assinatura auxiliar cep class cnpj colegio coordenacao coordenador \
    coordenadora curso data direcao diretor diretora diretoria disciplina emissao endereco escola \
    horario local modalidade monitor monitora nivel obs observacao observacoes pag pagina periodo \
    pro prof profa professor professora professoras professores qtd qtde quantidade responsavel \
    retorno saida sala serie subtotal teacher total turma turno unidade valor";
/// Labels that children's names may follow: "Meninas: Ana, Eva".
const GROUP_WORDS: &str = "alunas alunos confirmadas confirmados criancas equipe estudantes \
    feminino manha masculino matutino meninas meninos nomes noturno onibus participantes students \
    tarde vespertino";
/// Other first words of letterheads, footers and chat messages.
const OPENING_WORDS: &str = "atencao atenciosamente att atualizado avenida bimestre boa bom centro \
    coloquem diario educacao emitido ensino exportado exported favor generated gerado governo \
    impresso instituto lembrando lembrem levar mensagem midia obrigada obrigado oi ola page pessoal \
    por quem segue seguem semestre tia tio todos trazer trimestre";
/// Abbreviations before a school's name, without their periods.
const SCHOOL_ABBREVIATIONS: &str = "ciep cmei ee eeef eeefm em emeb emef emei emeief etec";
/// Words that mark a title in any position.
const TITLE_WORDS: &str = "alunas alunos chamada colegio emef emei escola excursao list lista \
    listagem nome passeio prefeitura relacao relatorio report roster school secretaria students";
const DATE_WORDS: &str = "de feira segunda terca quarta quinta sexta sabado janeiro fevereiro marco \
    abril maio junho julho agosto setembro outubro novembro dezembro";
const NAME_PARTICLES: &str = "da das de do dos e";

pub fn is_listed(word_list: &str, word: &str) -> bool {
    word_list.split(' ').any(|item| item == word)
}

/// Whether `text` describes the list, as "Lista de chamada" and "Professora: Helena" do.
pub fn is_title(text: &str) -> bool {
    let words = split_normalized_words(text);
    let has_title_opening = words.first().is_some_and(|word| {
        [FIELD_WORDS, GROUP_WORDS, OPENING_WORDS]
            .iter()
            .any(|word_list| is_listed(word_list, word))
    });
    let first_word = text.split(' ').next().unwrap_or_default();
    has_title_opening
        || is_listed(
            SCHOOL_ABBREVIATIONS,
            &first_word.replace('.', "").to_lowercase(),
        )
        || words.iter().any(|word| is_listed(TITLE_WORDS, word))
        || is_date(&words)
        || starts_with_label(text)
}

/// "Cardápio do dia: …" does. "Ana Souza: …" and "Ana (mãe: Marta)" do not.
fn starts_with_label(text: &str) -> bool {
    text.split_once(':').is_some_and(|(label, _)| {
        !has_full_name_case(label) && !label.contains(" (") && !label.contains(" - ")
    })
}

/// Whether `cell` holds only a label, whose value is in the next cell.
pub fn is_field_label(cell: &str) -> bool {
    is_listed(FIELD_WORDS, &normalize_text(cell))
}

pub fn is_group_label(text: &str) -> bool {
    split_normalized_words(text)
        .first()
        .is_some_and(|word| is_listed(GROUP_WORDS, word))
}

/// Whether the first two words, particles aside, start in the same letter case. "Ana de Souza"
/// does, and "Horário de saída" does not.
pub fn has_full_name_case(text: &str) -> bool {
    let mut initials = text
        .split(' ')
        .filter(|word| !is_listed(NAME_PARTICLES, word))
        .filter_map(|word| {
            word.chars()
                .next()
                .filter(|initial| initial.is_alphabetic())
        });
    initials
        .next()
        .zip(initials.next())
        .is_some_and(|(first, second)| first.is_lowercase() == second.is_lowercase())
}

/// "Marco" is a month only after another word, as in "14 de março".
fn is_date(words: &[String]) -> bool {
    words.len() > 1
        && words[0] != "marco"
        && words.iter().any(|word| is_listed(DATE_WORDS, word))
        && words
            .iter()
            .all(|word| is_listed(DATE_WORDS, word) || word.parse::<u16>().is_ok())
}

pub fn split_normalized_words(text: &str) -> Vec<String> {
    normalize_text(text)
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_owned)
        .collect()
}
