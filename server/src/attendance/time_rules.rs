use jiff::SignedDuration;

use crate::clock::UtcInstant;
use crate::error::{ApiError, ApiResult};

pub const AUTO_CLOSE_AFTER: SignedDuration = SignedDuration::from_hours(18);
pub const MAX_ATTENDANCE_DURATION: SignedDuration = SignedDuration::from_hours(48);
pub const CLOCK_WARNING_THRESHOLD_MS: i64 = 5 * MINUTE_MS;

const MINUTE_MS: i64 = 60_000;

/// A clock can be adjusted backwards between recording a time and sending it.
const FUTURE_TOLERANCE: SignedDuration = SignedDuration::from_secs(30);

/// Returns the departure to store. A time picker has no seconds, so a `departed_at` earlier in the
/// same minute as `arrived_at` is clamped to it.
pub fn resolve_departure(arrived_at: UtcInstant, departed_at: UtcInstant) -> ApiResult<UtcInstant> {
    let field = "departedAt".to_owned();
    if get_epoch_minute(departed_at) < get_epoch_minute(arrived_at) {
        return Err(ApiError::DepartureBeforeArrival { field });
    }
    if departed_at - arrived_at > MAX_ATTENDANCE_DURATION {
        return Err(ApiError::DepartureTooLate { field });
    }
    Ok(departed_at.max(arrived_at))
}

pub fn check_not_in_future(field: &str, time: UtcInstant, now: UtcInstant) -> ApiResult<()> {
    if time > now + FUTURE_TOLERANCE {
        return Err(ApiError::TimeInFuture {
            field: field.to_owned(),
        });
    }
    Ok(())
}

fn get_epoch_minute(instant: UtcInstant) -> i64 {
    instant.as_millisecond().div_euclid(MINUTE_MS)
}
