//! Sites and their codes.

pub mod codes;
pub mod dto;
pub mod management;
pub mod models;
pub mod queries;
pub mod requests;
pub mod routes;
pub mod service;
