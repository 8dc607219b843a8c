use std::ops::{Add, RangeInclusive, Sub};

use diesel::deserialize::{self, FromSql, FromSqlRow};
use diesel::expression::AsExpression;
use diesel::serialize::{self, IsNull, Output, ToSql};
use diesel::sql_types::BigInt;
use diesel::sqlite::{Sqlite, SqliteValue};
use jiff::tz::TimeZone;
use jiff::{SignedDuration, Timestamp, ZonedDateTime};
use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;

/// Wide enough for any wrong device clock, and narrow enough that no arithmetic overflows.
const SUPPORTED_YEARS: RangeInclusive<i16> = 1900..=2999;

/// An instant with millisecond precision: RFC 3339 in JSON, an integer in the database.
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
#[diesel(sql_type = BigInt)]
#[schema(value_type = String, format = DateTime)]
pub struct UtcInstant(Timestamp);

impl UtcInstant {
    pub fn as_millisecond(self) -> i64 {
        self.0.as_millisecond()
    }

    pub fn to_zoned(self, time_zone: &TimeZone) -> ZonedDateTime {
        self.0.to_zoned_datetime(time_zone.clone())
    }
}

pub(super) fn check_year<E: serde::de::Error>(year: i16) -> Result<(), E> {
    if !SUPPORTED_YEARS.contains(&year) {
        return Err(E::custom(format!(
            "year {year} is outside {SUPPORTED_YEARS:?}"
        )));
    }
    Ok(())
}

impl From<Timestamp> for UtcInstant {
    fn from(timestamp: Timestamp) -> Self {
        Self(Timestamp::UNIX_EPOCH + SignedDuration::from_millis(timestamp.as_millisecond()))
    }
}

impl Add<SignedDuration> for UtcInstant {
    type Output = Self;

    fn add(self, duration: SignedDuration) -> Self {
        (self.0 + duration).into()
    }
}

impl Sub<SignedDuration> for UtcInstant {
    type Output = Self;

    fn sub(self, duration: SignedDuration) -> Self {
        (self.0 - duration).into()
    }
}

impl Sub for UtcInstant {
    type Output = SignedDuration;

    fn sub(self, earlier: Self) -> SignedDuration {
        self.0.duration_since(earlier.0)
    }
}

impl<'de> Deserialize<'de> for UtcInstant {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        let timestamp = Timestamp::deserialize(deserializer)?;
        check_year(timestamp.to_zoned_datetime(TimeZone::UTC).year())?;
        Ok(timestamp.into())
    }
}

impl ToSql<BigInt, Sqlite> for UtcInstant {
    fn to_sql<'b>(&'b self, output: &mut Output<'b, '_, Sqlite>) -> serialize::Result {
        output.set_value(self.as_millisecond());
        Ok(IsNull::No)
    }
}

impl FromSql<BigInt, Sqlite> for UtcInstant {
    fn from_sql(mut value: SqliteValue<'_, '_, '_>) -> deserialize::Result<Self> {
        Ok(Self(Timestamp::from_millisecond(value.read_long())?))
    }
}
