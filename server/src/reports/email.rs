use askama::Template;
use lettre::message::header::ContentType;
use lettre::message::{Attachment, MultiPart, SinglePart};
use lettre::{Address, Message};

use super::content::ReportContent;
use super::pdf::render_report_pdf;
use crate::clock::format::format_date;
use crate::db::Id;
use crate::inductions::queries::get_induction;
use crate::state::AppState;

/// Most mail clients do not show SVG.
const MARK_PNG: &[u8] = include_bytes!("../../templates/mark.png");
/// Above this size only the PDF holds the photos, so that mail servers still accept the message.
const MAX_PDF_BYTES_WITH_INLINE_PHOTOS: usize = 3 * 1024 * 1024;

#[derive(Template)]
#[template(path = "induction_report.html")]
struct HtmlBody<'a> {
    report: &'a ReportContent,
    has_inline_photos: bool,
}

#[derive(Template)]
#[template(path = "induction_report.txt")]
struct TextBody<'a> {
    report: &'a ReportContent,
}

pub async fn build_report_email(
    state: &AppState,
    induction_id: Id,
    to_email: &str,
) -> anyhow::Result<Message> {
    let now = state.clock.now();
    let report = state
        .db
        .read(move |connection| {
            let induction = get_induction(connection, induction_id)?;
            ReportContent::load(connection, induction, "Tallygate".to_owned(), now)
        })
        .await?;
    let body = build_body(state, &report).await?;
    let date = format_date(report.completion_date);
    let host = state.config.public_url.host_str().unwrap_or("localhost");
    Ok(state
        .mailer
        .start_message()
        .to(to_email.parse::<Address>()?.into())
        .subject(format!(
            "Induction report: {}, {}, {date}",
            report.full_name, report.site_name
        ))
        // Every attempt has the same id, so that a mailbox can drop a duplicate sent after a crash.
        .message_id(Some(format!("<induction-{induction_id}@{host}>")))
        .multipart(body)?)
}

async fn build_body(state: &AppState, report: &ReportContent) -> anyhow::Result<MultiPart> {
    let pdf = render_report_pdf(state, report).await?;
    let has_inline_photos = pdf.bytes.len() <= MAX_PDF_BYTES_WITH_INLINE_PHOTOS;
    let html_part = build_html_part(
        state,
        HtmlBody {
            report,
            has_inline_photos,
        },
    )
    .await?;
    let text_part = SinglePart::plain(TextBody { report }.render()?);
    let pdf_part =
        Attachment::new(pdf.file_name).body(pdf.bytes, ContentType::parse("application/pdf")?);
    Ok(MultiPart::mixed()
        .multipart(
            MultiPart::alternative()
                .singlepart(text_part)
                .multipart(html_part),
        )
        .singlepart(pdf_part))
}

async fn build_html_part(state: &AppState, body: HtmlBody<'_>) -> anyhow::Result<MultiPart> {
    let mut part = MultiPart::related()
        .singlepart(SinglePart::html(body.render()?))
        .singlepart(build_inline_image("mark".to_owned(), MARK_PNG.to_vec())?);
    if body.has_inline_photos {
        for media_id in body.report.list_media_ids() {
            let bytes = tokio::fs::read(state.media_storage.get_file_path(media_id)).await?;
            part = part.singlepart(build_inline_image(media_id.to_string(), bytes)?);
        }
    }
    Ok(part)
}

fn build_inline_image(content_id: String, bytes: Vec<u8>) -> anyhow::Result<SinglePart> {
    let content_type = ContentType::parse(image::guess_format(&bytes)?.to_mime_type())?;
    Ok(Attachment::new_inline(content_id).body(bytes, content_type))
}
