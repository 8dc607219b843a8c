use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::models::SavedCardRow;
use crate::clock::{CalendarDate, UtcInstant};
use crate::db::Id;
use crate::error::ApiResult;
use crate::limits::{MAX_CARD_NUMBER_LENGTH, MAX_NAME_LENGTH};
use crate::validation::parse_line;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardDetails {
    /// Null for the safety card.
    #[schema(required)]
    pub licence_type: Option<String>,
    pub number: String,
    /// Null for a card that does not expire. It cannot be omitted.
    #[schema(required)]
    #[serde(deserialize_with = "Option::deserialize")]
    pub expiry_date: Option<CalendarDate>,
}

impl CardDetails {
    /// Returns the details normalised. `field` is the path of the card in its request.
    pub fn validate(&self, field: &str) -> ApiResult<Self> {
        let type_field = format!("{field}.licenceType");
        let number_field = format!("{field}.number");
        Ok(Self {
            licence_type: self
                .licence_type
                .as_deref()
                .map(|licence_type| parse_line(&type_field, licence_type, MAX_NAME_LENGTH))
                .transpose()?,
            number: parse_line(&number_field, &self.number, MAX_CARD_NUMBER_LENGTH)?,
            expiry_date: self.expiry_date,
        })
    }
}

/// A card as it is submitted to a site.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CardSubmission {
    #[serde(flatten)]
    pub details: CardDetails,
    /// A new random UUID, which is reserved for the photo's upload.
    pub photo_media_id: Id,
    /// The photo of one of the caller's saved cards. It is copied, so no upload is needed.
    pub source_media_id: Option<Id>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubmitCardRequest {
    pub id: Id,
    pub card: CardSubmission,
    pub submitted_at: UtcInstant,
    /// The device's clock when it sent this request.
    pub sent_at: UtcInstant,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaveCardRequest {
    pub id: Id,
    pub card: CardDetails,
    /// An unattached image that the caller uploaded. Omit it to keep the replaced card's photo.
    pub uploaded_media_id: Option<Id>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedCard {
    pub id: Id,
    #[serde(flatten)]
    pub details: CardDetails,
    pub photo_media_id: Id,
    /// The caller's open sites whose newest card of this type has another number or expiry date.
    pub outdated_site_ids: Vec<Id>,
}

impl SavedCard {
    pub fn new(card: SavedCardRow, outdated_site_ids: Vec<Id>) -> Self {
        Self {
            id: card.id,
            details: CardDetails {
                licence_type: card.licence_type,
                number: card.number,
                expiry_date: card.expiry_date,
            },
            photo_media_id: card.photo_media_id,
            outdated_site_ids,
        }
    }
}
