//! The dev page, and the routes through which scripts and tests drive the fakes.

use std::net::TcpListener;

use actix_web::dev::Server;
use actix_web::web::{Data, Html, Json, Path};
use actix_web::{App, HttpResponse, HttpServer, get, post, put};
use anyhow::Context;
use askama::Template;
use serde::{Deserialize, Serialize};
use tallygate_server::accounts::contact::Contact;
use tallygate_server::accounts::dto::{Login, SendCodeRequest};
use tallygate_server::clock::{Clock, UtcInstant};
use tallygate_server::error::{ApiError, ApiResult};
use tallygate_server::messaging::sms::SmsOutcome;

use crate::server::DevServer;
use crate::sms::ReceivedSms;
use crate::smtp::{ReceivedEmail, SmtpBehavior};

pub fn start_control_server(
    dev_server: DevServer,
    listener: TcpListener,
) -> std::io::Result<Server> {
    let dev_server = Data::new(dev_server);
    let server = HttpServer::new(move || {
        App::new()
            .app_data(dev_server.clone())
            .service((
                show_inbox,
                list_messages,
                show_email,
                show_inline_image,
                download_attachment,
            ))
            .service((
                get_clock,
                set_clock,
                set_sms_behavior,
                set_smtp_behavior,
                create_login,
            ))
    });
    Ok(server
        .workers(1)
        .shutdown_timeout(0)
        .listen(listener)?
        .run())
}

#[derive(Serialize, Template)]
#[template(path = "inbox.html")]
struct Inbox {
    sms: Vec<ReceivedSms>,
    emails: Vec<ReceivedEmail>,
}

async fn read_inbox(server: &DevServer) -> Inbox {
    Inbox {
        sms: server.sms.list_messages().await,
        emails: server.smtp.list_emails().await,
    }
}

async fn get_email(server: &DevServer, index: usize) -> ApiResult<ReceivedEmail> {
    server
        .smtp
        .list_emails()
        .await
        .into_iter()
        .nth(index)
        .ok_or(ApiError::NotFound)
}

#[get("/")]
async fn show_inbox(server: Data<DevServer>) -> ApiResult<Html> {
    Ok(Html::new(
        read_inbox(&server)
            .await
            .render()
            .context("cannot render inbox.html")?,
    ))
}

#[get("/messages")]
async fn list_messages(server: Data<DevServer>) -> Json<Inbox> {
    Json(read_inbox(&server).await)
}

#[get("/emails/{index}")]
async fn show_email(server: Data<DevServer>, index: Path<usize>) -> ApiResult<Html> {
    let html = get_email(&server, *index).await?.html;
    Ok(Html::new(
        html.replace("src=\"cid:", &format!("src=\"{index}/images/")),
    ))
}

#[get("/emails/{index}/images/{content_id}")]
async fn show_inline_image(
    server: Data<DevServer>,
    path: Path<(usize, String)>,
) -> ApiResult<Vec<u8>> {
    let (index, content_id) = path.into_inner();
    let mut images = get_email(&server, index).await?.inline_images;
    images.remove(&content_id).ok_or(ApiError::NotFound)
}

#[get("/emails/{index}/attachment")]
async fn download_attachment(
    server: Data<DevServer>,
    index: Path<usize>,
) -> ApiResult<HttpResponse> {
    let attachment = get_email(&server, *index)
        .await?
        .attachments
        .pop()
        .ok_or(ApiError::NotFound)?;
    Ok(HttpResponse::Ok()
        .content_type("application/pdf")
        .body(attachment.content))
}

#[derive(Serialize, Deserialize)]
struct ClockTime {
    now: UtcInstant,
}

#[get("/clock")]
async fn get_clock(server: Data<DevServer>) -> Json<ClockTime> {
    Json(ClockTime {
        now: server.clock.now(),
    })
}

#[put("/clock")]
async fn set_clock(server: Data<DevServer>, body: Json<ClockTime>) -> HttpResponse {
    server.clock.set_time(body.now);
    HttpResponse::NoContent().finish()
}

#[derive(Deserialize)]
#[serde(tag = "mode", rename_all = "snake_case")]
enum SmsBehavior {
    Accept,
    Reject,
}

#[put("/sms-behavior")]
async fn set_sms_behavior(server: Data<DevServer>, body: Json<SmsBehavior>) -> HttpResponse {
    let outcome = match body.into_inner() {
        SmsBehavior::Accept => SmsOutcome::Accepted,
        SmsBehavior::Reject => SmsOutcome::Rejected,
    };
    server.sms.set_outcome(outcome).await;
    HttpResponse::NoContent().finish()
}

#[put("/smtp-behavior")]
async fn set_smtp_behavior(server: Data<DevServer>, body: Json<SmtpBehavior>) -> HttpResponse {
    server.smtp.set_behavior(body.into_inner()).await;
    HttpResponse::NoContent().finish()
}

/// Issues tokens without a one-time code, whose hashing would dominate the time to create test data.
#[post("/logins")]
async fn create_login(
    server: Data<DevServer>,
    body: Json<SendCodeRequest>,
) -> ApiResult<Json<Login>> {
    let contact = Contact::parse("contact", &body.contact)?;
    tallygate_server::accounts::service::create_login(&server.state, contact)
        .await
        .map(Json)
}
