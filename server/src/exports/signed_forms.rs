use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use chrono::{DateTime, FixedOffset};
use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use utoipa::{IntoParams, ToSchema};

use crate::auth::UserId;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::events::queries::{get_owned_event, list_terms_versions};
use crate::events::{EventId, TermsVersion};
use crate::media::queries::find_content;
use crate::responses::queries::{list_valid_responses_by_id, list_valid_responses_page};
use crate::responses::{Response, ResponseId};
use crate::state::AppState;

const MAX_PAGE_SIZE: u32 = 100;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct SignedFormsQuery {
    offset: Option<u32>,
    /// From 1 to 100, the default.
    limit: Option<u32>,
    /// At most 100 comma-separated ids, to which the result is restricted.
    response_ids: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignedFormPage {
    /// Valid responses, oldest first.
    responses: Vec<SignedForm>,
    /// The versions that `responses` were signed under.
    terms_versions: Vec<TermsVersion>,
    total_count: u32,
    /// Null on the last page.
    #[schema(required)]
    next_offset: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignedForm {
    #[serde(flatten)]
    response: Response,
    /// Base64. Null on paper.
    #[schema(required)]
    signature_png: Option<String>,
    /// `signedAt` with the offset of the event's zone.
    signed_at_local: DateTime<FixedOffset>,
}

pub async fn list_signed_forms(
    state: &AppState,
    owner_id: UserId,
    event_id: EventId,
    query: SignedFormsQuery,
) -> ApiResult<SignedFormPage> {
    let mut snapshot = state.database.begin_snapshot().await?;
    let event = get_owned_event(&mut snapshot, owner_id, event_id).await?;
    let offset = query.offset.unwrap_or(0);
    let limit = query.limit.unwrap_or(MAX_PAGE_SIZE);
    if !(1..=MAX_PAGE_SIZE).contains(&limit) {
        return Err(ApiError::field("limit", FieldErrorCode::OutOfRange));
    }

    let (responses, total_count) = match query
        .response_ids
        .as_deref()
        .map(parse_response_ids)
        .transpose()?
    {
        Some(ids) => {
            let responses = list_valid_responses_by_id(&mut snapshot, event_id, &ids).await?;
            let total_count = responses.len() as u32;
            (
                responses
                    .into_iter()
                    .skip(offset as usize)
                    .take(limit as usize)
                    .collect(),
                total_count,
            )
        }
        None => (
            list_valid_responses_page(&mut snapshot, event_id, offset, limit).await?,
            event.counts.response_count,
        ),
    };
    let mut terms_versions = list_terms_versions(&mut snapshot, event_id).await?;
    terms_versions.retain(|terms| {
        responses
            .iter()
            .any(|response| response.terms_version == terms.version)
    });

    let mut signed_forms = Vec::with_capacity(responses.len());
    for response in responses {
        let version = terms_versions
            .iter()
            .find(|terms| terms.version == response.terms_version);
        let time_zone = version.map_or(event.details.time_zone, |version| version.terms.time_zone);
        signed_forms.push(SignedForm {
            signature_png: encode_signature(&mut snapshot, &response).await?,
            signed_at_local: response.signed_at.with_timezone(&time_zone).fixed_offset(),
            response,
        });
    }
    Ok(SignedFormPage {
        responses: signed_forms,
        terms_versions,
        total_count,
        next_offset: offset
            .checked_add(limit)
            .filter(|&next_offset| next_offset < total_count),
    })
}

fn parse_response_ids(text: &str) -> ApiResult<Vec<ResponseId>> {
    let ids: Vec<ResponseId> = text
        .split(',')
        .filter(|id| !id.is_empty())
        .map(|id| id.parse().map(ResponseId))
        .collect::<Result<_, _>>()
        .map_err(|_| ApiError::field("responseIds", FieldErrorCode::Invalid))?;
    if ids.len() > MAX_PAGE_SIZE as usize {
        return Err(ApiError::field("responseIds", FieldErrorCode::TooMany));
    }
    Ok(ids)
}

/// A missing signature is an error, because the form would otherwise print as unsigned.
async fn encode_signature(
    connection: &mut SqliteConnection,
    response: &Response,
) -> ApiResult<Option<String>> {
    let Some(key) = &response.signature_key else {
        return Ok(None);
    };
    let content = find_content(connection, key).await?.ok_or_else(|| {
        anyhow::anyhow!("the signature of response {} has no content", response.id)
    })?;
    Ok(Some(BASE64_STANDARD.encode(content)))
}
