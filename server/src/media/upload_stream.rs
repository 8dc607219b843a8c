use std::time::Duration;

use actix_multipart::{Multipart, MultipartError};
use futures_util::{Stream, TryStreamExt};
use tempfile::TempPath;
use tokio::io::AsyncWriteExt;

use super::storage::{MediaStorage, sync_file_exclusively};
use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_FILE_BYTES;

const STALL_TIMEOUT: Duration = Duration::from_secs(15);
const SYNC_INTERVAL_BYTES: usize = 1024 * 1024;

/// Streams the multipart field `file` into a temporary file, which is removed when dropped.
pub async fn receive_file(storage: &MediaStorage, mut multipart: Multipart) -> ApiResult<TempPath> {
    let mut field = read_next_item(&mut multipart)
        .await?
        .filter(|field| field.name() == Some("file"))
        .ok_or_else(|| ApiError::Required {
            field: "file".to_owned(),
        })?;

    let (file, path) = storage.create_temporary_file()?.into_parts();
    let mut file = tokio::fs::File::from_std(file);
    let mut received_bytes = 0;
    let mut synced_bytes = 0;
    while let Some(chunk) = read_next_item(&mut field).await? {
        received_bytes += chunk.len();
        if received_bytes > MAX_FILE_BYTES {
            return Err(ApiError::FileTooLarge);
        }
        file.write_all(&chunk).await?;
        if received_bytes - synced_bytes >= SYNC_INTERVAL_BYTES {
            sync_file_exclusively(&file).await?;
            synced_bytes = received_bytes;
        }
    }
    if received_bytes == 0 {
        return Err(ApiError::FileEmpty);
    }
    file.flush().await?;
    Ok(path)
}

async fn read_next_item<T>(
    stream: &mut (impl Stream<Item = Result<T, MultipartError>> + Unpin),
) -> ApiResult<Option<T>> {
    tokio::time::timeout(STALL_TIMEOUT, stream.try_next())
        .await
        .map_err(|_| ApiError::RequestTimeout)?
        .map_err(|error| ApiError::MalformedRequest(error.to_string()))
}
