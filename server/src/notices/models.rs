use diesel::prelude::*;

use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::notices;

#[derive(Queryable, Selectable, Insertable, Identifiable, AsChangeset)]
#[diesel(table_name = notices)]
pub struct NoticeRow {
    pub id: Id,
    pub site_id: Id,
    pub text: String,
    pub pinned: bool,
    pub position: i32,
    pub edit_version: i32,
    pub updated_at: UtcInstant,
}
