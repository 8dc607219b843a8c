use std::path::PathBuf;
use std::sync::Arc;

use actix_web::web::Data;
use anyhow::Context;

use crate::accounts::access_tokens::AccessTokenKeys;
use crate::accounts::code_hasher::CodeHasher;
use crate::board::changes::BoardChanges;
use crate::clock::Clock;
use crate::config::Config;
use crate::db::Database;
use crate::http::client_limit::{ClientLimiter, create_client_limiter};
use crate::media::storage::MediaStorage;
use crate::messaging::mail::Mailer;
use crate::messaging::sms::SmsSender;
use crate::rendering::Renderer;

pub const DATABASE_FILE_NAME: &str = "tallygate.sqlite3";

/// What a binary hands to the library.
pub struct Dependencies {
    pub clock: Arc<dyn Clock>,
    pub sms_sender: Option<Arc<dyn SmsSender>>,
    pub mailer: Mailer,
    /// A binary whose `render` subcommand calls [`crate::rendering::run_job_from_stdin`].
    pub render_executable: PathBuf,
}

/// Shared by every handler and background job.
pub struct AppState {
    pub config: Config,
    pub clock: Arc<dyn Clock>,
    pub db: Database,
    pub media_storage: MediaStorage,
    pub renderer: Renderer,
    pub sms_sender: Option<Arc<dyn SmsSender>>,
    pub mailer: Mailer,
    pub access_token_keys: AccessTokenKeys,
    pub code_hasher: CodeHasher,
    pub client_limiter: ClientLimiter,
    pub board_changes: BoardChanges,
}

impl AppState {
    /// Opens `config.data_directory`, creating and migrating it as needed.
    pub fn open(config: Config, dependencies: Dependencies) -> anyhow::Result<Data<Self>> {
        let data_directory = &config.data_directory;
        let media_storage = MediaStorage::open(data_directory)
            .with_context(|| format!("cannot use data directory {}", data_directory.display()))?;
        Ok(Data::new(Self {
            clock: dependencies.clock,
            db: Database::open(&data_directory.join(DATABASE_FILE_NAME))?,
            media_storage,
            renderer: Renderer::new(dependencies.render_executable),
            sms_sender: dependencies.sms_sender,
            mailer: dependencies.mailer,
            access_token_keys: AccessTokenKeys::new(&config.token_secret)?,
            code_hasher: CodeHasher::default(),
            client_limiter: create_client_limiter(config.client_hourly_limit),
            board_changes: BoardChanges::default(),
            config,
        }))
    }
}
