use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::Site;
use super::requests::{
    ChangeSiteCodeRequest, CreateSiteRequest, LookUpSiteRequest, SetSiteStatusRequest,
    UpdateSiteRequest,
};
use super::{creation, management, service};
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_sites)
        .service(create_site)
        .service(look_up_site)
        .service(update_site)
        .service(delete_site)
        .service(set_site_status)
        .service(change_site_code)
        .service(hide_site);
}

/// List the caller's sites, most recently joined first
#[utoipa::path(tag = "sites", responses((status = OK, body = Vec<Site>)))]
#[get("/sites")]
async fn list_sites(state: Data<AppState>, user: CurrentUser) -> ApiResult<Json<Vec<Site>>> {
    service::list_sites(&state, user.id).await.map(Json)
}

/// Create a site that the caller owns and manages
#[utoipa::path(tag = "sites", responses((status = OK, body = Site)))]
#[post("/sites")]
async fn create_site(
    state: Data<AppState>,
    user: CurrentUser,
    body: Json<CreateSiteRequest>,
) -> ApiResult<Json<Site>> {
    creation::create_site(&state, user.id, body.into_inner())
        .await
        .map(Json)
}

/// Find a site by its code and join it
#[utoipa::path(tag = "sites", responses((status = OK, body = Site)))]
#[post("/sites/lookup")]
async fn look_up_site(
    state: Data<AppState>,
    user: CurrentUser,
    body: Json<LookUpSiteRequest>,
) -> ApiResult<Json<Site>> {
    service::look_up_site(&state, user.id, &body.code)
        .await
        .map(Json)
}

/// Change a site's details
#[utoipa::path(tag = "sites", params(("siteId" = Id, Path)), responses((status = OK, body = Site)))]
#[put("/sites/{siteId}")]
async fn update_site(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
    body: Json<UpdateSiteRequest>,
) -> ApiResult<Json<Site>> {
    management::update_site(&state, user.id, *site_id, body.into_inner())
        .await
        .map(Json)
}

/// Delete a site that has no safety records
#[utoipa::path(tag = "sites", params(("siteId" = Id, Path)), responses((status = NO_CONTENT)))]
#[delete("/sites/{siteId}")]
async fn delete_site(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
) -> ApiResult<HttpResponse> {
    management::delete_site(&state, user.id, *site_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Archive or restore a site
#[utoipa::path(tag = "sites", params(("siteId" = Id, Path)), responses((status = OK, body = Site)))]
#[put("/sites/{siteId}/status")]
async fn set_site_status(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
    body: Json<SetSiteStatusRequest>,
) -> ApiResult<Json<Site>> {
    management::set_site_status(&state, user.id, *site_id, body.status)
        .await
        .map(Json)
}

/// Replace a site's code; the old one stops working
#[utoipa::path(tag = "sites", params(("siteId" = Id, Path)), responses((status = OK, body = Site)))]
#[post("/sites/{siteId}/code")]
async fn change_site_code(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
    body: Json<ChangeSiteCodeRequest>,
) -> ApiResult<Json<Site>> {
    management::change_site_code(&state, user.id, *site_id, body.into_inner().current_code)
        .await
        .map(Json)
}

/// Remove a site from the calling worker's list, until they enter its code again
#[utoipa::path(tag = "sites", params(("siteId" = Id, Path)), responses((status = NO_CONTENT)))]
#[post("/sites/{siteId}/hide")]
async fn hide_site(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
) -> ApiResult<HttpResponse> {
    service::hide_site(&state, user.id, *site_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
