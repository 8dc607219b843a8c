use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::{IntoParams, ToSchema};

use super::models::{RollCallPerson, RollCallRow};
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::error::ApiResult;
use crate::limits::{MAX_NAME_LENGTH, MAX_PEOPLE_PER_ROLL_CALL};
use crate::validation::{check_count, parse_line, parse_optional_line};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateRollCallRequest {
    pub id: Id,
    pub started_at: UtcInstant,
    pub finished_at: UtcInstant,
    /// The `generatedAt` of the newest board that the phone had, or null if it had none.
    #[schema(required)]
    pub listed_at: Option<UtcInstant>,
    pub people: Vec<RollCallPerson>,
    /// The device's clock when it sent this request.
    pub sent_at: UtcInstant,
}

impl CreateRollCallRequest {
    /// Returns the normalised people: those not seen first, and each group by name.
    pub fn parse_people(&self) -> ApiResult<Vec<RollCallPerson>> {
        check_count("people", self.people.len(), MAX_PEOPLE_PER_ROLL_CALL)?;
        let mut people = self
            .people
            .iter()
            .map(parse_person)
            .collect::<ApiResult<Vec<_>>>()?;
        people.sort_by_cached_key(|person| {
            let sort_name: String = person.full_name.to_lowercase().nfd().collect();
            (person.is_safe(), sort_name)
        });
        Ok(people)
    }
}

fn parse_person(person: &RollCallPerson) -> ApiResult<RollCallPerson> {
    Ok(RollCallPerson {
        full_name: parse_line("people.fullName", &person.full_name, MAX_NAME_LENGTH)?,
        company: parse_optional_line("people.company", person.company.as_deref(), MAX_NAME_LENGTH)?,
        ..*person
    })
}

#[derive(Deserialize, IntoParams)]
pub struct RollCallPageQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<Id>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RollCallSummary {
    pub id: Id,
    pub taken_by_name: String,
    pub started_at: UtcInstant,
    pub finished_at: UtcInstant,
    /// Null when the phone had no saved list.
    #[schema(required)]
    pub listed_at: Option<UtcInstant>,
    pub safe_count: i32,
    pub not_seen_count: i32,
    /// Whether the phone's clock was more than 5 minutes out.
    pub has_clock_warning: bool,
    /// Whether it arrived after the site was archived.
    pub is_received_late: bool,
}

impl From<RollCallRow> for RollCallSummary {
    fn from(row: RollCallRow) -> Self {
        Self {
            id: row.id,
            has_clock_warning: row.has_clock_warning(),
            taken_by_name: row.taken_by_name,
            started_at: row.started_at,
            finished_at: row.finished_at,
            listed_at: row.listed_at,
            safe_count: row.safe_count,
            not_seen_count: row.not_seen_count,
            is_received_late: row.is_received_late,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct RollCall {
    pub summary: RollCallSummary,
    /// Those not seen come first, and each group is in order of name.
    pub people: Vec<RollCallPerson>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RollCallPage {
    pub items: Vec<RollCallSummary>,
    #[schema(required)]
    pub next_cursor: Option<Id>,
}
