//! `PUT /dev/fault` makes the real routes hang or refuse, to try the clients' failure states.

use axum::Router;
use axum::extract::{Request, State};
use axum::http::StatusCode;
use axum::middleware::{Next, from_fn_with_state};
use axum::response::Response;
use axum::routing::put;
use podeir_server::error::{ApiError, ApiResult};
use podeir_server::extractors::Json;
use serde::Deserialize;
use tokio::sync::watch;

#[derive(Clone, Copy, PartialEq, Deserialize)]
#[serde(rename_all = "snake_case")]
enum Fault {
    None,
    /// Requests get no reply until the fault changes, and are never processed.
    Timeout,
    /// Requests get 503.
    Refusal,
}

#[derive(Deserialize)]
struct FaultUpdate {
    fault: Fault,
}

pub fn wrap_router(router: Router) -> Router {
    let (fault_sender, fault) = watch::channel(Fault::None);
    let set_fault = async move |Json(update): Json<FaultUpdate>| {
        fault_sender.send_replace(update.fault);
        StatusCode::NO_CONTENT
    };
    router
        .layer(from_fn_with_state(fault, apply_fault))
        .route("/dev/fault", put(set_fault))
}

async fn apply_fault(
    State(mut fault): State<watch::Receiver<Fault>>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    if *fault.borrow() == Fault::None {
        return Ok(next.run(request).await);
    }
    fault.wait_for(|fault| *fault != Fault::Timeout).await.ok();
    Err(ApiError::Unavailable)
}
