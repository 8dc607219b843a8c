use actix_web::get;
use actix_web::web::{Data, Json, Query};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::{HistoryFilter, HistoryPage, HistoryPageQuery, HistorySummary};
use super::service;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(list_history).service(summarize_history);
}

/// List the attendance that overlaps a range of dates, at one or all of the caller's managed sites
#[utoipa::path(
    tag = "history",
    params(HistoryFilter, HistoryPageQuery),
    responses((status = OK, body = HistoryPage)),
)]
#[get("/history")]
async fn list_history(
    state: Data<AppState>,
    user: CurrentUser,
    filter: Query<HistoryFilter>,
    page: Query<HistoryPageQuery>,
) -> ApiResult<Json<HistoryPage>> {
    service::list_history(&state, user.id, filter.into_inner(), page.cursor.as_deref())
        .await
        .map(Json)
}

/// Total the filtered attendance by day, person and company
#[utoipa::path(
    tag = "history",
    params(HistoryFilter),
    responses((status = OK, body = HistorySummary)),
)]
#[get("/history/summary")]
async fn summarize_history(
    state: Data<AppState>,
    user: CurrentUser,
    filter: Query<HistoryFilter>,
) -> ApiResult<Json<HistorySummary>> {
    service::summarize_history(&state, user.id, filter.into_inner())
        .await
        .map(Json)
}
