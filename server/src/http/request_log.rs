use std::time::Instant;

use actix_web::Error;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{HeaderName, HeaderValue};
use actix_web::middleware::Next;
use tracing::Instrument;

use crate::db::Id;
use crate::error::ApiError;

const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");

/// Logs one line for each request. It has the route's pattern rather than the URL, and no refusal's
/// message, because those can hold a site code, a searched name or a part of the body.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let started_at = Instant::now();
    let request_id = Id::generate().to_string();
    let span = tracing::error_span!("request", id = request_id, method = %request.method(), route = request.match_pattern());
    let mut response = next.call(request).instrument(span.clone()).await?;

    let _entered_span = span.enter();
    let status = response.status().as_u16();
    let duration_ms = started_at.elapsed().as_millis();
    match response.response().error().and_then(Error::as_error) {
        Some(ApiError::Internal(cause)) => tracing::error!(status, duration_ms, "{cause:#}"),
        _ => tracing::info!(status, duration_ms),
    }
    response
        .headers_mut()
        .insert(REQUEST_ID_HEADER, HeaderValue::from_str(&request_id)?);
    Ok(response)
}
