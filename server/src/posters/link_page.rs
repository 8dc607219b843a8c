use anyhow::Context;
use askama::Template;
use url::Url;

use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::sites::codes::{is_well_formed_code, normalize_code};

const MARK_SVG: &str = include_str!("../../../assets/mark.svg");

#[derive(Template)]
#[template(path = "site_link.html")]
struct LinkPage<'a> {
    code: &'a str,
    mark_svg: &'a str,
    app_store_url: Option<&'a Url>,
    play_store_url: Option<&'a Url>,
}

/// Never reads the database, so the page does not reveal whether a site has `code`.
pub fn render_link_page(config: &Config, code: &str) -> ApiResult<String> {
    let code = normalize_code(code);
    if !is_well_formed_code(&code) {
        return Err(ApiError::NotFound);
    }
    let page = LinkPage {
        code: &code,
        mark_svg: MARK_SVG,
        app_store_url: config.app_store_url.as_ref(),
        play_store_url: config.play_store_url.as_ref(),
    };
    Ok(page.render().context("cannot render site_link.html")?)
}
