use diesel::SqliteConnection;

use super::auto_close::close_attendance;
use super::dto::Attendance;
use super::events::{NewEvent, append_event};
use super::models::{AttendanceEventKind, AttendanceRow, AttendanceStatus};
use super::queries;
use super::requests::{Attendee, SignInRequest};
use super::time_rules::{AUTO_CLOSE_AFTER, check_not_in_future};
use super::transaction::write_once;
use crate::accounts::contact::parse_mobile;
use crate::accounts::models::UserRow;
use crate::clock::DeviceClock;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::limits::{MAX_NAME_LENGTH, MAX_REASON_LENGTH};
use crate::memberships::late_events::{EventTiming, check_event_timing};
use crate::memberships::models::{InductionState, MembershipRow};
use crate::state::AppState;
use crate::validation::parse_line;

pub async fn sign_in_to_site(
    state: &AppState,
    actor_id: Id,
    request: SignInRequest,
) -> ApiResult<Attendance> {
    let clock = DeviceClock {
        sent_at: request.sent_at,
        received_at: state.clock.now(),
    };
    write_once(state, actor_id, request.id, move |connection| {
        let (membership, actor, site) =
            queries::find_member_at_site(connection, request.site_id, actor_id)?
                .ok_or(ApiError::Forbidden)?;
        let occurred_at = clock.to_server_time(request.arrived_at);
        let timing = check_event_timing(&site, &membership, occurred_at, clock.received_at)?;
        let person = match &request.attendee {
            None => Person::from_member(&membership, &actor)?,
            Some(_) if !membership.is_manager() => return Err(ApiError::Forbidden),
            Some(attendee) => {
                check_not_in_future("arrivedAt", request.arrived_at, request.sent_at)?;
                resolve_attendee(connection, site.id, attendee)?
            }
        };
        let row = build_row(&request, person, &actor, clock, timing)?;
        let kind = AttendanceEventKind::SignedIn;
        let event = NewEvent::from_device(request.id, kind, &actor, request.arrived_at, clock);
        Ok(Attendance::new(
            store_sign_in(connection, row, event)?,
            &site,
        ))
    })
    .await
}

/// The details that a record keeps of its attendee.
struct Person {
    user_id: Option<Id>,
    full_name: String,
    company: String,
    trade: String,
    visitor_mobile: Option<String>,
    induction_state: InductionState,
}

impl Person {
    fn from_member(membership: &MembershipRow, user: &UserRow) -> ApiResult<Self> {
        if membership.induction_state == InductionState::NotInducted {
            return Err(ApiError::InductionRequired);
        }
        Ok(Self {
            user_id: Some(user.id),
            full_name: user.full_name.clone(),
            company: user.company.clone(),
            trade: user.trade.clone(),
            visitor_mobile: None,
            induction_state: membership.induction_state,
        })
    }

    fn from_visitor(full_name: &str, company: &str, mobile: Option<&str>) -> ApiResult<Self> {
        Ok(Self {
            user_id: None,
            full_name: parse_line("fullName", full_name, MAX_NAME_LENGTH)?,
            company: parse_line("company", company, MAX_NAME_LENGTH)?,
            trade: String::new(),
            visitor_mobile: mobile
                .map(|text| parse_mobile("mobile", text))
                .transpose()?,
            induction_state: InductionState::NotInducted,
        })
    }
}

fn resolve_attendee(
    connection: &mut SqliteConnection,
    site_id: Id,
    attendee: &Attendee,
) -> ApiResult<Person> {
    match attendee {
        Attendee::Member { user_id } => resolve_member(connection, site_id, *user_id),
        Attendee::Visitor {
            full_name,
            company,
            mobile,
        } => Person::from_visitor(full_name, company, mobile.as_deref()),
    }
}

fn resolve_member(
    connection: &mut SqliteConnection,
    site_id: Id,
    user_id: Id,
) -> ApiResult<Person> {
    let (membership, user, _) =
        queries::find_member_at_site(connection, site_id, user_id)?.ok_or(ApiError::NotFound)?;
    if membership.is_blocked() {
        return Err(ApiError::MemberBlocked);
    }
    let open_row = queries::find_open_attendance(connection, user_id)?;
    if open_row.is_some_and(|row| row.site_id == site_id) {
        return Err(ApiError::AlreadyOnSite);
    }
    Person::from_member(&membership, &user)
}

fn build_row(
    request: &SignInRequest,
    person: Person,
    actor: &UserRow,
    clock: DeviceClock,
    timing: EventTiming,
) -> ApiResult<AttendanceRow> {
    let effective_arrived_at = clock.to_server_time(request.arrived_at);
    Ok(AttendanceRow {
        id: request.id,
        site_id: request.site_id,
        user_id: person.user_id,
        full_name: person.full_name,
        company: person.company,
        trade: person.trade,
        visitor_mobile: person.visitor_mobile,
        induction_state: person.induction_state,
        reason: parse_line("reason", &request.reason, MAX_REASON_LENGTH)?,
        status: AttendanceStatus::OnSite,
        arrived_at: request.arrived_at,
        departed_at: None,
        effective_arrived_at,
        received_at: clock.received_at,
        // Unlike `clock.offset_ms()`, this includes a fast clock that was corrected before sending.
        clock_offset_ms: effective_arrived_at.as_millisecond()
            - request.arrived_at.as_millisecond(),
        is_received_late: timing.is_late(),
        signed_in_by: (person.user_id != Some(actor.id)).then(|| actor.full_name.clone()),
        signed_off_by: None,
        corrected_at: None,
        voided_at: None,
        reminder_count: 0,
        last_reminder_at: None,
    })
}

fn store_sign_in(
    connection: &mut SqliteConnection,
    row: AttendanceRow,
    event: NewEvent,
) -> ApiResult<AttendanceRow> {
    let open_row = match row.user_id {
        Some(user_id) => queries::find_open_attendance(connection, user_id)?,
        None => None,
    };
    let event = NewEvent {
        new_value: Some(row.to_values()),
        ..event
    };
    if let Some(cause) = find_closure_cause(connection, &row, open_row.as_ref())? {
        // Inserting it open would violate the unique index while `open_row` exists.
        queries::insert_attendance(connection, &row.to_auto_closed())?;
        append_event(connection, row.id, event)?;
        return Ok(close_attendance(connection, &row, cause, row.received_at)?);
    }
    if let Some(open_row) = open_row {
        let cause = AttendanceEventKind::ClosedSuperseded;
        close_attendance(connection, &open_row, cause, row.received_at)?;
    }
    queries::insert_attendance(connection, &row)?;
    append_event(connection, row.id, event)?;
    Ok(row)
}

/// Returns why the new `row` must be stored as auto-closed, if it must.
fn find_closure_cause(
    connection: &mut SqliteConnection,
    row: &AttendanceRow,
    open_row: Option<&AttendanceRow>,
) -> ApiResult<Option<AttendanceEventKind>> {
    let arrived_at = row.effective_arrived_at;
    if row.is_received_late {
        return Ok(Some(AttendanceEventKind::ClosedReceivedLate));
    }
    if row.received_at - arrived_at > AUTO_CLOSE_AFTER {
        return Ok(Some(AttendanceEventKind::ClosedOverdue));
    }
    let Some(user_id) = row.user_id else {
        return Ok(None);
    };
    let is_superseded = open_row.is_some_and(|open| open.effective_arrived_at > arrived_at)
        || queries::has_arrival_after(connection, user_id, arrived_at)?;
    Ok(is_superseded.then_some(AttendanceEventKind::ClosedSuperseded))
}
