//! Dates and times as e-mails and PDFs print them.

use jiff::ZonedDateTime;
use jiff::civil::Date;

/// `7:02 am`
pub fn format_time(time: &ZonedDateTime) -> String {
    time.strftime("%-I:%M %P").to_string()
}

/// `4 January 2027`
pub fn format_date(date: Date) -> String {
    date.strftime("%-d %B %Y").to_string()
}

/// `Monday 4 January 2027`
pub fn format_weekday_date(date: Date) -> String {
    date.strftime("%A %-d %B %Y").to_string()
}

/// `4 January 2027, 7:02 am`
pub fn format_date_time(time: &ZonedDateTime) -> String {
    format!("{}, {}", format_date(time.date()), format_time(time))
}
