use std::collections::HashMap;

use diesel::{QueryResult, SqliteConnection};
use jiff::tz::TimeZone;

use super::dto::{Board, BoardEntry, ExpiredCards};
use super::queries::{self, BoardRow};
use crate::cards::expiry::{ExpiryStatus, get_expiry_status};
use crate::cards::queries::list_current_cards;
use crate::clock::{CalendarDate, UtcInstant};
use crate::db::Id;
use crate::error::ApiResult;
use crate::memberships::guards::require_manager;
use crate::reminders::queries::load_latest_sms_statuses;
use crate::sites::queries::get_site;
use crate::state::AppState;

pub async fn get_board(state: &AppState, user_id: Id, site_id: Id) -> ApiResult<Board> {
    let now = state.clock.now();
    state
        .db
        .read(move |connection| {
            require_manager(connection, site_id, user_id)?;
            let time_zone = get_site(connection, site_id)?.load_time_zone()?;
            let today =
                CalendarDate(now.to_zoned(&time_zone).date()).to_instant_range(&time_zone)?;
            Ok(Board {
                generated_at: now,
                today_attendance_count: queries::count_arrivals(connection, site_id, today)?,
                entries: list_entries(connection, site_id, now, &time_zone)?,
            })
        })
        .await
}

fn list_entries(
    connection: &mut SqliteConnection,
    site_id: Id,
    now: UtcInstant,
    time_zone: &TimeZone,
) -> QueryResult<Vec<BoardEntry>> {
    let rows = queries::list_board_rows(connection, site_id)?;
    let expired_cards_by_membership = load_expired_cards(connection, &rows, now, time_zone)?;
    let sms_statuses_by_attendance = load_latest_sms_statuses(connection, site_id)?;
    let entries = rows.into_iter().map(|row| {
        let expired_cards = row
            .membership_id
            .and_then(|id| expired_cards_by_membership.get(&id).copied());
        let sms_status = sms_statuses_by_attendance.get(&row.attendance.id).copied();
        BoardEntry::new(row, expired_cards.unwrap_or_default(), sms_status)
    });
    Ok(entries.collect())
}

fn load_expired_cards(
    connection: &mut SqliteConnection,
    rows: &[BoardRow],
    now: UtcInstant,
    time_zone: &TimeZone,
) -> QueryResult<HashMap<Id, ExpiredCards>> {
    let membership_ids: Vec<Id> = rows.iter().filter_map(|row| row.membership_id).collect();
    let mut expired_cards_by_membership: HashMap<Id, ExpiredCards> = HashMap::new();
    for card in list_current_cards(connection, &membership_ids)? {
        if get_expiry_status(card.expiry_date, now, time_zone) != ExpiryStatus::Expired {
            continue;
        }
        let expired_cards = expired_cards_by_membership
            .entry(card.membership_id)
            .or_default();
        match card.licence_type {
            Some(_) => expired_cards.licence_count += 1,
            None => expired_cards.has_safety_card = true,
        }
    }
    Ok(expired_cards_by_membership)
}
