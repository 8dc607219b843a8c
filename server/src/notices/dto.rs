use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::models::NoticeRow;
use crate::clock::UtcInstant;
use crate::db::Id;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notice {
    pub id: Id,
    pub text: String,
    pub pinned: bool,
    pub edit_version: i32,
    pub updated_at: UtcInstant,
}

impl From<NoticeRow> for Notice {
    fn from(notice: NoticeRow) -> Self {
        Self {
            id: notice.id,
            text: notice.text,
            pinned: notice.pinned,
            edit_version: notice.edit_version,
            updated_at: notice.updated_at,
        }
    }
}

#[derive(Deserialize, ToSchema)]
pub struct CreateNoticeRequest {
    pub id: Id,
    pub text: String,
    pub pinned: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateNoticeRequest {
    pub text: String,
    pub pinned: bool,
    /// The `editVersion` on which the edit is based.
    pub edit_version: i32,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DeleteNoticeQuery {
    /// The `editVersion` that the caller last read.
    pub edit_version: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReorderNoticesRequest {
    /// Every notice of the site, in the new order.
    pub notice_ids: Vec<Id>,
    /// The order that the caller last read, to detect a concurrent change.
    pub previous_notice_ids: Vec<Id>,
}
