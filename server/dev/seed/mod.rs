//! The test account, made through the same functions as a real one.

use podeir_server::auth::{EmailAddress, sessions, users};
use podeir_server::state::AppState;

pub const TEST_EMAIL: &str = "professora@escola.example";

pub async fn seed_database(state: &AppState) -> anyhow::Result<()> {
    let email = EmailAddress::parse(TEST_EMAIL).expect("TEST_EMAIL is a valid address");
    let user = sessions::start_session(state, email).await?.user;
    if user.display_name.is_empty() {
        users::update_display_name(state, user.id, "Helena Duarte").await?;
    }
    Ok(())
}
