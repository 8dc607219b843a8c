use super::models::ReportStatus;
use super::queries;
use super::queue::requeue_report;
use crate::db::Id;
use crate::error::ApiResult;
use crate::memberships::guards::require_manager;
use crate::state::AppState;

/// Queues a failed report again. Any other report is left unchanged, so a replay is harmless.
pub async fn resend_report(state: &AppState, user_id: Id, induction_id: Id) -> ApiResult<()> {
    let now = state.clock.now();
    state
        .db
        .write(move |connection| {
            let report = queries::get_report_of_induction(connection, induction_id)?;
            require_manager(connection, report.site_id, user_id)?;
            if report.status == ReportStatus::Failed {
                requeue_report(connection, report, now)?;
            }
            Ok(())
        })
        .await
}

pub async fn resend_failed_reports(state: &AppState, user_id: Id, site_id: Id) -> ApiResult<()> {
    let now = state.clock.now();
    state
        .db
        .write(move |connection| {
            require_manager(connection, site_id, user_id)?;
            for report in queries::list_failed_reports(connection, site_id)? {
                requeue_report(connection, report, now)?;
            }
            Ok(())
        })
        .await
}
