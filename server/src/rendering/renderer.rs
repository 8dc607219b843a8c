use std::path::{Path, PathBuf};
use std::process::Stdio;
use std::time::Duration;

use anyhow::{Context, ensure};
use tokio::io::AsyncWriteExt;
use tokio::process::Command;
use tokio::sync::Semaphore;

use super::job::RenderJob;
use super::pdf::PdfRequest;
use super::uploads::{FileRefusal, PreparedFile, UploadPurpose};
use crate::error::ApiResult;
use crate::media::models::MimeType;

const MAX_CONCURRENT_JOBS: usize = 3;
const JOB_TIMEOUT: Duration = Duration::from_secs(90);

/// Runs rendering jobs in child processes.
pub struct Renderer {
    executable: PathBuf,
    permits: Semaphore,
}

impl Renderer {
    pub fn new(executable: PathBuf) -> Self {
        Self {
            executable,
            permits: Semaphore::new(MAX_CONCURRENT_JOBS),
        }
    }

    /// Identifies and checks the file at `path`. An image is rewritten upright and without metadata.
    pub async fn prepare_upload(
        &self,
        path: &Path,
        purpose: UploadPurpose,
    ) -> ApiResult<PreparedFile> {
        let output = self
            .run_job(&RenderJob::PrepareUpload {
                path: path.to_owned(),
                purpose,
            })
            .await?;
        let result: Result<PreparedFile, FileRefusal> =
            serde_json::from_slice(&output).context("render process wrote invalid JSON")?;
        Ok(result?)
    }

    /// Returns a JPEG of the first page of the file at `path`.
    pub async fn render_thumbnail(
        &self,
        path: PathBuf,
        mime_type: MimeType,
    ) -> anyhow::Result<Vec<u8>> {
        self.run_job(&RenderJob::RenderThumbnail { path, mime_type })
            .await
    }

    pub async fn write_pdf(&self, request: PdfRequest) -> anyhow::Result<Vec<u8>> {
        self.run_job(&RenderJob::WritePdf(request)).await
    }

    async fn run_job(&self, job: &RenderJob) -> anyhow::Result<Vec<u8>> {
        let _permit = self.permits.acquire().await?;
        tokio::time::timeout(JOB_TIMEOUT, self.run_child_process(job))
            .await
            .context("render process timed out")?
    }

    async fn run_child_process(&self, job: &RenderJob) -> anyhow::Result<Vec<u8>> {
        let mut child = Command::new(&self.executable)
            .arg("render")
            // The environment holds the server's secrets, and the child parses untrusted files.
            .env_clear()
            .stdin(Stdio::piped())
            .stdout(Stdio::piped())
            .stderr(Stdio::piped())
            .kill_on_drop(true)
            .spawn()
            .with_context(|| format!("cannot start {}", self.executable.display()))?;
        let mut stdin = child
            .stdin
            .take()
            .context("render process has no standard input")?;
        stdin.write_all(&serde_json::to_vec(job)?).await?;
        drop(stdin);

        let output = child.wait_with_output().await?;
        let stderr = String::from_utf8_lossy(&output.stderr);
        ensure!(
            output.status.success(),
            "render process failed with {}: {stderr}",
            output.status
        );
        Ok(output.stdout)
    }
}
