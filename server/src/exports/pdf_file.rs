use diesel::{QueryResult, SqliteConnection};
use serde::Serialize;
use serde_json::json;

use super::export::Export;
use super::labels::{
    CORRECTED_LABEL, get_induction_label, get_status_label, get_trade_label, list_time_notes,
};
use super::pdf_changes::{Change, format_record_time, list_changes};
use crate::attendance::models::{AttendanceEventKind, AttendanceRow};
use crate::clock::format::format_weekday_date;
use crate::error::{ApiError, ApiResult};
use crate::history::dto::AttendanceTotals;
use crate::history::record::Record;
use crate::history::totals::SummaryBuilder;
use crate::limits::MAX_PDF_REGISTER_ROWS;
use crate::memberships::models::InductionState;
use crate::rendering::PdfRequest;

const TEMPLATE: &str = include_str!("../../templates/register.typ");

#[derive(Serialize)]
struct Day {
    date: String,
    totals: AttendanceTotals,
    rows: Vec<Row>,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct Row {
    site: String,
    name: String,
    company: String,
    trade: String,
    reason: String,
    inducted: &'static str,
    is_inducted: bool,
    arrival: String,
    departure: String,
    is_auto_closed: bool,
    duration_ms: Option<i64>,
    notes: String,
}

pub fn build_pdf_request(
    connection: &mut SqliteConnection,
    export: &Export,
) -> ApiResult<PdfRequest> {
    let (voided_records, records): (Vec<Record>, Vec<Record>) = load_records(connection, export)?
        .into_iter()
        .partition(|record| record.row.is_voided());
    let mut summary_builder = SummaryBuilder::default();
    records
        .iter()
        .for_each(|record| summary_builder.add_record(record));
    let summary = summary_builder.into_summary();

    let mut corrections = Vec::new();
    let days = records
        .chunk_by(|first, second| first.arrival_date == second.arrival_date)
        .map(|day_records| build_day(connection, export, day_records, &mut corrections))
        .collect::<QueryResult<Vec<Day>>>()?;
    let mut voidings = Vec::new();
    for record in &voided_records {
        voidings.extend(list_changes(
            connection,
            record,
            AttendanceEventKind::Voided,
        )?);
    }

    let (scope_name, scope_detail) = export.describe_scope();
    let data = json!({
        "title": export.title(),
        "dates": export.describe_dates(),
        "filters": export.describe_filters(&summary),
        "scopeName": scope_name,
        "scopeDetail": scope_detail,
        "timeZone": export.describe_time_zones(),
        "generatedAt": export.describe_generation_time(),
        "generatedBy": export.author.full_name,
        "isTimesheet": export.is_timesheet,
        "siteCount": export.selection.sites.len(),
        "personCount": summary.people.len(),
        "totals": summary.totals,
        "days": days,
        "corrections": corrections,
        "voidings": voidings,
    });
    Ok(PdfRequest::new(TEMPLATE, &data)?)
}

fn load_records<'a>(
    connection: &mut SqliteConnection,
    export: &'a Export,
) -> ApiResult<Vec<Record<'a>>> {
    let limit = MAX_PDF_REGISTER_ROWS;
    let records = export.selection.iterate_records(connection)?;
    let mut records = records
        .take(limit + 1)
        .collect::<QueryResult<Vec<Record>>>()?;
    if records.len() > limit {
        return Err(ApiError::ExportTooLarge { limit });
    }
    // Across time zones, the order of arrivals is not the order of their local dates.
    records.sort_by_key(|record| record.arrival_date);
    Ok(records)
}

/// Appends the corrections of `records` to `corrections`, whose positions the rows cite.
fn build_day(
    connection: &mut SqliteConnection,
    export: &Export,
    records: &[Record],
    corrections: &mut Vec<Change>,
) -> QueryResult<Day> {
    let mut day = Day {
        date: format_weekday_date(records[0].arrival_date.0),
        totals: AttendanceTotals::default(),
        rows: Vec::new(),
    };
    for record in records {
        let first_number = corrections.len() + 1;
        if record.row.corrected_at.is_some() {
            corrections.extend(list_changes(
                connection,
                record,
                AttendanceEventKind::Corrected,
            )?);
        }
        let notes = build_notes(record, first_number..=corrections.len());
        day.rows.push(build_row(export, record, notes));
        day.totals.add_record(record);
    }
    Ok(day)
}

fn build_row(export: &Export, record: &Record, notes: String) -> Row {
    let (row, site) = (&record.row, &record.site.row);
    Row {
        site: if export.has_multiple_time_zones() {
            format!("{}\n{}", site.name, site.time_zone)
        } else {
            site.name.clone()
        },
        name: row.full_name.clone(),
        company: row.company.clone(),
        trade: get_trade_label(record).to_owned(),
        reason: row.reason.clone(),
        inducted: get_induction_label(row.induction_state),
        is_inducted: row.induction_state == InductionState::Inducted,
        arrival: format_record_time(record, row.arrived_at),
        departure: match row.departed_at {
            Some(departed_at) => format_record_time(record, departed_at),
            None => get_status_label(row.status).to_owned(),
        },
        is_auto_closed: record.is_auto_closed(),
        duration_ms: record.counted_duration_ms(),
        notes,
    }
}

fn build_notes(record: &Record, correction_numbers: impl Iterator<Item = usize>) -> String {
    let mut notes = describe_manager_actions(&record.row);
    notes.extend(list_time_notes(record).into_iter().map(str::to_owned));
    let numbers: Vec<String> = correction_numbers
        .map(|number| number.to_string())
        .collect();
    if !numbers.is_empty() {
        notes.push(format!("{CORRECTED_LABEL}\u{a0}({})", numbers.join(", ")));
    }
    notes.join(". ")
}

fn describe_manager_actions(row: &AttendanceRow) -> Vec<String> {
    let names_by_action = if row.signed_in_by == row.signed_off_by {
        vec![("Signed in and off", &row.signed_in_by)]
    } else {
        vec![
            ("Signed in", &row.signed_in_by),
            ("Signed off", &row.signed_off_by),
        ]
    };
    names_by_action
        .into_iter()
        .filter_map(|(action, name)| Some(format!("{action} by {}", name.as_ref()?)))
        .collect()
}
