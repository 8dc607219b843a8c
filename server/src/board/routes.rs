use actix_web::web::{Data, Json, Path, Payload};
use actix_web::{HttpRequest, HttpResponse, get};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::Board;
use super::{service, socket};
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_public_routes(config: &mut ServiceConfig) {
    config.service(open_board_socket);
}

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

/// Open a WebSocket that reports changes to the board
///
/// Send the access token as the first text message. The server sends `changed` at once and after
/// each change, and otherwise `heartbeat` every 15 seconds. It closes with 4401 when the token
/// expires, and with 4403 when the user does not manage the site.
#[utoipa::path(
    tag = "board",
    security(()),
    params(("siteId" = Id, Path)),
    responses((status = SWITCHING_PROTOCOLS)),
)]
#[get("/sites/{siteId}/board/socket")]
async fn open_board_socket(
    state: Data<AppState>,
    site_id: Path<Id>,
    request: HttpRequest,
    payload: Payload,
) -> ApiResult<HttpResponse> {
    socket::start_socket(state, *site_id, &request, payload)
}
