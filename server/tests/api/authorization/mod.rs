//! Sends every operation of the OpenAPI document as each kind of caller.

mod expectations;
mod fixture;
mod request_bodies;

use std::collections::BTreeSet;

use expectations::{Access, EXPECTATIONS};
use fixture::Fixture;
use request_bodies::build_request_body;
use tallygate_server::http::build_openapi;

use crate::support::*;

/// Returns a line for each operation whose response does not match the caller's `access`.
async fn list_violations(fixture: &Fixture, caller: &TestUser, access: Access) -> Vec<String> {
    let mut violations = Vec::new();
    for (required_access, operation) in list_expectations() {
        let (method, path) = fixture.resolve_operation(operation);
        let body = build_request_body(fixture, operation);
        let response =
            TestResponse::receive(caller.build_request(method, &path).await.json(&body)).await;
        let is_expected = if access >= required_access {
            !matches!(response.status.as_u16(), 401 | 403 | 404 | 500..)
        } else {
            matches!(response.status.as_u16(), 403 | 404)
        };
        if !is_expected {
            violations.push(format!(
                "{operation}: {} {}",
                response.status, response.body
            ));
        }
    }
    violations
}

async fn assert_access(fixture: &Fixture, caller: &TestUser, access: Access) {
    assert_eq!(
        list_violations(fixture, caller, access).await,
        Vec::<String>::new()
    );
}

fn list_expectations() -> impl Iterator<Item = (Access, &'static str)> {
    EXPECTATIONS
        .iter()
        .flat_map(|(access, operations)| operations.iter().map(|operation| (*access, *operation)))
}

/// Drops the query and the names of path parameters.
fn normalize_operation(operation: &str) -> String {
    let segments = operation.split('?').next().unwrap().split('/');
    segments
        .map(|segment| {
            if segment.starts_with('{') {
                "{}"
            } else {
                segment
            }
        })
        .collect::<Vec<_>>()
        .join("/")
}

#[test]
fn every_operation_has_an_expectation() {
    let document = json!(build_openapi());
    let mut operations = BTreeSet::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for method in item.as_object().unwrap().keys() {
            operations.insert(normalize_operation(&format!(
                "{} {path}",
                method.to_uppercase()
            )));
        }
    }

    let covered_operations = list_expectations()
        .map(|(_, operation)| normalize_operation(operation))
        .collect();

    assert_eq!(&operations ^ &covered_operations, BTreeSet::new());
}

#[actix_web::test]
async fn request_without_a_token_reaches_only_public_operations() {
    let fixture = Fixture::create().await;

    for (access, operation) in list_expectations() {
        let (method, path) = fixture.resolve_operation(operation);
        let request = fixture
            .app
            .http_client
            .request(method, format!("{}{path}", fixture.app.url));
        let is_refused = TestResponse::receive(request).await.status == StatusCode::UNAUTHORIZED;

        assert_eq!(is_refused, access != Access::Public, "{operation}");
    }
}

#[actix_web::test]
async fn non_member_has_no_access_to_the_site() {
    let fixture = Fixture::create().await;
    let caller = fixture.app.create_user("Ben Ito").await;

    assert_access(&fixture, &caller, Access::User).await;
}

#[actix_web::test]
async fn another_sites_manager_has_no_access_to_the_site() {
    let fixture = Fixture::create().await;
    let caller = fixture.app.create_site().await.manager;

    assert_access(&fixture, &caller, Access::User).await;
}

#[actix_web::test]
async fn blocked_worker_can_only_hide_the_site() {
    let fixture = Fixture::create().await;
    let caller = fixture
        .app
        .create_inducted_worker(&fixture.site, "Ben Ito")
        .await;
    fixture.site.block_member(&caller).await;

    assert_access(&fixture, &caller, Access::BlockedMember).await;
}

#[actix_web::test]
async fn uninducted_member_has_member_access() {
    let fixture = Fixture::create().await;
    let caller = fixture.app.create_member(&fixture.site, "Ben Ito").await;

    assert_access(&fixture, &caller, Access::Member).await;
}

#[actix_web::test]
async fn demoted_manager_has_member_access() {
    let fixture = Fixture::create().await;
    let caller = fixture.app.create_member(&fixture.site, "Ben Ito").await;
    fixture.site.set_role(&caller, "manager").await;
    fixture.site.set_role(&caller, "worker").await;

    assert_access(&fixture, &caller, Access::Member).await;
}

#[actix_web::test]
async fn another_worker_has_inducted_access() {
    let fixture = Fixture::create().await;
    let caller = fixture
        .app
        .create_inducted_worker(&fixture.site, "Ben Ito")
        .await;

    assert_access(&fixture, &caller, Access::Inducted).await;
}
