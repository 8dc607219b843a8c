use super::*;

#[actix_web::test]
async fn own_list_leaves_out_other_workers() {
    let (app, site, _worker, _id) = spawn_with_open_attendance().await;
    let other_worker = app.create_inducted_worker(&site, "Jack Moreau").await;

    let records = list_own_records(&other_worker).await;

    assert_eq!(records.len(), 0);
}

#[actix_web::test]
async fn pages_return_records_with_equal_arrivals_once_each() {
    let (_app, site, worker) = spawn_with_worker().await;
    let mut expected_ids = Vec::new();
    for _ in 0..62 {
        expected_ids.insert(0, worker.create_attendance(&site, worker.get_time()).await);
    }

    let first_page = worker.get("/attendance").await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = worker
        .get(&format!("/attendance?cursor={cursor}"))
        .await
        .expect_success();

    let ids: Vec<Id> = [&first_page, &last_page]
        .iter()
        .flat_map(|page| page["items"].as_array().unwrap())
        .map(parse_record_id)
        .collect();
    assert_eq!(ids, expected_ids);
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[actix_web::test]
async fn another_worker_cannot_read_a_record() {
    let (app, site, _worker, id) = spawn_with_open_attendance().await;
    let other_worker = app.create_inducted_worker(&site, "Jack Moreau").await;

    let response = other_worker.get(&format!("/attendance/{id}")).await;

    assert_error(&response, StatusCode::FORBIDDEN, "forbidden");
}

#[actix_web::test]
async fn manager_of_another_site_cannot_read_a_record() {
    let (app, _site, _worker, id) = spawn_with_open_attendance().await;
    let other_manager = app.create_site().await.manager;

    let response = other_manager.get(&format!("/attendance/{id}")).await;

    assert_error(&response, StatusCode::FORBIDDEN, "forbidden");
}

#[actix_web::test]
async fn manager_gets_the_workers_mobile() {
    let (_app, site, worker, id) = spawn_with_open_attendance().await;

    let detail = site.manager.get_attendance_detail(id).await;

    assert_eq!(detail["mobile"], worker.contact);
}

#[actix_web::test]
async fn detail_names_the_induction_of_that_day() {
    let (_app, _site, worker, id) = spawn_with_open_attendance().await;

    let detail = worker.get_attendance_detail(id).await;

    assert_eq!(detail["induction"]["completedAt"], "2027-01-13T20:00:00Z");
    assert_eq!(detail["induction"]["licenceCount"], 0);
}
