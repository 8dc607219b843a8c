use diesel::prelude::*;

use super::models::DocumentCategory;
use crate::db::Id;
use crate::db::schema::{document_versions, documents};

pub fn get_category_of_media(
    connection: &mut SqliteConnection,
    media_id: Id,
) -> QueryResult<DocumentCategory> {
    document_versions::table
        .inner_join(documents::table)
        .filter(document_versions::media_id.eq(media_id))
        .select(documents::category)
        .first(connection)
}
