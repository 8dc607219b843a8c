use std::net::TcpListener;
use std::path::PathBuf;
use std::sync::Arc;

use actix_web::dev::ServerHandle;
use actix_web::web::Data;
use clap::Parser;
use tallygate_server::config::Config;
use tallygate_server::http::start_server;
use tallygate_server::messaging::mail::Mailer;
use tallygate_server::state::{AppState, Dependencies};

use crate::clock::FakeClock;
use crate::sms::FakeSmsSender;
use crate::smtp::FakeSmtpServer;

pub struct DevServerOptions {
    pub listener: TcpListener,
    pub data_directory: PathBuf,
    pub render_executable: PathBuf,
    pub clock: FakeClock,
}

/// The real API, running on fakes. It starts no background job.
#[derive(Clone)]
pub struct DevServer {
    pub url: String,
    pub handle: ServerHandle,
    pub state: Data<AppState>,
    pub clock: Arc<FakeClock>,
    pub sms: Arc<FakeSmsSender>,
    pub smtp: Arc<FakeSmtpServer>,
}

impl DevServer {
    /// `customize` may change the configuration and the dependencies before they are used.
    pub async fn start(
        options: DevServerOptions,
        customize: impl FnOnce(&mut Config, &mut Dependencies),
    ) -> anyhow::Result<Self> {
        let url = format!("http://{}", options.listener.local_addr()?);
        let clock = Arc::new(options.clock);
        let sms = Arc::new(FakeSmsSender::default());
        let smtp = FakeSmtpServer::start().await?;
        let mut config = Config::try_parse_from([
            "tallygate-dev",
            &format!("--data-directory={}", options.data_directory.display()),
            &format!("--public-url={url}"),
            &format!("--smtp-url=smtp://{}", smtp.address),
            "--mail-from=Tallygate <sites@example.com>",
            "--sms-countries=AU,CA,GB,IE,IN,NZ,US",
            "--token-secret=development-only-7f3a21c9-b6e4-4d58-90ab-signing-key",
        ])?;
        let mut dependencies = Dependencies {
            clock: clock.clone(),
            sms_sender: Some(sms.clone()),
            mailer: Mailer::new(&config.smtp_url, config.mail_from.clone())?,
            render_executable: options.render_executable,
        };
        customize(&mut config, &mut dependencies);

        let state = AppState::open(config, dependencies)?;
        let server = start_server(state.clone(), options.listener)?;
        let handle = server.handle();
        actix_web::rt::spawn(server);
        Ok(Self {
            url,
            handle,
            state,
            clock,
            sms,
            smtp,
        })
    }
}
