const RESERVED_CHARACTERS: &str = r#"/\:*?"<>|"#;

/// Replaces the characters that Windows, Android or iOS refuse in a file name.
pub fn sanitize_file_name(file_name: &str) -> String {
    file_name.replace(
        |character: char| character.is_control() || RESERVED_CHARACTERS.contains(character),
        "-",
    )
}
