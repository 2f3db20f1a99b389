mod events;
mod terms_versions;

pub use events::*;
pub use terms_versions::*;
