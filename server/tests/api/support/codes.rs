use super::*;

impl TestApp {
    pub async fn request_code(&self, contact: &str) -> TestResponse {
        self.post_without_token("/auth/code", &json!({ "contact": contact }))
            .await
    }

    /// Requests a one-time code, and reads it from the SMS or e-mail that `contact` receives.
    pub async fn receive_code(&self, contact: &str) -> String {
        self.request_code(contact).await.expect_success();
        let text = if contact.contains('@') {
            self.smtp.list_emails().await.pop().unwrap().text
        } else {
            self.sms.list_messages().await.pop().unwrap().text
        };
        text[..6].to_owned()
    }

    /// Posts a fresh code for `contact` to `path`, as `user`.
    pub async fn post_fresh_code(
        &self,
        user: &TestUser,
        path: &str,
        contact: &str,
    ) -> TestResponse {
        user.post(
            path,
            &json!({ "contact": contact, "code": self.receive_code(contact).await }),
        )
        .await
    }
}
