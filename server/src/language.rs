//! The language of pages, mail and exports, chosen by `Accept-Language`.

use std::convert::Infallible;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderMap, header};

/// Portuguese unless the client prefers English to it.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub enum Language {
    English,
    #[default]
    Portuguese,
}

impl Language {
    /// The BCP 47 tag, which is also the locale's name in `locales/`.
    pub fn tag(self) -> &'static str {
        match self {
            Self::English => "en",
            Self::Portuguese => "pt-BR",
        }
    }

    pub fn from_headers(headers: &HeaderMap) -> Self {
        headers
            .get(header::ACCEPT_LANGUAGE)
            .and_then(|value| value.to_str().ok())
            .map(Self::from_accept_language)
            .unwrap_or_default()
    }

    fn from_accept_language(accept_language: &str) -> Self {
        accept_language
            .split(',')
            .filter_map(parse_language_range)
            .filter(|(_, weight)| *weight > 0.0)
            .reduce(|best, next| if next.1 > best.1 { next } else { best })
            .map(|(language, _)| language)
            .unwrap_or_default()
    }
}

/// Parses one entry such as `pt-BR;q=0.8` into a supported language and its weight.
fn parse_language_range(range: &str) -> Option<(Language, f32)> {
    let (tag, weight) = match range.split_once(';') {
        Some((tag, parameter)) => (tag, parameter.trim().strip_prefix("q=")?.parse().ok()?),
        None => (range, 1.0),
    };
    let primary_subtag = tag.trim().split(['-', '_']).next()?;
    match primary_subtag.to_ascii_lowercase().as_str() {
        "en" => Some((Language::English, weight)),
        "pt" => Some((Language::Portuguese, weight)),
        _ => None,
    }
}

impl<S: Sync> FromRequestParts<S> for Language {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self, Infallible> {
        Ok(Self::from_headers(&parts.headers))
    }
}

#[cfg(test)]
mod tests {
    use super::Language::{self, English, Portuguese};

    #[test]
    fn selects_the_supported_language_with_the_highest_weight() {
        for (accept_language, expected) in [
            ("en-US,en;q=0.9,pt-BR;q=0.8", English),
            ("pt-BR,pt;q=0.9,en;q=0.8", Portuguese),
            ("en;q=0.4, PT-pt;q=0.7", Portuguese),
            ("ja, en;q=0.5", English),
            ("en, pt", English),
        ] {
            assert_eq!(Language::from_accept_language(accept_language), expected);
        }
    }

    #[test]
    fn defaults_to_portuguese() {
        for accept_language in ["", "*", "es-AR", "en;q=0", "en;q=high"] {
            assert_eq!(Language::from_accept_language(accept_language), Portuguese);
        }
    }
}
