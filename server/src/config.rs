use std::net::SocketAddr;
use std::num::NonZeroUsize;
use std::path::PathBuf;

use lettre::message::Mailbox;
use url::Url;

/// The server's settings. Each is an option of `serve` and an environment variable.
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
    #[arg(long, env = "TALLYGATE_DATA_DIRECTORY")]
    pub data_directory: PathBuf,

    /// Address at which phones reach this server; gate posters link to it
    #[arg(long, env = "TALLYGATE_PUBLIC_URL")]
    pub public_url: Url,

    /// Secret that signs access tokens
    #[arg(long, env = "TALLYGATE_TOKEN_SECRET", hide_env_values = true)]
    pub token_secret: String,

    /// Mail server, such as smtps://user:password@mail.example.com
    #[arg(long, env = "TALLYGATE_SMTP_URL", hide_env_values = true)]
    pub smtp_url: Url,

    /// Sender of every e-mail, such as "Tallygate <sites@example.com>"
    #[arg(long, env = "TALLYGATE_MAIL_FROM")]
    pub mail_from: Mailbox,

    /// Number of threads that serve HTTP
    #[arg(long, env = "TALLYGATE_WORKER_COUNT", default_value = "2")]
    pub worker_count: NonZeroUsize,
}
