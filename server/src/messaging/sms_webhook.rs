//! The production `SmsSender`: an HTTP request whose address and body the operator configures.

use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, ensure};
use async_trait::async_trait;
use reqwest::header::{AUTHORIZATION, CONTENT_TYPE, HeaderMap, HeaderValue};
use reqwest::{StatusCode, redirect};
use url::{Url, form_urlencoded};

use super::sms::{SmsOutcome, SmsSender};

const MOBILE_PLACEHOLDER: &str = "{{to}}";
const TEXT_PLACEHOLDER: &str = "{{text}}";
/// Shorter than the app's 15 s request timeout.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone, clap::Args)]
pub struct SmsWebhookConfig {
    /// URL to which each SMS is posted; without it, log-in is by e-mail only
    #[arg(
        long = "sms-webhook-url",
        env = "TALLYGATE_SMS_WEBHOOK_URL",
        hide_env_values = true
    )]
    pub url: Option<Url>,

    /// Value of the webhook's Authorization header
    #[arg(
        long = "sms-webhook-authorization",
        env = "TALLYGATE_SMS_WEBHOOK_AUTHORIZATION",
        hide_env_values = true
    )]
    pub authorization: Option<String>,

    /// Webhook body, in which {{to}} and {{text}} are replaced by their escaped values
    #[arg(
        long = "sms-webhook-body",
        env = "TALLYGATE_SMS_WEBHOOK_BODY",
        hide_env_values = true,
        default_value = r#"{"to":"{{to}}","text":"{{text}}"}"#
    )]
    pub body_template: String,

    /// Format of the webhook body
    #[arg(
        long = "sms-webhook-format",
        env = "TALLYGATE_SMS_WEBHOOK_FORMAT",
        default_value = "json"
    )]
    pub body_format: BodyFormat,
}

#[derive(Clone, Copy, clap::ValueEnum)]
pub enum BodyFormat {
    Json,
    Form,
}

impl BodyFormat {
    fn content_type(self) -> HeaderValue {
        HeaderValue::from_static(match self {
            Self::Json => "application/json",
            Self::Form => "application/x-www-form-urlencoded",
        })
    }

    fn escape_value(self, value: &str) -> String {
        match self {
            Self::Json => {
                let quoted_value = serde_json::Value::from(value).to_string();
                quoted_value[1..quoted_value.len() - 1].to_owned()
            }
            Self::Form => form_urlencoded::byte_serialize(value.as_bytes()).collect(),
        }
    }
}

impl SmsWebhookConfig {
    /// Returns `None` when no webhook is configured.
    pub fn build_sender(&self) -> anyhow::Result<Option<Arc<dyn SmsSender>>> {
        let Some(url) = self.url.clone() else {
            return Ok(None);
        };
        ensure!(
            self.body_template.contains(MOBILE_PLACEHOLDER)
                && self.body_template.contains(TEXT_PLACEHOLDER),
            "TALLYGATE_SMS_WEBHOOK_BODY must contain {MOBILE_PLACEHOLDER} and {TEXT_PLACEHOLDER}"
        );
        Ok(Some(Arc::new(WebhookSmsSender {
            client: self.build_client()?,
            url,
            body_template: self.body_template.clone(),
            body_format: self.body_format,
        })))
    }

    fn build_client(&self) -> anyhow::Result<reqwest::Client> {
        let mut headers = HeaderMap::new();
        headers.insert(CONTENT_TYPE, self.body_format.content_type());
        if let Some(authorization) = &self.authorization {
            let value = authorization
                .parse()
                .context("TALLYGATE_SMS_WEBHOOK_AUTHORIZATION is not a valid header value")?;
            headers.insert(AUTHORIZATION, value);
        }
        Ok(reqwest::Client::builder()
            .default_headers(headers)
            .redirect(redirect::Policy::none())
            .timeout(REQUEST_TIMEOUT)
            .build()?)
    }
}

struct WebhookSmsSender {
    client: reqwest::Client,
    url: Url,
    body_template: String,
    body_format: BodyFormat,
}

#[async_trait]
impl SmsSender for WebhookSmsSender {
    async fn send_message(&self, mobile: &str, text: &str) -> SmsOutcome {
        // The text goes in last, so that a placeholder inside a site's name stays text.
        let body = self
            .body_template
            .replace(MOBILE_PLACEHOLDER, &self.body_format.escape_value(mobile))
            .replace(TEXT_PLACEHOLDER, &self.body_format.escape_value(text));
        match self.client.post(self.url.clone()).body(body).send().await {
            Ok(response) => classify_status(response.status()),
            Err(error) => classify_error(error.without_url()),
        }
    }
}

fn classify_status(status: StatusCode) -> SmsOutcome {
    if status.is_success() {
        return SmsOutcome::Accepted;
    }
    tracing::warn!(%status, "SMS webhook did not accept the message");
    if status == StatusCode::GATEWAY_TIMEOUT {
        SmsOutcome::Unconfirmed
    } else {
        SmsOutcome::Rejected
    }
}

fn classify_error(error: reqwest::Error) -> SmsOutcome {
    tracing::warn!(?error, "SMS webhook request failed");
    if error.is_connect() {
        SmsOutcome::Rejected
    } else {
        SmsOutcome::Unconfirmed
    }
}
