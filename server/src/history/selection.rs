//! The records that a filter selects. Pages, totals and exports all read them from here.

use std::ops::Range;

use diesel::{QueryResult, SqliteConnection};

use super::dto::HistoryFilter;
use super::queries::{self, SortOrder};
use super::record::{Record, SelectedSite};
use crate::attendance::models::AttendanceRow;
use crate::clock::{CalendarDate, UtcInstant};
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_REASON_LENGTH;
use crate::memberships::guards::require_manager;
use crate::search::SearchQuery;
use crate::sites::models::SiteRow;
use crate::sites::queries::get_site;
use crate::validation::parse_optional_line;

pub struct Selection {
    pub sites: Vec<SelectedSite>,
    pub filter: HistoryFilter,
    pub now: UtcInstant,
    search_query: SearchQuery,
}

impl Selection {
    /// Selects from the site of `filter`, or without one from every site that the user manages.
    pub fn for_manager(
        connection: &mut SqliteConnection,
        manager_id: Id,
        filter: HistoryFilter,
        now: UtcInstant,
    ) -> ApiResult<Self> {
        let sites = match filter.site_id {
            Some(site_id) => {
                require_manager(connection, site_id, manager_id)?;
                vec![get_site(connection, site_id)?]
            }
            None => queries::list_joined_sites(connection, manager_id)?
                .into_iter()
                .filter_map(|(site, membership)| membership.is_manager().then_some(site))
                .collect(),
        };
        Self::new(sites, filter, now)
    }

    /// Selects the user's own records at every site.
    pub fn for_worker(
        connection: &mut SqliteConnection,
        user_id: Id,
        start_date: CalendarDate,
        end_date: CalendarDate,
        now: UtcInstant,
    ) -> ApiResult<Self> {
        let filter = HistoryFilter {
            site_id: None,
            start_date,
            end_date,
            user_id: Some(user_id),
            visitor_name: None,
            company: None,
            status: None,
            search: None,
        };
        let sites = queries::list_joined_sites(connection, user_id)?;
        Self::new(
            sites.into_iter().map(|(site, _)| site).collect(),
            filter,
            now,
        )
    }

    fn new(sites: Vec<SiteRow>, mut filter: HistoryFilter, now: UtcInstant) -> ApiResult<Self> {
        if filter.end_date < filter.start_date {
            return Err(ApiError::invalid_value("endDate", "is before startDate"));
        }
        filter.search = parse_optional_line("search", filter.search.as_deref(), MAX_REASON_LENGTH)?;
        let sites = sites
            .into_iter()
            .map(|site| SelectedSite::new(site, filter.start_date, filter.end_date))
            .collect::<anyhow::Result<_>>()?;
        Ok(Self {
            sites,
            search_query: SearchQuery::new(filter.search.as_deref().unwrap_or_default()),
            filter,
            now,
        })
    }

    /// Streams the records of every site, oldest first.
    pub fn iterate_records<'a>(
        &'a self,
        connection: &mut SqliteConnection,
    ) -> QueryResult<impl Iterator<Item = QueryResult<Record<'a>>>> {
        let site_ids = self.sites.iter().map(|site| site.row.id).collect();
        let arrival_range = self
            .sites
            .iter()
            .map(SelectedSite::arrival_range)
            .reduce(|first, second| first.start.min(second.start)..first.end.max(second.end))
            .unwrap_or(self.now..self.now);
        self.iterate_matches(connection, site_ids, arrival_range, SortOrder::OldestFirst)
    }

    /// Streams the records of `site` that arrived before `end`, newest first and in index order.
    pub(super) fn iterate_site_records<'a>(
        &'a self,
        connection: &mut SqliteConnection,
        site: &SelectedSite,
        end: UtcInstant,
    ) -> QueryResult<impl Iterator<Item = QueryResult<Record<'a>>>> {
        let arrival_range = site.arrival_range().start..end.min(site.range.end);
        self.iterate_matches(
            connection,
            vec![site.row.id],
            arrival_range,
            SortOrder::NewestFirst,
        )
    }

    fn iterate_matches<'a>(
        &'a self,
        connection: &mut SqliteConnection,
        site_ids: Vec<Id>,
        arrival_range: Range<UtcInstant>,
        order: SortOrder,
    ) -> QueryResult<impl Iterator<Item = QueryResult<Record<'a>>>> {
        let rows =
            queries::iterate_attendance(connection, site_ids, arrival_range, &self.filter, order)?;
        Ok(rows.filter_map(|row| row.map(|row| self.match_row(row)).transpose()))
    }

    fn match_row(&self, row: AttendanceRow) -> Option<Record<'_>> {
        let site = self.sites.iter().find(|site| site.row.id == row.site_id)?;
        let fields = [&row.full_name, &row.company, &row.trade, &row.reason].map(String::as_str);
        let is_match =
            site.overlaps_range(&row, self.now) && self.search_query.matches_fields(&fields);
        is_match.then(|| Record::new(row, site))
    }
}
