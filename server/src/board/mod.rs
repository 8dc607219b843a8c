//! The on-site board and its live updates.

pub mod changes;
pub mod dto;
mod queries;
pub mod routes;
mod service;
mod socket;
mod subscription;
