//! Tests of the server's rules over HTTP. Each test has its own server and database.

#![allow(clippy::unwrap_used)]

mod support;

mod account_deletion;
mod attendance;
mod authorization;
mod backups;
mod card_photos;
mod client_limits;
mod contact_verification;
mod documents;
mod gate_poster;
mod image_normalization;
mod induction_requirements;
mod induction_submission;
mod induction_validation;
mod media;
mod media_downloads;
mod notices;
mod one_time_codes;
mod people;
mod production_binary;
mod profile;
mod register;
mod report_detail;
mod report_email;
mod report_list;
mod report_queue;
mod retention;
mod roll_calls;
mod saved_cards;
mod site_creation;
mod site_lookup;
mod site_management;
mod site_removal;
mod site_templates;
mod sms_limits;
mod sms_webhook;
mod tokens;
mod upload_validation;
