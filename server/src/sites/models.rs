use anyhow::Context;
use diesel::prelude::*;
use jiff::tz::TimeZone;

use crate::clock::UtcInstant;
use crate::db::schema::sites;
use crate::db::{Id, JsonColumn};

#[derive(Clone, PartialEq, Queryable, Selectable, Insertable, Identifiable, AsChangeset)]
#[diesel(table_name = sites, treat_none_as_null = true)]
pub struct SiteRow {
    pub id: Id,
    pub code: String,
    pub owner_id: Id,
    pub name: String,
    pub address_text: String,
    pub time_zone: String,
    pub report_email: Option<String>,
    pub required_licence_types: JsonColumn<Vec<String>>,
    pub reason_presets: JsonColumn<Vec<String>>,
    pub revision_number: i32,
    pub edit_version: i32,
    pub created_at: UtcInstant,
    pub archived_at: Option<UtcInstant>,
}

impl SiteRow {
    pub fn is_archived(&self) -> bool {
        self.archived_at.is_some()
    }

    pub fn load_time_zone(&self) -> anyhow::Result<TimeZone> {
        TimeZone::get(&self.time_zone)
            .with_context(|| format!("site {} has an unknown time zone", self.id))
    }
}
