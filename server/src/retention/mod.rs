//! Purges records that are more than seven years old, and files that no record names.

mod queries;
pub mod service;
