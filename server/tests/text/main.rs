//! The text rules, against the fixtures that the app's tests also read.

mod event_code;
mod phone_number;
mod search;

use proptest::test_runner::{Config, RngSeed};
use serde_json::Value;

/// Returns the array `section` of `fixtures/<file_name>`.
fn read_fixture(file_name: &str, section: &str) -> Vec<Value> {
    let path = format!("{}/../fixtures/{file_name}", env!("CARGO_MANIFEST_DIR"));
    let fixture: Value = serde_json::from_str(&std::fs::read_to_string(path).unwrap()).unwrap();
    fixture[section].as_array().unwrap().clone()
}

fn get_string<'a>(row: &'a Value, field: &str) -> &'a str {
    row[field].as_str().unwrap()
}

fn create_seeded_config() -> Config {
    Config {
        rng_seed: RngSeed::Fixed(20_270_514),
        failure_persistence: None,
        ..Config::default()
    }
}
