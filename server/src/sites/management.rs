//! What a manager does to an existing site.

use diesel::prelude::*;

use super::codes::issue_code;
use super::dto::{Site, SiteStatus};
use super::models::SiteRow;
use super::queries;
use super::requests::UpdateSiteRequest;
use super::service::build_site;
use crate::db::{Id, JsonColumn};
use crate::error::{ApiError, ApiResult};
use crate::memberships::guards::require_manager;
use crate::revisions::service::record_revision;
use crate::state::AppState;

pub async fn update_site(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    request: UpdateSiteRequest,
) -> ApiResult<Site> {
    modify_site(state, user_id, site_id, move |_, site| {
        let details = request.details.validate()?;
        let edited_site = SiteRow {
            name: details.name,
            address_text: details.address_text,
            time_zone: details.time_zone,
            report_email: Some(details.report_email),
            required_licence_types: JsonColumn(details.required_licence_types),
            reason_presets: JsonColumn(details.reason_presets),
            ..site.clone()
        };
        // A replay carries a stale `edit_version`, and must succeed.
        if edited_site == site {
            return Ok(site);
        }
        if request.edit_version != site.edit_version {
            return Err(ApiError::EditConflict);
        }
        Ok(SiteRow {
            edit_version: site.edit_version + 1,
            ..edited_site
        })
    })
    .await
}

pub async fn set_site_status(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    status: SiteStatus,
) -> ApiResult<Site> {
    let now = state.clock.now();
    modify_site(state, user_id, site_id, move |_, site| {
        let archived_at = match status {
            SiteStatus::Active => None,
            SiteStatus::Archived => site.archived_at.or(Some(now)),
        };
        Ok(SiteRow {
            archived_at,
            ..site
        })
    })
    .await
}

/// Replaces `current_code`. If it has been replaced already, the site keeps its newer code.
pub async fn change_site_code(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    current_code: String,
) -> ApiResult<Site> {
    modify_site(state, user_id, site_id, move |connection, site| {
        if site.code != current_code {
            return Ok(site);
        }
        Ok(SiteRow {
            code: issue_code(connection)?,
            ..site
        })
    })
    .await
}

/// Deleting a site that no longer exists succeeds, so that a replay does.
pub async fn delete_site(state: &AppState, user_id: Id, site_id: Id) -> ApiResult<()> {
    let media_ids = state
        .db
        .write(move |connection| {
            if queries::get_site(connection, site_id).optional()?.is_none() {
                return Ok(Vec::new());
            }
            require_manager(connection, site_id, user_id)?;
            if queries::has_records(connection, site_id)? {
                return Err(ApiError::SiteHasRecords);
            }
            Ok(queries::delete_site(connection, site_id)?)
        })
        .await?;
    state.board_changes.notify_site(site_id);
    Ok(state.media_storage.remove_files(media_ids)?)
}

/// Stores the row that `modify` returns, in one transaction that requires a manager.
async fn modify_site(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    modify: impl FnOnce(&mut SqliteConnection, SiteRow) -> ApiResult<SiteRow> + Send + 'static,
) -> ApiResult<Site> {
    let now = state.clock.now();
    state
        .db
        .write(move |connection| {
            let membership = require_manager(connection, site_id, user_id)?;
            let site = queries::get_site(connection, site_id)?;
            let site = modify(connection, site)?;
            queries::update_site(connection, &site)?;
            let site = record_revision(connection, site_id, now)?;
            build_site(connection, site, &membership)
        })
        .await
}
