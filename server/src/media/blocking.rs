use tokio::sync::Semaphore;

/// Runs `task` on a blocking thread once one of `permits` is free.
pub(super) async fn run_with_permit<T: Send + 'static>(
    permits: &'static Semaphore,
    task: impl FnOnce() -> T + Send + 'static,
) -> anyhow::Result<T> {
    let permit = permits.acquire().await?;
    let output = tokio::task::spawn_blocking(move || {
        // Held by the blocking task, which outlives a cancelled request.
        let _permit = permit;
        task()
    });
    Ok(output.await?)
}
