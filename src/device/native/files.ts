import {
  copyFile,
  exists,
  moveFile,
  readDir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from '../files';
import {
  prepareTargetPath,
  removeIfPresent,
  toAbsolutePath,
  toFileUri,
} from './paths';

export const files: FileSystem = {
  getUri: async path => toFileUri(toAbsolutePath(path)),

  exists: path => exists(toAbsolutePath(path)),

  async writeBase64(path, base64) {
    await writeFile(await prepareTargetPath(path), base64, 'base64');
  },

  async copy(sourcePath, targetPath) {
    await copyFile(
      toAbsolutePath(sourcePath),
      await prepareTargetPath(targetPath),
    );
  },

  async move(sourcePath, targetPath) {
    await moveFile(
      toAbsolutePath(sourcePath),
      await prepareTargetPath(targetPath),
    );
  },

  remove: path => removeIfPresent(toAbsolutePath(path)),

  async listFiles(directory) {
    const absolutePath = toAbsolutePath(directory);
    const entries = (await exists(absolutePath))
      ? await readDir(absolutePath)
      : [];
    return entries
      .filter(entry => entry.isFile())
      .map(({ name, size }) => ({
        name,
        path: `${directory}/${name}`,
        sizeBytes: size,
      }));
  },
};
