use std::fmt;
use std::str::FromStr;

use serde::Serialize;
use utoipa::ToSchema;

const COUNTRY_CODE: &str = "55";
const CARRIER_CODE_LENGTH: usize = 2;
const MAX_NATIONAL_LENGTH: usize = 11;

/// A Brazilian phone number: 10 or 11 digits, area code first.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, ToSchema, sqlx::Type)]
#[sqlx(transparent)]
pub struct PhoneNumber(String);

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum PhoneNumberError {
    #[error("phone number is empty")]
    Empty,
    #[error("phone number has no area code")]
    MissingAreaCode,
    #[error("phone number is not a Brazilian landline or mobile number")]
    Invalid,
}

impl PhoneNumber {
    /// Returns the digits. `Display` formats them as `(11) 98765-4321`.
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for PhoneNumber {
    type Err = PhoneNumberError;

    fn from_str(input: &str) -> Result<Self, Self::Err> {
        if input.trim().is_empty() {
            return Err(PhoneNumberError::Empty);
        }
        let symbols: String = input
            .chars()
            .filter(|&character| character.is_ascii_digit() || character == '+')
            .collect();
        let national = strip_country_prefix(&symbols).ok_or(PhoneNumberError::Invalid)?;
        let digits = strip_trunk_prefix(national);

        if digits.contains('+') {
            return Err(PhoneNumberError::Invalid);
        }
        match digits.as_bytes() {
            bytes if matches!(bytes.len(), 8 | 9) => Err(PhoneNumberError::MissingAreaCode),
            [b'0', ..] | [_, b'0', ..] => Err(PhoneNumberError::Invalid),
            bytes if bytes.len() == 10 => Ok(Self(digits.to_owned())),
            bytes if bytes.len() == 11 && bytes[2] == b'9' => Ok(Self(digits.to_owned())),
            _ => Err(PhoneNumberError::Invalid),
        }
    }
}

impl fmt::Display for PhoneNumber {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let (area_code, subscriber_number) = self.0.split_at(2);
        let (prefix, suffix) = subscriber_number.split_at(subscriber_number.len() - 4);
        write!(formatter, "({area_code}) {prefix}-{suffix}")
    }
}

/// Removes `+55`, `0055`, `00<carrier>55` or a bare `55`. Returns `None` for another country.
fn strip_country_prefix(symbols: &str) -> Option<&str> {
    if let Some(international) = symbols.strip_prefix('+') {
        return international.strip_prefix(COUNTRY_CODE);
    }
    if let Some(international) = symbols.strip_prefix("00") {
        return international.strip_prefix(COUNTRY_CODE).or_else(|| {
            international
                .get(CARRIER_CODE_LENGTH..)?
                .strip_prefix(COUNTRY_CODE)
        });
    }
    // 55 is also an area code, so it is the country's only in a number that is otherwise too long.
    if symbols.len() > MAX_NATIONAL_LENGTH {
        return Some(symbols.strip_prefix(COUNTRY_CODE).unwrap_or(symbols));
    }
    Some(symbols)
}

/// Removes `0` or `0<carrier>`.
fn strip_trunk_prefix(national: &str) -> &str {
    match national.strip_prefix('0') {
        Some(digits) if digits.len() > MAX_NATIONAL_LENGTH => &digits[CARRIER_CODE_LENGTH..],
        Some(digits) => digits,
        None => national,
    }
}
