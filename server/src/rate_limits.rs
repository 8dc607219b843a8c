//! Sliding-window limits that are stored in the database, so that they survive a restart.

use diesel::prelude::*;
use jiff::SignedDuration;
use sha2::{Digest, Sha256};

use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::rate_limit_events;
use crate::error::{ApiError, ApiResult};

/// Allows each subject `max_count` events in any `window`.
pub struct RateLimit {
    pub name: &'static str,
    pub max_count: i64,
    pub window: SignedDuration,
}

impl RateLimit {
    /// Fails with `RateLimited` when `subject` has reached the limit.
    pub fn check_capacity(
        &self,
        connection: &mut SqliteConnection,
        subject: &str,
        now: UtcInstant,
    ) -> ApiResult<()> {
        let blocked_until: Option<UtcInstant> = rate_limit_events::table
            .filter(rate_limit_events::key_hash.eq(self.hash_key(subject)))
            .filter(rate_limit_events::expires_at.gt(now))
            .order(rate_limit_events::expires_at.desc())
            .offset(self.max_count - 1)
            .select(rate_limit_events::expires_at)
            .first(connection)
            .optional()?;
        match blocked_until {
            Some(instant) => Err(ApiError::RateLimited {
                retry_after_seconds: count_seconds_until(instant, now),
            }),
            None => Ok(()),
        }
    }

    /// Checks the limit, then counts one event and returns its id.
    pub fn record_event(
        &self,
        connection: &mut SqliteConnection,
        subject: &str,
        now: UtcInstant,
    ) -> ApiResult<Id> {
        self.check_capacity(connection, subject, now)?;
        let event_id = Id::generate();
        diesel::insert_into(rate_limit_events::table)
            .values((
                rate_limit_events::id.eq(event_id),
                rate_limit_events::key_hash.eq(self.hash_key(subject)),
                rate_limit_events::expires_at.eq(now + self.window),
            ))
            .execute(connection)?;
        Ok(event_id)
    }

    fn hash_key(&self, subject: &str) -> Vec<u8> {
        Sha256::digest(format!("{}:{subject}", self.name)).to_vec()
    }
}

/// Rounds up, so that a client that waits this long is not refused again.
pub fn count_seconds_until(instant: UtcInstant, now: UtcInstant) -> i64 {
    (instant - now).as_secs_f64().ceil() as i64
}

pub fn delete_event(connection: &mut SqliteConnection, event_id: Id) -> QueryResult<usize> {
    diesel::delete(rate_limit_events::table.find(event_id)).execute(connection)
}

pub fn delete_expired_events(
    connection: &mut SqliteConnection,
    now: UtcInstant,
) -> QueryResult<usize> {
    diesel::delete(rate_limit_events::table.filter(rate_limit_events::expires_at.le(now)))
        .execute(connection)
}
