//! The one error type of the API.

mod response;

use serde::Serialize;
use utoipa::ToSchema;

use crate::limits::{MAX_DAILY_UPLOAD_BYTES, MAX_FILE_BYTES, MAX_IMAGE_PIXELS, MAX_JSON_BYTES};
pub use response::ErrorResponse;

pub type ApiResult<T> = Result<T, ApiError>;

/// A variant's name is its `code` on the wire, which the app maps to users' words.
#[derive(Debug, thiserror::Error, strum::EnumDiscriminants)]
#[strum_discriminants(
    name(ErrorCode),
    derive(Serialize, ToSchema),
    serde(rename_all = "snake_case")
)]
#[strum_discriminants(doc = "The cause of an error response.")]
pub enum ApiError {
    // Any route
    #[error("{field} is required")]
    Required { field: String },
    #[error("{field} is longer than {limit} characters")]
    TooLong { field: String, limit: usize },
    #[error("{field} has more than {limit} items")]
    TooMany { field: String, limit: usize },
    #[error("{field} {reason}")]
    InvalidValue { field: String, reason: String },
    #[error("malformed request: {0}")]
    MalformedRequest(String),
    #[error("the JSON body is larger than {MAX_JSON_BYTES} bytes")]
    BodyTooLarge,
    #[error("the request body stalled")]
    RequestTimeout,
    #[error("the token is missing, expired or revoked")]
    Unauthenticated,
    #[error("the user is not permitted to do this")]
    Forbidden,
    #[error("the record does not exist")]
    NotFound,
    #[error("the id belongs to another record")]
    IdConflict,
    #[error("the record was changed after editVersion was read")]
    EditConflict,
    #[error("rate limit exceeded; retry in {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: i64 },
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),

    // Accounts
    #[error("{field} is not a valid mobile number in E.164 form")]
    InvalidMobile { field: String },
    #[error("{field} is not a valid e-mail address")]
    InvalidEmail { field: String },
    #[error("the one-time code is wrong")]
    CodeIncorrect,
    #[error("the one-time code is expired or void")]
    CodeExpired,
    #[error("the contact is verified by another account")]
    ContactInUse,
    #[error("{field} is verified, so changing it requires a one-time code")]
    VerificationRequired { field: String },

    // Messages
    #[error("no SMS sender is configured")]
    SmsUnavailable,
    #[error("the number's country is not in the SMS allowlist")]
    SmsCountryNotAllowed,
    #[error("the server's daily SMS budget is exhausted")]
    SmsBudgetExhausted { retry_after_seconds: i64 },
    #[error("the SMS could not be sent")]
    SmsFailed,
    #[error("the e-mail could not be sent")]
    EmailFailed,

    // Sites
    #[error("no site has this code")]
    SiteCodeNotFound,
    #[error("the site is archived")]
    SiteClosed,
    #[error("the site has inductions or attendance records")]
    SiteHasRecords,
    #[error("the user is blocked from this site")]
    MemberBlocked,
    #[error("{0}")]
    MemberConflict(&'static str),
    #[error("the user has not completed this site's induction")]
    InductionRequired,

    // Files
    #[error("the file is empty")]
    FileEmpty,
    #[error("the file is larger than {MAX_FILE_BYTES} bytes")]
    FileTooLarge,
    #[error("the file's content is not of an accepted type")]
    FileTypeUnsupported,
    #[error("the file is damaged or incomplete")]
    FileDamaged,
    #[error("the PDF requires a password")]
    FilePasswordProtected,
    #[error("the image has more than {MAX_IMAGE_PIXELS} pixels")]
    ImageTooLarge,
    #[error("the account has uploaded {MAX_DAILY_UPLOAD_BYTES} bytes in 24 hours")]
    UploadQuotaExceeded { retry_after_seconds: i64 },

    // Inductions
    #[error("{field} is before the date of submission")]
    CardExpired { field: String },
    #[error("{field} lacks a required licence type")]
    LicenceMissing { field: String },
    #[error("{field} lacks a required document")]
    DocumentNotOpened { field: String },
    #[error("{field} has fewer than 10 points")]
    SignatureEmpty { field: String },

    // Attendance
    #[error("{field} is before the arrival")]
    DepartureBeforeArrival { field: String },
    #[error("{field} is more than 48 hours after the arrival")]
    DepartureTooLate { field: String },
    #[error("{field} is in the future")]
    TimeInFuture { field: String },
    #[error("the attendance record is not open")]
    NotOnSite,
    #[error("the member already has an open attendance record at this site")]
    AlreadyOnSite,
    #[error("the attendance record is voided")]
    AttendanceVoided,

    // Reminders and exports
    #[error("the previous reminder was sent less than 30 minutes ago")]
    ReminderTooSoon,
    #[error("3 reminders have been sent for this attendance record")]
    ReminderLimitReached,
    #[error("the attendee is a visitor, and reminders go only to members")]
    ReminderToVisitor,
    #[error("the export has more than the {limit} rows that its format allows")]
    ExportTooLarge { limit: usize },
}

impl ApiError {
    /// `reason` completes a sentence that starts with `field`.
    pub fn invalid_value(field: &str, reason: &str) -> Self {
        Self::InvalidValue {
            field: field.to_owned(),
            reason: reason.to_owned(),
        }
    }
}

impl From<diesel::result::Error> for ApiError {
    fn from(error: diesel::result::Error) -> Self {
        match error {
            diesel::result::Error::NotFound => Self::NotFound,
            other => Self::Internal(other.into()),
        }
    }
}

impl From<std::io::Error> for ApiError {
    fn from(error: std::io::Error) -> Self {
        Self::Internal(error.into())
    }
}
