//! Text search. It runs in Rust, because SQLite's `LIKE` folds neither accents nor non-ASCII case.

use unicode_normalization::UnicodeNormalization;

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

    /// Whether each word of the query occurs in one of `fields`.
    pub fn matches_fields(&self, fields: &[&str]) -> bool {
        if self.words.is_empty() {
            return true;
        }
        let text = fold_text(&fields.join(" "));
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
