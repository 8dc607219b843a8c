use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::{CreateRollCallRequest, RollCall, RollCallPage, RollCallPageQuery};
use super::pdf::render_roll_call;
use super::service;
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::{BinaryBody, CurrentUser, build_pdf_response};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(create_roll_call)
        .service(list_roll_calls)
        .service(get_roll_call)
        .service(download_roll_call_pdf);
}

/// Record a finished roll call
#[utoipa::path(tag = "roll calls", params(("siteId" = Id, Path)), responses((status = OK, body = RollCall)))]
#[post("/sites/{siteId}/roll-calls")]
async fn create_roll_call(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
    body: Json<CreateRollCallRequest>,
) -> ApiResult<Json<RollCall>> {
    service::create_roll_call(&state, user.id, *site_id, body.into_inner())
        .await
        .map(Json)
}

/// List a site's roll calls, newest first
#[utoipa::path(
    tag = "roll calls",
    params(("siteId" = Id, Path), RollCallPageQuery),
    responses((status = OK, body = RollCallPage))
)]
#[get("/sites/{siteId}/roll-calls")]
async fn list_roll_calls(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
    query: Query<RollCallPageQuery>,
) -> ApiResult<Json<RollCallPage>> {
    service::list_roll_calls(&state, user.id, *site_id, query.cursor)
        .await
        .map(Json)
}

/// Get one roll call with each person's result
#[utoipa::path(
    tag = "roll calls",
    params(("siteId" = Id, Path), ("rollCallId" = Id, Path)),
    responses((status = OK, body = RollCall))
)]
#[get("/sites/{siteId}/roll-calls/{rollCallId}")]
async fn get_roll_call(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<(Id, Id)>,
) -> ApiResult<Json<RollCall>> {
    let (site_id, roll_call_id) = *path;
    service::get_roll_call(&state, user.id, site_id, roll_call_id)
        .await
        .map(Json)
}

/// Download one roll call as a PDF
#[utoipa::path(
    tag = "roll calls",
    params(("siteId" = Id, Path), ("rollCallId" = Id, Path)),
    responses((status = OK, body = BinaryBody, content_type = "application/pdf"))
)]
#[get("/sites/{siteId}/roll-calls/{rollCallId}/pdf")]
async fn download_roll_call_pdf(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<(Id, Id)>,
) -> ApiResult<HttpResponse> {
    let (site_id, roll_call_id) = *path;
    let pdf = render_roll_call(&state, user.id, site_id, roll_call_id).await?;
    Ok(build_pdf_response(&pdf.file_name, pdf.content))
}
