use super::files::build_jpeg;
use super::sites::{TestSite, merge_json};
use super::*;

/// A safety card that does not expire, with `overrides` applied. A licence overrides `licenceType`.
pub fn build_card(overrides: Value) -> Value {
    let card = json!({
        "licenceType": null,
        "number": "0048 2217",
        "expiryDate": null,
        "photoMediaId": Id::generate_random(),
    });
    merge_json(card, overrides)
}

pub fn build_signature(point_count: usize) -> Value {
    let points: Vec<Value> = (0..point_count)
        .map(|index| json!({ "x": index * 10, "y": index % 3 * 20 }))
        .collect();
    json!({ "mediaId": Id::generate_random(), "strokes": [points] })
}

pub fn get_photo_id(card: &Value) -> Id {
    card["photoMediaId"].as_str().unwrap().parse().unwrap()
}

/// The ids that an induction request reserves for uploads: card photos, then the signature.
pub fn list_upload_ids(request: &Value) -> Vec<Id> {
    std::iter::once(&request["safetyCard"])
        .chain(request["licences"].as_array().unwrap())
        .filter(|card| card["sourceMediaId"].is_null())
        .map(|card| &card["photoMediaId"])
        .chain([&request["signature"]["mediaId"]])
        .map(|id| id.as_str().unwrap().parse().unwrap())
        .collect()
}

impl TestApp {
    pub async fn create_inducted_worker(&self, site: &TestSite, full_name: &str) -> TestUser {
        let worker = self.create_user(full_name).await;
        worker.complete_induction(site).await;
        worker
    }
}

impl TestUser {
    /// Joins `site` and builds a request that meets its current revision, with `overrides` applied.
    pub async fn build_induction(&self, site: &TestSite, overrides: Value) -> Value {
        self.look_up_site(&site.code).await.expect_success();
        let revision_path = format!("/sites/{}/revision", site.id);
        let revision = self.get(&revision_path).await.expect_success();
        let documents = revision["safetyDocuments"].as_array().unwrap();
        let required_document_ids: Vec<&Value> = documents
            .iter()
            .filter(|document| document["required"] == true)
            .map(|document| &document["id"])
            .collect();
        let licence_types = revision["requiredLicenceTypes"].as_array().unwrap();
        let licences: Vec<Value> = licence_types
            .iter()
            .map(|name| build_card(json!({ "licenceType": name, "number": "EL 30417" })))
            .collect();
        let now = self.state.clock.now();
        let request = json!({
            "id": Id::generate(),
            "siteId": site.id,
            "revisionNumber": revision["number"],
            "rulesAcknowledgedAt": now,
            "openedDocumentIds": required_document_ids,
            "safetyCard": build_card(json!({})),
            "licences": licences,
            "signature": build_signature(12),
            "completedAt": now,
        });
        merge_json(request, overrides)
    }

    /// Sends the induction's data and none of its files, which leaves it `pending_upload`.
    pub async fn submit_induction(&self, request: &Value) -> TestResponse {
        let body = merge_json(json!({ "sentAt": self.state.clock.now() }), request.clone());
        self.post("/inductions", &body).await
    }

    pub async fn upload_induction_files(&self, request: &Value) {
        for media_id in list_upload_ids(request) {
            self.upload_file(media_id, build_jpeg())
                .await
                .expect_success();
        }
    }

    /// Joins `site` and completes its induction. Returns the request, with its `id` and media ids.
    pub async fn complete_induction(&self, site: &TestSite) -> Value {
        self.complete_induction_with(site, json!({})).await
    }

    pub async fn complete_induction_with(&self, site: &TestSite, overrides: Value) -> Value {
        let request = self.build_induction(site, overrides).await;
        self.submit_induction(&request).await.expect_success();
        self.upload_induction_files(&request).await;
        request
    }

    /// Sends `card` to `site` after the induction.
    pub async fn submit_card(&self, site: &TestSite, card: Value) -> TestResponse {
        let now = self.state.clock.now();
        let request =
            json!({ "id": Id::generate(), "card": card, "submittedAt": now, "sentAt": now });
        self.post(&format!("/sites/{}/cards", site.id), &request)
            .await
    }

    pub async fn list_saved_cards(&self) -> Vec<Value> {
        serde_json::from_value(self.get("/me/cards").await.expect_success()).unwrap()
    }

    pub async fn delete_saved_card(&self, card: &Value) -> TestResponse {
        let card_id = card["id"].as_str().unwrap();
        self.delete(&format!("/me/cards/{card_id}")).await
    }
}
