use diesel::dsl::{exists, max};
use diesel::expression::ValidGrouping;
use diesel::prelude::*;
use diesel::query_builder::{AstPass, QueryFragment, QueryId};
use diesel::sql_types::Bool;
use diesel::sqlite::Sqlite;

use super::models::{AttendanceEventRow, AttendanceRow};
use crate::accounts::models::UserRow;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::{
    attendance, attendance_events, inductions, memberships, sites, submitted_cards, users,
};
use crate::memberships::models::MembershipRow;
use crate::sites::models::SiteRow;

/// The condition of the `open_attendance_*` partial indexes. With a bound status SQLite would
/// prepare the statement again on each run, and Diesel caches no statement that contains `sql()`.
#[derive(Debug, Clone, Copy, QueryId, ValidGrouping)]
pub struct IsOpen;

impl Expression for IsOpen {
    type SqlType = Bool;
}

impl<Source> AppearsOnTable<Source> for IsOpen where attendance::status: AppearsOnTable<Source> {}

impl QueryFragment<Sqlite> for IsOpen {
    fn walk_ast<'b>(&'b self, mut pass: AstPass<'_, 'b, Sqlite>) -> QueryResult<()> {
        pass.push_sql("(attendance.status = 'on_site' AND attendance.voided_at IS NULL)");
        Ok(())
    }
}

pub fn get_attendance(
    connection: &mut SqliteConnection,
    attendance_id: Id,
) -> QueryResult<AttendanceRow> {
    attendance::table.find(attendance_id).get_result(connection)
}

pub fn insert_attendance(
    connection: &mut SqliteConnection,
    row: &AttendanceRow,
) -> QueryResult<()> {
    diesel::insert_into(attendance::table)
        .values(row)
        .execute(connection)?;
    Ok(())
}

pub fn update_attendance(
    connection: &mut SqliteConnection,
    row: &AttendanceRow,
) -> QueryResult<AttendanceRow> {
    diesel::update(row).set(row).get_result(connection)
}

pub fn find_open_attendance(
    connection: &mut SqliteConnection,
    user_id: Id,
) -> QueryResult<Option<AttendanceRow>> {
    attendance::table
        .filter(attendance::user_id.eq(user_id))
        .filter(IsOpen)
        .get_result(connection)
        .optional()
}

pub fn list_open_attendance_arrived_by(
    connection: &mut SqliteConnection,
    cutoff: UtcInstant,
) -> QueryResult<Vec<AttendanceRow>> {
    attendance::table
        .filter(IsOpen)
        .filter(attendance::effective_arrived_at.le(cutoff))
        .load(connection)
}

/// Whether the user has an unvoided arrival after `instant` on both the device's and the server's clock.
pub fn has_arrival_after(
    connection: &mut SqliteConnection,
    user_id: Id,
    instant: UtcInstant,
) -> QueryResult<bool> {
    let later_arrivals = attendance::table
        .filter(attendance::user_id.eq(user_id))
        .filter(attendance::arrived_at.gt(instant))
        .filter(attendance::effective_arrived_at.gt(instant))
        .filter(attendance::voided_at.is_null());
    diesel::select(exists(later_arrivals)).get_result(connection)
}

/// Lists the user's records, newest first, starting after `cursor`.
pub fn list_attendance_of_user(
    connection: &mut SqliteConnection,
    user_id: Id,
    cursor: Option<&AttendanceRow>,
    limit: usize,
) -> QueryResult<Vec<(AttendanceRow, SiteRow)>> {
    let mut query = attendance::table
        .inner_join(sites::table)
        .filter(attendance::user_id.eq(user_id))
        .order((attendance::arrived_at.desc(), attendance::id.desc()))
        .limit(limit as i64)
        .into_boxed();
    if let Some(cursor) = cursor {
        let is_older = attendance::arrived_at.lt(cursor.arrived_at);
        query = query
            .filter(attendance::arrived_at.le(cursor.arrived_at))
            .filter(is_older.or(attendance::id.lt(cursor.id)));
    }
    query.load(connection)
}

/// Loads all that a sign-in needs to know about a member in one statement.
pub fn find_member_at_site(
    connection: &mut SqliteConnection,
    site_id: Id,
    user_id: Id,
) -> QueryResult<Option<(MembershipRow, UserRow, SiteRow)>> {
    memberships::table
        .inner_join(users::table)
        .inner_join(sites::table)
        .filter(memberships::site_id.eq(site_id))
        .filter(memberships::user_id.eq(user_id))
        .filter(users::deleted_at.is_null())
        .get_result(connection)
        .optional()
}

pub fn find_event(
    connection: &mut SqliteConnection,
    event_id: Id,
) -> QueryResult<Option<AttendanceEventRow>> {
    attendance_events::table
        .find(event_id)
        .get_result(connection)
        .optional()
}

pub fn find_last_sequence_number(
    connection: &mut SqliteConnection,
    attendance_id: Id,
) -> QueryResult<Option<i32>> {
    attendance_events::table
        .filter(attendance_events::attendance_id.eq(attendance_id))
        .select(max(attendance_events::sequence_number))
        .get_result(connection)
}

pub fn insert_event(
    connection: &mut SqliteConnection,
    event: &AttendanceEventRow,
) -> QueryResult<()> {
    diesel::insert_into(attendance_events::table)
        .values(event)
        .execute(connection)?;
    Ok(())
}

pub fn list_events(
    connection: &mut SqliteConnection,
    attendance_id: Id,
) -> QueryResult<Vec<AttendanceEventRow>> {
    attendance_events::table
        .filter(attendance_events::attendance_id.eq(attendance_id))
        .order(attendance_events::sequence_number)
        .load(connection)
}

/// Returns the id and completion time of the user's last induction that was received by `instant`.
pub fn find_induction_received_by(
    connection: &mut SqliteConnection,
    site_id: Id,
    user_id: Id,
    instant: UtcInstant,
) -> QueryResult<Option<(Id, UtcInstant)>> {
    inductions::table
        .filter(inductions::site_id.eq(site_id))
        .filter(inductions::user_id.eq(user_id))
        .filter(inductions::received_at.le(instant))
        .order((inductions::received_at.desc(), inductions::id.desc()))
        .select((inductions::id, inductions::completed_at))
        .first(connection)
        .optional()
}

pub fn count_licences(connection: &mut SqliteConnection, induction_id: Id) -> QueryResult<i64> {
    submitted_cards::table
        .filter(submitted_cards::induction_id.eq(induction_id))
        .filter(submitted_cards::licence_type.is_not_null())
        .count()
        .get_result(connection)
}
