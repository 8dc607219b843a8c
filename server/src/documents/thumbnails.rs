use diesel::SqliteConnection;

use super::models::{VersionFile, VersionRow};
use super::queries;
use crate::db::Id;
use crate::error::ApiResult;
use crate::media::models::{MediaRow, MimeType};
use crate::media::queries::{find_media, upsert_media};
use crate::media::storage::MediaStorage;
use crate::state::AppState;

/// Renders every pending thumbnail. One at a time, so that uploads and reports keep a process.
pub async fn render_pending_thumbnails(state: &AppState) -> ApiResult<()> {
    while let Some(VersionFile { version, file }) = state
        .db
        .read(|connection| Ok(queries::find_oldest_pending_thumbnail(connection)?))
        .await?
    {
        let storage = state.media_storage.clone();
        let jpeg = state
            .renderer
            .render_thumbnail(storage.get_file_path(version.media_id), file.mime_type)
            .await
            .inspect_err(|error| tracing::warn!(%version.id, %error, "thumbnail failed"))
            .ok();
        state
            .db
            .write(move |connection| match jpeg {
                Some(jpeg) => store_thumbnail(connection, &storage, &version, &jpeg),
                None => Ok(queries::set_thumbnail(connection, version.id, None)?),
            })
            .await?;
    }
    Ok(())
}

/// The thumbnail's media row copies the owner of the version's file, and so its permissions.
fn store_thumbnail(
    connection: &mut SqliteConnection,
    storage: &MediaStorage,
    version: &VersionRow,
    jpeg: &[u8],
) -> ApiResult<()> {
    // The document may have been deleted during rendering.
    let Some(source_media) = find_media(connection, version.media_id)? else {
        return Ok(());
    };
    let thumbnail = MediaRow {
        id: Id::generate_random(),
        mime_type: Some(MimeType::Jpeg),
        size_bytes: jpeg.len() as i64,
        page_count: 1,
        ..source_media
    };
    let file = storage.create_temporary_file()?.into_temp_path();
    std::fs::write(&file, jpeg)?;
    storage.store_file(file, thumbnail.id)?;
    upsert_media(connection, &thumbnail)?;
    queries::set_thumbnail(connection, version.id, Some(thumbnail.id))?;
    Ok(())
}
