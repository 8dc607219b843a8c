use std::collections::HashMap;

use diesel::{QueryResult, SqliteConnection};

use super::dto::{Member, MemberPath, SubmittedCard};
use super::queries;
use crate::cards::queries::list_current_cards;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::memberships::guards::require_manager;
use crate::memberships::models::Role;
use crate::memberships::queries::update_membership;
use crate::sites::models::SiteRow;
use crate::sites::queries::{get_site, update_site};
use crate::state::AppState;

pub async fn list_members(state: &AppState, caller_id: Id, site_id: Id) -> ApiResult<Vec<Member>> {
    state
        .db
        .read(move |connection| {
            require_manager(connection, site_id, caller_id)?;
            let site = get_site(connection, site_id)?;
            Ok(load_members(connection, &site)?)
        })
        .await
}

pub fn load_members(connection: &mut SqliteConnection, site: &SiteRow) -> QueryResult<Vec<Member>> {
    let rows = queries::list_members(connection, site.id)?;
    let membership_ids: Vec<Id> = rows.iter().map(|(membership, _)| membership.id).collect();
    let mut cards_by_membership: HashMap<Id, Vec<SubmittedCard>> = HashMap::new();
    for card in list_current_cards(connection, &membership_ids)? {
        cards_by_membership
            .entry(card.membership_id)
            .or_default()
            .push(card.into());
    }
    let members = rows.into_iter().map(|(membership, user)| {
        let cards = cards_by_membership
            .remove(&membership.id)
            .unwrap_or_default();
        Member::new(&membership, user, site.owner_id, cards)
    });
    Ok(members.collect())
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
        let mut site = require_owner(connection, site_id, caller_id)?;
        if !queries::get_member(connection, site_id, new_owner_id)?.is_manager() {
            return Err(ApiError::MemberConflict("the new owner must be a manager"));
        }
        site.owner_id = new_owner_id;
        update_site(connection, &site)?;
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

fn require_owner(
    connection: &mut SqliteConnection,
    site_id: Id,
    user_id: Id,
) -> ApiResult<SiteRow> {
    require_manager(connection, site_id, user_id)?;
    let site = get_site(connection, site_id)?;
    if site.owner_id != user_id {
        return Err(ApiError::Forbidden);
    }
    Ok(site)
}
