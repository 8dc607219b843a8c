use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use strum::{Display, EnumString};
use utoipa::ToSchema;

use crate::clock::UtcInstant;
use crate::db::schema::{acknowledgements, inductions};
use crate::db::{Id, JsonColumn, impl_text_column};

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
pub enum InductionStatus {
    PendingUpload,
    Complete,
    /// A later induction arrived while this one was still pending.
    Superseded,
}

impl_text_column!(InductionStatus);

#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema)]
pub struct SignaturePoint {
    pub x: f64,
    pub y: f64,
}

#[derive(Clone, Queryable, Selectable, Insertable)]
#[diesel(table_name = inductions)]
pub struct InductionRow {
    pub id: Id,
    pub site_id: Id,
    pub user_id: Id,
    pub revision_number: i32,
    pub status: InductionStatus,
    pub full_name: String,
    pub company: String,
    pub trade: String,
    pub rules_acknowledged_at: UtcInstant,
    pub opened_document_ids: JsonColumn<Vec<Id>>,
    pub signature_media_id: Id,
    pub completed_at: UtcInstant,
    pub received_at: UtcInstant,
    pub clock_offset_ms: i64,
    pub is_received_late: bool,
    pub signature_strokes: JsonColumn<Vec<Vec<SignaturePoint>>>,
}

#[derive(Clone, Queryable, Selectable, Insertable)]
#[diesel(table_name = acknowledgements)]
pub struct AcknowledgementRow {
    pub id: Id,
    pub induction_id: Id,
    pub revision_number: i32,
    /// `None` acknowledges the notices of the revision.
    pub document_version_id: Option<Id>,
    pub acknowledged_at: UtcInstant,
    pub received_at: UtcInstant,
}
