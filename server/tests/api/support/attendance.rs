use tallygate_server::clock::UtcInstant;

use super::sites::{TestSite, merge_json};
use super::*;

pub struct TestAttendance {
    pub id: Id,
    pub worker: TestUser,
}

impl TestApp {
    /// Inducts Mia Tran and signs her in now.
    pub async fn create_open_attendance(&self, site: &TestSite) -> TestAttendance {
        let worker = self.create_inducted_worker(site, "Mia Tran").await;
        let id = worker.create_attendance(site, worker.get_time()).await;
        TestAttendance { id, worker }
    }
}

impl TestUser {
    /// The time on the user's device, whose clock is correct.
    pub fn get_time(&self) -> UtcInstant {
        self.state.clock.now()
    }

    /// Signs in now from a correct clock, unless `overrides` replaces those fields.
    pub async fn sign_in_with(&self, site: &TestSite, overrides: Value) -> TestResponse {
        let request = json!({
            "id": Id::generate(),
            "siteId": site.id,
            "reason": "Electrical rough-in",
            "arrivedAt": self.get_time(),
            "sentAt": self.get_time(),
        });
        self.post("/attendance", &merge_json(request, overrides))
            .await
    }

    pub async fn sign_in(&self, site: &TestSite) -> TestResponse {
        self.sign_in_with(site, json!({})).await
    }

    pub async fn sign_in_at(&self, site: &TestSite, arrived_at: UtcInstant) -> TestResponse {
        self.sign_in_with(site, json!({ "arrivedAt": arrived_at }))
            .await
    }

    pub async fn sign_in_visitor(&self, site: &TestSite, full_name: &str) -> TestResponse {
        let attendee = json!({
            "kind": "visitor",
            "fullName": full_name,
            "company": "Metro Timber",
            "mobile": "+61491570156",
        });
        self.sign_in_with(site, json!({ "attendee": attendee }))
            .await
    }

    /// Signs off now from a correct clock, unless `overrides` replaces those fields.
    pub async fn sign_off_with(&self, attendance_id: Id, overrides: Value) -> TestResponse {
        let request = json!({
            "id": Id::generate(),
            "departedAt": self.get_time(),
            "sentAt": self.get_time(),
        });
        let path = format!("/attendance/{attendance_id}");
        self.patch(&path, &merge_json(request, overrides)).await
    }

    pub async fn sign_off(&self, attendance_id: Id) -> TestResponse {
        self.sign_off_with(attendance_id, json!({})).await
    }

    pub async fn sign_off_at(&self, attendance_id: Id, departed_at: UtcInstant) -> TestResponse {
        self.sign_off_with(attendance_id, json!({ "departedAt": departed_at }))
            .await
    }

    /// Signs in at `arrived_at` and returns the record's id.
    pub async fn create_attendance(&self, site: &TestSite, arrived_at: UtcInstant) -> Id {
        let id = Id::generate();
        self.sign_in_with(site, json!({ "id": id, "arrivedAt": arrived_at }))
            .await
            .expect_success();
        id
    }

    pub async fn correct_attendance(&self, attendance_id: Id, changes: Value) -> TestResponse {
        let request = json!({ "id": Id::generate(), "note": "Confirmed by phone" });
        let path = format!("/attendance/{attendance_id}/corrections");
        self.post(&path, &merge_json(request, changes)).await
    }

    pub async fn void_attendance(&self, attendance_id: Id) -> TestResponse {
        let request = json!({ "id": Id::generate(), "note": "Wrong site" });
        self.post(&format!("/attendance/{attendance_id}/void"), &request)
            .await
    }

    pub async fn get_attendance_detail(&self, attendance_id: Id) -> Value {
        self.get(&format!("/attendance/{attendance_id}"))
            .await
            .expect_success()
    }
}
