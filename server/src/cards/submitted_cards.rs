use diesel::SqliteConnection;

use super::dto::{CardSubmission, SubmitCardRequest};
use super::models::SubmittedCardRow;
use super::queries;
use crate::clock::{DeviceClock, UtcInstant};
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::media::photos::{fill_from_saved_card, reserve_evidence};
use crate::media::storage::MediaStorage;
use crate::memberships::late_events::check_event_timing;
use crate::memberships::models::MembershipRow;
use crate::memberships::queries::find_membership;
use crate::sites::queries::get_site;
use crate::state::AppState;

/// What the cards of one request have in common.
pub struct SubmissionContext<'a> {
    pub membership: &'a MembershipRow,
    pub induction_id: Option<Id>,
    /// On the server's clock, because it decides which card of a type is the newest.
    pub submitted_at: UtcInstant,
    pub received_at: UtcInstant,
}

/// Adds a renewed or newly required card to a site after the induction. A replay changes nothing.
pub async fn submit_card(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    request: SubmitCardRequest,
) -> ApiResult<()> {
    let clock = DeviceClock {
        sent_at: request.sent_at,
        received_at: state.clock.now(),
    };
    let storage = state.media_storage.clone();
    state
        .db
        .write(move |connection| {
            let membership =
                find_membership(connection, site_id, user_id)?.ok_or(ApiError::Forbidden)?;
            match queries::find_submitted_card(connection, request.id)? {
                Some(card) if card.membership_id == membership.id => return Ok(()),
                Some(_) => return Err(ApiError::IdConflict),
                None => {}
            }
            let site = get_site(connection, site_id)?;
            let submitted_at = clock.to_server_time(request.submitted_at);
            check_event_timing(&site, &membership, submitted_at, clock.received_at)?;
            membership.induction_id.ok_or(ApiError::InductionRequired)?;
            let context = SubmissionContext {
                membership: &membership,
                induction_id: None,
                submitted_at,
                received_at: clock.received_at,
            };
            append_card(connection, &context, request.id, "card", &request.card)?;
            copy_source_photo(&storage, &request.card)
        })
        .await?;
    state.board_changes.notify_site(site_id);
    Ok(())
}

/// Validates and stores `submission`, with its photo's row. `field` is its request path.
pub fn append_card(
    connection: &mut SqliteConnection,
    context: &SubmissionContext,
    card_id: Id,
    field: &str,
    submission: &CardSubmission,
) -> ApiResult<()> {
    let details = submission.details.validate(field)?;
    let photo = reserve_evidence(
        connection,
        &format!("{field}.photoMediaId"),
        submission.photo_media_id,
        context.membership,
        context.received_at,
    )?;
    let card = SubmittedCardRow {
        id: card_id,
        membership_id: context.membership.id,
        induction_id: context.induction_id,
        licence_type: details.licence_type,
        number: details.number,
        expiry_date: details.expiry_date,
        photo_media_id: submission.photo_media_id,
        submitted_at: context.submitted_at,
    };
    queries::insert_submitted_card(connection, &card)?;
    if let Some(source_id) = submission.source_media_id {
        let source_field = format!("{field}.sourceMediaId");
        fill_from_saved_card(connection, &source_field, source_id, photo)?;
        queries::update_saved_card_details(connection, source_id, &card)?;
    }
    Ok(())
}

/// Call this last in the transaction of [`append_card`], so that a refusal leaves no file behind.
pub fn copy_source_photo(storage: &MediaStorage, submission: &CardSubmission) -> ApiResult<()> {
    if let Some(source_id) = submission.source_media_id {
        storage.copy_file(source_id, submission.photo_media_id)?;
    }
    Ok(())
}
