use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, post, put};
use utoipa_actix_web::service_config::ServiceConfig;

use super::contact::Contact;
use super::dto::{
    Capabilities, Login, RefreshTokenRequest, SendCodeRequest, Tokens, UpdateProfileRequest, User,
    VerifyCodeRequest,
};
use super::{one_time_codes, profile, service};
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::http::client_limit::WithinClientLimit;
use crate::state::AppState;

pub fn configure_public_routes(config: &mut ServiceConfig) {
    config
        .service(get_capabilities)
        .service(send_code)
        .service(log_in)
        .service(refresh_login)
        .service(log_out);
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_profile)
        .service(update_profile)
        .service(verify_contact);
}

/// Describe what this server is configured to do
#[utoipa::path(tag = "accounts", security(()), responses((status = OK, body = Capabilities)))]
#[get("/capabilities")]
async fn get_capabilities(state: Data<AppState>) -> Json<Capabilities> {
    Json(Capabilities {
        is_sms_available: state.sms_sender.is_some(),
    })
}

/// Send a one-time code to a mobile number or an e-mail address
#[utoipa::path(tag = "accounts", security(()), responses((status = NO_CONTENT)))]
#[post("/auth/code")]
async fn send_code(
    state: Data<AppState>,
    _: WithinClientLimit,
    body: Json<SendCodeRequest>,
) -> ApiResult<HttpResponse> {
    one_time_codes::send_code(&state, Contact::parse("contact", &body.contact)?).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Exchange a one-time code for tokens
#[utoipa::path(tag = "accounts", security(()), responses((status = OK, body = Login)))]
#[post("/auth/verify")]
async fn log_in(
    state: Data<AppState>,
    _: WithinClientLimit,
    body: Json<VerifyCodeRequest>,
) -> ApiResult<Json<Login>> {
    service::log_in(&state, body.into_inner()).await.map(Json)
}

/// Exchange a refresh token for new tokens
#[utoipa::path(tag = "accounts", security(()), responses((status = OK, body = Tokens)))]
#[post("/auth/refresh")]
async fn refresh_login(
    state: Data<AppState>,
    _: WithinClientLimit,
    body: Json<RefreshTokenRequest>,
) -> ApiResult<Json<Tokens>> {
    service::refresh_login(&state, body.into_inner().refresh_token)
        .await
        .map(Json)
}

/// Revoke the access and refresh tokens of one log-in
#[utoipa::path(tag = "accounts", security(()), responses((status = NO_CONTENT)))]
#[post("/auth/logout")]
async fn log_out(
    state: Data<AppState>,
    _: WithinClientLimit,
    body: Json<RefreshTokenRequest>,
) -> ApiResult<HttpResponse> {
    service::log_out(&state, body.into_inner().refresh_token).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Get the caller's profile
#[utoipa::path(tag = "accounts", responses((status = OK, body = User)))]
#[get("/me")]
async fn get_profile(state: Data<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    profile::get_profile(&state, user.id).await.map(Json)
}

/// Save the caller's profile
#[utoipa::path(tag = "accounts", responses((status = OK, body = User)))]
#[put("/me")]
async fn update_profile(
    state: Data<AppState>,
    user: CurrentUser,
    body: Json<UpdateProfileRequest>,
) -> ApiResult<Json<User>> {
    profile::update_profile(&state, user.id, body.into_inner())
        .await
        .map(Json)
}

/// Verify a mobile number or an e-mail address, which replaces the caller's previous one
#[utoipa::path(tag = "accounts", responses((status = OK, body = User)))]
#[post("/me/contacts")]
async fn verify_contact(
    state: Data<AppState>,
    user: CurrentUser,
    body: Json<VerifyCodeRequest>,
) -> ApiResult<Json<User>> {
    profile::verify_contact(&state, user.id, body.into_inner())
        .await
        .map(Json)
}
