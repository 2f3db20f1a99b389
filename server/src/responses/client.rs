use axum::extract::FromRequestParts;
use axum::http::header;
use axum::http::request::Parts;

use crate::error::{ApiError, ApiResult};
use crate::extractors::ClientAddress;
use crate::state::AppState;

const MAX_USER_AGENT_LENGTH: usize = 300;

/// Who sent a response, kept as evidence.
pub struct Client {
    pub address: ClientAddress,
    pub user_agent: Option<String>,
}

impl FromRequestParts<AppState> for Client {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let address = ClientAddress::from_request_parts(parts, state).await?;
        let user_agent = parts.headers.get(header::USER_AGENT).map(|value| {
            let text = String::from_utf8_lossy(value.as_bytes());
            text.chars().take(MAX_USER_AGENT_LENGTH).collect()
        });
        Ok(Self {
            address,
            user_agent,
        })
    }
}
