//! The attendance register and a worker's timesheet, as CSV, XLSX and PDF.

mod columns;
mod csv_file;
pub mod dto;
mod export;
mod labels;
mod pdf_changes;
mod pdf_file;
pub mod routes;
mod service;
mod xlsx_file;
mod xlsx_summary;
