//! Site revisions: immutable snapshots of everything that an induction shows and requires.

pub mod models;
pub mod queries;
pub mod routes;
pub mod service;
