//! A loopback SMTP server that records what it receives.

use std::collections::HashMap;
use std::io;
use std::net::SocketAddr;
use std::sync::Arc;

use mail_parser::{MessageParser, MimeHeaders};
use serde::{Deserialize, Serialize};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader, Lines};
use tokio::net::tcp::OwnedReadHalf;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::Mutex;

#[derive(Clone, Default, Deserialize)]
#[serde(tag = "mode", rename_all = "snake_case")]
pub enum SmtpBehavior {
    #[default]
    Accept,
    /// Refuses every recipient.
    Reject,
    /// Stops answering when it is given `recipient`, and accepts all others.
    Stall { recipient: String },
}

#[derive(Debug, Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct ReceivedEmail {
    pub recipient: String,
    pub subject: String,
    pub message_id: String,
    pub text: String,
    pub html: String,
    pub attachments: Vec<Attachment>,
    /// The images that `html` refers to as `cid:<key>`.
    #[serde(skip)]
    pub inline_images: HashMap<String, Vec<u8>>,
}

#[derive(Debug, Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Attachment {
    pub file_name: String,
    #[serde(skip)]
    pub content: Vec<u8>,
}

pub struct FakeSmtpServer {
    pub address: SocketAddr,
    behavior: Mutex<SmtpBehavior>,
    emails: Mutex<Vec<ReceivedEmail>>,
}

impl FakeSmtpServer {
    pub async fn start() -> io::Result<Arc<Self>> {
        let listener = TcpListener::bind("127.0.0.1:0").await?;
        let server = Arc::new(Self {
            address: listener.local_addr()?,
            behavior: Mutex::default(),
            emails: Mutex::default(),
        });
        tokio::spawn(server.clone().accept_connections(listener));
        Ok(server)
    }

    /// Oldest first.
    pub async fn list_emails(&self) -> Vec<ReceivedEmail> {
        self.emails.lock().await.clone()
    }

    pub async fn set_behavior(&self, behavior: SmtpBehavior) {
        *self.behavior.lock().await = behavior;
    }

    async fn accept_connections(self: Arc<Self>, listener: TcpListener) {
        while let Ok((stream, _)) = listener.accept().await {
            tokio::spawn(self.clone().serve_connection(stream));
        }
    }

    async fn serve_connection(self: Arc<Self>, stream: TcpStream) -> io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        let mut recipient = String::new();
        writer.write_all(b"220 localhost ESMTP\r\n").await?;
        while let Some(line) = lines.next_line().await? {
            let reply = match line.get(..4).unwrap_or_default() {
                "EHLO" => "250-localhost\r\n250-8BITMIME\r\n250 SMTPUTF8",
                "RCPT" => {
                    recipient = line.split(['<', '>']).nth(1).unwrap_or_default().to_owned();
                    self.answer_recipient(&recipient).await
                }
                "DATA" => {
                    writer
                        .write_all(b"354 End with a line that holds one dot\r\n")
                        .await?;
                    let email = parse_email(&recipient, &read_message(&mut lines).await?)?;
                    tracing::info!("E-mail to {recipient}: {}", email.subject);
                    self.emails.lock().await.push(email);
                    "250 Accepted"
                }
                "QUIT" => "221 Closing",
                _ => "250 OK",
            };
            writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
        }
        Ok(())
    }

    async fn answer_recipient(&self, address: &str) -> &'static str {
        let behavior = self.behavior.lock().await.clone();
        match behavior {
            SmtpBehavior::Reject => "550 5.1.1 Mailbox unavailable",
            SmtpBehavior::Stall { recipient } if recipient == address => {
                std::future::pending().await
            }
            SmtpBehavior::Accept | SmtpBehavior::Stall { .. } => "250 OK",
        }
    }
}

async fn read_message(lines: &mut Lines<BufReader<OwnedReadHalf>>) -> io::Result<String> {
    let mut message = String::new();
    loop {
        let line = lines
            .next_line()
            .await?
            .ok_or(io::ErrorKind::UnexpectedEof)?;
        if line == "." {
            return Ok(message);
        }
        message.push_str(line.strip_prefix('.').unwrap_or(&line));
        message.push_str("\r\n");
    }
}

fn parse_email(recipient: &str, source: &str) -> io::Result<ReceivedEmail> {
    let message = MessageParser::default()
        .parse(source)
        .ok_or(io::ErrorKind::InvalidData)?;
    let inline_images = message
        .attachments()
        .filter_map(|part| Some((part.content_id()?.to_owned(), part.contents().to_vec())));
    let attachments = message
        .attachments()
        .filter(|part| part.content_id().is_none())
        .map(|part| Attachment {
            file_name: part.attachment_name().unwrap_or_default().to_owned(),
            content: part.contents().to_vec(),
        });
    Ok(ReceivedEmail {
        recipient: recipient.to_owned(),
        subject: message.subject().unwrap_or_default().to_owned(),
        message_id: message.message_id().unwrap_or_default().to_owned(),
        text: message.body_text(0).unwrap_or_default().into_owned(),
        html: message.body_html(0).unwrap_or_default().into_owned(),
        attachments: attachments.collect(),
        inline_images: inline_images.collect(),
    })
}
