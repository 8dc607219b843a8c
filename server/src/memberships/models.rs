use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use strum::{Display, EnumString};
use utoipa::ToSchema;

use crate::clock::UtcInstant;
use crate::db::schema::memberships;
use crate::db::{Id, impl_text_column};
use crate::sites::models::SiteRow;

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
pub enum Role {
    Worker,
    Manager,
}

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
pub enum InductionState {
    NotInducted,
    /// The induction's data has arrived and its photos have not. This permits sign-in only.
    PendingUpload,
    Inducted,
}

impl_text_column!(Role);
impl_text_column!(InductionState);

#[derive(Clone, Queryable, Selectable, Insertable, Identifiable, AsChangeset)]
#[diesel(table_name = memberships, treat_none_as_null = true)]
pub struct MembershipRow {
    pub id: Id,
    pub site_id: Id,
    pub user_id: Id,
    pub role: Role,
    pub induction_state: InductionState,
    pub induction_id: Option<Id>,
    pub joined_revision_number: i32,
    pub created_at: UtcInstant,
    pub promoted_at: Option<UtcInstant>,
    pub blocked_at: Option<UtcInstant>,
    pub is_hidden: bool,
}

impl MembershipRow {
    pub fn new(site: &SiteRow, user_id: Id, role: Role, now: UtcInstant) -> Self {
        Self {
            id: Id::generate(),
            site_id: site.id,
            user_id,
            role,
            induction_state: InductionState::NotInducted,
            induction_id: None,
            joined_revision_number: site.revision_number,
            created_at: now,
            promoted_at: (role == Role::Manager).then_some(now),
            blocked_at: None,
            is_hidden: false,
        }
    }

    pub fn is_blocked(&self) -> bool {
        self.blocked_at.is_some()
    }

    pub fn is_manager(&self) -> bool {
        self.role == Role::Manager && !self.is_blocked()
    }

    /// Whether the member may read plans, specs and the managers' phone numbers.
    pub fn has_full_access(&self) -> bool {
        self.is_manager()
            || (self.induction_state == InductionState::Inducted && !self.is_blocked())
    }
}
