use diesel::prelude::*;

use crate::accounts::models::UserRow;
use crate::db::Id;
use crate::db::schema::{memberships, users};
use crate::memberships::models::MembershipRow;

/// Excludes deleted accounts.
pub fn list_members(
    connection: &mut SqliteConnection,
    site_id: Id,
) -> QueryResult<Vec<(MembershipRow, UserRow)>> {
    memberships::table
        .inner_join(users::table)
        .filter(memberships::site_id.eq(site_id))
        .filter(users::deleted_at.is_null())
        .order((users::full_name, users::id))
        .load(connection)
}

/// A deleted account is `NotFound`.
pub fn get_member(
    connection: &mut SqliteConnection,
    site_id: Id,
    user_id: Id,
) -> QueryResult<MembershipRow> {
    memberships::table
        .inner_join(users::table)
        .filter(memberships::site_id.eq(site_id))
        .filter(memberships::user_id.eq(user_id))
        .filter(users::deleted_at.is_null())
        .select(MembershipRow::as_select())
        .first(connection)
}
