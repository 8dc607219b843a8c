use std::net::TcpListener;
use std::time::Duration;

use actix_web::dev::Server;
use actix_web::error::JsonPayloadError;
use actix_web::http::header;
use actix_web::middleware::{Compress, DefaultHeaders, from_fn};
use actix_web::web::{self, Data, JsonConfig, PathConfig, QueryConfig};
use actix_web::{App, HttpResponse, HttpServer};
use utoipa_actix_web::AppExt;

use super::request_log::log_request;
use super::routes::configure_routes;
use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_JSON_BYTES;
use crate::state::AppState;

/// An open WebSocket never finishes by itself, so shutdown waits only this long.
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 5;

/// Longer than a proxy keeps an idle connection, so that it never sends a request on a closing one.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(130);

/// With the standard library's 128, a burst of sign-ins overflows the queue and waits a second to retry.
const LISTEN_BACKLOG: i32 = 4096;

/// Once a WebSocket's send buffer is full its timers stop, so only the kernel can drop the client.
#[cfg(target_os = "linux")]
const TCP_USER_TIMEOUT: Duration = Duration::from_secs(60);

pub fn start_server(state: Data<AppState>, listener: TcpListener) -> std::io::Result<Server> {
    let socket = socket2::SockRef::from(&listener);
    socket.listen(LISTEN_BACKLOG)?;
    #[cfg(target_os = "linux")]
    socket.set_tcp_user_timeout(Some(TCP_USER_TIMEOUT))?;
    let worker_count = state.config.worker_count.get();
    let server = HttpServer::new(move || {
        App::new()
            .into_utoipa_app()
            .configure(configure_routes)
            .into_app()
            .default_service(web::to(reject_unknown_route))
            .app_data(state.clone())
            .app_data(build_json_config())
            .app_data(build_query_config())
            .app_data(PathConfig::default().error_handler(|_, _| ApiError::NotFound.into()))
            .wrap(build_default_headers())
            .wrap(Compress::default())
            .wrap(from_fn(log_request))
    })
    .workers(worker_count)
    .tcp_nodelay(true)
    .keep_alive(KEEP_ALIVE_TIMEOUT)
    .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
    .listen(listener)?;
    Ok(server.run())
}

async fn reject_unknown_route() -> ApiResult<HttpResponse> {
    Err(ApiError::NotFound)
}

fn build_json_config() -> JsonConfig {
    JsonConfig::default()
        .limit(MAX_JSON_BYTES)
        .error_handler(|error, _| match error {
            JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
                ApiError::BodyTooLarge.into()
            }
            other => ApiError::MalformedRequest(other.to_string()).into(),
        })
}

fn build_query_config() -> QueryConfig {
    QueryConfig::default()
        .error_handler(|error, _| ApiError::MalformedRequest(error.to_string()).into())
}

/// `no-store` keeps one user's responses out of the HTTP cache that a phone's users share.
fn build_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}
