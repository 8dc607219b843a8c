use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::accounts::models::UserRow;
use crate::cards::models::SubmittedCardRow;
use crate::clock::{CalendarDate, UtcInstant};
use crate::db::Id;
use crate::memberships::models::{InductionState, MembershipRow, Role};

#[derive(Clone, Copy, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct MemberPath {
    pub site_id: Id,
    pub user_id: Id,
}

#[derive(Deserialize, ToSchema)]
pub struct SetRoleRequest {
    pub role: Role,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TransferOwnershipRequest {
    pub user_id: Id,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub user_id: Id,
    pub full_name: String,
    pub company: String,
    pub trade: String,
    #[schema(required)]
    pub mobile: Option<String>,
    pub role: Role,
    pub is_owner: bool,
    pub is_blocked: bool,
    pub induction_state: InductionState,
    #[schema(required)]
    pub induction_id: Option<Id>,
    pub joined_at: UtcInstant,
    /// The newest card of each type that the member submitted to this site.
    pub cards: Vec<SubmittedCard>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubmittedCard {
    pub id: Id,
    /// Null for the safety card.
    #[schema(required)]
    pub licence_type: Option<String>,
    pub number: String,
    /// Null for a card that does not expire.
    #[schema(required)]
    pub expiry_date: Option<CalendarDate>,
    pub photo_media_id: Id,
}

impl Member {
    pub fn new(
        membership: &MembershipRow,
        user: UserRow,
        owner_id: Id,
        cards: Vec<SubmittedCard>,
    ) -> Self {
        Self {
            user_id: user.id,
            full_name: user.full_name,
            company: user.company,
            trade: user.trade,
            mobile: user.mobile,
            role: membership.role,
            is_owner: user.id == owner_id,
            is_blocked: membership.is_blocked(),
            induction_state: membership.induction_state,
            induction_id: membership.induction_id,
            joined_at: membership.created_at,
            cards,
        }
    }
}

impl From<SubmittedCardRow> for SubmittedCard {
    fn from(card: SubmittedCardRow) -> Self {
        Self {
            id: card.id,
            licence_type: card.licence_type,
            number: card.number,
            expiry_date: card.expiry_date,
            photo_media_id: card.photo_media_id,
        }
    }
}
