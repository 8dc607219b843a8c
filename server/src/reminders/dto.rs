use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::models::{SmsRequestRow, SmsRequestStatus};
use crate::clock::UtcInstant;
use crate::db::Id;

#[derive(Deserialize, ToSchema)]
pub struct SendReminderRequest {
    pub id: Id,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SmsRequest {
    pub id: Id,
    pub attendance_id: Id,
    /// Null once the recipient's account has been deleted.
    #[schema(required)]
    pub to_mobile: Option<String>,
    pub status: SmsRequestStatus,
    pub sent_by: Id,
    pub created_at: UtcInstant,
}

impl From<SmsRequestRow> for SmsRequest {
    fn from(row: SmsRequestRow) -> Self {
        Self {
            id: row.id,
            attendance_id: row.attendance_id,
            to_mobile: row.to_mobile,
            status: row.status,
            sent_by: row.sent_by,
            created_at: row.created_at,
        }
    }
}
