use diesel::dsl::sql;
use diesel::prelude::*;
use diesel::sql_types::Bool;

use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::{attendance, memberships, users};
use crate::memberships::models::InductionState;

#[derive(Queryable, Selectable)]
#[diesel(table_name = attendance)]
pub struct OpenAttendanceRow {
    pub id: Id,
    pub user_id: Option<Id>,
    pub full_name: String,
    pub company: String,
    pub trade: String,
    pub visitor_mobile: Option<String>,
    pub reason: String,
    pub arrived_at: UtcInstant,
    pub effective_arrived_at: UtcInstant,
}

/// Each row comes with its member's current induction state and mobile number.
pub fn list_open_attendance(
    connection: &mut SqliteConnection,
    site_id: Id,
) -> QueryResult<Vec<(OpenAttendanceRow, Option<InductionState>, Option<String>)>> {
    let membership_of_attendee = memberships::site_id
        .eq(attendance::site_id)
        .and(memberships::user_id.nullable().eq(attendance::user_id));
    attendance::table
        .left_join(memberships::table.on(membership_of_attendee))
        .left_join(users::table)
        .filter(attendance::site_id.eq(site_id))
        .filter(sql::<Bool>("attendance.status = 'on_site'"))
        .filter(attendance::voided_at.is_null())
        .order((attendance::effective_arrived_at, attendance::id))
        .select((
            OpenAttendanceRow::as_select(),
            memberships::induction_state.nullable(),
            users::mobile.nullable(),
        ))
        .load(connection)
}

pub fn count_arrivals_since(
    connection: &mut SqliteConnection,
    site_id: Id,
    start: UtcInstant,
) -> QueryResult<i64> {
    attendance::table
        .filter(attendance::site_id.eq(site_id))
        .filter(attendance::arrived_at.ge(start))
        .filter(attendance::voided_at.is_null())
        .count()
        .get_result(connection)
}
