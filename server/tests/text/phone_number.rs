use podeir_server::text::{PhoneNumber, PhoneNumberError};
use proptest::prelude::*;

use crate::{create_seeded_config, get_string, read_fixture};

const NATIONAL_NUMBER: &str = "[1-9]{2}(9[0-9]{8}|[2-5][0-9]{7})";

#[test]
fn accepted_numbers_are_stored_as_national_digits() {
    for row in read_fixture("phone.json", "accepted") {
        let phone = get_string(&row, "input").parse::<PhoneNumber>();
        let digits = phone.as_ref().map(PhoneNumber::as_str);
        assert_eq!(digits, Ok(get_string(&row, "digits")), "{row}");
    }
}

#[test]
fn refused_numbers_name_the_cause() {
    for row in read_fixture("phone.json", "refused") {
        let expected = match get_string(&row, "error") {
            "required" => PhoneNumberError::Empty,
            "missing_area_code" => PhoneNumberError::MissingAreaCode,
            "invalid_phone" => PhoneNumberError::Invalid,
            other => panic!("unknown error code {other}"),
        };
        let phone = get_string(&row, "input").parse::<PhoneNumber>();
        assert_eq!(phone, Err(expected), "{row}");
    }
}

#[test]
fn mobile_and_landline_numbers_display_as_typed() {
    for input in ["(11) 98765-4321", "(11) 3456-7890"] {
        assert_eq!(input.parse::<PhoneNumber>().unwrap().to_string(), input);
    }
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn any_dialing_prefix_is_removed(
        prefix in r"(|\+55 |55|0|0 15 |0055 |00 21 55 |\+55 0)",
        digits in NATIONAL_NUMBER,
    ) {
        let phone: PhoneNumber = format!("{prefix}{digits}").parse()?;
        prop_assert_eq!(phone.as_str(), digits);
    }

    #[test]
    fn any_accepted_input_parses_again_from_its_display_form(input in r"[+(]?[0-9]{9,14}\PC?") {
        if let Ok(phone) = input.parse::<PhoneNumber>() {
            prop_assert_eq!(phone.to_string().parse(), Ok(phone));
        }
    }
}
