use super::*;

#[actix_web::test]
async fn sign_off_stores_the_departure() {
    let (_app, _site, worker, id) = spawn_with_open_attendance().await;

    let record = worker.sign_off(id).await.expect_success();

    assert_eq!(record["status"], "signed_off");
    assert_eq!(record["departedAt"], "2027-01-14T04:00:00Z");
}

#[actix_web::test]
async fn replayed_sign_off_appends_no_event() {
    let (_app, _site, worker, id) = spawn_with_open_attendance().await;
    let request = json!({ "id": Id::generate() });
    worker
        .sign_off_with(id, request.clone())
        .await
        .expect_success();

    worker.sign_off_with(id, request).await.expect_success();

    assert_eq!(
        list_event_kinds(&worker, id).await,
        ["signed_in", "signed_off"]
    );
}

#[actix_web::test]
async fn departure_before_the_arrival_is_rejected() {
    let (_app, _site, worker, id) = spawn_with_open_attendance().await;

    let response = worker
        .sign_off_at(id, parse_instant("2027-01-13T19:59:59Z"))
        .await;

    assert_field_error(&response, "departure_before_arrival", "departedAt");
}

#[actix_web::test]
async fn departure_in_the_minute_of_arrival_is_clamped_to_it() {
    let (app, site, worker) = spawn_with_worker().await;
    let start_of_minute = worker.get_time();
    app.clock.advance_by(SignedDuration::from_secs(40));
    let id = worker.create_attendance(&site, worker.get_time()).await;

    let record = worker
        .sign_off_at(id, start_of_minute)
        .await
        .expect_success();

    assert_eq!(record["departedAt"], "2027-01-13T20:00:40Z");
}

#[actix_web::test]
async fn departure_in_the_future_is_rejected() {
    let (_app, _site, worker, id) = spawn_with_open_attendance().await;

    let response = worker.sign_off_at(id, worker.get_time() + MINUTE).await;

    assert_field_error(&response, "time_in_future", "departedAt");
}

#[actix_web::test]
async fn departure_is_limited_to_48_hours_after_the_arrival() {
    let (app, _site, worker, id) = spawn_with_open_attendance().await;
    let limit = worker.get_time() + HOUR * 40;
    app.clock.advance_days(3);

    let over_limit = worker.sign_off_at(id, limit + MINUTE).await;
    let at_limit = worker.sign_off_at(id, limit).await;

    assert_field_error(&over_limit, "departure_too_late", "departedAt");
    at_limit.expect_success();
}

#[actix_web::test]
async fn departure_from_a_fast_clock_is_accepted_with_a_warning() {
    let (_app, _site, worker, id) = spawn_with_open_attendance().await;
    let fast_time = worker.get_time() + HOUR;

    let record = worker
        .sign_off_with(id, json!({ "departedAt": fast_time, "sentAt": fast_time }))
        .await
        .expect_success();

    assert_eq!(record["departedAt"], json!(fast_time));
    assert_eq!(record["hasClockWarning"], true);
}

#[actix_web::test]
async fn arrival_from_a_fast_clock_can_be_signed_off_from_a_correct_one() {
    let (app, site, worker) = spawn_with_worker().await;
    let fast_time = worker.get_time() + HOUR * 24;
    let id = worker.create_attendance(&site, fast_time).await;
    app.clock.advance_hours(8);

    let response = worker.sign_off_at(id, fast_time + HOUR * 8).await;

    assert_eq!(response.expect_success()["status"], "signed_off");
}

#[actix_web::test]
async fn second_departure_only_joins_the_timeline() {
    let (app, _site, worker, id) = spawn_with_open_attendance().await;
    let expected_record = worker.sign_off(id).await.expect_success();
    app.clock.advance_hours(1);

    let record = worker.sign_off(id).await.expect_success();

    assert_eq!(record, expected_record);
    assert_eq!(
        list_event_kinds(&worker, id).await,
        ["signed_in", "signed_off", "departure_reported"]
    );
}

#[actix_web::test]
async fn worker_cannot_sign_off_another() {
    let (app, site, _worker, id) = spawn_with_open_attendance().await;
    let other_worker = app.create_inducted_worker(&site, "Jack Moreau").await;

    let response = other_worker.sign_off(id).await;

    assert_error(&response, StatusCode::FORBIDDEN, "forbidden");
}

#[actix_web::test]
async fn managers_sign_off_is_recorded_under_their_name() {
    let (_app, site, worker, id) = spawn_with_open_attendance().await;

    site.manager.sign_off(id).await.expect_success();

    let event = &list_events(&worker, id).await[1];
    assert_eq!(event["kind"], "signed_off");
    assert_eq!(event["actorName"], "Sam Okafor");
}

#[actix_web::test]
async fn manager_cannot_sign_off_someone_who_has_left() {
    let (_app, site, worker, id) = spawn_with_open_attendance().await;
    worker.sign_off(id).await.expect_success();

    let response = site.manager.sign_off(id).await;

    assert_error(&response, StatusCode::CONFLICT, "not_on_site");
}
