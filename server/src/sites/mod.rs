//! Sites and their codes.

pub mod codes;
pub mod dto;
pub mod models;
pub mod queries;
pub mod routes;
pub mod service;
