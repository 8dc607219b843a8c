use crate::support::files::build_pdf;
use crate::support::sites::{TestSite, build_site_request, merge_json};
use crate::support::*;

async fn create_site_from(user: &TestUser, template: &TestSite) -> TestResponse {
    let request = merge_json(
        build_site_request(),
        json!({ "templateSiteId": template.id }),
    );
    user.post("/sites", &request).await
}

/// Creates a site from `template`, and returns the new site's `resource`.
async fn get_copied_resource(template: &TestSite, resource: &str) -> Value {
    let site = create_site_from(&template.manager, template)
        .await
        .expect_success();
    let path = format!("/sites/{}/{resource}", site["id"].as_str().unwrap());
    template.manager.get(&path).await.expect_success()
}

#[actix_web::test]
async fn first_revision_has_the_templates_notices_in_order() {
    let app = TestApp::spawn().await;
    let template = app.create_site().await;
    template.create_notice("Hard hats").await;
    template.create_notice("No smoking").await;

    let revision = get_copied_resource(&template, "revision").await;

    assert_eq!(revision["number"], 1);
    assert_eq!(revision["notices"][0]["text"], "Hard hats");
    assert_eq!(revision["notices"][1]["text"], "No smoking");
}

#[actix_web::test]
async fn only_safety_documents_are_copied() {
    let app = TestApp::spawn().await;
    let template = app.create_site().await;
    template
        .create_document(json!({ "category": "plan" }))
        .await;
    template
        .create_document(json!({ "title": "Safety plan", "category": "safety", "required": true }))
        .await;

    let documents = get_copied_resource(&template, "documents").await;

    assert_eq!(documents.as_array().unwrap().len(), 1);
    assert_eq!(documents[0]["title"], "Safety plan");
    assert_eq!(documents[0]["required"], true);
}

#[actix_web::test]
async fn copied_file_outlives_its_template() {
    let app = TestApp::spawn().await;
    let template = app.create_site().await;
    template
        .create_document(json!({ "category": "safety" }))
        .await;
    let documents = get_copied_resource(&template, "documents").await;
    let media_id = documents[0]["mediaId"].as_str().unwrap().parse().unwrap();

    template
        .manager
        .delete(&template.build_path(""))
        .await
        .expect_success();

    assert_eq!(
        template.manager.download_media(media_id).await.bytes,
        build_pdf()
    );
}

#[actix_web::test]
async fn worker_cannot_use_the_site_as_a_template() {
    let app = TestApp::spawn().await;
    let template = app.create_site().await;
    let worker = app.create_member(&template, "Mia Tran").await;

    let response = create_site_from(&worker, &template).await;

    assert_error(&response, StatusCode::FORBIDDEN, "forbidden");
}
