//! A backup is a consistent copy of a data directory: the database and the files that it names.

use std::fs::{self, File};
use std::path::Path;

use anyhow::{Context, ensure};
use diesel::connection::SimpleConnection;
use diesel::prelude::*;
use diesel::sql_types::Text;

use crate::media::queries::list_stored_media_ids;
use crate::media::storage::{MEDIA_DIRECTORY_NAME, suspend_file_removal};
use crate::state::DATABASE_FILE_NAME;

pub fn create_backup(data_directory: &Path, backup_directory: &Path) -> anyhow::Result<()> {
    require_database(data_directory)?;
    let _removal_lock = suspend_file_removal(data_directory)?;
    copy_data_directory(data_directory, backup_directory)
}

pub fn restore_backup(backup_directory: &Path, data_directory: &Path) -> anyhow::Result<()> {
    require_database(backup_directory)?;
    copy_data_directory(backup_directory, data_directory)
}

fn require_database(directory: &Path) -> anyhow::Result<()> {
    ensure!(
        directory.join(DATABASE_FILE_NAME).is_file(),
        "{} has no {DATABASE_FILE_NAME}",
        directory.display()
    );
    Ok(())
}

/// The database gets its name last, so an interrupted copy is never mistaken for a whole one.
fn copy_data_directory(source: &Path, target: &Path) -> anyhow::Result<()> {
    fs::create_dir_all(target).with_context(|| format!("cannot create {}", target.display()))?;
    ensure!(
        fs::read_dir(target)?.next().is_none(),
        "{} is not empty",
        target.display()
    );

    let snapshot_path = target.join("incomplete.sqlite3");
    diesel::sql_query("VACUUM INTO ?")
        .bind::<Text, _>(snapshot_path.to_string_lossy())
        .execute(&mut open_connection(&source.join(DATABASE_FILE_NAME))?)
        .with_context(|| format!("cannot copy the database in {}", source.display()))?;

    let media_directory = target.join(MEDIA_DIRECTORY_NAME);
    fs::create_dir(&media_directory)?;
    for media_id in list_stored_media_ids(&mut open_connection(&snapshot_path)?)? {
        let relative_path = Path::new(MEDIA_DIRECTORY_NAME).join(media_id.to_string());
        copy_file(&source.join(&relative_path), &target.join(&relative_path))?;
    }
    File::open(&media_directory)?.sync_all()?;

    File::open(&snapshot_path)?.sync_all()?;
    fs::rename(&snapshot_path, target.join(DATABASE_FILE_NAME))?;
    Ok(File::open(target)?.sync_all()?)
}

fn open_connection(path: &Path) -> anyhow::Result<SqliteConnection> {
    let mut connection = SqliteConnection::establish(&path.to_string_lossy())?;
    connection.batch_execute("PRAGMA busy_timeout = 5000")?;
    Ok(connection)
}

fn copy_file(source: &Path, target: &Path) -> anyhow::Result<()> {
    fs::copy(source, target).with_context(|| format!("cannot copy {}", source.display()))?;
    Ok(File::open(target)?.sync_all()?)
}
