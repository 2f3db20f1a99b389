//! Serves the bundle of `web/`, whose file names carry a hash of their content.

use std::collections::HashMap;
use std::path::Path;

use anyhow::Context;
use axum::Router;
use axum::http::{HeaderValue, header};
use axum::middleware::map_response;
use axum::response::Response;
use tower_http::services::ServeDir;

use crate::state::AppState;

const URL_PREFIX: &str = "/assets";
const IMMUTABLE: HeaderValue = HeaderValue::from_static("public, max-age=31536000, immutable");

/// Hashed file names by source name, as `web/build.mjs` writes them.
pub struct AssetManifest(HashMap<String, String>);

impl AssetManifest {
    pub fn load(assets_directory: &Path) -> anyhow::Result<Self> {
        let path = assets_directory.join("manifest.json");
        let describe_failure = || {
            format!(
                "ASSETS_DIRECTORY must hold the output of web/build.mjs; cannot load {}",
                path.display()
            )
        };
        let content = std::fs::read(&path).with_context(describe_failure)?;
        let file_names = serde_json::from_slice(&content).with_context(describe_failure)?;
        Ok(Self(file_names))
    }

    /// Returns the URL path of `source_name`, a file at the top of `web/`.
    pub fn get_url(&self, source_name: &str) -> anyhow::Result<String> {
        let file_name = self
            .0
            .get(source_name)
            .with_context(|| format!("the asset manifest has no entry for {source_name}"))?;
        Ok(format!("{URL_PREFIX}/{file_name}"))
    }
}

pub fn routes(assets_directory: &Path) -> Router<AppState> {
    let files = ServeDir::new(assets_directory)
        .append_index_html_on_directories(false)
        .precompressed_br()
        .precompressed_gzip();
    Router::new()
        .nest_service(URL_PREFIX, files)
        .layer(map_response(mark_immutable))
}

async fn mark_immutable(mut response: Response) -> Response {
    if response.status().as_u16() < 400 {
        response
            .headers_mut()
            .insert(header::CACHE_CONTROL, IMMUTABLE);
    }
    response
}
