use std::cmp::Reverse;

use diesel::{QueryResult, SqliteConnection};

use super::cursor::Cursor;
use super::dto::{HistoryFilter, HistoryItem, HistoryPage, HistorySummary};
use super::record::{Record, SelectedSite};
use super::selection::Selection;
use super::totals::SummaryBuilder;
use crate::attendance::dto::Attendance;
use crate::db::Id;
use crate::error::ApiResult;
use crate::pagination::truncate_page;
use crate::state::AppState;

const PAGE_SIZE: usize = 50;

pub async fn list_history(
    state: &AppState,
    manager_id: Id,
    filter: HistoryFilter,
    cursor: Option<&str>,
) -> ApiResult<HistoryPage> {
    let now = state.clock.now();
    let cursor = cursor.map(Cursor::parse).transpose()?;
    state
        .db
        .read(move |connection| {
            let selection = Selection::for_manager(connection, manager_id, filter, now)?;
            // One query over several sites would sort the whole range, so each site is read apart.
            let mut records = Vec::new();
            for site in &selection.sites {
                records.extend(load_site_page(connection, &selection, site, cursor)?);
            }
            Ok(build_page(records))
        })
        .await
}

pub async fn summarize_history(
    state: &AppState,
    manager_id: Id,
    filter: HistoryFilter,
) -> ApiResult<HistorySummary> {
    let now = state.clock.now();
    state
        .db
        .read(move |connection| {
            let selection = Selection::for_manager(connection, manager_id, filter, now)?;
            let mut builder = SummaryBuilder::default();
            for site in &selection.sites {
                for record in selection.iterate_site_records(connection, site, site.range.end)? {
                    builder.add_record(&record?);
                }
            }
            Ok(builder.into_summary())
        })
        .await
}

/// Loads one record more than a page holds, which shows whether another page follows.
fn load_site_page<'a>(
    connection: &mut SqliteConnection,
    selection: &'a Selection,
    site: &SelectedSite,
    cursor: Option<Cursor>,
) -> QueryResult<Vec<Record<'a>>> {
    let end = cursor.map_or(site.range.end, |cursor| cursor.get_arrival_bound(site));
    let mut records = Vec::new();
    for record in selection.iterate_site_records(connection, site, end)? {
        let record = record?;
        if cursor.is_none_or(|cursor| Cursor::from_record(&record) < cursor) {
            records.push(record);
        }
        if records.len() > PAGE_SIZE {
            break;
        }
    }
    Ok(records)
}

fn build_page(mut records: Vec<Record>) -> HistoryPage {
    records.sort_by_key(|record| Reverse(Cursor::from_record(record)));
    let next_cursor = truncate_page(&mut records, PAGE_SIZE, Cursor::from_record);
    HistoryPage {
        next_cursor: next_cursor.map(|cursor| cursor.to_string()),
        items: records.into_iter().map(build_item).collect(),
    }
}

fn build_item(record: Record) -> HistoryItem {
    HistoryItem {
        arrival_date: record.arrival_date,
        began_before_range: record.began_before_range(),
        attendance: Attendance::new(record.row, &record.site.row),
    }
}
