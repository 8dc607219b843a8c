use diesel::prelude::*;

use super::dto::{SubmitInductionRequest, SubmittedInduction};
use super::models::{InductionRow, InductionStatus};
use super::queries;
use super::validation::validate_induction;
use crate::accounts::queries::get_user;
use crate::cards::submitted_cards::{SubmissionContext, append_card, copy_source_photo};
use crate::clock::DeviceClock;
use crate::db::{Id, JsonColumn};
use crate::error::{ApiError, ApiResult};
use crate::media::photos::reserve_evidence;
use crate::memberships::late_events::check_event_timing;
use crate::memberships::models::{InductionState, MembershipRow};
use crate::memberships::queries::{find_membership, update_membership};
use crate::revisions::models::RevisionContent;
use crate::revisions::queries::get_revision;
use crate::sites::queries::get_site;
use crate::state::AppState;

/// Stores an induction as `pending_upload` and reserves its files. A replay changes nothing.
pub async fn submit_induction(
    state: &AppState,
    user_id: Id,
    request: SubmitInductionRequest,
) -> ApiResult<SubmittedInduction> {
    let clock = DeviceClock {
        sent_at: request.sent_at,
        received_at: state.clock.now(),
    };
    let storage = state.media_storage.clone();
    let induction = state
        .db
        .write(move |connection| {
            match queries::get_induction(connection, request.id).optional()? {
                Some(induction) if induction.user_id == user_id => return Ok(induction),
                Some(_) => return Err(ApiError::IdConflict),
                None => {}
            }
            let membership = find_membership(connection, request.site_id, user_id)?
                .ok_or(ApiError::Forbidden)?;
            let induction = build_induction(connection, &membership, &request, clock)?;
            insert_pending_induction(connection, &membership, &induction)?;
            let context = SubmissionContext {
                membership: &membership,
                induction_id: Some(induction.id),
                submitted_at: clock.to_server_time(request.completed_at),
                received_at: clock.received_at,
            };
            for (field, card) in request.list_cards() {
                append_card(connection, &context, Id::generate(), &field, card)?;
            }
            for (_, card) in request.list_cards() {
                copy_source_photo(&storage, card)?;
            }
            Ok(induction)
        })
        .await?;
    state.board_changes.notify_site(induction.site_id);
    Ok(SubmittedInduction {
        id: induction.id,
        status: induction.status,
    })
}

/// Returns revision `number` if the member can have seen it: the one at joining, or a later one.
pub(super) fn get_shown_revision(
    connection: &mut SqliteConnection,
    membership: &MembershipRow,
    number: i32,
) -> ApiResult<RevisionContent> {
    get_revision(connection, membership.site_id, number)
        .optional()?
        .filter(|revision| revision.number >= membership.joined_revision_number)
        .map(|revision| revision.content)
        .ok_or_else(|| {
            ApiError::invalid_value("revisionNumber", "is unknown or older than the membership")
        })
}

fn build_induction(
    connection: &mut SqliteConnection,
    membership: &MembershipRow,
    request: &SubmitInductionRequest,
    clock: DeviceClock,
) -> ApiResult<InductionRow> {
    let site = get_site(connection, membership.site_id)?;
    let completed_at = clock.to_server_time(request.completed_at);
    let timing = check_event_timing(&site, membership, completed_at, clock.received_at)?;
    let revision = get_shown_revision(connection, membership, request.revision_number)?;
    validate_induction(request, &revision, &site.load_time_zone()?)?;
    let user = get_user(connection, membership.user_id)?;
    Ok(InductionRow {
        id: request.id,
        site_id: site.id,
        user_id: user.id,
        revision_number: request.revision_number,
        status: InductionStatus::PendingUpload,
        full_name: user.full_name,
        company: user.company,
        trade: user.trade,
        rules_acknowledged_at: request.rules_acknowledged_at,
        opened_document_ids: JsonColumn(request.opened_document_ids.clone()),
        signature_media_id: request.signature.media_id,
        completed_at: request.completed_at,
        received_at: clock.received_at,
        clock_offset_ms: clock.offset_ms(),
        is_received_late: timing.is_late(),
        signature_strokes: JsonColumn(request.signature.strokes.clone()),
    })
}

fn insert_pending_induction(
    connection: &mut SqliteConnection,
    membership: &MembershipRow,
    induction: &InductionRow,
) -> ApiResult<()> {
    if let Some(previous) =
        queries::find_pending_induction(connection, induction.site_id, induction.user_id)?
    {
        queries::update_induction_status(connection, previous.id, InductionStatus::Superseded)?;
    }
    reserve_evidence(
        connection,
        "signature.mediaId",
        induction.signature_media_id,
        membership,
        induction.received_at,
    )?;
    queries::insert_induction(connection, induction)?;
    // An inducted member keeps their access while a repeated induction uploads.
    if membership.induction_state != InductionState::Inducted {
        let pending_membership = MembershipRow {
            induction_state: InductionState::PendingUpload,
            induction_id: Some(induction.id),
            ..membership.clone()
        };
        update_membership(connection, &pending_membership)?;
    }
    Ok(())
}
