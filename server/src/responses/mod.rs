//! Responses: signed submissions, paper answers, receipts, voiding and erasure.

mod client;
mod form;
pub mod labels;
mod listing;
mod model;
mod paper;
mod participant_assignment;
pub mod queries;
mod receipts;
mod recording;
mod routes;
mod submission;
mod voiding;

pub use client::Client;
pub use listing::get_response;
pub use model::{Answers, ParticipantId, Response, ResponseId, ResponseSource, ResponseStatus};
pub use paper::{PaperAnswer, record_paper_answer};
pub use receipts::{Receipt, SignedCopy, get_signed_copy};
pub use recording::MAX_VALID_RESPONSE_COUNT;
pub use routes::routes;
pub use submission::{Submission, submit_response};
pub use voiding::{erase_response, void_response};
