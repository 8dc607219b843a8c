//! Background jobs. Each job is a function that runs one pass, so tests call it directly.

use std::time::Duration;

use actix_web::web::Data;

use crate::accounts::service::purge_expired_credentials;
use crate::attendance::auto_close::close_overdue_attendance;
use crate::documents::thumbnails::render_pending_thumbnails;
use crate::error::ApiResult;
use crate::http::client_limit::purge_idle_clients;
use crate::media::service::purge_unattached_media;
use crate::reports::delivery::start_due_deliveries;
use crate::retention::service::{purge_expired_records, purge_orphaned_files};
use crate::state::AppState;

const SECOND: Duration = Duration::from_secs(1);
const MINUTE: Duration = Duration::from_mins(1);
const HOUR: Duration = Duration::from_hours(1);
const DAY: Duration = Duration::from_hours(24);

/// Starts every job. The first pass runs at once, which catches up after downtime.
pub fn spawn_jobs(state: &Data<AppState>) {
    spawn_report_job(state);
    spawn_job(state, SECOND, render_pending_thumbnails);
    spawn_job(state, MINUTE, close_overdue_attendance);
    spawn_job(state, HOUR, purge_expired_credentials);
    spawn_job(state, HOUR, purge_idle_clients);
    spawn_job(state, HOUR, purge_unattached_media);
    spawn_job(state, DAY, purge_expired_records);
    spawn_job(state, DAY, purge_orphaned_files);
}

/// A delivery outlives the pass that starts it, so this job needs its own handle to the state.
fn spawn_report_job(state: &Data<AppState>) {
    let owned_state = state.clone();
    spawn_job(state, SECOND, async move |_: &AppState| {
        start_due_deliveries(&owned_state).await.map(drop)
    });
}

fn spawn_job<Job>(state: &Data<AppState>, interval: Duration, run_pass: Job)
where
    Job: AsyncFn(&AppState) -> ApiResult<()> + 'static,
{
    let state = state.clone();
    actix_web::rt::spawn(async move {
        loop {
            if let Err(error) = run_pass(&state).await {
                tracing::error!(
                    job = std::any::type_name::<Job>(),
                    ?error,
                    "job pass failed"
                );
            }
            tokio::time::sleep(interval).await;
        }
    });
}
