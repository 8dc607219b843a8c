//! A manager's filtered view of past attendance, and its totals.

mod cursor;
pub mod dto;
mod queries;
pub mod record;
pub mod routes;
pub mod selection;
mod service;
pub mod totals;
