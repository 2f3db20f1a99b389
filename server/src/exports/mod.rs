//! Responses in the forms that leave the product: signed forms for PDFs, and CSV.

mod responses_csv;
mod routes;
mod signed_forms;

pub use self::responses_csv::{CsvFile, export_responses_csv};
pub use self::routes::routes;
