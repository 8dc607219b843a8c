use std::collections::HashSet;
use std::net::{IpAddr, SocketAddr};
use std::num::{NonZeroU32, NonZeroUsize};
use std::path::PathBuf;

use anyhow::ensure;
use lettre::message::Mailbox;
use phonenumber::country;
use url::{Host, Url};

use crate::messaging::sms_webhook::SmsWebhookConfig;

const MIN_SECRET_LENGTH: usize = 32;
const MIN_DISTINCT_SECRET_CHARACTERS: usize = 10;

/// The server's settings. Each is an option of `serve` and an environment variable.
// A required setting's `value_name` is its variable, so that clap's error names the variable.
#[derive(Clone, clap::Parser)]
pub struct Config {
    /// Address and port to listen on
    #[arg(
        long,
        env = "TALLYGATE_LISTEN_ADDRESS",
        default_value = "127.0.0.1:8080"
    )]
    pub listen_address: SocketAddr,

    /// Directory for the database and uploaded files
    #[arg(
        long,
        env = "TALLYGATE_DATA_DIRECTORY",
        value_name = "TALLYGATE_DATA_DIRECTORY"
    )]
    pub data_directory: PathBuf,

    /// Address at which phones reach this server; gate posters link to it
    #[arg(
        long,
        env = "TALLYGATE_PUBLIC_URL",
        value_name = "TALLYGATE_PUBLIC_URL"
    )]
    pub public_url: Url,

    /// The iPhone app's store page, offered to someone who scans a gate poster
    #[arg(long, env = "TALLYGATE_APP_STORE_URL")]
    pub app_store_url: Option<Url>,

    /// The Android app's store page, offered to someone who scans a gate poster
    #[arg(long, env = "TALLYGATE_PLAY_STORE_URL")]
    pub play_store_url: Option<Url>,

    /// Secret that signs access tokens
    #[arg(
        long,
        env = "TALLYGATE_TOKEN_SECRET",
        value_name = "TALLYGATE_TOKEN_SECRET",
        hide_env_values = true
    )]
    pub token_secret: String,

    /// Mail server, such as smtps://user:password@mail.example.com
    #[arg(
        long,
        env = "TALLYGATE_SMTP_URL",
        value_name = "TALLYGATE_SMTP_URL",
        hide_env_values = true
    )]
    pub smtp_url: Url,

    /// Sender of every e-mail, such as "Tallygate <sites@example.com>"
    #[arg(long, env = "TALLYGATE_MAIL_FROM", value_name = "TALLYGATE_MAIL_FROM")]
    pub mail_from: Mailbox,

    #[command(flatten)]
    pub sms_webhook: SmsWebhookConfig,

    /// Countries to which SMS may be sent, such as AU,NZ
    #[arg(long, env = "TALLYGATE_SMS_COUNTRIES", value_delimiter = ',', value_parser = parse_country)]
    pub sms_countries: Vec<country::Id>,

    /// Most SMS that the server sends in 24 hours
    #[arg(long, env = "TALLYGATE_SMS_DAILY_BUDGET", default_value = "1000")]
    pub sms_daily_budget: NonZeroU32,

    /// IP address of the reverse proxy whose X-Forwarded-For header is trusted
    #[arg(long, env = "TALLYGATE_TRUSTED_PROXY")]
    pub trusted_proxy: Option<IpAddr>,

    /// Most requests without a token from one address in an hour; a whole site may share an address
    #[arg(long, env = "TALLYGATE_CLIENT_HOURLY_LIMIT", default_value = "3000")]
    pub client_hourly_limit: NonZeroU32,

    /// Number of threads that serve HTTP
    #[arg(long, env = "TALLYGATE_WORKER_COUNT", default_value = "2")]
    pub worker_count: NonZeroUsize,
}

impl Config {
    /// Refuses insecure settings. Unlike clap's errors, these never repeat the secret value.
    pub fn validate(&self) -> anyhow::Result<()> {
        ensure!(
            is_strong_secret(&self.token_secret),
            "TALLYGATE_TOKEN_SECRET must be at least {MIN_SECRET_LENGTH} random characters; \
             generate it with `openssl rand -base64 48`"
        );
        ensure!(
            requires_smtp_tls(&self.smtp_url) || is_loopback(&self.smtp_url),
            "TALLYGATE_SMTP_URL must be smtps://, or smtp:// with ?tls=required, \
             unless its host is loopback"
        );
        if let Some(url) = &self.sms_webhook.url {
            ensure!(
                url.scheme() == "https" || is_loopback(url),
                "TALLYGATE_SMS_WEBHOOK_URL must be https:// unless its host is loopback"
            );
            ensure!(
                !self.sms_countries.is_empty(),
                "TALLYGATE_SMS_COUNTRIES is required when TALLYGATE_SMS_WEBHOOK_URL is set"
            );
        }
        Ok(())
    }
}

fn parse_country(text: &str) -> Result<country::Id, &'static str> {
    text.trim()
        .to_uppercase()
        .parse()
        .or(Err("expected a two-letter country code, such as AU"))
}

fn is_strong_secret(secret: &str) -> bool {
    let distinct_characters: HashSet<char> = secret.chars().collect();
    secret.len() >= MIN_SECRET_LENGTH && distinct_characters.len() >= MIN_DISTINCT_SECRET_CHARACTERS
}

fn requires_smtp_tls(url: &Url) -> bool {
    url.scheme() == "smtps" || url.query() == Some("tls=required")
}

fn is_loopback(url: &Url) -> bool {
    // `Url` leaves the host of an smtp:// URL as text, so it is parsed here.
    match url.host_str().map(Host::parse) {
        Some(Ok(Host::Domain(domain))) => domain == "localhost",
        Some(Ok(Host::Ipv4(address))) => address.is_loopback(),
        Some(Ok(Host::Ipv6(address))) => address.is_loopback(),
        _ => false,
    }
}
