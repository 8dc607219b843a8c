use std::path::Path;

use anyhow::{Context, anyhow};
use hayro::hayro_interpret::InterpreterSettings;
use hayro::hayro_syntax::Pdf;
use hayro::vello_cpu::color::palette::css::WHITE;
use hayro::{PixmapSettings, RenderCache, RenderSettings};
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, Rgba, RgbaImage, imageops};

use crate::media::models::MimeType;

const MAX_EDGE_PIXELS: u32 = 640;
const JPEG_QUALITY: u8 = 82;
/// hayro widens every line to one pixel, which blackens a dense drawing at the final size.
const PDF_OVERSAMPLING_FACTOR: u32 = 2;

/// Returns a JPEG of the image at `path`, or of the first page of the PDF.
pub fn render_thumbnail(path: &Path, mime_type: MimeType) -> anyhow::Result<Vec<u8>> {
    let bytes = std::fs::read(path)?;
    let mut image = match mime_type {
        MimeType::Pdf => render_first_page(bytes)?,
        MimeType::Jpeg | MimeType::Png => image::load_from_memory(&bytes)?,
    };
    if image.width().max(image.height()) > MAX_EDGE_PIXELS {
        image = image.thumbnail(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS);
    }
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY).encode_image(&flatten_alpha(image))?;
    Ok(jpeg)
}

fn render_first_page(bytes: Vec<u8>) -> anyhow::Result<DynamicImage> {
    let pdf = Pdf::new(bytes).map_err(|error| anyhow!("cannot parse the PDF: {error:?}"))?;
    let page = pdf.pages().first().context("the PDF has no pages")?;
    let (width, height) = page.render_dimensions();
    let scale = (MAX_EDGE_PIXELS * PDF_OVERSAMPLING_FACTOR) as f32 / width.max(height);
    let pixmap = hayro::render(
        page,
        &RenderCache::new(),
        &InterpreterSettings::default(),
        &RenderSettings::default(),
        &PixmapSettings {
            x_scale: scale,
            y_scale: scale,
            bg_color: WHITE,
        },
    );
    let pixels = pixmap.data_as_u8_slice().to_vec();
    RgbaImage::from_raw(pixmap.width().into(), pixmap.height().into(), pixels)
        .map(DynamicImage::from)
        .context("the pixmap's size does not match its data")
}

/// JPEG has no alpha channel, and a transparent background would otherwise turn black.
fn flatten_alpha(image: DynamicImage) -> RgbaImage {
    let mut background = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    imageops::overlay(&mut background, &image.into_rgba8(), 0, 0);
    background
}
