use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

use super::{ApiError, ErrorCode};

#[derive(Serialize, ToSchema)]
pub struct ErrorResponse {
    code: ErrorCode,
    /// Technical English, for logs and developers.
    message: String,
    /// The request field that caused the error.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    field: Option<String>,
    /// The length or count that was exceeded.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    limit: Option<usize>,
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        use ErrorCode::*;
        match ErrorCode::from(self) {
            MalformedRequest => StatusCode::BAD_REQUEST,
            Unauthenticated => StatusCode::UNAUTHORIZED,
            Forbidden | MemberBlocked | InductionRequired => StatusCode::FORBIDDEN,
            NotFound | SiteCodeNotFound => StatusCode::NOT_FOUND,
            RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            IdConflict | EditConflict | ContactInUse | VerificationRequired | SmsUnavailable
            | SiteClosed | SiteHasRecords | NotOnSite | ReminderTooSoon | ReminderLimitReached
            | ReminderToVisitor | MemberConflict | AlreadyOnSite | AttendanceVoided => {
                StatusCode::CONFLICT
            }
            BodyTooLarge | FileTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            FileTypeUnsupported => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Required
            | TooLong
            | TooMany
            | InvalidValue
            | InvalidMobile
            | InvalidEmail
            | CodeIncorrect
            | CodeExpired
            | SmsCountryNotAllowed
            | FileEmpty
            | FileDamaged
            | FilePasswordProtected
            | ImageTooLarge
            | CardExpired
            | LicenceMissing
            | DocumentNotOpened
            | SignatureEmpty
            | DepartureBeforeArrival
            | DepartureTooLate
            | TimeInFuture
            | ExportTooLarge => StatusCode::UNPROCESSABLE_ENTITY,
            RateLimited | SmsBudgetExhausted | UploadQuotaExceeded => StatusCode::TOO_MANY_REQUESTS,
            Internal => StatusCode::INTERNAL_SERVER_ERROR,
            SmsFailed | EmailFailed => StatusCode::BAD_GATEWAY,
        }
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if let Self::RateLimited {
            retry_after_seconds,
        }
        | Self::SmsBudgetExhausted {
            retry_after_seconds,
        }
        | Self::UploadQuotaExceeded {
            retry_after_seconds,
        } = self
        {
            response.insert_header((header::RETRY_AFTER, *retry_after_seconds));
        }
        response.json(ErrorResponse {
            code: self.into(),
            message: self.to_string(),
            field: self.field().cloned(),
            limit: self.limit(),
        })
    }
}

impl ApiError {
    fn field(&self) -> Option<&String> {
        match self {
            Self::Required { field }
            | Self::TooLong { field, .. }
            | Self::TooMany { field, .. }
            | Self::InvalidValue { field, .. }
            | Self::InvalidMobile { field }
            | Self::InvalidEmail { field }
            | Self::VerificationRequired { field }
            | Self::CardExpired { field }
            | Self::LicenceMissing { field }
            | Self::DocumentNotOpened { field }
            | Self::SignatureEmpty { field }
            | Self::DepartureBeforeArrival { field }
            | Self::DepartureTooLate { field }
            | Self::TimeInFuture { field } => Some(field),
            _ => None,
        }
    }

    fn limit(&self) -> Option<usize> {
        match self {
            Self::TooLong { limit, .. }
            | Self::TooMany { limit, .. }
            | Self::ExportTooLarge { limit } => Some(*limit),
            _ => None,
        }
    }
}
