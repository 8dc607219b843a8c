//! Reading and writing PDFs and images. The work runs in a child process, so that a hostile file
//! or a huge register can exhaust only that process.

mod file_names;
mod job;
mod pdf;
mod renderer;
mod thumbnail;
mod uploads;

pub use file_names::sanitize_file_name;
pub use job::run_job_from_stdin;
pub use pdf::PdfRequest;
pub use renderer::Renderer;
pub use uploads::UploadPurpose;
