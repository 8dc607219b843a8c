//! The SQLite database and the column types that every domain shares.

mod database;
mod id;
mod json_column;
pub mod schema;
mod text_column;

pub use database::Database;
pub use id::Id;
pub use json_column::JsonColumn;
pub(crate) use text_column::impl_text_column;
