use jiff::tz::TimeZone;
use serde_json::{Value, json};

use super::dto::RollCall;
use super::service::read_roll_call;
use crate::accounts::queries::get_user;
use crate::clock::UtcInstant;
use crate::clock::format::{format_date_time, format_time};
use crate::db::Id;
use crate::error::ApiResult;
use crate::rendering::PdfRequest;
use crate::sites::queries::get_site;
use crate::state::AppState;

const TEMPLATE: &str = include_str!("../../templates/roll_call.typ");

pub struct RollCallPdf {
    pub file_name: String,
    pub content: Vec<u8>,
}

pub async fn render_roll_call(
    state: &AppState,
    user_id: Id,
    site_id: Id,
    roll_call_id: Id,
) -> ApiResult<RollCallPdf> {
    let (roll_call, site, user) = state
        .db
        .read(move |connection| {
            Ok((
                read_roll_call(connection, user_id, site_id, roll_call_id)?,
                get_site(connection, site_id)?,
                get_user(connection, user_id)?,
            ))
        })
        .await?;
    let time_zone = site.load_time_zone()?;
    let data = json!({
        "siteName": site.name,
        "siteAddress": site.address_text,
        "timeZone": site.time_zone,
        "generatedAt": format_date_time(&state.clock.now().to_zoned(&time_zone)),
        "generatedBy": user.full_name,
        "rollCall": describe_roll_call(&roll_call, &time_zone),
    });
    let start_date = roll_call.summary.started_at.to_zoned(&time_zone).date();
    Ok(RollCallPdf {
        file_name: format!("Roll call - {} - {start_date}.pdf", site.name),
        content: state
            .renderer
            .write_pdf(PdfRequest::new(TEMPLATE, &data)?)
            .await?,
    })
}

fn describe_roll_call(RollCall { summary, people }: &RollCall, time_zone: &TimeZone) -> Value {
    let start = summary.started_at.to_zoned(time_zone);
    // A time on any other day than the start names its date.
    let format_instant = |instant: UtcInstant| {
        let time = instant.to_zoned(time_zone);
        if time.date() == start.date() {
            format_time(&time)
        } else {
            format_date_time(&time)
        }
    };
    let people: Vec<Value> = people
        .iter()
        .map(|person| {
            json!({
                "fullName": person.full_name,
                "company": person.company,
                "kind": person.kind,
                "arrivedAt": person.arrived_at.map(format_instant),
                "isNoLongerListed": person.is_no_longer_listed,
                "markedSafeAt": person.marked_safe_at.map(format_instant),
            })
        })
        .collect();
    json!({
        "takenByName": summary.taken_by_name,
        "startedAt": format_date_time(&start),
        "finishedAt": format_instant(summary.finished_at),
        "listedAt": summary.listed_at.map(format_instant),
        "safeCount": summary.safe_count,
        "notSeenCount": summary.not_seen_count,
        "hasClockWarning": summary.has_clock_warning,
        "isReceivedLate": summary.is_received_late,
        "people": people,
    })
}
