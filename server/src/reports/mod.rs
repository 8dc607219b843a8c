//! Induction reports: what managers read in the app, the PDF, the e-mail and its delivery queue.

pub mod models;
pub mod queue;
