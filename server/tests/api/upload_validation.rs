use image::ImageFormat;
use tallygate_server::limits::{MAX_DAILY_UPLOAD_BYTES, MAX_FILE_BYTES};
use tallygate_server::media::queries::{find_media, upsert_media};

use crate::support::files::{build_image, build_jpeg, build_pdf, insert_app1_segment};
use crate::support::*;

const PASSWORD_PROTECTED_PDF: &[u8] = include_bytes!("../fixtures/password-protected.pdf");
/// Encrypted with an owner password only, so it opens without one.
const EDITING_RESTRICTED_PDF: &[u8] = include_bytes!("../fixtures/editing-restricted.pdf");

async fn upload_content(content: impl Into<Vec<u8>>) -> TestResponse {
    let app = TestApp::spawn().await;
    let user = app.create_user("Sam Okafor").await;
    user.upload_file(Id::generate_random(), content.into())
        .await
}

fn truncate_file(content: &[u8]) -> &[u8] {
    &content[..content.len() - 40]
}

/// Pads a valid PDF to `size_bytes`, and repeats its trailer at the new end.
fn build_pdf_of_size(size_bytes: usize) -> Vec<u8> {
    let pdf = String::from_utf8(build_pdf()).unwrap();
    let trailer = &pdf[pdf.find("\nstartxref").unwrap()..];
    let padding = " ".repeat(size_bytes - pdf.len() - trailer.len());
    format!("{pdf}{padding}{trailer}").into_bytes()
}

/// Uploads a small file, then records it as having the size of the whole daily quota.
async fn exhaust_upload_quota(app: &TestApp, user: &TestUser) {
    let media_id = user.create_media(build_pdf()).await;
    let write = app.state.db.write(move |connection| {
        let mut media = find_media(connection, media_id)?.unwrap();
        media.size_bytes = MAX_DAILY_UPLOAD_BYTES;
        Ok(upsert_media(connection, &media)?)
    });
    write.await.unwrap();
}

#[actix_web::test]
async fn other_file_types_are_rejected_whatever_their_name() {
    for content in ["<html>Plan</html>", "GIF89a", "PK\x03\x04"] {
        let response = upload_content(content).await;

        assert_error(
            &response,
            StatusCode::UNSUPPORTED_MEDIA_TYPE,
            "file_type_unsupported",
        );
    }
}

#[actix_web::test]
async fn empty_file_is_rejected() {
    let response = upload_content("").await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "file_empty");
}

#[actix_web::test]
async fn file_of_exactly_25_mib_is_accepted() {
    let response = upload_content(build_pdf_of_size(MAX_FILE_BYTES)).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[actix_web::test]
async fn file_over_25_mib_is_rejected() {
    let response = upload_content(build_pdf_of_size(MAX_FILE_BYTES + 1)).await;

    assert_error(&response, StatusCode::PAYLOAD_TOO_LARGE, "file_too_large");
}

#[actix_web::test]
async fn truncated_file_of_each_type_is_rejected_as_damaged() {
    for content in [
        build_pdf(),
        build_jpeg(),
        build_image(64, 40, ImageFormat::Png),
    ] {
        let response = upload_content(truncate_file(&content)).await;

        assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "file_damaged");
    }
}

#[actix_web::test]
async fn truncated_jpeg_with_a_complete_embedded_preview_is_rejected() {
    let jpeg = insert_app1_segment(&build_jpeg(), &build_jpeg());

    let response = upload_content(truncate_file(&jpeg)).await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "file_damaged");
}

#[actix_web::test]
async fn jpeg_with_trailing_data_is_accepted() {
    let response = upload_content([build_jpeg(), vec![7; 5000]].concat()).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[actix_web::test]
async fn pdf_with_no_objects_is_rejected_as_damaged() {
    let response = upload_content("%PDF-1.7\nnot a document\n%%EOF\n").await;

    assert_error(&response, StatusCode::UNPROCESSABLE_ENTITY, "file_damaged");
}

#[actix_web::test]
async fn pdf_that_needs_a_password_is_rejected() {
    let response = upload_content(PASSWORD_PROTECTED_PDF).await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "file_password_protected",
    );
}

#[actix_web::test]
async fn pdf_that_only_restricts_editing_is_accepted() {
    let response = upload_content(EDITING_RESTRICTED_PDF).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[actix_web::test]
async fn image_over_100_megapixels_is_rejected_from_its_header() {
    let mut jpeg = build_jpeg();
    let frame_header = jpeg
        .windows(2)
        .position(|marker| marker == [0xFF, 0xC0])
        .unwrap();
    let dimensions = [10_000_u16.to_be_bytes(), 10_001_u16.to_be_bytes()].concat();
    jpeg[frame_header + 5..frame_header + 9].copy_from_slice(&dimensions);

    let response = upload_content(jpeg).await;

    assert_error(
        &response,
        StatusCode::UNPROCESSABLE_ENTITY,
        "image_too_large",
    );
}

#[actix_web::test]
async fn rejected_upload_leaves_no_temporary_file() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Sam Okafor").await;

    user.upload_file(Id::generate_random(), "text".into()).await;

    let directory = app.state.media_storage.temporary_directory();
    assert_eq!(directory.read_dir().unwrap().count(), 0);
}

#[actix_web::test]
async fn upload_over_the_daily_quota_is_rejected() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Sam Okafor").await;
    exhaust_upload_quota(&app, &user).await;
    app.clock.advance_minutes(23 * 60);

    let response = user.upload_file(Id::generate_random(), build_pdf()).await;

    assert_error(
        &response,
        StatusCode::TOO_MANY_REQUESTS,
        "upload_quota_exceeded",
    );
    assert_eq!(response.headers["retry-after"], "3600");
}

#[actix_web::test]
async fn upload_quota_is_restored_after_24_hours() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Sam Okafor").await;
    exhaust_upload_quota(&app, &user).await;
    app.clock.advance_minutes(24 * 60);

    let response = user.upload_file(Id::generate_random(), build_pdf()).await;

    assert_eq!(response.status, StatusCode::OK);
}
