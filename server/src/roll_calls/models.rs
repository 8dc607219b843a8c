use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::attendance::time_rules::CLOCK_WARNING_THRESHOLD_MS;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::roll_calls;

/// Every column except `people`.
#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = roll_calls)]
pub struct RollCallRow {
    pub id: Id,
    pub site_id: Id,
    pub taken_by_id: Id,
    pub taken_by_name: String,
    pub started_at: UtcInstant,
    pub finished_at: UtcInstant,
    pub listed_at: Option<UtcInstant>,
    pub received_at: UtcInstant,
    pub clock_offset_ms: i64,
    pub is_received_late: bool,
    pub safe_count: i32,
    pub not_seen_count: i32,
}

impl RollCallRow {
    pub fn has_clock_warning(&self) -> bool {
        self.clock_offset_ms.abs() > CLOCK_WARNING_THRESHOLD_MS
    }
}

/// One person as listed, with their result. It holds no contact, so account deletion leaves it alone.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RollCallPerson {
    pub full_name: String,
    #[schema(required)]
    pub company: Option<String>,
    pub kind: RollCallPersonKind,
    /// Null for an added person.
    #[schema(required)]
    pub arrived_at: Option<UtcInstant>,
    /// Whether a newer list, loaded during the roll call, no longer had this person.
    pub is_no_longer_listed: bool,
    /// Null for a person who was not seen.
    #[schema(required)]
    pub marked_safe_at: Option<UtcInstant>,
}

impl RollCallPerson {
    pub fn is_safe(&self) -> bool {
        self.marked_safe_at.is_some()
    }
}

#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RollCallPersonKind {
    Member,
    Visitor,
    /// Was not signed in, and was added during the roll call.
    Added,
}
