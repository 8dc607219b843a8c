use crate::support::files::build_pdf;
use crate::support::*;

async fn download_with_header(
    user: &TestUser,
    media_id: Id,
    name: &str,
    value: &str,
) -> TestResponse {
    let request = user
        .build_request(Method::GET, &format!("/media/{media_id}"))
        .await;
    TestResponse::receive(request.header(name, value)).await
}

#[actix_web::test]
async fn download_without_a_token_is_rejected() {
    let app = TestApp::spawn().await;
    let media_id = app
        .create_user("Mia Tran")
        .await
        .create_media(build_pdf())
        .await;

    let response =
        TestResponse::receive(app.http_client.get(format!("{}/media/{media_id}", app.url))).await;

    assert_error(&response, StatusCode::UNAUTHORIZED, "unauthenticated");
}

#[actix_web::test]
async fn matching_etag_returns_not_modified() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Mia Tran").await;
    let media_id = user.create_media(build_pdf()).await;
    let headers = user.download_media(media_id).await.headers;

    let response = download_with_header(
        &user,
        media_id,
        "if-none-match",
        headers["etag"].to_str().unwrap(),
    )
    .await;

    assert_eq!(response.status, StatusCode::NOT_MODIFIED);
}

#[actix_web::test]
async fn range_request_returns_only_those_bytes() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Mia Tran").await;
    let media_id = user.create_media(build_pdf()).await;

    let response = download_with_header(&user, media_id, "range", "bytes=100-199").await;

    assert_eq!(response.status, StatusCode::PARTIAL_CONTENT);
    assert_eq!(response.bytes, build_pdf()[100..200]);
}

#[actix_web::test]
async fn range_beyond_the_file_is_rejected() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Mia Tran").await;
    let media_id = user.create_media(build_pdf()).await;

    let response = download_with_header(&user, media_id, "range", "bytes=99999-").await;

    assert_eq!(response.status, StatusCode::RANGE_NOT_SATISFIABLE);
}
