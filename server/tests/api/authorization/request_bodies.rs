use tallygate_server::clock::UtcInstant;

use super::fixture::Fixture;
use crate::support::inductions::{build_card, build_signature};
use crate::support::sites::{build_site_request, merge_json};
use crate::support::*;

/// Returns a well-formed body, so that a request about the site reaches its permission check.
pub fn build_request_body(fixture: &Fixture, operation: &str) -> Value {
    let now = fixture.worker.get_time();
    let shared_fields =
        json!({ "id": Id::generate(), "siteId": fixture.site.id, "editVersion": 1, "sentAt": now });
    let (_, path) = operation.split_once(' ').unwrap();
    merge_json(build_specific_fields(fixture, path, now), shared_fields)
}

fn build_specific_fields(fixture: &Fixture, path: &str, now: UtcInstant) -> Value {
    match path.trim_start_matches("/sites/{site}") {
        "" => build_site_request(),
        "/acknowledgements" => {
            json!({ "revisionNumber": 1, "documentVersionId": null, "acknowledgedAt": now })
        }
        "/attendance" => json!({ "reason": "Delivery", "arrivedAt": now }),
        "/attendance/{attendance}" => json!({ "departedAt": now }),
        "/attendance/{attendance}/corrections" | "/attendance/{attendance}/void" => {
            json!({ "note": "Mistake" })
        }
        "/cards" => json!({ "card": build_card(json!({})), "submittedAt": now }),
        "/code" => json!({ "currentCode": fixture.site.code }),
        "/document-views" => {
            json!({ "versionId": fixture.values_by_placeholder["planVersion"], "openedAt": now })
        }
        "/documents" | "/documents/{plan}" | "/documents/{plan}/versions" => json!({
            "title": "A-102 First floor plan",
            "category": "plan",
            "required": false,
            "mediaId": Id::generate_random(),
            "versionId": Id::generate(),
        }),
        // The empty signature fails validation, so the caller's access does not change.
        "/inductions" => merge_json(
            fixture.induction_request.clone(),
            json!({ "signature": build_signature(0) }),
        ),
        "/members/{worker}/role" => json!({ "role": "manager" }),
        "/notices" | "/notices/{notice}" => json!({ "text": "No dogs.", "pinned": false }),
        "/notices/order" => json!({ "noticeIds": [], "previousNoticeIds": [] }),
        "/owner" => json!({ "userId": fixture.worker.id }),
        "/roll-calls" => build_roll_call(now),
        "/status" => json!({ "status": "archived" }),
        _ => json!({}),
    }
}

pub fn build_roll_call(now: UtcInstant) -> Value {
    json!({
        "id": Id::generate(),
        "listedAt": now,
        "startedAt": now,
        "finishedAt": now,
        "sentAt": now,
        "people": [],
    })
}
