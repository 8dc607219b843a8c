use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use strum::{Display, EnumString};
use utoipa::ToSchema;

use crate::clock::UtcInstant;
use crate::db::schema::{document_versions, documents, media};
use crate::db::{Id, impl_text_column};
use crate::media::models::MimeType;
use crate::memberships::models::MembershipRow;

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Serialize,
    Deserialize,
    ToSchema,
    Display,
    EnumString,
    AsExpression,
    FromSqlRow,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[diesel(sql_type = Text)]
pub enum DocumentCategory {
    Plan,
    Spec,
    Safety,
}

impl_text_column!(DocumentCategory);

#[derive(Queryable, Selectable, Insertable, Identifiable, AsChangeset)]
#[diesel(table_name = documents, treat_none_as_null = true)]
pub struct DocumentRow {
    pub id: Id,
    pub site_id: Id,
    pub title: String,
    pub category: DocumentCategory,
    pub required: bool,
    pub current_version_number: i32,
    pub edit_version: i32,
    pub updated_at: UtcInstant,
    pub deleted_at: Option<UtcInstant>,
    /// Whether it is, or ever was, a safety document, so that inductions may name its versions.
    pub is_evidence: bool,
}

impl DocumentRow {
    pub fn is_deleted(&self) -> bool {
        self.deleted_at.is_some()
    }

    /// `membership` belongs to the document's site and is not blocked.
    pub fn is_readable_by(&self, membership: &MembershipRow) -> bool {
        self.category == DocumentCategory::Safety || membership.has_full_access()
    }
}

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = document_versions)]
pub struct VersionRow {
    pub id: Id,
    pub document_id: Id,
    pub number: i32,
    pub media_id: Id,
    pub revision_label: Option<String>,
    pub note: Option<String>,
    pub uploader_name: String,
    pub created_at: UtcInstant,
    pub thumbnail_media_id: Option<Id>,
    pub is_thumbnail_pending: bool,
}

/// A version joined with its media row.
#[derive(Queryable, Selectable)]
pub struct VersionFile {
    #[diesel(embed)]
    pub version: VersionRow,
    #[diesel(embed)]
    pub file: FileMetadata,
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = media)]
pub struct FileMetadata {
    // Only stored media is attached to a version, and stored media has a type.
    #[diesel(select_expression = media::mime_type.assume_not_null())]
    pub mime_type: MimeType,
    pub size_bytes: i64,
    pub page_count: i32,
}
