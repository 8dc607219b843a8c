use diesel::SqliteConnection;

use super::dto::Attendance;
use super::queries;
use super::reading::build_attendance;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Runs `write` in a transaction, then notifies the site's board. `write` must append an event with
/// `event_id`: when that event exists, the request is a replay and only reads its record.
pub async fn write_once(
    state: &AppState,
    actor_id: Id,
    event_id: Id,
    write: impl FnOnce(&mut SqliteConnection) -> ApiResult<Attendance> + Send + 'static,
) -> ApiResult<Attendance> {
    let attendance = state
        .db
        .write(move |connection| {
            let Some(event) = queries::find_event(connection, event_id)? else {
                return write(connection);
            };
            if event.actor_id != Some(actor_id) {
                return Err(ApiError::IdConflict);
            }
            let row = queries::get_attendance(connection, event.attendance_id)?;
            build_attendance(connection, row)
        })
        .await?;
    state.board_changes.notify_site(attendance.site_id);
    Ok(attendance)
}
