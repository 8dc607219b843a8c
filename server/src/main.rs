use std::net::TcpListener;
use std::sync::Arc;

use anyhow::Context;
use clap::Parser;
use tallygate_server::clock::SystemClock;
use tallygate_server::config::Config;
use tallygate_server::messaging::mail::Mailer;
use tallygate_server::state::{AppState, Dependencies};
use tallygate_server::{http, jobs, rendering, telemetry};

// glibc's allocator keeps the memory of every argon2 hash resident.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Serve the API and run the background jobs
    Serve(Box<Config>),
    /// Print the OpenAPI document
    Openapi,
    /// Run one rendering job from standard input; the server starts this as a child process
    #[command(hide = true)]
    Render,
}

fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve(config) => serve(*config),
        Command::Openapi => {
            println!("{}", http::build_openapi().to_pretty_json()?);
            Ok(())
        }
        Command::Render => rendering::run_job_from_stdin(),
    }
}

#[actix_web::main]
async fn serve(config: Config) -> anyhow::Result<()> {
    telemetry::init_tracing("info");
    let listener = TcpListener::bind(config.listen_address)
        .with_context(|| format!("cannot listen on {}", config.listen_address))?;
    let dependencies = Dependencies {
        clock: Arc::new(SystemClock),
        sms_sender: None,
        mailer: Mailer::new(&config.smtp_url, config.mail_from.clone())?,
        render_executable: std::env::current_exe()?,
    };
    let state = AppState::open(config, dependencies)?;
    jobs::spawn_jobs(&state);
    Ok(http::start_server(state, listener)?.await?)
}
