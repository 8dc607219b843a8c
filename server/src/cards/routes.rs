use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use utoipa_actix_web::service_config::ServiceConfig;

use super::dto::{SaveCardRequest, SavedCard, SubmitCardRequest};
use super::{saved_cards, submitted_cards};
use crate::db::Id;
use crate::error::ApiResult;
use crate::http::CurrentUser;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_saved_cards)
        .service(save_card)
        .service(delete_saved_card)
        .service(submit_card);
}

/// List the caller's saved cards, safety card first
#[utoipa::path(tag = "cards", responses((status = OK, body = Vec<SavedCard>)))]
#[get("/me/cards")]
async fn list_saved_cards(
    state: Data<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<SavedCard>>> {
    saved_cards::list_saved_cards(&state, user.id)
        .await
        .map(Json)
}

/// Save a card to the caller's account, replacing any of the same type
#[utoipa::path(tag = "cards", responses((status = NO_CONTENT)))]
#[post("/me/cards")]
async fn save_card(
    state: Data<AppState>,
    user: CurrentUser,
    body: Json<SaveCardRequest>,
) -> ApiResult<HttpResponse> {
    saved_cards::save_card(&state, user.id, body.into_inner()).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Delete a saved card and its photo. Sites keep their copies
#[utoipa::path(tag = "cards", params(("cardId" = Id, Path)), responses((status = NO_CONTENT)))]
#[delete("/me/cards/{cardId}")]
async fn delete_saved_card(
    state: Data<AppState>,
    user: CurrentUser,
    card_id: Path<Id>,
) -> ApiResult<HttpResponse> {
    saved_cards::delete_saved_card(&state, user.id, *card_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Submit a renewed or newly required card to a site where the caller is inducted
#[utoipa::path(tag = "cards", params(("siteId" = Id, Path)), responses((status = NO_CONTENT)))]
#[post("/sites/{siteId}/cards")]
async fn submit_card(
    state: Data<AppState>,
    user: CurrentUser,
    site_id: Path<Id>,
    body: Json<SubmitCardRequest>,
) -> ApiResult<HttpResponse> {
    submitted_cards::submit_card(&state, user.id, *site_id, body.into_inner()).await?;
    Ok(HttpResponse::NoContent().finish())
}
