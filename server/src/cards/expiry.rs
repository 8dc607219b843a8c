use jiff::tz::TimeZone;
use serde::Serialize;
use utoipa::ToSchema;

use crate::clock::{CalendarDate, UtcInstant};
use crate::limits::CARD_EXPIRY_WARNING_DAYS;

/// Ordered by severity, so the maximum over a worker's cards is the worst one.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ExpiryStatus {
    Valid,
    /// Valid today, with an expiry date at most 30 days away.
    Expiring,
    Expired,
}

/// A card is valid through its `expiry_date` in `time_zone`. `None` is a card that does not expire.
pub fn get_expiry_status(
    expiry_date: Option<CalendarDate>,
    now: UtcInstant,
    time_zone: &TimeZone,
) -> ExpiryStatus {
    let today = now.to_zoned(time_zone).date();
    let remaining_days = expiry_date.map(|date| date.0.duration_since(today).as_hours() / 24);
    match remaining_days {
        Some(..0) => ExpiryStatus::Expired,
        Some(0..=CARD_EXPIRY_WARNING_DAYS) => ExpiryStatus::Expiring,
        _ => ExpiryStatus::Valid,
    }
}
