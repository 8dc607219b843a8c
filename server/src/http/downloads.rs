use actix_web::HttpResponse;
use actix_web::http::header::{
    Charset, ContentDisposition, ContentEncoding, DispositionParam, DispositionType, ExtendedValue,
};
use utoipa::ToSchema;

use crate::rendering::sanitize_file_name;

/// The bytes of a file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct BinaryBody(pub Vec<u8>);

/// Builds a `Content-Disposition` that carries `file_name` intact in any script.
pub fn build_attachment_header(file_name: &str) -> ContentDisposition {
    ContentDisposition {
        disposition: DispositionType::Attachment,
        parameters: vec![DispositionParam::FilenameExt(ExtendedValue {
            charset: Charset::Ext("UTF-8".to_owned()),
            language_tag: None,
            value: sanitize_file_name(file_name).into_bytes(),
        })],
    }
}

pub fn build_pdf_response(file_name: &str, pdf: Vec<u8>) -> HttpResponse {
    HttpResponse::Ok()
        .content_type("application/pdf")
        .insert_header(build_attachment_header(file_name))
        .insert_header(ContentEncoding::Identity)
        .body(pdf)
}
