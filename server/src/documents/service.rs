use diesel::SqliteConnection;

use super::access::{get_managed_document, get_site_document};
use super::dto::{
    CreateDocumentRequest, Document, DocumentPath, NewDocumentVersion, UpdateDocumentRequest,
};
use super::models::{DocumentCategory, DocumentRow};
use super::queries;
use super::versions::insert_current_version;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_DOCUMENTS_PER_SITE;
use crate::memberships::guards::{require_manager, require_member};
use crate::revisions::service::record_revision;
use crate::state::AppState;
use crate::validation::check_count;

pub async fn list_documents(
    state: &AppState,
    user_id: Id,
    site_id: Id,
) -> ApiResult<Vec<Document>> {
    state
        .db
        .read(move |connection| {
            let membership = require_member(connection, site_id, user_id)?;
            Ok(queries::list_documents(connection, site_id, user_id)?
                .into_iter()
                .filter(|(document, ..)| document.is_readable_by(&membership))
                .map(|(document, version, is_opened)| Document::new(document, version, is_opened))
                .collect())
        })
        .await
}

pub async fn create_document(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    request: CreateDocumentRequest,
) -> ApiResult<Document> {
    let now = state.clock.now();
    state
        .db
        .write(move |connection| {
            require_manager(connection, site_id, user_id)?;
            if let Some(document) = queries::find_document(connection, request.id)? {
                if document.site_id != site_id {
                    return Err(ApiError::IdConflict);
                }
                return build_document(connection, document, user_id);
            }
            let details = request.details.validate()?;
            let document_count = queries::count_documents(connection, site_id)? as usize;
            check_count("documents", document_count + 1, MAX_DOCUMENTS_PER_SITE)?;

            let document = DocumentRow {
                id: request.id,
                site_id,
                title: details.title,
                category: details.category,
                required: details.required,
                current_version_number: 1,
                edit_version: 1,
                updated_at: now,
                deleted_at: None,
                is_evidence: details.category == DocumentCategory::Safety,
            };
            queries::insert_document(connection, &document)?;
            insert_current_version(connection, &document, &request.first_version, user_id)?;
            record_revision(connection, site_id, now)?;
            build_document(connection, document, user_id)
        })
        .await
}

/// Makes `request` the document's current version. A replay changes nothing.
pub async fn add_version(
    state: &AppState,
    user_id: Id,
    path: DocumentPath,
    request: NewDocumentVersion,
) -> ApiResult<Document> {
    let now = state.clock.now();
    state
        .db
        .write(move |connection| {
            let mut document =
                get_managed_document(connection, path.site_id, path.document_id, user_id)?;
            let is_replay = queries::find_version(connection, request.version_id)?
                .is_some_and(|version| version.document_id == document.id);
            if !is_replay {
                document.current_version_number += 1;
                document.updated_at = now;
                queries::update_document(connection, &document)?;
                insert_current_version(connection, &document, &request, user_id)?;
                record_revision(connection, path.site_id, now)?;
            }
            build_document(connection, document, user_id)
        })
        .await
}

pub async fn update_document(
    state: &AppState,
    user_id: Id,
    path: DocumentPath,
    request: UpdateDocumentRequest,
) -> ApiResult<Document> {
    let now = state.clock.now();
    state
        .db
        .write(move |connection| {
            let document =
                get_managed_document(connection, path.site_id, path.document_id, user_id)?;
            let details = request.details.validate()?;
            if request.edit_version != document.edit_version {
                return Err(ApiError::EditConflict);
            }
            let document = DocumentRow {
                title: details.title,
                category: details.category,
                required: details.required,
                edit_version: document.edit_version + 1,
                updated_at: now,
                is_evidence: document.is_evidence || details.category == DocumentCategory::Safety,
                ..document
            };
            queries::update_document(connection, &document)?;
            record_revision(connection, path.site_id, now)?;
            build_document(connection, document, user_id)
        })
        .await
}

/// Marks the document as deleted, and removes its files unless they are induction evidence.
/// Deleting it again changes nothing.
pub async fn delete_document(state: &AppState, user_id: Id, path: DocumentPath) -> ApiResult<()> {
    let now = state.clock.now();
    let media_ids = state
        .db
        .write(move |connection| {
            require_manager(connection, path.site_id, user_id)?;
            let mut document = get_site_document(connection, path.site_id, path.document_id)?;
            document.deleted_at.get_or_insert(now);
            queries::update_document(connection, &document)?;
            record_revision(connection, path.site_id, now)?;
            if document.is_evidence {
                return Ok(Vec::new());
            }
            Ok(queries::delete_versions(connection, document.id)?)
        })
        .await?;
    Ok(state.media_storage.remove_files(media_ids)?)
}

fn build_document(
    connection: &mut SqliteConnection,
    document: DocumentRow,
    user_id: Id,
) -> ApiResult<Document> {
    let current = queries::get_current_version(connection, &document)?;
    let is_opened = queries::is_version_opened(connection, current.version.id, user_id)?;
    Ok(Document::new(document, current, is_opened))
}
