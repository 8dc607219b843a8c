//! The delivery queue.

use diesel::prelude::*;
use jiff::SignedDuration;

use super::models::{QueueState, ReportRow};
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::reports;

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
        status: QueueState::Queued,
        attempts: 0,
        last_error: None,
        due_at: Some(now + SignedDuration::from_mins(1)),
        created_at: now,
        sent_at: None,
    };
    diesel::insert_into(reports::table)
        .values(&report)
        .execute(connection)?;
    Ok(())
}
