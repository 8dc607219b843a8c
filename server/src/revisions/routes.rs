use actix_web::get;
use actix_web::web::{Data, Json, Path};
use utoipa_actix_web::service_config::ServiceConfig;

use super::models::SiteRevision;
use super::service;
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(get_current_revision);
}

/// Get the site's current notices, safety documents and required licence types
#[utoipa::path(tag = "sites", params(("siteId" = Id, Path)), responses((status = OK, body = SiteRevision)))]
#[get("/sites/{siteId}/revision")]
async fn get_current_revision(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
) -> ApiResult<Json<SiteRevision>> {
    service::get_current_revision(&state, user.id, *site_id)
        .await
        .map(Json)
}
