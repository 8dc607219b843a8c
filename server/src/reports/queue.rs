//! The states of a report. Each function runs inside its caller's write transaction.

use diesel::prelude::*;
use jiff::SignedDuration;

use super::models::{DeliveryError, ReportRow, ReportStatus};
use super::queries;
use crate::clock::UtcInstant;
use crate::db::Id;

/// The delay before each attempt. A report fails when no attempt is left.
const BACK_OFF_MINUTES: [i64; 5] = [1, 5, 15, 60, 240];
const LEASE_DURATION: SignedDuration = SignedDuration::from_mins(5);
/// Bounds the memory and the SMTP connections that a backlog uses.
const MAX_CONCURRENT_ATTEMPTS: usize = 32;
/// Keeps a slow address from using all of `MAX_CONCURRENT_ATTEMPTS`.
const MAX_CONCURRENT_ATTEMPTS_PER_ADDRESS: usize = 4;

/// The exclusive right to send one report until `expires_at`.
#[derive(Clone)]
pub struct Lease {
    pub induction_id: Id,
    pub to_email: String,
    expires_at: UtcInstant,
}

/// Queues an induction's one report. Call this in the transaction that completes the induction.
pub fn queue_report(
    connection: &mut SqliteConnection,
    induction_id: Id,
    site_id: Id,
    now: UtcInstant,
) -> QueryResult<()> {
    let report = ReportRow {
        id: Id::generate(),
        induction_id,
        site_id,
        to_email: None,
        status: ReportStatus::Queued,
        attempts: 0,
        last_error: None,
        due_at: get_next_attempt_time(0, now),
        created_at: now,
        sent_at: None,
    };
    queries::insert_report(connection, &report)
}

/// Queues `report` again with all of its attempts.
pub fn requeue_report(
    connection: &mut SqliteConnection,
    report: ReportRow,
    now: UtcInstant,
) -> QueryResult<()> {
    let queued_report = ReportRow {
        status: ReportStatus::Queued,
        attempts: 0,
        last_error: None,
        due_at: get_next_attempt_time(0, now),
        ..report
    };
    queries::update_report(connection, &queued_report)
}

/// Counts each expired lease as a failed attempt.
pub fn release_expired_leases(
    connection: &mut SqliteConnection,
    now: UtcInstant,
) -> QueryResult<()> {
    for report in queries::list_sending_reports(connection)? {
        if report.due_at.is_some_and(|expires_at| expires_at <= now) {
            record_failure(connection, report, DeliveryError::LeaseExpired, now)?;
        }
    }
    Ok(())
}

/// Leases as many due reports as the concurrency limits allow. The others stay due.
pub fn claim_due_reports(
    connection: &mut SqliteConnection,
    now: UtcInstant,
) -> QueryResult<Vec<Lease>> {
    let mut active_addresses: Vec<String> = queries::list_sending_reports(connection)?
        .into_iter()
        .filter_map(|report| report.to_email)
        .collect();
    let mut leases = Vec::new();
    for (report, to_email) in queries::list_due_reports(connection, now)? {
        if has_capacity(&active_addresses, &to_email) {
            active_addresses.push(to_email.clone());
            leases.push(claim_report(connection, report, to_email, now)?);
        }
    }
    Ok(leases)
}

pub fn record_outcome(
    connection: &mut SqliteConnection,
    lease: &Lease,
    outcome: Result<(), DeliveryError>,
    now: UtcInstant,
) -> QueryResult<()> {
    let report = queries::get_report_of_induction(connection, lease.induction_id)?;
    let is_lease_held =
        report.status == ReportStatus::Sending && report.due_at == Some(lease.expires_at);
    match outcome {
        // A success counts even after its lease has expired, because a retry would be a duplicate.
        Ok(()) => record_success(connection, report, now),
        Err(error) if is_lease_held => record_failure(connection, report, error, now),
        Err(_) => Ok(()),
    }
}

/// `active_addresses` has one entry for each attempt in progress.
fn has_capacity(active_addresses: &[String], to_email: &str) -> bool {
    let same_address_count = active_addresses
        .iter()
        .filter(|address| *address == to_email)
        .count();
    active_addresses.len() < MAX_CONCURRENT_ATTEMPTS
        && same_address_count < MAX_CONCURRENT_ATTEMPTS_PER_ADDRESS
}

fn claim_report(
    connection: &mut SqliteConnection,
    report: ReportRow,
    to_email: String,
    now: UtcInstant,
) -> QueryResult<Lease> {
    let lease = Lease {
        induction_id: report.induction_id,
        to_email,
        expires_at: now + LEASE_DURATION,
    };
    let sending_report = ReportRow {
        status: ReportStatus::Sending,
        to_email: Some(lease.to_email.clone()),
        attempts: report.attempts + 1,
        due_at: Some(lease.expires_at),
        ..report
    };
    queries::update_report(connection, &sending_report)?;
    Ok(lease)
}

fn record_success(
    connection: &mut SqliteConnection,
    report: ReportRow,
    now: UtcInstant,
) -> QueryResult<()> {
    let sent_report = ReportRow {
        status: ReportStatus::Sent,
        last_error: None,
        due_at: None,
        sent_at: Some(now),
        ..report
    };
    queries::update_report(connection, &sent_report)
}

fn record_failure(
    connection: &mut SqliteConnection,
    report: ReportRow,
    error: DeliveryError,
    now: UtcInstant,
) -> QueryResult<()> {
    let due_at = get_next_attempt_time(report.attempts, now);
    let unsent_report = ReportRow {
        status: match due_at {
            Some(_) => ReportStatus::Queued,
            None => ReportStatus::Failed,
        },
        last_error: Some(error),
        due_at,
        ..report
    };
    queries::update_report(connection, &unsent_report)
}

/// `None` when `attempt_count` attempts have used every back-off.
fn get_next_attempt_time(attempt_count: i32, now: UtcInstant) -> Option<UtcInstant> {
    let minutes = BACK_OFF_MINUTES.get(attempt_count as usize)?;
    Some(now + SignedDuration::from_mins(*minutes))
}
