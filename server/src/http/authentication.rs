use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header;
use actix_web::middleware::Next;
use actix_web::web::{Data, ReqData};
use actix_web::{Error, HttpMessage};

use crate::accounts::access_tokens::AuthenticatedUser;
use crate::accounts::service::authenticate_user;
use crate::state::AppState;

/// Extracts the user whom [`require_access_token`] authenticated.
pub type CurrentUser = ReqData<AuthenticatedUser>;

pub async fn require_access_token(
    state: Data<AppState>,
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let access_token = get_bearer_token(&request).unwrap_or_default();
    match authenticate_user(&state, access_token).await {
        Ok(user) => {
            request.extensions_mut().insert(user);
            Ok(next.call(request).await?.map_into_left_body())
        }
        Err(error) => Ok(request.error_response(error).map_into_right_body()),
    }
}

fn get_bearer_token(request: &ServiceRequest) -> Option<&str> {
    request
        .headers()
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?
        .strip_prefix("Bearer ")
}
