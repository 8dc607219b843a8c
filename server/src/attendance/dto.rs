use serde::Serialize;
use utoipa::ToSchema;

use super::models::{
    AttendanceEventKind, AttendanceEventRow, AttendanceRow, AttendanceStatus, AttendanceValues,
};
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::memberships::models::InductionState;
use crate::sites::models::SiteRow;

/// One visit. The name, company, trade and induction state are those at sign-in.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attendance {
    pub id: Id,
    pub site_id: Id,
    pub site_name: String,
    pub time_zone: String,
    /// Null for a visitor.
    #[schema(required)]
    pub user_id: Option<Id>,
    pub full_name: String,
    pub company: String,
    /// Empty for a visitor.
    pub trade: String,
    pub induction_state: InductionState,
    pub reason: String,
    pub status: AttendanceStatus,
    pub arrived_at: UtcInstant,
    /// `arrivedAt` on the server's clock. The 12-hour and 18-hour limits count from it.
    pub effective_arrived_at: UtcInstant,
    #[schema(required)]
    pub departed_at: Option<UtcInstant>,
    /// A time came from a device whose clock was wrong by more than 5 minutes.
    pub has_clock_warning: bool,
    pub is_received_late: bool,
    pub is_corrected: bool,
    pub is_voided: bool,
    pub reminder_count: i32,
    #[schema(required)]
    pub last_reminder_at: Option<UtcInstant>,
}

impl Attendance {
    pub fn new(row: AttendanceRow, site: &SiteRow) -> Self {
        Self {
            id: row.id,
            site_id: row.site_id,
            site_name: site.name.clone(),
            time_zone: site.time_zone.clone(),
            user_id: row.user_id,
            has_clock_warning: row.has_clock_warning(),
            is_received_late: row.is_received_late,
            is_corrected: row.corrected_at.is_some(),
            is_voided: row.is_voided(),
            full_name: row.full_name,
            company: row.company,
            trade: row.trade,
            induction_state: row.induction_state,
            reason: row.reason,
            status: row.status,
            arrived_at: row.arrived_at,
            effective_arrived_at: row.effective_arrived_at,
            departed_at: row.departed_at,
            reminder_count: row.reminder_count,
            last_reminder_at: row.last_reminder_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnAttendancePage {
    pub items: Vec<Attendance>,
    /// The caller's open record, which a wrong device clock can sort onto any page.
    #[schema(required)]
    pub open: Option<Attendance>,
    #[schema(required)]
    pub next_cursor: Option<Id>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceDetail {
    pub attendance: Attendance,
    /// In the order in which the server received them.
    pub events: Vec<AttendanceEvent>,
    /// The largest error of a clock that supplied a time. Positive when that clock was slow.
    pub clock_offset_ms: i64,
    /// The induction that was current at sign-in.
    #[schema(required)]
    pub induction: Option<AttendanceInduction>,
    /// Whether the caller manages the record's site.
    pub can_manage: bool,
    /// The attendee's current number. Null in the caller's own record.
    #[schema(required)]
    pub mobile: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceInduction {
    pub id: Id,
    pub completed_at: UtcInstant,
    pub licence_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceEvent {
    pub id: Id,
    pub kind: AttendanceEventKind,
    /// Null when the server acted by itself.
    #[schema(required)]
    pub actor_id: Option<Id>,
    #[schema(required)]
    pub actor_name: Option<String>,
    #[schema(required)]
    pub old_value: Option<AttendanceValues>,
    #[schema(required)]
    pub new_value: Option<AttendanceValues>,
    #[schema(required)]
    pub note: Option<String>,
    /// For an arrival or a departure, the time that the device gave.
    pub occurred_at: UtcInstant,
    pub received_at: UtcInstant,
    pub clock_offset_ms: i64,
}

impl From<AttendanceEventRow> for AttendanceEvent {
    fn from(row: AttendanceEventRow) -> Self {
        Self {
            id: row.id,
            kind: row.kind,
            actor_id: row.actor_id,
            actor_name: row.actor_name,
            old_value: row.old_value.map(|column| column.0),
            new_value: row.new_value.map(|column| column.0),
            note: row.note,
            occurred_at: row.occurred_at,
            received_at: row.received_at,
            clock_offset_ms: row.clock_offset_ms,
        }
    }
}
