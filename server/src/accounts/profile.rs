use diesel::SqliteConnection;

use super::contact::{parse_email, parse_mobile};
use super::dto::{UpdateProfileRequest, User};
use super::models::UserRow;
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

/// Refuses a user who has not saved Profile setup, because every site record carries a name.
pub fn require_profile(connection: &mut SqliteConnection, user_id: Id) -> ApiResult<()> {
    if !queries::get_user(connection, user_id)?.has_profile() {
        return Err(ApiError::Forbidden);
    }
    Ok(())
}
