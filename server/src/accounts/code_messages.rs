use std::time::Duration;

use anyhow::Context;
use lettre::Address;
use lettre::message::header::ContentType;

use super::contact::Contact;
use crate::error::{ApiError, ApiResult};
use crate::messaging::sms::{SmsOutcome, send_sms};
use crate::state::AppState;

/// Shorter than the app's 15 s request timeout, so that the user is told the cause.
const MAIL_TIMEOUT: Duration = Duration::from_secs(10);

pub async fn deliver_code(state: &AppState, contact: &Contact, code: &str) -> ApiResult<()> {
    let subject = format!("{code} is your Tallygate code");
    let text = format!("{subject}. It works for 10 minutes. Don't share it with anyone.");
    match contact {
        Contact::Mobile(mobile) => match send_sms(state, mobile, &text).await? {
            SmsOutcome::Accepted | SmsOutcome::Unconfirmed => Ok(()),
            SmsOutcome::Rejected => Err(ApiError::SmsFailed),
        },
        Contact::Email(email) => send_email(state, email, subject, text).await,
    }
}

async fn send_email(state: &AppState, email: &str, subject: String, text: String) -> ApiResult<()> {
    let recipient: Address = email.parse().context("contact is not an e-mail address")?;
    let message = state
        .mailer
        .start_message()
        .to(recipient.into())
        .subject(subject)
        .header(ContentType::TEXT_PLAIN)
        .body(text)
        .context("cannot build the one-time code e-mail")?;
    state
        .mailer
        .send_message(message, MAIL_TIMEOUT)
        .await
        .map_err(|error| {
            tracing::warn!(%error, "one-time code e-mail was not sent");
            ApiError::EmailFailed
        })
}
