use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::models::{InductionStatus, SignaturePoint};
use crate::cards::dto::CardSubmission;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::revisions::models::{RevisionDocument, RevisionNotice};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubmitInductionRequest {
    pub id: Id,
    pub site_id: Id,
    /// The site revision that the worker was shown.
    pub revision_number: i32,
    pub rules_acknowledged_at: UtcInstant,
    pub opened_document_ids: Vec<Id>,
    pub safety_card: CardSubmission,
    pub licences: Vec<CardSubmission>,
    pub signature: SignatureSubmission,
    pub completed_at: UtcInstant,
    /// The device's clock when it sent this request.
    pub sent_at: UtcInstant,
}

impl SubmitInductionRequest {
    /// Returns each card with its field path, safety card first.
    pub fn list_cards(&self) -> Vec<(String, &CardSubmission)> {
        let mut cards = vec![("safetyCard".to_owned(), &self.safety_card)];
        for (index, licence) in self.licences.iter().enumerate() {
            cards.push((format!("licences[{index}]"), licence));
        }
        cards
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignatureSubmission {
    /// A new random UUID, which is reserved for the image's upload.
    pub media_id: Id,
    pub strokes: Vec<Vec<SignaturePoint>>,
}

#[derive(Serialize, ToSchema)]
pub struct SubmittedInduction {
    pub id: Id,
    pub status: InductionStatus,
}

/// What a site's current revision asks for that an inducted worker has not yet provided.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OutstandingRequirements {
    pub revision_number: i32,
    /// Required documents whose current version has not been acknowledged.
    pub documents: Vec<RevisionDocument>,
    /// Notices that were added or reworded since the last acknowledged ones.
    pub notices: Vec<RevisionNotice>,
    pub licence_types: Vec<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateAcknowledgementRequest {
    pub id: Id,
    pub revision_number: i32,
    /// The document version that was opened. Null acknowledges the revision's notices.
    #[schema(required)]
    pub document_version_id: Option<Id>,
    pub acknowledged_at: UtcInstant,
    /// The device's clock when it sent this request.
    pub sent_at: UtcInstant,
}
