use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use strum::{Display, EnumString};
use utoipa::ToSchema;

use crate::clock::UtcInstant;
use crate::db::schema::media;
use crate::db::{Id, impl_text_column};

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
#[diesel(sql_type = Text)]
pub enum MimeType {
    #[serde(rename = "application/pdf")]
    #[strum(serialize = "application/pdf")]
    Pdf,
    #[serde(rename = "image/jpeg")]
    #[strum(serialize = "image/jpeg")]
    Jpeg,
    #[serde(rename = "image/png")]
    #[strum(serialize = "image/png")]
    Png,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Display, EnumString, AsExpression, FromSqlRow)]
#[strum(serialize_all = "snake_case")]
#[diesel(sql_type = Text)]
pub enum OwnerKind {
    Unattached,
    SavedCard,
    /// A card photo or a signature that was submitted to a site.
    Evidence,
    Document,
}

impl_text_column!(MimeType);
impl_text_column!(OwnerKind);

#[derive(Clone, Queryable, Selectable, Insertable, Identifiable, AsChangeset)]
#[diesel(table_name = media, treat_none_as_null = true)]
pub struct MediaRow {
    pub id: Id,
    pub uploader_id: Id,
    pub owner_kind: OwnerKind,
    pub site_id: Option<Id>,
    pub mime_type: Option<MimeType>,
    pub size_bytes: i64,
    pub page_count: i32,
    pub created_at: UtcInstant,
    pub stored_at: Option<UtcInstant>,
}

impl MediaRow {
    /// An unattached row whose file has not arrived.
    pub fn new(id: Id, uploader_id: Id, now: UtcInstant) -> Self {
        Self {
            id,
            uploader_id,
            owner_kind: OwnerKind::Unattached,
            site_id: None,
            mime_type: None,
            size_bytes: 0,
            page_count: 0,
            created_at: now,
            stored_at: None,
        }
    }

    pub fn is_stored(&self) -> bool {
        self.stored_at.is_some()
    }
}
