use diesel::prelude::*;

use super::contact::Contact;
use crate::clock::UtcInstant;
use crate::db::Id;
use crate::db::schema::{one_time_codes, users};

#[derive(Clone, Queryable, Selectable, Insertable, Identifiable, AsChangeset)]
#[diesel(table_name = users, treat_none_as_null = true)]
pub struct UserRow {
    pub id: Id,
    pub full_name: String,
    pub company: String,
    pub trade: String,
    pub mobile: Option<String>,
    pub is_mobile_verified: bool,
    pub email: Option<String>,
    pub is_email_verified: bool,
    pub created_at: UtcInstant,
    pub deleted_at: Option<UtcInstant>,
}

impl UserRow {
    /// An account that has logged in with `contact` and has no profile yet.
    pub fn new(contact: Contact, now: UtcInstant) -> Self {
        let mut user = Self::blank(Id::generate(), now);
        user.set_verified_contact(contact);
        user
    }

    pub fn blank(id: Id, created_at: UtcInstant) -> Self {
        Self {
            id,
            full_name: String::new(),
            company: String::new(),
            trade: String::new(),
            mobile: None,
            is_mobile_verified: false,
            email: None,
            is_email_verified: false,
            created_at,
            deleted_at: None,
        }
    }

    pub fn set_verified_contact(&mut self, contact: Contact) {
        match contact {
            Contact::Mobile(mobile) => {
                self.mobile = Some(mobile);
                self.is_mobile_verified = true;
            }
            Contact::Email(email) => {
                self.email = Some(email);
                self.is_email_verified = true;
            }
        }
    }

    pub fn has_profile(&self) -> bool {
        !self.full_name.is_empty()
    }
}

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = one_time_codes)]
pub struct OneTimeCodeRow {
    pub id: Id,
    pub contact: String,
    pub code_hash: String,
    pub attempt_count: i32,
    pub created_at: UtcInstant,
}
