use std::time::Duration;

use anyhow::Context;
use lettre::message::{Mailbox, MessageBuilder};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;

#[derive(Debug, thiserror::Error)]
pub enum MailError {
    #[error("the mail server did not finish within the timeout")]
    TimedOut,
    /// The source may quote the recipient's address, so it must not be logged.
    #[error("the mail server refused the message or was unreachable")]
    Smtp(#[from] lettre::transport::smtp::Error),
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(smtp_url: &Url, sender: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url.as_str())
            .context("TALLYGATE_SMTP_URL is not a valid SMTP URL")?
            .build();
        Ok(Self { transport, sender })
    }

    pub fn start_message(&self) -> MessageBuilder {
        Message::builder().from(self.sender.clone())
    }

    /// lettre's own timeout does not cover a server that stalls, so `timeout` wraps the whole send.
    pub async fn send_message(&self, message: Message, timeout: Duration) -> Result<(), MailError> {
        tokio::time::timeout(timeout, self.transport.send(message))
            .await
            .map_err(|_| MailError::TimedOut)??;
        Ok(())
    }
}
