//! The files through which Android and iOS verify that event links may open the app. Each is 404
//! until its setting is present.

use anyhow::ensure;
use axum::Router;
use axum::extract::State;
use axum::routing::get;
use serde_json::{Value, json};

use crate::error::{ApiError, ApiResult};
use crate::extractors::Json;
use crate::state::AppState;

const FINGERPRINT_BYTES: usize = 32;
const TEAM_ID_LENGTH: usize = 10;

#[derive(clap::Args)]
pub struct AppLinkConfig {
    /// The app's Android package name and iOS bundle identifier
    #[arg(long, env, default_value = "br.com.podeir.app")]
    pub app_id: String,

    /// Comma-separated SHA-256 fingerprints of the Android signing certificates
    #[arg(long, env, value_delimiter = ',', value_parser = parse_fingerprint)]
    pub android_cert_fingerprints: Vec<String>,

    /// Apple Developer team that signs the iOS app
    #[arg(long, env, value_parser = parse_team_id)]
    pub apple_team_id: Option<String>,
}

/// Accepts hex in either case, with or without colons. Android matches only `AB:CD:…`.
fn parse_fingerprint(text: &str) -> anyhow::Result<String> {
    let bytes = hex::decode(text.trim().replace(':', "")).unwrap_or_default();
    ensure!(
        bytes.len() == FINGERPRINT_BYTES,
        "each entry of ANDROID_CERT_FINGERPRINTS must be {FINGERPRINT_BYTES} bytes in hex",
    );
    let pairs: Vec<String> = bytes.iter().map(|byte| format!("{byte:02X}")).collect();
    Ok(pairs.join(":"))
}

fn parse_team_id(text: &str) -> anyhow::Result<String> {
    ensure!(
        text.len() == TEAM_ID_LENGTH && text.bytes().all(|byte| byte.is_ascii_alphanumeric()),
        "APPLE_TEAM_ID must be {TEAM_ID_LENGTH} letters and digits",
    );
    Ok(text.to_ascii_uppercase())
}

pub fn routes() -> Router<AppState> {
    Router::new()
        .route("/.well-known/assetlinks.json", get(get_android_association))
        .route(
            "/.well-known/apple-app-site-association",
            get(get_apple_association),
        )
}

async fn get_android_association(State(state): State<AppState>) -> ApiResult<Json<Value>> {
    let config = &state.config.app_links;
    if config.android_cert_fingerprints.is_empty() {
        return Err(ApiError::NotFound);
    }
    Ok(Json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": config.app_id,
            "sha256_cert_fingerprints": config.android_cert_fingerprints,
        },
    }])))
}

async fn get_apple_association(State(state): State<AppState>) -> ApiResult<Json<Value>> {
    let config = &state.config.app_links;
    let team_id = config.apple_team_id.as_ref().ok_or(ApiError::NotFound)?;
    Ok(Json(json!({
        "applinks": {
            "details": [{
                "appIDs": [format!("{team_id}.{}", config.app_id)],
                "components": [{"/": "/e/*"}],
            }],
        },
    })))
}

#[cfg(test)]
mod tests {
    use super::{parse_fingerprint, parse_team_id};

    #[test]
    fn a_fingerprint_becomes_upper_case_with_colons() {
        let expected = ["AB"; 32].join(":");
        assert_eq!(parse_fingerprint(&"ab".repeat(32)).unwrap(), expected);
        assert_eq!(
            parse_fingerprint(&format!(" {expected}")).unwrap(),
            expected
        );
    }

    #[test]
    fn a_sha_1_fingerprint_is_refused() {
        let error = parse_fingerprint(&["AB"; 20].join(":")).unwrap_err();
        assert!(error.to_string().contains("ANDROID_CERT_FINGERPRINTS"));
    }

    #[test]
    fn a_team_id_with_the_bundle_identifier_is_refused() {
        let error = parse_team_id("A1B2C3D4E5.br.com.podeir.app").unwrap_err();
        assert!(error.to_string().contains("APPLE_TEAM_ID"));
    }
}
