//! The timeline of a record. An event commits in the same transaction as the change it describes.

use diesel::{QueryResult, SqliteConnection};

use super::models::{AttendanceEventKind, AttendanceEventRow, AttendanceRow, AttendanceValues};
use super::queries;
use crate::accounts::models::UserRow;
use crate::clock::{DeviceClock, UtcInstant};
use crate::db::{Id, JsonColumn};

pub struct NewEvent<'a> {
    pub id: Id,
    pub kind: AttendanceEventKind,
    /// `None` when the server acts by itself.
    pub actor: Option<&'a UserRow>,
    pub old_value: Option<AttendanceValues>,
    pub new_value: Option<AttendanceValues>,
    pub note: Option<String>,
    pub occurred_at: UtcInstant,
    pub received_at: UtcInstant,
    pub clock_offset_ms: i64,
}

impl<'a> NewEvent<'a> {
    /// An event that occurs at `now` on the server's clock.
    pub fn new(kind: AttendanceEventKind, actor: Option<&'a UserRow>, now: UtcInstant) -> Self {
        Self {
            id: Id::generate(),
            kind,
            actor,
            old_value: None,
            new_value: None,
            note: None,
            occurred_at: now,
            received_at: now,
            clock_offset_ms: 0,
        }
    }

    /// An event whose `id` and `occurred_at` come from the device of `actor`.
    pub fn from_device(
        id: Id,
        kind: AttendanceEventKind,
        actor: &'a UserRow,
        occurred_at: UtcInstant,
        clock: DeviceClock,
    ) -> Self {
        Self {
            id,
            occurred_at,
            clock_offset_ms: clock.offset_ms(),
            ..Self::new(kind, Some(actor), clock.received_at)
        }
    }
}

pub fn append_event(
    connection: &mut SqliteConnection,
    attendance_id: Id,
    event: NewEvent,
) -> QueryResult<()> {
    let last_sequence_number = queries::find_last_sequence_number(connection, attendance_id)?;
    let row = AttendanceEventRow {
        id: event.id,
        attendance_id,
        sequence_number: last_sequence_number.unwrap_or(0) + 1,
        kind: event.kind,
        actor_id: event.actor.map(|actor| actor.id),
        actor_name: event.actor.map(|actor| actor.full_name.clone()),
        old_value: event.old_value.map(JsonColumn),
        new_value: event.new_value.map(JsonColumn),
        note: event.note,
        occurred_at: event.occurred_at,
        received_at: event.received_at,
        clock_offset_ms: event.clock_offset_ms,
    };
    queries::insert_event(connection, &row)
}

/// Stores `updated`, and appends `event` with the values of `original` and `updated`.
pub(super) fn save_change(
    connection: &mut SqliteConnection,
    original: &AttendanceRow,
    updated: AttendanceRow,
    event: NewEvent,
) -> QueryResult<AttendanceRow> {
    let event = NewEvent {
        old_value: Some(original.to_values()),
        new_value: Some(updated.to_values()),
        ..event
    };
    append_event(connection, updated.id, event)?;
    queries::update_attendance(connection, &updated)
}
