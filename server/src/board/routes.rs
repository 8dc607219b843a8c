use actix_web::get;
use actix_web::web::{Data, Json, Path};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::Board;
use super::service;
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_board);
}

/// List everyone who is on the site now
#[utoipa::path(
    tag = "board",
    params(("siteId" = Id, Path)),
    responses((status = OK, body = Board)),
)]
#[get("/sites/{siteId}/board")]
async fn get_board(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
) -> ApiResult<Json<Board>> {
    service::get_board(&state, user.id, *site_id)
        .await
        .map(Json)
}
