use std::collections::BTreeSet;

use diesel::SqliteConnection;
use jiff::tz::TimeZone;

use super::dto::TimesheetRange;
use super::labels::{format_date_range, get_status_filter_label};
use crate::accounts::models::UserRow;
use crate::accounts::queries::get_user;
use crate::clock::UtcInstant;
use crate::clock::format::format_date_time;
use crate::db::Id;
use crate::error::ApiResult;
use crate::history::dto::{HistoryFilter, HistorySummary};
use crate::history::selection::Selection;

pub const BREAKS_NOTE: &str = "Breaks are not deducted";

pub enum ExportSubject {
    Register(HistoryFilter),
    Timesheet(TimesheetRange),
}

/// The records of an export, and the text that lets its file be read without the app.
pub struct Export {
    pub selection: Selection,
    pub is_timesheet: bool,
    pub author: UserRow,
}

impl Export {
    pub fn load(
        connection: &mut SqliteConnection,
        user_id: Id,
        subject: ExportSubject,
        now: UtcInstant,
    ) -> ApiResult<Self> {
        Ok(Self {
            is_timesheet: matches!(subject, ExportSubject::Timesheet(_)),
            selection: match subject {
                ExportSubject::Register(filter) => {
                    Selection::for_manager(connection, user_id, filter, now)?
                }
                ExportSubject::Timesheet(range) => Selection::for_worker(
                    connection,
                    user_id,
                    range.start_date,
                    range.end_date,
                    now,
                )?,
            },
            author: get_user(connection, user_id)?,
        })
    }

    pub fn title(&self) -> &'static str {
        if self.is_timesheet {
            "Timesheet"
        } else {
            "Attendance register"
        }
    }

    /// Returns the name of the worker, site or sites that the export covers, and a line of detail.
    pub fn describe_scope(&self) -> (String, String) {
        match self.selection.sites.as_slice() {
            _ if self.is_timesheet => (self.author.full_name.clone(), self.author.company.clone()),
            [site] => (site.row.name.clone(), site.row.address_text.clone()),
            sites => (
                format!("{} sites", sites.len()),
                format!("All sites managed by {}", self.author.full_name),
            ),
        }
    }

    pub fn describe_dates(&self) -> String {
        let filter = &self.selection.filter;
        format_date_range(filter.start_date.0, filter.end_date.0)
    }

    /// A person's name comes from `summary`, so that a user id reveals nobody outside the sites.
    pub fn describe_filters(&self, summary: &HistorySummary) -> String {
        if self.is_timesheet {
            return BREAKS_NOTE.to_owned();
        }
        let filter = &self.selection.filter;
        let member_name = summary
            .people
            .first()
            .map_or("no visits", |person| &person.full_name);
        let values_by_label = [
            ("Person", filter.user_id.map(|_| member_name)),
            ("Visitor", filter.visitor_name.as_deref()),
            ("Company", filter.company.as_deref()),
            ("Status", filter.status.map(get_status_filter_label)),
            ("Search", filter.search.as_deref()),
        ];
        let descriptions: Vec<String> = values_by_label
            .into_iter()
            .filter_map(|(label, value)| Some(format!("{label}: {}", value?)))
            .collect();
        if descriptions.is_empty() {
            return "All people, companies and statuses".to_owned();
        }
        descriptions.join(" · ")
    }

    pub fn has_multiple_time_zones(&self) -> bool {
        self.list_time_zone_names().len() > 1
    }

    pub fn describe_time_zones(&self) -> String {
        match self.list_time_zone_names().as_slice() {
            [] => "UTC".to_owned(),
            [name] => (*name).to_owned(),
            names => format!("each site’s own zone ({})", names.join(", ")),
        }
    }

    pub fn describe_generation_time(&self) -> String {
        let Some(site) = self.selection.sites.first() else {
            return format_date_time(&self.selection.now.to_zoned(&TimeZone::UTC));
        };
        let time = format_date_time(&self.selection.now.to_zoned(&site.time_zone));
        if self.has_multiple_time_zones() {
            return format!("{time} ({})", site.row.time_zone);
        }
        time
    }

    pub fn build_file_stem(&self) -> String {
        let (scope, _) = self.describe_scope();
        format!("{} - {scope} - {}", self.title(), self.describe_dates())
    }

    fn list_time_zone_names(&self) -> Vec<&str> {
        let sites = self.selection.sites.iter();
        let names: BTreeSet<&str> = sites.map(|site| site.row.time_zone.as_str()).collect();
        names.into_iter().collect()
    }
}
