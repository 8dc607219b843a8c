//! A per-address limit for the routes that take no token.

use std::future::{Ready, ready};
use std::net::{IpAddr, Ipv4Addr, Ipv6Addr};
use std::num::NonZeroU32;

use actix_web::dev::Payload;
use actix_web::http::header::X_FORWARDED_FOR;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use anyhow::Context;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// One subscriber owns a whole /64, so its addresses count as one client.
const IPV6_PREFIX_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

pub type ClientLimiter = DefaultKeyedRateLimiter<IpAddr>;

pub fn create_client_limiter(requests_per_hour: NonZeroU32) -> ClientLimiter {
    RateLimiter::keyed(Quota::per_hour(requests_per_hour))
}

pub async fn purge_idle_clients(state: &AppState) -> ApiResult<()> {
    state.client_limiter.retain_recent();
    Ok(())
}

/// An extractor that counts the request against its client's address, and fails over the limit.
pub struct WithinClientLimit;

impl FromRequest for WithinClientLimit {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(check_client_limit(request).map(|()| Self))
    }
}

fn check_client_limit(request: &HttpRequest) -> ApiResult<()> {
    let state = request
        .app_data::<Data<AppState>>()
        .context("AppState is not registered")?;
    let client_key = match get_client_address(request, state.config.trusted_proxy) {
        IpAddr::V6(address) => IpAddr::V6(address & IPV6_PREFIX_MASK),
        address => address,
    };
    let limiter = &state.client_limiter;
    limiter
        .check_key(&client_key)
        .map_err(|refusal| ApiError::RateLimited {
            retry_after_seconds: refusal.wait_time_from(limiter.clock().now()).as_secs() as i64 + 1,
        })
}

fn get_client_address(request: &HttpRequest, trusted_proxy: Option<IpAddr>) -> IpAddr {
    let peer_address = request
        .peer_addr()
        .map_or(Ipv4Addr::UNSPECIFIED.into(), |peer| {
            peer.ip().to_canonical()
        });
    if trusted_proxy != Some(peer_address) {
        return peer_address;
    }
    get_forwarded_address(request)
        .unwrap_or(peer_address)
        .to_canonical()
}

/// Only the last entry is the proxy's own; a client can write any earlier one.
fn get_forwarded_address(request: &HttpRequest) -> Option<IpAddr> {
    let header = request
        .headers()
        .get_all(X_FORWARDED_FOR)
        .last()?
        .to_str()
        .ok()?;
    header.rsplit(',').next()?.trim().parse().ok()
}
