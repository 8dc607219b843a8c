use crate::support::*;

#[actix_web::test]
async fn verified_email_logs_in_to_the_same_account() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Mia Tran").await;

    app.post_fresh_code(&user, "/me/contacts", "mia@example.com")
        .await
        .expect_success();

    assert_eq!(app.log_in("mia@example.com").await.id, user.id);
}

#[actix_web::test]
async fn replaced_mobile_no_longer_logs_in_to_the_account() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Mia Tran").await;

    app.post_fresh_code(&user, "/me/contacts", "+61491570156")
        .await
        .expect_success();

    assert_ne!(app.log_in(&user.contact).await.id, user.id);
}

#[actix_web::test]
async fn contact_of_another_account_is_rejected() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Mia Tran").await;
    let other_user = app.create_user("Ben Ito").await;

    let response = app
        .post_fresh_code(&user, "/me/contacts", &other_user.contact)
        .await;

    assert_error(&response, StatusCode::CONFLICT, "contact_in_use");
}

#[actix_web::test]
async fn wrong_code_does_not_reveal_that_the_contact_is_in_use() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Mia Tran").await;
    let other_user = app.create_user("Ben Ito").await;
    app.receive_code(&other_user.contact).await;

    let response = user
        .post(
            "/me/contacts",
            &json!({ "contact": other_user.contact, "code": "0" }),
        )
        .await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "code_incorrect",
    );
}
