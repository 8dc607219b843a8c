//! The background job that e-mails due reports.

use std::time::Duration;

use actix_web::rt::task::JoinHandle;
use actix_web::web::Data;

use super::email::build_report_email;
use super::models::DeliveryError;
use super::queue::{self, Lease};
use crate::error::ApiResult;
use crate::messaging::mail::MailError;
use crate::state::AppState;

const SEND_TIMEOUT: Duration = Duration::from_secs(60);

/// Starts one task for each due report and returns without waiting for them, so that a stalled
/// attempt delays neither the others nor the next pass.
pub async fn start_due_deliveries(state: &Data<AppState>) -> ApiResult<Vec<JoinHandle<()>>> {
    let now = state.clock.now();
    let leases = state
        .db
        .write(move |connection| {
            queue::release_expired_leases(connection, now)?;
            Ok(queue::claim_due_reports(connection, now)?)
        })
        .await?;
    let tasks = leases
        .into_iter()
        .map(|lease| actix_web::rt::spawn(run_attempt(state.clone(), lease)));
    Ok(tasks.collect())
}

async fn run_attempt(state: Data<AppState>, lease: Lease) {
    let induction_id = lease.induction_id;
    let outcome = send_report(&state, &lease).await;
    if let Err(error) = outcome {
        tracing::warn!(%induction_id, %error, "report attempt failed");
    }
    let now = state.clock.now();
    let write_result = state
        .db
        .write(move |connection| Ok(queue::record_outcome(connection, &lease, outcome, now)?))
        .await;
    if let Err(error) = write_result {
        tracing::error!(%induction_id, ?error, "cannot record the outcome of a report attempt");
    }
}

async fn send_report(state: &AppState, lease: &Lease) -> Result<(), DeliveryError> {
    let message = build_report_email(state, lease.induction_id, &lease.to_email)
        .await
        .map_err(|error| {
            tracing::error!(induction_id = %lease.induction_id, ?error, "cannot render a report");
            DeliveryError::RenderFailed
        })?;
    Ok(state.mailer.send_message(message, SEND_TIMEOUT).await?)
}

impl From<MailError> for DeliveryError {
    fn from(error: MailError) -> Self {
        let MailError::Smtp(smtp_error) = error else {
            return Self::TimedOut;
        };
        // The reply codes of RFC 5321, section 4.2.3.
        match smtp_error.status().map(u16::from) {
            Some(550 | 551 | 553) => Self::AddressRejected,
            Some(452 | 552) => Self::MailboxFull,
            Some(500..) => Self::MessageRejected,
            _ => Self::MailServerUnavailable,
        }
    }
}
