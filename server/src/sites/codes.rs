use diesel::prelude::*;

use crate::db::schema::issued_site_codes;

/// Leaves out 0, O, 1 and I, which are easy to confuse on a poster.
const ALPHABET: &[u8] = b"ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
const CODE_LENGTH: usize = 6;
/// Never issued, so that it is a dependable example of an unknown code.
const RESERVED_CODE: &str = "ZZZZZZ";

/// Returns a code that no site has ever had.
pub fn issue_code(connection: &mut SqliteConnection) -> QueryResult<String> {
    loop {
        let code = generate_code();
        if code != RESERVED_CODE && claim_code(connection, &code)? {
            return Ok(code);
        }
    }
}

/// Ignores case, spaces and hyphens.
pub fn normalize_code(input: &str) -> String {
    input
        .to_uppercase()
        .chars()
        .filter(|character| character.is_alphanumeric())
        .collect()
}

pub fn is_well_formed_code(code: &str) -> bool {
    code.len() == CODE_LENGTH && code.bytes().all(|byte| ALPHABET.contains(&byte))
}

fn generate_code() -> String {
    (0..CODE_LENGTH)
        .map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())]))
        .collect()
}

fn claim_code(connection: &mut SqliteConnection, code: &str) -> QueryResult<bool> {
    let inserted_row_count = diesel::insert_or_ignore_into(issued_site_codes::table)
        .values(issued_site_codes::code.eq(code))
        .execute(connection)?;
    Ok(inserted_row_count == 1)
}
