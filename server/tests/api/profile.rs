use crate::support::sites::merge_json;
use crate::support::*;

async fn update_profile(user: &TestUser, overrides: Value) -> TestResponse {
    let profile = user.get("/me").await.expect_success();
    user.put("/me", &merge_json(profile, overrides)).await
}

#[actix_web::test]
async fn name_is_stored_composed_and_with_single_spaces() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Mia Tran").await;

    let response = update_profile(
        &user,
        json!({ "fullName": " Toma\u{301}s \r\n\u{a0}Ruiz " }),
    )
    .await;

    assert_eq!(response.body["fullName"], "Tomás Ruiz");
}

#[actix_web::test]
async fn blank_company_is_rejected() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Mia Tran").await;

    let response = update_profile(&user, json!({ "company": "  " })).await;

    assert_field_error(&response, "required", "company");
}

#[actix_web::test]
async fn name_over_100_characters_is_rejected_with_the_limit() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Mia Tran").await;

    let response = update_profile(&user, json!({ "fullName": "é".repeat(101) })).await;

    assert_field_error(&response, "too_long", "fullName");
    assert_eq!(response.body["limit"], 100);
}

#[actix_web::test]
async fn verified_mobile_cannot_be_changed_without_a_code() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Mia Tran").await;

    let response = update_profile(&user, json!({ "mobile": "+61491570156" })).await;

    assert_error(&response, StatusCode::CONFLICT, "verification_required");
}

#[actix_web::test]
async fn unverified_profile_email_logs_in_to_a_separate_account() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Mia Tran").await;
    update_profile(&user, json!({ "email": "mia@example.com" }))
        .await
        .expect_success();

    let email_user = app.log_in("mia@example.com").await;

    assert_ne!(email_user.id, user.id);
}
