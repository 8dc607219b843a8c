use std::net::TcpListener;

use actix_web::http::StatusCode;
use actix_web::{App, HttpRequest, HttpResponse, HttpServer, web};
use serde_json::{Value, json};
use tallygate_server::messaging::sms::SmsOutcome;
use tallygate_server::messaging::sms_webhook::{BodyFormat, SmsWebhookConfig};
use tokio::sync::mpsc;

const MOBILE: &str = "+61491570156";

struct Delivery {
    outcome: SmsOutcome,
    authorization: String,
    body: String,
}

/// Sends `text` through a webhook sender to a loopback mock that answers with `status`.
async fn send_to_mock(body_format: BodyFormat, text: &str, status: StatusCode) -> Delivery {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let config = SmsWebhookConfig {
        url: format!("http://{}", listener.local_addr().unwrap())
            .parse()
            .ok(),
        authorization: Some("Bearer provider-key".to_owned()),
        body_template: match body_format {
            BodyFormat::Json => r#"{"to":"{{to}}","text":"{{text}}"}"#.to_owned(),
            BodyFormat::Form => "To={{to}}&Body={{text}}".to_owned(),
        },
        body_format,
    };
    let (request_sender, mut request_receiver) = mpsc::unbounded_channel();
    let record_request = move |request: HttpRequest, body: String| {
        let authorization = request
            .headers()
            .get("authorization")
            .unwrap()
            .to_str()
            .unwrap();
        request_sender
            .send((authorization.to_owned(), body))
            .unwrap();
        std::future::ready(HttpResponse::new(status))
    };
    let mock = HttpServer::new(move || App::new().default_service(web::to(record_request.clone())));
    actix_web::rt::spawn(mock.workers(1).listen(listener).unwrap().run());

    let outcome = config
        .build_sender()
        .unwrap()
        .unwrap()
        .send_message(MOBILE, text)
        .await;
    let (authorization, body) = request_receiver.try_recv().unwrap();
    Delivery {
        outcome,
        authorization,
        body,
    }
}

#[actix_web::test]
async fn json_body_keeps_quotes_and_placeholders_in_the_text() {
    let text = r#"Lot "4", \ {{to}} Müller"#;

    let delivery = send_to_mock(BodyFormat::Json, text, StatusCode::OK).await;

    assert_eq!(
        delivery.body.parse::<Value>().unwrap(),
        json!({ "to": MOBILE, "text": text })
    );
}

#[actix_web::test]
async fn form_body_escapes_its_values() {
    let delivery = send_to_mock(BodyFormat::Form, "A&To=B", StatusCode::OK).await;

    assert_eq!(delivery.body, "To=%2B61491570156&Body=A%26To%3DB");
}

#[actix_web::test]
async fn configured_authorization_header_is_sent() {
    let delivery = send_to_mock(BodyFormat::Json, "Hello", StatusCode::OK).await;

    assert_eq!(delivery.authorization, "Bearer provider-key");
}

#[actix_web::test]
async fn response_status_decides_the_outcome() {
    for (status, expected_outcome) in [
        (StatusCode::CREATED, SmsOutcome::Accepted),
        (StatusCode::PAYMENT_REQUIRED, SmsOutcome::Rejected),
        (StatusCode::GATEWAY_TIMEOUT, SmsOutcome::Unconfirmed),
    ] {
        let delivery = send_to_mock(BodyFormat::Json, "Hello", status).await;

        assert_eq!(delivery.outcome, expected_outcome, "{status}");
    }
}
