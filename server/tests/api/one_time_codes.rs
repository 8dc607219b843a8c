use tallygate_server::messaging::sms::SmsOutcome;

use crate::support::*;

const MOBILE: &str = "+61491570156";

async fn verify_code(app: &TestApp, contact: &str, code: &str) -> TestResponse {
    app.post_without_token("/auth/verify", &json!({ "contact": contact, "code": code }))
        .await
}

async fn submit_wrong_codes(app: &TestApp, count: usize) {
    for _ in 0..count {
        let response = verify_code(app, MOBILE, "0").await;
        assert_error(
            &response,
            StatusCode::UNPROCESSABLE_ENTITY,
            "code_incorrect",
        );
    }
}

#[actix_web::test]
async fn first_log_in_creates_an_account_without_a_profile() {
    let app = TestApp::spawn().await;
    let code = app.receive_code(MOBILE).await;

    let login = verify_code(&app, MOBILE, &code).await.expect_success();

    assert_eq!(login["user"]["mobile"], MOBILE);
    assert_eq!(login["user"]["hasProfile"], false);
}

#[actix_web::test]
async fn email_contact_ignores_case_and_surrounding_spaces() {
    let app = TestApp::spawn().await;
    app.request_code(" Mia@Example.com ").await.expect_success();
    let code = app.smtp.list_emails().await[0].subject[..6].to_owned();

    let login = verify_code(&app, "MIA@example.com", &code)
        .await
        .expect_success();

    assert_eq!(login["user"]["email"], "mia@example.com");
}

#[actix_web::test]
async fn mobile_in_national_form_is_rejected() {
    let app = TestApp::spawn().await;

    let response = app.request_code("0491 570 156").await;

    assert_field_error(&response, "invalid_mobile", "contact");
}

#[actix_web::test]
async fn mobile_that_repeats_its_country_code_is_accepted() {
    let app = TestApp::spawn().await;
    let user = app.log_in("+919123456789").await;

    assert_eq!(user.get("/me").await.body["mobile"], "+919123456789");
}

#[actix_web::test]
async fn code_expires_after_10_minutes() {
    let app = TestApp::spawn().await;
    let code = app.receive_code(MOBILE).await;
    app.clock.advance_minutes(10);

    let response = verify_code(&app, MOBILE, &code).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "code_expired");
}

#[actix_web::test]
async fn five_wrong_attempts_void_the_code() {
    let app = TestApp::spawn().await;
    let code = app.receive_code(MOBILE).await;
    submit_wrong_codes(&app, 5).await;

    let response = verify_code(&app, MOBILE, &code).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "code_expired");
}

#[actix_web::test]
async fn resend_keeps_the_previous_code_valid() {
    let app = TestApp::spawn().await;
    let first_code = app.receive_code(MOBILE).await;
    app.clock.advance_minutes(1);
    app.receive_code(MOBILE).await;

    let response = verify_code(&app, MOBILE, &first_code).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[actix_web::test]
async fn using_one_code_consumes_both() {
    let app = TestApp::spawn().await;
    let first_code = app.receive_code(MOBILE).await;
    app.clock.advance_minutes(1);
    let second_code = app.receive_code(MOBILE).await;
    verify_code(&app, MOBILE, &first_code)
        .await
        .expect_success();

    let response = verify_code(&app, MOBILE, &second_code).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "code_expired");
}

#[actix_web::test]
async fn second_code_within_30_seconds_is_rate_limited() {
    let app = TestApp::spawn().await;
    app.receive_code(MOBILE).await;

    let response = app.request_code(MOBILE).await;

    assert_error(&response, StatusCode::TOO_MANY_REQUESTS, "rate_limited");
    assert_eq!(response.headers["retry-after"], "30");
}

#[actix_web::test]
async fn sixth_code_within_an_hour_is_rate_limited() {
    let app = TestApp::spawn().await;
    for _ in 0..5 {
        app.receive_code(MOBILE).await;
        app.clock.advance_minutes(1);
    }

    let response = app.request_code(MOBILE).await;

    assert_error(&response, StatusCode::TOO_MANY_REQUESTS, "rate_limited");
}

#[actix_web::test]
async fn twenty_wrong_attempts_in_a_day_lock_the_contact() {
    let app = TestApp::spawn().await;
    for _ in 0..4 {
        app.receive_code(MOBILE).await;
        submit_wrong_codes(&app, 5).await;
        app.clock.advance_hours(1);
    }
    let code = app.receive_code(MOBILE).await;

    let response = verify_code(&app, MOBILE, &code).await;

    assert_error(&response, StatusCode::TOO_MANY_REQUESTS, "rate_limited");
}

#[actix_web::test]
async fn rejected_sms_is_reported() {
    let app = TestApp::spawn().await;
    app.sms.set_outcome(SmsOutcome::Rejected).await;

    let response = app.request_code(MOBILE).await;

    assert_error(&response, StatusCode::BAD_GATEWAY, "sms_failed");
}

#[actix_web::test]
async fn mobile_log_in_is_unavailable_without_an_sms_sender() {
    let app = TestApp::spawn_with(|_, dependencies| dependencies.sms_sender = None).await;

    let response = app.request_code(MOBILE).await;

    assert_error(&response, StatusCode::CONFLICT, "sms_unavailable");
}
