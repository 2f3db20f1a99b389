use chrono::{DateTime, Utc};
use sqlx::SqliteConnection;

use super::inspection::InspectedImage;
use super::{MediaKey, MediaKind};
use crate::auth::UserId;
use crate::events::EventId;

/// Who may attach an upload: a signature's event, or an invitation's account.
pub(super) struct UploadOrigin {
    pub event_id: Option<EventId>,
    pub uploader_id: Option<UserId>,
    pub client_address: String,
}

pub(super) struct Upload {
    pub key: MediaKey,
    pub image: InspectedImage,
    pub origin: UploadOrigin,
    pub expires_at: DateTime<Utc>,
}

/// Bytes of unattached uploads of one kind.
pub(super) struct UnattachedBytes {
    pub from_address: i64,
    /// For the same event or account.
    pub for_target: i64,
    pub total: i64,
}

pub(super) struct MediaAccess {
    pub kind: MediaKind,
    pub owner_id: UserId,
    pub is_public: bool,
}

/// Returns the unattached bytes of the image's kind, this upload included. Each upload counts as
/// at least `min_byte_count`, which bounds the number of rows too.
pub(super) async fn insert_upload(
    connection: &mut SqliteConnection,
    upload: Upload,
    min_byte_count: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<UnattachedBytes> {
    let Upload { image, origin, .. } = upload;
    // The statements of one query are one round trip to the connection's thread.
    sqlx::query_as!(
        UnattachedBytes,
        r#"INSERT INTO media (key, kind, event_id, uploader_id, client_address, expires_at,
            byte_count, content_hash)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?);
        INSERT INTO media_contents (media_id, preview, content) VALUES (last_insert_rowid(), ?, ?);
        SELECT
            coalesce(sum(size) FILTER (WHERE client_address = ?), 0) AS "from_address: _",
            coalesce(sum(size) FILTER (WHERE event_id = ? OR uploader_id = ?), 0) AS "for_target: _",
            coalesce(sum(size), 0) AS "total: _"
        FROM (
            SELECT client_address, event_id, uploader_id, max(byte_count, ?) AS size
            FROM media WHERE expires_at > ? AND kind = ?
        )"#,
        upload.key,
        image.kind,
        origin.event_id,
        origin.uploader_id,
        origin.client_address,
        upload.expires_at,
        image.count_bytes(),
        image.content_hash,
        image.preview,
        image.content,
        origin.client_address,
        origin.event_id,
        origin.uploader_id,
        min_byte_count,
        now,
        image.kind,
    )
    .fetch_one(connection)
    .await
}

/// Returns the signature's hash, or `None` unless `key` is an unexpired, unattached upload for
/// this event.
pub async fn attach_signature(
    connection: &mut SqliteConnection,
    key: &MediaKey,
    event_id: EventId,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "UPDATE media SET expires_at = NULL, client_address = NULL
        WHERE key = ? AND kind = 'signature' AND event_id = ? AND expires_at > ?
        RETURNING content_hash",
        key,
        event_id,
        now,
    )
    .fetch_optional(connection)
    .await
}

/// Returns false unless `key` is an unexpired, unattached upload of this account.
pub async fn attach_invitation(
    connection: &mut SqliteConnection,
    key: &MediaKey,
    uploader_id: UserId,
    event_id: EventId,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE media SET event_id = ?, uploader_id = NULL, expires_at = NULL, client_address = NULL
        WHERE key = ? AND uploader_id = ? AND expires_at > ?",
        event_id,
        key,
        uploader_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Attaches a copy of the invitation `source_key` to the event and returns the copy's key.
pub async fn copy_invitation(
    connection: &mut SqliteConnection,
    source_key: &MediaKey,
    event_id: EventId,
) -> sqlx::Result<MediaKey> {
    let key = MediaKey::generate();
    let media_id = sqlx::query!(
        "INSERT INTO media (key, event_id, kind, byte_count, content_hash)
        SELECT ?, ?, kind, byte_count, content_hash FROM media WHERE key = ?",
        key,
        event_id,
        source_key,
    )
    .execute(&mut *connection)
    .await?
    .last_insert_rowid();
    sqlx::query!(
        "INSERT INTO media_contents (media_id, preview, content)
        SELECT ?, preview, content FROM media_contents
        WHERE media_id = (SELECT id FROM media WHERE key = ?)",
        media_id,
        source_key,
    )
    .execute(connection)
    .await?;
    Ok(key)
}

/// Makes attached media unreachable and leaves them to `erase_expired_media`.
pub async fn mark_deleted(connection: &mut SqliteConnection, key: &MediaKey) -> sqlx::Result<()> {
    sqlx::query!("UPDATE media SET event_id = NULL WHERE key = ?", key)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns `None` for media that are unknown, deleted or expired.
pub(super) async fn find_access(
    connection: &mut SqliteConnection,
    key: &MediaKey,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<MediaAccess>> {
    sqlx::query_as!(
        MediaAccess,
        r#"SELECT media.kind AS "kind: _",
            coalesce(events.owner_id, media.uploader_id) AS "owner_id!: _",
            coalesce(media.kind = 'invitation' AND events.status <> 'draft', 0) AS "is_public: _"
        FROM media LEFT JOIN events ON events.id = media.event_id
        WHERE media.key = ?
            AND coalesce(events.owner_id, media.uploader_id) IS NOT NULL
            AND (media.expires_at IS NULL OR media.expires_at > ?)"#,
        key,
        now,
    )
    .fetch_optional(connection)
    .await
}

/// Checks no access rule: the caller has already done so.
pub async fn find_content(
    connection: &mut SqliteConnection,
    key: &MediaKey,
) -> sqlx::Result<Option<Vec<u8>>> {
    sqlx::query_scalar!(
        "SELECT content FROM media_contents WHERE media_id = (SELECT id FROM media WHERE key = ?)",
        key,
    )
    .fetch_optional(connection)
    .await
}

pub(super) async fn find_preview(
    connection: &mut SqliteConnection,
    key: &MediaKey,
) -> sqlx::Result<Option<Vec<u8>>> {
    let preview = sqlx::query_scalar!(
        "SELECT preview FROM media_contents WHERE media_id = (SELECT id FROM media WHERE key = ?)",
        key,
    )
    .fetch_optional(connection)
    .await?;
    Ok(preview.flatten())
}

/// Erases deleted and expired media: at most `max_row_count` rows, and no further row once
/// `max_byte_count` is reached. Returns the number of rows.
pub(super) async fn delete_unused_chunk(
    connection: &mut SqliteConnection,
    max_row_count: u32,
    max_byte_count: u32,
    now: DateTime<Utc>,
) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "DELETE FROM media WHERE id IN (
            SELECT id FROM (
                SELECT id, sum(byte_count) OVER (ROWS UNBOUNDED PRECEDING) - byte_count AS offset_bytes
                FROM (
                    SELECT id, byte_count FROM media INDEXED BY deleted_media
                    WHERE event_id IS NULL AND uploader_id IS NULL
                    UNION ALL
                    SELECT id, byte_count FROM media WHERE expires_at <= ?
                    LIMIT ?
                )
            )
            WHERE offset_bytes < ?
        )",
        now,
        max_row_count,
        max_byte_count,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}
