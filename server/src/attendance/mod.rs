//! Attendance records: every write to one, and the append-only events that explain it.

pub mod auto_close;
pub mod corrections;
pub mod dto;
pub mod events;
pub mod models;
pub mod queries;
pub mod reading;
pub mod requests;
pub mod routes;
pub mod sign_in;
pub mod sign_off;
pub mod time_rules;
mod transaction;
