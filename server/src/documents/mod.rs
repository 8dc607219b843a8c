//! Plans, specifications and safety documents, with their versions.

mod access;
pub mod dto;
pub mod models;
pub mod queries;
pub mod routes;
pub mod service;
pub mod thumbnails;
pub mod versions;
pub mod views;
