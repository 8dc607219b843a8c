//! Plans, specifications and safety documents, with their versions.

pub mod models;
pub mod queries;
