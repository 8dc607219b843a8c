//! The gate poster, and the public page that its QR code opens.

mod link_page;
mod poster;
pub mod routes;
