//! Evacuation roll calls. A phone takes one, with or without signal, and sends it once finished.

pub mod dto;
pub mod models;
mod pdf;
pub mod queries;
pub mod routes;
pub mod service;
