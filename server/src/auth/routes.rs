use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::{CurrentUser, Session, User, oauth, sessions, sign_in_codes, users};
use crate::error::ApiResult;
use crate::extractors::{ClientAddress, Json};
use crate::language::Language;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_sign_in_code))
        .routes(routes!(verify_sign_in_code))
        .routes(routes!(sign_out))
        .routes(routes!(get_account, update_account, delete_account))
        .merge(oauth::routes())
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: String,
}

/// Mail a sign-in code
///
/// The mail's language follows `Accept-Language`.
#[utoipa::path(
    post, path = "/auth/code/request", tag = "auth", security(()),
    request_body = CodeRequest,
    responses((status = NO_CONTENT, description = "The same reply for known and unknown addresses")),
)]
async fn request_sign_in_code(
    State(state): State<AppState>,
    address: ClientAddress,
    language: Language,
    Json(body): Json<CodeRequest>,
) -> ApiResult<StatusCode> {
    sign_in_codes::request_code(&state, &body.email, address, language).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct CodeVerification {
    email: String,
    #[schema(example = "004217")]
    code: String,
}

/// Exchange a sign-in code for a session
///
/// A wrong, used, expired or exhausted code is 422 with `invalid_code` for the field `code`.
#[utoipa::path(
    post, path = "/auth/code/verify", tag = "auth", security(()),
    request_body = CodeVerification,
    responses((status = OK, body = Session)),
)]
async fn verify_sign_in_code(
    State(state): State<AppState>,
    address: ClientAddress,
    Json(body): Json<CodeVerification>,
) -> ApiResult<Json<Session>> {
    sign_in_codes::verify_code(&state, &body.email, &body.code, address)
        .await
        .map(Json)
}

/// End this session
#[utoipa::path(post, path = "/auth/sign-out", tag = "auth", responses((status = NO_CONTENT)))]
async fn sign_out(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    sessions::end_session(&state, user).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Get the signed-in account
#[utoipa::path(get, path = "/me", tag = "account", responses((status = OK, body = User)))]
async fn get_account(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    let mut connection = state.database.acquire_reader().await?;
    users::get_user(&mut connection, user.id).await.map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountUpdate {
    #[schema(min_length = 2, max_length = 100)]
    display_name: String,
}

/// Set the name that families see
#[utoipa::path(
    put, path = "/me", tag = "account",
    request_body = AccountUpdate,
    responses((status = OK, body = User)),
)]
async fn update_account(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(body): Json<AccountUpdate>,
) -> ApiResult<Json<User>> {
    users::update_display_name(&state, user.id, &body.display_name)
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountDeletion {
    /// The account's own e-mail address; any other value is `email_mismatch`.
    confirmation_email: String,
}

/// Delete the account with its events and responses
#[utoipa::path(
    delete, path = "/me", tag = "account",
    request_body = AccountDeletion,
    responses((status = NO_CONTENT)),
)]
async fn delete_account(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(body): Json<AccountDeletion>,
) -> ApiResult<StatusCode> {
    users::delete_account(&state, user.id, &body.confirmation_email).await?;
    Ok(StatusCode::NO_CONTENT)
}
