//! Starting a new site from an existing one.

use diesel::prelude::*;

use super::models::SiteRow;
use crate::db::Id;
use crate::documents::models::{DocumentCategory, DocumentRow, VersionRow};
use crate::documents::queries::{insert_document, insert_version, list_documents};
use crate::error::{ApiError, ApiResult};
use crate::media::models::MediaRow;
use crate::media::queries::{find_media, upsert_media};
use crate::media::storage::MediaStorage;
use crate::notices::models::NoticeRow;
use crate::notices::queries::{insert_notice, list_notices};

/// Copies the template's notices, and the current version of each of its safety documents, to `site`.
pub fn copy_site_content(
    connection: &mut SqliteConnection,
    storage: &MediaStorage,
    template_site_id: Id,
    site: &SiteRow,
) -> ApiResult<()> {
    for notice in list_notices(connection, template_site_id)? {
        copy_notice(connection, notice, site)?;
    }
    for (document, current, _) in list_documents(connection, template_site_id, site.owner_id)? {
        if document.category == DocumentCategory::Safety {
            copy_document(connection, storage, document, current.version, site)?;
        }
    }
    Ok(())
}

fn copy_notice(
    connection: &mut SqliteConnection,
    source: NoticeRow,
    site: &SiteRow,
) -> QueryResult<NoticeRow> {
    let notice = NoticeRow {
        id: Id::generate(),
        site_id: site.id,
        edit_version: 1,
        updated_at: site.created_at,
        ..source
    };
    insert_notice(connection, &notice)
}

fn copy_document(
    connection: &mut SqliteConnection,
    storage: &MediaStorage,
    source_document: DocumentRow,
    source_version: VersionRow,
    site: &SiteRow,
) -> ApiResult<()> {
    let document = DocumentRow {
        id: Id::generate(),
        site_id: site.id,
        current_version_number: 1,
        edit_version: 1,
        updated_at: site.created_at,
        ..source_document
    };
    let version = VersionRow {
        id: Id::generate(),
        document_id: document.id,
        number: document.current_version_number,
        media_id: copy_media(connection, storage, source_version.media_id, site)?,
        // A note describes a change from the previous version, which the copy does not have.
        note: None,
        created_at: site.created_at,
        thumbnail_media_id: None,
        is_thumbnail_pending: true,
        ..source_version
    };
    insert_document(connection, &document)?;
    Ok(insert_version(connection, &version)?)
}

fn copy_media(
    connection: &mut SqliteConnection,
    storage: &MediaStorage,
    source_id: Id,
    site: &SiteRow,
) -> ApiResult<Id> {
    let media = MediaRow {
        id: Id::generate_random(),
        uploader_id: site.owner_id,
        site_id: Some(site.id),
        created_at: site.created_at,
        ..find_media(connection, source_id)?.ok_or(ApiError::NotFound)?
    };
    storage.copy_file(source_id, media.id)?;
    Ok(upsert_media(connection, &media)?.id)
}
