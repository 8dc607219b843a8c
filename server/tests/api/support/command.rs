use std::path::Path;
use std::process::{Output, Stdio};

use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, ChildStderr, Command};

/// Builds a command line for the production binary, with valid settings in its environment.
pub fn build_server_command(subcommand: &str, data_directory: &Path) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_tallygate-server"));
    command
        .arg(subcommand)
        .env_clear()
        .env("TALLYGATE_LISTEN_ADDRESS", "127.0.0.1:0")
        .env("TALLYGATE_DATA_DIRECTORY", data_directory)
        .env("TALLYGATE_PUBLIC_URL", "https://sites.example.com")
        .env("TALLYGATE_TOKEN_SECRET", "q7Lw2mZx9RtB4vNc8HsK1dYf6GpJ3aUe")
        .env("TALLYGATE_SMTP_URL", "smtp://127.0.0.1:0")
        .env("TALLYGATE_MAIL_FROM", "sites@example.com")
        .kill_on_drop(true);
    command
}

#[track_caller]
pub fn assert_command_failed(output: &Output, expected_text: &str) {
    let stderr = String::from_utf8_lossy(&output.stderr);
    assert!(!output.status.success());
    assert!(stderr.contains(expected_text), "{stderr}");
}

/// The production binary, serving.
pub struct ServerProcess {
    pub url: String,
    child: Child,
    log: BufReader<ChildStderr>,
}

impl ServerProcess {
    pub async fn spawn(command: &mut Command) -> Self {
        let mut child = command.stderr(Stdio::piped()).spawn().unwrap();
        let mut log = BufReader::new(child.stderr.take().unwrap());
        let mut first_line = String::new();
        log.read_line(&mut first_line).await.unwrap();
        let (_, url) = first_line
            .trim()
            .split_once("listening on ")
            .expect(&first_line);
        Self {
            url: url.to_owned(),
            child,
            log,
        }
    }

    /// Sends SIGTERM, checks that the exit is clean, and returns the log.
    pub async fn terminate(mut self) -> String {
        let script = format!("kill {}", self.child.id().unwrap());
        Command::new("sh")
            .args(["-c", &script])
            .status()
            .await
            .unwrap();
        let mut log = String::new();
        self.log.read_to_string(&mut log).await.unwrap();
        assert!(self.child.wait().await.unwrap().success(), "{log}");
        log
    }
}
