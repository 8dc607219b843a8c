//! SMS sign-off requests.

pub mod dto;
pub mod models;
pub mod queries;
pub mod quota;
pub mod routes;
mod service;
