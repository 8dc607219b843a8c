use std::collections::HashSet;
use std::fs::{self, File, TryLockError};
use std::io;
use std::path::{Path, PathBuf};

use tempfile::{NamedTempFile, TempPath};
use tokio::sync::Mutex;

use crate::db::Id;

pub const MEDIA_DIRECTORY_NAME: &str = "media";
const TEMPORARY_DIRECTORY_NAME: &str = "tmp";

/// The files on disk. Each is named by the id of its `media` row.
#[derive(Clone)]
pub struct MediaStorage {
    media_directory: PathBuf,
    temporary_directory: PathBuf,
}

impl MediaStorage {
    /// Creates the directories and removes temporary files that a crash left behind.
    pub fn open(data_directory: &Path) -> io::Result<Self> {
        let media_directory = data_directory.join(MEDIA_DIRECTORY_NAME);
        let temporary_directory = data_directory.join(TEMPORARY_DIRECTORY_NAME);
        fs::create_dir_all(&media_directory)?;
        if temporary_directory.exists() {
            fs::remove_dir_all(&temporary_directory)?;
        }
        fs::create_dir(&temporary_directory)?;
        Ok(Self {
            media_directory,
            temporary_directory,
        })
    }

    pub fn get_file_path(&self, media_id: Id) -> PathBuf {
        self.media_directory.join(media_id.to_string())
    }

    pub fn list_file_ids(&self) -> io::Result<HashSet<Id>> {
        let mut media_ids = HashSet::new();
        for entry in fs::read_dir(&self.media_directory)? {
            media_ids.extend(entry?.file_name().to_string_lossy().parse::<Id>());
        }
        Ok(media_ids)
    }

    pub fn temporary_directory(&self) -> &Path {
        &self.temporary_directory
    }

    pub fn create_temporary_file(&self) -> io::Result<NamedTempFile> {
        NamedTempFile::new_in(&self.temporary_directory)
    }

    /// Moves `file` into place. It is durable on return, so a row may then say that it exists.
    pub fn store_file(&self, file: TempPath, media_id: Id) -> io::Result<()> {
        File::open(&file)?.sync_all()?;
        file.persist(self.get_file_path(media_id))?;
        File::open(&self.media_directory)?.sync_all()
    }

    /// The copy is durable on return. Files are immutable, so it is a hard link where the file
    /// system has them, which uses no space and does not hold the write lock for long.
    pub fn copy_file(&self, source_id: Id, target_id: Id) -> io::Result<()> {
        let source_path = self.get_file_path(source_id);
        let link_result = tempfile::Builder::new()
            .make_in(&self.temporary_directory, |link_path| {
                fs::hard_link(&source_path, link_path)
            });
        if let Ok(link) = link_result {
            return self.store_file(link.into_temp_path(), target_id);
        }
        let file = self.create_temporary_file()?.into_temp_path();
        fs::copy(source_path, &file)?;
        self.store_file(file, target_id)
    }

    /// Call this after the deletion of the row has committed. A missing file is not an error.
    /// During a backup the file stays, and the retention job removes it later.
    pub fn remove_file(&self, media_id: Id) -> io::Result<()> {
        let removal_lock = File::open(&self.media_directory)?;
        match removal_lock.try_lock_shared() {
            Err(TryLockError::WouldBlock) => return Ok(()),
            result => result?,
        }
        match fs::remove_file(self.get_file_path(media_id)) {
            Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
            result => result,
        }
    }

    pub fn remove_files(&self, media_ids: impl IntoIterator<Item = Id>) -> io::Result<()> {
        media_ids
            .into_iter()
            .try_for_each(|media_id| self.remove_file(media_id))
    }
}

/// Syncs one file at a time: parallel syncs of large files delay the database's own commits.
pub async fn sync_file_exclusively(file: &tokio::fs::File) -> io::Result<()> {
    static SYNC_LOCK: Mutex<()> = Mutex::const_new(());
    let _guard = SYNC_LOCK.lock().await;
    file.sync_data().await
}

/// Stops every process from removing media files until the returned lock is dropped.
pub fn suspend_file_removal(data_directory: &Path) -> io::Result<File> {
    let removal_lock = File::open(data_directory.join(MEDIA_DIRECTORY_NAME))?;
    removal_lock.lock()?;
    Ok(removal_lock)
}
