use diesel::dsl::exists;
use diesel::prelude::*;

use super::models::SiteRow;
use crate::accounts::models::UserRow;
use crate::db::Id;
use crate::db::schema::{attendance, documents, inductions, media, memberships, sites, users};
use crate::memberships::models::{MembershipRow, Role};

pub fn get_site(connection: &mut SqliteConnection, site_id: Id) -> QueryResult<SiteRow> {
    sites::table.find(site_id).first(connection)
}

pub fn find_site_by_code(
    connection: &mut SqliteConnection,
    code: &str,
) -> QueryResult<Option<SiteRow>> {
    sites::table
        .filter(sites::code.eq(code))
        .first(connection)
        .optional()
}

pub fn insert_site(connection: &mut SqliteConnection, site: &SiteRow) -> QueryResult<SiteRow> {
    diesel::insert_into(sites::table)
        .values(site)
        .get_result(connection)
}

pub fn update_site(connection: &mut SqliteConnection, site: &SiteRow) -> QueryResult<SiteRow> {
    diesel::update(site).set(site).get_result(connection)
}

/// Whether the site has safety records, which forbid its deletion.
pub fn has_records(connection: &mut SqliteConnection, site_id: Id) -> QueryResult<bool> {
    let has_inductions = exists(inductions::table.filter(inductions::site_id.eq(site_id)));
    let has_attendance = exists(attendance::table.filter(attendance::site_id.eq(site_id)));
    diesel::select(has_inductions.or(has_attendance)).get_result(connection)
}

/// Deletes the site with all that it owns, and returns the ids of its deleted media rows.
pub fn delete_site(connection: &mut SqliteConnection, site_id: Id) -> QueryResult<Vec<Id>> {
    diesel::delete(documents::table.filter(documents::site_id.eq(site_id))).execute(connection)?;
    let media_ids = diesel::delete(media::table.filter(media::site_id.eq(site_id)))
        .returning(media::id)
        .get_results(connection)?;
    diesel::delete(sites::table.find(site_id)).execute(connection)?;
    Ok(media_ids)
}

pub fn list_sites_of_user(
    connection: &mut SqliteConnection,
    user_id: Id,
) -> QueryResult<Vec<(SiteRow, MembershipRow)>> {
    sites::table
        .inner_join(memberships::table)
        .filter(memberships::user_id.eq(user_id))
        .filter(memberships::is_hidden.eq(false))
        .order(memberships::id.desc())
        .load(connection)
}

/// The longest-serving manager comes first.
pub fn list_managers(connection: &mut SqliteConnection, site_id: Id) -> QueryResult<Vec<UserRow>> {
    memberships::table
        .inner_join(users::table)
        .filter(memberships::site_id.eq(site_id))
        .filter(memberships::role.eq(Role::Manager))
        .order((memberships::promoted_at, memberships::id))
        .select(UserRow::as_select())
        .load(connection)
}
