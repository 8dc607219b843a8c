use diesel::RunQueryDsl;

use super::*;

#[actix_web::test]
async fn correction_records_who_when_why_and_both_values() {
    let (_app, site, worker, id) = spawn_with_open_attendance().await;

    site.manager
        .correct_attendance(id, json!({ "arrivedAt": "2027-01-13T19:30:00Z" }))
        .await
        .expect_success();

    let event = &list_events(&worker, id).await[1];
    assert_eq!(event["actorName"], "Sam Okafor");
    assert_eq!(event["occurredAt"], "2027-01-14T04:00:00Z");
    assert_eq!(event["note"], "Confirmed by phone");
    assert_eq!(event["oldValue"]["arrivedAt"], "2027-01-13T20:00:00Z");
    assert_eq!(event["newValue"]["arrivedAt"], "2027-01-13T19:30:00Z");
}

#[actix_web::test]
async fn added_departure_signs_the_record_off() {
    let (_app, site, _worker, id) = spawn_with_open_attendance().await;

    let record = site
        .manager
        .correct_attendance(id, json!({ "departedAt": "2027-01-14T01:00:00Z" }))
        .await
        .expect_success();

    assert_eq!(record["status"], "signed_off");
    assert_eq!(record["isCorrected"], true);
}

#[actix_web::test]
async fn workers_departure_never_replaces_a_corrected_one() {
    let (_app, site, worker, id) = spawn_with_open_attendance().await;
    site.manager
        .correct_attendance(id, json!({ "departedAt": "2027-01-14T01:00:00Z" }))
        .await
        .expect_success();

    let record = worker.sign_off(id).await.expect_success();

    assert_eq!(record["departedAt"], "2027-01-14T01:00:00Z");
    assert_eq!(
        list_event_kinds(&worker, id).await,
        ["signed_in", "corrected", "departure_reported"]
    );
}

#[actix_web::test]
async fn worker_can_sign_off_after_only_the_reason_was_corrected() {
    let (_app, site, worker, id) = spawn_with_open_attendance().await;
    site.manager
        .correct_attendance(id, json!({ "reason": "Fit-off" }))
        .await
        .expect_success();

    let record = worker.sign_off(id).await.expect_success();

    assert_eq!(record["status"], "signed_off");
    assert_eq!(record["reason"], "Fit-off");
}

#[actix_web::test]
async fn correction_needs_a_note() {
    let (_app, site, _worker, id) = spawn_with_open_attendance().await;

    let response = site
        .manager
        .correct_attendance(id, json!({ "reason": "Fit-off", "note": " " }))
        .await;

    assert_field_error(&response, "required", "note");
}

#[actix_web::test]
async fn arrival_cannot_be_moved_past_the_departure() {
    let (_app, site, worker, id) = spawn_with_open_attendance().await;
    worker
        .sign_off_at(id, worker.get_time() - HOUR)
        .await
        .expect_success();

    let response = site
        .manager
        .correct_attendance(id, json!({ "arrivedAt": worker.get_time() }))
        .await;

    assert_field_error(&response, "departure_before_arrival", "departedAt");
}

#[actix_web::test]
async fn arrival_cannot_be_moved_into_the_future() {
    let (_app, site, worker, id) = spawn_with_open_attendance().await;

    let response = site
        .manager
        .correct_attendance(id, json!({ "arrivedAt": worker.get_time() + HOUR }))
        .await;

    assert_field_error(&response, "time_in_future", "arrivedAt");
}

#[actix_web::test]
async fn correction_that_changes_nothing_appends_no_event() {
    let (_app, site, worker, id) = spawn_with_open_attendance().await;

    site.manager
        .correct_attendance(id, json!({ "reason": "Electrical rough-in" }))
        .await
        .expect_success();

    assert_eq!(list_event_kinds(&worker, id).await, ["signed_in"]);
}

#[actix_web::test]
async fn worker_can_neither_correct_nor_void() {
    let (_app, _site, worker, id) = spawn_with_open_attendance().await;

    let correction = worker
        .correct_attendance(id, json!({ "reason": "Fit-off" }))
        .await;
    let voiding = worker.void_attendance(id).await;

    assert_error(&correction, StatusCode::FORBIDDEN, "forbidden");
    assert_error(&voiding, StatusCode::FORBIDDEN, "forbidden");
}

#[actix_web::test]
async fn voided_record_is_kept_with_its_note() {
    let (_app, site, worker, id) = spawn_with_open_attendance().await;

    site.manager.void_attendance(id).await.expect_success();

    assert_eq!(get_record(&worker, id).await["isVoided"], true);
    assert_eq!(list_events(&worker, id).await[1]["note"], "Wrong site");
}

#[actix_web::test]
async fn voided_record_does_not_count_as_open() {
    let (_app, site, worker, id) = spawn_with_open_attendance().await;
    site.manager.void_attendance(id).await.expect_success();

    let response = worker.sign_in_at(&site, worker.get_time() - HOUR * 9).await;

    assert_eq!(response.expect_success()["status"], "on_site");
    assert_eq!(list_event_kinds(&worker, id).await, ["signed_in", "voided"]);
}

#[actix_web::test]
async fn voided_record_cannot_be_corrected() {
    let (_app, site, _worker, id) = spawn_with_open_attendance().await;
    site.manager.void_attendance(id).await.expect_success();

    let response = site
        .manager
        .correct_attendance(id, json!({ "reason": "Fit-off" }))
        .await;

    assert_error(&response, StatusCode::CONFLICT, "attendance_voided");
}

#[actix_web::test]
async fn database_refuses_to_edit_an_event() {
    let (app, _site, _worker, _id) = spawn_with_open_attendance().await;
    let update = diesel::sql_query("UPDATE attendance_events SET note = 'edited'");

    let result = app
        .state
        .db
        .write(|connection| Ok(update.execute(connection)?))
        .await;

    assert!(format!("{result:?}").contains("attendance_events rows are immutable"));
}
