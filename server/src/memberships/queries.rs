use diesel::prelude::*;

use super::models::MembershipRow;
use crate::db::Id;
use crate::db::schema::memberships;

pub fn find_membership(
    connection: &mut SqliteConnection,
    site_id: Id,
    user_id: Id,
) -> QueryResult<Option<MembershipRow>> {
    memberships::table
        .filter(memberships::site_id.eq(site_id))
        .filter(memberships::user_id.eq(user_id))
        .first(connection)
        .optional()
}

pub fn insert_membership(
    connection: &mut SqliteConnection,
    membership: &MembershipRow,
) -> QueryResult<MembershipRow> {
    diesel::insert_into(memberships::table)
        .values(membership)
        .get_result(connection)
}

pub fn update_membership(
    connection: &mut SqliteConnection,
    membership: &MembershipRow,
) -> QueryResult<MembershipRow> {
    diesel::update(membership)
        .set(membership)
        .get_result(connection)
}
