use std::num::NonZeroU32;

use crate::support::*;

#[actix_web::test]
async fn number_outside_the_country_allowlist_gets_no_sms() {
    let app =
        TestApp::spawn_with(|config, _| config.sms_countries = vec![phonenumber::country::NZ])
            .await;

    let response = app.request_code("+61491570156").await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "sms_country_not_allowed",
    );
    assert_eq!(app.sms.list_messages().await, []);
}

#[actix_web::test]
async fn daily_budget_covers_all_numbers() {
    let app = TestApp::spawn_with(|config, _| config.sms_daily_budget = NonZeroU32::MIN).await;
    app.request_code("+61491570156").await.expect_success();

    let response = app.request_code("+61491570157").await;

    assert_error(
        &response,
        StatusCode::TOO_MANY_REQUESTS,
        "sms_budget_exhausted",
    );
    assert_eq!(response.headers["retry-after"], "86400");
}

#[actix_web::test]
async fn sixteenth_sms_to_one_number_in_a_day_is_rate_limited() {
    let app = TestApp::spawn().await;
    for _ in 0..15 {
        app.request_code("+61491570156").await.expect_success();
        app.clock.advance_hours(1);
    }

    let response = app.request_code("+61491570156").await;

    assert_error(&response, StatusCode::TOO_MANY_REQUESTS, "rate_limited");
}
