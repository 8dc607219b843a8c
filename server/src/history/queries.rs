use std::ops::Range;

use diesel::collation::NoCase;
use diesel::connection::DefaultLoadingMode;
use diesel::prelude::*;
use diesel::sqlite::Sqlite;

use super::dto::{HistoryFilter, StatusFilter};
use crate::attendance::models::{AttendanceRow, AttendanceStatus};
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::{attendance, memberships, sites};
use crate::memberships::models::MembershipRow;
use crate::sites::models::SiteRow;

type AttendanceQuery = attendance::BoxedQuery<'static, Sqlite>;

#[derive(Clone, Copy)]
pub enum SortOrder {
    OldestFirst,
    NewestFirst,
}

/// Includes the sites that the user has hidden or is blocked from.
pub fn list_joined_sites(
    connection: &mut SqliteConnection,
    user_id: Id,
) -> QueryResult<Vec<(SiteRow, MembershipRow)>> {
    sites::table
        .inner_join(memberships::table)
        .filter(memberships::user_id.eq(user_id))
        .order(sites::name)
        .load(connection)
}

/// Streams the rows that match the person, company and status of `filter`.
pub fn iterate_attendance<'a>(
    connection: &'a mut SqliteConnection,
    site_ids: Vec<Id>,
    arrival_range: Range<UtcInstant>,
    filter: &HistoryFilter,
    order: SortOrder,
) -> QueryResult<impl Iterator<Item = QueryResult<AttendanceRow>> + use<'a>> {
    let query = build_filtered_query(filter)
        .filter(attendance::site_id.eq_any(site_ids))
        .filter(attendance::arrived_at.ge(arrival_range.start))
        .filter(attendance::arrived_at.lt(arrival_range.end));
    let query = match order {
        SortOrder::OldestFirst => query.order((attendance::arrived_at, attendance::id)),
        SortOrder::NewestFirst => {
            query.order((attendance::arrived_at.desc(), attendance::id.desc()))
        }
    };
    query.load_iter::<AttendanceRow, DefaultLoadingMode>(connection)
}

fn build_filtered_query(filter: &HistoryFilter) -> AttendanceQuery {
    let mut query = attendance::table.into_boxed();
    if let Some(user_id) = filter.user_id {
        query = query.filter(attendance::user_id.eq(user_id));
    }
    if let Some(visitor_name) = filter.visitor_name.clone() {
        query = query
            .filter(attendance::user_id.is_null())
            .filter(attendance::full_name.collate(NoCase).eq(visitor_name));
    }
    if let Some(company) = filter.company.clone() {
        query = query.filter(attendance::company.collate(NoCase).eq(company));
    }
    match filter.status {
        Some(status) => filter_by_status(query, status),
        None => query,
    }
}

fn filter_by_status(query: AttendanceQuery, status: StatusFilter) -> AttendanceQuery {
    let is_voided = attendance::voided_at.is_not_null();
    let query = query.filter(is_voided.eq(status == StatusFilter::Voided));
    match status {
        StatusFilter::OnSite => query.filter(attendance::status.eq(AttendanceStatus::OnSite)),
        StatusFilter::SignedOff => query.filter(attendance::status.eq(AttendanceStatus::SignedOff)),
        StatusFilter::AutoClosed => {
            query.filter(attendance::status.eq(AttendanceStatus::AutoClosed))
        }
        StatusFilter::Corrected => query.filter(attendance::corrected_at.is_not_null()),
        StatusFilter::Voided => query,
    }
}
