use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, delete, get, post, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::{
    CreateNoticeRequest, DeleteNoticeQuery, Notice, ReorderNoticesRequest, UpdateNoticeRequest,
};
use super::service;
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_notices)
        .service(create_notice)
        .service(reorder_notices)
        .service(update_notice)
        .service(delete_notice);
}

/// List a site's rules and notices, pinned ones first
#[utoipa::path(tag = "notices", params(("siteId" = Id, Path)), responses((status = OK, body = Vec<Notice>)))]
#[get("/sites/{siteId}/notices")]
async fn list_notices(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
) -> ApiResult<Json<Vec<Notice>>> {
    service::list_notices(&state, user.id, *site_id)
        .await
        .map(Json)
}

/// Add a notice at the end of a site's list
#[utoipa::path(tag = "notices", params(("siteId" = Id, Path)), responses((status = OK, body = Notice)))]
#[post("/sites/{siteId}/notices")]
async fn create_notice(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
    body: Json<CreateNoticeRequest>,
) -> ApiResult<Json<Notice>> {
    service::create_notice(&state, user.id, *site_id, body.into_inner())
        .await
        .map(Json)
}

/// Set the order of a site's notices
#[utoipa::path(tag = "notices", params(("siteId" = Id, Path)), responses((status = OK, body = Vec<Notice>)))]
#[put("/sites/{siteId}/notices/order")]
async fn reorder_notices(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
    body: Json<ReorderNoticesRequest>,
) -> ApiResult<Json<Vec<Notice>>> {
    service::reorder_notices(&state, user.id, *site_id, body.into_inner())
        .await
        .map(Json)
}

/// Change a notice's text or pin
#[utoipa::path(tag = "notices", params(("noticeId" = Id, Path)), responses((status = OK, body = Notice)))]
#[put("/notices/{noticeId}")]
async fn update_notice(
    state: Data<AppState>,
    user: CurrentUser,
    notice_id: Path<Id>,
    body: Json<UpdateNoticeRequest>,
) -> ApiResult<Json<Notice>> {
    service::update_notice(&state, user.id, *notice_id, body.into_inner())
        .await
        .map(Json)
}

/// Delete a notice; inductions that showed it keep their copy
#[utoipa::path(tag = "notices", params(("noticeId" = Id, Path), DeleteNoticeQuery), responses((status = NO_CONTENT)))]
#[delete("/notices/{noticeId}")]
async fn delete_notice(
    state: Data<AppState>,
    user: CurrentUser,
    notice_id: Path<Id>,
    query: Query<DeleteNoticeQuery>,
) -> ApiResult<HttpResponse> {
    service::delete_notice(&state, user.id, *notice_id, query.edit_version).await?;
    Ok(HttpResponse::NoContent().finish())
}
