use diesel::SqliteConnection;

use super::dto::Attendance;
use super::events::{NewEvent, append_event, save_change};
use super::models::{AttendanceEventKind, AttendanceRow, AttendanceStatus};
use super::queries;
use super::reading::build_attendance;
use super::requests::SignOffRequest;
use super::time_rules::{check_not_in_future, resolve_departure};
use super::transaction::write_once;
use crate::accounts::models::UserRow;
use crate::accounts::queries::get_user;
use crate::clock::DeviceClock;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::memberships::guards::require_manager;
use crate::state::AppState;

/// Workers need no membership for their own record, so neither archiving nor blocking refuses them.
pub async fn sign_off_site(
    state: &AppState,
    actor_id: Id,
    attendance_id: Id,
    request: SignOffRequest,
) -> ApiResult<Attendance> {
    let clock = DeviceClock {
        sent_at: request.sent_at,
        received_at: state.clock.now(),
    };
    write_once(state, actor_id, request.id, move |connection| {
        let row = queries::get_attendance(connection, attendance_id)?;
        if row.user_id != Some(actor_id) {
            require_manager(connection, row.site_id, actor_id)?;
            if !row.is_open() {
                return Err(ApiError::NotOnSite);
            }
        }
        let actor = get_user(connection, actor_id)?;
        if row.departed_at.is_some() || row.is_voided() {
            let kind = AttendanceEventKind::DepartureReported;
            let event = NewEvent::from_device(request.id, kind, &actor, request.departed_at, clock);
            append_event(connection, row.id, event)?;
            return build_attendance(connection, row);
        }
        let updated = store_departure(connection, &row, &actor, &request, clock)?;
        build_attendance(connection, updated)
    })
    .await
}

fn store_departure(
    connection: &mut SqliteConnection,
    row: &AttendanceRow,
    actor: &UserRow,
    request: &SignOffRequest,
    clock: DeviceClock,
) -> ApiResult<AttendanceRow> {
    // An arrival from a fast clock can be ahead of the sender's clock. Accepting the present time
    // on either clock leaves such a record a valid departure.
    let now_on_arrival_clock = row.arrived_at + (clock.received_at - row.effective_arrived_at);
    let now = clock.sent_at.max(now_on_arrival_clock);
    check_not_in_future("departedAt", request.departed_at, now)?;
    let departed_at = resolve_departure(row.arrived_at, request.departed_at)?;
    let updated = AttendanceRow {
        status: AttendanceStatus::SignedOff,
        departed_at: Some(departed_at),
        clock_offset_ms: std::cmp::max_by_key(row.clock_offset_ms, clock.offset_ms(), |offset| {
            offset.abs()
        }),
        signed_off_by: (row.user_id != Some(actor.id)).then(|| actor.full_name.clone()),
        ..row.clone()
    };
    let kind = AttendanceEventKind::SignedOff;
    let event = NewEvent::from_device(request.id, kind, actor, departed_at, clock);
    Ok(save_change(connection, row, updated, event)?)
}
