mod deletion;
mod events;
mod terms_versions;

pub use deletion::*;
pub use events::*;
pub use terms_versions::*;
