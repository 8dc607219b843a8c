use actix_web::rt::task::JoinHandle;
use tallygate_dev::smtp::SmtpBehavior;
use tallygate_server::reports::delivery::start_due_deliveries;

use super::sites::TestSite;
use super::*;

/// The API path of `induction`, which is the request that created it.
pub fn get_induction_path(induction: &Value) -> String {
    format!("/inductions/{}", induction["id"].as_str().unwrap())
}

impl TestApp {
    /// Completes the induction of a new user, which queues its report.
    pub async fn create_induction(&self, site: &TestSite, full_name: &str) -> Value {
        let worker = self.create_user(full_name).await;
        worker.complete_induction(site).await
    }

    /// Advances the clock and runs one pass of the report job, without waiting for its attempts.
    pub async fn start_reports_after(&self, minutes: i64) -> Vec<JoinHandle<()>> {
        self.clock.advance_minutes(minutes);
        start_due_deliveries(&self.state).await.unwrap()
    }

    /// Like `start_reports_after`, but waits for the attempts and returns their count.
    pub async fn send_reports_after(&self, minutes: i64) -> usize {
        let tasks = self.start_reports_after(minutes).await;
        futures_util::future::try_join_all(tasks)
            .await
            .unwrap()
            .len()
    }

    /// Rejects all five attempts of every queued report, then accepts mail again.
    pub async fn fail_queued_reports(&self) {
        self.smtp.set_behavior(SmtpBehavior::Reject).await;
        for minutes in [1, 5, 15, 60, 240] {
            self.send_reports_after(minutes).await;
        }
        self.smtp.set_behavior(SmtpBehavior::Accept).await;
    }
}

impl TestSite {
    pub async fn get_induction_detail(&self, induction: &Value) -> Value {
        self.manager
            .get(&get_induction_path(induction))
            .await
            .expect_success()
    }

    pub async fn get_report(&self, induction: &Value) -> Value {
        self.get_induction_detail(induction).await["report"].take()
    }
}

impl TestUser {
    pub async fn download_report_pdf(&self, induction: &Value) -> TestResponse {
        self.get(&format!("{}/pdf", get_induction_path(induction)))
            .await
    }

    pub async fn resend_report(&self, induction: &Value) -> TestResponse {
        let path = format!("{}/report/resend", get_induction_path(induction));
        self.post(&path, &json!({})).await
    }
}
