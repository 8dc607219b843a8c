use diesel::SqliteConnection;

use super::dto::{CreateRollCallRequest, RollCall, RollCallPage};
use super::models::RollCallRow;
use super::queries;
use crate::accounts::queries::get_user;
use crate::clock::{DeviceClock, UtcInstant};
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::memberships::guards::require_manager;
use crate::memberships::late_events::check_event_timing;
use crate::memberships::models::MembershipRow;
use crate::pagination::truncate_page;
use crate::sites::queries::get_site;
use crate::state::AppState;

const PAGE_SIZE: usize = 30;

pub async fn create_roll_call(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    request: CreateRollCallRequest,
) -> ApiResult<RollCall> {
    let now = state.clock.now();
    state
        .db
        .write(move |connection| {
            if let Some(row) = queries::find_roll_call(connection, request.id)? {
                if row.taken_by_id != user_id || row.site_id != site_id {
                    return Err(ApiError::IdConflict);
                }
                return build_roll_call(connection, row);
            }
            let manager = require_manager(connection, site_id, user_id)?;
            let row = insert_new_roll_call(connection, &manager, &request, now)?;
            build_roll_call(connection, row)
        })
        .await
}

pub async fn list_roll_calls(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    cursor: Option<Id>,
) -> ApiResult<RollCallPage> {
    state
        .db
        .read(move |connection| {
            require_manager(connection, site_id, user_id)?;
            let cursor_row = cursor
                .map(|roll_call_id| get_row_of_site(connection, site_id, roll_call_id))
                .transpose()?;
            let mut rows =
                queries::list_roll_calls(connection, site_id, cursor_row.as_ref(), PAGE_SIZE + 1)?;
            Ok(RollCallPage {
                next_cursor: truncate_page(&mut rows, PAGE_SIZE, |row| row.id),
                items: rows.into_iter().map(Into::into).collect(),
            })
        })
        .await
}

pub async fn get_roll_call(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    roll_call_id: Id,
) -> ApiResult<RollCall> {
    state
        .db
        .read(move |connection| read_roll_call(connection, user_id, site_id, roll_call_id))
        .await
}

/// Allows the managers of `site_id`.
pub(super) fn read_roll_call(
    connection: &mut SqliteConnection,
    user_id: Id,
    site_id: Id,
    roll_call_id: Id,
) -> ApiResult<RollCall> {
    require_manager(connection, site_id, user_id)?;
    let row = get_row_of_site(connection, site_id, roll_call_id)?;
    build_roll_call(connection, row)
}

fn insert_new_roll_call(
    connection: &mut SqliteConnection,
    manager: &MembershipRow,
    request: &CreateRollCallRequest,
    received_at: UtcInstant,
) -> ApiResult<RollCallRow> {
    let clock = DeviceClock {
        sent_at: request.sent_at,
        received_at,
    };
    let site = get_site(connection, manager.site_id)?;
    let timing = check_event_timing(
        &site,
        manager,
        clock.to_server_time(request.started_at),
        received_at,
    )?;
    let people = request.parse_people()?;
    let safe_count = people.iter().filter(|person| person.is_safe()).count();
    let row = RollCallRow {
        id: request.id,
        site_id: site.id,
        taken_by_id: manager.user_id,
        taken_by_name: get_user(connection, manager.user_id)?.full_name,
        started_at: request.started_at,
        // A clock that was corrected during the roll call is no reason to refuse the record.
        finished_at: request.finished_at.max(request.started_at),
        listed_at: request.listed_at,
        received_at,
        clock_offset_ms: clock.offset_ms(),
        is_received_late: timing.is_late(),
        safe_count: safe_count as i32,
        not_seen_count: (people.len() - safe_count) as i32,
    };
    queries::insert_roll_call(connection, &row, &people)?;
    Ok(row)
}

fn get_row_of_site(
    connection: &mut SqliteConnection,
    site_id: Id,
    roll_call_id: Id,
) -> ApiResult<RollCallRow> {
    queries::find_roll_call(connection, roll_call_id)?
        .filter(|row| row.site_id == site_id)
        .ok_or(ApiError::NotFound)
}

fn build_roll_call(connection: &mut SqliteConnection, row: RollCallRow) -> ApiResult<RollCall> {
    Ok(RollCall {
        people: queries::list_people(connection, row.id)?,
        summary: row.into(),
    })
}
