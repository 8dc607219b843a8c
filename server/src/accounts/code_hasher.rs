use std::sync::Arc;
use std::thread::available_parallelism;

use anyhow::Context;
use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use tokio::sync::Semaphore;

/// Each hash takes 19 MiB and a whole core.
const MAX_CONCURRENT_HASHES: usize = 4;

pub struct CodeHasher {
    permits: Arc<Semaphore>,
}

impl Default for CodeHasher {
    fn default() -> Self {
        // Half of the cores stay free for sign-ins.
        let core_count = available_parallelism().map_or(1, usize::from);
        let permit_count = (core_count / 2).clamp(1, MAX_CONCURRENT_HASHES);
        Self {
            permits: Arc::new(Semaphore::new(permit_count)),
        }
    }
}

impl CodeHasher {
    pub async fn hash_code(&self, code: String) -> anyhow::Result<String> {
        let hash = self
            .run(move || Argon2::default().hash_password(code.as_bytes()))
            .await?;
        Ok(hash.context("cannot hash the one-time code")?.to_string())
    }

    pub async fn matches_any_hash(
        &self,
        code: String,
        hashes: Vec<String>,
    ) -> anyhow::Result<bool> {
        self.run(move || {
            hashes
                .iter()
                .filter_map(|hash| PasswordHash::new(hash).ok())
                .any(|hash| {
                    Argon2::default()
                        .verify_password(code.as_bytes(), &hash)
                        .is_ok()
                })
        })
        .await
    }

    async fn run<T: Send + 'static>(
        &self,
        operation: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.permits.clone().acquire_owned().await?;
        // The closure owns the permit, so a dropped connection cannot release it mid-hash.
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            operation()
        });
        Ok(task.await?)
    }
}
