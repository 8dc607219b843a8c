use jiff::tz::TimeZone;
use serde::Deserialize;
use utoipa::ToSchema;

use super::dto::SiteStatus;
use crate::accounts::contact::parse_email;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::limits::{
    MAX_ADDRESS_LENGTH, MAX_LICENCE_TYPES_PER_SITE, MAX_NAME_LENGTH, MAX_REASON_LENGTH,
    MAX_REASON_PRESETS_PER_SITE,
};
use crate::validation::{parse_distinct_lines, parse_line};

/// The fields of the site editor.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SiteDetails {
    pub name: String,
    pub address_text: String,
    /// An IANA name, such as `Australia/Sydney`.
    pub time_zone: String,
    pub report_email: String,
    pub required_licence_types: Vec<String>,
    pub reason_presets: Vec<String>,
}

impl SiteDetails {
    /// Returns the details normalised, or the error of the first invalid field.
    pub fn validate(&self) -> ApiResult<Self> {
        Ok(Self {
            name: parse_line("name", &self.name, MAX_NAME_LENGTH)?,
            address_text: parse_line("addressText", &self.address_text, MAX_ADDRESS_LENGTH)?,
            time_zone: parse_time_zone_name(&self.time_zone)?,
            report_email: parse_email("reportEmail", &self.report_email)?,
            required_licence_types: parse_distinct_lines(
                "requiredLicenceTypes",
                &self.required_licence_types,
                MAX_LICENCE_TYPES_PER_SITE,
                MAX_NAME_LENGTH,
            )?,
            reason_presets: parse_distinct_lines(
                "reasonPresets",
                &self.reason_presets,
                MAX_REASON_PRESETS_PER_SITE,
                MAX_REASON_LENGTH,
            )?,
        })
    }
}

fn parse_time_zone_name(name: &str) -> ApiResult<String> {
    TimeZone::get(name)
        .ok()
        .and_then(|time_zone| time_zone.iana_name().map(str::to_owned))
        .ok_or_else(|| ApiError::invalid_value("timeZone", "is not an IANA time zone name"))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateSiteRequest {
    pub id: Id,
    /// A site that the caller manages, whose notices and safety documents are copied.
    pub template_site_id: Option<Id>,
    #[serde(flatten)]
    pub details: SiteDetails,
}

#[derive(Deserialize, ToSchema)]
pub struct LookUpSiteRequest {
    pub code: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateSiteRequest {
    /// The `settings.editVersion` on which the edit is based.
    pub edit_version: i32,
    #[serde(flatten)]
    pub details: SiteDetails,
}

#[derive(Deserialize, ToSchema)]
pub struct SetSiteStatusRequest {
    pub status: SiteStatus,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangeSiteCodeRequest {
    /// The code to replace, so that a replay changes nothing.
    pub current_code: String,
}
