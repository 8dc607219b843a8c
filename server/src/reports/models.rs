use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use strum::{Display, EnumString};
use utoipa::ToSchema;

use crate::clock::UtcInstant;
use crate::db::schema::{inductions, reports};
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
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[diesel(sql_type = Text)]
pub enum ReportStatus {
    Queued,
    Sending,
    Sent,
    Failed,
}

/// Why an attempt failed. The mail server's own reply is not stored, as it may quote the address.
#[derive(
    Debug, Clone, Copy, Serialize, ToSchema, Display, EnumString, AsExpression, FromSqlRow,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
#[diesel(sql_type = Text)]
pub enum DeliveryError {
    AddressRejected,
    MailboxFull,
    MessageRejected,
    MailServerUnavailable,
    TimedOut,
    /// The attempt recorded no outcome, usually because the server stopped.
    LeaseExpired,
    RenderFailed,
}

impl_text_column!(ReportStatus);
impl_text_column!(DeliveryError);

#[derive(Clone, Queryable, Selectable, Insertable, Identifiable, AsChangeset)]
#[diesel(table_name = reports, treat_none_as_null = true)]
pub struct ReportRow {
    pub id: Id,
    pub induction_id: Id,
    pub site_id: Id,
    pub to_email: Option<String>,
    pub status: ReportStatus,
    pub attempts: i32,
    pub last_error: Option<DeliveryError>,
    /// While queued, the time of the next attempt. While sending, the end of the lease.
    pub due_at: Option<UtcInstant>,
    pub created_at: UtcInstant,
    pub sent_at: Option<UtcInstant>,
}

/// The columns of an induction that its list shows.
#[derive(Queryable, Selectable)]
#[diesel(table_name = inductions)]
pub struct InductionListRow {
    pub id: Id,
    pub full_name: String,
    pub company: String,
    pub trade: String,
    pub completed_at: UtcInstant,
}
