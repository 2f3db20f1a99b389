//! Timed work inside the server's process.

mod backups;
mod maintenance;

use std::sync::Arc;

use anyhow::Context;
use tokio::sync::Mutex;
use tokio_cron_scheduler::{Job, JobScheduler};

pub use backups::run_daily_backup;
pub use maintenance::run_maintenance;

use crate::state::AppState;

const EVERY_MINUTE: &str = "0 * * * * *";
/// The job does nothing once the day has its backup, so a failure or downtime delays it an hour.
const EVERY_HOUR: &str = "30 0 * * * *";

pub async fn start_scheduler(state: &AppState) -> anyhow::Result<JobScheduler> {
    if let Some(directory) = &state.config.backup_directory {
        std::fs::create_dir_all(directory)
            .with_context(|| format!("cannot create BACKUP_DIRECTORY {}", directory.display()))?;
    }
    let scheduler = JobScheduler::new().await?;
    scheduler
        .add(create_job(
            "maintenance",
            EVERY_MINUTE,
            state,
            run_maintenance,
        )?)
        .await?;
    scheduler
        .add(create_job("backup", EVERY_HOUR, state, run_daily_backup)?)
        .await?;
    scheduler.start().await?;
    Ok(scheduler)
}

/// Creates a job that logs its failure, and skips a run while the previous one continues.
fn create_job<F>(
    name: &'static str,
    schedule: &str,
    state: &AppState,
    run: fn(AppState) -> F,
) -> anyhow::Result<Job>
where
    F: Future<Output = anyhow::Result<()>> + Send + 'static,
{
    let idle_state = Arc::new(Mutex::new(state.clone()));
    Ok(Job::new_async(schedule, move |_, _| {
        let idle_state = idle_state.clone();
        Box::pin(async move {
            if let Ok(state) = idle_state.try_lock()
                && let Err(error) = run(state.clone()).await
            {
                tracing::error!(job = name, "{error:#}");
            }
        })
    })?)
}
