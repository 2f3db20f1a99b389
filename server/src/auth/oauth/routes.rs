use axum::extract::State;
use axum::response::Redirect;
use axum_extra::extract::CookieJar;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::login_state::{LoginState, get_nonce_cookie};
use super::{LoginError, Provider, exchange_codes, identities};
use crate::auth::next_path::{SIGN_IN_PATH, append_next_path, resolve_next_path};
use crate::auth::{Session, UserId, build_session_cookie, sessions, users};
use crate::error::{ApiError, ApiResult, FieldErrorCode};
use crate::extractors::{ClientAddress, Json, Path, Query};
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_providers))
        .routes(routes!(start_social_login))
        .routes(routes!(finish_social_login))
        .routes(routes!(exchange_login_code))
}

#[derive(Serialize, ToSchema)]
struct ProviderList {
    providers: Vec<ProviderSummary>,
}

#[derive(Serialize, ToSchema)]
struct ProviderSummary {
    id: String,
    name: String,
}

/// List the configured social login providers
#[utoipa::path(
    get, path = "/auth/providers", tag = "auth", security(()),
    responses((status = OK, body = ProviderList)),
)]
async fn list_providers(State(state): State<AppState>) -> Json<ProviderList> {
    let providers = state
        .config
        .oauth_providers
        .iter()
        .map(|provider| ProviderSummary {
            id: provider.id.clone(),
            name: provider.name.clone(),
        });
    Json(ProviderList {
        providers: providers.collect(),
    })
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct StartParameters {
    /// Unpadded base64url SHA-256 of the app's verifier. The server's own pages omit it.
    code_challenge: Option<String>,
    /// The page under `/account/` at which a login without `codeChallenge` ends. Any other value
    /// gives `/account`.
    next: Option<String>,
}

/// Start a social login in a browser
///
/// With `codeChallenge` the login ends at `podeir://auth?code=…` or
/// `podeir://auth?error=denied|unverified_email|failed`. Without it, it ends with the session cookie.
#[utoipa::path(
    get, path = "/auth/oauth/{provider}/start", tag = "auth", security(()),
    params(("provider" = String, Path), StartParameters),
    responses((status = SEE_OTHER, description = "A redirect to the provider")),
)]
async fn start_social_login(
    State(state): State<AppState>,
    Path(provider_id): Path<String>,
    Query(parameters): Query<StartParameters>,
) -> ApiResult<(CookieJar, Redirect)> {
    let provider = find_provider(&state, &provider_id)?;
    let next_path = parameters.next.unwrap_or_default();
    let login = LoginState::new(&state, provider, parameters.code_challenge, next_path);
    let cookies = match &login.code_challenge {
        Some(challenge) if exchange_codes::is_code_challenge(challenge) => CookieJar::new(),
        Some(_) => return Err(ApiError::field("codeChallenge", FieldErrorCode::Invalid)),
        None => CookieJar::new().add(login.build_nonce_cookie(&state.config)),
    };
    let url = provider.build_authorization_url(
        &state.config.public_url,
        state.session_keys.sign_token(&login)?,
        &login.derive_verifier(&state),
    )?;
    Ok((cookies, Redirect::to(url.as_str())))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct CallbackParameters {
    state: Option<String>,
    code: Option<String>,
    error: Option<String>,
}

/// Receive the browser back from the provider
#[utoipa::path(
    get, path = "/auth/oauth/{provider}/callback", tag = "auth", security(()),
    params(("provider" = String, Path), CallbackParameters),
    responses((status = SEE_OTHER, description = "A redirect to the app or to a page")),
)]
async fn finish_social_login(
    State(state): State<AppState>,
    address: ClientAddress,
    cookies: CookieJar,
    Path(provider_id): Path<String>,
    Query(parameters): Query<CallbackParameters>,
) -> ApiResult<(CookieJar, Redirect)> {
    let provider = find_provider(&state, &provider_id)?;
    let login: Option<LoginState> = parameters
        .state
        .as_ref()
        .and_then(|token| state.session_keys.verify_token(token));
    let is_page_login = match &login {
        Some(login) => login.code_challenge.is_none(),
        None => get_nonce_cookie(&cookies).is_some(),
    };
    let next_path = login
        .as_ref()
        .map(|login| login.next_path.clone())
        .unwrap_or_default();

    let result = async {
        let login = login
            .filter(|login| login.is_valid(&state, provider, &cookies))
            .ok_or(LoginError::Failed)?;
        state.rate_limiters.sign_in_attempts.check(address)?;
        let user_id = identify_user(&state, provider, &login, parameters).await?;
        Ok::<_, LoginError>(match login.code_challenge {
            Some(code_challenge) => {
                let code = exchange_codes::issue_code(&state, user_id, code_challenge).await?;
                (CookieJar::new(), redirect_to_app(&state, "code", &code))
            }
            None => (
                start_cookie_session(&state, user_id).await?,
                Redirect::to(resolve_next_path(&next_path)),
            ),
        })
    }
    .await;

    Ok(result.unwrap_or_else(|error| {
        let redirect = if is_page_login {
            let url = format!("{SIGN_IN_PATH}?error={}", error.as_str());
            Redirect::to(&append_next_path(&url, &next_path))
        } else {
            redirect_to_app(&state, "error", error.as_str())
        };
        (CookieJar::new(), redirect)
    }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LoginCodeExchange {
    code: String,
    code_verifier: String,
}

/// Exchange the code of a finished social login for a session
///
/// The code lives one minute and works once.
#[utoipa::path(
    post, path = "/auth/oauth/exchange", tag = "auth", security(()),
    request_body = LoginCodeExchange,
    responses((status = OK, body = Session)),
)]
async fn exchange_login_code(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(body): Json<LoginCodeExchange>,
) -> ApiResult<Json<Session>> {
    state.rate_limiters.sign_in_attempts.check(address)?;
    exchange_codes::redeem_code(&state, &body.code, &body.code_verifier)
        .await
        .map(Json)
}

fn find_provider<'a>(state: &'a AppState, provider_id: &str) -> ApiResult<&'a Provider> {
    let mut providers = state.config.oauth_providers.iter();
    providers
        .find(|provider| provider.id == provider_id)
        .ok_or(ApiError::NotFound)
}

async fn identify_user(
    state: &AppState,
    provider: &Provider,
    login: &LoginState,
    parameters: CallbackParameters,
) -> Result<UserId, LoginError> {
    let authorization_code = match (parameters.code, parameters.error.as_deref()) {
        (Some(code), None) => code,
        (_, Some("access_denied")) => return Err(LoginError::Denied),
        _ => return Err(LoginError::Failed),
    };
    let user_info = provider
        .fetch_user_info(
            &state.config.public_url,
            authorization_code,
            login.derive_verifier(state),
        )
        .await
        .map_err(|error| {
            tracing::warn!(provider = provider.id, "a social login failed: {error:#}");
            LoginError::Failed
        })?;

    let (provider_id, now) = (provider.id.clone(), state.clock.now());
    state
        .database
        .write(async move |connection| {
            Ok(identities::find_or_link_user(connection, &provider_id, &user_info, now).await?)
        })
        .await?
        .ok_or(LoginError::UnverifiedEmail)
}

async fn start_cookie_session(state: &AppState, user_id: UserId) -> ApiResult<CookieJar> {
    let (shared_state, now) = (state.clone(), state.clock.now());
    let session = state
        .database
        .write(async move |connection| {
            let user = users::get_user(connection, user_id).await?;
            sessions::insert_session(connection, &shared_state.session_keys, user, now).await
        })
        .await?;
    Ok(CookieJar::new().add(build_session_cookie(&state.config, session.token)))
}

fn redirect_to_app(state: &AppState, parameter_name: &str, value: &str) -> Redirect {
    let mut url = state.config.oauth_app_redirect_url.clone();
    url.query_pairs_mut().append_pair(parameter_name, value);
    Redirect::to(url.as_str())
}
