//! My cards: an account's newest card of each type.

use diesel::prelude::*;

use super::dto::{SaveCardRequest, SavedCard};
use super::models::{CardTypeKey, SavedCardRow, SubmittedCardRow};
use super::queries;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_SAVED_CARDS_PER_USER;
use crate::media::photos::{copy_to_saved_card, prepare_photo, store_saved_card_photo};
use crate::media::queries::delete_media;
use crate::media::storage::MediaStorage;
use crate::sites::queries::list_sites_of_user;
use crate::state::AppState;
use crate::validation::check_count;

pub async fn list_saved_cards(state: &AppState, user_id: Id) -> ApiResult<Vec<SavedCard>> {
    state
        .db
        .read(move |connection| {
            let site_cards = list_cards_at_open_sites(connection, user_id)?;
            let saved_cards = queries::list_saved_cards(connection, user_id)?;
            Ok(saved_cards
                .into_iter()
                .map(|card| {
                    let outdated_site_ids = site_cards
                        .iter()
                        .filter(|(_, submitted_card)| card.is_renewal_of(submitted_card))
                        .map(|(site_id, _)| *site_id)
                        .collect();
                    SavedCard::new(card, outdated_site_ids)
                })
                .collect())
        })
        .await
}

/// Adds a card, or replaces the user's card of the same type. A replay changes nothing.
pub async fn save_card(state: &AppState, user_id: Id, request: SaveCardRequest) -> ApiResult<()> {
    let saved_cards = list_saved_cards(state, user_id).await?;
    if saved_cards.iter().any(|card| card.id == request.id) {
        return Ok(());
    }
    let details = request.card.validate("card")?;
    let new_photo = match request.uploaded_media_id {
        Some(media_id) => Some(prepare_photo(state, "uploadedMediaId", user_id, media_id).await?),
        None => None,
    };

    let now = state.clock.now();
    let storage = state.media_storage.clone();
    let deleted_media_id = state
        .db
        .write(move |connection| {
            let type_key = CardTypeKey::new(details.licence_type.as_deref());
            let previous_card = find_card_of_type(connection, user_id, &type_key)?;
            if previous_card.is_none() {
                check_count("cards", saved_cards.len() + 1, MAX_SAVED_CARDS_PER_USER)?;
            }
            let photo_media_id = match (new_photo, &previous_card) {
                (Some(photo), _) => store_saved_card_photo(connection, &storage, photo)?,
                (None, Some(card)) => card.photo_media_id,
                (None, None) => {
                    let field = "uploadedMediaId".to_owned();
                    return Err(ApiError::Required { field });
                }
            };
            let card = SavedCardRow {
                id: request.id,
                user_id,
                licence_type: details.licence_type,
                number: details.number,
                expiry_date: details.expiry_date,
                photo_media_id,
                updated_at: now,
            };
            Ok(replace_card(connection, previous_card, &card)?)
        })
        .await?;
    Ok(state.media_storage.remove_files(deleted_media_id)?)
}

/// Saves a card whose photo has just been uploaded to a site, unless a newer one is already saved.
///
/// Returns the id of the replaced photo, whose file the caller removes after the commit.
pub fn save_submitted_card(
    connection: &mut SqliteConnection,
    storage: &MediaStorage,
    user_id: Id,
    submitted_card: SubmittedCardRow,
    now: UtcInstant,
) -> ApiResult<Option<Id>> {
    let previous_card = find_card_of_type(connection, user_id, &submitted_card.type_key())?;
    let can_save = match &previous_card {
        Some(card) => card.updated_at <= submitted_card.submitted_at,
        None => queries::list_saved_cards(connection, user_id)?.len() < MAX_SAVED_CARDS_PER_USER,
    };
    if !can_save {
        return Ok(None);
    }
    let card = SavedCardRow {
        id: Id::generate(),
        user_id,
        licence_type: submitted_card.licence_type,
        number: submitted_card.number,
        expiry_date: submitted_card.expiry_date,
        photo_media_id: copy_to_saved_card(
            connection,
            storage,
            submitted_card.photo_media_id,
            now,
        )?,
        updated_at: submitted_card.submitted_at,
    };
    Ok(replace_card(connection, previous_card, &card)?)
}

/// Sites keep their own copies of the card.
pub async fn delete_saved_card(state: &AppState, user_id: Id, card_id: Id) -> ApiResult<()> {
    let media_id = state
        .db
        .write(move |connection| Ok(delete_card_and_photo(connection, user_id, card_id)?))
        .await?;
    Ok(state.media_storage.remove_file(media_id)?)
}

/// Returns the ids of the deleted photos, whose files the caller removes after the commit.
pub fn delete_saved_cards_of_user(
    connection: &mut SqliteConnection,
    user_id: Id,
) -> QueryResult<Vec<Id>> {
    queries::list_saved_cards(connection, user_id)?
        .iter()
        .map(|card| delete_card_and_photo(connection, user_id, card.id))
        .collect()
}

fn delete_card_and_photo(
    connection: &mut SqliteConnection,
    user_id: Id,
    card_id: Id,
) -> QueryResult<Id> {
    let media_id = queries::delete_saved_card(connection, user_id, card_id)?;
    delete_media(connection, media_id)?;
    Ok(media_id)
}

/// Returns the id of the previous card's photo if `card` does not reuse it.
fn replace_card(
    connection: &mut SqliteConnection,
    previous_card: Option<SavedCardRow>,
    card: &SavedCardRow,
) -> QueryResult<Option<Id>> {
    let unused_media_id = previous_card
        .map(|previous| queries::delete_saved_card(connection, card.user_id, previous.id))
        .transpose()?
        .filter(|media_id| *media_id != card.photo_media_id);
    if let Some(media_id) = unused_media_id {
        delete_media(connection, media_id)?;
    }
    queries::insert_saved_card(connection, card)?;
    Ok(unused_media_id)
}

fn find_card_of_type(
    connection: &mut SqliteConnection,
    user_id: Id,
    type_key: &CardTypeKey,
) -> QueryResult<Option<SavedCardRow>> {
    Ok(queries::list_saved_cards(connection, user_id)?
        .into_iter()
        .find(|card| card.type_key() == *type_key))
}

/// Returns the user's current cards, each with the id of the site that holds it.
fn list_cards_at_open_sites(
    connection: &mut SqliteConnection,
    user_id: Id,
) -> QueryResult<Vec<(Id, SubmittedCardRow)>> {
    let mut site_cards = Vec::new();
    for (site, membership) in list_sites_of_user(connection, user_id)? {
        if !site.is_archived() && !membership.is_blocked() {
            let cards = queries::list_current_cards(connection, &[membership.id])?;
            site_cards.extend(cards.into_iter().map(|card| (site.id, card)));
        }
    }
    Ok(site_cards)
}
