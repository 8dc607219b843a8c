use super::*;

pub struct TestSite {
    pub id: Id,
    pub code: String,
    /// The owner, Sam Okafor.
    pub manager: TestUser,
}

pub fn build_site_request() -> Value {
    json!({
        "id": Id::generate(),
        "name": "Lot 4 Build",
        "addressText": "18 Quarry Road, Kellyville",
        "timeZone": "Australia/Sydney",
        "reportEmail": "office@example.com",
        "requiredLicenceTypes": [],
        "reasonPresets": ["Delivery"],
    })
}

/// Returns the object `base` with each field of the object `overrides` replaced.
pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    base
}

impl TestApp {
    pub async fn create_site(&self) -> TestSite {
        self.create_site_with(json!({})).await
    }

    pub async fn create_site_with(&self, overrides: Value) -> TestSite {
        let manager = self.create_user("Sam Okafor").await;
        let site = manager
            .post("/sites", &merge_json(build_site_request(), overrides))
            .await
            .expect_success();
        TestSite {
            id: site["id"].as_str().unwrap().parse().unwrap(),
            code: site["settings"]["code"].as_str().unwrap().to_owned(),
            manager,
        }
    }

    /// Creates a user who has looked up the site's code and is not inducted.
    pub async fn create_member(&self, site: &TestSite, full_name: &str) -> TestUser {
        let user = self.create_user(full_name).await;
        user.look_up_site(&site.code).await.expect_success();
        user
    }
}

impl TestSite {
    /// `suffix` is empty, or starts with a slash.
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/sites/{}{suffix}", self.id)
    }

    pub async fn get_revision(&self) -> Value {
        let path = self.build_path("/revision");
        self.manager.get(&path).await.expect_success()
    }

    /// Returns the site as its owner sees it.
    pub async fn get_details(&self) -> Value {
        let sites = self.manager.get("/sites").await.expect_success();
        let mut sites = sites.as_array().unwrap().iter();
        sites
            .find(|site| site["id"] == json!(self.id))
            .unwrap()
            .clone()
    }

    /// Builds a request that saves the site's current details with `overrides` applied.
    pub async fn build_update_request(&self, overrides: Value) -> Value {
        let site = self.get_details().await;
        let settings = site["settings"].clone();
        merge_json(merge_json(site, settings), overrides)
    }

    pub async fn update_details(&self, overrides: Value) -> Value {
        let request = self.build_update_request(overrides).await;
        let path = self.build_path("");
        self.manager.put(&path, &request).await.expect_success()
    }

    pub async fn set_status(&self, status: &str) -> Value {
        let path = self.build_path("/status");
        let request = json!({ "status": status });
        self.manager.put(&path, &request).await.expect_success()
    }

    pub async fn archive(&self) {
        self.set_status("archived").await;
    }

    pub async fn create_notice(&self, text: &str) -> Value {
        let path = self.build_path("/notices");
        let request = json!({ "id": Id::generate(), "text": text, "pinned": false });
        self.manager.post(&path, &request).await.expect_success()
    }
}

impl TestUser {
    pub async fn look_up_site(&self, code: &str) -> TestResponse {
        self.post("/sites/lookup", &json!({ "code": code })).await
    }
}
