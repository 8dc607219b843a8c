use anyhow::anyhow;
use qrcode::QrCode;
use qrcode::render::svg;
use serde::Serialize;
use url::Url;

use crate::clock::format::format_date;
use crate::db::Id;
use crate::error::ApiResult;
use crate::memberships::guards::require_manager;
use crate::rendering::PdfRequest;
use crate::sites::queries::get_site;
use crate::state::AppState;

const TEMPLATE: &str = include_str!("../../templates/gate_poster.typ");

pub struct Poster {
    pub file_name: String,
    pub pdf: Vec<u8>,
}

#[derive(Serialize)]
#[serde(rename_all = "kebab-case")]
struct PosterData<'a> {
    site_name: &'a str,
    site_address: &'a str,
    code: &'a str,
    link: &'a str,
    qr_svg: String,
    printed_on: String,
}

pub async fn render_poster(state: &AppState, user_id: Id, site_id: Id) -> ApiResult<Poster> {
    let site = state
        .db
        .read(move |connection| {
            require_manager(connection, site_id, user_id)?;
            Ok(get_site(connection, site_id)?)
        })
        .await?;
    let link = build_site_link(&state.config.public_url, &site.code);
    let today = state.clock.now().to_zoned(&site.load_time_zone()?).date();
    let data = PosterData {
        site_name: &site.name,
        site_address: &site.address_text,
        code: &site.code,
        link: &link,
        qr_svg: render_qr_svg(&link)?,
        printed_on: format_date(today),
    };
    let request = PdfRequest::new(TEMPLATE, &data)?;
    Ok(Poster {
        file_name: format!("Gate poster - {}.pdf", site.name),
        pdf: state.renderer.write_pdf(request).await?,
    })
}

/// `Url::join` would drop the last segment of a `public_url` with a path prefix.
fn build_site_link(public_url: &Url, code: &str) -> String {
    format!("{}/s/{code}", public_url.as_str().trim_end_matches('/'))
}

/// The template leaves the quiet zone, so that the symbol's width is independent of the link.
fn render_qr_svg(link: &str) -> anyhow::Result<String> {
    let qr_code =
        QrCode::new(link).map_err(|error| anyhow!("cannot encode {link} as a QR code: {error}"))?;
    Ok(qr_code.render::<svg::Color>().quiet_zone(false).build())
}
