use std::fs::File;

use anyhow::Context;
use diesel::SqliteConnection;
use tokio::sync::Semaphore;

use super::csv_file::write_csv;
use super::dto::ExportFormat;
use super::export::{Export, ExportSubject};
use super::pdf_file::build_pdf_request;
use super::xlsx_file::write_xlsx;
use crate::db::Id;
use crate::error::ApiResult;
use crate::state::AppState;

/// An export holds a read connection for seconds, so the board needs the others left free.
static EXPORT_PERMITS: Semaphore = Semaphore::const_new(2);

pub struct ExportedFile {
    pub name: String,
    pub content: FileContent,
}

pub enum FileContent {
    /// An unlinked temporary file, so that a slow download holds neither memory nor a connection.
    Spreadsheet(File),
    Pdf(Vec<u8>),
}

pub async fn export_attendance(
    state: &AppState,
    user_id: Id,
    subject: ExportSubject,
    format: ExportFormat,
) -> ApiResult<ExportedFile> {
    let directory = state.media_storage.temporary_directory().to_owned();
    let (file_stem, content) = match format {
        ExportFormat::Csv => {
            read_export(state, user_id, subject, move |connection, export| {
                write_csv(connection, export, &directory).map(FileContent::Spreadsheet)
            })
            .await?
        }
        ExportFormat::Xlsx => {
            read_export(state, user_id, subject, move |connection, export| {
                write_xlsx(connection, export, &directory).map(FileContent::Spreadsheet)
            })
            .await?
        }
        ExportFormat::Pdf => {
            let (file_stem, request) =
                read_export(state, user_id, subject, build_pdf_request).await?;
            let pdf = state.renderer.write_pdf(request).await?;
            (file_stem, FileContent::Pdf(pdf))
        }
    };
    Ok(ExportedFile {
        name: format!("{file_stem}.{format}"),
        content,
    })
}

/// Runs `build_output` on one snapshot. Returns the export's file stem with that output.
async fn read_export<T: Send + 'static>(
    state: &AppState,
    user_id: Id,
    subject: ExportSubject,
    build_output: impl FnOnce(&mut SqliteConnection, &Export) -> ApiResult<T> + Send + 'static,
) -> ApiResult<(String, T)> {
    let permit = EXPORT_PERMITS
        .acquire()
        .await
        .context("EXPORT_PERMITS is closed")?;
    let now = state.clock.now();
    state
        .db
        .read(move |connection| {
            // The closure runs on after a dropped connection, so it owns the permit.
            let _permit = permit;
            let export = Export::load(connection, user_id, subject, now)?;
            Ok((export.build_file_stem(), build_output(connection, &export)?))
        })
        .await
}
