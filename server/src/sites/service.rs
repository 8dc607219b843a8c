use diesel::prelude::*;
use jiff::SignedDuration;

use super::codes::normalize_code;
use super::dto::{Site, SiteSettings};
use super::models::SiteRow;
use super::queries;
use crate::accounts::profile::require_profile;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::memberships::models::{MembershipRow, Role};
use crate::memberships::queries::{find_membership, insert_membership, update_membership};
use crate::rate_limits::RateLimit;
use crate::state::AppState;

const FAILED_LOOKUP_LIMIT: RateLimit = RateLimit {
    name: "failed_lookup",
    max_count: 10,
    window: SignedDuration::from_hours(1),
};

pub async fn list_sites(state: &AppState, user_id: Id) -> ApiResult<Vec<Site>> {
    state
        .db
        .read(move |connection| {
            queries::list_sites_of_user(connection, user_id)?
                .into_iter()
                .map(|(site, membership)| build_site(connection, site, &membership))
                .collect()
        })
        .await
}

/// Finds the site of `code` and makes the user a member of it.
pub async fn look_up_site(state: &AppState, user_id: Id, code: &str) -> ApiResult<Site> {
    let now = state.clock.now();
    let code = normalize_code(code);
    // An unknown code is `None` rather than `Err`, so that the counted failure commits.
    let site = state
        .db
        .write(move |connection| {
            require_profile(connection, user_id)?;
            FAILED_LOOKUP_LIMIT.check_capacity(connection, &user_id.to_string(), now)?;
            let Some(site) = queries::find_site_by_code(connection, &code)? else {
                FAILED_LOOKUP_LIMIT.record_event(connection, &user_id.to_string(), now)?;
                return Ok(None);
            };
            let membership = join_site(connection, &site, user_id, now)?;
            build_site(connection, site, &membership).map(Some)
        })
        .await?;
    site.ok_or(ApiError::SiteCodeNotFound)
}

/// Removes a worker's site from their list. The membership and its records stay.
pub async fn hide_site(state: &AppState, user_id: Id, site_id: Id) -> ApiResult<()> {
    state
        .db
        .write(move |connection| {
            let membership = find_membership(connection, site_id, user_id)?
                .filter(|membership| !membership.is_manager())
                .ok_or(ApiError::Forbidden)?;
            let hidden_membership = MembershipRow {
                is_hidden: true,
                ..membership
            };
            update_membership(connection, &hidden_membership)?;
            Ok(())
        })
        .await
}

/// Builds the view of `site` that `membership` is permitted to see.
pub fn build_site(
    connection: &mut SqliteConnection,
    site: SiteRow,
    membership: &MembershipRow,
) -> ApiResult<Site> {
    let managers = if membership.has_full_access() {
        queries::list_managers(connection, site.id)?
    } else {
        Vec::new()
    };
    let settings = if membership.is_manager() {
        let has_records = queries::has_records(connection, site.id)?;
        Some(SiteSettings::new(&site, has_records))
    } else {
        None
    };
    Ok(Site::new(site, membership, managers, settings))
}

fn join_site(
    connection: &mut SqliteConnection,
    site: &SiteRow,
    user_id: Id,
    now: UtcInstant,
) -> ApiResult<MembershipRow> {
    if site.is_archived() {
        return Err(ApiError::SiteClosed);
    }
    match find_membership(connection, site.id, user_id)? {
        None => Ok(insert_membership(
            connection,
            &MembershipRow::new(site, user_id, Role::Worker, now),
        )?),
        Some(membership) if membership.is_blocked() => Err(ApiError::MemberBlocked),
        Some(membership) => Ok(update_membership(
            connection,
            &MembershipRow {
                is_hidden: false,
                ..membership
            },
        )?),
    }
}
