use diesel::prelude::*;

use super::models::{MediaRow, OwnerKind};
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::media;

pub fn find_media(
    connection: &mut SqliteConnection,
    media_id: Id,
) -> QueryResult<Option<MediaRow>> {
    media::table.find(media_id).first(connection).optional()
}

pub fn upsert_media(connection: &mut SqliteConnection, row: &MediaRow) -> QueryResult<MediaRow> {
    diesel::insert_into(media::table)
        .values(row)
        .on_conflict(media::id)
        .do_update()
        .set(row)
        .get_result(connection)
}

pub fn list_stored_media_ids(connection: &mut SqliteConnection) -> QueryResult<Vec<Id>> {
    media::table
        .filter(media::stored_at.is_not_null())
        .select(media::id)
        .load(connection)
}

/// Returns the time and size of each upload, oldest first.
pub fn list_uploads_since(
    connection: &mut SqliteConnection,
    uploader_id: Id,
    since: UtcInstant,
) -> QueryResult<Vec<(UtcInstant, i64)>> {
    media::table
        .filter(media::uploader_id.eq(uploader_id))
        .filter(media::stored_at.gt(since))
        .order(media::stored_at)
        .select((media::stored_at.assume_not_null(), media::size_bytes))
        .load(connection)
}

pub fn delete_media(connection: &mut SqliteConnection, media_id: Id) -> QueryResult<usize> {
    diesel::delete(media::table.find(media_id)).execute(connection)
}

/// Returns the ids of the deleted rows.
pub fn delete_unattached_media_created_before(
    connection: &mut SqliteConnection,
    cutoff: UtcInstant,
) -> QueryResult<Vec<Id>> {
    diesel::delete(media::table)
        .filter(media::owner_kind.eq(OwnerKind::Unattached))
        .filter(media::created_at.lt(cutoff))
        .returning(media::id)
        .get_results(connection)
}
