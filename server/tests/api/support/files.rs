use std::io::Cursor;

use image::{ImageFormat, Rgb, RgbImage};
use reqwest::multipart::{Form, Part};

use super::*;

pub fn build_image(width: u32, height: u32, format: ImageFormat) -> Vec<u8> {
    let mut output = Cursor::new(Vec::new());
    RgbImage::from_pixel(width, height, Rgb([40, 80, 125]))
        .write_to(&mut output, format)
        .unwrap();
    output.into_inner()
}

pub fn build_jpeg() -> Vec<u8> {
    build_image(64, 40, ImageFormat::Jpeg)
}

/// Inserts `payload` as the segment in which a JPEG carries its EXIF data.
pub fn insert_app1_segment(jpeg: &[u8], payload: &[u8]) -> Vec<u8> {
    let (start_marker, segments) = jpeg.split_at(2);
    let length = (payload.len() as u16 + 2).to_be_bytes();
    [start_marker, &[0xFF, 0xE1], &length, payload, segments].concat()
}

/// A valid PDF of one empty A4 page.
pub fn build_pdf() -> Vec<u8> {
    let objects = [
        "<< /Type /Catalog /Pages 2 0 R >>",
        "<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        "<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] >>",
    ];
    let mut body = String::from("%PDF-1.7\n");
    let mut xref = String::from("xref\n0 4\n0000000000 65535 f \n");
    for (index, object) in objects.iter().enumerate() {
        xref += &format!("{:010} 00000 n \n", body.len());
        body += &format!("{} 0 obj\n{object}\nendobj\n", index + 1);
    }
    let xref_offset = body.len();
    format!("{body}{xref}trailer\n<< /Size 4 /Root 1 0 R >>\nstartxref\n{xref_offset}\n%%EOF\n")
        .into_bytes()
}

impl TestUser {
    pub async fn upload_file(&self, media_id: Id, content: Vec<u8>) -> TestResponse {
        let form = Form::new().part("file", Part::bytes(content).file_name("upload.pdf"));
        let request = self
            .build_request(Method::POST, &format!("/media?id={media_id}"))
            .await;
        TestResponse::receive(request.multipart(form)).await
    }

    /// Uploads `content` as unattached media and returns its id.
    pub async fn create_media(&self, content: Vec<u8>) -> Id {
        let media_id = Id::generate_random();
        self.upload_file(media_id, content).await.expect_success();
        media_id
    }

    pub async fn download_media(&self, media_id: Id) -> TestResponse {
        self.get(&format!("/media/{media_id}")).await
    }
}
