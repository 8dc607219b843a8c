//! These types are stored as JSON for seven years. A new field needs a serde default.

use diesel::Queryable;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::db::Id;
use crate::media::models::MimeType;

#[derive(Serialize, ToSchema)]
pub struct SiteRevision {
    pub number: i32,
    #[serde(flatten)]
    pub content: RevisionContent,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RevisionContent {
    pub name: String,
    pub address_text: String,
    /// In display order: pinned notices first.
    pub notices: Vec<RevisionNotice>,
    pub safety_documents: Vec<RevisionDocument>,
    pub required_licence_types: Vec<String>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema, Queryable)]
pub struct RevisionNotice {
    pub id: Id,
    pub text: String,
    pub pinned: bool,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema, Queryable)]
#[serde(rename_all = "camelCase")]
pub struct RevisionDocument {
    pub id: Id,
    pub title: String,
    pub required: bool,
    pub version_id: Id,
    pub version_number: i32,
    pub media_id: Id,
    pub mime_type: MimeType,
    pub size_bytes: i64,
    pub page_count: i32,
}
