//! Time: the injected clock, the stored time types, and times as documents print them.

mod calendar_date;
mod device_clock;
pub mod format;
mod utc_instant;

pub use calendar_date::CalendarDate;
pub use device_clock::DeviceClock;
pub use utc_instant::UtcInstant;

pub trait Clock: Send + Sync {
    fn now(&self) -> UtcInstant;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> UtcInstant {
        jiff::Timestamp::now().into()
    }
}
