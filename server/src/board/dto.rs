use serde::Serialize;
use utoipa::ToSchema;

use crate::clock::UtcInstant;
use crate::db::Id;
use crate::memberships::models::InductionState;

/// Everyone who is on a site now.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Board {
    /// The server's time when the list was read.
    pub generated_at: UtcInstant,
    /// Arrivals on the site's current date, whether or not they have left.
    pub today_attendance_count: i64,
    /// The earliest arrival comes first.
    pub entries: Vec<BoardEntry>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BoardEntry {
    pub attendance_id: Id,
    /// Null for a visitor.
    #[schema(required)]
    pub user_id: Option<Id>,
    pub full_name: String,
    pub company: String,
    pub trade: String,
    #[schema(required)]
    pub mobile: Option<String>,
    pub reason: String,
    /// The device's time, which is the one to show.
    pub arrived_at: UtcInstant,
    /// `arrivedAt` on the server's clock. Time on site counts from here.
    pub effective_arrived_at: UtcInstant,
    /// The member's current state, which changes when a pending upload completes.
    pub induction_state: InductionState,
}
