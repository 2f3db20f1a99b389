use std::path::Path;

use chrono::{NaiveDate, TimeDelta};
use tokio::fs;

use crate::database::create_backup;
use crate::state::AppState;

const FILE_NAME_FORMAT: &str = "podeir-%Y-%m-%d.db";

/// Makes the backup of the current UTC day unless it exists, then applies the retention. A failed
/// backup deletes no older one.
pub async fn run_daily_backup(state: AppState) -> anyhow::Result<()> {
    let Some(directory) = &state.config.backup_directory else {
        return Ok(());
    };
    let today = state.clock.now().date_naive();
    let path = directory.join(today.format(FILE_NAME_FORMAT).to_string());
    if !fs::try_exists(&path).await? {
        create_backup(state.database.url(), &path).await?;
        tracing::info!("wrote the backup {}", path.display());
    }
    let retention = TimeDelta::days(state.config.backup_retention_days.into());
    delete_backups_until(directory, today - retention).await
}

/// Deletes the daily backups dated `last_date` or earlier, unfinished ones included.
async fn delete_backups_until(directory: &Path, last_date: NaiveDate) -> anyhow::Result<()> {
    let mut entries = fs::read_dir(directory).await?;
    while let Some(entry) = entries.next_entry().await? {
        let file_name = entry.file_name();
        let file_name = file_name.to_string_lossy();
        let date =
            NaiveDate::parse_from_str(file_name.trim_end_matches(".partial"), FILE_NAME_FORMAT);
        if date.is_ok_and(|date| date <= last_date) {
            fs::remove_file(entry.path()).await?;
        }
    }
    Ok(())
}
