use actix_web::web::Data;
use anyhow::Context;
use diesel::SqliteConnection;

use super::dto::SmsRequest;
use super::models::{SmsRequestRow, SmsRequestStatus};
use super::queries;
use super::quota::ReminderQuota;
use crate::accounts::queries::get_user;
use crate::attendance::events::{NewEvent, append_event};
use crate::attendance::models::{AttendanceEventKind, AttendanceRow};
use crate::attendance::queries::get_attendance;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::memberships::guards::require_manager;
use crate::messaging::sms::{SmsOutcome, send_sms};
use crate::sites::queries::get_site;
use crate::state::AppState;

enum Reservation {
    New(Reminder),
    Replay(SmsRequestRow),
}

struct Reminder {
    request_id: Id,
    site_id: Id,
    mobile: String,
    text: String,
}

pub async fn send_reminder(
    state: Data<AppState>,
    manager_id: Id,
    attendance_id: Id,
    request_id: Id,
) -> ApiResult<SmsRequest> {
    let now = state.clock.now();
    // A task outlives a dropped connection, which would otherwise leave a slot reserved and unsent.
    let task = tokio::spawn(async move {
        let reservation = state
            .db
            .write(move |connection| {
                reserve_reminder(connection, manager_id, attendance_id, request_id, now)
            })
            .await?;
        match reservation {
            Reservation::New(reminder) => deliver_reminder(&state, reminder).await,
            Reservation::Replay(request) => Ok(request),
        }
    });
    Ok(task.await.context("reminder task panicked")??.into())
}

fn reserve_reminder(
    connection: &mut SqliteConnection,
    manager_id: Id,
    attendance_id: Id,
    request_id: Id,
    now: UtcInstant,
) -> ApiResult<Reservation> {
    let attendance = get_attendance(connection, attendance_id)?;
    require_manager(connection, attendance.site_id, manager_id)?;
    if let Some(request) = queries::find_sms_request(connection, request_id)? {
        let is_replay = request.sent_by == manager_id && request.attendance_id == attendance_id;
        return is_replay
            .then_some(Reservation::Replay(request))
            .ok_or(ApiError::IdConflict);
    }
    if !attendance.is_open() {
        return Err(ApiError::NotOnSite);
    }
    ReminderQuota::from_attendance(&attendance).check_capacity(now)?;
    let mobile = get_member_mobile(connection, &attendance)?;
    let request = SmsRequestRow {
        id: request_id,
        attendance_id,
        to_mobile: Some(mobile.clone()),
        status: SmsRequestStatus::Queued,
        sent_by: manager_id,
        created_at: now,
    };
    queries::insert_sms_request(connection, &request)?;
    let site = get_site(connection, attendance.site_id)?;
    Ok(Reservation::New(Reminder {
        request_id,
        site_id: site.id,
        mobile,
        text: format!(
            "Reminder: please sign off {} in the app if you have left.",
            site.name
        ),
    }))
}

fn get_member_mobile(
    connection: &mut SqliteConnection,
    attendance: &AttendanceRow,
) -> ApiResult<String> {
    let user_id = attendance.user_id.ok_or(ApiError::ReminderToVisitor)?;
    let mobile = get_user(connection, user_id)?.mobile;
    Ok(mobile.with_context(|| format!("user {user_id} is on site and has no mobile number"))?)
}

async fn deliver_reminder(state: &AppState, reminder: Reminder) -> ApiResult<SmsRequestRow> {
    let outcome = send_sms(state, &reminder.mobile, &reminder.text).await;
    let status = match outcome {
        Ok(SmsOutcome::Accepted) => SmsRequestStatus::Sent,
        Ok(SmsOutcome::Unconfirmed) => SmsRequestStatus::Queued,
        Ok(SmsOutcome::Rejected) | Err(_) => SmsRequestStatus::Failed,
    };
    let now = state.clock.now();
    let request = state
        .db
        .write(move |connection| record_outcome(connection, reminder.request_id, status, now))
        .await?;
    state.board_changes.notify_site(reminder.site_id);
    outcome.map(|_| request)
}

fn record_outcome(
    connection: &mut SqliteConnection,
    request_id: Id,
    status: SmsRequestStatus,
    now: UtcInstant,
) -> ApiResult<SmsRequestRow> {
    let request = queries::set_sms_request_status(connection, request_id, status)?;
    let kind = match status {
        SmsRequestStatus::Failed => AttendanceEventKind::ReminderFailed,
        SmsRequestStatus::Queued | SmsRequestStatus::Sent => AttendanceEventKind::ReminderSent,
    };
    let manager = get_user(connection, request.sent_by)?;
    let event = NewEvent::new(kind, Some(&manager), now);
    append_event(connection, request.attendance_id, event)?;
    Ok(request)
}
