use actix_web::post;
use actix_web::web::{Data, Json, Path};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::{SendReminderRequest, SmsRequest};
use super::service;
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(send_reminder);
}

/// Ask a worker by SMS to sign off
///
/// A message that the provider rejects is returned with the status `failed` and uses no quota.
#[utoipa::path(
    tag = "board",
    params(("attendanceId" = Id, Path)),
    responses((status = OK, body = SmsRequest)),
)]
#[post("/attendance/{attendanceId}/sms")]
async fn send_reminder(
    state: Data<AppState>,
    user: CurrentUser,
    attendance_id: Path<Id>,
    body: Json<SendReminderRequest>,
) -> ApiResult<Json<SmsRequest>> {
    service::send_reminder(state, user.id, *attendance_id, body.id)
        .await
        .map(Json)
}
