use serde::Serialize;
use utoipa::ToSchema;

use super::queries::BoardRow;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::memberships::models::InductionState;
use crate::reminders::models::SmsRequestStatus;
use crate::reminders::quota::ReminderQuota;

/// Everyone who is on a site now.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Board {
    /// The server's time when the list was read.
    pub generated_at: UtcInstant,
    /// Arrivals on the site's current date, whether or not they have left.
    pub today_attendance_count: i64,
    /// The earliest arrival comes first.
    pub entries: Vec<BoardEntry>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BoardEntry {
    pub attendance_id: Id,
    /// Null for a visitor.
    #[schema(required)]
    pub user_id: Option<Id>,
    pub full_name: String,
    pub company: String,
    pub trade: String,
    #[schema(required)]
    pub mobile: Option<String>,
    pub reason: String,
    /// The device's time, which is the one to show.
    pub arrived_at: UtcInstant,
    /// `arrivedAt` on the server's clock. Time on site counts from here.
    pub effective_arrived_at: UtcInstant,
    /// The member's current state, which changes when a pending upload completes.
    pub induction_state: InductionState,
    pub expired_cards: ExpiredCards,
    /// The arrival came from a device whose clock was wrong by more than 5 minutes.
    pub has_clock_warning: bool,
    pub reminder_quota: ReminderQuota,
    /// The time of the latest sign-off request that did not fail.
    #[schema(required)]
    pub last_reminder_at: Option<UtcInstant>,
    /// The status of the latest sign-off request.
    #[schema(required)]
    pub last_sms_status: Option<SmsRequestStatus>,
}

/// Which of a member's newest cards are past their expiry date.
#[derive(Default, Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExpiredCards {
    pub has_safety_card: bool,
    pub licence_count: u32,
}

impl BoardEntry {
    pub(super) fn new(
        row: BoardRow,
        expired_cards: ExpiredCards,
        last_sms_status: Option<SmsRequestStatus>,
    ) -> Self {
        let attendance = row.attendance;
        Self {
            has_clock_warning: attendance.has_clock_warning(),
            reminder_quota: ReminderQuota::from_attendance(&attendance),
            attendance_id: attendance.id,
            user_id: attendance.user_id,
            full_name: attendance.full_name,
            company: attendance.company,
            trade: attendance.trade,
            mobile: row.mobile.or(attendance.visitor_mobile),
            reason: attendance.reason,
            arrived_at: attendance.arrived_at,
            effective_arrived_at: attendance.effective_arrived_at,
            induction_state: row.induction_state.unwrap_or(attendance.induction_state),
            expired_cards,
            last_reminder_at: attendance.last_reminder_at,
            last_sms_status,
        }
    }
}
