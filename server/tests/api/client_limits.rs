use std::net::{IpAddr, Ipv4Addr};
use std::num::NonZeroU32;

use crate::support::*;

const LOOPBACK_PROXY: Option<IpAddr> = Some(IpAddr::V4(Ipv4Addr::LOCALHOST));

async fn spawn_app_with_limit_of_one(trusted_proxy: Option<IpAddr>) -> TestApp {
    TestApp::spawn_with(|config, _| {
        config.client_hourly_limit = NonZeroU32::MIN;
        config.trusted_proxy = trusted_proxy;
    })
    .await
}

async fn send_public_request(app: &TestApp, forwarded_for: &str) -> TestResponse {
    let request = app
        .http_client
        .post(format!("{}/auth/logout", app.url))
        .header("x-forwarded-for", forwarded_for);
    TestResponse::receive(request.json(&json!({ "refreshToken": "" }))).await
}

#[actix_web::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy() {
    let app = spawn_app_with_limit_of_one(None).await;
    send_public_request(&app, "127.0.0.2")
        .await
        .expect_success();

    let response = send_public_request(&app, "127.0.0.3").await;

    assert_error(&response, StatusCode::TOO_MANY_REQUESTS, "rate_limited");
    assert!(response.headers.contains_key("retry-after"));
}

#[actix_web::test]
async fn clients_behind_the_trusted_proxy_are_limited_separately() {
    let app = spawn_app_with_limit_of_one(LOOPBACK_PROXY).await;
    send_public_request(&app, "127.0.0.2")
        .await
        .expect_success();

    let response = send_public_request(&app, "127.0.0.3").await;

    assert_eq!(response.status, StatusCode::NO_CONTENT);
}

#[actix_web::test]
async fn only_the_last_forwarded_address_counts() {
    let app = spawn_app_with_limit_of_one(LOOPBACK_PROXY).await;
    send_public_request(&app, "127.0.0.2")
        .await
        .expect_success();

    let response = send_public_request(&app, "127.0.0.3, 127.0.0.2").await;

    assert_error(&response, StatusCode::TOO_MANY_REQUESTS, "rate_limited");
}

#[actix_web::test]
async fn authenticated_routes_have_no_address_limit() {
    let app = spawn_app_with_limit_of_one(None).await;
    let user = app.create_user("Mia Tran").await;
    send_public_request(&app, "127.0.0.2")
        .await
        .expect_success();

    let response = user.get("/sites").await;

    assert_eq!(response.status, StatusCode::OK);
}
