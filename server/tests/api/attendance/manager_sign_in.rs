use super::*;

async fn sign_in_member(actor: &TestUser, site: &TestSite, member: &TestUser) -> TestResponse {
    let attendee = json!({ "kind": "member", "userId": member.id });
    actor
        .sign_in_with(site, json!({ "attendee": attendee }))
        .await
}

#[actix_web::test]
async fn member_signed_in_by_a_manager_owns_the_record() {
    let (_app, site, worker) = spawn_with_worker().await;

    let record = sign_in_member(&site.manager, &site, &worker)
        .await
        .expect_success();

    assert_eq!(list_own_records(&worker).await, [record]);
}

#[actix_web::test]
async fn uninducted_member_cannot_be_signed_in() {
    let (app, site, _worker) = spawn_with_worker().await;
    let member = app.create_member(&site, "Jack Moreau").await;

    let response = sign_in_member(&site.manager, &site, &member).await;

    assert_error(&response, StatusCode::FORBIDDEN, "induction_required");
}

#[actix_web::test]
async fn blocked_member_cannot_be_signed_in() {
    let (_app, site, worker) = spawn_with_worker().await;
    site.block_member(&worker).await;

    let response = sign_in_member(&site.manager, &site, &worker).await;

    assert_error(&response, StatusCode::FORBIDDEN, "member_blocked");
}

#[actix_web::test]
async fn member_on_site_cannot_be_signed_in_again() {
    let (_app, site, worker, _id) = spawn_with_open_attendance().await;

    let response = sign_in_member(&site.manager, &site, &worker).await;

    assert_error(&response, StatusCode::CONFLICT, "already_on_site");
}

#[actix_web::test]
async fn visitor_is_marked_as_not_inducted() {
    let (_app, site, _worker) = spawn_with_worker().await;

    let record = site
        .manager
        .sign_in_visitor(&site, "Lee Walker")
        .await
        .expect_success();

    assert_eq!(record["fullName"], "Lee Walker");
    assert_eq!(record["userId"], Value::Null);
    assert_eq!(record["inductionState"], "not_inducted");
}

#[actix_web::test]
async fn second_visitor_does_not_displace_the_first() {
    let (_app, site, _worker) = spawn_with_worker().await;
    let first_record = site
        .manager
        .sign_in_visitor(&site, "Lee Walker")
        .await
        .expect_success();

    site.manager
        .sign_in_visitor(&site, "Ana Kovač")
        .await
        .expect_success();

    assert_eq!(
        get_record(&site.manager, parse_record_id(&first_record)).await["status"],
        "on_site"
    );
}

#[actix_web::test]
async fn visitors_mobile_must_be_valid() {
    let (_app, site, _worker) = spawn_with_worker().await;
    let attendee =
        json!({ "kind": "visitor", "fullName": "Lee", "company": "Metro", "mobile": "0491" });

    let response = site
        .manager
        .sign_in_with(&site, json!({ "attendee": attendee }))
        .await;

    assert_field_error(&response, "invalid_mobile", "mobile");
}

#[actix_web::test]
async fn worker_cannot_sign_in_a_visitor() {
    let (_app, site, worker) = spawn_with_worker().await;

    let response = worker.sign_in_visitor(&site, "Lee Walker").await;

    assert_error(&response, StatusCode::FORBIDDEN, "forbidden");
}
