//! A site's members as its managers see them: roles, ownership and blocking.

pub mod dto;
pub mod queries;
pub mod routes;
pub mod service;
