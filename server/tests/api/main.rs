//! Tests of the server's rules over HTTP. Each test has its own server and database.

#![allow(clippy::unwrap_used)]

mod support;

mod attendance;
mod induction_submission;
mod backups;
mod client_limits;
mod contact_verification;
mod media;
mod one_time_codes;
mod production_binary;
mod profile;
mod site_creation;
mod site_lookup;
mod sms_limits;
mod sms_webhook;
mod tokens;
