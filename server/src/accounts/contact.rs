use phonenumber::Mode;

use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_EMAIL_LENGTH;
use crate::validation::parse_line;

/// A plus sign and 15 digits.
const MAX_E164_LENGTH: usize = 16;

/// A validated destination for a one-time code.
#[derive(Clone, PartialEq, Eq)]
pub enum Contact {
    Mobile(String),
    Email(String),
}

impl Contact {
    pub fn parse(field: &str, value: &str) -> ApiResult<Self> {
        if value.contains('@') {
            parse_email(field, value).map(Self::Email)
        } else {
            parse_mobile(field, value).map(Self::Mobile)
        }
    }

    pub fn as_str(&self) -> &str {
        match self {
            Self::Mobile(value) | Self::Email(value) => value,
        }
    }
}

/// Accepts E.164 only. The app normalises national numbers, because it knows the user's country.
pub fn parse_mobile(field: &str, value: &str) -> ApiResult<String> {
    let is_valid = value.len() <= MAX_E164_LENGTH
        && phonenumber::parse(None, value).is_ok_and(|number| {
            number.is_valid() && number.format().mode(Mode::E164).to_string() == value
        });
    if !is_valid {
        return Err(ApiError::InvalidMobile {
            field: field.to_owned(),
        });
    }
    Ok(value.to_owned())
}

/// Returns the address trimmed and in lower case.
pub fn parse_email(field: &str, value: &str) -> ApiResult<String> {
    let email = parse_line(field, value, MAX_EMAIL_LENGTH)?.to_lowercase();
    match email.parse::<lettre::Address>() {
        Ok(address) if address.domain().contains('.') => Ok(email),
        _ => Err(ApiError::InvalidEmail {
            field: field.to_owned(),
        }),
    }
}
