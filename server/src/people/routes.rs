use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::{Member, MemberPath, SetRoleRequest, TransferOwnershipRequest};
use super::service;
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_members)
        .service(set_member_role)
        .service(block_member)
        .service(unblock_member)
        .service(transfer_ownership);
}

/// List the site's members, except deleted accounts
#[utoipa::path(tag = "people", params(("siteId" = Id, Path)), responses((status = OK, body = Vec<Member>)))]
#[get("/sites/{siteId}/members")]
async fn list_members(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
) -> ApiResult<Json<Vec<Member>>> {
    service::list_members(&state, user.id, *site_id)
        .await
        .map(Json)
}

/// Promote or demote a member, as the owner
#[utoipa::path(tag = "people", params(MemberPath), responses((status = NO_CONTENT)))]
#[put("/sites/{siteId}/members/{userId}/role")]
async fn set_member_role(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<MemberPath>,
    body: Json<SetRoleRequest>,
) -> ApiResult<HttpResponse> {
    service::set_role(&state, user.id, *path, body.role).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// End a worker's access to the site, keeping their records
#[utoipa::path(tag = "people", params(MemberPath), responses((status = NO_CONTENT)))]
#[put("/sites/{siteId}/members/{userId}/block")]
async fn block_member(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<MemberPath>,
) -> ApiResult<HttpResponse> {
    service::set_blocked(&state, user.id, *path, true).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Restore a blocked worker's access
#[utoipa::path(tag = "people", params(MemberPath), responses((status = NO_CONTENT)))]
#[delete("/sites/{siteId}/members/{userId}/block")]
async fn unblock_member(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<MemberPath>,
) -> ApiResult<HttpResponse> {
    service::set_blocked(&state, user.id, *path, false).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Make another manager the site's owner, as the owner
#[utoipa::path(tag = "people", params(("siteId" = Id, Path)), responses((status = NO_CONTENT)))]
#[put("/sites/{siteId}/owner")]
async fn transfer_ownership(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
    body: Json<TransferOwnershipRequest>,
) -> ApiResult<HttpResponse> {
    service::transfer_ownership(&state, user.id, *site_id, body.user_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
