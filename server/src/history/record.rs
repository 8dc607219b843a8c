//! How one attendance record relates to a range of dates.

use std::ops::Range;

use jiff::ZonedDateTime;
use jiff::tz::TimeZone;

use crate::attendance::models::{AttendanceRow, AttendanceStatus};
use crate::attendance::time_rules::MAX_ATTENDANCE_DURATION;
use crate::clock::{CalendarDate, UtcInstant};
use crate::sites::models::SiteRow;

pub struct SelectedSite {
    pub row: SiteRow,
    pub time_zone: TimeZone,
    /// The selected dates, as instants in `time_zone`.
    pub range: Range<UtcInstant>,
}

impl SelectedSite {
    pub fn new(
        row: SiteRow,
        start_date: CalendarDate,
        end_date: CalendarDate,
    ) -> anyhow::Result<Self> {
        let time_zone = row.load_time_zone()?;
        let start = start_date.to_instant_range(&time_zone)?.start;
        let end = end_date.to_instant_range(&time_zone)?.end;
        Ok(Self {
            row,
            time_zone,
            range: start..end,
        })
    }

    /// Contains the arrival of every record that can overlap `range`.
    pub fn arrival_range(&self) -> Range<UtcInstant> {
        self.range.start - MAX_ATTENDANCE_DURATION..self.range.end
    }

    /// An auto-closed record has no known end, so it matches its arrival date only.
    pub fn overlaps_range(&self, row: &AttendanceRow, now: UtcInstant) -> bool {
        let end = row.departed_at.or(row.is_open().then_some(now));
        let spans_range_start =
            row.arrived_at < self.range.start && end.is_some_and(|end| end > self.range.start);
        self.range.contains(&row.arrived_at) || spans_range_start
    }
}

pub struct Record<'a> {
    pub row: AttendanceRow,
    pub site: &'a SelectedSite,
    pub arrival_date: CalendarDate,
}

impl<'a> Record<'a> {
    pub fn new(row: AttendanceRow, site: &'a SelectedSite) -> Self {
        let arrival_date = CalendarDate(row.arrived_at.to_zoned(&site.time_zone).date());
        Self {
            row,
            site,
            arrival_date,
        }
    }

    pub fn to_site_time(&self, instant: UtcInstant) -> ZonedDateTime {
        instant.to_zoned(&self.site.time_zone)
    }

    pub fn began_before_range(&self) -> bool {
        self.row.arrived_at < self.site.range.start
    }

    pub fn is_auto_closed(&self) -> bool {
        self.row.status == AttendanceStatus::AutoClosed
    }

    /// Hours count on the arrival date alone, so that the totals of adjacent ranges add up.
    pub fn counted_duration_ms(&self) -> Option<i64> {
        if self.row.is_voided() || self.began_before_range() {
            return None;
        }
        Some(self.row.departed_at?.as_millisecond() - self.row.arrived_at.as_millisecond())
    }
}
