use std::path::Path;

use anyhow::{Context, ensure};
use sqlx::sqlite::SqliteConnectOptions;
use sqlx::{ConnectOptions, Connection};
use tokio::fs::{self, File, OpenOptions};

use super::parse_database_url;

/// Writes a consistent copy of the database to `path`, which must not exist. The copy gets that
/// name only once it is checked and on disk. Writes continue meanwhile.
pub async fn create_backup(database_url: &str, path: &Path) -> anyhow::Result<()> {
    ensure!(
        !fs::try_exists(path).await?,
        "{} already exists",
        path.display()
    );
    let partial_path = path.with_added_extension("partial");
    let file = OpenOptions::new()
        .write(true)
        .create(true)
        .truncate(true)
        .mode(0o600)
        .open(&partial_path)
        .await
        .with_context(|| format!("cannot create {}", partial_path.display()))?;

    if let Err(error) = copy_and_check(database_url, &partial_path).await {
        fs::remove_file(&partial_path).await?;
        return Err(error);
    }
    file.sync_all().await?;
    fs::rename(&partial_path, path).await?;
    if let Some(directory) = std::path::absolute(path)?.parent() {
        File::open(directory).await?.sync_all().await?;
    }
    Ok(())
}

async fn copy_and_check(database_url: &str, path: &Path) -> anyhow::Result<()> {
    let mut source = parse_database_url(database_url)?
        .connect()
        .await
        .with_context(|| format!("cannot open DATABASE_URL {database_url}"))?;
    sqlx::query("VACUUM INTO ?")
        .bind(path.to_str().context("the backup's path is not UTF-8")?)
        .execute(&mut source)
        .await?;
    source.close().await?;

    let mut copy = SqliteConnectOptions::new()
        .filename(path)
        .read_only(true)
        .connect()
        .await?;
    let problems: Vec<String> = sqlx::query_scalar("PRAGMA integrity_check")
        .fetch_all(&mut copy)
        .await?;
    let violations = sqlx::query("PRAGMA foreign_key_check")
        .fetch_all(&mut copy)
        .await?;
    copy.close().await?;
    ensure!(
        problems == ["ok"],
        "the copy fails integrity_check: {}",
        problems.join("; ")
    );
    ensure!(
        violations.is_empty(),
        "the copy has {} foreign key violations",
        violations.len()
    );
    Ok(())
}
