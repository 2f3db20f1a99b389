use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use chrono::{DateTime, FixedOffset};
use chrono_tz::Tz;
use futures_util::{StreamExt, TryStreamExt, stream};
use serde::{Deserialize, Serialize};
use sqlx::SqliteConnection;
use utoipa::{IntoParams, ToSchema};

use crate::auth::UserId;
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::events::queries::{get_owned_event, list_terms_versions};
use crate::events::{EventId, TermsVersion};
use crate::media::queries::find_content;
use crate::media::{MAX_CONCURRENT_CONVERSIONS, create_print_copy};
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
    /// `png`, the default, fills `signaturePng`; `jpeg` fills `signatureJpeg` instead.
    #[param(inline)]
    signature_format: Option<SignatureFormat>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum SignatureFormat {
    Png,
    Jpeg,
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
    /// The stored file, which the hash covers, in Base64. Null on paper, and with
    /// `signatureFormat=jpeg`.
    #[schema(required)]
    signature_png: Option<String>,
    /// A copy on white for printing, in Base64. Null on paper, and without `signatureFormat=jpeg`.
    #[schema(required)]
    signature_jpeg: Option<String>,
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

    let (responses, total_count) = match query.response_ids {
        Some(text) => {
            let ids = parse_response_ids(&text)?;
            let responses = list_valid_responses_by_id(&mut snapshot, event_id, &ids).await?;
            let total_count = responses.len() as u32;
            let page = responses
                .into_iter()
                .skip(offset as usize)
                .take(limit as usize);
            (page.collect(), total_count)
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

    let mut signatures = Vec::with_capacity(responses.len());
    for response in &responses {
        signatures.push(load_signature(&mut snapshot, response).await?);
    }
    // Converting the signatures takes longer than the queries and needs no connection.
    drop(snapshot);

    let signature_format = query.signature_format.unwrap_or(SignatureFormat::Png);
    let signed_forms = stream::iter(responses.into_iter().zip(signatures))
        .map(|(response, signature)| {
            let time_zone = terms_versions
                .iter()
                .find(|version| version.version == response.terms_version)
                .map_or(event.details.time_zone, |version| version.terms.time_zone);
            build_signed_form(response, time_zone, signature, signature_format)
        })
        .buffered(MAX_CONCURRENT_CONVERSIONS)
        .try_collect()
        .await?;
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
async fn load_signature(
    connection: &mut SqliteConnection,
    response: &Response,
) -> ApiResult<Option<Vec<u8>>> {
    let Some(key) = &response.signature_key else {
        return Ok(None);
    };
    let content = find_content(connection, key).await?.ok_or_else(|| {
        anyhow::anyhow!("the signature of response {} has no content", response.id)
    })?;
    Ok(Some(content))
}

async fn build_signed_form(
    response: Response,
    time_zone: Tz,
    signature: Option<Vec<u8>>,
    signature_format: SignatureFormat,
) -> ApiResult<SignedForm> {
    let (png, jpeg) = match (signature, signature_format) {
        (Some(png), SignatureFormat::Jpeg) => (None, Some(create_print_copy(png).await?)),
        (png, _) => (png, None),
    };
    Ok(SignedForm {
        signature_png: png.map(|content| BASE64_STANDARD.encode(content)),
        signature_jpeg: jpeg.map(|content| BASE64_STANDARD.encode(content)),
        signed_at_local: response.signed_at.with_timezone(&time_zone).fixed_offset(),
        response,
    })
}
