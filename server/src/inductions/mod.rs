//! Inductions: their submission, their completion by the last upload, and later acknowledgements.

pub mod completion;
pub mod dto;
pub mod models;
pub mod queries;
pub mod requirements;
pub mod routes;
pub mod service;
mod validation;
