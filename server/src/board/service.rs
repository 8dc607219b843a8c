use anyhow::Context;

use super::dto::{Board, BoardEntry};
use super::queries;
use crate::db::Id;
use crate::error::ApiResult;
use crate::memberships::guards::require_manager;
use crate::memberships::models::InductionState;
use crate::sites::queries::get_site;
use crate::state::AppState;

pub async fn get_board(state: &AppState, user_id: Id, site_id: Id) -> ApiResult<Board> {
    let now = state.clock.now();
    state
        .db
        .read(move |connection| {
            require_manager(connection, site_id, user_id)?;
            let time_zone = get_site(connection, site_id)?.load_time_zone()?;
            let midnight = now
                .to_zoned(&time_zone)
                .start_of_day()
                .context("the current date has no start")?;
            let entries = queries::list_open_attendance(connection, site_id)?
                .into_iter()
                .map(|(row, induction_state, member_mobile)| BoardEntry {
                    attendance_id: row.id,
                    user_id: row.user_id,
                    full_name: row.full_name,
                    company: row.company,
                    trade: row.trade,
                    mobile: member_mobile.or(row.visitor_mobile),
                    reason: row.reason,
                    arrived_at: row.arrived_at,
                    effective_arrived_at: row.effective_arrived_at,
                    induction_state: induction_state.unwrap_or(InductionState::NotInducted),
                })
                .collect();
            Ok(Board {
                generated_at: now,
                today_attendance_count: queries::count_arrivals_since(
                    connection,
                    site_id,
                    midnight.timestamp().into(),
                )?,
                entries,
            })
        })
        .await
}
