use std::path::Path;
use std::sync::Arc;

use anyhow::{Context, anyhow};
use diesel::connection::SimpleConnection;
use diesel::prelude::*;
use diesel::r2d2::{self, ConnectionManager, CustomizeConnection, Pool};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};
use tokio::sync::{Mutex, Semaphore};

use crate::error::ApiResult;

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();
const READ_CONNECTION_COUNT: u32 = 4;

const WRITER_PRAGMAS: &[&str] = &[
    "PRAGMA busy_timeout = 5000",
    "PRAGMA journal_mode = WAL",
    "PRAGMA synchronous = FULL",
    "PRAGMA foreign_keys = ON",
    // Erased contacts must not stay readable in free pages.
    "PRAGMA secure_delete = ON",
];
const READER_PRAGMAS: &[&str] = &["PRAGMA busy_timeout = 5000", "PRAGMA query_only = ON"];

/// One write connection and a pool of read connections. Each call is one transaction.
pub struct Database {
    writer: ConnectionPool,
    readers: ConnectionPool,
    low_priority_lock: Mutex<()>,
}

impl Database {
    pub fn open(path: &Path) -> anyhow::Result<Self> {
        let writer = ConnectionPool::open(path, 1, WRITER_PRAGMAS)?;
        writer
            .connections
            .get()?
            .run_pending_migrations(MIGRATIONS)
            .map_err(|error| anyhow!("cannot migrate {}: {error}", path.display()))?;
        let readers = ConnectionPool::open(path, READ_CONNECTION_COUNT, READER_PRAGMAS)?;
        Ok(Self {
            writer,
            readers,
            low_priority_lock: Mutex::default(),
        })
    }

    /// Runs `operation` on one consistent snapshot.
    pub async fn read<T: Send + 'static>(
        &self,
        operation: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        self.readers
            .run(|connection| connection.transaction(operation))
            .await
    }

    /// Runs `operation` in a transaction that is on disk when this returns, or rolled back on `Err`.
    pub async fn write<T: Send + 'static>(
        &self,
        operation: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        self.writer
            .run(|connection| connection.immediate_transaction(operation))
            .await
    }

    /// Like [`Self::write`], but these calls queue for the writer one at a time, so a burst of
    /// them delays any other write by one transaction at most.
    pub async fn write_with_low_priority<T: Send + 'static>(
        &self,
        operation: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let _guard = self.low_priority_lock.lock().await;
        self.write(operation).await
    }
}

struct ConnectionPool {
    connections: Pool<ConnectionManager<SqliteConnection>>,
    /// Requests wait here rather than in r2d2, where each would park a thread.
    permits: Arc<Semaphore>,
}

impl ConnectionPool {
    fn open(path: &Path, size: u32, pragmas: &'static [&'static str]) -> anyhow::Result<Self> {
        let connections = Pool::builder()
            .max_size(size)
            .max_lifetime(None)
            .idle_timeout(None)
            .test_on_check_out(false)
            .connection_customizer(Box::new(Pragmas(pragmas)))
            .build(ConnectionManager::new(path.to_string_lossy()))
            .with_context(|| format!("cannot open database {}", path.display()))?;
        Ok(Self {
            connections,
            permits: Arc::new(Semaphore::new(size as usize)),
        })
    }

    async fn run<T: Send + 'static>(
        &self,
        operation: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = self
            .permits
            .clone()
            .acquire_owned()
            .await
            .context("pool is closed")?;
        let connections = self.connections.clone();
        tokio::task::spawn_blocking(move || {
            let _permit = permit;
            let mut connection = connections.get().context("no database connection")?;
            operation(&mut connection)
        })
        .await
        .context("database task panicked")?
    }
}

#[derive(Debug)]
struct Pragmas(&'static [&'static str]);

impl CustomizeConnection<SqliteConnection, r2d2::Error> for Pragmas {
    fn on_acquire(&self, connection: &mut SqliteConnection) -> Result<(), r2d2::Error> {
        self.0
            .iter()
            .try_for_each(|pragma| connection.batch_execute(pragma))
            .map_err(r2d2::Error::QueryError)
    }
}
