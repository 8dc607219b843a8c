//! Fakes for development and tests. The production binary does not link this crate.

pub mod clock;
pub mod control;
pub mod server;
pub mod sms;
pub mod smtp;
