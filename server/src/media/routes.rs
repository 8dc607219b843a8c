use actix_files::NamedFile;
use actix_multipart::Multipart;
use actix_web::http::header::ContentEncoding;
use actix_web::web::{Data, Json, Path, Query};
use actix_web::{get, post};
use anyhow::Context;
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::{UploadForm, UploadParams, UploadedMedia, build_media_url};
use super::service;
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::{BinaryBody, CurrentUser};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(upload_media).service(download_media);
}

/// Upload a PDF, JPEG or PNG of up to 25 MiB
#[utoipa::path(
    tag = "media",
    params(UploadParams),
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses((status = OK, body = UploadedMedia)),
)]
#[post("/media")]
async fn upload_media(
    state: Data<AppState>,
    user: CurrentUser,
    params: Query<UploadParams>,
    multipart: Multipart,
) -> ApiResult<Json<UploadedMedia>> {
    let id = params.id.unwrap_or_else(Id::generate_random);
    service::upload_media(&state, user.id, id, multipart).await?;
    Ok(Json(UploadedMedia {
        id,
        url: build_media_url(id),
    }))
}

/// Download a file, with support for `ETag` and `Range`
#[utoipa::path(
    tag = "media",
    params(("mediaId" = Id, Path)),
    responses(
        (status = OK, body = BinaryBody, content_type = "*/*"),
        (status = PARTIAL_CONTENT, body = BinaryBody, content_type = "*/*"),
        (status = NOT_MODIFIED),
    ),
)]
#[get("/media/{mediaId}")]
async fn download_media(
    state: Data<AppState>,
    user: CurrentUser,
    media_id: Path<Id>,
) -> ApiResult<NamedFile> {
    let mime_type = service::authorize_download(&state, user.id, *media_id).await?;
    let content_type = mime_type.to_string().parse().context("invalid MIME type")?;
    Ok(
        NamedFile::open(state.media_storage.get_file_path(*media_id))?
            .set_content_type(content_type)
            .set_content_encoding(ContentEncoding::Identity)
            .disable_content_disposition(),
    )
}
