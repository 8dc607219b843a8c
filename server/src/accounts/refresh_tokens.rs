//! Rotating refresh tokens, written `<family id>.<secret>`.
//!
//! A family holds its last used token and that token's unused successors. The used token stays
//! valid until a successor is used, so a lost response logs nobody out.

use diesel::prelude::*;
use jiff::SignedDuration;
use sha2::{Digest, Sha256};

use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::{refresh_tokens, token_families};

const MAX_IDLE_DURATION: SignedDuration = SignedDuration::from_hours(90 * 24);

pub struct IssuedRefreshToken {
    pub user_id: Id,
    pub family_id: Id,
    pub token: String,
}

pub fn create_family(
    connection: &mut SqliteConnection,
    user_id: Id,
    now: UtcInstant,
) -> QueryResult<IssuedRefreshToken> {
    let family_id = Id::generate_random();
    diesel::insert_into(token_families::table)
        .values((
            token_families::id.eq(family_id),
            token_families::user_id.eq(user_id),
            token_families::last_used_at.eq(now),
        ))
        .execute(connection)?;
    issue_token(connection, user_id, family_id)
}

/// Issues a successor to `token`. A replaced or idle `token` revokes its family and gives `None`.
pub fn rotate_token(
    connection: &mut SqliteConnection,
    token: &str,
    now: UtcInstant,
) -> QueryResult<Option<IssuedRefreshToken>> {
    let token_hash = hash_token(token);
    let stored_token: Option<(Id, Id, bool)> = refresh_tokens::table
        .find(&token_hash)
        .inner_join(token_families::table)
        .filter(token_families::last_used_at.gt(now - MAX_IDLE_DURATION))
        .select((
            token_families::user_id,
            token_families::id,
            refresh_tokens::is_used,
        ))
        .first(connection)
        .optional()?;
    let Some((user_id, family_id, is_used)) = stored_token else {
        revoke_family(connection, token)?;
        return Ok(None);
    };

    if !is_used {
        diesel::delete(refresh_tokens::table)
            .filter(refresh_tokens::family_id.eq(family_id))
            .filter(refresh_tokens::token_hash.ne(&token_hash))
            .execute(connection)?;
        diesel::update(refresh_tokens::table.find(&token_hash))
            .set(refresh_tokens::is_used.eq(true))
            .execute(connection)?;
    }
    diesel::update(token_families::table.find(family_id))
        .set(token_families::last_used_at.eq(now))
        .execute(connection)?;
    issue_token(connection, user_id, family_id).map(Some)
}

pub fn revoke_family(connection: &mut SqliteConnection, token: &str) -> QueryResult<()> {
    let family_id = token
        .split_once('.')
        .and_then(|(prefix, _)| prefix.parse::<Id>().ok());
    if let Some(family_id) = family_id {
        diesel::delete(token_families::table.find(family_id)).execute(connection)?;
    }
    Ok(())
}

pub fn is_family_active(connection: &mut SqliteConnection, family_id: Id) -> QueryResult<bool> {
    diesel::select(diesel::dsl::exists(token_families::table.find(family_id)))
        .get_result(connection)
}

pub fn delete_idle_families(
    connection: &mut SqliteConnection,
    now: UtcInstant,
) -> QueryResult<usize> {
    diesel::delete(token_families::table)
        .filter(token_families::last_used_at.le(now - MAX_IDLE_DURATION))
        .execute(connection)
}

fn issue_token(
    connection: &mut SqliteConnection,
    user_id: Id,
    family_id: Id,
) -> QueryResult<IssuedRefreshToken> {
    let token = format!("{family_id}.{}", hex::encode(rand::random::<[u8; 32]>()));
    diesel::insert_into(refresh_tokens::table)
        .values((
            refresh_tokens::token_hash.eq(hash_token(&token)),
            refresh_tokens::family_id.eq(family_id),
            refresh_tokens::is_used.eq(false),
        ))
        .execute(connection)?;
    Ok(IssuedRefreshToken {
        user_id,
        family_id,
        token,
    })
}

fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
