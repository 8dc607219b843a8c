//! A phone without signal can record an event, and deliver it after its site was archived or its
//! member blocked.

use jiff::SignedDuration;

use super::models::MembershipRow;
use crate::clock::UtcInstant;
use crate::error::{ApiError, ApiResult};
use crate::sites::models::SiteRow;

const GRACE_PERIOD: SignedDuration = SignedDuration::from_hours(7 * 24);

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum EventTiming {
    OnTime,
    /// Received after access ended. The event is recorded and grants no access.
    Late,
}

impl EventTiming {
    pub fn is_late(self) -> bool {
        self == Self::Late
    }
}

/// Refuses an event that is dated after access ended, or received more than 7 days after that.
/// `occurred_at` is on the server's clock.
pub fn check_event_timing(
    site: &SiteRow,
    membership: &MembershipRow,
    occurred_at: UtcInstant,
    received_at: UtcInstant,
) -> ApiResult<EventTiming> {
    let is_refused =
        |ended_at: UtcInstant| occurred_at >= ended_at || received_at - ended_at > GRACE_PERIOD;
    if site.archived_at.is_some_and(is_refused) {
        return Err(ApiError::SiteClosed);
    }
    if membership.blocked_at.is_some_and(is_refused) {
        return Err(ApiError::MemberBlocked);
    }
    if site.is_archived() || membership.is_blocked() {
        return Ok(EventTiming::Late);
    }
    Ok(EventTiming::OnTime)
}
