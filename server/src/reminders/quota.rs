use jiff::SignedDuration;
use serde::Serialize;
use utoipa::ToSchema;

use crate::attendance::models::AttendanceRow;
use crate::clock::UtcInstant;
use crate::error::{ApiError, ApiResult};

const MAX_REMINDER_COUNT: i32 = 3;
const MIN_REMINDER_INTERVAL: SignedDuration = SignedDuration::from_mins(30);

/// The sign-off requests that one attendance record has left, shared by all managers.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReminderQuota {
    pub remaining_count: i32,
    /// Null until a request has been sent.
    #[schema(required)]
    pub next_allowed_at: Option<UtcInstant>,
}

impl ReminderQuota {
    pub fn from_attendance(attendance: &AttendanceRow) -> Self {
        Self {
            remaining_count: MAX_REMINDER_COUNT - attendance.reminder_count,
            next_allowed_at: attendance
                .last_reminder_at
                .map(|sent_at| sent_at + MIN_REMINDER_INTERVAL),
        }
    }

    pub fn check_capacity(&self, now: UtcInstant) -> ApiResult<()> {
        if self.remaining_count <= 0 {
            return Err(ApiError::ReminderLimitReached);
        }
        if self
            .next_allowed_at
            .is_some_and(|allowed_at| now < allowed_at)
        {
            return Err(ApiError::ReminderTooSoon);
        }
        Ok(())
    }
}
