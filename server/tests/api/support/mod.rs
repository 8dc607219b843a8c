//! The test server, its client, and builders. A test file imports `crate::support::*`.

mod app;
pub mod attendance;
mod client;
mod codes;
pub mod command;
pub mod documents;
pub mod files;
pub mod inductions;
pub mod people;
pub mod register;
pub mod reports;
pub mod sites;

pub use app::{TestApp, build_http_client, parse_instant};
pub use client::{TestResponse, TestUser, assert_error, assert_field_error};
pub use reqwest::{Method, StatusCode};
pub use serde_json::{Value, json};
pub use tallygate_server::db::Id;
