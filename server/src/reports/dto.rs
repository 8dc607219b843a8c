use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::models::{DeliveryError, InductionListRow, ReportRow, ReportStatus};
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::inductions::dto::OutstandingRequirements;
use crate::inductions::models::InductionStatus;
use crate::people::dto::SubmittedCard;
use crate::revisions::models::RevisionNotice;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct InductionListParams {
    /// Words that must all occur in the name, company or trade, ignoring case and accents.
    pub search: Option<String>,
    /// `queued` includes the reports that are being sent.
    #[param(inline)]
    pub status: Option<ReportStatus>,
    /// The `nextCursor` of the previous page.
    pub cursor: Option<Id>,
}

/// The delivery of an induction's e-mail.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    pub status: ReportStatus,
    /// The address of the latest attempt. Null before the first, or if its account was deleted.
    #[schema(required)]
    pub to_email: Option<String>,
    pub attempts: i32,
    #[schema(required)]
    pub last_error: Option<DeliveryError>,
    /// Null unless the report is queued.
    #[schema(required)]
    pub next_attempt_at: Option<UtcInstant>,
    #[schema(required)]
    pub sent_at: Option<UtcInstant>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InductionListItem {
    pub id: Id,
    pub full_name: String,
    pub company: String,
    pub completed_at: UtcInstant,
    /// Null while the induction is pending upload.
    #[schema(required)]
    pub report: Option<Report>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InductionPage {
    pub items: Vec<InductionListItem>,
    #[schema(required)]
    pub next_cursor: Option<Id>,
    /// For the whole site, whatever the filter.
    pub failed_report_count: i64,
}

/// The counts of members and cards exclude blocked members and deleted accounts.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InductionSummary {
    pub member_count: usize,
    pub inducted_count: usize,
    pub failed_report_count: i64,
    pub expiring_card_count: usize,
    pub expired_card_count: usize,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InductionDetail {
    pub evidence: InductionEvidence,
    /// Null once a later induction has replaced this one, or the worker's account is deleted.
    #[schema(required)]
    pub outstanding: Option<OutstandingRequirements>,
    /// What the worker provided after the induction, newest first.
    pub updates: Vec<InductionUpdate>,
    /// Null unless the caller manages the site and the induction is complete.
    #[schema(required)]
    pub report: Option<Report>,
    /// The worker's current number. Null once their account is deleted.
    #[schema(required)]
    pub mobile: Option<String>,
}

/// What the worker was shown and submitted. Later changes to the site never affect it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InductionEvidence {
    pub id: Id,
    pub user_id: Id,
    pub status: InductionStatus,
    pub full_name: String,
    pub company: String,
    pub trade: String,
    pub site_name: String,
    pub site_address: String,
    pub cards: Vec<SubmittedCard>,
    pub notices: Vec<RevisionNotice>,
    pub rules_acknowledged_at: UtcInstant,
    pub documents: Vec<EvidenceDocument>,
    pub signature_media_id: Id,
    pub completed_at: UtcInstant,
    pub received_at: UtcInstant,
    pub is_received_late: bool,
    pub has_clock_warning: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EvidenceDocument {
    pub id: Id,
    pub title: String,
    pub required: bool,
    pub version_id: Id,
    pub version_number: i32,
    pub is_opened: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InductionUpdate {
    pub id: Id,
    pub occurred_at: UtcInstant,
    pub subject: InductionUpdateSubject,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum InductionUpdateSubject {
    Notices,
    Document { title: String, version: i32 },
    Card { card: SubmittedCard },
}

impl From<ReportRow> for Report {
    fn from(report: ReportRow) -> Self {
        Self {
            status: report.status,
            to_email: report.to_email,
            attempts: report.attempts,
            last_error: report.last_error,
            next_attempt_at: report
                .due_at
                .filter(|_| report.status == ReportStatus::Queued),
            sent_at: report.sent_at,
        }
    }
}

impl InductionListItem {
    pub fn new(induction: InductionListRow, report: Option<ReportRow>) -> Self {
        Self {
            id: induction.id,
            full_name: induction.full_name,
            company: induction.company,
            completed_at: induction.completed_at,
            report: report.map(Report::from),
        }
    }
}
