use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use strum::{Display, EnumString};
use utoipa::ToSchema;

use super::time_rules::CLOCK_WARNING_THRESHOLD_MS;
use crate::clock::UtcInstant;
use crate::db::schema::{attendance, attendance_events};
use crate::db::{Id, JsonColumn, impl_text_column};
use crate::memberships::models::InductionState;

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Serialize,
    Deserialize,
    ToSchema,
    Display,
    EnumString,
    AsExpression,
    FromSqlRow,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[diesel(sql_type = Text)]
pub enum AttendanceStatus {
    OnSite,
    SignedOff,
    /// Closed by the server, with no departure.
    AutoClosed,
}

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Serialize,
    ToSchema,
    Display,
    EnumString,
    AsExpression,
    FromSqlRow,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[diesel(sql_type = Text)]
pub enum AttendanceEventKind {
    SignedIn,
    SignedOff,
    /// The worker sent a departure for a record that already had one, or was voided.
    DepartureReported,
    /// Auto-closed 18 hours after the arrival.
    ClosedOverdue,
    /// Auto-closed because the worker has a later sign-in.
    ClosedSuperseded,
    /// Auto-closed because it arrived after the site was archived or the worker blocked.
    ClosedReceivedLate,
    ClosedAccountDeleted,
    Corrected,
    Voided,
    ReminderSent,
    ReminderFailed,
}

impl_text_column!(AttendanceStatus);
impl_text_column!(AttendanceEventKind);

// Binding `None` as NULL gives every insert the same SQL, so Diesel caches its prepared statement.
#[derive(Clone, Queryable, Selectable, Insertable, Identifiable, AsChangeset)]
#[diesel(table_name = attendance, treat_none_as_null = true, treat_none_as_default_value = false)]
pub struct AttendanceRow {
    pub id: Id,
    pub site_id: Id,
    pub user_id: Option<Id>,
    pub full_name: String,
    pub company: String,
    pub trade: String,
    pub visitor_mobile: Option<String>,
    pub induction_state: InductionState,
    pub reason: String,
    pub status: AttendanceStatus,
    pub arrived_at: UtcInstant,
    pub departed_at: Option<UtcInstant>,
    pub effective_arrived_at: UtcInstant,
    pub received_at: UtcInstant,
    pub clock_offset_ms: i64,
    pub is_received_late: bool,
    pub signed_in_by: Option<String>,
    pub signed_off_by: Option<String>,
    pub corrected_at: Option<UtcInstant>,
    pub voided_at: Option<UtcInstant>,
    pub reminder_count: i32,
    pub last_reminder_at: Option<UtcInstant>,
}

impl AttendanceRow {
    pub fn is_open(&self) -> bool {
        self.status == AttendanceStatus::OnSite && !self.is_voided()
    }

    pub fn is_voided(&self) -> bool {
        self.voided_at.is_some()
    }

    pub fn has_clock_warning(&self) -> bool {
        self.clock_offset_ms.abs() > CLOCK_WARNING_THRESHOLD_MS
    }

    pub fn to_auto_closed(&self) -> Self {
        Self {
            status: AttendanceStatus::AutoClosed,
            ..self.clone()
        }
    }

    pub fn to_values(&self) -> AttendanceValues {
        AttendanceValues {
            status: self.status,
            arrived_at: self.arrived_at,
            departed_at: self.departed_at,
            reason: self.reason.clone(),
        }
    }
}

/// The mutable fields of a record, before or after an event.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceValues {
    pub status: AttendanceStatus,
    pub arrived_at: UtcInstant,
    #[schema(required)]
    pub departed_at: Option<UtcInstant>,
    pub reason: String,
}

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = attendance_events, treat_none_as_default_value = false)]
pub struct AttendanceEventRow {
    pub id: Id,
    pub attendance_id: Id,
    pub sequence_number: i32,
    pub kind: AttendanceEventKind,
    pub actor_id: Option<Id>,
    pub actor_name: Option<String>,
    pub old_value: Option<JsonColumn<AttendanceValues>>,
    pub new_value: Option<JsonColumn<AttendanceValues>>,
    pub note: Option<String>,
    pub occurred_at: UtcInstant,
    pub received_at: UtcInstant,
    pub clock_offset_ms: i64,
}
