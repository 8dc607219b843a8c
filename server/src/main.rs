use std::net::TcpListener;
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::Context;
use clap::{Args, Parser};
use tallygate_server::clock::SystemClock;
use tallygate_server::config::Config;
use tallygate_server::messaging::mail::Mailer;
use tallygate_server::state::{AppState, Dependencies};
use tallygate_server::{allocator, backup, http, jobs, rendering, telemetry};

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Serve the API and run the background jobs
    Serve(Box<Config>),
    /// Copy the database and its files into an empty directory; the server may be running
    Backup(BackupDirectories),
    /// Copy a backup into an empty data directory
    Restore(BackupDirectories),
    /// Print the OpenAPI document
    Openapi,
    /// Run one rendering job from standard input; the server starts this as a child process
    #[command(hide = true)]
    Render,
}

#[derive(Args)]
struct BackupDirectories {
    /// Directory for the database and uploaded files
    #[arg(long, env = "TALLYGATE_DATA_DIRECTORY")]
    data_directory: PathBuf,
    /// Directory of the backup
    backup_directory: PathBuf,
}

fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve(config) => serve(*config),
        Command::Backup(paths) => {
            backup::create_backup(&paths.data_directory, &paths.backup_directory)
        }
        Command::Restore(paths) => {
            backup::restore_backup(&paths.backup_directory, &paths.data_directory)
        }
        Command::Openapi => {
            println!("{}", http::build_openapi().to_pretty_json()?);
            Ok(())
        }
        Command::Render => rendering::run_job_from_stdin(),
    }
}

#[actix_web::main]
async fn serve(config: Config) -> anyhow::Result<()> {
    config.validate()?;
    allocator::disable_purge_delay();
    telemetry::init_tracing("info");
    let listener = TcpListener::bind(config.listen_address)
        .with_context(|| format!("cannot listen on {}", config.listen_address))?;
    let address = listener.local_addr()?;
    let dependencies = Dependencies {
        clock: Arc::new(SystemClock),
        sms_sender: config.sms_webhook.build_sender()?,
        mailer: Mailer::new(&config.smtp_url, config.mail_from.clone())?,
        render_executable: std::env::current_exe()?,
    };
    let state = AppState::open(config, dependencies)?;
    jobs::spawn_jobs(&state);
    tracing::info!("listening on http://{address}");
    Ok(http::start_server(state, listener)?.await?)
}
