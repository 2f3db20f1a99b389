use std::convert::Infallible;
use std::fmt::Display;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use rust_i18n::t;

use crate::language::Language;
use crate::state::AppState;

/// What `layout.html` needs. Every template holds one in a field named `page`.
#[derive(Clone)]
pub struct PageContext {
    pub language: Language,
    state: AppState,
}

impl PageContext {
    /// Returns the string of `key` from `locales/`, with its `%{placeholders}` unfilled.
    pub fn translate(&self, key: impl AsRef<str>) -> String {
        t!(key.as_ref(), locale = self.language.tag()).into_owned()
    }

    /// Returns the string of `key`, with `value` in place of `%{placeholder}`.
    pub fn translate_with(
        &self,
        key: impl AsRef<str>,
        placeholder: &str,
        value: impl Display,
    ) -> String {
        rust_i18n::replace_patterns(&self.translate(key), &[placeholder], &[value.to_string()])
    }

    /// Returns the hashed URL of `source_name`, a file at the top of `web/`.
    pub fn get_asset_url(&self, source_name: &str) -> anyhow::Result<String> {
        self.state.asset_manifest.get_url(source_name)
    }

    pub fn get_absolute_url(&self, path: &str) -> String {
        self.state.config.public_url.join(path)
    }
}

impl FromRequestParts<AppState> for PageContext {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, Infallible> {
        Ok(Self {
            language: Language::from_headers(&parts.headers),
            state: state.clone(),
        })
    }
}
