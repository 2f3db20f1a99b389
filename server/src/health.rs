use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::ApiResult;
use crate::extractors::Json;
use crate::state::AppState;

pub fn routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

#[derive(Serialize, ToSchema)]
struct Health {
    #[schema(example = "ok")]
    status: &'static str,
}

/// Check that the server can read its database
#[utoipa::path(get, path = "/health", tag = "server", security(()), responses((status = OK, body = Health)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    let mut connection = state.database.acquire_reader().await?;
    sqlx::query_scalar!("SELECT 1 FROM users LIMIT 1")
        .fetch_optional(&mut *connection)
        .await?;
    Ok(Json(Health { status: "ok" }))
}
