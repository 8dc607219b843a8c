use std::cmp::Reverse;

use diesel::prelude::*;
use jiff::SignedDuration;

use super::dto::{InductionDetail, InductionUpdate, InductionUpdateSubject, Report};
use super::evidence::{load_evidence, require_evidence_access};
use super::queries;
use crate::accounts::queries::get_user;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::inductions::models::{AcknowledgementRow, InductionRow};
use crate::inductions::queries::{get_induction, list_acknowledgements};
use crate::inductions::requirements::find_outstanding_requirements;
use crate::memberships::queries::find_membership;
use crate::revisions::queries::get_revision;
use crate::state::AppState;

pub async fn get_induction_detail(
    state: &AppState,
    user_id: Id,
    induction_id: Id,
) -> ApiResult<InductionDetail> {
    state
        .db
        .read(move |connection| {
            let induction = get_induction(connection, induction_id)?;
            let caller = require_evidence_access(connection, &induction, user_id)?;
            let worker = get_user(connection, induction.user_id)?;
            let membership = find_membership(connection, induction.site_id, worker.id)?
                .ok_or(ApiError::NotFound)?;
            let is_current =
                membership.induction_id == Some(induction.id) && worker.deleted_at.is_none();
            Ok(InductionDetail {
                outstanding: is_current
                    .then(|| find_outstanding_requirements(connection, &induction))
                    .transpose()?,
                updates: list_updates(connection, &induction, membership.id)?,
                report: queries::get_report_of_induction(connection, induction.id)
                    .optional()?
                    .filter(|_| caller.is_manager())
                    .map(Report::from),
                mobile: worker.mobile,
                evidence: load_evidence(connection, induction)?,
            })
        })
        .await
}

fn list_updates(
    connection: &mut SqliteConnection,
    induction: &InductionRow,
    membership_id: Id,
) -> QueryResult<Vec<InductionUpdate>> {
    let mut updates = Vec::new();
    for acknowledgement in list_acknowledgements(connection, induction.id)? {
        updates.push(InductionUpdate {
            id: acknowledgement.id,
            occurred_at: acknowledgement.acknowledged_at,
            subject: get_acknowledged_subject(connection, induction.site_id, &acknowledgement)?,
        });
    }
    // A card's `submitted_at` is on the server's clock, and `completed_at` is on the device's.
    let start = induction.completed_at + SignedDuration::from_millis(induction.clock_offset_ms);
    for card in queries::list_cards_submitted_since(connection, membership_id, start)? {
        updates.push(InductionUpdate {
            id: card.id,
            occurred_at: card.submitted_at,
            subject: InductionUpdateSubject::Card { card: card.into() },
        });
    }
    updates.sort_by_key(|update| Reverse(update.occurred_at));
    Ok(updates)
}

fn get_acknowledged_subject(
    connection: &mut SqliteConnection,
    site_id: Id,
    acknowledgement: &AcknowledgementRow,
) -> QueryResult<InductionUpdateSubject> {
    let Some(version_id) = acknowledgement.document_version_id else {
        return Ok(InductionUpdateSubject::Notices);
    };
    let document = get_revision(connection, site_id, acknowledgement.revision_number)?
        .content
        .safety_documents
        .into_iter()
        .find(|document| document.version_id == version_id)
        .ok_or(diesel::NotFound)?;
    Ok(InductionUpdateSubject::Document {
        title: document.title,
        version: document.version_number,
    })
}
