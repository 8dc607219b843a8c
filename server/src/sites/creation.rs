use diesel::prelude::*;

use super::codes::issue_code;
use super::dto::Site;
use super::models::SiteRow;
use super::queries;
use super::requests::CreateSiteRequest;
use super::service::build_site;
use super::templates::copy_site_content;
use crate::accounts::profile::require_profile;
use crate::clock::UtcInstant;
use crate::db::{Id, JsonColumn};
use crate::error::{ApiError, ApiResult};
use crate::memberships::guards::require_manager;
use crate::memberships::models::{MembershipRow, Role};
use crate::memberships::queries::{find_membership, insert_membership};
use crate::revisions::service::record_revision;
use crate::state::AppState;

pub async fn create_site(
    state: &AppState,
    user_id: Id,
    request: CreateSiteRequest,
) -> ApiResult<Site> {
    let now = state.clock.now();
    let storage = state.media_storage.clone();
    state
        .db
        .write(move |connection| {
            if let Some(site) = queries::get_site(connection, request.id).optional()? {
                let membership = find_membership(connection, site.id, user_id)?
                    .filter(MembershipRow::is_manager)
                    .ok_or(ApiError::IdConflict)?;
                return build_site(connection, site, &membership);
            }
            require_profile(connection, user_id)?;
            let site = insert_new_site(connection, user_id, &request, now)?;
            if let Some(template_site_id) = request.template_site_id {
                require_manager(connection, template_site_id, user_id)?;
                copy_site_content(connection, &storage, template_site_id, &site)?;
            }
            let site = record_revision(connection, site.id, now)?;
            let membership = MembershipRow::new(&site, user_id, Role::Manager, now);
            insert_membership(connection, &membership)?;
            build_site(connection, site, &membership)
        })
        .await
}

fn insert_new_site(
    connection: &mut SqliteConnection,
    owner_id: Id,
    request: &CreateSiteRequest,
    now: UtcInstant,
) -> ApiResult<SiteRow> {
    let details = request.details.validate()?;
    let site = SiteRow {
        id: request.id,
        code: issue_code(connection)?,
        owner_id,
        name: details.name,
        address_text: details.address_text,
        time_zone: details.time_zone,
        report_email: Some(details.report_email),
        required_licence_types: JsonColumn(details.required_licence_types),
        reason_presets: JsonColumn(details.reason_presets),
        revision_number: 0,
        edit_version: 1,
        created_at: now,
        archived_at: None,
    };
    Ok(queries::insert_site(connection, &site)?)
}
