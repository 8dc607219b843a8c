use diesel::SqliteConnection;

use super::dto::{Attendance, AttendanceDetail, AttendanceInduction, OwnAttendancePage};
use super::models::AttendanceRow;
use super::queries;
use crate::accounts::queries::get_user;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::memberships::queries::find_membership;
use crate::pagination::truncate_page;
use crate::sites::queries::get_site;
use crate::state::AppState;

const PAGE_SIZE: usize = 60;

pub async fn list_own_attendance(
    state: &AppState,
    user_id: Id,
    cursor: Option<Id>,
) -> ApiResult<OwnAttendancePage> {
    state
        .db
        .read(move |connection| {
            let cursor_row = cursor
                .map(|attendance_id| require_own_attendance(connection, attendance_id, user_id))
                .transpose()?;
            let mut rows = queries::list_attendance_of_user(
                connection,
                user_id,
                cursor_row.as_ref(),
                PAGE_SIZE + 1,
            )?;
            Ok(OwnAttendancePage {
                next_cursor: truncate_page(&mut rows, PAGE_SIZE, |(row, _)| row.id),
                items: rows
                    .into_iter()
                    .map(|(row, site)| Attendance::new(row, &site))
                    .collect(),
                open: queries::find_open_attendance(connection, user_id)?
                    .map(|row| build_attendance(connection, row))
                    .transpose()?,
            })
        })
        .await
}

/// Allows the record's worker and the managers of its site.
pub async fn get_attendance_detail(
    state: &AppState,
    user_id: Id,
    attendance_id: Id,
) -> ApiResult<AttendanceDetail> {
    state
        .db
        .read(move |connection| {
            let row = queries::get_attendance(connection, attendance_id)?;
            let is_own = row.user_id == Some(user_id);
            let can_manage = find_membership(connection, row.site_id, user_id)?
                .is_some_and(|membership| membership.is_manager());
            if !is_own && !can_manage {
                return Err(ApiError::Forbidden);
            }
            let events = queries::list_events(connection, row.id)?;
            Ok(AttendanceDetail {
                events: events.into_iter().map(Into::into).collect(),
                clock_offset_ms: row.clock_offset_ms,
                induction: find_induction(connection, &row)?,
                can_manage,
                mobile: find_mobile(connection, &row)?.filter(|_| !is_own),
                attendance: build_attendance(connection, row)?,
            })
        })
        .await
}

pub fn build_attendance(
    connection: &mut SqliteConnection,
    row: AttendanceRow,
) -> ApiResult<Attendance> {
    let site = get_site(connection, row.site_id)?;
    Ok(Attendance::new(row, &site))
}

fn require_own_attendance(
    connection: &mut SqliteConnection,
    attendance_id: Id,
    user_id: Id,
) -> ApiResult<AttendanceRow> {
    let row = queries::get_attendance(connection, attendance_id)?;
    if row.user_id != Some(user_id) {
        return Err(ApiError::Forbidden);
    }
    Ok(row)
}

fn find_mobile(
    connection: &mut SqliteConnection,
    row: &AttendanceRow,
) -> ApiResult<Option<String>> {
    match row.user_id {
        Some(user_id) => Ok(get_user(connection, user_id)?.mobile),
        None => Ok(row.visitor_mobile.clone()),
    }
}

fn find_induction(
    connection: &mut SqliteConnection,
    row: &AttendanceRow,
) -> ApiResult<Option<AttendanceInduction>> {
    let Some(user_id) = row.user_id else {
        return Ok(None);
    };
    let induction =
        queries::find_induction_received_by(connection, row.site_id, user_id, row.received_at)?;
    let Some((id, completed_at)) = induction else {
        return Ok(None);
    };
    Ok(Some(AttendanceInduction {
        id,
        completed_at,
        licence_count: queries::count_licences(connection, id)?,
    }))
}
