use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::{InductionDetail, InductionListParams, InductionPage, InductionSummary};
use super::{detail, listing, pdf, resend};
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::{BinaryBody, CurrentUser, build_pdf_response};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_inductions)
        .service(get_induction_summary)
        .service(get_induction_detail)
        .service(download_induction_pdf)
        .service(resend_report)
        .service(resend_failed_reports);
}

/// List the site's inductions with their reports, newest first
#[utoipa::path(tag = "reports", params(("siteId" = Id, Path), InductionListParams), responses((status = OK, body = InductionPage)))]
#[get("/sites/{siteId}/inductions")]
async fn list_inductions(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
    params: Query<InductionListParams>,
) -> ApiResult<Json<InductionPage>> {
    listing::list_inductions(&state, user.id, *site_id, params.into_inner())
        .await
        .map(Json)
}

/// Count the site's inducted members, failed reports, and expiring and expired cards
#[utoipa::path(tag = "reports", params(("siteId" = Id, Path)), responses((status = OK, body = InductionSummary)))]
#[get("/sites/{siteId}/induction-summary")]
async fn get_induction_summary(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
) -> ApiResult<Json<InductionSummary>> {
    listing::get_induction_summary(&state, user.id, *site_id)
        .await
        .map(Json)
}

/// Get an induction, as its worker or a manager of its site
#[utoipa::path(tag = "reports", params(("inductionId" = Id, Path)), responses((status = OK, body = InductionDetail)))]
#[get("/inductions/{inductionId}")]
async fn get_induction_detail(
    state: Data<AppState>,
    user: CurrentUser,
    induction_id: Path<Id>,
) -> ApiResult<Json<InductionDetail>> {
    detail::get_induction_detail(&state, user.id, *induction_id)
        .await
        .map(Json)
}

/// Download a complete induction's report as a PDF
#[utoipa::path(tag = "reports", params(("inductionId" = Id, Path)), responses((status = OK, body = BinaryBody, content_type = "application/pdf")))]
#[get("/inductions/{inductionId}/pdf")]
async fn download_induction_pdf(
    state: Data<AppState>,
    user: CurrentUser,
    induction_id: Path<Id>,
) -> ApiResult<HttpResponse> {
    let pdf = pdf::export_report_pdf(&state, user.id, *induction_id).await?;
    Ok(build_pdf_response(&pdf.file_name, pdf.bytes))
}

/// Queue a failed report again, with its attempt count reset
#[utoipa::path(tag = "reports", params(("inductionId" = Id, Path)), responses((status = NO_CONTENT)))]
#[post("/inductions/{inductionId}/report/resend")]
async fn resend_report(
    state: Data<AppState>,
    user: CurrentUser,
    induction_id: Path<Id>,
) -> ApiResult<HttpResponse> {
    resend::resend_report(&state, user.id, *induction_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Queue all of the site's failed reports again
#[utoipa::path(tag = "reports", params(("siteId" = Id, Path)), responses((status = NO_CONTENT)))]
#[post("/sites/{siteId}/reports/resend")]
async fn resend_failed_reports(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
) -> ApiResult<HttpResponse> {
    resend::resend_failed_reports(&state, user.id, *site_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
