use diesel::SqliteConnection;

use super::contact::{Contact, parse_email, parse_mobile};
use super::dto::{UpdateProfileRequest, User, VerifyCodeRequest};
use super::models::UserRow;
use super::one_time_codes::consume_code;
use super::queries;
use crate::db::Id;
use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_NAME_LENGTH;
use crate::state::AppState;
use crate::validation::parse_line;

pub async fn get_profile(state: &AppState, user_id: Id) -> ApiResult<User> {
    state
        .db
        .read(move |connection| Ok(queries::get_user(connection, user_id)?.into()))
        .await
}

pub async fn update_profile(
    state: &AppState,
    user_id: Id,
    request: UpdateProfileRequest,
) -> ApiResult<User> {
    let full_name = parse_line("fullName", &request.full_name, MAX_NAME_LENGTH)?;
    let company = parse_line("company", &request.company, MAX_NAME_LENGTH)?;
    let trade = parse_line("trade", &request.trade, MAX_NAME_LENGTH)?;
    let mobile = Some(parse_mobile("mobile", &request.mobile)?);
    let email = request
        .email
        .filter(|email| !email.trim().is_empty())
        .map(|email| parse_email("email", &email))
        .transpose()?;
    state
        .db
        .write(move |connection| {
            let user = queries::get_user(connection, user_id)?;
            if user.is_mobile_verified && user.mobile != mobile {
                return Err(ApiError::VerificationRequired {
                    field: "mobile".to_owned(),
                });
            }
            if user.is_email_verified && user.email != email {
                return Err(ApiError::VerificationRequired {
                    field: "email".to_owned(),
                });
            }
            let updated_user = UserRow {
                full_name,
                company,
                trade,
                mobile,
                email,
                ..user
            };
            Ok(queries::update_user(connection, &updated_user)?.into())
        })
        .await
}

pub async fn verify_contact(
    state: &AppState,
    user_id: Id,
    request: VerifyCodeRequest,
) -> ApiResult<User> {
    let contact = Contact::parse("contact", &request.contact)?;
    // The code is checked first, so that only the contact's holder learns that it is in use.
    consume_code(state, &contact, &request.code).await?;
    state
        .db
        .write(move |connection| {
            let holder = queries::find_user_by_verified_contact(connection, &contact)?;
            if holder.is_some_and(|holder| holder.id != user_id) {
                return Err(ApiError::ContactInUse);
            }
            let mut user = queries::get_user(connection, user_id)?;
            user.set_verified_contact(contact);
            Ok(queries::update_user(connection, &user)?.into())
        })
        .await
}

/// Refuses a user who has not saved Profile setup, because every site record carries a name.
pub fn require_profile(connection: &mut SqliteConnection, user_id: Id) -> ApiResult<()> {
    if !queries::get_user(connection, user_id)?.has_profile() {
        return Err(ApiError::Forbidden);
    }
    Ok(())
}
