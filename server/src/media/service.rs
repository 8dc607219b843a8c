use actix_multipart::Multipart;
use diesel::SqliteConnection;
use jiff::SignedDuration;

use super::models::{MediaRow, MimeType, OwnerKind};
use super::queries;
use super::storage::MediaStorage;
use super::upload_stream::receive_file;
use crate::cards::queries::find_submitted_card_by_photo;
use crate::cards::saved_cards::save_submitted_card;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::documents::models::DocumentCategory;
use crate::documents::queries::get_category_of_media;
use crate::error::{ApiError, ApiResult};
use crate::inductions::completion::complete_induction_if_uploaded;
use crate::limits::MAX_DAILY_UPLOAD_BYTES;
use crate::memberships::guards::{require_full_access, require_manager, require_member};
use crate::rate_limits::count_seconds_until;
use crate::rendering::UploadPurpose;
use crate::state::AppState;

const QUOTA_WINDOW: SignedDuration = SignedDuration::from_hours(24);
const UNATTACHED_MEDIA_LIFETIME: SignedDuration = SignedDuration::from_hours(7 * 24);

/// Stores the uploaded file as `media_id`. A replay changes nothing.
pub async fn upload_media(
    state: &AppState,
    user_id: Id,
    media_id: Id,
    multipart: Multipart,
) -> ApiResult<()> {
    let now = state.clock.now();
    let target = state
        .db
        .read(move |connection| get_upload_target(connection, user_id, media_id, now))
        .await?;
    // A replay's body is read too: a client that is still sending would miss an early response.
    let file = receive_file(&state.media_storage, multipart).await?;
    if target.is_stored() {
        return Ok(());
    }

    let purpose = match target.owner_kind {
        OwnerKind::Evidence | OwnerKind::SavedCard => UploadPurpose::Photo,
        OwnerKind::Unattached | OwnerKind::Document => UploadPurpose::Document,
    };
    let prepared_file = state.renderer.prepare_upload(&file, purpose).await?;

    let storage = state.media_storage.clone();
    let replaced_media_id = state
        .db
        .write(move |connection| {
            let target = get_upload_target(connection, user_id, media_id, now)?;
            if target.is_stored() {
                return Ok(None);
            }
            storage.store_file(file, media_id)?;
            let stored_media = MediaRow {
                mime_type: Some(prepared_file.mime_type),
                size_bytes: prepared_file.size_bytes,
                page_count: prepared_file.page_count,
                stored_at: Some(now),
                ..target
            };
            queries::upsert_media(connection, &stored_media)?;
            update_evidence_owner(connection, &storage, &stored_media, now)
        })
        .await?;
    if let Some(site_id) = target.site_id {
        state.board_changes.notify_site(site_id);
    }
    Ok(state.media_storage.remove_files(replaced_media_id)?)
}

/// Deletes uploads that no record has attached within 7 days.
pub async fn purge_unattached_media(state: &AppState) -> ApiResult<()> {
    let cutoff = state.clock.now() - UNATTACHED_MEDIA_LIFETIME;
    let media_ids = state
        .db
        .write(move |connection| {
            Ok(queries::delete_unattached_media_created_before(
                connection, cutoff,
            )?)
        })
        .await?;
    Ok(state.media_storage.remove_files(media_ids)?)
}

/// Checks that the user may read `media_id`, and returns the file's type.
pub async fn authorize_download(
    state: &AppState,
    user_id: Id,
    media_id: Id,
) -> ApiResult<MimeType> {
    state
        .db
        .read(move |connection| {
            let media = queries::find_media(connection, media_id)?.ok_or(ApiError::NotFound)?;
            require_read_access(connection, &media, user_id)?;
            media.mime_type.ok_or(ApiError::NotFound)
        })
        .await
}

/// Completes the induction and saves the card that were waiting for the file of `media`.
///
/// Returns the id of a saved card's photo that this replaced.
fn update_evidence_owner(
    connection: &mut SqliteConnection,
    storage: &MediaStorage,
    media: &MediaRow,
    now: UtcInstant,
) -> ApiResult<Option<Id>> {
    let (OwnerKind::Evidence, Some(site_id)) = (media.owner_kind, media.site_id) else {
        return Ok(None);
    };
    complete_induction_if_uploaded(connection, site_id, media.uploader_id, now)?;
    match find_submitted_card_by_photo(connection, media.id)? {
        Some(card) => save_submitted_card(connection, storage, media.uploader_id, card, now),
        None => Ok(None),
    }
}

fn require_read_access(
    connection: &mut SqliteConnection,
    media: &MediaRow,
    user_id: Id,
) -> ApiResult<()> {
    match (media.owner_kind, media.site_id) {
        (OwnerKind::Document, Some(site_id)) => {
            match get_category_of_media(connection, media.id)? {
                DocumentCategory::Safety => require_member(connection, site_id, user_id),
                DocumentCategory::Plan | DocumentCategory::Spec => {
                    require_full_access(connection, site_id, user_id)
                }
            }
            .map(drop)
        }
        _ if media.uploader_id == user_id => Ok(()),
        (OwnerKind::Evidence, Some(site_id)) => {
            require_manager(connection, site_id, user_id).map(drop)
        }
        _ => Err(ApiError::Forbidden),
    }
}

/// Returns the row that the upload fills: a reserved one, an already stored one, or a new one.
fn get_upload_target(
    connection: &mut SqliteConnection,
    user_id: Id,
    media_id: Id,
    now: UtcInstant,
) -> ApiResult<MediaRow> {
    let media = queries::find_media(connection, media_id)?
        .unwrap_or_else(|| MediaRow::new(media_id, user_id, now));
    if media.uploader_id != user_id {
        return Err(ApiError::IdConflict);
    }
    if !media.is_stored() {
        check_upload_quota(connection, user_id, now)?;
    }
    Ok(media)
}

fn check_upload_quota(
    connection: &mut SqliteConnection,
    user_id: Id,
    now: UtcInstant,
) -> ApiResult<()> {
    let uploads = queries::list_uploads_since(connection, user_id, now - QUOTA_WINDOW)?;
    let uploaded_bytes: i64 = uploads.iter().map(|(_, size_bytes)| size_bytes).sum();
    match uploads.first() {
        Some((oldest_stored_at, _)) if uploaded_bytes >= MAX_DAILY_UPLOAD_BYTES => {
            Err(ApiError::UploadQuotaExceeded {
                retry_after_seconds: count_seconds_until(*oldest_stored_at + QUOTA_WINDOW, now),
            })
        }
        _ => Ok(()),
    }
}
