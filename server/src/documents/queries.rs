use diesel::dsl::exists;
use diesel::prelude::*;

use super::dto::DocumentReader;
use super::models::{DocumentCategory, DocumentRow, VersionFile, VersionRow};
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::{document_versions, document_views, documents, media, memberships, users};
use crate::memberships::models::MembershipRow;

pub fn find_document(
    connection: &mut SqliteConnection,
    document_id: Id,
) -> QueryResult<Option<DocumentRow>> {
    documents::table
        .find(document_id)
        .first(connection)
        .optional()
}

/// Returns each document with its current version, and whether `user_id` has opened that version.
pub fn list_documents(
    connection: &mut SqliteConnection,
    site_id: Id,
    user_id: Id,
) -> QueryResult<Vec<(DocumentRow, VersionFile, bool)>> {
    let view = document_views::table
        .filter(document_views::version_id.eq(document_versions::id))
        .filter(document_views::user_id.eq(user_id));
    documents::table
        .inner_join(document_versions::table.inner_join(media::table))
        .filter(documents::site_id.eq(site_id))
        .filter(documents::deleted_at.is_null())
        .filter(document_versions::number.eq(documents::current_version_number))
        .order(documents::id)
        .select((
            DocumentRow::as_select(),
            VersionFile::as_select(),
            exists(view),
        ))
        .load(connection)
}

pub fn count_documents(connection: &mut SqliteConnection, site_id: Id) -> QueryResult<i64> {
    documents::table
        .filter(documents::site_id.eq(site_id))
        .filter(documents::deleted_at.is_null())
        .count()
        .get_result(connection)
}

pub fn insert_document(connection: &mut SqliteConnection, row: &DocumentRow) -> QueryResult<()> {
    row.insert_into(documents::table)
        .execute(connection)
        .map(drop)
}

pub fn update_document(connection: &mut SqliteConnection, row: &DocumentRow) -> QueryResult<()> {
    diesel::update(row).set(row).execute(connection).map(drop)
}

/// `media_id` is a version's file or thumbnail.
pub fn get_category_of_media(
    connection: &mut SqliteConnection,
    media_id: Id,
) -> QueryResult<DocumentCategory> {
    let is_file = document_versions::media_id.eq(media_id);
    let is_thumbnail = document_versions::thumbnail_media_id.eq(media_id);
    document_versions::table
        .inner_join(documents::table)
        .filter(is_file.or(is_thumbnail))
        .select(documents::category)
        .first(connection)
}

pub fn find_version(
    connection: &mut SqliteConnection,
    version_id: Id,
) -> QueryResult<Option<VersionRow>> {
    document_versions::table
        .find(version_id)
        .first(connection)
        .optional()
}

pub fn get_current_version(
    connection: &mut SqliteConnection,
    document: &DocumentRow,
) -> QueryResult<VersionFile> {
    document_versions::table
        .inner_join(media::table)
        .filter(document_versions::document_id.eq(document.id))
        .filter(document_versions::number.eq(document.current_version_number))
        .select(VersionFile::as_select())
        .first(connection)
}

pub fn list_versions(
    connection: &mut SqliteConnection,
    document_id: Id,
) -> QueryResult<Vec<VersionFile>> {
    document_versions::table
        .inner_join(media::table)
        .filter(document_versions::document_id.eq(document_id))
        .order(document_versions::number.desc())
        .select(VersionFile::as_select())
        .load(connection)
}

pub fn insert_version(connection: &mut SqliteConnection, row: &VersionRow) -> QueryResult<()> {
    row.insert_into(document_versions::table)
        .execute(connection)
        .map(drop)
}

/// Deletes the document's versions with their media rows, and returns the media ids.
pub fn delete_versions(connection: &mut SqliteConnection, document_id: Id) -> QueryResult<Vec<Id>> {
    let versions: Vec<VersionRow> = diesel::delete(document_versions::table)
        .filter(document_versions::document_id.eq(document_id))
        .get_results(connection)?;
    let file_ids = versions.iter().map(|version| version.media_id);
    let thumbnail_ids = versions
        .iter()
        .filter_map(|version| version.thumbnail_media_id);
    let media_ids: Vec<Id> = file_ids.chain(thumbnail_ids).collect();
    diesel::delete(media::table.filter(media::id.eq_any(&media_ids))).execute(connection)?;
    Ok(media_ids)
}

pub fn find_oldest_pending_thumbnail(
    connection: &mut SqliteConnection,
) -> QueryResult<Option<VersionFile>> {
    document_versions::table
        .inner_join(media::table)
        .filter(document_versions::is_thumbnail_pending)
        .order(document_versions::created_at)
        .select(VersionFile::as_select())
        .first(connection)
        .optional()
}

/// Ends the version's pending state. `thumbnail_media_id` is `None` when rendering failed.
pub fn set_thumbnail(
    connection: &mut SqliteConnection,
    version_id: Id,
    thumbnail_media_id: Option<Id>,
) -> QueryResult<()> {
    diesel::update(document_versions::table.find(version_id))
        .set((
            document_versions::thumbnail_media_id.eq(thumbnail_media_id),
            document_versions::is_thumbnail_pending.eq(false),
        ))
        .execute(connection)
        .map(drop)
}

pub fn is_version_opened(
    connection: &mut SqliteConnection,
    version_id: Id,
    user_id: Id,
) -> QueryResult<bool> {
    diesel::select(exists(document_views::table.find((version_id, user_id)))).get_result(connection)
}

/// Keeps an existing view, so `opened_at` stays the first one received.
pub fn insert_view(
    connection: &mut SqliteConnection,
    version_id: Id,
    user_id: Id,
    opened_at: UtcInstant,
) -> QueryResult<()> {
    diesel::insert_into(document_views::table)
        .values((
            document_views::version_id.eq(version_id),
            document_views::user_id.eq(user_id),
            document_views::opened_at.eq(opened_at),
        ))
        .on_conflict_do_nothing()
        .execute(connection)
        .map(drop)
}

/// Lists the site's current members by name, each with their view of `version_id`.
pub fn list_members_with_views(
    connection: &mut SqliteConnection,
    site_id: Id,
    version_id: Id,
) -> QueryResult<Vec<(MembershipRow, DocumentReader)>> {
    let view = document_views::table.on(document_views::user_id
        .eq(memberships::user_id)
        .and(document_views::version_id.eq(version_id)));
    memberships::table
        .inner_join(users::table)
        .left_join(view)
        .filter(memberships::site_id.eq(site_id))
        .filter(memberships::blocked_at.is_null())
        .filter(users::deleted_at.is_null())
        .order(users::full_name)
        .select((
            MembershipRow::as_select(),
            (
                users::id,
                users::full_name,
                users::company,
                document_views::opened_at.nullable(),
            ),
        ))
        .load(connection)
}
