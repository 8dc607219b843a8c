//! The checks that the app makes before Submit, repeated against the revision that it showed.

use std::collections::BTreeSet;

use jiff::tz::TimeZone;

use super::dto::SubmitInductionRequest;
use crate::cards::expiry::{ExpiryStatus, get_expiry_status};
use crate::cards::models::CardTypeKey;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::limits::{MAX_LICENCE_TYPES_PER_SITE, MIN_SIGNATURE_POINTS};
use crate::revisions::models::{RevisionContent, RevisionDocument};
use crate::validation::check_count;

pub fn validate_induction(
    request: &SubmitInductionRequest,
    revision: &RevisionContent,
    time_zone: &TimeZone,
) -> ApiResult<()> {
    check_opened_documents(&request.opened_document_ids, &revision.safety_documents)?;
    check_safety_card(request, time_zone)?;
    check_licences(request, &revision.required_licence_types)?;
    if request.signature.strokes.iter().flatten().count() < MIN_SIGNATURE_POINTS {
        let field = "signature.strokes".to_owned();
        return Err(ApiError::SignatureEmpty { field });
    }
    Ok(())
}

fn check_opened_documents(opened_ids: &[Id], documents: &[RevisionDocument]) -> ApiResult<()> {
    let field = "openedDocumentIds".to_owned();
    let (opened_documents, unopened_documents): (Vec<_>, Vec<_>) = documents
        .iter()
        .partition(|document| opened_ids.contains(&document.id));
    if unopened_documents.iter().any(|document| document.required) {
        return Err(ApiError::DocumentNotOpened { field });
    }
    if opened_documents.len() != opened_ids.len() {
        let reason = "has a repeated id, or one that is not in the revision";
        return Err(ApiError::invalid_value(&field, reason));
    }
    Ok(())
}

fn check_safety_card(request: &SubmitInductionRequest, time_zone: &TimeZone) -> ApiResult<()> {
    let card = request.safety_card.details.validate("safetyCard")?;
    if card.licence_type.is_some() {
        return Err(ApiError::invalid_value(
            "safetyCard.licenceType",
            "must be null",
        ));
    }
    if get_expiry_status(card.expiry_date, request.completed_at, time_zone) == ExpiryStatus::Expired
    {
        let field = "safetyCard.expiryDate".to_owned();
        return Err(ApiError::CardExpired { field });
    }
    Ok(())
}

fn check_licences(request: &SubmitInductionRequest, required_types: &[String]) -> ApiResult<()> {
    check_count(
        "licences",
        request.licences.len(),
        MAX_LICENCE_TYPES_PER_SITE,
    )?;
    let mut type_keys = BTreeSet::new();
    for (field, card) in request.list_cards() {
        let details = card.details.validate(&field)?;
        if !type_keys.insert(CardTypeKey::new(details.licence_type.as_deref())) {
            return Err(ApiError::invalid_value(
                &field,
                "repeats another card's licenceType",
            ));
        }
    }
    let has_every_required_type = required_types
        .iter()
        .all(|licence_type| type_keys.contains(&CardTypeKey::new(Some(licence_type))));
    if !has_every_required_type {
        let field = "licences".to_owned();
        return Err(ApiError::LicenceMissing { field });
    }
    Ok(())
}
