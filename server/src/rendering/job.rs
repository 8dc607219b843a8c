//! The child process: one job as JSON on standard input, its result on standard output.

use std::io::{self, Write};
use std::path::PathBuf;

use serde::{Deserialize, Serialize};

use super::pdf::{PdfRequest, write_pdf};
use super::thumbnail::render_thumbnail;
use super::uploads::{UploadPurpose, prepare_upload};
use crate::media::models::MimeType;

#[derive(Serialize, Deserialize)]
pub enum RenderJob {
    PrepareUpload {
        path: PathBuf,
        purpose: UploadPurpose,
    },
    RenderThumbnail {
        path: PathBuf,
        mime_type: MimeType,
    },
    WritePdf(PdfRequest),
}

pub fn run_job_from_stdin() -> anyhow::Result<()> {
    let output = match serde_json::from_str(&io::read_to_string(io::stdin())?)? {
        RenderJob::PrepareUpload { path, purpose } => {
            serde_json::to_vec(&prepare_upload(&path, purpose)?)?
        }
        RenderJob::RenderThumbnail { path, mime_type } => render_thumbnail(&path, mime_type)?,
        RenderJob::WritePdf(request) => write_pdf(request)?,
    };
    Ok(io::stdout().write_all(&output)?)
}
