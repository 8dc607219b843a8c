use std::io::{self, Cursor};
use std::path::Path;

use hayro::hayro_syntax::{LoadPdfError, Pdf};
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader};
use serde::{Deserialize, Serialize};

use crate::error::ApiError;
use crate::limits::MAX_IMAGE_PIXELS;
use crate::media::models::MimeType;

const PHOTO_MAX_EDGE_PIXELS: u32 = 1600;
const PHOTO_JPEG_QUALITY: u8 = 80;
const DOCUMENT_JPEG_QUALITY: u8 = 92;
/// How far from the start or the end of a PDF its markers may be.
const PDF_MARKER_RANGE_BYTES: usize = 1024;
const JPEG_START_OF_SCAN: u8 = 0xDA;
const JPEG_END_OF_IMAGE: &[u8] = &[0xFF, 0xD9];

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize)]
pub enum UploadPurpose {
    /// A card photo or a signature: an image, reduced to the photo size.
    Photo,
    /// A PDF, or an image at its full size.
    Document,
}

#[derive(Serialize, Deserialize)]
pub struct PreparedFile {
    pub mime_type: MimeType,
    pub size_bytes: i64,
    pub page_count: i32,
}

#[derive(Serialize, Deserialize)]
pub enum FileRefusal {
    UnsupportedType,
    Damaged,
    PasswordProtected,
    TooManyPixels,
}

/// The outer `Result` is a failure of the server; the inner one is a fault of the file.
pub fn prepare_upload(
    path: &Path,
    purpose: UploadPurpose,
) -> io::Result<Result<PreparedFile, FileRefusal>> {
    let bytes = std::fs::read(path)?;
    let (format, mime_type) = match image::guess_format(&bytes) {
        Ok(ImageFormat::Jpeg) => (ImageFormat::Jpeg, MimeType::Jpeg),
        Ok(ImageFormat::Png) => (ImageFormat::Png, MimeType::Png),
        _ if purpose == UploadPurpose::Document => return Ok(inspect_pdf(bytes)),
        _ => return Ok(Err(FileRefusal::UnsupportedType)),
    };
    match normalize_image(&bytes, format, purpose) {
        Ok(normalized_bytes) => {
            std::fs::write(path, &normalized_bytes)?;
            Ok(Ok(PreparedFile {
                mime_type,
                size_bytes: normalized_bytes.len() as i64,
                page_count: 1,
            }))
        }
        Err(refusal) => Ok(Err(refusal)),
    }
}

fn inspect_pdf(bytes: Vec<u8>) -> Result<PreparedFile, FileRefusal> {
    let size_bytes = bytes.len();
    if !contains_marker(&bytes[..size_bytes.min(PDF_MARKER_RANGE_BYTES)], b"%PDF-") {
        return Err(FileRefusal::UnsupportedType);
    }
    // hayro opens some truncated files without an error, with their text or markups missing.
    if !contains_marker(
        &bytes[size_bytes.saturating_sub(PDF_MARKER_RANGE_BYTES)..],
        b"%%EOF",
    ) {
        return Err(FileRefusal::Damaged);
    }
    match Pdf::new(bytes).map(|pdf| pdf.pages().len()) {
        Err(LoadPdfError::Decryption(_)) => Err(FileRefusal::PasswordProtected),
        Err(LoadPdfError::Invalid) | Ok(0) => Err(FileRefusal::Damaged),
        Ok(page_count) => Ok(PreparedFile {
            mime_type: MimeType::Pdf,
            size_bytes: size_bytes as i64,
            page_count: page_count as i32,
        }),
    }
}

fn contains_marker(bytes: &[u8], marker: &[u8]) -> bool {
    bytes.windows(marker.len()).any(|window| window == marker)
}

/// Encodes the pixels again, which applies the EXIF orientation and drops all metadata.
fn normalize_image(
    bytes: &[u8],
    format: ImageFormat,
    purpose: UploadPurpose,
) -> Result<Vec<u8>, FileRefusal> {
    let mut image = decode_upright_image(bytes, format)?;
    if purpose == UploadPurpose::Photo && image.width().max(image.height()) > PHOTO_MAX_EDGE_PIXELS
    {
        image = image.thumbnail(PHOTO_MAX_EDGE_PIXELS, PHOTO_MAX_EDGE_PIXELS);
    }
    let jpeg_quality = match purpose {
        UploadPurpose::Photo => PHOTO_JPEG_QUALITY,
        UploadPurpose::Document => DOCUMENT_JPEG_QUALITY,
    };
    let mut output = Cursor::new(Vec::new());
    match format {
        ImageFormat::Jpeg => {
            image.write_with_encoder(JpegEncoder::new_with_quality(&mut output, jpeg_quality))?
        }
        _ => image.write_to(&mut output, format)?,
    }
    Ok(output.into_inner())
}

fn decode_upright_image(bytes: &[u8], format: ImageFormat) -> Result<DynamicImage, FileRefusal> {
    // The decoder fills the missing part of a truncated JPEG with grey, and reports no error.
    if format == ImageFormat::Jpeg && !has_jpeg_end_marker(bytes) {
        return Err(FileRefusal::Damaged);
    }
    let mut decoder = ImageReader::with_format(Cursor::new(bytes), format).into_decoder()?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_IMAGE_PIXELS {
        return Err(FileRefusal::TooManyPixels);
    }
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    image.apply_orientation(orientation);
    Ok(image)
}

/// Searches only after the header segments, where an embedded preview has an end marker of its own.
fn has_jpeg_end_marker(jpeg: &[u8]) -> bool {
    let mut remaining = &jpeg[2..];
    while let [0xFF, marker, length_high, length_low, ..] = *remaining {
        let skipped_bytes = match marker {
            JPEG_START_OF_SCAN => break,
            // Any number of fill bytes may precede a marker.
            0xFF => 1,
            _ => 2 + usize::from(u16::from_be_bytes([length_high, length_low])),
        };
        remaining = remaining.get(skipped_bytes..).unwrap_or_default();
    }
    contains_marker(remaining, JPEG_END_OF_IMAGE)
}

impl From<ImageError> for FileRefusal {
    fn from(error: ImageError) -> Self {
        match error {
            ImageError::Limits(_) => Self::TooManyPixels,
            _ => Self::Damaged,
        }
    }
}

impl From<FileRefusal> for ApiError {
    fn from(refusal: FileRefusal) -> Self {
        match refusal {
            FileRefusal::UnsupportedType => Self::FileTypeUnsupported,
            FileRefusal::Damaged => Self::FileDamaged,
            FileRefusal::PasswordProtected => Self::FilePasswordProtected,
            FileRefusal::TooManyPixels => Self::ImageTooLarge,
        }
    }
}
