use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::{
    CreateAcknowledgementRequest, OutstandingRequirements, SubmitInductionRequest,
    SubmittedInduction,
};
use super::{requirements, service};
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(submit_induction)
        .service(get_outstanding_requirements)
        .service(create_acknowledgement);
}

/// Submit an induction. It stays `pending_upload` until its photos and signature are uploaded
#[utoipa::path(tag = "inductions", responses((status = OK, body = SubmittedInduction)))]
#[post("/inductions")]
async fn submit_induction(
    state: Data<AppState>,
    user: CurrentUser,
    body: Json<SubmitInductionRequest>,
) -> ApiResult<Json<SubmittedInduction>> {
    service::submit_induction(&state, user.id, body.into_inner())
        .await
        .map(Json)
}

/// Get the documents, notices and licences that the site has required since the caller's induction
#[utoipa::path(tag = "inductions", params(("siteId" = Id, Path)), responses((status = OK, body = OutstandingRequirements)))]
#[get("/sites/{siteId}/outstanding-requirements")]
async fn get_outstanding_requirements(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
) -> ApiResult<Json<OutstandingRequirements>> {
    requirements::get_outstanding_requirements(&state, user.id, *site_id)
        .await
        .map(Json)
}

/// Record that the caller opened a new document version or read changed notices
#[utoipa::path(tag = "inductions", params(("siteId" = Id, Path)), responses((status = NO_CONTENT)))]
#[post("/sites/{siteId}/acknowledgements")]
async fn create_acknowledgement(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
    body: Json<CreateAcknowledgementRequest>,
) -> ApiResult<HttpResponse> {
    requirements::create_acknowledgement(&state, user.id, *site_id, body.into_inner()).await?;
    Ok(HttpResponse::NoContent().finish())
}
