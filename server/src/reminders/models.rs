use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::Serialize;
use strum::{Display, EnumString};
use utoipa::ToSchema;

use crate::clock::UtcInstant;
use crate::db::schema::sms_requests;
use crate::db::{Id, impl_text_column};

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Serialize,
    ToSchema,
    Display,
    EnumString,
    AsExpression,
    FromSqlRow,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[diesel(sql_type = Text)]
pub enum SmsRequestStatus {
    /// Being sent, or sent with no answer from the provider.
    Queued,
    Sent,
    Failed,
}

impl_text_column!(SmsRequestStatus);

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = sms_requests)]
pub struct SmsRequestRow {
    pub id: Id,
    pub attendance_id: Id,
    pub to_mobile: Option<String>,
    pub status: SmsRequestStatus,
    pub sent_by: Id,
    pub created_at: UtcInstant,
}
