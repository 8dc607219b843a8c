use super::sites::TestSite;
use super::*;

impl TestSite {
    pub fn build_member_url(&self, user: &TestUser, resource: &str) -> String {
        format!("/sites/{}/members/{}/{resource}", self.id, user.id)
    }

    pub async fn block_member(&self, user: &TestUser) {
        self.manager
            .put(&self.build_member_url(user, "block"), &json!({}))
            .await
            .expect_success();
    }

    pub async fn set_role(&self, user: &TestUser, role: &str) {
        self.manager
            .put(
                &self.build_member_url(user, "role"),
                &json!({ "role": role }),
            )
            .await
            .expect_success();
    }
}
