use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::{
    CreateDocumentRequest, Document, DocumentPath, DocumentReader, DocumentVersion,
    NewDocumentVersion, RecordDocumentViewRequest, UpdateDocumentRequest,
};
use super::{service, versions, views};
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_documents)
        .service(create_document)
        .service(update_document)
        .service(delete_document)
        .service(list_document_versions)
        .service(add_document_version)
        .service(list_document_readers)
        .service(record_document_view);
}

/// List the documents that the caller may read: only the safety documents before an induction
#[utoipa::path(tag = "documents", params(("siteId" = Id, Path)), responses((status = OK, body = Vec<Document>)))]
#[get("/sites/{siteId}/documents")]
async fn list_documents(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
) -> ApiResult<Json<Vec<Document>>> {
    service::list_documents(&state, user.id, *site_id)
        .await
        .map(Json)
}

/// Create a document from an uploaded file
#[utoipa::path(tag = "documents", params(("siteId" = Id, Path)), responses((status = OK, body = Document)))]
#[post("/sites/{siteId}/documents")]
async fn create_document(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
    body: Json<CreateDocumentRequest>,
) -> ApiResult<Json<Document>> {
    service::create_document(&state, user.id, *site_id, body.into_inner())
        .await
        .map(Json)
}

/// Change a document's title, category and required flag
#[utoipa::path(tag = "documents", params(DocumentPath), responses((status = OK, body = Document)))]
#[put("/sites/{siteId}/documents/{documentId}")]
async fn update_document(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<DocumentPath>,
    body: Json<UpdateDocumentRequest>,
) -> ApiResult<Json<Document>> {
    service::update_document(&state, user.id, *path, body.into_inner())
        .await
        .map(Json)
}

/// Delete a document; inductions keep the safety document versions that they name
#[utoipa::path(tag = "documents", params(DocumentPath), responses((status = NO_CONTENT)))]
#[delete("/sites/{siteId}/documents/{documentId}")]
async fn delete_document(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<DocumentPath>,
) -> ApiResult<HttpResponse> {
    service::delete_document(&state, user.id, *path).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// List a document's versions, newest first
#[utoipa::path(tag = "documents", params(DocumentPath), responses((status = OK, body = Vec<DocumentVersion>)))]
#[get("/sites/{siteId}/documents/{documentId}/versions")]
async fn list_document_versions(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<DocumentPath>,
) -> ApiResult<Json<Vec<DocumentVersion>>> {
    versions::list_versions(&state, user.id, *path)
        .await
        .map(Json)
}

/// Make an uploaded file the document's current version
#[utoipa::path(tag = "documents", params(DocumentPath), responses((status = OK, body = Document)))]
#[post("/sites/{siteId}/documents/{documentId}/versions")]
async fn add_document_version(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<DocumentPath>,
    body: Json<NewDocumentVersion>,
) -> ApiResult<Json<Document>> {
    service::add_version(&state, user.id, *path, body.into_inner())
        .await
        .map(Json)
}

/// List the members who may read a document, and when each opened its current version
#[utoipa::path(tag = "documents", params(DocumentPath), responses((status = OK, body = Vec<DocumentReader>)))]
#[get("/sites/{siteId}/documents/{documentId}/readers")]
async fn list_document_readers(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<DocumentPath>,
) -> ApiResult<Json<Vec<DocumentReader>>> {
    views::list_readers(&state, user.id, *path).await.map(Json)
}

/// Record that the caller opened a version; repeating it changes nothing
#[utoipa::path(tag = "documents", params(("siteId" = Id, Path)), responses((status = NO_CONTENT)))]
#[post("/sites/{siteId}/document-views")]
async fn record_document_view(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
    body: Json<RecordDocumentViewRequest>,
) -> ApiResult<HttpResponse> {
    views::record_view(&state, user.id, *site_id, body.into_inner()).await?;
    Ok(HttpResponse::NoContent().finish())
}
