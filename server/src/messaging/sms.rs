use async_trait::async_trait;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum SmsOutcome {
    Accepted,
    /// The message was certainly not sent.
    Rejected,
    /// The provider did not answer, so the message may have been sent.
    Unconfirmed,
}

#[async_trait]
pub trait SmsSender: Send + Sync {
    /// `mobile` is in E.164 form.
    async fn send_message(&self, mobile: &str, text: &str) -> SmsOutcome;
}

/// The only path to the `SmsSender`. `Err` means that the message was refused before sending.
pub async fn send_sms(state: &AppState, mobile: &str, text: &str) -> ApiResult<SmsOutcome> {
    let sender = state.sms_sender.as_ref().ok_or(ApiError::SmsUnavailable)?;
    Ok(sender.send_message(mobile, text).await)
}
