//! The table that the CSV and XLSX files share.

use std::borrow::Cow;

use jiff::civil::{Date, Time};

use super::export::{BREAKS_NOTE, Export};
use super::labels::{
    CORRECTED_LABEL, VOIDED_LABEL, get_induction_label, get_status_label, get_trade_label,
    list_time_notes,
};
use crate::history::record::Record;

const HOUR_MS: f64 = 3_600_000.0;

/// Each column's heading, and its width in characters in the XLSX file.
pub const COLUMNS: [(&str, u8); 17] = [
    ("Site", 24),
    ("Name", 24),
    ("Company", 26),
    ("Trade", 16),
    ("Arrival date", 15),
    ("Arrival time", 15),
    ("Departure date", 18),
    ("Departure time", 18),
    ("Hours", 10),
    ("Status", 15),
    ("Reason", 28),
    ("Inducted", 15),
    ("Signed in by", 20),
    ("Signed off by", 20),
    ("Notes", 40),
    ("Time zone", 22),
    ("Reference", 38),
];

pub enum Cell<'a> {
    Text(Cow<'a, str>),
    Date(Date),
    Time(Time),
    Hours(f64),
    Blank,
}

impl<'a> Cell<'a> {
    fn from_text(text: impl Into<Cow<'a, str>>) -> Self {
        Self::Text(text.into())
    }
}

/// Unrounded, so that a column of hours sums to the app's total.
pub fn convert_to_hours(duration_ms: i64) -> f64 {
    duration_ms as f64 / HOUR_MS
}

pub fn build_cells<'a>(export: &Export, record: &'a Record) -> [Cell<'a>; COLUMNS.len()] {
    let row = &record.row;
    let arrival = record.to_site_time(row.arrived_at).datetime();
    let departure = row
        .departed_at
        .map(|instant| record.to_site_time(instant).datetime());
    let hours = record.counted_duration_ms().map(convert_to_hours);
    let status = if row.is_voided() {
        VOIDED_LABEL
    } else {
        get_status_label(row.status)
    };
    let signed_in_by = row.signed_in_by.as_ref().unwrap_or(&row.full_name);
    let signed_off_by = row.signed_off_by.as_ref().unwrap_or(&row.full_name);
    [
        Cell::from_text(&record.site.row.name),
        Cell::from_text(&row.full_name),
        Cell::from_text(&row.company),
        Cell::from_text(get_trade_label(record)),
        Cell::Date(arrival.date()),
        Cell::Time(arrival.time()),
        departure.map_or(Cell::Blank, |departure| Cell::Date(departure.date())),
        departure.map_or(Cell::Blank, |departure| Cell::Time(departure.time())),
        hours.map_or(Cell::Blank, Cell::Hours),
        Cell::from_text(status),
        Cell::from_text(&row.reason),
        Cell::from_text(get_induction_label(row.induction_state)),
        Cell::from_text(signed_in_by),
        departure.map_or(Cell::Blank, |_| Cell::from_text(signed_off_by)),
        Cell::from_text(build_notes(export, record)),
        Cell::from_text(&record.site.row.time_zone),
        Cell::from_text(row.id.to_string()),
    ]
}

fn build_notes(export: &Export, record: &Record) -> String {
    let mut notes = list_time_notes(record);
    if record.row.corrected_at.is_some() {
        notes.push(CORRECTED_LABEL);
    }
    // A CSV file has nowhere else to say this.
    if export.is_timesheet && record.counted_duration_ms().is_some() {
        notes.push(BREAKS_NOTE);
    }
    notes.join(". ")
}
