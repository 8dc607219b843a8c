import type { TransferOptions } from '../api/FileTransfers';
import { NetworkError } from '../api/errors';
import type { Schemas } from '../api/types';
import type { UserServices } from '../session/UserServices';
import type { StorageKey } from '../storage/JsonStore';
import { createRecordId } from '../../utils/ids';

export type DocumentFile = Pick<
  Schemas['DocumentVersion'],
  'version' | 'mediaId' | 'mimeType' | 'sizeBytes'
>;

export interface SavedFile extends DocumentFile {
  siteId: string;
  documentId: string;
}

/** The index of complete downloads, by media id. Lists read it instead of the file system. */
export const savedFilesKey: StorageKey<Record<string, SavedFile>> = {
  name: 'documents.savedFiles',
  defaultValue: {},
};

export const fileExtensions: Record<Schemas['MimeType'], string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

export function sumFileSizes(files: DocumentFile[]): number {
  return files.reduce((total, file) => total + file.sizeBytes, 0);
}

/** Downloads the file unless it is already on the phone, and resolves to its path. */
export async function saveDocumentFile(
  services: UserServices,
  { siteId, documentId, version, mediaId, mimeType, sizeBytes }: SavedFile,
  transferOptions?: TransferOptions,
): Promise<string> {
  const file = { siteId, documentId, version, mediaId, mimeType, sizeBytes };
  const path = getSavedFilePath(services, file);
  if (!(await services.device.files.exists(path))) {
    await downloadWholeFile(services, file, path, transferOptions);
  }
  if (!services.cacheStore.get(savedFilesKey)[mediaId]) {
    services.cacheStore.update(savedFilesKey, savedFiles => ({
      ...savedFiles,
      [mediaId]: file,
    }));
  }
  return path;
}

export async function removeSavedFiles(
  services: UserServices,
  shouldRemove: (file: SavedFile) => boolean,
): Promise<void> {
  const entries = Object.entries(services.cacheStore.get(savedFilesKey));
  const removedEntries = entries.filter(([, file]) => shouldRemove(file));
  if (removedEntries.length === 0) {
    return;
  }
  // The index changes first, so that an interruption never leaves a missing file shown as saved.
  services.cacheStore.set(
    savedFilesKey,
    Object.fromEntries(entries.filter(([, file]) => !shouldRemove(file))),
  );
  for (const [, file] of removedEntries) {
    await services.device.files.remove(getSavedFilePath(services, file));
  }
}

/** A file is named by its media id, so a new version never resolves to an old copy. */
function getSavedFilePath(
  services: UserServices,
  { mediaId, mimeType }: DocumentFile,
): string {
  return `${services.directories.cache}/documents/${mediaId}.${fileExtensions[mimeType]}`;
}

/** A captive portal's page and a cut-off body can both arrive as a 200, so the size is checked. */
async function downloadWholeFile(
  { device: { files }, directories, transfers }: UserServices,
  { mediaId, sizeBytes }: DocumentFile,
  targetPath: string,
  transferOptions?: TransferOptions,
): Promise<void> {
  const stagingDirectory = `${directories.temporary}/${createRecordId()}`;
  try {
    await transfers.downloadFile(
      '/media/{mediaId}',
      { path: { mediaId } },
      `${stagingDirectory}/${mediaId}`,
      transferOptions,
    );
    const [download] = await files.listFiles(stagingDirectory);
    if (download?.sizeBytes !== sizeBytes) {
      throw new NetworkError(
        `download of ${mediaId} has ${download?.sizeBytes} bytes, expected ${sizeBytes}`,
      );
    }
    await files.move(download.path, targetPath);
  } finally {
    await files.remove(stagingDirectory);
  }
}
