use diesel::SqliteConnection;

use super::access::get_readable_document;
use super::dto::{DocumentPath, DocumentVersion, NewDocumentVersion};
use super::models::{DocumentRow, VersionRow};
use super::queries;
use crate::accounts::queries::get_user;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::limits::{MAX_REVISION_LABEL_LENGTH, MAX_VERSION_NOTE_LENGTH};
use crate::media::models::{MediaRow, OwnerKind};
use crate::media::queries::{find_media, upsert_media};
use crate::state::AppState;
use crate::validation::parse_optional_line;

pub async fn list_versions(
    state: &AppState,
    user_id: Id,
    path: DocumentPath,
) -> ApiResult<Vec<DocumentVersion>> {
    state
        .db
        .read(move |connection| {
            let document =
                get_readable_document(connection, path.site_id, path.document_id, user_id)?;
            let versions = queries::list_versions(connection, document.id)?;
            Ok(versions.into_iter().map(DocumentVersion::from).collect())
        })
        .await
}

/// Stores `request` as version `document.current_version_number`.
pub(super) fn insert_current_version(
    connection: &mut SqliteConnection,
    document: &DocumentRow,
    request: &NewDocumentVersion,
    uploader_id: Id,
) -> ApiResult<()> {
    if queries::find_version(connection, request.version_id)?.is_some() {
        return Err(ApiError::IdConflict);
    }
    let version = VersionRow {
        id: request.version_id,
        document_id: document.id,
        number: document.current_version_number,
        media_id: request.media_id,
        revision_label: parse_optional_line(
            "revisionLabel",
            request.revision_label.as_deref(),
            MAX_REVISION_LABEL_LENGTH,
        )?,
        note: parse_optional_line("note", request.note.as_deref(), MAX_VERSION_NOTE_LENGTH)?,
        uploader_name: get_user(connection, uploader_id)?.full_name,
        created_at: document.updated_at,
        thumbnail_media_id: None,
        is_thumbnail_pending: true,
    };
    attach_media(connection, request.media_id, document.site_id, uploader_id)?;
    Ok(queries::insert_version(connection, &version)?)
}

fn attach_media(
    connection: &mut SqliteConnection,
    media_id: Id,
    site_id: Id,
    user_id: Id,
) -> ApiResult<()> {
    let media = find_media(connection, media_id)?
        .filter(|media| media.uploader_id == user_id)
        .filter(|media| media.owner_kind == OwnerKind::Unattached && media.is_stored())
        .ok_or_else(|| {
            ApiError::invalid_value("mediaId", "is not an unattached upload of the caller")
        })?;
    let attached_media = MediaRow {
        owner_kind: OwnerKind::Document,
        site_id: Some(site_id),
        ..media
    };
    upsert_media(connection, &attached_media)?;
    Ok(())
}
