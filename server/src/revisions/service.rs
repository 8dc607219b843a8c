use diesel::prelude::*;

use super::models::{RevisionContent, SiteRevision};
use super::queries;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::ApiResult;
use crate::memberships::guards::require_member;
use crate::sites::models::SiteRow;
use crate::sites::queries::get_site;
use crate::state::AppState;

pub async fn get_current_revision(
    state: &AppState,
    user_id: Id,
    site_id: Id,
) -> ApiResult<SiteRevision> {
    state
        .db
        .read(move |connection| {
            require_member(connection, site_id, user_id)?;
            let site = get_site(connection, site_id)?;
            Ok(queries::get_revision(
                connection,
                site_id,
                site.revision_number,
            )?)
        })
        .await
}

/// Stores a new revision if the site's content differs from its current one, and returns the site.
///
/// Call this last in every transaction that changes a site, its notices or its documents.
pub fn record_revision(
    connection: &mut SqliteConnection,
    site_id: Id,
    now: UtcInstant,
) -> QueryResult<SiteRow> {
    let site = get_site(connection, site_id)?;
    let content = RevisionContent {
        name: site.name.clone(),
        address_text: site.address_text.clone(),
        notices: queries::list_current_notices(connection, site_id)?,
        safety_documents: queries::list_current_safety_documents(connection, site_id)?,
        required_licence_types: site.required_licence_types.0.clone(),
    };
    let current_revision =
        queries::get_revision(connection, site_id, site.revision_number).optional()?;
    if current_revision.is_some_and(|revision| revision.content == content) {
        return Ok(site);
    }
    let revision = SiteRevision {
        number: site.revision_number + 1,
        content,
    };
    queries::insert_revision(connection, site_id, revision, now)
}
