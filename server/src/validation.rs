//! Normalisation and limits for text that users type.

use unicode_normalization::UnicodeNormalization;

use crate::error::{ApiError, ApiResult};

/// Returns `value` as one normalised line of 1 to `max_length` characters.
pub fn parse_line(field: &str, value: &str, max_length: usize) -> ApiResult<String> {
    check_length(field, normalize_line(value), max_length)
}

/// Like [`parse_line`], but a missing or blank `value` is `None`.
pub fn parse_optional_line(
    field: &str,
    value: Option<&str>,
    max_length: usize,
) -> ApiResult<Option<String>> {
    value
        .map(normalize_line)
        .filter(|line| !line.is_empty())
        .map(|line| check_length(field, line, max_length))
        .transpose()
}

/// Like [`parse_line`], but keeps line breaks.
pub fn parse_multiline_text(field: &str, value: &str, max_length: usize) -> ApiResult<String> {
    let lines: Vec<String> = value.lines().map(normalize_line).collect();
    check_length(field, lines.join("\n").trim().to_owned(), max_length)
}

/// Parses each of `values` as a line and drops case-insensitive duplicates.
pub fn parse_distinct_lines(
    field: &str,
    values: &[String],
    max_count: usize,
    max_length: usize,
) -> ApiResult<Vec<String>> {
    check_count(field, values.len(), max_count)?;
    let mut lines: Vec<String> = Vec::new();
    for value in values {
        let line = parse_line(field, value, max_length)?;
        if !lines
            .iter()
            .any(|other| other.to_lowercase() == line.to_lowercase())
        {
            lines.push(line);
        }
    }
    Ok(lines)
}

pub fn check_count(field: &str, count: usize, limit: usize) -> ApiResult<()> {
    if count > limit {
        return Err(ApiError::TooMany {
            field: field.to_owned(),
            limit,
        });
    }
    Ok(())
}

/// Applies NFC, trims, and turns each run of white space or control characters into one space.
fn normalize_line(value: &str) -> String {
    let words: Vec<&str> = value
        .split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect();
    words.join(" ").nfc().collect()
}

fn check_length(field: &str, text: String, limit: usize) -> ApiResult<String> {
    let field = field.to_owned();
    match text.chars().count() {
        0 => Err(ApiError::Required { field }),
        length if length > limit => Err(ApiError::TooLong { field, limit }),
        _ => Ok(text),
    }
}
