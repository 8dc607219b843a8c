//! The HTTP server: middleware, the route table and the OpenAPI document.

mod authentication;
pub mod client_limit;
mod downloads;
mod health;
mod openapi;
mod request_log;
mod routes;
mod server;

pub use authentication::CurrentUser;
pub use downloads::{BinaryBody, build_attachment_header, build_pdf_response};
pub use openapi::build_openapi;
pub use server::start_server;
