//! A manager's changes to a record. Each needs a note, and keeps the previous values in its event.

use diesel::SqliteConnection;

use super::dto::Attendance;
use super::events::{NewEvent, save_change};
use super::models::{AttendanceEventKind, AttendanceRow, AttendanceStatus};
use super::queries;
use super::reading::build_attendance;
use super::requests::{CorrectAttendanceRequest, VoidAttendanceRequest};
use super::time_rules::{check_not_in_future, resolve_departure};
use super::transaction::write_once;
use crate::accounts::models::UserRow;
use crate::accounts::queries::get_user;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_REASON_LENGTH;
use crate::memberships::guards::require_manager;
use crate::state::AppState;
use crate::validation::parse_line;

pub async fn correct_attendance(
    state: &AppState,
    manager_id: Id,
    attendance_id: Id,
    request: CorrectAttendanceRequest,
) -> ApiResult<Attendance> {
    let now = state.clock.now();
    write_once(state, manager_id, request.id, move |connection| {
        let (row, manager) = require_editable(connection, attendance_id, manager_id)?;
        let event = NewEvent {
            id: request.id,
            note: Some(parse_line("note", &request.note, MAX_REASON_LENGTH)?),
            ..NewEvent::new(AttendanceEventKind::Corrected, Some(&manager), now)
        };
        let corrected = apply_correction(row.clone(), &request, &manager, now)?;
        if corrected.to_values() == row.to_values() {
            return build_attendance(connection, row);
        }
        let saved = save_change(connection, &row, corrected, event)?;
        build_attendance(connection, saved)
    })
    .await
}

pub async fn void_attendance(
    state: &AppState,
    manager_id: Id,
    attendance_id: Id,
    request: VoidAttendanceRequest,
) -> ApiResult<Attendance> {
    let now = state.clock.now();
    write_once(state, manager_id, request.id, move |connection| {
        let (row, manager) = require_editable(connection, attendance_id, manager_id)?;
        let event = NewEvent {
            id: request.id,
            note: Some(parse_line("note", &request.note, MAX_REASON_LENGTH)?),
            ..NewEvent::new(AttendanceEventKind::Voided, Some(&manager), now)
        };
        let voided = AttendanceRow {
            voided_at: Some(now),
            ..row.clone()
        };
        let saved = save_change(connection, &row, voided, event)?;
        build_attendance(connection, saved)
    })
    .await
}

fn require_editable(
    connection: &mut SqliteConnection,
    attendance_id: Id,
    manager_id: Id,
) -> ApiResult<(AttendanceRow, UserRow)> {
    let row = queries::get_attendance(connection, attendance_id)?;
    require_manager(connection, row.site_id, manager_id)?;
    if row.is_voided() {
        return Err(ApiError::AttendanceVoided);
    }
    Ok((row, get_user(connection, manager_id)?))
}

fn apply_correction(
    mut row: AttendanceRow,
    request: &CorrectAttendanceRequest,
    manager: &UserRow,
    now: UtcInstant,
) -> ApiResult<AttendanceRow> {
    if let Some(reason) = &request.reason {
        row.reason = parse_line("reason", reason, MAX_REASON_LENGTH)?;
    }
    if let Some(arrived_at) = request.arrived_at {
        check_not_in_future("arrivedAt", arrived_at, now)?;
        row.arrived_at = arrived_at;
        row.effective_arrived_at = arrived_at;
    }
    if let Some(departed_at) = request.departed_at {
        check_not_in_future("departedAt", departed_at, now)?;
        if row.departed_at.is_none() {
            row.status = AttendanceStatus::SignedOff;
            row.signed_off_by = Some(manager.full_name.clone());
        }
        row.departed_at = Some(departed_at);
    }
    if let Some(departed_at) = row.departed_at {
        row.departed_at = Some(resolve_departure(row.arrived_at, departed_at)?);
    }
    row.corrected_at = Some(now);
    Ok(row)
}
