//! Loads a document together with the check that the user may have it.

use diesel::SqliteConnection;

use super::models::DocumentRow;
use super::queries;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::memberships::guards::{require_manager, require_member};

/// A deleted document stays readable if it is induction evidence.
pub fn get_readable_document(
    connection: &mut SqliteConnection,
    site_id: Id,
    document_id: Id,
    user_id: Id,
) -> ApiResult<DocumentRow> {
    let membership = require_member(connection, site_id, user_id)?;
    let document = get_site_document(connection, site_id, document_id)?;
    if document.is_deleted() && !document.is_evidence {
        return Err(ApiError::NotFound);
    }
    if !document.is_readable_by(&membership) {
        return Err(ApiError::InductionRequired);
    }
    Ok(document)
}

pub fn get_managed_document(
    connection: &mut SqliteConnection,
    site_id: Id,
    document_id: Id,
    user_id: Id,
) -> ApiResult<DocumentRow> {
    require_manager(connection, site_id, user_id)?;
    let document = get_site_document(connection, site_id, document_id)?;
    if document.is_deleted() {
        return Err(ApiError::NotFound);
    }
    Ok(document)
}

pub fn get_site_document(
    connection: &mut SqliteConnection,
    site_id: Id,
    document_id: Id,
) -> ApiResult<DocumentRow> {
    queries::find_document(connection, document_id)?
        .filter(|document| document.site_id == site_id)
        .ok_or(ApiError::NotFound)
}
