use diesel::prelude::*;

use super::contact::Contact;
use super::models::{OneTimeCodeRow, UserRow};
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::{one_time_codes, users};

pub fn get_user(connection: &mut SqliteConnection, user_id: Id) -> QueryResult<UserRow> {
    users::table.find(user_id).first(connection)
}

pub fn find_user_by_verified_contact(
    connection: &mut SqliteConnection,
    contact: &Contact,
) -> QueryResult<Option<UserRow>> {
    match contact {
        Contact::Mobile(mobile) => users::table
            .filter(users::mobile.eq(mobile))
            .filter(users::is_mobile_verified)
            .first(connection),
        Contact::Email(email) => users::table
            .filter(users::email.eq(email))
            .filter(users::is_email_verified)
            .first(connection),
    }
    .optional()
}

pub fn insert_user(connection: &mut SqliteConnection, user: &UserRow) -> QueryResult<UserRow> {
    diesel::insert_into(users::table)
        .values(user)
        .get_result(connection)
}

pub fn update_user(connection: &mut SqliteConnection, user: &UserRow) -> QueryResult<UserRow> {
    diesel::update(user).set(user).get_result(connection)
}

pub fn insert_code(connection: &mut SqliteConnection, code: &OneTimeCodeRow) -> QueryResult<usize> {
    diesel::insert_into(one_time_codes::table)
        .values(code)
        .execute(connection)
}

pub fn list_newest_codes(
    connection: &mut SqliteConnection,
    contact: &Contact,
    created_after: UtcInstant,
    limit: i64,
) -> QueryResult<Vec<OneTimeCodeRow>> {
    one_time_codes::table
        .filter(one_time_codes::contact.eq(contact.as_str()))
        .filter(one_time_codes::created_at.gt(created_after))
        .order(one_time_codes::created_at.desc())
        .limit(limit)
        .load(connection)
}

pub fn increment_code_attempts(
    connection: &mut SqliteConnection,
    contact: &Contact,
) -> QueryResult<usize> {
    diesel::update(one_time_codes::table.filter(one_time_codes::contact.eq(contact.as_str())))
        .set(one_time_codes::attempt_count.eq(one_time_codes::attempt_count + 1))
        .execute(connection)
}

pub fn delete_codes(connection: &mut SqliteConnection, contact: &Contact) -> QueryResult<usize> {
    diesel::delete(one_time_codes::table.filter(one_time_codes::contact.eq(contact.as_str())))
        .execute(connection)
}

pub fn delete_codes_created_before(
    connection: &mut SqliteConnection,
    cutoff: UtcInstant,
) -> QueryResult<usize> {
    diesel::delete(one_time_codes::table.filter(one_time_codes::created_at.le(cutoff)))
        .execute(connection)
}
