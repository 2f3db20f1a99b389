//! Events: their details, status, terms versions and public view.

mod editing;
mod erasure;
mod input;
mod listing;
mod model;
mod public;
mod publishing;
pub mod queries;
mod routes;
mod terms;
mod time_of_day;
mod write;

pub use editing::{create_event, delete_event, duplicate_event, update_event};
pub use erasure::erase_deleted_events;
pub use input::EventInput;
pub use listing::{get_event, list_events, list_terms_versions};
pub use model::{
    Event, EventDetails, EventId, EventKind, EventRecord, EventStatus, Question, QuestionType,
    ResponseCounts,
};
pub(crate) use public::resolve_event_code;
pub use public::{PublicEvent, lookup_public_event};
pub use publishing::{close_event, publish_event, reopen_event};
pub use routes::routes;
pub use terms::{Terms, TermsVersion};
pub use time_of_day::TimeOfDay;
