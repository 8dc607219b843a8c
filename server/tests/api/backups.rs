use std::path::Path;
use std::process::Output;

use tallygate_server::media::storage::suspend_file_removal;
use tempfile::TempDir;

use crate::support::command::{assert_command_failed, build_server_command};
use crate::support::files::build_pdf;
use crate::support::*;

async fn run_command(subcommand: &str, data_directory: &Path, backup_directory: &Path) -> Output {
    build_server_command(subcommand, data_directory)
        .arg(backup_directory)
        .output()
        .await
        .unwrap()
}

async fn create_backup(app: &TestApp) -> TempDir {
    let backup_directory = TempDir::new().unwrap();
    let output = run_command(
        "backup",
        &app.state.config.data_directory,
        backup_directory.path(),
    )
    .await;
    assert!(output.status.success(), "{output:?}");
    backup_directory
}

#[actix_web::test]
async fn restored_backup_serves_the_same_account_and_file() {
    let app = TestApp::spawn().await;
    let user = app.create_user("Mia Tran").await;
    let media_id = user.create_media(build_pdf()).await;
    let backup_directory = create_backup(&app).await;
    let data_directory = TempDir::new().unwrap();

    run_command("restore", data_directory.path(), backup_directory.path()).await;

    let restored_app =
        TestApp::spawn_with(|config, _| config.data_directory = data_directory.path().into()).await;
    let response = restored_app
        .log_in(&user.contact)
        .await
        .download_media(media_id)
        .await;
    assert_eq!(response.bytes, build_pdf());
}

#[actix_web::test]
async fn restore_refuses_a_data_directory_that_is_not_empty() {
    let app = TestApp::spawn().await;
    let backup_directory = create_backup(&app).await;

    let output = run_command(
        "restore",
        &app.state.config.data_directory,
        backup_directory.path(),
    )
    .await;

    assert_command_failed(&output, "is not empty");
}

#[actix_web::test]
async fn restore_names_a_file_that_the_backup_lacks() {
    let app = TestApp::spawn().await;
    let media_id = app
        .create_user("Mia Tran")
        .await
        .create_media(build_pdf())
        .await;
    let backup_directory = create_backup(&app).await;
    std::fs::remove_file(backup_directory.path().join(format!("media/{media_id}"))).unwrap();

    let output = run_command(
        "restore",
        TempDir::new().unwrap().path(),
        backup_directory.path(),
    )
    .await;

    assert_command_failed(&output, &media_id.to_string());
}

#[actix_web::test]
async fn no_file_is_removed_while_a_backup_runs() {
    let app = TestApp::spawn().await;
    let media_id = app
        .create_user("Mia Tran")
        .await
        .create_media(build_pdf())
        .await;
    let _removal_lock = suspend_file_removal(&app.state.config.data_directory).unwrap();

    app.state.media_storage.remove_file(media_id).unwrap();

    assert!(app.state.media_storage.get_file_path(media_id).exists());
}
