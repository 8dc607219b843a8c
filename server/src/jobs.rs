//! Background jobs. Each job is a function that runs one pass, so tests call it directly.

use std::time::Duration;

use actix_web::web::Data;

use crate::documents::thumbnails::render_pending_thumbnails;
use crate::error::ApiResult;
use crate::reports::delivery::start_due_deliveries;
use crate::state::AppState;

const HOUR: Duration = Duration::from_secs(3600);

/// Starts every job. The first pass runs at once, which catches up after downtime.
pub fn spawn_jobs(state: &Data<AppState>) {
    spawn_job(state, HOUR, crate::media::service::purge_unattached_media);
    spawn_job(
        state,
        Duration::from_secs(60),
        crate::attendance::auto_close::close_overdue_attendance,
    );
    spawn_job(state, Duration::from_secs(1), render_pending_thumbnails);
    spawn_report_job(state);
    spawn_job(state, HOUR, crate::http::client_limit::purge_idle_clients);
    spawn_job(
        state,
        HOUR,
        crate::accounts::service::purge_expired_credentials,
    );
}

/// A delivery outlives the pass that starts it, so this job needs its own handle to the state.
fn spawn_report_job(state: &Data<AppState>) {
    let owned_state = state.clone();
    spawn_job(state, Duration::from_secs(1), async move |_: &AppState| {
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
