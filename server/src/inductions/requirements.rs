//! Requirements that a site added after an induction, and the worker's acknowledgements of them.

use diesel::prelude::*;

use super::dto::{CreateAcknowledgementRequest, OutstandingRequirements};
use super::models::{AcknowledgementRow, InductionRow};
use super::queries;
use super::service::get_shown_revision;
use crate::cards::models::CardTypeKey;
use crate::cards::queries::list_current_cards;
use crate::clock::DeviceClock;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::memberships::guards::require_member;
use crate::memberships::late_events::check_event_timing;
use crate::memberships::queries::find_membership;
use crate::revisions::models::RevisionNotice;
use crate::revisions::queries::get_revision;
use crate::sites::queries::get_site;
use crate::state::AppState;

pub async fn get_outstanding_requirements(
    state: &AppState,
    user_id: Id,
    site_id: Id,
) -> ApiResult<OutstandingRequirements> {
    state
        .db
        .read(move |connection| {
            let membership = require_member(connection, site_id, user_id)?;
            let induction_id = membership.induction_id.ok_or(ApiError::InductionRequired)?;
            let induction = queries::get_induction(connection, induction_id)?;
            Ok(find_outstanding_requirements(connection, &induction)?)
        })
        .await
}

/// Compares the site's current revision with `induction` and everything that the worker sent since.
pub fn find_outstanding_requirements(
    connection: &mut SqliteConnection,
    induction: &InductionRow,
) -> QueryResult<OutstandingRequirements> {
    let site = get_site(connection, induction.site_id)?;
    let revision = get_revision(connection, site.id, site.revision_number)?.content;
    let acknowledgements = queries::list_acknowledgements(connection, induction.id)?;

    let opened_version_ids = list_opened_version_ids(connection, induction, &acknowledgements)?;
    let mut documents = revision.safety_documents;
    documents
        .retain(|document| document.required && !opened_version_ids.contains(&document.version_id));

    let read_notices = list_read_notices(connection, induction, &acknowledgements)?;
    let mut notices = revision.notices;
    notices.retain(|notice| read_notices.iter().all(|read| read.text != notice.text));

    let submitted_types = list_submitted_types(connection, induction)?;
    let mut licence_types = revision.required_licence_types;
    licence_types.retain(|name| !submitted_types.contains(&CardTypeKey::new(Some(name))));

    Ok(OutstandingRequirements {
        revision_number: site.revision_number,
        documents,
        notices,
        licence_types,
    })
}

/// Records that the user opened a document version or read the notices. A replay changes nothing.
pub async fn create_acknowledgement(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    request: CreateAcknowledgementRequest,
) -> ApiResult<()> {
    let clock = DeviceClock {
        sent_at: request.sent_at,
        received_at: state.clock.now(),
    };
    state
        .db
        .write(move |connection| {
            match queries::find_user_of_acknowledgement(connection, request.id)? {
                Some(owner_id) if owner_id == user_id => return Ok(()),
                Some(_) => return Err(ApiError::IdConflict),
                None => {}
            }
            let membership =
                find_membership(connection, site_id, user_id)?.ok_or(ApiError::Forbidden)?;
            let site = get_site(connection, site_id)?;
            let acknowledged_at = clock.to_server_time(request.acknowledged_at);
            check_event_timing(&site, &membership, acknowledged_at, clock.received_at)?;
            let induction_id = membership.induction_id.ok_or(ApiError::InductionRequired)?;
            let documents = get_shown_revision(connection, &membership, request.revision_number)?
                .safety_documents;
            if let Some(version_id) = request.document_version_id
                && documents
                    .iter()
                    .all(|document| document.version_id != version_id)
            {
                return Err(ApiError::invalid_value(
                    "documentVersionId",
                    "is not in the revision",
                ));
            }
            let acknowledgement = AcknowledgementRow {
                id: request.id,
                induction_id,
                revision_number: request.revision_number,
                document_version_id: request.document_version_id,
                acknowledged_at: request.acknowledged_at,
                received_at: clock.received_at,
            };
            queries::insert_acknowledgement(connection, &acknowledgement)?;
            Ok(())
        })
        .await
}

fn list_opened_version_ids(
    connection: &mut SqliteConnection,
    induction: &InductionRow,
    acknowledgements: &[AcknowledgementRow],
) -> QueryResult<Vec<Id>> {
    let revision = get_revision(connection, induction.site_id, induction.revision_number)?.content;
    Ok(revision
        .safety_documents
        .iter()
        .filter(|document| induction.opened_document_ids.0.contains(&document.id))
        .map(|document| document.version_id)
        .chain(
            acknowledgements
                .iter()
                .filter_map(|row| row.document_version_id),
        )
        .collect())
}

fn list_read_notices(
    connection: &mut SqliteConnection,
    induction: &InductionRow,
    acknowledgements: &[AcknowledgementRow],
) -> QueryResult<Vec<RevisionNotice>> {
    let revision_number = acknowledgements
        .iter()
        .filter(|row| row.document_version_id.is_none())
        .map(|row| row.revision_number)
        .fold(induction.revision_number, i32::max);
    let revision = get_revision(connection, induction.site_id, revision_number)?;
    Ok(revision.content.notices)
}

fn list_submitted_types(
    connection: &mut SqliteConnection,
    induction: &InductionRow,
) -> QueryResult<Vec<CardTypeKey>> {
    let membership = find_membership(connection, induction.site_id, induction.user_id)?
        .ok_or(diesel::NotFound)?;
    let cards = list_current_cards(connection, &[membership.id])?;
    Ok(cards.iter().map(|card| card.type_key()).collect())
}
