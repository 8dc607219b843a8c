/**
 * An in-memory react-native-fs with the stricter behaviour of each platform: a target needs its
 * parent directory, a copy or move never overwrites, and `unlink` rejects for a missing path.
 */
export const DocumentDirectoryPath = '/app/My Documents';
export const CachesDirectoryPath = '/app/cache';
export const TemporaryDirectoryPath = '/app/cache';
export const ExternalDirectoryPath = '/external/files';
export const ExternalCachesDirectoryPath = '/external/cache';
export const MainBundlePath = '/bundle';

export const contentsByPath = new Map<string, string>();
export const pathsExcludedFromBackup = new Set<string>();
const directories = new Set<string>();

export const downloadFile = jest.fn();
export const stopDownload = jest.fn();

export function resetFileSystem() {
  contentsByPath.clear();
  pathsExcludedFromBackup.clear();
  directories.clear();
}

export async function mkdir(path, options = {}) {
  for (let directory = path; directory; directory = getParent(directory)) {
    directories.add(directory);
  }
  if (options.NSURLIsExcludedFromBackupKey) {
    pathsExcludedFromBackup.add(path);
  }
}

export async function exists(path) {
  return contentsByPath.has(path) || directories.has(path);
}

export async function writeFile(path, content) {
  if (!directories.has(getParent(path))) {
    throw new Error(`ENOENT: ${getParent(path)}`);
  }
  contentsByPath.set(path, content);
}

export async function copyFile(sourcePath, targetPath) {
  if (!contentsByPath.has(sourcePath) || contentsByPath.has(targetPath)) {
    throw new Error(`cannot copy ${sourcePath} to ${targetPath}`);
  }
  await writeFile(targetPath, contentsByPath.get(sourcePath));
}

export function copyFileAssets(assetName, targetPath) {
  return copyFile(`/assets/${assetName}`, targetPath);
}

export async function moveFile(source, targetPath) {
  const sourcePath = source.replace('file://', '');
  await copyFile(sourcePath, targetPath);
  contentsByPath.delete(sourcePath);
}

export async function unlink(removedPath) {
  if (!(await exists(removedPath))) {
    throw new Error(`ENOENT: ${removedPath}`);
  }
  for (const path of [...contentsByPath.keys(), ...directories]) {
    if (`${path}/`.startsWith(`${removedPath}/`)) {
      contentsByPath.delete(path);
      directories.delete(path);
    }
  }
}

export async function stat(path) {
  return { size: contentsByPath.get(path).length };
}

export async function readDir(directory) {
  if (!directories.has(directory)) {
    throw new Error(`ENOENT: ${directory}`);
  }
  return [...contentsByPath.keys(), ...directories]
    .filter(path => getParent(path) === directory)
    .map(path => ({
      name: path.slice(directory.length + 1),
      size: contentsByPath.get(path)?.length,
      isFile: () => contentsByPath.has(path),
    }));
}

function getParent(path) {
  return path.slice(0, path.lastIndexOf('/'));
}
