//! Safety cards and licences. A saved card belongs to an account and can be replaced. A submitted
//! card is a site's evidence and never changes.

pub mod dto;
pub mod expiry;
pub mod models;
pub mod queries;
pub mod routes;
pub mod saved_cards;
pub mod submitted_cards;
