use diesel::SqliteConnection;

use super::models::InductionStatus;
use super::queries;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::memberships::models::{InductionState, MembershipRow};
use crate::memberships::queries::{find_membership, update_membership};
use crate::reports::queue::queue_report;
use crate::sites::queries::get_site;

/// Completes the user's pending induction and queues its report, if all of its files are stored.
///
/// Call this in the transaction that stores one of those files.
pub fn complete_induction_if_uploaded(
    connection: &mut SqliteConnection,
    site_id: Id,
    user_id: Id,
    now: UtcInstant,
) -> ApiResult<()> {
    let Some(induction) = queries::find_pending_induction(connection, site_id, user_id)? else {
        return Ok(());
    };
    if queries::has_missing_files(connection, &induction)? {
        return Ok(());
    }
    queries::update_induction_status(connection, induction.id, InductionStatus::Complete)?;
    queue_report(connection, induction.id, site_id, now)?;

    // A late induction grants no access. The guards deny a blocked member in any induction state.
    if induction.is_received_late && get_site(connection, site_id)?.is_archived() {
        return Ok(());
    }
    let membership = find_membership(connection, site_id, user_id)?.ok_or(ApiError::Forbidden)?;
    let inducted_membership = MembershipRow {
        induction_state: InductionState::Inducted,
        induction_id: Some(induction.id),
        ..membership
    };
    update_membership(connection, &inducted_membership)?;
    Ok(())
}
