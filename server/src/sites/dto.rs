use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::models::SiteRow;
use crate::accounts::models::UserRow;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::memberships::models::{InductionState, MembershipRow, Role};

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SiteStatus {
    Active,
    Archived,
}

/// A site as one member sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Site {
    pub id: Id,
    pub name: String,
    pub address_text: String,
    pub time_zone: String,
    pub status: SiteStatus,
    pub required_licence_types: Vec<String>,
    pub reason_presets: Vec<String>,
    pub revision_number: i32,
    pub created_at: UtcInstant,
    pub membership: Membership,
    /// Empty until the caller is inducted.
    pub managers: Vec<ManagerContact>,
    /// Null unless the caller manages the site.
    #[schema(required)]
    pub settings: Option<SiteSettings>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Membership {
    pub role: Role,
    pub is_owner: bool,
    pub is_blocked: bool,
    pub induction_state: InductionState,
    #[schema(required)]
    pub induction_id: Option<Id>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ManagerContact {
    pub user_id: Id,
    pub full_name: String,
    #[schema(required)]
    pub mobile: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SiteSettings {
    pub code: String,
    /// Null after the account that owned the address was deleted.
    #[schema(required)]
    pub report_email: Option<String>,
    pub edit_version: i32,
    /// Whether the site has safety records, which forbid its deletion.
    pub has_records: bool,
}

impl SiteSettings {
    pub fn new(site: &SiteRow, has_records: bool) -> Self {
        Self {
            code: site.code.clone(),
            report_email: site.report_email.clone(),
            edit_version: site.edit_version,
            has_records,
        }
    }
}

impl Site {
    pub fn new(
        site: SiteRow,
        membership: &MembershipRow,
        managers: Vec<UserRow>,
        settings: Option<SiteSettings>,
    ) -> Self {
        Self {
            id: site.id,
            status: if site.is_archived() {
                SiteStatus::Archived
            } else {
                SiteStatus::Active
            },
            name: site.name,
            address_text: site.address_text,
            time_zone: site.time_zone,
            required_licence_types: site.required_licence_types.0,
            reason_presets: site.reason_presets.0,
            revision_number: site.revision_number,
            created_at: site.created_at,
            membership: Membership {
                role: membership.role,
                is_owner: site.owner_id == membership.user_id,
                is_blocked: membership.is_blocked(),
                induction_state: membership.induction_state,
                induction_id: membership.induction_id,
            },
            managers: managers.into_iter().map(ManagerContact::from).collect(),
            settings,
        }
    }
}

impl From<UserRow> for ManagerContact {
    fn from(user: UserRow) -> Self {
        Self {
            user_id: user.id,
            full_name: user.full_name,
            mobile: user.mobile,
        }
    }
}
