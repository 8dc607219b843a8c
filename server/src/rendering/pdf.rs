use std::collections::BTreeMap;
use std::path::PathBuf;

use anyhow::{Context, anyhow};
use serde::{Deserialize, Serialize};
use typst::foundations::dict;
use typst::text::FontInfo;
use typst_as_lib::TypstEngine;
use typst_as_lib::typst_kit_options::TypstKitFontOptions;
use typst_layout::PagedDocument;
use typst_pdf::PdfOptions;

const LAYOUT_TEMPLATE: &str = include_str!("../../templates/layout.typ");
const MARK_SVG: &[u8] = include_bytes!("../../../assets/mark.svg");
const FONTS: [&[u8]; 3] = [
    include_bytes!("../../../assets/fonts/NotoSans-Regular.ttf"),
    include_bytes!("../../../assets/fonts/NotoSans-SemiBold.ttf"),
    include_bytes!("../../../assets/fonts/NotoSans-Bold.ttf"),
];

/// A typst template and its data. The data never enters the source, so users' text stays text.
#[derive(Serialize, Deserialize)]
pub struct PdfRequest {
    template: String,
    data_json: String,
    image_paths_by_name: BTreeMap<String, PathBuf>,
}

impl PdfRequest {
    /// `template` reads `data` by importing it from `layout.typ`.
    pub fn new(template: &'static str, data: &impl Serialize) -> anyhow::Result<Self> {
        Ok(Self {
            template: template.to_owned(),
            data_json: serde_json::to_string(data)?,
            image_paths_by_name: BTreeMap::new(),
        })
    }

    /// Makes the file at `path` available to the template as `image(name)`.
    pub fn add_image(&mut self, name: String, path: PathBuf) {
        self.image_paths_by_name.insert(name, path);
    }
}

pub fn write_pdf(request: PdfRequest) -> anyhow::Result<Vec<u8>> {
    let mut images = vec![("mark.svg", MARK_SVG.to_vec())];
    for (name, path) in &request.image_paths_by_name {
        let bytes =
            std::fs::read(path).with_context(|| format!("cannot read {}", path.display()))?;
        images.push((name, bytes));
    }
    // The search reads every installed font, so it runs only for a script that Noto Sans lacks.
    let needs_system_fonts = !is_covered_by_bundled_font(&request.data_json)?;
    let font_options = TypstKitFontOptions::new().include_system_fonts(needs_system_fonts);
    let document: PagedDocument = TypstEngine::builder()
        .main_file(request.template)
        .with_static_source_file_resolver([("layout.typ", LAYOUT_TEMPLATE)])
        .with_static_file_resolver(images)
        .fonts(FONTS)
        .search_fonts_with(font_options)
        .build()
        .compile_with_input(dict! { "data" => request.data_json })
        .output?;
    // Tags make a register of 10,000 rows 19 times larger.
    let options = PdfOptions {
        tagged: false,
        ..PdfOptions::default()
    };
    typst_pdf::pdf(&document, &options)
        .map_err(|errors| anyhow!("cannot write the PDF: {errors:?}"))
}

fn is_covered_by_bundled_font(text: &str) -> anyhow::Result<bool> {
    let font = FontInfo::new(FONTS[0], 0).context("the bundled font is invalid")?;
    Ok(text
        .chars()
        .all(|character| font.coverage.contains(character.into())))
}
