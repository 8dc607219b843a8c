//! A site's rules and notices.

pub mod dto;
pub mod models;
pub mod queries;
pub mod routes;
pub mod service;
