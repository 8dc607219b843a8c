use diesel::prelude::*;

use crate::clock::{CalendarDate, UtcInstant};
use crate::db::Id;
use crate::db::schema::{saved_cards, submitted_cards};

#[derive(Clone, Queryable, Selectable, Insertable)]
#[diesel(table_name = submitted_cards)]
pub struct SubmittedCardRow {
    pub id: Id,
    pub membership_id: Id,
    /// `None` for a card that was sent after the induction.
    pub induction_id: Option<Id>,
    /// `None` for the safety card.
    pub licence_type: Option<String>,
    pub number: String,
    /// `None` for a card that does not expire.
    pub expiry_date: Option<CalendarDate>,
    pub photo_media_id: Id,
    pub submitted_at: UtcInstant,
}

#[derive(Clone, Queryable, Selectable, Insertable)]
#[diesel(table_name = saved_cards)]
pub struct SavedCardRow {
    pub id: Id,
    pub user_id: Id,
    pub licence_type: Option<String>,
    pub number: String,
    pub expiry_date: Option<CalendarDate>,
    pub photo_media_id: Id,
    pub updated_at: UtcInstant,
}

impl SubmittedCardRow {
    pub fn type_key(&self) -> CardTypeKey {
        CardTypeKey::new(self.licence_type.as_deref())
    }
}

impl SavedCardRow {
    pub fn type_key(&self) -> CardTypeKey {
        CardTypeKey::new(self.licence_type.as_deref())
    }

    /// Whether `submitted_card` is an earlier card of this type, with another number or expiry date.
    pub fn is_renewal_of(&self, submitted_card: &SubmittedCardRow) -> bool {
        self.type_key() == submitted_card.type_key()
            && self.updated_at >= submitted_card.submitted_at
            && (self.number != submitted_card.number
                || self.expiry_date != submitted_card.expiry_date)
    }
}

/// Identifies a type of card. It ignores case, because each site types its own licence names.
#[derive(PartialEq, Eq, PartialOrd, Ord)]
pub struct CardTypeKey(Option<String>);

impl CardTypeKey {
    pub fn new(licence_type: Option<&str>) -> Self {
        Self(licence_type.map(str::to_lowercase))
    }
}
