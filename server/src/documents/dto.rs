use diesel::Queryable;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::models::{DocumentCategory, DocumentRow, VersionFile};
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_TITLE_LENGTH;
use crate::media::dto::build_media_url;
use crate::media::models::MimeType;
use crate::validation::parse_line;

#[derive(Clone, Copy, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct DocumentPath {
    pub site_id: Id,
    pub document_id: Id,
}

/// The fields that a manager can edit.
#[derive(Deserialize, ToSchema)]
pub struct DocumentDetails {
    pub title: String,
    pub category: DocumentCategory,
    /// Whether an induction must open it. Only a safety document can be required.
    pub required: bool,
}

impl DocumentDetails {
    /// Returns the details normalised, or the error of the first invalid field.
    pub fn validate(&self) -> ApiResult<Self> {
        let title = parse_line("title", &self.title, MAX_TITLE_LENGTH)?;
        if self.required && self.category != DocumentCategory::Safety {
            return Err(ApiError::invalid_value(
                "required",
                "is allowed only when category is safety",
            ));
        }
        Ok(Self { title, ..*self })
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewDocumentVersion {
    pub version_id: Id,
    /// Unattached media that the caller uploaded.
    pub media_id: Id,
    pub revision_label: Option<String>,
    pub note: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateDocumentRequest {
    pub id: Id,
    #[serde(flatten)]
    pub details: DocumentDetails,
    #[serde(flatten)]
    pub first_version: NewDocumentVersion,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateDocumentRequest {
    pub edit_version: i32,
    #[serde(flatten)]
    pub details: DocumentDetails,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecordDocumentViewRequest {
    pub version_id: Id,
    /// The device's clock when the document had rendered.
    pub opened_at: UtcInstant,
    /// The device's clock when it sent this request.
    pub sent_at: UtcInstant,
}

/// A document, with the fields of its current version.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Document {
    pub id: Id,
    pub site_id: Id,
    pub title: String,
    pub category: DocumentCategory,
    pub required: bool,
    pub edit_version: i32,
    pub updated_at: UtcInstant,
    /// Whether the caller has opened the current version.
    pub is_opened: bool,
    #[serde(flatten)]
    pub current_version: DocumentVersion,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentVersion {
    pub version_id: Id,
    /// Counts uploads from 1. The highest is current, whatever its `revisionLabel`.
    pub version: i32,
    #[schema(required)]
    pub revision_label: Option<String>,
    #[schema(required)]
    pub note: Option<String>,
    pub uploader_name: String,
    pub uploaded_at: UtcInstant,
    pub media_id: Id,
    pub file_url: String,
    pub mime_type: MimeType,
    pub size_bytes: i64,
    pub page_count: i32,
    /// A JPEG of the first page. Null while it is pending, and if it could not be drawn.
    #[schema(required)]
    pub thumbnail_media_id: Option<Id>,
    pub is_thumbnail_pending: bool,
}

/// A member who may read a document.
#[derive(Serialize, ToSchema, Queryable)]
#[serde(rename_all = "camelCase")]
pub struct DocumentReader {
    pub user_id: Id,
    pub full_name: String,
    pub company: String,
    /// When the member first opened the current version.
    #[schema(required)]
    pub opened_at: Option<UtcInstant>,
}

impl Document {
    pub fn new(document: DocumentRow, current_version: VersionFile, is_opened: bool) -> Self {
        Self {
            id: document.id,
            site_id: document.site_id,
            title: document.title,
            category: document.category,
            required: document.required,
            edit_version: document.edit_version,
            updated_at: document.updated_at,
            is_opened,
            current_version: current_version.into(),
        }
    }
}

impl From<VersionFile> for DocumentVersion {
    fn from(VersionFile { version, file }: VersionFile) -> Self {
        Self {
            version_id: version.id,
            version: version.number,
            revision_label: version.revision_label,
            note: version.note,
            uploader_name: version.uploader_name,
            uploaded_at: version.created_at,
            media_id: version.media_id,
            file_url: build_media_url(version.media_id),
            mime_type: file.mime_type,
            size_bytes: file.size_bytes,
            page_count: file.page_count,
            thumbnail_media_id: version.thumbnail_media_id,
            is_thumbnail_pending: version.is_thumbnail_pending,
        }
    }
}
