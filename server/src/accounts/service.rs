//! Logging in, staying logged in and logging out.

use super::access_tokens::AuthenticatedUser;
use super::contact::Contact;
use super::dto::{Login, Tokens, VerifyCodeRequest};
use super::models::UserRow;
use super::refresh_tokens::{self, IssuedRefreshToken};
use super::{one_time_codes, queries};
use crate::error::{ApiError, ApiResult};
use crate::rate_limits;
use crate::state::AppState;

pub async fn log_in(state: &AppState, request: VerifyCodeRequest) -> ApiResult<Login> {
    let contact = Contact::parse("contact", &request.contact)?;
    one_time_codes::consume_code(state, &contact, &request.code).await?;
    create_login(state, contact).await
}

/// Issues tokens for the account of `verified_contact`, creating that account on first use.
pub async fn create_login(state: &AppState, verified_contact: Contact) -> ApiResult<Login> {
    let now = state.clock.now();
    let (user, refresh_token) = state
        .db
        .write(move |connection| {
            let user = match queries::find_user_by_verified_contact(connection, &verified_contact)?
            {
                Some(user) => user,
                None => queries::insert_user(connection, &UserRow::new(verified_contact, now))?,
            };
            let refresh_token = refresh_tokens::create_family(connection, user.id, now)?;
            Ok((user, refresh_token))
        })
        .await?;
    Ok(Login {
        tokens: build_tokens(state, refresh_token)?,
        user: user.into(),
    })
}

pub async fn refresh_login(state: &AppState, refresh_token: String) -> ApiResult<Tokens> {
    let now = state.clock.now();
    // A refusal is `None` rather than `Err`, so that the revocation of a reused token commits.
    let successor = state
        .db
        .write(move |connection| {
            Ok(refresh_tokens::rotate_token(
                connection,
                &refresh_token,
                now,
            )?)
        })
        .await?;
    build_tokens(state, successor.ok_or(ApiError::Unauthenticated)?)
}

pub async fn log_out(state: &AppState, refresh_token: String) -> ApiResult<()> {
    state
        .db
        .write(move |connection| Ok(refresh_tokens::revoke_family(connection, &refresh_token)?))
        .await
}

pub async fn authenticate_user(
    state: &AppState,
    access_token: &str,
) -> ApiResult<AuthenticatedUser> {
    let user = state
        .access_token_keys
        .verify_token(access_token, state.clock.now())
        .ok_or(ApiError::Unauthenticated)?;
    let is_active = state
        .db
        .read(move |connection| {
            Ok(refresh_tokens::is_family_active(
                connection,
                user.token_family_id,
            )?)
        })
        .await?;
    is_active.then_some(user).ok_or(ApiError::Unauthenticated)
}

pub async fn purge_expired_credentials(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    state
        .db
        .write(move |connection| {
            one_time_codes::delete_expired_codes(connection, now)?;
            refresh_tokens::delete_idle_families(connection, now)?;
            rate_limits::delete_expired_events(connection, now)?;
            Ok(())
        })
        .await
}

fn build_tokens(state: &AppState, refresh_token: IssuedRefreshToken) -> ApiResult<Tokens> {
    let IssuedRefreshToken {
        user_id,
        family_id,
        token,
    } = refresh_token;
    let access_token = state
        .access_token_keys
        .sign_token(user_id, family_id, state.clock.now())?;
    Ok(Tokens {
        access_token,
        refresh_token: token,
    })
}
