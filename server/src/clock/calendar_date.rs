use std::fmt;
use std::ops::Range;
use std::str::FromStr;

use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::sql_types::Text;
use jiff::civil::Date;
use jiff::tz::TimeZone;
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;

use super::utc_instant::{UtcInstant, check_year};
use crate::db::impl_text_column;

/// A date with no time zone, written `2027-01-09`.
#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Serialize,
    ToSchema,
    AsExpression,
    FromSqlRow,
)]
#[diesel(sql_type = Text)]
#[schema(value_type = String, format = Date)]
pub struct CalendarDate(pub Date);

impl_text_column!(CalendarDate);

impl CalendarDate {
    /// Returns the instants that have this date in `time_zone`.
    pub fn to_instant_range(self, time_zone: &TimeZone) -> anyhow::Result<Range<UtcInstant>> {
        let start = self.0.to_zoned_datetime(time_zone.clone())?;
        let end = self.0.tomorrow()?.to_zoned_datetime(time_zone.clone())?;
        Ok(start.timestamp().into()..end.timestamp().into())
    }
}

impl fmt::Display for CalendarDate {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

impl FromStr for CalendarDate {
    type Err = jiff::Error;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        text.parse().map(Self)
    }
}

impl<'de> Deserialize<'de> for CalendarDate {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let date = Date::deserialize(deserializer)?;
        check_year(date.year())?;
        Ok(Self(date))
    }
}
