use actix_web::web::Data;
use actix_web::{HttpResponse, get, head};
use utoipa_actix_web::service_config::ServiceConfig;

use super::client_limit::WithinClientLimit;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure_public_routes(config: &mut ServiceConfig) {
    config.service(check_reachability).service(check_health);
}

/// Answer the app's connectivity check
#[utoipa::path(tag = "server", security(()), responses((status = NO_CONTENT)))]
#[head("/reachability")]
async fn check_reachability() -> HttpResponse {
    HttpResponse::NoContent().finish()
}

/// Check that the database accepts a write transaction and that the data directory is writable
#[utoipa::path(tag = "server", security(()), responses((status = NO_CONTENT)))]
#[get("/health")]
async fn check_health(state: Data<AppState>, _: WithinClientLimit) -> ApiResult<HttpResponse> {
    state.db.write(|_| Ok(())).await?;
    tokio::fs::write(&state.media_storage.create_temporary_file()?, "health").await?;
    Ok(HttpResponse::NoContent().finish())
}
