use std::collections::HashSet;

use diesel::prelude::*;
use jiff::ToSpan;
use jiff::tz::TimeZone;

use super::queries;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::ApiResult;
use crate::media::queries::{find_media, list_stored_media_ids};
use crate::memberships::models::{InductionState, MembershipRow};
use crate::memberships::queries::update_membership;
use crate::state::AppState;

const RETENTION_YEARS: i64 = 7;
/// Keeps each transaction short, so that a large purge delays no sign-in.
const PURGE_BATCH_SIZE: usize = 200;

pub async fn purge_expired_records(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now().to_zoned(&TimeZone::UTC);
    let cutoff = (&now - RETENTION_YEARS.years()).timestamp().into();
    purge_attendance(state, cutoff).await?;
    let media_ids = state
        .db
        .write(move |connection| {
            queries::delete_expired_roll_calls(connection, cutoff)?;
            Ok(purge_inductions(connection, cutoff)?)
        })
        .await?;
    Ok(state.media_storage.remove_files(media_ids)?)
}

/// Removes files that a crash left without a row, or whose row was deleted during a backup.
pub async fn purge_orphaned_files(state: &AppState) -> ApiResult<()> {
    let storage = state.media_storage.clone();
    let orphaned_ids = state
        .db
        .read(move |connection| {
            let stored_ids: HashSet<Id> = list_stored_media_ids(connection)?.into_iter().collect();
            Ok(&storage.list_file_ids()? - &stored_ids)
        })
        .await?;

    // An upload stores its file inside its write transaction, so the check is repeated in one.
    let storage = state.media_storage.clone();
    state
        .db
        .write(move |connection| {
            for media_id in orphaned_ids {
                if !find_media(connection, media_id)?.is_some_and(|media| media.is_stored()) {
                    storage.remove_file(media_id)?;
                }
            }
            Ok(())
        })
        .await
}

async fn purge_attendance(state: &AppState, cutoff: UtcInstant) -> ApiResult<()> {
    let expired_ids = state
        .db
        .read(move |connection| Ok(queries::list_expired_attendance_ids(connection, cutoff)?))
        .await?;
    for batch in expired_ids.chunks(PURGE_BATCH_SIZE).map(<[Id]>::to_vec) {
        state
            .db
            .write(move |connection| Ok(queries::delete_attendance(connection, &batch)?))
            .await?;
    }
    Ok(())
}

/// Returns the ids of the media whose files are to be removed.
fn purge_inductions(connection: &mut SqliteConnection, cutoff: UtcInstant) -> QueryResult<Vec<Id>> {
    let mut media_ids = Vec::new();
    for membership in queries::list_inactive_memberships(connection, cutoff)? {
        media_ids.extend(queries::delete_induction_evidence(connection, &membership)?);
        let uninducted_membership = MembershipRow {
            induction_state: InductionState::NotInducted,
            induction_id: None,
            ..membership
        };
        update_membership(connection, &uninducted_membership)?;
    }
    Ok(media_ids)
}
