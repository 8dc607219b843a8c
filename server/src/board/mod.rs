//! The on-site board.

pub mod changes;
