use diesel::prelude::*;
use diesel::sql_types::Bool;

use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::{
    attendance, document_views, memberships, reports, sites, sms_requests, token_families,
};
use crate::memberships::models::Role;
use crate::sites::models::SiteRow;

pub fn list_owned_sites(
    connection: &mut SqliteConnection,
    user_id: Id,
) -> QueryResult<Vec<SiteRow>> {
    sites::table
        .filter(sites::owner_id.eq(user_id))
        .order(sites::created_at.desc())
        .load(connection)
}

/// Demotes and hides each of the user's memberships, and returns the ids of their sites.
pub fn end_memberships(connection: &mut SqliteConnection, user_id: Id) -> QueryResult<Vec<Id>> {
    diesel::update(memberships::table.filter(memberships::user_id.eq(user_id)))
        .set((
            memberships::role.eq(Role::Worker),
            memberships::promoted_at.eq(None::<UtcInstant>),
            memberships::is_hidden.eq(true),
        ))
        .returning(memberships::site_id)
        .get_results(connection)
}

pub fn delete_tokens(connection: &mut SqliteConnection, user_id: Id) -> QueryResult<usize> {
    diesel::delete(token_families::table.filter(token_families::user_id.eq(user_id)))
        .execute(connection)
}

pub fn delete_document_views(connection: &mut SqliteConnection, user_id: Id) -> QueryResult<usize> {
    diesel::delete(document_views::table.filter(document_views::user_id.eq(user_id)))
        .execute(connection)
}

/// Matches by attendance rather than by number, so that it covers the user's earlier numbers too.
pub fn clear_sms_recipient(connection: &mut SqliteConnection, user_id: Id) -> QueryResult<usize> {
    let attendance_ids = attendance::table
        .filter(attendance::user_id.eq(user_id))
        .select(attendance::id);
    diesel::update(sms_requests::table.filter(sms_requests::attendance_id.eq_any(attendance_ids)))
        .set(sms_requests::to_mobile.eq(None::<String>))
        .execute(connection)
}

pub fn clear_visitor_mobile(connection: &mut SqliteConnection, mobile: &str) -> QueryResult<usize> {
    diesel::update(attendance::table.filter(attendance::visitor_mobile.eq(mobile)))
        .set(attendance::visitor_mobile.eq(None::<String>))
        .execute(connection)
}

/// Anyone can type any address into a profile, so an unverified one is cleared only from the sites
/// that `user_id` manages.
pub fn clear_report_address(
    connection: &mut SqliteConnection,
    user_id: Id,
    email: &str,
    is_verified: bool,
) -> QueryResult<()> {
    let managed_site_ids = memberships::table
        .filter(memberships::user_id.eq(user_id))
        .filter(memberships::role.eq(Role::Manager))
        .select(memberships::site_id);
    diesel::update(sites::table)
        .filter(sites::report_email.eq(email))
        .filter(
            sites::id
                .eq_any(managed_site_ids)
                .or::<_, Bool>(is_verified),
        )
        .set((
            sites::report_email.eq(None::<String>),
            sites::edit_version.eq(sites::edit_version + 1),
        ))
        .execute(connection)?;
    diesel::update(reports::table)
        .filter(reports::to_email.eq(email))
        .filter(
            reports::site_id
                .eq_any(managed_site_ids)
                .or::<_, Bool>(is_verified),
        )
        .set(reports::to_email.eq(None::<String>))
        .execute(connection)?;
    Ok(())
}
