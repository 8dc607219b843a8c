//! Induction reports: what managers read in the app, the PDF, the e-mail and its delivery queue.

mod content;
pub mod delivery;
mod detail;
pub mod dto;
mod email;
mod evidence;
mod listing;
pub mod models;
mod pdf;
mod queries;
pub mod queue;
mod resend;
pub mod routes;
