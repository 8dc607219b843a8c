//! Six-digit codes that prove control of a mobile number or an e-mail address.

use diesel::prelude::*;
use jiff::SignedDuration;

use super::code_messages::deliver_code;
use super::contact::Contact;
use super::models::OneTimeCodeRow;
use super::queries;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::rate_limits::{self, RateLimit};
use crate::state::AppState;

const CODE_LIFETIME: SignedDuration = SignedDuration::from_mins(10);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;
/// A resent code must not void the one that is still in transit.
const ACTIVE_CODE_COUNT: i64 = 2;

const RESEND_LIMIT: RateLimit = RateLimit {
    name: "code_resend",
    max_count: 1,
    window: SignedDuration::from_secs(30),
};
const HOURLY_CODE_LIMIT: RateLimit = RateLimit {
    name: "code_hourly",
    max_count: 5,
    window: SignedDuration::from_hours(1),
};
const DAILY_FAILURE_LIMIT: RateLimit = RateLimit {
    name: "code_failure",
    max_count: 20,
    window: SignedDuration::from_hours(24),
};

pub async fn send_code(state: &AppState, contact: Contact) -> ApiResult<()> {
    let now = state.clock.now();
    let subject = contact.as_str().to_owned();
    state
        .db
        .write_with_low_priority(move |connection| {
            HOURLY_CODE_LIMIT.record_event(connection, &subject, now)?;
            RESEND_LIMIT.record_event(connection, &subject, now)
        })
        .await?;

    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let row = OneTimeCodeRow {
        id: Id::generate(),
        contact: contact.as_str().to_owned(),
        code_hash: state.code_hasher.hash_code(code.clone()).await?,
        attempt_count: 0,
        created_at: now,
    };
    state
        .db
        .write(move |connection| Ok(queries::insert_code(connection, &row)?))
        .await?;
    deliver_code(state, &contact, &code).await
}

/// Succeeds once for a correct `code`, which consumes every code of `contact`.
pub async fn consume_code(state: &AppState, contact: &Contact, code: &str) -> ApiResult<()> {
    let now = state.clock.now();
    let attempted_contact = contact.clone();
    let attempt = state
        .db
        .write_with_low_priority(move |connection| {
            record_attempt(connection, &attempted_contact, now)
        })
        .await?;

    let digits = code.chars().filter(char::is_ascii_digit).collect();
    if !state
        .code_hasher
        .matches_any_hash(digits, attempt.code_hashes)
        .await?
    {
        return Err(ApiError::CodeIncorrect);
    }

    let contact = contact.clone();
    state
        .db
        .write(move |connection| {
            rate_limits::delete_event(connection, attempt.failure_event_id)?;
            match queries::delete_codes(connection, &contact)? {
                0 => Err(ApiError::CodeExpired),
                _ => Ok(()),
            }
        })
        .await
}

pub fn delete_expired_codes(
    connection: &mut SqliteConnection,
    now: UtcInstant,
) -> QueryResult<usize> {
    queries::delete_codes_created_before(connection, now - CODE_LIFETIME)
}

struct Attempt {
    code_hashes: Vec<String>,
    failure_event_id: Id,
}

/// Counts the attempt as a failure before hashing, so parallel guesses cannot exceed the limits.
fn record_attempt(
    connection: &mut SqliteConnection,
    contact: &Contact,
    now: UtcInstant,
) -> ApiResult<Attempt> {
    let failure_event_id = DAILY_FAILURE_LIMIT.record_event(connection, contact.as_str(), now)?;
    let code_hashes: Vec<String> =
        queries::list_newest_codes(connection, contact, now - CODE_LIFETIME, ACTIVE_CODE_COUNT)?
            .into_iter()
            .filter(|code| code.attempt_count < MAX_ATTEMPTS_PER_CODE)
            .map(|code| code.code_hash)
            .collect();
    if code_hashes.is_empty() {
        return Err(ApiError::CodeExpired);
    }
    queries::increment_code_attempts(connection, contact)?;
    Ok(Attempt {
        code_hashes,
        failure_event_id,
    })
}
