//! The on-site board.

pub mod changes;
pub mod dto;
mod queries;
pub mod routes;
pub mod service;
