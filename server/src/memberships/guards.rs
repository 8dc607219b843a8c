//! Permission guards. A service calls one inside the transaction that it protects.

use diesel::SqliteConnection;

use super::models::MembershipRow;
use super::queries::find_membership;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};

/// Allows any member who is not blocked, inducted or not.
pub fn require_member(
    connection: &mut SqliteConnection,
    site_id: Id,
    user_id: Id,
) -> ApiResult<MembershipRow> {
    let membership = find_membership(connection, site_id, user_id)?.ok_or(ApiError::Forbidden)?;
    if membership.is_blocked() {
        return Err(ApiError::MemberBlocked);
    }
    Ok(membership)
}

/// Allows managers, and workers whose induction is complete.
pub fn require_full_access(
    connection: &mut SqliteConnection,
    site_id: Id,
    user_id: Id,
) -> ApiResult<MembershipRow> {
    let membership = require_member(connection, site_id, user_id)?;
    if !membership.has_full_access() {
        return Err(ApiError::InductionRequired);
    }
    Ok(membership)
}

pub fn require_manager(
    connection: &mut SqliteConnection,
    site_id: Id,
    user_id: Id,
) -> ApiResult<MembershipRow> {
    find_membership(connection, site_id, user_id)?
        .filter(MembershipRow::is_manager)
        .ok_or(ApiError::Forbidden)
}
