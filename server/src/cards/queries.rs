use std::collections::BTreeMap;

use diesel::prelude::*;

use super::models::{SavedCardRow, SubmittedCardRow};
use crate::db::Id;
use crate::db::schema::{saved_cards, submitted_cards};

/// Keeps the length of an `IN` list below SQLite's limit on bound parameters.
const MAX_IDS_PER_QUERY: usize = 10_000;

/// Returns each membership's newest card of each type, ordered by membership, safety card first.
pub fn list_current_cards(
    connection: &mut SqliteConnection,
    membership_ids: &[Id],
) -> QueryResult<Vec<SubmittedCardRow>> {
    let mut newest_cards = BTreeMap::new();
    for ids in membership_ids.chunks(MAX_IDS_PER_QUERY) {
        let cards: Vec<SubmittedCardRow> = submitted_cards::table
            .filter(submitted_cards::membership_id.eq_any(ids))
            .order((submitted_cards::submitted_at, submitted_cards::id))
            .load(connection)?;
        for card in cards {
            newest_cards.insert((card.membership_id, card.type_key()), card);
        }
    }
    Ok(newest_cards.into_values().collect())
}

/// The safety card comes first.
pub fn list_cards_of_induction(
    connection: &mut SqliteConnection,
    induction_id: Id,
) -> QueryResult<Vec<SubmittedCardRow>> {
    submitted_cards::table
        .filter(submitted_cards::induction_id.eq(induction_id))
        .order(submitted_cards::licence_type)
        .load(connection)
}

pub fn find_submitted_card(
    connection: &mut SqliteConnection,
    card_id: Id,
) -> QueryResult<Option<SubmittedCardRow>> {
    submitted_cards::table
        .find(card_id)
        .first(connection)
        .optional()
}

pub fn find_submitted_card_by_photo(
    connection: &mut SqliteConnection,
    media_id: Id,
) -> QueryResult<Option<SubmittedCardRow>> {
    submitted_cards::table
        .filter(submitted_cards::photo_media_id.eq(media_id))
        .first(connection)
        .optional()
}

pub fn insert_submitted_card(
    connection: &mut SqliteConnection,
    card: &SubmittedCardRow,
) -> QueryResult<usize> {
    diesel::insert_into(submitted_cards::table)
        .values(card)
        .execute(connection)
}

/// The safety card comes first.
pub fn list_saved_cards(
    connection: &mut SqliteConnection,
    user_id: Id,
) -> QueryResult<Vec<SavedCardRow>> {
    saved_cards::table
        .filter(saved_cards::user_id.eq(user_id))
        .order(saved_cards::licence_type)
        .load(connection)
}

pub fn insert_saved_card(
    connection: &mut SqliteConnection,
    card: &SavedCardRow,
) -> QueryResult<usize> {
    diesel::insert_into(saved_cards::table)
        .values(card)
        .execute(connection)
}

/// Copies the number and expiry date of `source` to the saved card that owns `photo_media_id`,
/// unless that card was saved later.
pub fn update_saved_card_details(
    connection: &mut SqliteConnection,
    photo_media_id: Id,
    source: &SubmittedCardRow,
) -> QueryResult<usize> {
    diesel::update(saved_cards::table)
        .filter(saved_cards::photo_media_id.eq(photo_media_id))
        .filter(saved_cards::updated_at.le(source.submitted_at))
        .set((
            saved_cards::number.eq(&source.number),
            saved_cards::expiry_date.eq(source.expiry_date),
            saved_cards::updated_at.eq(source.submitted_at),
        ))
        .execute(connection)
}

/// Returns the id of the deleted card's photo.
pub fn delete_saved_card(
    connection: &mut SqliteConnection,
    user_id: Id,
    card_id: Id,
) -> QueryResult<Id> {
    diesel::delete(saved_cards::table.find(card_id))
        .filter(saved_cards::user_id.eq(user_id))
        .returning(saved_cards::photo_media_id)
        .get_result(connection)
}
