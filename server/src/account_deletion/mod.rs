//! Deleting an account. Its contacts are erased, and its safety records stay under their sites.

mod dto;
mod queries;
pub mod routes;
mod service;
