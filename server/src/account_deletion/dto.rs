use serde::Serialize;
use utoipa::ToSchema;

use crate::db::Id;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnedSite {
    pub id: Id,
    pub name: String,
    /// The manager who would own the site. Null when there is none, so that it would be archived.
    #[schema(required)]
    pub successor_name: Option<String>,
}
