use diesel::prelude::*;

use super::models::MediaRow;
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
