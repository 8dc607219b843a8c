use diesel::prelude::*;

use super::dto::OwnedSite;
use super::queries;
use crate::accounts::contact::Contact;
use crate::accounts::dto::VerifyCodeRequest;
use crate::accounts::models::UserRow;
use crate::accounts::one_time_codes::consume_code;
use crate::accounts::queries::{delete_codes, find_user_by_verified_contact, update_user};
use crate::attendance::auto_close::close_open_attendance_of_user;
use crate::cards::saved_cards::delete_saved_cards_of_user;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::sites::queries::{list_managers, update_site};
use crate::state::AppState;

pub async fn list_owned_sites(state: &AppState, user_id: Id) -> ApiResult<Vec<OwnedSite>> {
    state
        .db
        .read(move |connection| {
            queries::list_owned_sites(connection, user_id)?
                .into_iter()
                .map(|site| {
                    let successor = find_successor(connection, site.id, user_id)?;
                    Ok(OwnedSite {
                        id: site.id,
                        name: site.name,
                        successor_name: successor.map(|manager| manager.full_name),
                    })
                })
                .collect()
        })
        .await
}

pub async fn delete_account(
    state: &AppState,
    user_id: Id,
    request: VerifyCodeRequest,
) -> ApiResult<()> {
    let contact = Contact::parse("contact", &request.contact)?;
    consume_code(state, &contact, &request.code).await?;

    let now = state.clock.now();
    let (site_ids, photo_ids) = state
        .db
        .write(move |connection| {
            let user = find_user_by_verified_contact(connection, &contact)?
                .filter(|user| user.id == user_id)
                .ok_or_else(|| {
                    ApiError::invalid_value("contact", "is not verified by the caller")
                })?;
            close_open_attendance_of_user(connection, user_id, now)?;
            transfer_or_archive_sites(connection, user_id, now)?;
            erase_contact_copies(connection, &user)?;
            erase_profile(connection, user, now)?;
            let site_ids = queries::end_memberships(connection, user_id)?;
            Ok((site_ids, delete_saved_cards_of_user(connection, user_id)?))
        })
        .await?;

    for site_id in site_ids {
        state.board_changes.notify_site(site_id);
    }
    Ok(state.media_storage.remove_files(photo_ids)?)
}

fn find_successor(
    connection: &mut SqliteConnection,
    site_id: Id,
    owner_id: Id,
) -> QueryResult<Option<UserRow>> {
    let managers = list_managers(connection, site_id)?;
    Ok(managers.into_iter().find(|manager| manager.id != owner_id))
}

fn transfer_or_archive_sites(
    connection: &mut SqliteConnection,
    owner_id: Id,
    now: UtcInstant,
) -> QueryResult<()> {
    for mut site in queries::list_owned_sites(connection, owner_id)? {
        match find_successor(connection, site.id, owner_id)? {
            Some(successor) => site.owner_id = successor.id,
            None => site.archived_at = site.archived_at.or(Some(now)),
        }
        update_site(connection, &site)?;
    }
    Ok(())
}

fn erase_contact_copies(connection: &mut SqliteConnection, user: &UserRow) -> QueryResult<()> {
    queries::clear_sms_recipient(connection, user.id)?;
    if let Some(mobile) = &user.mobile {
        delete_codes(connection, &Contact::Mobile(mobile.clone()))?;
        if user.is_mobile_verified {
            queries::clear_visitor_mobile(connection, mobile)?;
        }
    }
    if let Some(email) = &user.email {
        delete_codes(connection, &Contact::Email(email.clone()))?;
        queries::clear_report_address(connection, user.id, email, user.is_email_verified)?;
    }
    Ok(())
}

/// The row stays, because records refer to its id. They hold their own copy of the name.
fn erase_profile(
    connection: &mut SqliteConnection,
    user: UserRow,
    now: UtcInstant,
) -> QueryResult<UserRow> {
    queries::delete_tokens(connection, user.id)?;
    queries::delete_document_views(connection, user.id)?;
    update_user(
        connection,
        &UserRow {
            deleted_at: Some(now),
            ..UserRow::blank(user.id, user.created_at)
        },
    )
}
