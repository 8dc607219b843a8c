//! Uploaded files. A file is immutable, and has the permissions of the record that owns it.

pub mod dto;
pub mod models;
pub mod photos;
pub mod queries;
pub mod routes;
pub mod service;
pub mod storage;
mod upload_stream;
