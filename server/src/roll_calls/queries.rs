use diesel::prelude::*;

use super::models::{RollCallPerson, RollCallRow};
use crate::db::schema::roll_calls;
use crate::db::{Id, JsonColumn};

pub fn insert_roll_call(
    connection: &mut SqliteConnection,
    row: &RollCallRow,
    people: &[RollCallPerson],
) -> QueryResult<usize> {
    diesel::insert_into(roll_calls::table)
        .values((row, roll_calls::people.eq(JsonColumn(people))))
        .execute(connection)
}

pub fn find_roll_call(
    connection: &mut SqliteConnection,
    roll_call_id: Id,
) -> QueryResult<Option<RollCallRow>> {
    roll_calls::table
        .find(roll_call_id)
        .select(RollCallRow::as_select())
        .first(connection)
        .optional()
}

pub fn list_people(
    connection: &mut SqliteConnection,
    roll_call_id: Id,
) -> QueryResult<Vec<RollCallPerson>> {
    roll_calls::table
        .find(roll_call_id)
        .select(roll_calls::people)
        .first(connection)
        .map(|JsonColumn(people)| people)
}

/// Lists up to `limit` roll calls, newest first, starting after `cursor_row`.
pub fn list_roll_calls(
    connection: &mut SqliteConnection,
    site_id: Id,
    cursor_row: Option<&RollCallRow>,
    limit: usize,
) -> QueryResult<Vec<RollCallRow>> {
    let mut query = roll_calls::table
        .filter(roll_calls::site_id.eq(site_id))
        .order((roll_calls::started_at.desc(), roll_calls::id.desc()))
        .limit(limit as i64)
        .select(RollCallRow::as_select())
        .into_boxed();
    if let Some(row) = cursor_row {
        query = query
            .filter(roll_calls::started_at.le(row.started_at))
            .filter(
                roll_calls::started_at
                    .lt(row.started_at)
                    .or(roll_calls::id.lt(row.id)),
            );
    }
    query.load(connection)
}
