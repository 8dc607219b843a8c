use jiff::SignedDuration;

use super::UtcInstant;

/// Relates a device's clock to the server's, from one request of the app's outbox.
#[derive(Debug, Clone, Copy)]
pub struct DeviceClock {
    /// The device's clock when it sent the request.
    pub sent_at: UtcInstant,
    /// The server's clock when the request arrived.
    pub received_at: UtcInstant,
}

impl DeviceClock {
    /// Positive when the device's clock is behind the server's.
    pub fn offset_ms(self) -> i64 {
        self.received_at.as_millisecond() - self.sent_at.as_millisecond()
    }

    /// Converts `device_time` to the server's clock. The result is never after `received_at`.
    pub fn to_server_time(self, device_time: UtcInstant) -> UtcInstant {
        (device_time + SignedDuration::from_millis(self.offset_ms())).min(self.received_at)
    }
}
