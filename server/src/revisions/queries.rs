use diesel::prelude::*;

use super::models::{RevisionContent, RevisionDocument, RevisionNotice, SiteRevision};
use crate::clock::UtcInstant;
use crate::db::schema::{document_versions, documents, media, notices, site_revisions, sites};
use crate::db::{Id, JsonColumn};
use crate::documents::models::DocumentCategory;
use crate::sites::models::SiteRow;

pub fn get_revision(
    connection: &mut SqliteConnection,
    site_id: Id,
    number: i32,
) -> QueryResult<SiteRevision> {
    let content: JsonColumn<RevisionContent> = site_revisions::table
        .find((site_id, number))
        .select(site_revisions::content)
        .first(connection)?;
    Ok(SiteRevision {
        number,
        content: content.0,
    })
}

/// Stores `revision`, makes it the site's current one, and returns the updated site.
pub fn insert_revision(
    connection: &mut SqliteConnection,
    site_id: Id,
    revision: SiteRevision,
    now: UtcInstant,
) -> QueryResult<SiteRow> {
    diesel::insert_into(site_revisions::table)
        .values((
            site_revisions::site_id.eq(site_id),
            site_revisions::number.eq(revision.number),
            site_revisions::content.eq(JsonColumn(revision.content)),
            site_revisions::created_at.eq(now),
        ))
        .execute(connection)?;
    diesel::update(sites::table.find(site_id))
        .set(sites::revision_number.eq(revision.number))
        .get_result(connection)
}

pub fn list_current_notices(
    connection: &mut SqliteConnection,
    site_id: Id,
) -> QueryResult<Vec<RevisionNotice>> {
    notices::table
        .filter(notices::site_id.eq(site_id))
        .order((notices::pinned.desc(), notices::position))
        .select((notices::id, notices::text, notices::pinned))
        .load(connection)
}

pub fn list_current_safety_documents(
    connection: &mut SqliteConnection,
    site_id: Id,
) -> QueryResult<Vec<RevisionDocument>> {
    documents::table
        .inner_join(document_versions::table.inner_join(media::table))
        .filter(documents::site_id.eq(site_id))
        .filter(documents::category.eq(DocumentCategory::Safety))
        .filter(documents::deleted_at.is_null())
        .filter(document_versions::number.eq(documents::current_version_number))
        .order((documents::required.desc(), documents::id))
        .select((
            documents::id,
            documents::title,
            documents::required,
            document_versions::id,
            document_versions::number,
            media::id,
            media::mime_type.assume_not_null(),
            media::size_bytes,
            media::page_count,
        ))
        .load(connection)
}
