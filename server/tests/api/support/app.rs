use std::cell::Cell;
use std::net::TcpListener;
use std::ops::Deref;

use jiff::Timestamp;
use serde_json::{Value, json};
use tallygate_dev::clock::FakeClock;
use tallygate_dev::server::{DevServer, DevServerOptions};
use tallygate_server::accounts::contact::Contact;
use tallygate_server::accounts::service::create_login;
use tallygate_server::clock::UtcInstant;
use tallygate_server::config::Config;
use tallygate_server::state::Dependencies;
use tempfile::TempDir;

use super::client::{TestResponse, TestUser};

/// Thursday 14 January 2027, 7:00 am in Sydney.
const START_TIME: &str = "2027-01-13T20:00:00Z";

/// A real server on a free port. It dereferences to its `clock`, `sms`, `smtp` and `state`.
pub struct TestApp {
    server: DevServer,
    pub http_client: reqwest::Client,
    user_count: Cell<u32>,
    _data_directory: TempDir,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with(|_, _| {}).await
    }

    pub async fn spawn_with(customize: impl FnOnce(&mut Config, &mut Dependencies)) -> Self {
        let data_directory = TempDir::new().unwrap();
        let options = DevServerOptions {
            listener: TcpListener::bind("127.0.0.1:0").unwrap(),
            data_directory: data_directory.path().to_owned(),
            render_executable: env!("CARGO_BIN_EXE_tallygate-server").into(),
            clock: FakeClock::frozen_at(parse_instant(START_TIME)),
        };
        Self {
            server: DevServer::start(options, customize).await.unwrap(),
            http_client: build_http_client(),
            user_count: Cell::new(0),
            _data_directory: data_directory,
        }
    }

    pub async fn post_without_token(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::receive(
            self.http_client
                .post(format!("{}{path}", self.url))
                .json(body),
        )
        .await
    }

    /// Logs in as `contact` without a one-time code. A new account has no profile.
    pub async fn log_in(&self, contact: &str) -> TestUser {
        let login = create_login(&self.state, Contact::parse("contact", contact).unwrap()).await;
        TestUser::new(self, contact, login.unwrap())
    }

    /// Creates an account with a profile and a verified mobile number.
    pub async fn create_user(&self, full_name: &str) -> TestUser {
        self.user_count.update(|count| count + 1);
        let user = self
            .log_in(&format!("+6149157{:04}", self.user_count.get()))
            .await;
        let profile = json!({
            "fullName": full_name,
            "company": "Brightline Electrical",
            "trade": "Electrician",
            "mobile": user.contact,
        });
        user.put("/me", &profile).await.expect_success();
        user
    }
}

impl Deref for TestApp {
    type Target = DevServer;

    fn deref(&self) -> &DevServer {
        &self.server
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        // `stop` sends its command at once; the returned future only reports completion.
        drop(self.handle.stop(false));
    }
}

pub fn parse_instant(text: &str) -> UtcInstant {
    text.parse::<Timestamp>().unwrap().into()
}

/// Tests use plain HTTP on loopback, so the client skips loading the system's certificates.
pub fn build_http_client() -> reqwest::Client {
    reqwest::Client::builder()
        .no_proxy()
        .tls_certs_only([])
        .build()
        .unwrap()
}
