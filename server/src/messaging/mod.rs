//! Outgoing e-mail and SMS.

pub mod mail;
pub mod sms;
pub mod sms_webhook;
