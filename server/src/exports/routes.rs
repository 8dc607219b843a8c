use actix_files::NamedFile;
use actix_web::http::header::ContentEncoding;
use actix_web::web::{Data, Query};
use actix_web::{HttpRequest, HttpResponse, get};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::{ExportQuery, TimesheetRange};
use super::export::ExportSubject;
use super::service::{self, ExportedFile, FileContent};
use crate::error::ApiResult;
use crate::history::dto::HistoryFilter;
use crate::http::{BinaryBody, CurrentUser, build_attachment_header, build_pdf_response};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(export_register).service(export_timesheet);
}

/// Download every attendance record that matches a History filter
#[utoipa::path(
    tag = "history",
    params(HistoryFilter, ExportQuery),
    responses((status = OK, body = BinaryBody, content_type = "*/*")),
)]
#[get("/history/export")]
async fn export_register(
    state: Data<AppState>,
    user: CurrentUser,
    filter: Query<HistoryFilter>,
    query: Query<ExportQuery>,
    request: HttpRequest,
) -> ApiResult<HttpResponse> {
    let subject = ExportSubject::Register(filter.into_inner());
    let file = service::export_attendance(&state, user.id, subject, query.format).await?;
    build_response(file, &request)
}

/// Download the caller's own attendance at every site
#[utoipa::path(
    tag = "history",
    params(TimesheetRange, ExportQuery),
    responses((status = OK, body = BinaryBody, content_type = "*/*")),
)]
#[get("/me/timesheet")]
async fn export_timesheet(
    state: Data<AppState>,
    user: CurrentUser,
    range: Query<TimesheetRange>,
    query: Query<ExportQuery>,
    request: HttpRequest,
) -> ApiResult<HttpResponse> {
    let subject = ExportSubject::Timesheet(range.into_inner());
    let file = service::export_attendance(&state, user.id, subject, query.format).await?;
    build_response(file, &request)
}

fn build_response(file: ExportedFile, request: &HttpRequest) -> ApiResult<HttpResponse> {
    Ok(match file.content {
        FileContent::Pdf(pdf) => build_pdf_response(&file.name, pdf),
        FileContent::Spreadsheet(content) => NamedFile::from_file(content, &file.name)?
            .set_content_disposition(build_attachment_header(&file.name))
            .set_content_encoding(ContentEncoding::Identity)
            .into_response(request),
    })
}
