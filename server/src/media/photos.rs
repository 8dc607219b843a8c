//! Card photos and signatures. Each row has one owning record, so a photo is copied, never shared.

use diesel::SqliteConnection;
use tempfile::TempPath;

use super::models::{MediaRow, OwnerKind};
use super::queries;
use super::storage::MediaStorage;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::memberships::models::MembershipRow;
use crate::rendering::UploadPurpose;
use crate::state::AppState;

/// An unattached upload that has been reduced to the photo size.
pub struct PreparedPhoto {
    /// The row that will describe `file`.
    media: MediaRow,
    file: TempPath,
}

/// Creates the row of a file that the member will upload. `field` names `media_id` in an error.
pub fn reserve_evidence(
    connection: &mut SqliteConnection,
    field: &str,
    media_id: Id,
    membership: &MembershipRow,
    now: UtcInstant,
) -> ApiResult<MediaRow> {
    if queries::find_media(connection, media_id)?.is_some() {
        return Err(ApiError::invalid_value(field, "is already in use"));
    }
    let media = MediaRow {
        owner_kind: OwnerKind::Evidence,
        site_id: Some(membership.site_id),
        ..MediaRow::new(media_id, membership.user_id, now)
    };
    Ok(queries::upsert_media(connection, &media)?)
}

/// Fills the reserved row `target` from a saved card's photo, which must have the same uploader.
/// The caller copies the file.
pub fn fill_from_saved_card(
    connection: &mut SqliteConnection,
    field: &str,
    source_id: Id,
    target: MediaRow,
) -> ApiResult<Id> {
    let user_id = target.uploader_id;
    let source = require_own_media(connection, field, user_id, source_id, OwnerKind::SavedCard)?;
    copy_file_details(connection, &source, target)
}

/// Copies a submitted photo for its uploader's saved card, and returns the id of the copy.
pub fn copy_to_saved_card(
    connection: &mut SqliteConnection,
    storage: &MediaStorage,
    source_id: Id,
    now: UtcInstant,
) -> ApiResult<Id> {
    let source = queries::find_media(connection, source_id)?.ok_or(ApiError::NotFound)?;
    let target = MediaRow {
        owner_kind: OwnerKind::SavedCard,
        ..MediaRow::new(Id::generate_random(), source.uploader_id, now)
    };
    storage.copy_file(source.id, target.id)?;
    copy_file_details(connection, &source, target)
}

/// An unattached upload may be a PDF or a full-size image, so it is checked again as a photo.
pub async fn prepare_photo(
    state: &AppState,
    field: &'static str,
    user_id: Id,
    media_id: Id,
) -> ApiResult<PreparedPhoto> {
    let upload = state
        .db
        .read(move |connection| {
            require_own_media(connection, field, user_id, media_id, OwnerKind::Unattached)
        })
        .await?;
    let storage = &state.media_storage;
    let file = storage.create_temporary_file()?.into_temp_path();
    tokio::fs::copy(storage.get_file_path(media_id), &file).await?;
    let prepared_file = state
        .renderer
        .prepare_upload(&file, UploadPurpose::Photo)
        .await?;
    let media = MediaRow {
        owner_kind: OwnerKind::SavedCard,
        size_bytes: prepared_file.size_bytes,
        ..upload
    };
    Ok(PreparedPhoto { media, file })
}

/// Replaces the unattached upload with `photo`, attaches it, and returns its id.
pub fn store_saved_card_photo(
    connection: &mut SqliteConnection,
    storage: &MediaStorage,
    PreparedPhoto { media, file }: PreparedPhoto,
) -> ApiResult<Id> {
    // Another request may have attached the upload while it was being prepared.
    queries::find_media(connection, media.id)?
        .filter(|upload| upload.owner_kind == OwnerKind::Unattached)
        .ok_or(ApiError::IdConflict)?;
    storage.store_file(file, media.id)?;
    Ok(queries::upsert_media(connection, &media)?.id)
}

fn require_own_media(
    connection: &mut SqliteConnection,
    field: &str,
    user_id: Id,
    media_id: Id,
    owner_kind: OwnerKind,
) -> ApiResult<MediaRow> {
    queries::find_media(connection, media_id)?
        .filter(|media| media.uploader_id == user_id && media.owner_kind == owner_kind)
        .ok_or_else(|| {
            ApiError::invalid_value(field, &format!("is not the caller's {owner_kind} media"))
        })
}

fn copy_file_details(
    connection: &mut SqliteConnection,
    source: &MediaRow,
    target: MediaRow,
) -> ApiResult<Id> {
    let copy = MediaRow {
        mime_type: source.mime_type,
        size_bytes: source.size_bytes,
        page_count: source.page_count,
        stored_at: Some(target.created_at),
        ..target
    };
    Ok(queries::upsert_media(connection, &copy)?.id)
}
