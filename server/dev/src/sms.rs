use async_trait::async_trait;
use serde::Serialize;
use tallygate_server::messaging::sms::{SmsOutcome, SmsSender};
use tokio::sync::Mutex;

#[derive(Debug, Clone, PartialEq, Serialize)]
pub struct ReceivedSms {
    pub mobile: String,
    pub text: String,
}

/// Records messages instead of sending them.
pub struct FakeSmsSender {
    messages: Mutex<Vec<ReceivedSms>>,
    outcome: Mutex<SmsOutcome>,
}

impl Default for FakeSmsSender {
    fn default() -> Self {
        Self {
            messages: Mutex::default(),
            outcome: Mutex::new(SmsOutcome::Accepted),
        }
    }
}

impl FakeSmsSender {
    /// Oldest first.
    pub async fn list_messages(&self) -> Vec<ReceivedSms> {
        self.messages.lock().await.clone()
    }

    pub async fn set_outcome(&self, outcome: SmsOutcome) {
        *self.outcome.lock().await = outcome;
    }
}

#[async_trait]
impl SmsSender for FakeSmsSender {
    async fn send_message(&self, mobile: &str, text: &str) -> SmsOutcome {
        let outcome = *self.outcome.lock().await;
        if outcome == SmsOutcome::Accepted {
            tracing::info!(parent: None, "SMS to {mobile}: {text}");
            let message = ReceivedSms {
                mobile: mobile.to_owned(),
                text: text.to_owned(),
            };
            self.messages.lock().await.push(message);
        }
        outcome
    }
}
