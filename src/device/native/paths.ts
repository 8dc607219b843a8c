import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

/** Everything that the app keeps. Its location can change between launches, so never store it. */
const DATA_DIRECTORY = `${DocumentDirectoryPath}/data`;

/** The base of every `FileSystem` path, and all that iOS lets the viewer page read. */
export const FILES_DIRECTORY = `${DATA_DIRECTORY}/files`;

export const STORES_DIRECTORY = `${DATA_DIRECTORY}/stores`;

export function toAbsolutePath(path: string): string {
  return `${FILES_DIRECTORY}/${path}`;
}

export function getParentDirectory(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

export function toFileUri(absolutePath: string): string {
  return (
    FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

/** react-native-fs accepts a file URI, but does not percent-decode it. */
export function parseFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

/** Creates a directory that iOS leaves out of backups. Android's manifest turns backups off. */
export async function createDataDirectory(absolutePath: string): Promise<void> {
  await mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await mkdir(absolutePath);
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}

/** Makes `path` writable and resolves to its absolute path. iOS will not copy or move over a file. */
export async function prepareTargetPath(path: string): Promise<string> {
  const absolutePath = toAbsolutePath(path);
  await createDataDirectory(getParentDirectory(absolutePath));
  await removeIfPresent(absolutePath);
  return absolutePath;
}
