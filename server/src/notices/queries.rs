use diesel::prelude::*;

use super::models::NoticeRow;
use crate::db::Id;
use crate::db::schema::notices;

pub fn get_notice(connection: &mut SqliteConnection, notice_id: Id) -> QueryResult<NoticeRow> {
    notices::table.find(notice_id).first(connection)
}

/// Returns the notices in display order: pinned ones first.
pub fn list_notices(connection: &mut SqliteConnection, site_id: Id) -> QueryResult<Vec<NoticeRow>> {
    notices::table
        .filter(notices::site_id.eq(site_id))
        .order((notices::pinned.desc(), notices::position))
        .load(connection)
}

pub fn insert_notice(
    connection: &mut SqliteConnection,
    notice: &NoticeRow,
) -> QueryResult<NoticeRow> {
    diesel::insert_into(notices::table)
        .values(notice)
        .get_result(connection)
}

pub fn update_notice(
    connection: &mut SqliteConnection,
    notice: &NoticeRow,
) -> QueryResult<NoticeRow> {
    diesel::update(notice).set(notice).get_result(connection)
}

pub fn update_positions(connection: &mut SqliteConnection, notice_ids: &[Id]) -> QueryResult<()> {
    for (position, notice_id) in (0..).zip(notice_ids) {
        diesel::update(notices::table.find(notice_id))
            .set(notices::position.eq(position))
            .execute(connection)?;
    }
    Ok(())
}

pub fn delete_notice(connection: &mut SqliteConnection, notice_id: Id) -> QueryResult<usize> {
    diesel::delete(notices::table.find(notice_id)).execute(connection)
}
