use tallygate_server::attendance::auto_close::close_overdue_attendance;

use super::*;

#[actix_web::test]
async fn record_stays_open_until_18_hours() {
    let (app, _site, worker, id) = spawn_with_open_attendance().await;
    app.clock.advance_by(HOUR * 10 - MINUTE);

    close_overdue_attendance(&app.state).await.unwrap();

    assert_eq!(get_record(&worker, id).await["status"], "on_site");
}

#[actix_web::test]
async fn record_is_closed_at_18_hours_without_a_departure() {
    let (app, _site, worker, id) = spawn_with_open_attendance().await;
    app.clock.advance_hours(10);

    close_overdue_attendance(&app.state).await.unwrap();

    let record = get_record(&worker, id).await;
    assert_eq!(record["status"], "auto_closed");
    assert_eq!(record["departedAt"], Value::Null);
}

#[actix_web::test]
async fn closure_after_downtime_is_dated_18_hours_after_the_arrival() {
    let (app, _site, worker, id) = spawn_with_open_attendance().await;
    app.clock.advance_days(3);

    close_overdue_attendance(&app.state).await.unwrap();

    assert_eq!(
        list_events(&worker, id).await[1]["occurredAt"],
        "2027-01-14T14:00:00Z"
    );
}

#[actix_web::test]
async fn slow_clock_does_not_bring_the_closure_forward() {
    let (app, site, worker) = spawn_with_worker().await;
    let slow_time = worker.get_time() - HOUR * 24;
    worker
        .sign_in_with(
            &site,
            json!({ "arrivedAt": slow_time, "sentAt": slow_time }),
        )
        .await
        .expect_success();

    close_overdue_attendance(&app.state).await.unwrap();

    assert_eq!(list_own_records(&worker).await[0]["status"], "on_site");
}

#[actix_web::test]
async fn real_departure_replaces_the_closure() {
    let (app, _site, worker, id) = spawn_with_open_attendance().await;
    let departed_at = worker.get_time();
    app.clock.advance_days(30);
    close_overdue_attendance(&app.state).await.unwrap();

    let record = worker.sign_off_at(id, departed_at).await.expect_success();

    assert_eq!(record["status"], "signed_off");
    assert_eq!(record["departedAt"], json!(departed_at));
}

#[actix_web::test]
async fn sign_in_received_after_18_hours_is_closed_and_displaces_nothing() {
    let (app, site, worker, open_id) = spawn_with_open_attendance().await;
    let arrived_at = worker.get_time();
    app.clock.advance_hours(19);

    let record = worker.sign_in_at(&site, arrived_at).await.expect_success();

    assert_eq!(record["status"], "auto_closed");
    assert_eq!(get_record(&worker, open_id).await["status"], "on_site");
}

#[actix_web::test]
async fn offline_day_delivered_the_next_day_is_one_signed_off_record() {
    let (app, site, worker) = spawn_with_worker().await;
    let arrived_at = worker.get_time();
    app.clock.advance_hours(26);

    let id = worker.create_attendance(&site, arrived_at).await;
    worker
        .sign_off_at(id, arrived_at + HOUR * 8)
        .await
        .expect_success();

    let records = list_own_records(&worker).await;
    assert_eq!(records.len(), 1);
    assert_eq!(records[0]["arrivedAt"], "2027-01-13T20:00:00Z");
    assert_eq!(records[0]["departedAt"], "2027-01-14T04:00:00Z");
}
