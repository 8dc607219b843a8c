use actix_web::http::header::{CONTENT_SECURITY_POLICY, ContentType, REFERRER_POLICY};
use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get};
use utoipa_actix_web::service_config::ServiceConfig;

use super::link_page::render_link_page;
use super::poster::render_poster;
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::{BinaryBody, CurrentUser, build_pdf_response};
use crate::state::AppState;

const LINK_PAGE_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

pub fn configure_public_routes(config: &mut ServiceConfig) {
    config.service(get_site_link_page);
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(download_gate_poster);
}

/// Get the web page that opens the app at a site code
#[utoipa::path(tag = "sites", security(()), params(("code" = String, Path)), responses((status = OK, content_type = "text/html", body = String)))]
#[get("/s/{code}")]
async fn get_site_link_page(state: Data<AppState>, code: Path<String>) -> ApiResult<HttpResponse> {
    Ok(HttpResponse::Ok()
        .content_type(ContentType::html())
        .insert_header((CONTENT_SECURITY_POLICY, LINK_PAGE_POLICY))
        .insert_header((REFERRER_POLICY, "no-referrer"))
        .body(render_link_page(&state.config, &code)?))
}

/// Download a site's gate poster as an A4 PDF
#[utoipa::path(tag = "sites", params(("siteId" = Id, Path)), responses((status = OK, content_type = "application/pdf", body = BinaryBody)))]
#[get("/sites/{siteId}/poster")]
async fn download_gate_poster(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
) -> ApiResult<HttpResponse> {
    let poster = render_poster(&state, user.id, *site_id).await?;
    Ok(build_pdf_response(&poster.file_name, poster.pdf))
}
