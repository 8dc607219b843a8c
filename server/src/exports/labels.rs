//! The words that the three formats share.

use jiff::civil::Date;

use crate::attendance::models::AttendanceStatus;
use crate::clock::format::format_date;
use crate::history::dto::StatusFilter;
use crate::history::record::Record;
use crate::memberships::models::InductionState;

pub const CORRECTED_LABEL: &str = "Corrected";
pub const VOIDED_LABEL: &str = "Voided";

pub fn get_status_label(status: AttendanceStatus) -> &'static str {
    match status {
        AttendanceStatus::OnSite => "On site",
        AttendanceStatus::SignedOff => "Signed off",
        AttendanceStatus::AutoClosed => "Not signed off",
    }
}

pub fn get_status_filter_label(status: StatusFilter) -> &'static str {
    match status {
        StatusFilter::OnSite => get_status_label(AttendanceStatus::OnSite),
        StatusFilter::SignedOff => get_status_label(AttendanceStatus::SignedOff),
        StatusFilter::AutoClosed => get_status_label(AttendanceStatus::AutoClosed),
        StatusFilter::Corrected => CORRECTED_LABEL,
        StatusFilter::Voided => VOIDED_LABEL,
    }
}

pub fn get_induction_label(state: InductionState) -> &'static str {
    match state {
        InductionState::Inducted => "Yes",
        InductionState::PendingUpload => "Pending upload",
        InductionState::NotInducted => "No",
    }
}

pub fn get_trade_label<'a>(record: &'a Record) -> &'a str {
    match record.row.user_id {
        Some(_) => &record.row.trade,
        None => "Visitor",
    }
}

/// Lists what a reader must know before relying on the record's times.
pub fn list_time_notes(record: &Record) -> Vec<&'static str> {
    let notes = [
        (
            record.began_before_range(),
            "Began before these dates, so adds no hours",
        ),
        (
            record.row.has_clock_warning(),
            "Phone clock was out by over 5 minutes",
        ),
        (record.row.is_received_late, "Received late"),
    ];
    notes
        .into_iter()
        .filter_map(|(applies, note)| applies.then_some(note))
        .collect()
}

/// `8 to 9 January 2027`, naming the month and year once when both dates share them.
pub fn format_date_range(start_date: Date, end_date: Date) -> String {
    let end_text = format_date(end_date);
    if start_date == end_date {
        end_text
    } else if start_date.first_of_month() == end_date.first_of_month() {
        format!("{} to {end_text}", start_date.day())
    } else {
        format!("{} to {end_text}", format_date(start_date))
    }
}
