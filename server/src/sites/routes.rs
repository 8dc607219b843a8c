use actix_web::web::{Data, Json};
use actix_web::{get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::{CreateSiteRequest, LookUpSiteRequest, Site};
use super::service;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_sites)
        .service(create_site)
        .service(look_up_site);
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
    service::create_site(&state, user.id, body.into_inner())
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
