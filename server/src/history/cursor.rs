use std::fmt;

use jiff::{SignedDuration, Timestamp};

use super::record::{Record, SelectedSite};
use crate::clock::{CalendarDate, UtcInstant};
use crate::db::Id;
use crate::error::{ApiError, ApiResult};

/// A record's sort key. The date leads, so that one day stays contiguous across time zones.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub struct Cursor {
    arrival_date: CalendarDate,
    arrived_at: UtcInstant,
    id: Id,
}

impl Cursor {
    pub fn from_record(record: &Record) -> Self {
        Self {
            arrival_date: record.arrival_date,
            arrived_at: record.row.arrived_at,
            id: record.row.id,
        }
    }

    pub fn parse(text: &str) -> ApiResult<Self> {
        Self::parse_fields(text)
            .ok_or_else(|| ApiError::invalid_value("cursor", "is not the nextCursor of a page"))
    }

    fn parse_fields(text: &str) -> Option<Self> {
        let mut fields = text.splitn(3, '_');
        Some(Self {
            arrival_date: fields.next()?.parse().ok()?,
            arrived_at: Timestamp::from_millisecond(fields.next()?.parse().ok()?)
                .ok()?
                .into(),
            id: fields.next()?.parse().ok()?,
        })
    }

    /// Every record of `site` that sorts below this cursor arrived before the returned instant.
    pub fn get_arrival_bound(&self, site: &SelectedSite) -> UtcInstant {
        match self.arrival_date.to_instant_range(&site.time_zone) {
            Ok(day) => self.arrived_at.clamp(day.start, day.end) + SignedDuration::from_millis(1),
            Err(_) => site.range.end,
        }
    }
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let arrived_at_ms = self.arrived_at.as_millisecond();
        write!(
            formatter,
            "{}_{arrived_at_ms}_{}",
            self.arrival_date, self.id
        )
    }
}
