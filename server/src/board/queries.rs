use std::ops::Range;

use diesel::prelude::*;

use crate::attendance::models::AttendanceRow;
use crate::attendance::queries::IsOpen;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::{attendance, memberships, users};
use crate::memberships::models::InductionState;

/// An open record with its member's current details, each of which is `None` for a visitor.
#[derive(Queryable)]
pub struct BoardRow {
    pub attendance: AttendanceRow,
    pub membership_id: Option<Id>,
    pub induction_state: Option<InductionState>,
    pub mobile: Option<String>,
}

pub fn list_board_rows(
    connection: &mut SqliteConnection,
    site_id: Id,
) -> QueryResult<Vec<BoardRow>> {
    let membership_of_attendee = memberships::site_id
        .eq(attendance::site_id)
        .and(memberships::user_id.nullable().eq(attendance::user_id));
    attendance::table
        .left_join(memberships::table.on(membership_of_attendee))
        .left_join(users::table)
        .filter(attendance::site_id.eq(site_id))
        .filter(IsOpen)
        .order((attendance::effective_arrived_at, attendance::id))
        .select((
            attendance::all_columns,
            memberships::id.nullable(),
            memberships::induction_state.nullable(),
            users::mobile.nullable(),
        ))
        .load(connection)
}

pub fn count_arrivals(
    connection: &mut SqliteConnection,
    site_id: Id,
    range: Range<UtcInstant>,
) -> QueryResult<i64> {
    attendance::table
        .filter(attendance::site_id.eq(site_id))
        .filter(attendance::arrived_at.ge(range.start))
        .filter(attendance::arrived_at.lt(range.end))
        .filter(attendance::voided_at.is_null())
        .count()
        .get_result(connection)
}
