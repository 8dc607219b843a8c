use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use crate::clock::CalendarDate;

/// Displays as its file extension.
#[derive(Clone, Copy, Deserialize, ToSchema, strum::Display)]
#[serde(rename_all = "lowercase")]
#[strum(serialize_all = "lowercase")]
pub enum ExportFormat {
    Csv,
    Xlsx,
    Pdf,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ExportQuery {
    #[param(inline)]
    pub format: ExportFormat,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TimesheetRange {
    /// The first date, in each site's own time zone.
    pub start_date: CalendarDate,
    /// The last date, inclusive.
    pub end_date: CalendarDate,
}
