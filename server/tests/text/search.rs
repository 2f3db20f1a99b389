use podeir_server::text::{
    build_participant_key, build_search_text, build_sort_key, clean_line, clean_multiline,
    matches_search, normalize_text,
};
use proptest::prelude::*;
use unicode_normalization::UnicodeNormalization;

use crate::{create_seeded_config, get_string, read_fixture};

const NAME: &str = "[A-Za-zÀ-ÖØ-Þà-öø-þ' .-]{1,30}";

#[test]
fn normalization_matches_the_fixture() {
    for row in read_fixture("search.json", "normalized") {
        let normalized = normalize_text(get_string(&row, "input"));
        assert_eq!(normalized, get_string(&row, "expected"), "{row}");
    }
}

#[test]
fn search_text_matches_the_fixture() {
    for row in read_fixture("search.json", "responses") {
        let search_text = build_search_text(
            get_string(&row, "participantName"),
            get_string(&row, "guardianName"),
            row["className"].as_str(),
        );
        assert_eq!(search_text, get_string(&row, "searchText"));
    }
}

#[test]
fn searches_find_the_expected_participants() {
    let responses = read_fixture("search.json", "responses");
    for search in read_fixture("search.json", "searches") {
        let query = get_string(&search, "query");
        let names: serde_json::Value = responses
            .iter()
            .filter(|response| matches_search(get_string(response, "searchText"), query))
            .map(|response| get_string(response, "participantName"))
            .collect();
        assert_eq!(names, search["expected"], "{query}");
    }
}

#[test]
fn participant_key_ignores_the_spelling_of_name_and_class() {
    assert_eq!(
        build_participant_key("João Lima", Some("5º B")),
        build_participant_key(" joao  LIMA ", Some("5b")),
    );
}

#[test]
fn names_sort_in_portuguese_order() {
    let mut names = ["Zeca", "Érica", "ana", "Álvaro", "Bruno"];
    names.sort_by_key(|name| build_sort_key(name));
    assert_eq!(names, ["Álvaro", "ana", "Bruno", "Érica", "Zeca"]);
}

#[test]
fn classes_sort_by_number() {
    assert!(build_sort_key("9º A") < build_sort_key("10º A"));
}

#[test]
fn a_cleaned_line_has_single_spaces_and_no_control_characters() {
    assert_eq!(clean_line(" Joa\u{303}o\0 \n\u{202e}Lima "), "João Lima");
}

#[test]
fn a_line_of_invisible_characters_is_empty() {
    assert_eq!(clean_line("\u{200b} \u{3164}"), "");
}

#[test]
fn cleaned_multiline_text_keeps_line_breaks_emoji_and_markup() {
    let text = clean_multiline("Levar:\r\n\r\n👨‍👩‍👧 <b>&\n");
    assert_eq!(text, "Levar:\n\n👨‍👩‍👧 <b>&");
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn normalization_is_idempotent(input in r"\PC{0,40}") {
        let normalized = normalize_text(&input);
        prop_assert_eq!(normalize_text(&normalized), normalized);
    }

    #[test]
    fn a_name_is_found_in_upper_case_and_decomposed(participant in NAME, guardian in NAME) {
        let search_text = build_search_text(&participant, &guardian, None);
        let query: String = format!("{guardian} {participant}").to_uppercase().nfd().collect();
        prop_assert!(matches_search(&search_text, &query));
    }
}
