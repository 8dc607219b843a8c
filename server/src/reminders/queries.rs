use std::collections::HashMap;

use diesel::dsl::{count_star, max};
use diesel::prelude::*;

use super::models::{SmsRequestRow, SmsRequestStatus};
use crate::attendance::queries::IsOpen;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::{attendance, sms_requests};

pub fn find_sms_request(
    connection: &mut SqliteConnection,
    request_id: Id,
) -> QueryResult<Option<SmsRequestRow>> {
    sms_requests::table
        .find(request_id)
        .first(connection)
        .optional()
}

pub fn insert_sms_request(
    connection: &mut SqliteConnection,
    request: &SmsRequestRow,
) -> QueryResult<()> {
    diesel::insert_into(sms_requests::table)
        .values(request)
        .execute(connection)?;
    update_reminder_count(connection, request.attendance_id)
}

pub fn set_sms_request_status(
    connection: &mut SqliteConnection,
    request_id: Id,
    status: SmsRequestStatus,
) -> QueryResult<SmsRequestRow> {
    let request: SmsRequestRow = diesel::update(sms_requests::table.find(request_id))
        .set(sms_requests::status.eq(status))
        .get_result(connection)?;
    update_reminder_count(connection, request.attendance_id)?;
    Ok(request)
}

/// Maps the id of each open record of the site to the status of its latest request, if it has one.
pub fn load_latest_sms_statuses(
    connection: &mut SqliteConnection,
    site_id: Id,
) -> QueryResult<HashMap<Id, SmsRequestStatus>> {
    let statuses: Vec<(Id, SmsRequestStatus)> = attendance::table
        .inner_join(sms_requests::table)
        .filter(attendance::site_id.eq(site_id))
        .filter(IsOpen)
        .order((sms_requests::created_at, sms_requests::id))
        .select((attendance::id, sms_requests::status))
        .load(connection)?;
    Ok(statuses.into_iter().collect())
}

/// Every request that has not definitely failed counts against the record's quota.
fn update_reminder_count(connection: &mut SqliteConnection, attendance_id: Id) -> QueryResult<()> {
    let (count, latest_created_at): (i64, Option<UtcInstant>) = sms_requests::table
        .filter(sms_requests::attendance_id.eq(attendance_id))
        .filter(sms_requests::status.ne(SmsRequestStatus::Failed))
        .select((count_star(), max(sms_requests::created_at)))
        .get_result(connection)?;
    diesel::update(attendance::table.find(attendance_id))
        .set((
            attendance::reminder_count.eq(count as i32),
            attendance::last_reminder_at.eq(latest_created_at),
        ))
        .execute(connection)?;
    Ok(())
}
