//! Keyset pagination. A query loads one row more than a page holds, to learn whether more follow.

/// Truncates `rows` to `page_size`. Returns the cursor of the last kept row if any were dropped.
pub fn truncate_page<Row, Cursor>(
    rows: &mut Vec<Row>,
    page_size: usize,
    get_cursor: impl FnOnce(&Row) -> Cursor,
) -> Option<Cursor> {
    if rows.len() <= page_size {
        return None;
    }
    rows.truncate(page_size);
    rows.last().map(get_cursor)
}
