use diesel::SqliteConnection;

use super::dto::{Member, MemberPath};
use super::queries;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::memberships::guards::require_manager;
use crate::memberships::models::Role;
use crate::memberships::queries::update_membership;
use crate::sites::queries::get_site;
use crate::state::AppState;

pub async fn list_members(state: &AppState, caller_id: Id, site_id: Id) -> ApiResult<Vec<Member>> {
    state
        .db
        .read(move |connection| {
            require_manager(connection, site_id, caller_id)?;
            let owner_id = get_site(connection, site_id)?.owner_id;
            let members = queries::list_members(connection, site_id)?
                .into_iter()
                .map(|(membership, user)| Member::new(&membership, user, owner_id));
            Ok(members.collect())
        })
        .await
}

pub async fn set_role(
    state: &AppState,
    caller_id: Id,
    MemberPath { site_id, user_id }: MemberPath,
    role: Role,
) -> ApiResult<()> {
    let now = state.clock.now();
    write_member_change(state, site_id, move |connection| {
        require_owner(connection, site_id, caller_id)?;
        let mut member = queries::get_member(connection, site_id, user_id)?;
        if member.role == role {
            return Ok(());
        }
        if user_id == caller_id {
            return Err(ApiError::MemberConflict("the owner cannot be demoted"));
        }
        if member.is_blocked() {
            return Err(ApiError::MemberConflict(
                "a blocked member cannot be promoted",
            ));
        }
        member.role = role;
        member.promoted_at = (role == Role::Manager).then_some(now);
        // A new manager needs the site on Home, even after removing it as a worker.
        member.is_hidden = false;
        update_membership(connection, &member)?;
        Ok(())
    })
    .await
}

pub async fn set_blocked(
    state: &AppState,
    caller_id: Id,
    MemberPath { site_id, user_id }: MemberPath,
    is_blocked: bool,
) -> ApiResult<()> {
    let now = state.clock.now();
    write_member_change(state, site_id, move |connection| {
        require_manager(connection, site_id, caller_id)?;
        let mut member = queries::get_member(connection, site_id, user_id)?;
        // A repeated block keeps the first `blocked_at`, which bounds the member's late events.
        if member.is_blocked() == is_blocked {
            return Ok(());
        }
        if member.is_manager() {
            return Err(ApiError::MemberConflict("a manager cannot be blocked"));
        }
        member.blocked_at = is_blocked.then_some(now);
        update_membership(connection, &member)?;
        Ok(())
    })
    .await
}

/// The previous owner remains a manager.
pub async fn transfer_ownership(
    state: &AppState,
    caller_id: Id,
    site_id: Id,
    new_owner_id: Id,
) -> ApiResult<()> {
    write_member_change(state, site_id, move |connection| {
        require_owner(connection, site_id, caller_id)?;
        if !queries::get_member(connection, site_id, new_owner_id)?.is_manager() {
            return Err(ApiError::MemberConflict("the new owner must be a manager"));
        }
        queries::update_owner(connection, site_id, new_owner_id)?;
        Ok(())
    })
    .await
}

/// Commits `change`, then makes the site's open boards refetch and recheck their access.
async fn write_member_change(
    state: &AppState,
    site_id: Id,
    change: impl FnOnce(&mut SqliteConnection) -> ApiResult<()> + Send + 'static,
) -> ApiResult<()> {
    state.db.write(change).await?;
    state.board_changes.notify_site(site_id);
    Ok(())
}

fn require_owner(connection: &mut SqliteConnection, site_id: Id, user_id: Id) -> ApiResult<()> {
    require_manager(connection, site_id, user_id)?;
    if get_site(connection, site_id)?.owner_id != user_id {
        return Err(ApiError::Forbidden);
    }
    Ok(())
}
