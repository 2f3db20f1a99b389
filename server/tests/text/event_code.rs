use podeir_server::text::{EventCode, InvalidEventCode};
use proptest::prelude::*;

use crate::{create_seeded_config, get_string, read_fixture};

const CODE: &str = "[2-9A-HJ-NP-Z]{6}";

#[test]
fn codes_links_and_messages_give_the_code() {
    for row in read_fixture("event-code.json", "accepted") {
        let code = get_string(&row, "input").parse::<EventCode>();
        let text = code.as_ref().map(EventCode::as_str);
        assert_eq!(text, Ok(get_string(&row, "code")), "{row}");
    }
}

#[test]
fn text_without_exactly_one_code_is_refused() {
    for input in read_fixture("event-code.json", "refused") {
        let code = input.as_str().unwrap().parse::<EventCode>();
        assert_eq!(code, Err(InvalidEventCode), "{input}");
    }
}

#[test]
fn generated_codes_are_found_in_a_message_without_a_link() {
    for _ in 0..1000 {
        let code = EventCode::generate();
        assert_eq!(format!("Vamos ao PARQUE: {code}!").parse(), Ok(code));
    }
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn a_link_is_found_in_any_message(before in r"\PC{0,80}", code in CODE, after in r"\PC{0,80}") {
        let message = format!("{before} https://podeir.example/e/{code} {after}");
        prop_assert_eq!(message.parse::<EventCode>()?.to_string(), code);
    }

    #[test]
    fn case_and_spacing_are_ignored(code in CODE, index in 0..=6_usize, separator in "[ \u{a0}\u{200b}-]") {
        let mut input = code.to_lowercase();
        input.insert_str(index, &separator);
        prop_assert_eq!(input.parse::<EventCode>()?.to_string(), code);
    }
}
