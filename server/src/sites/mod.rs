//! Sites and their codes.

pub mod codes;
mod creation;
pub mod dto;
mod management;
pub mod models;
pub mod queries;
pub mod requests;
pub mod routes;
pub mod service;
mod templates;
