use crate::support::*;

async fn create_tokens(app: &TestApp) -> Value {
    json!(app.create_user("Mia Tran").await.tokens)
}

async fn refresh_tokens(app: &TestApp, tokens: &Value) -> TestResponse {
    app.post_without_token("/auth/refresh", tokens).await
}

async fn get_profile(app: &TestApp, tokens: &Value) -> TestResponse {
    let access_token = tokens["accessToken"].as_str().unwrap();
    TestResponse::receive(
        app.http_client
            .get(format!("{}/me", app.url))
            .bearer_auth(access_token),
    )
    .await
}

#[actix_web::test]
async fn access_token_expires_after_15_minutes() {
    let app = TestApp::spawn().await;
    let tokens = create_tokens(&app).await;
    app.clock.advance_minutes(15);

    let response = get_profile(&app, &tokens).await;

    assert_error(&response, StatusCode::UNAUTHORIZED, "unauthenticated");
}

#[actix_web::test]
async fn refresh_can_be_repeated_after_a_lost_response() {
    let app = TestApp::spawn().await;
    let tokens = create_tokens(&app).await;
    refresh_tokens(&app, &tokens).await.expect_success();

    let retried_tokens = refresh_tokens(&app, &tokens).await.expect_success();

    assert_eq!(
        get_profile(&app, &retried_tokens).await.status,
        StatusCode::OK
    );
}

#[actix_web::test]
async fn reuse_after_the_successor_was_used_revokes_the_family() {
    let app = TestApp::spawn().await;
    let first_tokens = create_tokens(&app).await;
    let second_tokens = refresh_tokens(&app, &first_tokens).await.expect_success();
    let third_tokens = refresh_tokens(&app, &second_tokens).await.expect_success();

    refresh_tokens(&app, &first_tokens).await;

    assert_eq!(
        refresh_tokens(&app, &third_tokens).await.status,
        StatusCode::UNAUTHORIZED
    );
}

#[actix_web::test]
async fn refresh_token_expires_after_90_idle_days() {
    let app = TestApp::spawn().await;
    let tokens = create_tokens(&app).await;
    app.clock.advance_days(90);

    let response = refresh_tokens(&app, &tokens).await;

    assert_error(&response, StatusCode::UNAUTHORIZED, "unauthenticated");
}

#[actix_web::test]
async fn refreshing_restarts_the_idle_period() {
    let app = TestApp::spawn().await;
    let first_tokens = create_tokens(&app).await;
    app.clock.advance_days(89);
    let second_tokens = refresh_tokens(&app, &first_tokens).await.expect_success();
    app.clock.advance_days(89);

    let response = refresh_tokens(&app, &second_tokens).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[actix_web::test]
async fn log_out_revokes_the_access_token_at_once() {
    let app = TestApp::spawn().await;
    let tokens = create_tokens(&app).await;

    app.post_without_token("/auth/logout", &tokens)
        .await
        .expect_success();

    assert_eq!(
        get_profile(&app, &tokens).await.status,
        StatusCode::UNAUTHORIZED
    );
}
