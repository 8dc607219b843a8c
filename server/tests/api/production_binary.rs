use std::process::Output;

use tallygate_dev::smtp::FakeSmtpServer;
use tempfile::TempDir;
use tokio::process::Command;

use crate::support::command::{ServerProcess, assert_command_failed, build_server_command};
use crate::support::*;

async fn run_serve(customize: impl FnOnce(&mut Command) -> &mut Command) -> Output {
    let data_directory = TempDir::new().unwrap();
    customize(&mut build_server_command("serve", data_directory.path()))
        .output()
        .await
        .unwrap()
}

async fn post_json(server: &ServerProcess, path: &str, body: Value) -> TestResponse {
    TestResponse::receive(
        build_http_client()
            .post(format!("{}{path}", server.url))
            .json(&body),
    )
    .await
}

#[actix_web::test]
async fn missing_token_secret_is_named() {
    let output = run_serve(|command| command.env_remove("TALLYGATE_TOKEN_SECRET")).await;

    assert_command_failed(
        &output,
        "not provided:\n  --token-secret <TALLYGATE_TOKEN_SECRET>",
    );
}

#[actix_web::test]
async fn repetitive_token_secret_is_refused() {
    let output =
        run_serve(|command| command.env("TALLYGATE_TOKEN_SECRET", "secret".repeat(8))).await;

    assert_command_failed(
        &output,
        "TALLYGATE_TOKEN_SECRET must be at least 32 random characters",
    );
}

#[actix_web::test]
async fn missing_mail_server_is_named() {
    let output = run_serve(|command| command.env_remove("TALLYGATE_SMTP_URL")).await;

    assert_command_failed(&output, "not provided:\n  --smtp-url <TALLYGATE_SMTP_URL>");
}

#[actix_web::test]
async fn remote_mail_server_without_tls_is_refused() {
    let output =
        run_serve(|command| command.env("TALLYGATE_SMTP_URL", "smtp://mail.invalid")).await;

    assert_command_failed(&output, "TALLYGATE_SMTP_URL must be smtps://");
}

#[actix_web::test]
async fn sms_webhook_without_a_country_allowlist_is_refused() {
    let output =
        run_serve(|command| command.env("TALLYGATE_SMS_WEBHOOK_URL", "http://127.0.0.1:0")).await;

    assert_command_failed(&output, "TALLYGATE_SMS_COUNTRIES is required");
}

#[actix_web::test]
async fn request_id_of_a_response_is_in_the_log() {
    let data_directory = TempDir::new().unwrap();
    let server =
        ServerProcess::spawn(&mut build_server_command("serve", data_directory.path())).await;

    let response =
        TestResponse::receive(build_http_client().get(format!("{}/health", server.url))).await;

    assert_eq!(response.status, StatusCode::NO_CONTENT);
    assert!(
        server
            .terminate()
            .await
            .contains(response.headers["x-request-id"].to_str().unwrap())
    );
}

#[actix_web::test]
async fn log_holds_no_contact_code_or_token() {
    let data_directory = TempDir::new().unwrap();
    let smtp = FakeSmtpServer::start().await.unwrap();
    let mut command = build_server_command("serve", data_directory.path());
    let server =
        ServerProcess::spawn(command.env("TALLYGATE_SMTP_URL", format!("smtp://{}", smtp.address)))
            .await;
    let contact = "mia@example.com";

    post_json(&server, "/auth/code", json!(contact)).await;
    post_json(&server, "/auth/code", json!({ "contact": contact })).await;
    let code = smtp.list_emails().await[0].subject[..6].to_owned();
    let login = post_json(
        &server,
        "/auth/verify",
        json!({ "contact": contact, "code": code }),
    )
    .await
    .expect_success();

    let log = server.terminate().await;
    assert!(log.contains("/auth/verify"));
    for secret in [
        contact,
        &code,
        login["tokens"]["refreshToken"].as_str().unwrap(),
    ] {
        assert!(!log.contains(secret), "{secret} is in {log}");
    }
}
