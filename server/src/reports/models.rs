use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use strum::{Display, EnumString};

use crate::clock::UtcInstant;
use crate::db::schema::reports;
use crate::db::{Id, impl_text_column};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Display, EnumString, AsExpression, FromSqlRow)]
#[strum(serialize_all = "snake_case")]
#[diesel(sql_type = Text)]
pub enum QueueState {
    Queued,
    /// Claimed by a delivery attempt until `due_at`.
    Sending,
    Sent,
    Failed,
}

impl_text_column!(QueueState);

#[derive(Clone, Queryable, Selectable, Insertable, Identifiable, AsChangeset)]
#[diesel(table_name = reports, treat_none_as_null = true)]
pub struct ReportRow {
    pub id: Id,
    pub induction_id: Id,
    pub site_id: Id,
    pub to_email: Option<String>,
    pub status: QueueState,
    pub attempts: i32,
    pub last_error: Option<String>,
    pub due_at: Option<UtcInstant>,
    pub created_at: UtcInstant,
    pub sent_at: Option<UtcInstant>,
}
