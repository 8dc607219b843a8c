//! Accounts: one-time codes, tokens and the profile.

pub mod access_tokens;
pub mod code_hasher;
mod code_messages;
pub mod contact;
pub mod dto;
pub mod models;
pub mod one_time_codes;
pub mod profile;
pub mod queries;
mod refresh_tokens;
pub mod routes;
pub mod service;
