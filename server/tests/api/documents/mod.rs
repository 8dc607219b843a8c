mod access;
mod deletion;
mod editing;
mod thumbnails;
mod versions;
mod views;

use crate::support::sites::TestSite;
use crate::support::*;

async fn list_documents(user: &TestUser, site: &TestSite) -> Value {
    user.get(&site.get_documents_path()).await.expect_success()
}

async fn download_file(user: &TestUser, version: &Value) -> TestResponse {
    user.get(version["fileUrl"].as_str().unwrap()).await
}

async fn create_safety_document(site: &TestSite) -> Value {
    let details = json!({ "title": "Site safety plan", "category": "safety", "required": true });
    site.create_document(details).await
}

async fn get_revision(site: &TestSite) -> Value {
    let path = format!("/sites/{}/revision", site.id);
    site.manager.get(&path).await.expect_success()
}

/// Returns `field` of each object in the array `items`.
fn select_field(items: &Value, field: &str) -> Value {
    let items = items.as_array().unwrap();
    items.iter().map(|item| item[field].clone()).collect()
}
