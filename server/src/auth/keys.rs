//! Everything derived from `SESSION_SECRET`: signed tokens and keyed hashes.

use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::Serialize;
use serde::de::DeserializeOwned;
use sha2::Sha256;

pub struct SessionKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    hmac: Hmac<Sha256>,
}

impl SessionKeys {
    pub fn new(secret: &[u8]) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
            hmac: Hmac::new_from_slice(secret)?,
        })
    }

    pub fn sign_token(&self, claims: &impl Serialize) -> anyhow::Result<String> {
        let header = Header::new(Algorithm::HS256);
        Ok(jsonwebtoken::encode(&header, claims, &self.encoding_key)?)
    }

    /// Checks the signature only. The caller checks the expiry, against the injected clock.
    pub fn verify_token<T: DeserializeOwned>(&self, token: &str) -> Option<T> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map(|data| data.claims)
            .ok()
    }

    /// Returns the HMAC of `parts`. The first part names the purpose, so that equal values with
    /// different purposes have different hashes.
    pub fn hash_parts(&self, parts: &[&str]) -> Vec<u8> {
        let mut hmac = self.hmac.clone();
        for part in parts {
            hmac.update(&(part.len() as u64).to_be_bytes());
            hmac.update(part.as_bytes());
        }
        hmac.finalize().into_bytes().to_vec()
    }
}
