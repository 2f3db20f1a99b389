//! The web platform: the home page and the organizer's pages under `/account`.

mod downloads;
mod event_list;
mod event_page;
mod event_summary;
mod form_error;
mod home;
mod organizer;
mod response_page;
mod response_table;
mod settings;
mod sign_in;
mod waiting_list;
mod wording;

use axum::Router;
use axum::middleware::from_fn_with_state;

use crate::state::AppState;

pub fn routes(state: &AppState) -> Router<AppState> {
    Router::new()
        .merge(home::routes())
        .merge(sign_in::routes())
        .merge(event_list::routes())
        .merge(event_page::routes())
        .merge(downloads::routes())
        .merge(response_page::routes())
        .merge(settings::routes())
        .route_layer(from_fn_with_state(
            state.clone(),
            organizer::refuse_cross_origin_changes,
        ))
}
