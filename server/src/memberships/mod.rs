//! A user's role and induction state at a site, and the permission guards that follow from them.

pub mod guards;
pub mod late_events;
pub mod models;
pub mod queries;
