use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::db::Id;
use crate::http::BinaryBody;

#[derive(Deserialize, IntoParams)]
pub struct UploadParams {
    /// A random UUID from the client, which makes the upload repeatable. It may name a reserved row.
    pub id: Option<Id>,
}

#[derive(ToSchema)]
pub struct UploadForm {
    pub file: BinaryBody,
}

#[derive(Serialize, ToSchema)]
pub struct UploadedMedia {
    pub id: Id,
    pub url: String,
}

/// The path, relative to the server's address, from which the file is downloaded.
pub fn build_media_url(media_id: Id) -> String {
    format!("/media/{media_id}")
}
