//! The corrections and voided records with which the PDF ends.

use diesel::{QueryResult, SqliteConnection};
use serde::Serialize;

use super::labels::get_status_label;
use crate::attendance::models::{AttendanceEventKind, AttendanceEventRow, AttendanceValues};
use crate::attendance::queries::list_events;
use crate::clock::UtcInstant;
use crate::clock::format::{format_date, format_date_time, format_time};
use crate::history::record::Record;

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Change {
    attendance: String,
    site: String,
    actor: String,
    time: String,
    old_value: String,
    new_value: String,
    note: String,
}

/// Lists the record's events of `kind`, oldest first.
pub fn list_changes(
    connection: &mut SqliteConnection,
    record: &Record,
    kind: AttendanceEventKind,
) -> QueryResult<Vec<Change>> {
    let events = list_events(connection, record.row.id)?.into_iter();
    Ok(events
        .filter(|event| event.kind == kind)
        .filter_map(|event| build_change(record, event))
        .collect())
}

/// `4:30 am`, or `4:30 am, 9 Jan` when `instant` is not on the record's arrival date.
pub fn format_record_time(record: &Record, instant: UtcInstant) -> String {
    let time = record.to_site_time(instant);
    if time.date() == record.arrival_date.0 {
        return format_time(&time);
    }
    format!("{}, {}", format_time(&time), time.strftime("%-d %b"))
}

fn build_change(record: &Record, event: AttendanceEventRow) -> Option<Change> {
    let old_fields = describe_fields(record, &event.old_value?.0);
    let new_fields = describe_fields(record, &event.new_value?.0);
    // Voiding changes no field, and its record is not in the main table, so it prints them all.
    let is_voiding = event.kind == AttendanceEventKind::Voided;
    let (old_fields, new_fields): (Vec<String>, Vec<String>) = old_fields
        .into_iter()
        .zip(new_fields)
        .filter(|(old_field, new_field)| is_voiding || old_field != new_field)
        .unzip();
    Some(Change {
        attendance: format!(
            "{}, {}",
            record.row.full_name,
            format_date(record.arrival_date.0)
        ),
        site: record.site.row.name.clone(),
        actor: event.actor_name.unwrap_or_default(),
        time: format_date_time(&record.to_site_time(event.occurred_at)),
        old_value: old_fields.join("\n"),
        new_value: new_fields.join("\n"),
        note: event.note.unwrap_or_default(),
    })
}

fn describe_fields(record: &Record, values: &AttendanceValues) -> [String; 3] {
    [
        format!("Arrived {}", format_record_time(record, values.arrived_at)),
        match values.departed_at {
            Some(departed_at) => format!("Left {}", format_record_time(record, departed_at)),
            None => get_status_label(values.status).to_owned(),
        },
        format!("“{}”", values.reason),
    ]
}
