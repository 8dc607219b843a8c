use super::dto::{InductionListItem, InductionListParams, InductionPage, InductionSummary};
use super::queries::{self, InductionFilter};
use crate::cards::expiry::{ExpiryStatus, get_expiry_status};
use crate::db::Id;
use crate::error::ApiResult;
use crate::memberships::guards::require_manager;
use crate::memberships::models::InductionState;
use crate::pagination::truncate_page;
use crate::people::service::load_members;
use crate::search::SearchQuery;
use crate::sites::queries::get_site;
use crate::state::AppState;

const PAGE_SIZE: usize = 30;

pub async fn list_inductions(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    params: InductionListParams,
) -> ApiResult<InductionPage> {
    state
        .db
        .read(move |connection| {
            require_manager(connection, site_id, user_id)?;
            let filter = InductionFilter {
                site_id,
                status: params.status,
                search: SearchQuery::new(params.search.as_deref().unwrap_or_default()),
                cursor: params
                    .cursor
                    .map(|induction_id| {
                        queries::get_induction_of_site(connection, site_id, induction_id)
                    })
                    .transpose()?,
            };
            let mut rows = queries::list_inductions(connection, &filter, PAGE_SIZE + 1)?;
            Ok(InductionPage {
                next_cursor: truncate_page(&mut rows, PAGE_SIZE, |(induction, _)| induction.id),
                items: rows
                    .into_iter()
                    .map(|(induction, report)| InductionListItem::new(induction, report))
                    .collect(),
                failed_report_count: queries::count_failed_reports(connection, site_id)?,
            })
        })
        .await
}

pub async fn get_induction_summary(
    state: &AppState,
    user_id: Id,
    site_id: Id,
) -> ApiResult<InductionSummary> {
    let now = state.clock.now();
    state
        .db
        .read(move |connection| {
            require_manager(connection, site_id, user_id)?;
            let site = get_site(connection, site_id)?;
            let time_zone = site.load_time_zone()?;
            let mut members = load_members(connection, &site)?;
            members.retain(|member| !member.is_blocked);
            let count_cards = |status: ExpiryStatus| {
                members
                    .iter()
                    .flat_map(|member| &member.cards)
                    .filter(|card| get_expiry_status(card.expiry_date, now, &time_zone) == status)
                    .count()
            };
            Ok(InductionSummary {
                member_count: members.len(),
                inducted_count: members
                    .iter()
                    .filter(|member| member.induction_state == InductionState::Inducted)
                    .count(),
                failed_report_count: queries::count_failed_reports(connection, site_id)?,
                expiring_card_count: count_cards(ExpiryStatus::Expiring),
                expired_card_count: count_cards(ExpiryStatus::Expired),
            })
        })
        .await
}
