//! Tests of the server's rules over HTTP. Each test has its own server and database.

#![allow(clippy::unwrap_used)]

mod support;

mod induction_submission;
mod media;
mod one_time_codes;
mod profile;
mod site_creation;
mod site_lookup;
mod tokens;
