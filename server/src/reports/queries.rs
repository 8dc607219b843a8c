use diesel::connection::DefaultLoadingMode;
use diesel::prelude::*;

use super::models::{InductionListRow, ReportRow, ReportStatus};
use crate::cards::models::SubmittedCardRow;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::{inductions, reports, sites, submitted_cards};
use crate::inductions::models::{InductionRow, InductionStatus};
use crate::search::SearchQuery;

pub struct InductionFilter {
    pub site_id: Id,
    pub status: Option<ReportStatus>,
    pub search: SearchQuery,
    /// The last induction of the previous page.
    pub cursor: Option<InductionRow>,
}

pub fn insert_report(connection: &mut SqliteConnection, report: &ReportRow) -> QueryResult<()> {
    diesel::insert_into(reports::table)
        .values(report)
        .execute(connection)
        .map(drop)
}

pub fn update_report(connection: &mut SqliteConnection, report: &ReportRow) -> QueryResult<()> {
    diesel::update(report)
        .set(report)
        .execute(connection)
        .map(drop)
}

pub fn get_report_of_induction(
    connection: &mut SqliteConnection,
    induction_id: Id,
) -> QueryResult<ReportRow> {
    reports::table
        .filter(reports::induction_id.eq(induction_id))
        .first(connection)
}

/// Lists the reports that are due, oldest first, each with its site's current report address.
/// The reports of a site that has no address are excluded.
pub fn list_due_reports(
    connection: &mut SqliteConnection,
    now: UtcInstant,
) -> QueryResult<Vec<(ReportRow, String)>> {
    reports::table
        .inner_join(sites::table)
        .filter(reports::due_at.le(now))
        .filter(reports::status.eq(ReportStatus::Queued))
        .filter(sites::report_email.is_not_null())
        .order(reports::due_at)
        .select((
            ReportRow::as_select(),
            sites::report_email.assume_not_null(),
        ))
        .load(connection)
}

pub fn list_sending_reports(connection: &mut SqliteConnection) -> QueryResult<Vec<ReportRow>> {
    reports::table
        // This condition lets SQLite use the partial index of unfinished reports.
        .filter(reports::due_at.is_not_null())
        .filter(reports::status.eq(ReportStatus::Sending))
        .order(reports::due_at)
        .load(connection)
}

pub fn list_failed_reports(
    connection: &mut SqliteConnection,
    site_id: Id,
) -> QueryResult<Vec<ReportRow>> {
    reports::table
        .filter(reports::site_id.eq(site_id))
        .filter(reports::status.eq(ReportStatus::Failed))
        .load(connection)
}

pub fn count_failed_reports(connection: &mut SqliteConnection, site_id: Id) -> QueryResult<i64> {
    reports::table
        .filter(reports::site_id.eq(site_id))
        .filter(reports::status.eq(ReportStatus::Failed))
        .count()
        .get_result(connection)
}

pub fn get_induction_of_site(
    connection: &mut SqliteConnection,
    site_id: Id,
    induction_id: Id,
) -> QueryResult<InductionRow> {
    inductions::table
        .find(induction_id)
        .filter(inductions::site_id.eq(site_id))
        .first(connection)
}

/// Newest first. An induction that is pending upload has no report.
pub fn list_inductions(
    connection: &mut SqliteConnection,
    filter: &InductionFilter,
    limit: usize,
) -> QueryResult<Vec<(InductionListRow, Option<ReportRow>)>> {
    let mut query = inductions::table
        .left_join(reports::table)
        .filter(inductions::site_id.eq(filter.site_id))
        .filter(inductions::status.ne(InductionStatus::Superseded))
        .order((inductions::completed_at.desc(), inductions::id.desc()))
        .select((
            InductionListRow::as_select(),
            Option::<ReportRow>::as_select(),
        ))
        .into_boxed();
    if let Some(status) = filter.status {
        let statuses = match status {
            ReportStatus::Queued => vec![status, ReportStatus::Sending],
            _ => vec![status],
        };
        query = query.filter(reports::status.eq_any(statuses));
    }
    if let Some(cursor) = &filter.cursor {
        let is_older = inductions::completed_at.lt(cursor.completed_at);
        query = query
            .filter(inductions::completed_at.le(cursor.completed_at))
            .filter(is_older.or(inductions::id.lt(cursor.id)));
    }
    query
        .load_iter::<(InductionListRow, Option<ReportRow>), DefaultLoadingMode>(connection)?
        .filter(|result| match result {
            Ok((row, _)) => {
                filter
                    .search
                    .matches_fields(&[&row.full_name, &row.company, &row.trade])
            }
            Err(_) => true,
        })
        .take(limit)
        .collect()
}

/// Lists the cards that a member submitted outside an induction, from `start` onwards.
pub fn list_cards_submitted_since(
    connection: &mut SqliteConnection,
    membership_id: Id,
    start: UtcInstant,
) -> QueryResult<Vec<SubmittedCardRow>> {
    submitted_cards::table
        .filter(submitted_cards::membership_id.eq(membership_id))
        .filter(submitted_cards::submitted_at.ge(start))
        .filter(submitted_cards::induction_id.is_null())
        .load(connection)
}
