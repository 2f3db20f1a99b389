//! A stand-in OAuth 2 provider. It checks the client's credentials, the redirect URI and PKCE, and
//! its codes work once. The tests of social login use it too.

use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use askama::Template;
use axum::extract::{Form, Query, RawQuery, State};
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::{Html, IntoResponse, Redirect, Response};
use axum::routing::{get, post};
use axum::{Json, Router};
use base64::prelude::{BASE64_STANDARD, BASE64_URL_SAFE_NO_PAD, Engine};
use serde::Deserialize;
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use url::Url;
use uuid::Uuid;

const CLIENT_ID: &str = "podeir-dev";
const CLIENT_SECRET: &str = "stand-in-secret";

/// The value of `OAUTH_PROVIDERS` for this provider, served at `origin`.
pub fn build_setting(origin: &str) -> Value {
    json!([{
        "id": "escola",
        "name": "Escola Conectada",
        "clientId": CLIENT_ID,
        "clientSecret": CLIENT_SECRET,
        "authorizationUrl": format!("{origin}/dev/oauth/authorize"),
        "tokenUrl": format!("{origin}/dev/oauth/token"),
        "userinfoUrl": format!("{origin}/dev/oauth/userinfo"),
    }])
}

pub fn routes() -> Router {
    Router::new()
        .route("/dev/oauth/authorize", get(authorize))
        .route("/dev/oauth/token", post(issue_token))
        .route("/dev/oauth/userinfo", get(get_user_info))
        .with_state(SharedGrants::default())
}

#[derive(Default)]
struct Grants {
    by_code: HashMap<String, Authorization>,
    by_access_token: HashMap<String, Authorization>,
}

type SharedGrants = Arc<Mutex<Grants>>;

#[derive(Deserialize)]
struct Authorization {
    redirect_uri: Url,
    state: String,
    code_challenge: String,
    /// This field and the next two come from the consent page.
    decision: Option<Decision>,
    email: Option<String>,
    subject: Option<String>,
}

#[derive(Clone, Copy, PartialEq, Deserialize)]
#[serde(rename_all = "snake_case")]
enum Decision {
    Allow,
    AllowUnverified,
    Deny,
}

#[derive(Template)]
#[template(
    ext = "html",
    source = r#"<!doctype html>
<html lang="en">
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Escola Conectada</title>
<body style="font: 16px/1.5 system-ui; max-width: 28rem; margin: 3rem auto; padding: 0 1rem">
<h1>Escola Conectada</h1>
<p>A stand-in provider for development.</p>
<p><a href="?{{ query }}&decision=allow&email=professora@escola.example">Continue as Helena Duarte</a></p>
<p><a href="?{{ query }}&decision=allow_unverified&email=nova@escola.example">Continue with an unverified address</a></p>
<p><a href="?{{ query }}&decision=deny">Deny</a></p>"#
)]
struct ConsentPage {
    query: String,
}

async fn authorize(
    State(grants): State<SharedGrants>,
    RawQuery(query): RawQuery,
    Query(authorization): Query<Authorization>,
) -> Response {
    let mut url = authorization.redirect_uri.clone();
    url.query_pairs_mut()
        .append_pair("state", &authorization.state);
    match authorization.decision {
        None => {
            let page = ConsentPage {
                query: query.unwrap_or_default(),
            };
            return Html(page.to_string()).into_response();
        }
        Some(Decision::Deny) => {
            url.query_pairs_mut().append_pair("error", "access_denied");
        }
        Some(Decision::Allow | Decision::AllowUnverified) => {
            let code = Uuid::new_v4().to_string();
            url.query_pairs_mut().append_pair("code", &code);
            grants.lock().unwrap().by_code.insert(code, authorization);
        }
    }
    Redirect::to(url.as_str()).into_response()
}

#[derive(Deserialize)]
struct TokenRequest {
    code: String,
    code_verifier: String,
    redirect_uri: Url,
}

async fn issue_token(
    State(grants): State<SharedGrants>,
    headers: HeaderMap,
    Form(request): Form<TokenRequest>,
) -> (StatusCode, Json<Value>) {
    let credentials = BASE64_STANDARD.encode(format!("{CLIENT_ID}:{CLIENT_SECRET}"));
    if get_credentials(&headers, "Basic ") != Some(&credentials) {
        return (
            StatusCode::UNAUTHORIZED,
            Json(json!({ "error": "invalid_client" })),
        );
    }
    let code_challenge = BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(request.code_verifier));
    let mut grants = grants.lock().unwrap();
    let Some(authorization) = grants
        .by_code
        .remove(&request.code)
        .filter(|authorization| {
            authorization.code_challenge == code_challenge
                && authorization.redirect_uri == request.redirect_uri
        })
    else {
        return (
            StatusCode::BAD_REQUEST,
            Json(json!({ "error": "invalid_grant" })),
        );
    };
    let access_token = Uuid::new_v4().to_string();
    grants
        .by_access_token
        .insert(access_token.clone(), authorization);
    (
        StatusCode::OK,
        Json(json!({ "access_token": access_token, "token_type": "Bearer" })),
    )
}

async fn get_user_info(
    State(grants): State<SharedGrants>,
    headers: HeaderMap,
) -> Result<Json<Value>, StatusCode> {
    let grants = grants.lock().unwrap();
    let authorization = get_credentials(&headers, "Bearer ")
        .and_then(|access_token| grants.by_access_token.get(access_token))
        .ok_or(StatusCode::UNAUTHORIZED)?;
    Ok(Json(json!({
        "sub": authorization.subject.as_ref().or(authorization.email.as_ref()),
        "email": authorization.email,
        "email_verified": authorization.decision == Some(Decision::Allow),
    })))
}

fn get_credentials<'a>(headers: &'a HeaderMap, scheme: &str) -> Option<&'a str> {
    headers
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?
        .strip_prefix(scheme)
}
