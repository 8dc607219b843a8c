use super::files::build_pdf;
use super::sites::{TestSite, merge_json};
use super::*;

/// The API path of `document`, which is a response of the documents API.
pub fn get_document_path(document: &Value) -> String {
    let site_id = document["siteId"].as_str().unwrap();
    let document_id = document["id"].as_str().unwrap();
    format!("/sites/{site_id}/documents/{document_id}")
}

impl TestUser {
    /// Uploads a PDF and returns a request that makes it a version.
    pub async fn build_version_request(&self, overrides: Value) -> Value {
        let media_id = self.create_media(build_pdf()).await;
        let request = json!({ "versionId": Id::generate(), "mediaId": media_id });
        merge_json(request, overrides)
    }

    /// Uploads a PDF and returns a request that makes it a plan.
    pub async fn build_document_request(&self, overrides: Value) -> Value {
        let document = json!({
            "id": Id::generate(),
            "title": "A-101 Ground floor plan",
            "category": "plan",
            "required": false,
        });
        self.build_version_request(merge_json(document, overrides))
            .await
    }
}

impl TestSite {
    pub fn get_documents_path(&self) -> String {
        format!("/sites/{}/documents", self.id)
    }

    /// Creates a plan, unless `overrides` names another `category`.
    pub async fn create_document(&self, overrides: Value) -> Value {
        let request = self.manager.build_document_request(overrides).await;
        let path = self.get_documents_path();
        self.manager.post(&path, &request).await.expect_success()
    }

    /// Returns `document` with its new current version.
    pub async fn add_document_version(&self, document: &Value) -> Value {
        let request = self.manager.build_version_request(json!({})).await;
        let path = format!("{}/versions", get_document_path(document));
        self.manager.post(&path, &request).await.expect_success()
    }
}
