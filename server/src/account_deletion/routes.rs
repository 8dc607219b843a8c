use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::OwnedSite;
use super::service;
use crate::accounts::dto::VerifyCodeRequest;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_owned_sites).service(delete_account);
}

/// List the caller's own sites, and who would take each over if the account were deleted
#[utoipa::path(tag = "accounts", responses((status = OK, body = Vec<OwnedSite>)))]
#[get("/me/owned-sites")]
async fn list_owned_sites(
    state: Data<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<OwnedSite>>> {
    service::list_owned_sites(&state, user.id).await.map(Json)
}

/// Delete the caller's account, given a fresh code for one of its verified contacts
#[utoipa::path(tag = "accounts", responses((status = NO_CONTENT)))]
#[post("/me/deletion")]
async fn delete_account(
    state: Data<AppState>,
    user: CurrentUser,
    body: Json<VerifyCodeRequest>,
) -> ApiResult<HttpResponse> {
    service::delete_account(&state, user.id, body.into_inner()).await?;
    Ok(HttpResponse::NoContent().finish())
}
