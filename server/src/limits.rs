//! Size limits on input. A text length is a count of characters.

use serde_json::{Value, json};

pub const MAX_JSON_BYTES: usize = 1024 * 1024;
pub const MAX_FILE_BYTES: usize = 25 * 1024 * 1024;
pub const MAX_DAILY_UPLOAD_BYTES: i64 = 2 * 1024 * 1024 * 1024;
pub const MAX_IMAGE_PIXELS: u64 = 100_000_000;

pub const MAX_NAME_LENGTH: usize = 100;
pub const MAX_TITLE_LENGTH: usize = 200;
pub const MAX_REVISION_LABEL_LENGTH: usize = 12;
pub const MAX_VERSION_NOTE_LENGTH: usize = 200;
pub const MAX_ADDRESS_LENGTH: usize = 300;
pub const MAX_EMAIL_LENGTH: usize = 254;
pub const MAX_CARD_NUMBER_LENGTH: usize = 50;
pub const MAX_REASON_LENGTH: usize = 200;
pub const MAX_NOTICE_LENGTH: usize = 1000;

pub const MAX_LICENCE_TYPES_PER_SITE: usize = 30;
pub const MAX_REASON_PRESETS_PER_SITE: usize = 30;
pub const MAX_NOTICES_PER_SITE: usize = 200;
pub const MAX_DOCUMENTS_PER_SITE: usize = 2000;
pub const MAX_PEOPLE_PER_ROLL_CALL: usize = 5000;
pub const MAX_PDF_REGISTER_ROWS: usize = 10_000;

pub const MAX_SAVED_CARDS_PER_USER: usize = 100;
pub const CARD_EXPIRY_WARNING_DAYS: i64 = 30;
pub const MIN_SIGNATURE_POINTS: usize = 10;

/// The limits that the app checks too. They reach it through the OpenAPI document.
pub fn describe_limits() -> Value {
    json!({
        "fileBytes": MAX_FILE_BYTES,
        "nameLength": MAX_NAME_LENGTH,
        "titleLength": MAX_TITLE_LENGTH,
        "revisionLabelLength": MAX_REVISION_LABEL_LENGTH,
        "versionNoteLength": MAX_VERSION_NOTE_LENGTH,
        "addressLength": MAX_ADDRESS_LENGTH,
        "emailLength": MAX_EMAIL_LENGTH,
        "cardNumberLength": MAX_CARD_NUMBER_LENGTH,
        "cardExpiryWarningDays": CARD_EXPIRY_WARNING_DAYS,
        "minSignaturePoints": MIN_SIGNATURE_POINTS,
        "reasonLength": MAX_REASON_LENGTH,
        "noticeLength": MAX_NOTICE_LENGTH,
        "licenceTypesPerSite": MAX_LICENCE_TYPES_PER_SITE,
        "reasonPresetsPerSite": MAX_REASON_PRESETS_PER_SITE,
        "noticesPerSite": MAX_NOTICES_PER_SITE,
    })
}
