use std::sync::atomic::{AtomicI64, Ordering};

use jiff::SignedDuration;
use tallygate_server::clock::{Clock, SystemClock, UtcInstant};

/// A clock that can be moved. By default it runs with the system clock.
#[derive(Default)]
pub struct FakeClock {
    frozen_at: Option<UtcInstant>,
    offset_ms: AtomicI64,
}

impl FakeClock {
    /// A clock that moves only when it is told to.
    pub fn frozen_at(instant: UtcInstant) -> Self {
        Self {
            frozen_at: Some(instant),
            ..Self::default()
        }
    }

    pub fn advance_by(&self, duration: SignedDuration) {
        self.offset_ms
            .fetch_add(duration.as_millis() as i64, Ordering::SeqCst);
    }

    pub fn advance_minutes(&self, minutes: i64) {
        self.advance_by(SignedDuration::from_mins(minutes));
    }

    pub fn advance_hours(&self, hours: i64) {
        self.advance_by(SignedDuration::from_hours(hours));
    }

    pub fn advance_days(&self, days: i64) {
        self.advance_hours(days * 24);
    }

    pub fn set_time(&self, instant: UtcInstant) {
        self.advance_by(instant - self.now());
    }
}

impl Clock for FakeClock {
    fn now(&self) -> UtcInstant {
        let offset = SignedDuration::from_millis(self.offset_ms.load(Ordering::SeqCst));
        self.frozen_at.unwrap_or_else(|| SystemClock.now()) + offset
    }
}
