use anyhow::Context;
use jiff::{SignedDuration, Timestamp};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};

use crate::clock::UtcInstant;
use crate::db::Id;

const ACCESS_TOKEN_LIFETIME: SignedDuration = SignedDuration::from_mins(15);

/// The holder of a valid access token.
#[derive(Debug, Clone, Copy)]
pub struct AuthenticatedUser {
    pub id: Id,
    pub token_family_id: Id,
    pub token_expires_at: UtcInstant,
}

#[derive(Serialize, Deserialize)]
struct Claims {
    #[serde(rename = "sub")]
    user_id: Id,
    #[serde(rename = "sid")]
    token_family_id: Id,
    #[serde(rename = "exp")]
    expiry_seconds: i64,
}

pub struct AccessTokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl AccessTokenKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        // jsonwebtoken would read the system clock; `verify_token` uses the injected one.
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn sign_token(
        &self,
        user_id: Id,
        token_family_id: Id,
        now: UtcInstant,
    ) -> anyhow::Result<String> {
        let expiry_seconds = (now + ACCESS_TOKEN_LIFETIME).as_millisecond() / 1000;
        let claims = Claims {
            user_id,
            token_family_id,
            expiry_seconds,
        };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .context("cannot sign the access token")
    }

    /// Checks the signature and the expiry. It does not check revocation.
    pub fn verify_token(&self, token: &str, now: UtcInstant) -> Option<AuthenticatedUser> {
        let claims: Claims = jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .ok()?
            .claims;
        let token_expires_at = Timestamp::from_second(claims.expiry_seconds).ok()?.into();
        (now < token_expires_at).then_some(AuthenticatedUser {
            id: claims.user_id,
            token_family_id: claims.token_family_id,
            token_expires_at,
        })
    }
}
