//! Closing a record without a departure. The server never invents one.

use diesel::{QueryResult, SqliteConnection};

use super::events::{NewEvent, save_change};
use super::models::{AttendanceEventKind, AttendanceRow};
use super::queries;
use super::time_rules::AUTO_CLOSE_AFTER;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::ApiResult;
use crate::state::AppState;

/// One pass of the job that closes each record that is still open 18 hours after its arrival.
pub async fn close_overdue_attendance(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    let closed_rows = state
        .db
        .write(move |connection| {
            let rows =
                queries::list_open_attendance_arrived_by(connection, now - AUTO_CLOSE_AFTER)?;
            for row in &rows {
                close_attendance(connection, row, AttendanceEventKind::ClosedOverdue, now)?;
            }
            Ok(rows)
        })
        .await?;
    for row in closed_rows {
        state.board_changes.notify_site(row.site_id);
    }
    Ok(())
}

/// For account deletion. Returns the id of the site whose board changed, if any did.
pub fn close_open_attendance_of_user(
    connection: &mut SqliteConnection,
    user_id: Id,
    now: UtcInstant,
) -> QueryResult<Option<Id>> {
    let Some(row) = queries::find_open_attendance(connection, user_id)? else {
        return Ok(None);
    };
    close_attendance(
        connection,
        &row,
        AttendanceEventKind::ClosedAccountDeleted,
        now,
    )?;
    Ok(Some(row.site_id))
}

pub(super) fn close_attendance(
    connection: &mut SqliteConnection,
    row: &AttendanceRow,
    cause: AttendanceEventKind,
    now: UtcInstant,
) -> QueryResult<AttendanceRow> {
    let mut event = NewEvent::new(cause, None, now);
    if cause == AttendanceEventKind::ClosedOverdue {
        // After downtime or a late sync, `now` is later than the time at which the limit passed.
        event.occurred_at = row.effective_arrived_at + AUTO_CLOSE_AFTER;
    }
    save_change(connection, row, row.to_auto_closed(), event)
}
