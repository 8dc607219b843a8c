use actix_web::web::{Data, Json, Path, Query};
use actix_web::{get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::{Attendance, AttendanceDetail, OwnAttendancePage};
use super::requests::{
    CorrectAttendanceRequest, OwnAttendanceQuery, SignInRequest, SignOffRequest,
    VoidAttendanceRequest,
};
use super::{corrections, reading, sign_in, sign_off};
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(sign_in_to_site)
        .service(list_own_attendance)
        .service(get_attendance_detail)
        .service(sign_off_site)
        .service(correct_attendance)
        .service(void_attendance);
}

/// Sign in to a site or, as its manager, sign in a member or a visitor
#[utoipa::path(tag = "attendance", responses((status = OK, body = Attendance)))]
#[post("/attendance")]
async fn sign_in_to_site(
    state: Data<AppState>,
    user: CurrentUser,
    body: Json<SignInRequest>,
) -> ApiResult<Json<Attendance>> {
    sign_in::sign_in_to_site(&state, user.id, body.into_inner())
        .await
        .map(Json)
}

/// List the caller's own records at every site, newest first
#[utoipa::path(tag = "attendance", params(OwnAttendanceQuery), responses((status = OK, body = OwnAttendancePage)))]
#[get("/attendance")]
async fn list_own_attendance(
    state: Data<AppState>,
    user: CurrentUser,
    query: Query<OwnAttendanceQuery>,
) -> ApiResult<Json<OwnAttendancePage>> {
    reading::list_own_attendance(&state, user.id, query.cursor)
        .await
        .map(Json)
}

/// Get one record with its timeline
#[utoipa::path(tag = "attendance", params(("attendanceId" = Id, Path)), responses((status = OK, body = AttendanceDetail)))]
#[get("/attendance/{attendanceId}")]
async fn get_attendance_detail(
    state: Data<AppState>,
    user: CurrentUser,
    attendance_id: Path<Id>,
) -> ApiResult<Json<AttendanceDetail>> {
    reading::get_attendance_detail(&state, user.id, *attendance_id)
        .await
        .map(Json)
}

/// Sign off the caller's own record or, as a manager, someone who is on site
#[utoipa::path(tag = "attendance", params(("attendanceId" = Id, Path)), responses((status = OK, body = Attendance)))]
#[patch("/attendance/{attendanceId}")]
async fn sign_off_site(
    state: Data<AppState>,
    user: CurrentUser,
    attendance_id: Path<Id>,
    body: Json<SignOffRequest>,
) -> ApiResult<Json<Attendance>> {
    sign_off::sign_off_site(&state, user.id, *attendance_id, body.into_inner())
        .await
        .map(Json)
}

/// Correct the times or the reason of a record
#[utoipa::path(tag = "attendance", params(("attendanceId" = Id, Path)), responses((status = OK, body = Attendance)))]
#[post("/attendance/{attendanceId}/corrections")]
async fn correct_attendance(
    state: Data<AppState>,
    user: CurrentUser,
    attendance_id: Path<Id>,
    body: Json<CorrectAttendanceRequest>,
) -> ApiResult<Json<Attendance>> {
    corrections::correct_attendance(&state, user.id, *attendance_id, body.into_inner())
        .await
        .map(Json)
}

/// Void a mistaken record, which keeps it and its timeline
#[utoipa::path(tag = "attendance", params(("attendanceId" = Id, Path)), responses((status = OK, body = Attendance)))]
#[post("/attendance/{attendanceId}/void")]
async fn void_attendance(
    state: Data<AppState>,
    user: CurrentUser,
    attendance_id: Path<Id>,
    body: Json<VoidAttendanceRequest>,
) -> ApiResult<Json<Attendance>> {
    corrections::void_attendance(&state, user.id, *attendance_id, body.into_inner())
        .await
        .map(Json)
}
