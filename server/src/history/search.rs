use unicode_normalization::UnicodeNormalization;

use crate::attendance::models::AttendanceRow;

/// Matches text in Rust, because SQLite's `LIKE` folds neither accents nor non-ASCII case.
pub struct SearchQuery {
    words: Vec<String>,
}

impl SearchQuery {
    pub fn new(query: &str) -> Self {
        Self {
            words: fold_text(query)
                .split_whitespace()
                .map(str::to_owned)
                .collect(),
        }
    }

    pub fn matches_row(&self, row: &AttendanceRow) -> bool {
        if self.words.is_empty() {
            return true;
        }
        let fields = [&row.full_name, &row.company, &row.trade, &row.reason];
        let text = fold_text(&fields.map(String::as_str).join(" "));
        self.words.iter().all(|word| text.contains(word))
    }
}

/// Lowercases `text` and removes its accents and apostrophes, as the app's own search does.
fn fold_text(text: &str) -> String {
    text.nfd()
        .filter(|character| !matches!(character, '\u{300}'..='\u{36f}' | '\'' | '’'))
        .flat_map(char::to_lowercase)
        .collect()
}
