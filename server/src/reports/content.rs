//! A report's wording, shared by its PDF and both parts of its e-mail.

use diesel::SqliteConnection;
use jiff::civil::Date;
use jiff::tz::TimeZone;
use serde::Serialize;

use super::dto::{EvidenceDocument, InductionEvidence};
use super::evidence::load_evidence;
use crate::cards::expiry::{ExpiryStatus, get_expiry_status};
use crate::clock::UtcInstant;
use crate::clock::format::{format_date, format_date_time, format_time, format_weekday_date};
use crate::db::Id;
use crate::error::ApiResult;
use crate::inductions::models::InductionRow;
use crate::people::dto::SubmittedCard;
use crate::rendering::sanitize_file_name;
use crate::sites::queries::get_site;

/// Two names of this length fit in the 255 bytes that file systems allow a file name.
const MAX_FILE_NAME_PART_BYTES: usize = 100;
const REFERENCE_LENGTH: usize = 8;

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct ReportContent {
    pub reference: String,
    pub full_name: String,
    pub company: String,
    pub trade: String,
    pub site_name: String,
    pub site_address: String,
    pub time_zone: String,
    pub completion_date: Date,
    pub completed_at: String,
    pub warnings: Vec<String>,
    pub cards: Vec<CardContent>,
    pub notices: Vec<String>,
    pub rules_acknowledged_at: String,
    pub documents: Vec<EvidenceDocument>,
    pub signature_media_id: Id,
    pub generated_at: String,
    pub generated_by: String,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct CardContent {
    pub title: String,
    pub number: String,
    pub expiry: String,
    /// Set if the card had expired by the induction, so the report reads the same at any later date.
    pub expired_on: Option<String>,
    pub photo_media_id: Id,
}

impl ReportContent {
    pub fn load(
        connection: &mut SqliteConnection,
        induction: InductionRow,
        generated_by: String,
        now: UtcInstant,
    ) -> ApiResult<Self> {
        let site = get_site(connection, induction.site_id)?;
        let time_zone = site.load_time_zone()?;
        let evidence = load_evidence(connection, induction)?;
        let completed_at = evidence.completed_at.to_zoned(&time_zone);
        let cards: Vec<CardContent> = evidence
            .cards
            .iter()
            .map(|card| CardContent::new(card, evidence.completed_at, &time_zone))
            .collect();
        Ok(Self {
            reference: format_reference(evidence.id),
            warnings: list_warnings(&evidence, &cards, &time_zone),
            full_name: evidence.full_name,
            company: evidence.company,
            trade: evidence.trade,
            site_name: evidence.site_name,
            site_address: evidence.site_address,
            time_zone: site.time_zone,
            completion_date: completed_at.date(),
            completed_at: format!(
                "{}, {}",
                format_weekday_date(completed_at.date()),
                format_time(&completed_at)
            ),
            cards,
            notices: evidence
                .notices
                .into_iter()
                .map(|notice| notice.text)
                .collect(),
            rules_acknowledged_at: format_date_time(
                &evidence.rules_acknowledged_at.to_zoned(&time_zone),
            ),
            documents: evidence.documents,
            signature_media_id: evidence.signature_media_id,
            generated_at: format_date_time(&now.to_zoned(&time_zone)),
            generated_by,
        })
    }

    /// The card photos, then the signature.
    pub fn list_media_ids(&self) -> Vec<Id> {
        let photo_ids = self.cards.iter().map(|card| card.photo_media_id);
        photo_ids.chain([self.signature_media_id]).collect()
    }

    pub fn build_file_name(&self) -> String {
        let [full_name, site_name] = [&self.full_name, &self.site_name]
            .map(|name| &name[..name.floor_char_boundary(MAX_FILE_NAME_PART_BYTES)]);
        let date = self.completion_date;
        sanitize_file_name(&format!(
            "Induction - {full_name} - {site_name} - {date}.pdf"
        ))
    }
}

impl CardContent {
    fn new(card: &SubmittedCard, completed_at: UtcInstant, time_zone: &TimeZone) -> Self {
        let is_expired =
            get_expiry_status(card.expiry_date, completed_at, time_zone) == ExpiryStatus::Expired;
        let expiry_date = card.expiry_date.map(|date| format_date(date.0));
        Self {
            title: card
                .licence_type
                .as_deref()
                .unwrap_or("Safety card")
                .to_owned(),
            number: card.number.clone(),
            expiry: match &expiry_date {
                None => "Doesn’t expire".to_owned(),
                Some(date) if is_expired => format!("Expired {date}"),
                Some(date) => format!("Expires {date}"),
            },
            expired_on: expiry_date.filter(|_| is_expired),
            photo_media_id: card.photo_media_id,
        }
    }
}

fn list_warnings(
    evidence: &InductionEvidence,
    cards: &[CardContent],
    time_zone: &TimeZone,
) -> Vec<String> {
    let mut warnings = Vec::new();
    for card in cards {
        if let Some(date) = &card.expired_on {
            warnings.push(format!("{} expired on {date}.", card.title));
        }
    }
    let received_at = format_date_time(&evidence.received_at.to_zoned(time_zone));
    if evidence.has_clock_warning {
        warnings.push(format!(
            "The phone’s clock was more than 5 minutes out. Received {received_at}."
        ));
    }
    if evidence.is_received_late {
        warnings.push(format!(
            "Received {received_at}, after the site was closed or the worker was blocked."
        ));
    }
    warnings
}

/// Uses the end of the id, because the start of a UUIDv7 is a timestamp that many records share.
fn format_reference(induction_id: Id) -> String {
    let text = induction_id.to_string();
    text[text.len() - REFERENCE_LENGTH..].to_uppercase()
}
