use crate::error::FieldErrorCode;

/// RFC 5321's limit on a mailbox.
const MAX_EMAIL_BYTES: usize = 254;

/// A trimmed, lower-case e-mail address with a dotted domain.
#[derive(Clone, PartialEq, Eq)]
pub struct EmailAddress(lettre::Address);

impl EmailAddress {
    pub fn parse(text: &str) -> Result<Self, FieldErrorCode> {
        let text = text.trim_matches(is_padding).to_lowercase();
        if text.is_empty() {
            return Err(FieldErrorCode::Required);
        }
        if text.len() > MAX_EMAIL_BYTES {
            return Err(FieldErrorCode::TooLong);
        }
        let address: lettre::Address = text.parse().map_err(|_| FieldErrorCode::InvalidEmail)?;
        let has_top_level_domain = address
            .domain()
            .rsplit_once('.')
            .is_some_and(|(_, label)| label.starts_with(char::is_alphabetic));
        // A quoted or non-ASCII local part is valid in theory, but most relays refuse it.
        let has_plain_local_part = address.user().is_ascii() && !address.user().contains('"');
        if !has_top_level_domain || !has_plain_local_part {
            return Err(FieldErrorCode::InvalidEmail);
        }
        Ok(Self(address))
    }

    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }
}

impl From<EmailAddress> for lettre::Address {
    fn from(email: EmailAddress) -> Self {
        email.0
    }
}

/// White space, and the zero-width and direction marks that come along with pasted text.
fn is_padding(character: char) -> bool {
    character.is_whitespace()
        || matches!(character, '\u{200B}'..='\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{FEFF}')
}
