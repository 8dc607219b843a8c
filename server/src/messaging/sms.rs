use async_trait::async_trait;
use jiff::SignedDuration;

use crate::error::{ApiError, ApiResult};
use crate::rate_limits::RateLimit;
use crate::state::AppState;

const DAY: SignedDuration = SignedDuration::from_hours(24);
const PER_NUMBER_LIMIT: RateLimit = RateLimit {
    name: "sms_per_number",
    max_count: 15,
    window: DAY,
};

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
    let country = phonenumber::parse(None, mobile)
        .ok()
        .and_then(|number| number.country().id());
    if !country.is_some_and(|country| state.config.sms_countries.contains(&country)) {
        return Err(ApiError::SmsCountryNotAllowed);
    }
    record_message(state, mobile.to_owned()).await?;
    Ok(sender.send_message(mobile, text).await)
}

async fn record_message(state: &AppState, mobile: String) -> ApiResult<()> {
    let now = state.clock.now();
    let daily_budget = RateLimit {
        name: "sms_budget",
        max_count: state.config.sms_daily_budget.get().into(),
        window: DAY,
    };
    state
        .db
        .write(move |connection| {
            PER_NUMBER_LIMIT.record_event(connection, &mobile, now)?;
            daily_budget
                .record_event(connection, "server", now)
                .map_err(|error| match error {
                    ApiError::RateLimited {
                        retry_after_seconds,
                    } => {
                        tracing::warn!("TALLYGATE_SMS_DAILY_BUDGET is exhausted");
                        ApiError::SmsBudgetExhausted {
                            retry_after_seconds,
                        }
                    }
                    other => other,
                })?;
            Ok(())
        })
        .await
}
