//! What a guardian gets back: the receipt, and the signed copy that its URL opens.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::{Response, queries};
use crate::error::{ApiError, ApiResult};
use crate::events::{self, PublicEvent, TermsVersion};
use crate::media;
use crate::state::AppState;
use crate::text::generate_code_characters;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Receipt {
    /// For quoting to the organizer. It opens nothing.
    #[schema(example = "7F3K-92QD-M4XT")]
    pub receipt_no: String,
    /// The guardian's copy. Its last path segment is the secret receipt token.
    pub receipt_url: String,
    pub signed_at: DateTime<Utc>,
}

/// One response as it was signed.
pub struct SignedCopy {
    pub response: Response,
    pub terms: TermsVersion,
    pub signature_png: Vec<u8>,
    /// The event as it is now.
    pub event: PublicEvent,
}

pub async fn get_signed_copy(state: &AppState, receipt_token: &str) -> ApiResult<SignedCopy> {
    let mut connection = state.database.begin_snapshot().await?;
    let response = queries::find_response_by_receipt_token(&mut connection, receipt_token)
        .await?
        .ok_or(ApiError::NotFound)?;
    let event = events::queries::find_event(&mut connection, response.event_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let terms =
        events::queries::get_terms_version(&mut connection, event.id, response.terms_version)
            .await?;
    let signature_key = response.signature_key.as_ref().ok_or(ApiError::NotFound)?;
    let signature_png = media::queries::find_content(&mut connection, signature_key)
        .await?
        .ok_or(ApiError::NotFound)?;
    Ok(SignedCopy {
        response,
        terms,
        signature_png,
        event: PublicEvent::new(event, state.clock.now())?,
    })
}

pub(super) fn generate_receipt_number() -> String {
    [4, 4, 4].map(generate_code_characters).join("-")
}

pub(super) fn generate_receipt_token() -> String {
    hex::encode(rand::random::<[u8; 16]>())
}
