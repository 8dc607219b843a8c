//! Who has opened which version.

use super::access::{get_managed_document, get_readable_document};
use super::dto::{DocumentPath, DocumentReader, RecordDocumentViewRequest};
use super::queries;
use crate::clock::DeviceClock;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub async fn record_view(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    request: RecordDocumentViewRequest,
) -> ApiResult<()> {
    let device_clock = DeviceClock {
        sent_at: request.sent_at,
        received_at: state.clock.now(),
    };
    let opened_at = device_clock.to_server_time(request.opened_at);
    state
        .db
        .write(move |connection| {
            let version =
                queries::find_version(connection, request.version_id)?.ok_or(ApiError::NotFound)?;
            get_readable_document(connection, site_id, version.document_id, user_id)?;
            queries::insert_view(connection, version.id, user_id, opened_at)?;
            Ok(())
        })
        .await
}

pub async fn list_readers(
    state: &AppState,
    user_id: Id,
    path: DocumentPath,
) -> ApiResult<Vec<DocumentReader>> {
    state
        .db
        .read(move |connection| {
            let document =
                get_managed_document(connection, path.site_id, path.document_id, user_id)?;
            let version = queries::get_current_version(connection, &document)?.version;
            let members = queries::list_members_with_views(connection, path.site_id, version.id)?;
            Ok(members
                .into_iter()
                .filter(|(membership, _)| document.is_readable_by(membership))
                .map(|(_, reader)| reader)
                .collect())
        })
        .await
}
