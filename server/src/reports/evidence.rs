use diesel::prelude::*;

use super::dto::{EvidenceDocument, InductionEvidence};
use crate::attendance::time_rules::CLOCK_WARNING_THRESHOLD_MS;
use crate::cards::queries::list_cards_of_induction;
use crate::db::Id;
use crate::error::ApiResult;
use crate::inductions::models::InductionRow;
use crate::memberships::guards::{require_manager, require_member};
use crate::memberships::models::MembershipRow;
use crate::people::dto::SubmittedCard;
use crate::revisions::queries::get_revision;

/// Allows the induction's worker and the managers of its site.
pub fn require_evidence_access(
    connection: &mut SqliteConnection,
    induction: &InductionRow,
    user_id: Id,
) -> ApiResult<MembershipRow> {
    if induction.user_id == user_id {
        require_member(connection, induction.site_id, user_id)
    } else {
        require_manager(connection, induction.site_id, user_id)
    }
}

/// Reads only immutable records: the induction, its own cards, and the revision that it names.
pub fn load_evidence(
    connection: &mut SqliteConnection,
    induction: InductionRow,
) -> QueryResult<InductionEvidence> {
    let revision = get_revision(connection, induction.site_id, induction.revision_number)?.content;
    let cards = list_cards_of_induction(connection, induction.id)?;
    let documents = revision
        .safety_documents
        .into_iter()
        .map(|document| EvidenceDocument {
            id: document.id,
            title: document.title,
            required: document.required,
            version_id: document.version_id,
            version_number: document.version_number,
            is_opened: induction.opened_document_ids.0.contains(&document.id),
        });
    Ok(InductionEvidence {
        id: induction.id,
        user_id: induction.user_id,
        status: induction.status,
        full_name: induction.full_name,
        company: induction.company,
        trade: induction.trade,
        site_name: revision.name,
        site_address: revision.address_text,
        cards: cards.into_iter().map(SubmittedCard::from).collect(),
        notices: revision.notices,
        rules_acknowledged_at: induction.rules_acknowledged_at,
        documents: documents.collect(),
        signature_media_id: induction.signature_media_id,
        completed_at: induction.completed_at,
        received_at: induction.received_at,
        is_received_late: induction.is_received_late,
        has_clock_warning: induction.clock_offset_ms.abs() > CLOCK_WARNING_THRESHOLD_MS,
    })
}
