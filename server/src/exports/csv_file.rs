use std::fs::File;
use std::io::Write;
use std::path::Path;

use anyhow::Context;
use csv::{Terminator, WriterBuilder};
use diesel::SqliteConnection;

use super::columns::{COLUMNS, Cell, build_cells};
use super::export::Export;
use crate::error::ApiResult;

/// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";

/// A spreadsheet evaluates a field that starts with one of these, quoted or not.
const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];

pub fn write_csv(
    connection: &mut SqliteConnection,
    export: &Export,
    temporary_directory: &Path,
) -> ApiResult<File> {
    let mut file = tempfile::tempfile_in(temporary_directory)?;
    file.write_all(BYTE_ORDER_MARK.as_bytes())?;
    let mut writer = WriterBuilder::new()
        .terminator(Terminator::CRLF)
        .from_writer(file);
    writer
        .write_record(COLUMNS.map(|(heading, _)| heading))
        .context("cannot write the CSV headings")?;
    for record in export.selection.iterate_records(connection)? {
        writer
            .write_record(build_cells(export, &record?).map(format_cell))
            .context("cannot write a CSV row")?;
    }
    Ok(writer.into_inner().context("cannot flush the CSV file")?)
}

fn format_cell(cell: Cell) -> String {
    match cell {
        Cell::Text(text) => escape_formulas(&text),
        Cell::Date(date) => date.to_string(),
        Cell::Time(time) => time.strftime("%H:%M").to_string(),
        Cell::Hours(hours) => hours.to_string(),
        Cell::Blank => String::new(),
    }
}

/// In a locale with a decimal comma, Excel also starts a new cell after each semicolon.
fn escape_formulas(text: &str) -> String {
    let mut escaped_text = String::with_capacity(text.len());
    for segment in text.split_inclusive(';') {
        if segment
            .trim_start_matches('"')
            .starts_with(FORMULA_PREFIXES)
        {
            escaped_text.push('\'');
        }
        escaped_text.push_str(segment);
    }
    escaped_text
}
