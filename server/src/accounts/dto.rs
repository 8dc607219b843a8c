use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::models::UserRow;
use crate::clock::UtcInstant;
use crate::db::Id;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Capabilities {
    /// When false, log-in is by e-mail only and sign-off requests are unavailable.
    pub is_sms_available: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct SendCodeRequest {
    /// An e-mail address, or a mobile number in E.164 form.
    pub contact: String,
}

#[derive(Deserialize, ToSchema)]
pub struct VerifyCodeRequest {
    pub contact: String,
    pub code: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshTokenRequest {
    pub refresh_token: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tokens {
    pub access_token: String,
    pub refresh_token: String,
}

#[derive(Serialize, ToSchema)]
pub struct Login {
    pub tokens: Tokens,
    pub user: User,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateProfileRequest {
    pub full_name: String,
    pub company: String,
    pub trade: String,
    pub mobile: String,
    pub email: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Id,
    /// False until Profile setup is saved; `fullName`, `company` and `trade` are empty until then.
    pub has_profile: bool,
    pub full_name: String,
    pub company: String,
    pub trade: String,
    #[schema(required)]
    pub mobile: Option<String>,
    pub is_mobile_verified: bool,
    #[schema(required)]
    pub email: Option<String>,
    pub is_email_verified: bool,
    pub created_at: UtcInstant,
}

impl From<UserRow> for User {
    fn from(row: UserRow) -> Self {
        Self {
            id: row.id,
            has_profile: row.has_profile(),
            full_name: row.full_name,
            company: row.company,
            trade: row.trade,
            mobile: row.mobile,
            is_mobile_verified: row.is_mobile_verified,
            email: row.email,
            is_email_verified: row.is_email_verified,
            created_at: row.created_at,
        }
    }
}
