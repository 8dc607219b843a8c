use std::fs::File;
use std::path::Path;

use diesel::SqliteConnection;
use rust_xlsxwriter::{ExcelDateTime, Format, Workbook, Worksheet, XlsxError};

use super::columns::{COLUMNS, Cell, build_cells};
use super::export::Export;
use super::xlsx_summary::write_summary_sheet;
use crate::error::{ApiError, ApiResult};
use crate::history::totals::SummaryBuilder;

/// The rows of a worksheet, less its headings.
const MAX_RECORD_COUNT: u32 = 1_048_575;

pub struct CellFormats {
    pub heading: Format,
    pub hours: Format,
    date: Format,
    time: Format,
}

impl Default for CellFormats {
    fn default() -> Self {
        Self {
            heading: Format::new().set_bold().set_background_color("#E1F6E3"),
            hours: Format::new().set_num_format("0.00"),
            date: Format::new().set_num_format("d mmm yyyy"),
            time: Format::new().set_num_format("hh:mm"),
        }
    }
}

impl From<XlsxError> for ApiError {
    fn from(error: XlsxError) -> Self {
        Self::Internal(error.into())
    }
}

pub fn write_xlsx(
    connection: &mut SqliteConnection,
    export: &Export,
    temporary_directory: &Path,
) -> ApiResult<File> {
    let formats = CellFormats::default();
    let mut workbook = Workbook::new();
    workbook.set_tempdir(temporary_directory)?;
    let sheet = workbook.add_worksheet_with_constant_memory()?;
    write_headings(sheet, &formats)?;

    let mut summary_builder = SummaryBuilder::default();
    let mut record_count = 0;
    for record in export.selection.iterate_records(connection)? {
        let record = record?;
        record_count += 1;
        if record_count > MAX_RECORD_COUNT {
            return Err(ApiError::ExportTooLarge {
                limit: MAX_RECORD_COUNT as usize,
            });
        }
        write_cells(sheet, record_count, build_cells(export, &record), &formats)?;
        summary_builder.add_record(&record);
    }
    sheet.autofilter(0, 0, record_count, COLUMNS.len() as u16 - 1)?;

    let summary = summary_builder.into_summary();
    write_summary_sheet(workbook.add_worksheet(), export, &summary, &formats)?;
    let file = tempfile::tempfile_in(temporary_directory)?;
    workbook.save_to_writer(&file)?;
    Ok(file)
}

fn write_headings(sheet: &mut Worksheet, formats: &CellFormats) -> Result<(), XlsxError> {
    sheet.set_name("Visits")?.set_freeze_panes(1, 0)?;
    for (column, (heading, width)) in (0..).zip(COLUMNS) {
        sheet.set_column_width(column, width)?;
        sheet.write_string_with_format(0, column, heading, &formats.heading)?;
    }
    Ok(())
}

fn write_cells(
    sheet: &mut Worksheet,
    row: u32,
    cells: [Cell; COLUMNS.len()],
    formats: &CellFormats,
) -> Result<(), XlsxError> {
    for (column, cell) in (0..).zip(cells) {
        match cell {
            // A string cell is never evaluated, whatever it starts with.
            Cell::Text(text) => sheet.write_string(row, column, text)?,
            Cell::Date(date) => {
                let value = ExcelDateTime::from_ymd(
                    date.year() as u16,
                    date.month() as u8,
                    date.day() as u8,
                )?;
                sheet.write_datetime_with_format(row, column, value, &formats.date)?
            }
            Cell::Time(time) => {
                let value = ExcelDateTime::from_hms(
                    time.hour() as u16,
                    time.minute() as u8,
                    time.second(),
                )?;
                sheet.write_datetime_with_format(row, column, value, &formats.time)?
            }
            Cell::Hours(hours) => {
                sheet.write_number_with_format(row, column, hours, &formats.hours)?
            }
            Cell::Blank => continue,
        };
    }
    Ok(())
}
