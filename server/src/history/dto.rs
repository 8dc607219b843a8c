use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::attendance::dto::Attendance;
use crate::clock::CalendarDate;
use crate::db::Id;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct HistoryFilter {
    /// Omitted for every site that the caller manages.
    pub site_id: Option<Id>,
    /// The first date, in each site's own time zone.
    pub start_date: CalendarDate,
    /// The last date, inclusive.
    pub end_date: CalendarDate,
    pub user_id: Option<Id>,
    /// The full name of a visitor, who has no user id.
    pub visitor_name: Option<String>,
    pub company: Option<String>,
    #[param(inline)]
    pub status: Option<StatusFilter>,
    /// Words that must each occur in the name, company, trade or reason, ignoring case and accents.
    pub search: Option<String>,
}

/// Only `voided` matches a voided record.
#[derive(Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StatusFilter {
    OnSite,
    SignedOff,
    AutoClosed,
    Corrected,
    Voided,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct HistoryPageQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HistoryPage {
    /// Ordered by local arrival date, then by arrival time, newest first.
    pub items: Vec<HistoryItem>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HistoryItem {
    #[serde(flatten)]
    pub attendance: Attendance,
    /// In the site's time zone.
    pub arrival_date: CalendarDate,
    /// The record overlaps the range, and its hours count in an earlier one.
    pub began_before_range: bool,
}

/// Totals of the records that match a filter. A voided record counts in none of them.
#[derive(Serialize, ToSchema)]
pub struct HistorySummary {
    pub totals: AttendanceTotals,
    /// Each arrival date that has a record, newest first.
    pub days: Vec<DayTotals>,
    /// The longest total duration comes first.
    pub people: Vec<PersonTotals>,
    /// The longest total duration comes first.
    pub companies: Vec<CompanyTotals>,
}

#[derive(Default, Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceTotals {
    pub attendance_count: u32,
    /// The sum over the signed-off records that began within the range.
    pub duration_ms: i64,
    pub auto_closed_count: u32,
}

#[derive(Serialize, ToSchema)]
pub struct DayTotals {
    pub date: CalendarDate,
    pub totals: AttendanceTotals,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PersonTotals {
    /// Null for a visitor, who is identified by name and company.
    #[schema(required)]
    pub user_id: Option<Id>,
    pub full_name: String,
    pub company: String,
    pub totals: AttendanceTotals,
}

#[derive(Serialize, ToSchema)]
pub struct CompanyTotals {
    pub company: String,
    pub totals: AttendanceTotals,
}
